import { useEffect } from 'react';

import { PageRevision } from './PageRevision';
import { Screen } from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';

export function ReaderScreen({ route }: RootScreenProps<'Reader'>) {
  const { page } = route.params;
  const { wakeLock } = useServices();
  useEffect(() => wakeLock.acquire(), [wakeLock]);
  return (
    <Screen>
      <PageRevision key={page} page={page} />
    </Screen>
  );
}
