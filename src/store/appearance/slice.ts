import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_THEME_NAME, type ThemeName } from '../../theme/themes';

export const appearanceSlice = createSlice({
  name: 'appearance',
  initialState: { themeName: DEFAULT_THEME_NAME },
  reducers: {
    themeSelected(state, action: PayloadAction<ThemeName>) {
      state.themeName = action.payload;
    },
  },
  selectors: { selectThemeName: (state) => state.themeName },
});

export const { themeSelected } = appearanceSlice.actions;
export const { selectThemeName } = appearanceSlice.selectors;
