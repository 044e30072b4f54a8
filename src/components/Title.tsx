import { AppText, type AppTextProps } from './AppText';
import { useIsCompact } from '../theme/useIsCompact';

export function Title(props: AppTextProps) {
  const variant = useIsCompact() ? 'compactTitle' : 'title';
  return <AppText role="heading" variant={variant} maxFontSizeMultiplier={1.3} {...props} />;
}
