import { StyleSheet, Text, type TextProps } from 'react-native';

import { isRtl } from '../i18n/i18n';
import { useColors } from '../theme/ThemeContext';
import type { ColorName } from '../theme/themes';
import { type TextVariant, typography } from '../theme/tokens';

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
  ...textProps
}: AppTextProps) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        styles[variant],
        isRtl() ? styles.rtl : styles.ltr,
        isCentered && styles.centered,
        { color: colors[color] },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  ltr: { writingDirection: 'ltr' },
  rtl: { writingDirection: 'rtl' },
  centered: { textAlign: 'center' },
});
