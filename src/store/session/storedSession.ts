import type { SecureStore } from '../../services/secureStore';

const SESSION_KEY = 'session';
const PENDING_REVOCATIONS_KEY = 'pendingRevocations';

/** `userId` is stored with the token, so that a token is never used for another user's rows. */
interface StoredSession {
  userId: string;
  token: string;
  /** Can only end the session, so it is safe to keep after a sign-out. */
  revocationToken: string;
  /** Set after the server has refused the token. */
  rejection?: TokenRejection;
}

export type TokenRejection = 'expired' | 'accountDeleted';

export async function readStoredSession(secureStore: SecureStore): Promise<StoredSession | null> {
  return JSON.parse((await secureStore.getItem(SESSION_KEY)) ?? 'null');
}

export function writeStoredSession(secureStore: SecureStore, session: StoredSession) {
  return secureStore.setItem(SESSION_KEY, JSON.stringify(session));
}

/** Removes the session, and adds its `revocationToken` to the pending revocations. */
export async function discardStoredSession(secureStore: SecureStore): Promise<void> {
  const session = await readStoredSession(secureStore);
  if (session && !session.rejection) {
    await updatePendingRevocations(secureStore, (tokens) => [...tokens, session.revocationToken]);
  }
  await secureStore.removeItem(SESSION_KEY);
}

/** Returns the revocation tokens of the discarded sessions that the server may still accept. */
export async function listPendingRevocations(secureStore: SecureStore): Promise<string[]> {
  return JSON.parse((await secureStore.getItem(PENDING_REVOCATIONS_KEY)) ?? '[]');
}

export function removePendingRevocation(secureStore: SecureStore, revocationToken: string) {
  return updatePendingRevocations(secureStore, (tokens) =>
    tokens.filter((token) => token !== revocationToken),
  );
}

async function updatePendingRevocations(
  secureStore: SecureStore,
  updateTokens: (tokens: string[]) => string[],
): Promise<void> {
  const tokens = updateTokens(await listPendingRevocations(secureStore));
  await secureStore.setItem(PENDING_REVOCATIONS_KEY, JSON.stringify(tokens));
}
