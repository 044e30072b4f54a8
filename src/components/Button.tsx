import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';
import { useColors } from '../theme/ThemeContext';
import { radii, sizes, spacing } from '../theme/tokens';

const VARIANT_COLORS = {
  primary: { background: 'accent', foreground: 'controlBackground' },
  secondary: { background: 'lightOverlay', foreground: 'text' },
  destructive: { background: 'weak', foreground: 'controlBackground' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  startIcon?: IconName;
  endIcon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  startIcon,
  endIcon,
  isDisabled,
  isLoading,
  style,
}: ButtonProps) {
  const colors = useColors();
  const { background, foreground } = VARIANT_COLORS[isDisabled ? 'secondary' : variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={isLoading ? undefined : () => onPress()}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
    >
      {isLoading && <Spinner color={foreground} />}
      {startIcon && !isLoading && <Icon name={startIcon} size={18} color={foreground} />}
      <AppText variant="bodyBold" color={foreground} isCentered style={styles.label}>
        {label}
      </AppText>
      {endIcon && <Icon name={endIcon} size={18} color={foreground} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  label: { flexShrink: 1 },
});
