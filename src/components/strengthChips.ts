import type { ChipProps } from './Chip';
import type { Rating } from '../domain/entries';
import type { Strength } from '../domain/memorizedPages';
import { joinDetails } from '../i18n/format';
import { i18n } from '../i18n/i18n';

/** The chip for a page's strength, such as `Weak · 3 days ago`. */
export function getStrengthChip(strength: Strength, detail?: string): ChipProps {
  return {
    label: joinDetails(i18n.t(`common.strength.${strength}`), detail),
    color: strength === 'new' ? 'textMuted' : strength,
  };
}

/** The chip for a finished revision. */
export function getRatingChip(rating: Rating): ChipProps {
  return { ...getStrengthChip(rating), icon: 'checkmark' };
}
