import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, spacing } from '../theme/tokens';

export function Card({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.cardBackground },
}));
