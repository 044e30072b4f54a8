import type { CoachMessage } from './messages';

export type ReplyFailure =
  | { kind: 'connectionFailed' | 'notConfigured' | 'questionTooLong' | 'saveFailed' }
  /** `retryAt` is in epoch milliseconds. */
  | { kind: 'rateLimited'; retryAt: number };

/** The latest request for a reply since the app started. */
export interface ReplyRequest {
  questionId: string;
  failure: ReplyFailure | null;
}

/** `unanswered`: the last question was asked before a restart, or on another device. */
export type ThreadStatus = { kind: 'ready' | 'waiting' | 'offline' | 'unanswered' } | ReplyFailure;

/** A new question can be sent only while the result is `ready`. */
export function getThreadStatus(
  lastMessage: CoachMessage | undefined,
  request: ReplyRequest | null,
  isOnline: boolean,
): ThreadStatus {
  if (!isOnline) return { kind: 'offline' };
  if (lastMessage?.role !== 'user') return { kind: 'ready' };
  if (request?.questionId !== lastMessage.id) return { kind: 'unanswered' };
  return request.failure ?? { kind: 'waiting' };
}
