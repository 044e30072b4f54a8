import { Circle, G, Path } from 'react-native-svg';

import { useColors } from '../../../theme/ThemeContext';

const ROOF_COLOR = '#4a4a4a';
const LIT_WALL_COLOR = '#262626';
const SHADED_WALL_COLOR = '#0d0d0d';

/** The Kaaba as an isometric cube with its gold band, at the top of the dial's rim. */
export function KaabaMarker() {
  const colors = useColors();
  return (
    <G transform="translate(0 -98)">
      <Circle r={13.5} fill={colors.accent} stroke={colors.sheetBackground} strokeWidth={1.5} />
      <Path d="M0 -8.2L7.5 -5L0 -1.8L-7.5 -5Z" fill={ROOF_COLOR} />
      <Path d="M-7.5 -5L0 -1.8V8.2L-7.5 5Z" fill={LIT_WALL_COLOR} />
      <Path d="M7.5 -5L0 -1.8V8.2L7.5 5Z" fill={SHADED_WALL_COLOR} />
      <Path d="M-7.5 -2.2L0 1L7.5 -2.2" fill="none" stroke={colors.accent} strokeWidth={1.2} />
    </G>
  );
}
