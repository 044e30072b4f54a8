import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { PAGE_APPEARANCES } from '../../components/pageGrid/pageAppearances';
import { StrengthSample } from '../../components/pageGrid/StrengthSample';
import { PillButton } from '../../components/PillButton';
import { STRENGTHS } from '../../domain/progress/strengths';
import { getQuota } from '../../domain/schedule/quota';
import { formatList, formatNumber } from '../../i18n/format';
import { useAppSelector } from '../../store/hooks';
import { selectMemorizedPages } from '../../store/plan/selectors';
import { selectCycleDays, selectStrengthCounts } from '../../store/progress/selectors';
import { useColors } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';

/** The totals above the strength map, which are also its legend. */
export function StrengthSummary({ onEdit }: { onEdit: () => void }) {
  const { t } = useTranslation();
  const colors = useColors();
  const pageCount = useAppSelector(selectMemorizedPages).length;
  const quota = getQuota(pageCount, useAppSelector(selectCycleDays));
  const counts = useAppSelector(selectStrengthCounts);
  return (
    <Card style={styles.card}>
      <View style={[styles.row, styles.wrappingRow]}>
        <View accessible>
          <AppText variant="heading">{t('common.pageCount', { count: pageCount })}</AppText>
          <AppText variant="caption" color="textMuted">
            {t('common.pagesPerDay', { count: quota })}
          </AppText>
        </View>
        <PillButton icon="create-outline" label={t('memorized.edit')} onPress={() => onEdit()} />
      </View>
      <View style={styles.bar}>
        {STRENGTHS.filter((strength) => counts[strength] > 0).map((strength) => {
          const backgroundColor = colors[PAGE_APPEARANCES[strength].fill];
          const flexGrow = counts[strength];
          return <View key={strength} style={[styles.segment, { flexGrow, backgroundColor }]} />;
        })}
      </View>
      <View style={[styles.row, styles.wrappingRow]}>
        {STRENGTHS.map((strength) => {
          const name = t(`common.strength.${strength}`);
          const label = formatList([name, t('common.pageCount', { count: counts[strength] })]);
          return (
            <View key={strength} accessible role="img" aria-label={label}>
              <View style={styles.row}>
                <StrengthSample strength={strength} />
                <AppText variant="captionBold">{formatNumber(counts[strength])}</AppText>
              </View>
              <AppText variant="label" color="textMuted" style={styles.name}>
                {name}
              </AppText>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginTop: spacing.gutter, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  bar: { flexDirection: 'row', gap: spacing.xxs },
  segment: { width: spacing.sm, height: spacing.sm, borderRadius: spacing.xs },
  name: { marginTop: spacing.xxs },
  wrappingRow: { flexWrap: 'wrap', justifyContent: 'space-between', gap: spacing.xxs },
});
