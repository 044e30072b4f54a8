import type { Strength } from '../../domain/memorizedPages';
import type { SelectionState } from '../../domain/mushaf/selection';
import type { ColorName } from '../../theme/themes';
import type { IconName } from '../Icon';

/** A selection state while pages are being marked; otherwise the page's state on the strength map. */
export type PageState = SelectionState | Strength | 'unmemorized';

interface PageAppearance {
  fill: ColorName;
  text: ColorName;
  border?: ColorName;
  /** Distinguishes the strengths without colour. */
  icon?: IconName;
}

export const PAGE_APPEARANCES: Record<PageState, PageAppearance> = {
  none: { fill: 'cardBackground', text: 'text' },
  some: { fill: 'controlBackground', text: 'accent', border: 'accent' },
  all: { fill: 'accent', text: 'controlBackground' },
  unmemorized: { fill: 'sheetBackground', text: 'textMuted', border: 'divider' },
  new: { fill: 'activityLow', text: 'text', icon: 'leaf-outline' },
  strong: { fill: 'strong', text: 'controlBackground', icon: 'checkmark' },
  okay: { fill: 'okay', text: 'controlBackground', icon: 'remove' },
  weak: { fill: 'weak', text: 'controlBackground', icon: 'alert' },
};

export function isMarked(state: PageState): boolean {
  return state !== 'none' && state !== 'unmemorized';
}
