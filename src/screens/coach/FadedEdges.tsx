import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';

/** Fades a scrolling child into the sheet at its top and bottom edges. */
export function FadedEdges({ children }: PropsWithChildren) {
  const opaque = useColors().sheetBackground;
  const transparent = `${opaque}00`;
  return (
    <View style={styles.container}>
      {children}
      <LinearGradient colors={[opaque, transparent]} style={[styles.edge, styles.top]} />
      <LinearGradient colors={[transparent, opaque]} style={[styles.edge, styles.bottom]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  edge: { position: 'absolute', width: '100%', height: spacing.md, pointerEvents: 'none' },
  top: { top: 0 },
  bottom: { bottom: 0 },
});
