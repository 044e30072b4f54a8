import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { LiveRegion } from '../../../components/LiveRegion';
import { formatPageRanges } from '../../../i18n/formatPageRanges';
import { spacing } from '../../../theme/tokens';

export function LogFooter({ pages, onContinue }: { pages: number[]; onContinue: () => void }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const count = pages.length;
  return (
    <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
      <LiveRegion announcement={t('common.pageCount', { count })} style={styles.summary}>
        {count > 0 && <AppText variant="bodyBold">{t('common.pageCount', { count })}</AppText>}
        <AppText variant="caption" color="textMuted" numberOfLines={count > 0 ? 1 : undefined}>
          {count > 0 ? formatPageRanges(pages) : t('routines.log.emptySelection')}
        </AppText>
      </LiveRegion>
      <Button
        label={t('routines.log.rate')}
        endIcon="arrow-forward"
        isDisabled={count === 0}
        onPress={onContinue}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
  },
  summary: { flex: 1 },
  button: { width: '42%' },
});
