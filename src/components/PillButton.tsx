import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, sizes, spacing } from '../theme/tokens';

interface PillButtonProps extends Partial<TouchableProps> {
  label: string;
  icon?: IconName;
  isHighlighted?: boolean;
}

/** A compact button. Its touch area is taller than the visible pill. */
export function PillButton({
  label,
  icon,
  isHighlighted,
  style,
  ...touchableProps
}: PillButtonProps) {
  const styles = useStyles();
  const color = isHighlighted ? 'controlBackground' : 'text';
  return (
    <Touchable aria-label={label} {...touchableProps} style={[styles.touchArea, style]}>
      <View style={[styles.pill, isHighlighted && styles.highlighted]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText variant="caption" color={color} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchArea: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: 3,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.lightOverlay,
  },
  highlighted: { backgroundColor: colors.accent },
  label: { flexShrink: 1 },
}));
