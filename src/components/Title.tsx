import { useWindowDimensions } from 'react-native';

import { AppText, type AppTextProps } from './AppText';
import { isArabic } from '../i18n/i18n';
import { useIsCompact } from '../theme/useIsCompact';

/** The screen width at which an unscaled compact English title fits on one line. */
const MIN_SCREEN_WIDTH = 320;
/** Amiri's Arabic is narrower and looks smaller than its Latin, so it may grow further. */
const MAX_ARABIC_SCALE = 1.3;

/** It follows the font scale only as far as the screen's width allows, so it does not wrap. */
export function Title(props: AppTextProps) {
  const variant = useIsCompact() ? 'compactTitle' : 'title';
  const { width } = useWindowDimensions();
  const maxScale = isArabic() ? MAX_ARABIC_SCALE : Math.max(1, width / MIN_SCREEN_WIDTH);
  return <AppText role="heading" variant={variant} maxFontSizeMultiplier={maxScale} {...props} />;
}
