import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatReportSections, joinReportSections } from './formatWeeklyReport';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { HistoryErrorNotice } from '../../../components/HistoryErrorNotice';
import { LoadingState } from '../../../components/LoadingState';
import { Notice } from '../../../components/Notice';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { useServices } from '../../../services/ServicesContext';
import { useGetWeeklyReportQuery } from '../../../store/progress/queries';
import { spacing } from '../../../theme/tokens';

/** The share of the window's height above which the text scrolls, to keep the button in view. */
const MAX_HEIGHT_RATIO = 0.58;

/** Shows exactly the text that its button shares. */
export function WeeklyReportPreview() {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  const { data: report, isError, refetch } = useGetWeeklyReportQuery();
  const shareAction = useAsyncAction((text: string) => sharing.shareText(text));

  if (isError) return <HistoryErrorNotice onRetry={refetch} />;
  if (!report) return <LoadingState />;

  const sections = formatReportSections(report);
  return (
    <>
      <Card style={styles.card}>
        <ScrollView nestedScrollEnabled style={{ maxHeight }} contentContainerStyle={styles.text}>
          {sections.map(({ title, lines }) => (
            <View key={title} style={styles.section}>
              <AppText role="heading" variant="captionBold" color="accent">
                {title}
              </AppText>
              <AppText variant="caption">{lines.join('\n')}</AppText>
            </View>
          ))}
        </ScrollView>
      </Card>
      {shareAction.hasFailed && (
        <Notice variant="error" message={t('progress.report.shareFailed')} />
      )}
      <Button
        label={t('progress.report.share')}
        startIcon="share-outline"
        onPress={() => shareAction.run(joinReportSections(sections))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden', marginTop: spacing.xs },
  text: { gap: spacing.md, padding: spacing.lg },
  section: { gap: spacing.xxs },
});
