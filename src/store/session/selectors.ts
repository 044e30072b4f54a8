import type { RootState } from '../types';

export const selectUser = (state: RootState) => state.session.user;
export const selectUserId = (state: RootState) => state.session.user?.id ?? null;
