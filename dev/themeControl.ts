import { useEffect } from 'react';

import { themeSelected } from '../src/store/appearance/slice';
import { useAppDispatch } from '../src/store/hooks';
import type { AppDispatch } from '../src/store/types';
import type { ThemeName } from '../src/theme/themes';

let appDispatch: AppDispatch | undefined;

/** Changes the theme without leaving the current screen. */
export function selectTheme(themeName: ThemeName): void {
  appDispatch?.(themeSelected(themeName));
}

/** Connects `selectTheme` to the app's store. */
export function useThemeControl(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    appDispatch = dispatch;
  }, [dispatch]);
}
