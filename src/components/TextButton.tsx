import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import type { ColorName } from '../theme/themes';
import { sizes, spacing } from '../theme/tokens';

interface TextButtonProps extends Partial<TouchableProps> {
  label: string;
  icon?: IconName;
  color?: ColorName;
}

/** A low-emphasis action with no background. */
export function TextButton({
  label,
  icon,
  color = 'accent',
  style,
  ...touchableProps
}: TextButtonProps) {
  return (
    <Touchable aria-label={label} {...touchableProps} style={[styles.button, style]}>
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText variant="captionBold" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
});
