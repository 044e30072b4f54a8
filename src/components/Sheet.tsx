import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { radii } from '../theme/tokens';

/** The darker rounded panel that fills the rest of a screen. */
export function Sheet({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.sheet, style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  sheet: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    overflow: 'hidden',
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    backgroundColor: colors.sheetBackground,
  },
}));
