import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StarPattern } from './StarPattern';
import { createThemedStyles } from '../theme/createThemedStyles';

/**
 * The root of every screen. It keeps `children` below the status bar and above the keyboard.
 * The bottom inset belongs to the tab bar, or to the last child, whose background fills it.
 */
export function Screen({ children }: PropsWithChildren) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <StarPattern />
      <View style={[styles.content, { paddingTop: insets.top }]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.primary },
  content: { flex: 1 },
}));
