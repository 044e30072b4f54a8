import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/tokens';

const TAIL_RADIUS = 6;

export const useBubbleStyles = createThemedStyles((colors) => ({
  bubble: {
    maxWidth: '88%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  user: {
    alignSelf: 'flex-end',
    borderBottomEndRadius: TAIL_RADIUS,
    backgroundColor: colors.accent,
  },
  assistant: {
    alignSelf: 'flex-start',
    borderBottomStartRadius: TAIL_RADIUS,
    backgroundColor: colors.cardBackground,
  },
}));
