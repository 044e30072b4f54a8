import { FlexWidget } from 'react-native-android-widget';

import { type LayoutProps, OpenAppLayout, RowLayout, SquareLayout, WideLayout } from './layouts';
import { radii } from '../../theme/tokens';
import identifiers from '../identifiers.json';
import { selectCurrentEntry, type WidgetTimeline } from '../timeline';

const MIN_TWO_ROW_HEIGHT = 130;
const MIN_WIDE_WIDTH = 270;

interface TodayWidgetProps {
  timeline: WidgetTimeline;
  now: number;
  /** In dp, like `height`. */
  width: number;
  height: number;
}

/** The library calls each widget component as a plain function: none may use a hook or return null. */
export function TodayWidget({ timeline, now, width, height }: TodayWidgetProps) {
  const entry = selectCurrentEntry(timeline, now);
  const { gradientStart, gradientEnd } = timeline.colors;
  return (
    <FlexWidget
      accessibilityLabel={entry.accessibilityLabel}
      clickAction="OPEN_URI"
      clickActionData={{ uri: identifiers.todayUrl }}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        justifyContent: 'center',
        borderRadius: radii.button,
        backgroundGradient: { from: gradientStart, to: gradientEnd, orientation: 'TL_BR' },
      }}
    >
      {entry.progress ? (
        <SizedLayout
          timeline={timeline}
          entry={entry}
          progress={entry.progress}
          width={width}
          height={height}
        />
      ) : (
        <OpenAppLayout timeline={timeline} entry={entry} height={height} />
      )}
    </FlexWidget>
  );
}

function SizedLayout(props: LayoutProps) {
  if (props.height < MIN_TWO_ROW_HEIGHT) return <RowLayout {...props} />;
  return props.width < MIN_WIDE_WIDTH ? <SquareLayout {...props} /> : <WideLayout {...props} />;
}
