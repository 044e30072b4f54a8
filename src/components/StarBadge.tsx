import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from './AppText';
import { buildStarPath } from './starGeometry';
import { formatNumber } from '../i18n/format';
import { useColors } from '../theme/ThemeContext';

const SIZE = 50;
const STAR_PATH = buildStarPath(SIZE / 2, SIZE / 2 - 1);

interface StarBadgeProps {
  value: number;
  isFilled?: boolean;
}

export function StarBadge({ value, isFilled }: StarBadgeProps) {
  const colors = useColors();
  return (
    <View style={styles.badge}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Path
          d={STAR_PATH}
          fill={isFilled ? colors.accent : 'none'}
          stroke={isFilled ? colors.accent : colors.outline}
          strokeWidth={1.3}
        />
      </Svg>
      <AppText
        variant="captionBold"
        color={isFilled ? 'controlBackground' : 'text'}
        maxFontSizeMultiplier={1.15}
      >
        {formatNumber(value)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
});
