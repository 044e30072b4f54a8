import { FlexWidget, OverlapWidget, SvgWidget, TextWidget } from 'react-native-android-widget';

import type { TimelineProps } from './primitives';
import { QIBLA_ARROW_PATH } from '../../theme/qiblaArrowPath';
import { fontFamilies } from '../../theme/tokens';
import type { WidgetColors, WidgetProgress } from '../timeline';

const RING_RADIUS = 45;
const RING_CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;

interface RingProps extends TimelineProps {
  progress: WidgetProgress;
  size: number;
}

export function Ring({ timeline: { colors }, progress, size }: RingProps) {
  const frame = { width: size, height: size };
  // A long ratio, such as 12/21, takes a smaller font to fit.
  const fontSize = Math.round(size * Math.min(0.26, 1.1 / progress.ratioText.length));
  return (
    <OverlapWidget style={frame}>
      <SvgWidget svg={buildRingSvg(progress, colors)} style={frame} />
      {!progress.isPaused && (
        <FlexWidget style={{ ...frame, alignItems: 'center', justifyContent: 'center' }}>
          <TextWidget
            text={progress.ratioText}
            allowFontScaling={false}
            style={{ fontSize, fontFamily: fontFamilies.semiBold, color: colors.text }}
          />
        </FlexWidget>
      )}
    </OverlapWidget>
  );
}

/** North is up. */
export function BearingArrow({
  timeline: { colors },
  bearing,
}: TimelineProps & { bearing: number }) {
  const transform = `rotate(${Math.round(bearing)} 50 50)`;
  const arrow = `<path d="${QIBLA_ARROW_PATH}" fill="${colors.accent}" transform="${transform}"/>`;
  return <SvgWidget svg={buildSvg([arrow])} style={{ width: 14, height: 14 }} />;
}

function buildRingSvg({ fraction, isPaused }: WidgetProgress, colors: WidgetColors): string {
  const circle = `cx="50" cy="50" r="${RING_RADIUS}" fill="none" stroke-width="9"`;
  const shapes = [`<circle ${circle} stroke="${colors.text}" stroke-opacity="0.2"/>`];
  if (fraction > 0) {
    const dash = `stroke-dasharray="${fraction * RING_CIRCUMFERENCE} ${RING_CIRCUMFERENCE}"`;
    const stroke = `stroke="${colors.accent}" stroke-linecap="round" ${dash}`;
    shapes.push(`<circle ${circle} ${stroke} transform="rotate(-90 50 50)"/>`);
  }
  if (isPaused) {
    const stroke = `stroke="${colors.accent}" stroke-width="9" stroke-linecap="round"`;
    shapes.push(`<path d="M41 38V62M59 38V62" ${stroke}/>`);
  }
  return buildSvg(shapes);
}

function buildSvg(shapes: string[]): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${shapes.join('')}</svg>`;
}
