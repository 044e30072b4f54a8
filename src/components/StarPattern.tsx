import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Pattern, Rect, Stop } from 'react-native-svg';

import { buildStarPath } from './starGeometry';
import { useColors } from '../theme/ThemeContext';

const HEIGHT = 340;
const TILE_SIZE = 64;
const TILE_PATH = buildStarPath(TILE_SIZE / 2, TILE_SIZE / 2) + buildStarPath(TILE_SIZE / 2, 15);

/** The tiled stars that fade out from the top of a screen. */
export const StarPattern = memo(function StarPattern() {
  const colors = useColors();
  const patternId = useId();
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.container}>
      <Svg width="100%" height={HEIGHT}>
        <Defs>
          <Pattern
            id={patternId}
            width={TILE_SIZE}
            height={TILE_SIZE}
            patternUnits="userSpaceOnUse"
          >
            <Path d={TILE_PATH} fill="none" stroke={colors.text} strokeOpacity={0.08} />
          </Pattern>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.primary} stopOpacity={0} />
            <Stop offset="1" stopColor={colors.primary} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={HEIGHT} fill={`url(#${patternId})`} />
        <Rect width="100%" height={HEIGHT} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { position: 'absolute', top: 0, start: 0, end: 0, pointerEvents: 'none' },
});
