import Svg, { Circle, G, Path } from 'react-native-svg';

import { KaabaMarker } from './KaabaMarker';
import { buildStarPath } from '../../../components/starGeometry';
import { createRange } from '../../../domain/createRange';
import { toRadians } from '../../../domain/prayer/angles';
import { useColors } from '../../../theme/ThemeContext';
import { opacities } from '../../../theme/tokens';

/** The dial has a radius of 100 around the origin, and the Kaaba overlaps its rim. */
export const DIAL_VIEW_BOX = '-114 -114 228 228';

const TICK_OUTER_RADIUS = 94;
const MINOR_TICKS_PATH = buildTicksPath({ stepDegrees: 5, length: 4 });
const MAJOR_TICKS_PATH = buildTicksPath({ stepDegrees: 30, length: 8 });
const STAR_PATH = buildStarPath(0, 56);
const NEEDLE_PATH = 'M0 -62L18 22L0 10L-18 22Z';
const NEEDLE_SHADE_PATH = 'M0 -62L18 22L0 10Z';

interface DialFaceProps {
  size: number;
  bearing: number;
  isAligned: boolean;
  /** Fades the needle while its direction cannot be trusted. */
  isDimmed: boolean;
}

/** The dial with north at the top, and the needle and the Kaaba at `bearing`. */
export function DialFace({ size, bearing, isAligned, isDimmed }: DialFaceProps) {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox={DIAL_VIEW_BOX}>
      <Circle
        r={100}
        fill={colors.sheetBackground}
        stroke={isAligned ? colors.strong : colors.divider}
        strokeWidth={2}
      />
      <Path d={MINOR_TICKS_PATH} stroke={colors.outline} strokeWidth={0.7} />
      <Path d={MAJOR_TICKS_PATH} stroke={colors.textMuted} strokeWidth={1.2} />
      <Path
        d={STAR_PATH}
        fill={isAligned ? colors.lightOverlay : 'none'}
        stroke={colors.track}
        strokeWidth={0.8}
      />
      <G transform={`rotate(${bearing})`} opacity={isDimmed ? opacities.disabled : 1}>
        <Path d={NEEDLE_PATH} fill={isAligned ? colors.strong : colors.accent} />
        <Path d={NEEDLE_SHADE_PATH} fill={colors.darkOverlay} />
        <KaabaMarker />
      </G>
    </Svg>
  );
}

function buildTicksPath({ stepDegrees, length }: { stepDegrees: number; length: number }): string {
  return createRange(1, 360 / stepDegrees)
    .map((index) => {
      const angle = toRadians(index * stepDegrees);
      const formatPoint = (radius: number) =>
        `${(radius * Math.sin(angle)).toFixed(2)} ${(-radius * Math.cos(angle)).toFixed(2)}`;
      return `M${formatPoint(TICK_OUTER_RADIUS)}L${formatPoint(TICK_OUTER_RADIUS - length)}`;
    })
    .join('');
}
