import { useTranslation } from 'react-i18next';

import type { PanelName } from './types';
import { ListRow } from '../../../components/list/ListRow';
import { ListSection } from '../../../components/list/ListSection';
import { formatCoordinates } from '../../../i18n/prayerFormats';
import { useAppSelector } from '../../../store/hooks';
import { selectCoordinates } from '../../../store/location/selectors';
import { selectSettings } from '../../../store/settings/selectors';

interface PrayerSettingsListProps {
  title?: string;
  onSelect: (panelName: PanelName) => void;
}

export function PrayerSettingsList({ title, onSelect }: PrayerSettingsListProps) {
  const { t } = useTranslation();
  const coordinates = useAppSelector(selectCoordinates);
  const { calcMethod, asrMadhab, prayerAdjustments } = useAppSelector(selectSettings);
  const adjustedCount = Object.values(prayerAdjustments).filter((minutes) => minutes !== 0).length;
  return (
    <ListSection title={title}>
      <ListRow
        icon="location-outline"
        label={t('prayer.location.title')}
        value={coordinates ? formatCoordinates(coordinates) : t('prayer.location.set')}
        onPress={() => onSelect('location')}
      />
      <ListRow
        icon="calculator-outline"
        label={t('prayer.method.label')}
        value={t(`prayer.method.names.${calcMethod}`)}
        onPress={() => onSelect('method')}
      />
      <ListRow
        icon="partly-sunny-outline"
        label={t('prayer.madhab.label')}
        value={t(`prayer.madhab.names.${asrMadhab}`)}
        onPress={() => onSelect('madhab')}
      />
      <ListRow
        icon="options-outline"
        label={t('prayer.adjustments.title')}
        value={t('prayer.adjustments.summary', { count: adjustedCount })}
        onPress={() => onSelect('adjustments')}
      />
    </ListSection>
  );
}
