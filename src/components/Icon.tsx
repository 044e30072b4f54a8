import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet } from 'react-native';

import { isRtl } from '../i18n/i18n';
import { useColors } from '../theme/ThemeContext';
import type { ColorName } from '../theme/themes';

export type IconName = keyof typeof Ionicons.glyphMap;

// Navigation arrows and the question mark are mirrored. Media controls and clocks are not.
const DIRECTIONAL_ICON_PATTERN = /^((arrow|chevron)-(back|forward)|log-out|help)/;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  const colors = useColors();
  const isMirrored = isRtl() && DIRECTIONAL_ICON_PATTERN.test(name);
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={isMirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
