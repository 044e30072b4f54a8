import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { formatList } from '../../i18n/format';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { LiveRegion } from '../LiveRegion';
import { Notice } from '../Notice';
import { useIsKeyboardVisible } from '../useIsKeyboardVisible';

interface SelectionFooterProps {
  pageCount: number;
  /** The daily amount that results from the selection. */
  quotaText: string;
  saveAction: { run: () => void; isPending: boolean; hasFailed: boolean };
  /** Shown above the summary. */
  children?: ReactNode;
}

/** The summary and Save button below a `PageSelector`. It gives way to the keyboard. */
export function SelectionFooter({
  pageCount,
  quotaText,
  saveAction,
  children,
}: SelectionFooterProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const countText = t('common.pageCount', { count: pageCount });
  return (
    <View
      style={[
        styles.footer,
        { paddingBottom: Math.max(insets.bottom, spacing.md) },
        isKeyboardVisible && styles.collapsed,
      ]}
    >
      {children}
      {saveAction.hasFailed && <Notice variant="error" message={t('common.saveFailed')} />}
      <View style={styles.summaryRow}>
        <LiveRegion
          announcement={
            pageCount === 0 ? t('setup.emptySelection') : formatList([countText, quotaText])
          }
          style={styles.summary}
        >
          {pageCount === 0 ? (
            <AppText color="textMuted">{t('setup.emptySelection')}</AppText>
          ) : (
            <>
              <AppText variant="bodyBold">{countText}</AppText>
              <AppText variant="caption" color="textMuted">
                {quotaText}
              </AppText>
            </>
          )}
        </LiveRegion>
        <Button
          label={t('common.save')}
          isDisabled={pageCount === 0}
          isLoading={saveAction.isPending}
          onPress={saveAction.run}
          style={styles.saveButton}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: 6, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
  // `display: 'none'` would also remove a sheet among `children` while the user types in it.
  collapsed: { position: 'absolute', top: '100%', width: '100%' },
  summaryRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  summary: { flex: 1 },
  saveButton: { width: '42%' },
});
