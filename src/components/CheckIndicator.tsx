import { Icon } from './Icon';
import type { SelectionState } from '../domain/mushaf/selection';

const ICONS = { none: 'ellipse-outline', some: 'remove-circle', all: 'checkmark-circle' } as const;

/** The `aria-checked` value of each selection state. */
export const ARIA_CHECKED = { none: false, some: 'mixed', all: true } as const;

/** Draws a checkbox. The `Touchable` around it has the role and handles the press. */
export function CheckIndicator({ state }: { state: SelectionState }) {
  return <Icon name={ICONS[state]} size={28} color={state === 'none' ? 'outline' : 'accent'} />;
}
