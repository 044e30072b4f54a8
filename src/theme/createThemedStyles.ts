import { StyleSheet } from 'react-native';

import { useColors } from './ThemeContext';
import type { ThemeColors } from './themes';

/** Returns a hook that gives the style sheet of the current theme, built once per theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const stylesByTheme = new Map<ThemeColors, Styles>();

  function getStyles(colors: ThemeColors): Styles {
    const styles = stylesByTheme.get(colors) ?? StyleSheet.create(buildStyles(colors));
    stylesByTheme.set(colors, styles);
    return styles;
  }

  return function useStyles() {
    return getStyles(useColors());
  };
}
