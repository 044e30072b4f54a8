import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const initialState = {
  showsFirstWords: false,
  opensNextPage: false,
  isLargeText: false,
  /** In points. */
  largeFontSize: 32,
  hasSeenGestures: false,
};

type ReaderOptions = typeof initialState;

export const readerSlice = createSlice({
  name: 'reader',
  initialState,
  reducers: {
    readerOptionsChanged(state, action: PayloadAction<Partial<ReaderOptions>>) {
      Object.assign(state, action.payload);
    },
  },
  selectors: { selectReaderOptions: (state) => state },
});

export const { readerOptionsChanged } = readerSlice.actions;
export const { selectReaderOptions } = readerSlice.selectors;
