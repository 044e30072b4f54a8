import { StyleSheet, Text, type TextProps } from 'react-native';

import { separateTouchingDigits } from './separateTouchingDigits';
import { isArabic } from '../i18n/i18n';
import { useColors } from '../theme/ThemeContext';
import type { ColorName } from '../theme/themes';
import { arabicTypography, type TextVariant, typography } from '../theme/tokens';

const MAX_FONT_SCALE = 1.6;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  children,
  ...textProps
}: AppTextProps) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        isArabic() ? [arabicVariants[variant], styles.rtl] : [variants[variant], styles.ltr],
        isCentered && styles.centered,
        { color: colors[color] },
        style,
      ]}
    >
      {isArabic() ? separateTouchingDigits(children) : children}
    </Text>
  );
}

const variants = StyleSheet.create(typography);
const arabicVariants = StyleSheet.create(arabicTypography);

const styles = StyleSheet.create({
  ltr: { writingDirection: 'ltr' },
  rtl: { writingDirection: 'rtl' },
  centered: { textAlign: 'center' },
});
