import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { isArabic } from '../i18n/i18n';
import { useColors } from '../theme/ThemeContext';
import type { ColorName } from '../theme/themes';
import { arabicTypography, type TextVariant, typography } from '../theme/tokens';

export const MAX_FONT_SCALE = 1.6;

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
  ...textProps
}: AppTextProps) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      {...separateTouchingDigits(textProps.children)}
      style={[
        isArabic() ? [arabicVariants[variant], styles.rtl] : [variants[variant], styles.ltr],
        isCentered && styles.centered,
        { color: colors[color] },
        style,
      ]}
    />
  );
}

/**
 * In Readex Pro, an Arabic-Indic 2 and a following 6 join into one shape, and `letterSpacing` does
 * not apply to Arabic. Returns props that show a narrow space, which a screen reader does not get.
 */
function separateTouchingDigits(text: ReactNode): TextProps | undefined {
  if (typeof text !== 'string' || !text.includes('٢٦')) return undefined;
  return { children: text.replaceAll('٢٦', '٢\u202f٦'), 'aria-label': text };
}

const variants = StyleSheet.create(typography);
const arabicVariants = StyleSheet.create(arabicTypography);

const styles = StyleSheet.create({
  ltr: { writingDirection: 'ltr' },
  rtl: { writingDirection: 'rtl' },
  centered: { textAlign: 'center' },
});
