import { ApiError } from '../../api/ApiError';
import type { ReplyFailure } from '../../domain/coach/threadStatus';

/** For a 429 from a proxy that sends no `Retry-After`. */
const DEFAULT_RETRY_AFTER_SEC = 60;

/** Every failure of the request is an `ApiError`, so any other `error` is the database's. */
export function toReplyFailure(error: unknown, now: number): ReplyFailure {
  if (!(error instanceof ApiError)) return { kind: 'saveFailed' };
  if (error.status === 429) {
    const retryAfterSec = error.retryAfterSec ?? DEFAULT_RETRY_AFTER_SEC;
    return { kind: 'rateLimited', retryAt: now + retryAfterSec * 1000 };
  }
  if (error.code === 'coach_not_configured') return { kind: 'notConfigured' };
  if (error.code === 'coach_message_too_long') return { kind: 'questionTooLong' };
  return { kind: 'connectionFailed' };
}
