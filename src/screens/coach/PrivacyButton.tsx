import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SharedDataList } from './SharedDataList';
import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { sizes, spacing } from '../../theme/tokens';
import { useIsCompact } from '../../theme/useIsCompact';

/** The privacy line above the thread. It opens the list of what is sent. */
export function PrivacyButton() {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('coach.privacy')}
        onPress={() => setIsSheetVisible(true)}
        style={styles.button}
      >
        <Icon name="lock-closed" size={13} color="textMuted" />
        <AppText variant={isCompact ? 'label' : 'caption'} color="textMuted" style={styles.label}>
          {t('coach.privacy')}
        </AppText>
      </Touchable>
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('coach.sharedData.title')}
        onClose={() => setIsSheetVisible(false)}
      >
        <SharedDataList />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  label: { flexShrink: 1 },
});
