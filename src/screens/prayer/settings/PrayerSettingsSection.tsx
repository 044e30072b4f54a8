import { useTranslation } from 'react-i18next';

import { PrayerSettingsList } from './PrayerSettingsList';
import { PrayerSheet } from './PrayerSheet';
import type { PanelName } from './types';
import { useSheetItem } from '../../../components/useSheetItem';

export function PrayerSettingsSection() {
  const { t } = useTranslation();
  const sheet = useSheetItem<PanelName>();
  return (
    <>
      <PrayerSettingsList title={t('prayer.menu.title')} onSelect={sheet.open} />
      <PrayerSheet {...sheet} />
    </>
  );
}
