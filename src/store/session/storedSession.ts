import type { SecureStore } from '../../services/secureStore';

const STORAGE_KEY = 'session';

/** `userId` is stored with the token, so that a token is never used for another user's rows. */
interface StoredSession {
  userId: string;
  token: string;
  /** Set after the server has refused the token. */
  rejection?: TokenRejection;
}

export type TokenRejection = 'expired' | 'accountDeleted';

export async function readStoredSession(secureStore: SecureStore): Promise<StoredSession | null> {
  const json = await secureStore.getItem(STORAGE_KEY);
  return json === null ? null : JSON.parse(json);
}

export function writeStoredSession(secureStore: SecureStore, session: StoredSession) {
  return secureStore.setItem(STORAGE_KEY, JSON.stringify(session));
}

export function removeStoredSession(secureStore: SecureStore) {
  return secureStore.removeItem(STORAGE_KEY);
}
