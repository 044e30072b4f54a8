import Svg, { Path } from 'react-native-svg';

import { LOGO_VIEW_SIZE, logoPaths } from './logoPaths';
import { useColors } from '../theme/ThemeContext';

export function Logo({ size }: { size: number }) {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${LOGO_VIEW_SIZE} ${LOGO_VIEW_SIZE}`}>
      <Path {...logoPaths.outerStar} fill={colors.sheetBackground} stroke={colors.accent} />
      <Path {...logoPaths.innerStar} fill="none" stroke={colors.accent} />
      <Path {...logoPaths.wordmark} fill={colors.text} />
    </Svg>
  );
}
