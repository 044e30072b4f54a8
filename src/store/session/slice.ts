import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { TokenRejection } from './storedSession';
import type { User } from '../../domain/user';

export interface Account {
  user: User;
  token: string;
}

interface RejectedAccount {
  user: User;
  rejection: TokenRejection;
}

interface SessionState {
  /** The user whose rows the app shows. After a sign-in it changes once the rows are restored. */
  user: User | null;
  account: Account | null;
  /** The account that the server has signed out. Its rows are still on the device. */
  rejectedAccount: RejectedAccount | null;
}

const initialState: SessionState = { user: null, account: null, rejectedAccount: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    userChanged(state, action: PayloadAction<User | null>) {
      state.user = action.payload;
      state.rejectedAccount = null;
    },
    signedIn(state, action: PayloadAction<Account>) {
      state.account = action.payload;
      state.rejectedAccount = null;
    },
    signedOut: () => initialState,
    tokenRejected: (_state, action: PayloadAction<RejectedAccount>) => ({
      ...initialState,
      rejectedAccount: action.payload,
    }),
  },
});

export const { userChanged, signedIn, signedOut, tokenRejected } = sessionSlice.actions;
