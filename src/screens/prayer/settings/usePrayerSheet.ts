import { useState } from 'react';

export type PanelName = 'menu' | 'location' | 'method' | 'madhab' | 'adjustments';

export interface PanelProps {
  /** Called after the panel's change is saved. */
  onDone: () => void;
}

export interface PrayerSheetState {
  /** `null` until the first opening. It keeps its value while the sheet closes. */
  panelName: PanelName | null;
  isVisible: boolean;
  openPanel: (panelName: PanelName) => void;
  closeSheet: () => void;
}

/** Returns the props of a `PrayerSheet`. */
export function usePrayerSheet(): PrayerSheetState {
  const [panelName, setPanelName] = useState<PanelName | null>(null);
  const [isVisible, setIsVisible] = useState(false);
  return {
    panelName,
    isVisible,
    openPanel(name) {
      setPanelName(name);
      setIsVisible(true);
    },
    closeSheet: () => setIsVisible(false),
  };
}
