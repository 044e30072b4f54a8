import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { CoverageCard } from './CoverageCard';
import { DailyPagesChart } from './DailyPagesChart';
import { MistakesSection } from './MistakesSection';
import { StatCards } from './StatCards';
import { WeakPageRow } from './WeakPageRow';
import { WeeklyReportRow } from './WeeklyReportRow';
import { AppText } from '../../../components/AppText';
import { Divider } from '../../../components/Divider';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { LoadingState } from '../../../components/LoadingState';
import { TextButton } from '../../../components/TextButton';
import { useAppSelector } from '../../../store/hooks';
import { useGetInsightsQuery } from '../../../store/progress/queries';
import { selectWeakPages } from '../../../store/progress/selectors';
import { spacing } from '../../../theme/tokens';
import { ReviseNextButton } from '../ReviseNextButton';
import { SectionHeading } from '../SectionHeading';

const COLLAPSED_WEAK_PAGE_COUNT = 4;

export function InsightsTab() {
  const { t } = useTranslation();
  const weakPages = useAppSelector(selectWeakPages);
  const [isExpanded, setIsExpanded] = useState(false);
  const { data: insights, isError, refetch } = useGetInsightsQuery();

  if (isError) return <ErrorState onRetry={refetch} />;
  if (insights === undefined) return <LoadingState />;
  if (insights === null) {
    return (
      <EmptyState
        icon="stats-chart-outline"
        {...t('progress.insights.empty', { returnObjects: true })}
      >
        <ReviseNextButton />
      </EmptyState>
    );
  }

  const expandButton = weakPages.length > COLLAPSED_WEAK_PAGE_COUNT && (
    <TextButton
      label={
        isExpanded
          ? t('progress.insights.showFewer')
          : t('progress.insights.showAll', { total: weakPages.length })
      }
      onPress={() => setIsExpanded(!isExpanded)}
      style={styles.expandButton}
    />
  );

  return (
    <FlatList
      data={isExpanded ? weakPages : weakPages.slice(0, COLLAPSED_WEAK_PAGE_COUNT)}
      keyExtractor={({ page }) => String(page)}
      renderItem={({ item }) => <WeakPageRow weakPage={item} />}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={
        <>
          <View style={styles.cards}>
            <CoverageCard />
            <StatCards averageDurationSec={insights.averageDurationSec} />
            <DailyPagesChart days={insights.dailyPageCounts} />
            <WeeklyReportRow />
          </View>
          <SectionHeading title={t('progress.insights.weakPages')} action={expandButton} />
        </>
      }
      ListEmptyComponent={
        <AppText variant="caption" color="textMuted">
          {t('progress.insights.noWeakPages')}
        </AppText>
      }
      ListFooterComponent={<MistakesSection />}
      initialNumToRender={2}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.gutter },
  cards: { gap: 10, marginBottom: spacing.gutter },
  expandButton: { marginTop: -spacing.md, paddingTop: spacing.md },
});
