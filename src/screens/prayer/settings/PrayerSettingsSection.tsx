import { useTranslation } from 'react-i18next';

import { PrayerSettingsList } from './PrayerSettingsList';
import { PrayerSheet } from './PrayerSheet';
import { usePrayerSheet } from './usePrayerSheet';

export function PrayerSettingsSection() {
  const { t } = useTranslation();
  const sheet = usePrayerSheet();
  return (
    <>
      <PrayerSettingsList title={t('prayer.menu.title')} onSelect={sheet.openPanel} />
      <PrayerSheet {...sheet} />
    </>
  );
}
