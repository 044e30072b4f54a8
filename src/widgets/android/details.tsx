import { BearingArrow } from './graphics';
import { Column, Label, Row, type TimelineProps } from './primitives';
import { spacing } from '../../theme/tokens';
import type { WidgetPrayer } from '../timeline';

interface PrayerProps extends TimelineProps {
  prayer: WidgetPrayer | null;
}

interface SummaryLinesProps extends PrayerProps {
  title: string;
  fontSize: number;
}

/** `title`, the next prayer and the Qibla, on one line each. */
export function SummaryLines({ timeline, prayer, title, fontSize }: SummaryLinesProps) {
  const labelProps = { timeline, fontSize };
  return (
    <Column timeline={timeline}>
      <Label {...labelProps} text={title} isBold />
      {!prayer && <Label {...labelProps} text={timeline.noLocationText} />}
      {prayer && (
        <Row timeline={timeline} style={{ flexGap: spacing.xs }}>
          <Label {...labelProps} text={prayer.name} />
          <Label {...labelProps} text={prayer.timeText} />
        </Row>
      )}
      {prayer && (
        <Row timeline={timeline} style={{ flexGap: spacing.xs }}>
          <Label {...labelProps} text={prayer.qiblaLabel} />
          <Label {...labelProps} text={prayer.bearingText} />
          <BearingArrow timeline={timeline} bearing={prayer.bearing} />
        </Row>
      )}
    </Column>
  );
}

/** The next prayer beside the Qibla. */
export function PrayerColumns({ timeline, prayer }: PrayerProps) {
  if (!prayer) return <Label timeline={timeline} text={timeline.noLocationText} fontSize={14} />;
  return (
    <Row timeline={timeline} style={{ width: 'match_parent' }}>
      <Column timeline={timeline} style={{ width: 0, flex: 1 }}>
        <Label timeline={timeline} text={prayer.name} fontSize={12} />
        <Label timeline={timeline} text={prayer.timeText} fontSize={15} isBold />
      </Column>
      <Column timeline={timeline} style={{ width: 0, flex: 1 }}>
        <Label timeline={timeline} text={prayer.qiblaLabel} fontSize={12} />
        <Row timeline={timeline} style={{ flexGap: spacing.xs }}>
          <Label timeline={timeline} text={prayer.bearingText} fontSize={15} isBold />
          <BearingArrow timeline={timeline} bearing={prayer.bearing} />
        </Row>
      </Column>
    </Row>
  );
}
