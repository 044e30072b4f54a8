import { FlexWidget, TextWidget } from 'react-native-android-widget';

import { PrayerColumns, SummaryLines } from './details';
import { Ring } from './graphics';
import { Column, Label, Row, type TimelineProps } from './primitives';
import { fontFamilies, spacing } from '../../theme/tokens';
import type { WidgetEntry, WidgetProgress } from '../timeline';

/** A narrower row has no room for the ring. */
const MIN_RING_ROW_WIDTH = 190;
const MIN_TALL_ROW_HEIGHT = 80;
const MIN_LARGE_SQUARE_WIDTH = 150;

interface EntryProps extends TimelineProps {
  entry: WidgetEntry;
  height: number;
}

export interface LayoutProps extends EntryProps {
  progress: WidgetProgress;
  width: number;
}

export function WideLayout({ timeline, entry, progress, width, height }: LayoutProps) {
  const ringSize = Math.min(Math.round(width * 0.3), height - 2 * spacing.lg);
  return (
    <Row
      timeline={timeline}
      style={{ width: 'match_parent', paddingHorizontal: spacing.lg, flexGap: spacing.lg }}
    >
      <Ring timeline={timeline} progress={progress} size={ringSize} />
      <Column timeline={timeline} style={{ width: 0, flex: 1 }}>
        <Label timeline={timeline} text={entry.caption} fontSize={12} />
        <Label timeline={timeline} text={entry.headline} fontSize={15} isBold />
        <FlexWidget
          style={{
            width: 'match_parent',
            height: 1,
            marginVertical: 10,
            backgroundColor: 'rgba(255, 255, 255, 0.15)',
          }}
        />
        <PrayerColumns timeline={timeline} prayer={entry.prayer} />
      </Column>
    </Row>
  );
}

export function SquareLayout({ timeline, entry, progress, width, height }: LayoutProps) {
  const ringSize = Math.round(Math.min(width * 0.55, height * 0.4));
  const isNarrow = width < MIN_LARGE_SQUARE_WIDTH;
  return (
    <Column
      timeline={timeline}
      style={{
        width: 'match_parent',
        paddingHorizontal: isNarrow ? spacing.md : spacing.lg,
        flexGap: spacing.sm,
      }}
    >
      <Ring timeline={timeline} progress={progress} size={ringSize} />
      <SummaryLines
        timeline={timeline}
        title={progress.statusText}
        prayer={entry.prayer}
        fontSize={isNarrow ? 12 : 14}
      />
    </Column>
  );
}

export function RowLayout({ timeline, entry, progress, width, height }: LayoutProps) {
  const hasRing = width >= MIN_RING_ROW_WIDTH;
  const ringSize = Math.round(Math.min(width * 0.25, height * 0.72));
  return (
    <Row
      timeline={timeline}
      style={{ width: 'match_parent', paddingHorizontal: spacing.md, flexGap: spacing.md }}
    >
      {hasRing && <Ring timeline={timeline} progress={progress} size={ringSize} />}
      <SummaryLines
        timeline={timeline}
        title={hasRing ? progress.statusText : progress.countText}
        prayer={entry.prayer}
        fontSize={hasRing && height >= MIN_TALL_ROW_HEIGHT ? 14 : 12}
      />
    </Row>
  );
}

export function OpenAppLayout({ timeline, entry, height }: EntryProps) {
  return (
    <FlexWidget
      style={{ width: 'match_parent', alignItems: 'center', paddingHorizontal: spacing.md }}
    >
      <Label timeline={timeline} text={entry.headline} fontSize={15} isBold />
      {height >= MIN_TALL_ROW_HEIGHT && (
        <TextWidget
          text={entry.caption}
          style={{
            fontSize: 12,
            fontFamily: fontFamilies.regular,
            color: timeline.colors.textMuted,
            textAlign: 'center',
          }}
        />
      )}
    </FlexWidget>
  );
}
