import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useColors } from '../theme/ThemeContext';

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  size: number;
  /** Read by screen readers in place of `children`. */
  label: string;
  children: ReactNode;
}

export function ProgressRing({ progress, size, label, children }: ProgressRingProps) {
  const colors = useColors();
  const center = size / 2;
  const strokeWidth = Math.max(6, size * 0.075);
  const circle = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={[styles.ring, { width: size, height: size }]}
    >
      <LinearGradient
        colors={[colors.lightOverlay, colors.darkOverlay]}
        start={{ x: 0.2, y: 0 }}
        end={{ x: 0.8, y: 1 }}
        style={[StyleSheet.absoluteFill, { borderRadius: center }]}
      />
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circle} stroke={colors.track} />
        {progress > 0 && (
          <Circle
            {...circle}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={[circumference * progress, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ ring: { alignItems: 'center', justifyContent: 'center' } });
