import Slider, { type SliderProps } from '@react-native-community/slider';
import { Platform, StyleSheet, View } from 'react-native';

import type { Direction } from '../domain/language';
import { isRtl } from '../i18n/i18n';
import { getSystemDirection } from '../i18n/systemDirection';
import { useColors } from '../theme/ThemeContext';
import { sizes } from '../theme/tokens';

interface AppSliderProps extends Omit<SliderProps, 'ref'> {
  /** The direction in which the value increases. The default is the layout direction. */
  direction?: Direction;
}

export function AppSlider({ direction = isRtl() ? 'rtl' : 'ltr', ...sliderProps }: AppSliderProps) {
  const colors = useColors();
  // Android's slider follows its parent view. iOS's follows the phone's language.
  const nativeDirection = Platform.select({
    android: direction,
    ios: getSystemDirection(),
    default: 'ltr',
  });
  return (
    <View style={{ direction }}>
      <Slider
        {...sliderProps}
        inverted={direction !== nativeDirection}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.track}
        thumbTintColor={colors.accent}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({ slider: { height: sizes.touchTarget } });
