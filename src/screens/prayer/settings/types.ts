export type PanelName = 'menu' | 'location' | 'method' | 'madhab' | 'adjustments';

export interface PanelProps {
  /** Called after the panel's change is saved. */
  onDone: () => void;
}
