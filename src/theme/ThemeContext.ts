import { createContext, use } from 'react';

import { DEFAULT_THEME_NAME, type ThemeColors, themes } from './themes';

export const ThemeContext = createContext<ThemeColors>(themes[DEFAULT_THEME_NAME]);

export function useColors(): ThemeColors {
  return use(ThemeContext);
}
