import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { DIAL_VIEW_BOX, DialFace } from './DialFace';
import type { CompassStatus } from './useQiblaCompass';
import { AppText } from '../../../components/AppText';
import { useColors } from '../../../theme/ThemeContext';

const CARDINAL_POINTS = ['north', 'east', 'south', 'west'] as const;
const UNRELIABLE_STATUSES: CompassStatus[] = ['starting', 'tilted', 'uncalibrated'];

const MIN_LARGE_DIAL_SIZE = 240;

/** The fixed mark for the direction in which the phone points. */
const HEADING_MARK_PATH = 'M0 -105V-93';

interface CompassDialProps {
  size: number;
  /** The Qibla, in degrees from north. */
  bearing: number;
  /** The phone's direction, in degrees from north. */
  heading: SharedValue<number>;
  status: CompassStatus;
}

export function CompassDial({ size, bearing, heading, status }: CompassDialProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const rotation = useAnimatedStyle(() => ({ transform: [{ rotate: `${-heading.get()}deg` }] }));
  return (
    <View
      accessible
      role="img"
      aria-label={t('prayer.qibla.dial')}
      style={[styles.dial, { width: size, height: size }]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, rotation]}>
        <DialFace
          size={size}
          bearing={bearing}
          isAligned={status === 'aligned'}
          isDimmed={UNRELIABLE_STATUSES.includes(status)}
        />
        {CARDINAL_POINTS.map((point, index) => (
          <View
            key={point}
            style={[
              StyleSheet.absoluteFill,
              { paddingTop: size * 0.13, transform: [{ rotate: `${index * 90}deg` }] },
            ]}
          >
            <AppText
              variant={size < MIN_LARGE_DIAL_SIZE ? 'label' : 'captionBold'}
              color={point === 'north' ? 'accent' : 'textMuted'}
              allowFontScaling={false}
              isCentered
            >
              {t(`prayer.qibla.cardinalPoints.${point}`)}
            </AppText>
          </View>
        ))}
      </Animated.View>
      {status !== 'aligned' && (
        <Svg width={size} height={size} viewBox={DIAL_VIEW_BOX} style={StyleSheet.absoluteFill}>
          <Path d={HEADING_MARK_PATH} stroke={colors.text} strokeWidth={3} strokeLinecap="round" />
        </Svg>
      )}
    </View>
  );
}

// The corners of the rotating square would otherwise extend the scrollable area.
const styles = StyleSheet.create({ dial: { alignSelf: 'center', overflow: 'hidden' } });
