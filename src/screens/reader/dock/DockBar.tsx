import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '../../../theme/createThemedStyles';
import { spacing } from '../../../theme/tokens';

/** A row above the dock's buttons. */
export function DockBar({ style, ...viewProps }: ViewProps) {
  return <View {...viewProps} style={[useStyles().bar, style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    paddingStart: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.track,
  },
}));
