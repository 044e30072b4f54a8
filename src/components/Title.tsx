import { useWindowDimensions } from 'react-native';

import { AppText, type AppTextProps } from './AppText';
import { useIsCompact } from '../theme/useIsCompact';

/** The screen width at which an unscaled compact title fits on one line. */
const MIN_SCREEN_WIDTH = 320;

/** It follows the font scale only as far as the screen's width allows, so it does not wrap. */
export function Title(props: AppTextProps) {
  const variant = useIsCompact() ? 'compactTitle' : 'title';
  const maxScale = Math.max(1, useWindowDimensions().width / MIN_SCREEN_WIDTH);
  return <AppText role="heading" variant={variant} maxFontSizeMultiplier={maxScale} {...props} />;
}
