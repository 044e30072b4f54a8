import { useTranslation } from 'react-i18next';

import { AdjustmentsPanel } from './AdjustmentsPanel';
import { MadhabPanel, MethodPanel } from './choicePanels';
import { PrayerSettingsList } from './PrayerSettingsList';
import type { PrayerSheetState } from './usePrayerSheet';
import { BottomSheet } from '../../../components/BottomSheet';
import { LocationPanel } from '../location/LocationPanel';

/** One sheet for every prayer setting, because iOS cannot present a modal beside another. */
export function PrayerSheet({ panelName, isVisible, openPanel, closeSheet }: PrayerSheetState) {
  const { t } = useTranslation();
  if (!panelName) return null;
  return (
    <BottomSheet isVisible={isVisible} title={t(`prayer.${panelName}.title`)} onClose={closeSheet}>
      {panelName === 'menu' && <PrayerSettingsList onSelect={openPanel} />}
      {panelName === 'location' && <LocationPanel onDone={closeSheet} />}
      {panelName === 'method' && <MethodPanel onDone={closeSheet} />}
      {panelName === 'madhab' && <MadhabPanel onDone={closeSheet} />}
      {panelName === 'adjustments' && <AdjustmentsPanel onDone={closeSheet} />}
    </BottomSheet>
  );
}
