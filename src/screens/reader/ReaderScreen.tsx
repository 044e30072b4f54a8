import { useIsFocused } from '@react-navigation/native';
import { Activity } from 'react';

import { PageRevision } from './PageRevision';
import { Screen } from '../../components/Screen';
import { useLatch } from '../../components/useLatch';
import type { RootScreenProps } from '../../navigation/routes';

export function ReaderScreen({ route }: RootScreenProps<'Reader'>) {
  const { page } = route.params;
  const hasOpened = useLatch(useIsFocused());
  // While it is preloaded, the page renders at a low priority and runs no effect.
  return (
    <Activity mode={hasOpened ? 'visible' : 'hidden'}>
      <Screen>
        <PageRevision key={page} page={page} />
      </Screen>
    </Activity>
  );
}
