import type { ViewStyle } from 'react-native';

import type { ActivityLevel } from '../../../domain/progress/activity';
import type { ColorName, ThemeColors } from '../../../theme/themes';

const FILL_COLORS = { low: 'activityLow', medium: 'activityMedium', high: 'accent' } as const;

export const DAY_TEXT_COLORS: Record<ActivityLevel, ColorName> = {
  none: 'text',
  low: 'text',
  medium: 'controlBackground',
  high: 'controlBackground',
};

interface DayAppearance {
  level: ActivityLevel;
  isPaused?: boolean;
}

/** The circle of a day in the grid, or of a sample in the legend. */
export function getDayCircleStyle(
  { level, isPaused }: DayAppearance,
  diameter: number,
  colors: ThemeColors,
): ViewStyle {
  const circle = { width: diameter, height: diameter, borderRadius: diameter / 2 };
  if (level !== 'none') return { ...circle, backgroundColor: colors[FILL_COLORS[level]] };
  if (isPaused) return { ...circle, backgroundColor: colors.controlBackground };
  return { ...circle, borderWidth: 1, borderColor: colors.outline };
}
