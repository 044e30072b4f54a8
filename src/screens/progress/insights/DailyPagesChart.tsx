import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BarChart, type BarChartRenderBarProps } from 'react-native-chart-kit/v2';
import { Rect } from 'react-native-svg';

import { getCountAxis } from './getCountAxis';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { LeftToRightView } from '../../../components/LeftToRightView';
import type { DailyPageCount } from '../../../domain/progress/activity';
import { formatDate, formatNumber } from '../../../i18n/format';
import { useColors } from '../../../theme/ThemeContext';
import { spacing, typography } from '../../../theme/tokens';
import { SectionHeading } from '../SectionHeading';

const CHART_HEIGHT = 148;
const EMPTY_BAR_HEIGHT = 2;

export function DailyPagesChart({ days }: { days: DailyPageCount[] }) {
  const { t } = useTranslation();
  const colors = useColors();
  const width = useWindowDimensions().width - 2 * spacing.gutter - spacing.sm;
  const pageCounts = days.map(({ pageCount }) => pageCount);
  const maximum = Math.max(...pageCounts);
  const axis = getCountAxis(maximum);
  const total = pageCounts.reduce((sum, pageCount) => sum + pageCount, 0);
  const dateLabels = days
    .filter((_day, index) => index % Math.ceil(days.length / 2) === 0)
    .map(({ date }) => formatDate(date, 'dayMonth'))
    .concat(t('progress.today'));

  function renderBar({ bar }: BarChartRenderBarProps<DailyPageCount>) {
    const height = Math.max(EMPTY_BAR_HEIGHT, bar.height);
    const activeFill = bar.dataIndex === days.length - 1 ? colors.accent : colors.activityMedium;
    return (
      <Rect
        x={bar.x}
        y={bar.baselineY - height}
        width={bar.width}
        height={height}
        rx={Math.min(bar.width, height) / 2}
        fill={bar.value > 0 ? activeFill : colors.outline}
      />
    );
  }

  return (
    <Card style={styles.card}>
      <SectionHeading
        title={t('progress.insights.chart')}
        detail={t('progress.lastDays', { count: days.length })}
      />
      <LeftToRightView style={styles.chart}>
        <BarChart
          accessibilityLabel={t('progress.insights.chartSummary', { total, maximum })}
          data={days}
          xKey="date"
          yKey="pageCount"
          width={width}
          height={CHART_HEIGHT}
          yDomain={[0, axis.maximum]}
          yTickCount={axis.intervalCount}
          formatYLabel={formatNumber}
          showXAxisLabels={false}
          barWidthRatio={0.8}
          renderBar={renderBar}
          theme={{
            background: 'transparent',
            plotBackground: 'transparent',
            grid: colors.divider,
            mutedText: colors.textMuted,
            typography: {
              fontFamily: typography.label.fontFamily,
              axisLabelSize: typography.label.fontSize,
            },
          }}
        />
        {/* SVG text does not join Arabic letters, so the dates are native text. */}
        <View aria-hidden style={styles.dateAxis}>
          {dateLabels.map((label) => (
            <AppText key={label} variant="label" color="textMuted">
              {label}
            </AppText>
          ))}
        </View>
      </LeftToRightView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.md, paddingBottom: 0 },
  chart: { alignSelf: 'center' },
  dateAxis: {
    position: 'absolute',
    left: 28,
    right: spacing.md,
    bottom: spacing.md,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
});
