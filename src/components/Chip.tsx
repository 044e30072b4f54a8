import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { createThemedStyles } from '../theme/createThemedStyles';
import type { ColorName } from '../theme/themes';
import { radii, spacing } from '../theme/tokens';

export interface ChipProps {
  label: string;
  color?: ColorName;
  icon?: IconName;
}

/** A short, non-interactive status. */
export function Chip({ label, color = 'textMuted', icon }: ChipProps) {
  const styles = useStyles();
  return (
    <View style={styles.chip}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <AppText variant="label" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: radii.cell,
    backgroundColor: colors.controlBackground,
  },
  label: { flexShrink: 1 },
}));
