import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { Notice, type NoticeProps } from './Notice';
import { i18n } from '../i18n/i18n';
import { spacing } from '../theme/tokens';

const VISIBILITY_DURATION_MS = 5000;
/** Clears the tab bar and the reader's dock. */
const BOTTOM_OFFSET = 84;

/** A toast is drawn below an open `BottomSheet`, so a sheet shows its errors in a `Notice`. */
export function showToast(notice: NoticeProps): void {
  // On Android, the library would draw the toast behind the keyboard.
  Keyboard.dismiss();
  Toast.show({ type: 'notice', props: notice });
}

export function showSaveFailure(): void {
  showToast({ variant: 'error', message: i18n.t('common.saveFailed') });
}

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.host}>
      <Toast
        config={{ notice: renderNotice }}
        position="bottom"
        bottomOffset={insets.bottom + BOTTOM_OFFSET}
        visibilityTime={VISIBILITY_DURATION_MS}
      />
    </View>
  );
}

function renderNotice({ isVisible, props: { action, ...notice } }: ToastConfigParams<NoticeProps>) {
  // The library moves a hidden toast off screen, where a screen reader would still reach it.
  if (!isVisible) return null;

  const runAction = () => {
    Toast.hide();
    action?.onPress();
  };
  return (
    <View style={styles.toast}>
      <Notice {...notice} action={action && { label: action.label, onPress: runAction }} />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  toast: { width: '100%', paddingHorizontal: spacing.md },
});
