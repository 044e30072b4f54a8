import { useTranslation } from 'react-i18next';

import { AdjustmentsPanel } from './AdjustmentsPanel';
import { MadhabPanel, MethodPanel } from './choicePanels';
import { PrayerSettingsList } from './PrayerSettingsList';
import type { PanelName } from './types';
import { BottomSheet } from '../../../components/BottomSheet';
import type { useSheetItem } from '../../../components/useSheetItem';
import { LocationPanel } from '../location/LocationPanel';

type PrayerSheetProps = ReturnType<typeof useSheetItem<PanelName>>;

/** One sheet for every prayer setting, because iOS cannot present a modal beside another. */
export function PrayerSheet({ item: panelName, open: openPanel, sheetProps }: PrayerSheetProps) {
  const { t } = useTranslation();
  if (!panelName) return null;
  return (
    <BottomSheet {...sheetProps} title={t(`prayer.${panelName}.title`)}>
      {panelName === 'menu' && <PrayerSettingsList onSelect={openPanel} />}
      {panelName === 'location' && <LocationPanel onDone={sheetProps.onClose} />}
      {panelName === 'method' && <MethodPanel onDone={sheetProps.onClose} />}
      {panelName === 'madhab' && <MadhabPanel onDone={sheetProps.onClose} />}
      {panelName === 'adjustments' && <AdjustmentsPanel onDone={sheetProps.onClose} />}
    </BottomSheet>
  );
}
