import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, ScrollView, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useIsReduceMotionEnabled } from './ReduceMotionProvider';
import { Title } from './Title';
import { useIsScreenBlurred } from './useIsScreenBlurred';
import { useLatch } from './useLatch';
import { useModalLock } from './useModalLock';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, sizes, spacing } from '../theme/tokens';

const ANIMATION_DURATION_MS = 200;

export interface BottomSheetProps {
  isVisible: boolean;
  title: string;
  subtitle?: string;
  /** Called for the close button, a backdrop tap, Android back and the screen reader's escape. */
  onClose: () => void;
  /** Called after the closing animation. */
  onHidden?: () => void;
  children: ReactNode;
}

/** A modal sheet. `children` mount each time it opens, and scroll if they do not fit. */
export function BottomSheet(props: BottomSheetProps) {
  // A screen has many sheets, so each costs nothing until it first opens.
  const hasOpened = useLatch(props.isVisible);
  return hasOpened ? <SheetModal {...props} /> : null;
}

function SheetModal({ isVisible, title, subtitle, onClose, onHidden, children }: BottomSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const isReduceMotionEnabled = useIsReduceMotionEnabled();
  const { canPresent, contentRef } = useModalLock(isVisible);
  const isScreenBlurred = useIsScreenBlurred(isVisible);
  // A widget or a reminder can switch tabs. Android never shows a detached screen's modal again.
  if (isScreenBlurred) return null;

  return (
    <Modal
      aria-label={title}
      isVisible={canPresent}
      customBackdrop={
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => onClose()}
          style={styles.backdrop}
        />
      }
      onBackButtonPress={onClose}
      onModalHide={onHidden}
      animationIn={isReduceMotionEnabled ? 'fadeIn' : 'slideInUp'}
      animationOut={isReduceMotionEnabled ? 'fadeOut' : 'slideOutDown'}
      animationInTiming={ANIMATION_DURATION_MS}
      animationOutTiming={ANIMATION_DURATION_MS}
      backdropTransitionInTiming={ANIMATION_DURATION_MS}
      // A backdrop that fades out flickers on a phone, and 0 selects the default duration.
      backdropTransitionOutTiming={1}
      backdropOpacity={0.55}
      deviceWidth={frame.width}
      deviceHeight={frame.height}
      statusBarTranslucent
      useNativeDriver
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { paddingTop: insets.top + spacing.lg }]}
      >
        <View ref={contentRef} style={styles.sheet} onAccessibilityEscape={onClose}>
          <View style={styles.header}>
            <Title isCentered style={styles.title}>
              {title}
            </Title>
            <IconButton
              icon="close"
              iconSize={20}
              color="textMuted"
              label={t('common.close')}
              onPress={() => onClose()}
            />
          </View>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
          >
            {subtitle !== undefined && (
              <AppText variant="caption" color="textMuted" isCentered style={styles.subtitle}>
                {subtitle}
              </AppText>
            )}
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: 'black' },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    // In the night theme, only the border sets the sheet apart. Its sides are off the screen.
    marginHorizontal: -1,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.divider,
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    backgroundColor: colors.sheetBackground,
  },
  header: { flexDirection: 'row', paddingTop: spacing.lg, paddingHorizontal: spacing.sm },
  title: { flex: 1, alignSelf: 'center', marginStart: sizes.touchTarget },
  subtitle: { marginBottom: spacing.xs },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
}));
