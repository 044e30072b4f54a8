import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { User } from '../../domain/user';

const initialState: { user: User | null } = { user: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    userChanged(state, action: PayloadAction<User | null>) {
      state.user = action.payload;
    },
  },
});

export const { userChanged } = sessionSlice.actions;
