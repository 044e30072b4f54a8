import { useTranslation } from 'react-i18next';

import { ListRowContent } from '../../../components/list/ListRowContent';
import { ListSection } from '../../../components/list/ListSection';

const GESTURES = [
  { name: 'tap', icon: 'eye-outline' },
  { name: 'tapMarker', icon: 'disc-outline' },
  { name: 'holdWord', icon: 'flag-outline' },
  { name: 'holdMarker', icon: 'swap-horizontal-outline' },
] as const;

export function GestureList() {
  const { t } = useTranslation();
  return (
    <ListSection>
      {GESTURES.map(({ name, icon }) => (
        <ListRowContent
          key={name}
          icon={icon}
          label={t(`reader.gestures.${name}.title`)}
          description={t(`reader.gestures.${name}.effect`)}
        />
      ))}
    </ListSection>
  );
}
