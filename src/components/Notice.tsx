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
/** If the icon and the message would get less width than this, the action moves below them. */
const MIN_CONTENT_WIDTH = 150;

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
      <View style={styles.content}>
        <Icon name={icon} color={VARIANTS[variant].color} />
        <LiveText variant="caption" style={styles.message}>
          {message}
        </LiveText>
      </View>
      {action && <TextButton label={action.label} onPress={() => action.onPress()} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.controlBackground,
  },
  content: {
    flexGrow: 1,
    width: MIN_CONTENT_WIDTH,
    minHeight: sizes.button - 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  message: { flex: 1, minWidth: 0, paddingVertical: spacing.sm },
}));
