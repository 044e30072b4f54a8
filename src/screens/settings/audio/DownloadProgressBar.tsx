import { View } from 'react-native';

import { createThemedStyles } from '../../../theme/createThemedStyles';
import { spacing } from '../../../theme/tokens';

const HEIGHT = 4;

interface DownloadProgressBarProps {
  label: string;
  value: number;
  max: number;
}

export function DownloadProgressBar({ label, value, max }: DownloadProgressBarProps) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${(value / max) * 100}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { marginBottom: spacing.md, borderRadius: HEIGHT / 2, backgroundColor: colors.track },
  fill: { height: HEIGHT, borderRadius: HEIGHT / 2, backgroundColor: colors.accent },
}));
