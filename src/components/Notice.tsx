import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { LiveText } from './LiveText';
import { TextButton } from './TextButton';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, sizes, spacing } from '../theme/tokens';

const VARIANTS = {
  info: { icon: 'information-circle-outline', color: 'accent' },
  success: { icon: 'checkmark-circle', color: 'strong' },
  error: { icon: 'alert-circle', color: 'weak' },
} as const;

export interface NoticeProps {
  message: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

/** An inline message with an optional next step. */
export function Notice({
  message,
  variant = 'info',
  icon = VARIANTS[variant].icon,
  action,
}: NoticeProps) {
  const styles = useStyles();
  return (
    <View role={variant === 'error' ? 'alert' : 'status'} style={styles.notice}>
      <Icon name={icon} color={VARIANTS[variant].color} />
      <LiveText variant="caption" style={styles.message}>
        {message}
      </LiveText>
      {action && (
        <TextButton label={action.label} onPress={() => action.onPress()} style={styles.action} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.controlBackground,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: { maxWidth: '40%' },
}));
