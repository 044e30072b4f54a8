// The library draws detached views, which Android always lays out left to right.
// These components apply the timeline's direction themselves.
import type { ReactNode } from 'react';
import { FlexWidget, type FlexWidgetStyle, TextWidget } from 'react-native-android-widget';

import { fontFamilies } from '../../theme/tokens';
import type { WidgetTimeline } from '../timeline';

/** Android pads each line to the font's tallest glyph. This share of the font size offsets that. */
const LINE_MARGIN_RATIO = -0.16;

export interface TimelineProps {
  timeline: WidgetTimeline;
}

interface StackProps extends TimelineProps {
  style?: FlexWidgetStyle;
  children: ReactNode[];
}

export function Row({ timeline: { isRtl }, style, children }: StackProps) {
  const justifyContent = isRtl ? 'flex-end' : 'flex-start';
  return (
    <FlexWidget style={{ flexDirection: 'row', alignItems: 'center', justifyContent, ...style }}>
      {isRtl ? [...children].reverse() : children}
    </FlexWidget>
  );
}

export function Column({ timeline: { isRtl }, style, children }: StackProps) {
  return (
    <FlexWidget style={{ alignItems: isRtl ? 'flex-end' : 'flex-start', ...style }}>
      {children}
    </FlexWidget>
  );
}

interface LabelProps extends TimelineProps {
  text: string;
  fontSize: number;
  isBold?: boolean;
}

/** One line of text: bold and bright, or regular and muted. */
export function Label({ timeline: { colors, isRtl }, text, fontSize, isBold }: LabelProps) {
  return (
    <TextWidget
      text={text}
      maxLines={1}
      truncate="END"
      style={{
        fontSize,
        marginVertical: fontSize * LINE_MARGIN_RATIO,
        fontFamily: isBold ? fontFamilies.semiBold : fontFamilies.regular,
        color: isBold ? colors.text : colors.textMuted,
        textAlign: isRtl ? 'right' : 'left',
      }}
    />
  );
}
