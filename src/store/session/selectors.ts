import type { RootState } from '../types';

export const selectUser = (state: RootState) => state.session.user;
export const selectUserId = (state: RootState) => state.session.user?.id ?? null;
export const selectAccount = (state: RootState) => state.session.account;
export const selectIsSignedIn = (state: RootState) => state.session.account !== null;
export const selectRejectedAccount = (state: RootState) => state.session.rejectedAccount;

/** True from a sign-in until the account's rows are on the device and its plan is loaded. */
export const selectIsRestoring = ({ session, plan }: RootState) =>
  session.account !== null && session.account.user.id !== plan.userId;
