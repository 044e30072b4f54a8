import { View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';

/** Draws a switch. The `Touchable` around it has the role and handles the press. */
export function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <View style={[styles.thumb, isOn && styles.activeThumb]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { width: 48, padding: 3, borderRadius: 14, backgroundColor: colors.track },
  activeTrack: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: colors.text },
  activeThumb: { backgroundColor: colors.controlBackground },
}));
