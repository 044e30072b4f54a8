import { gt, gte, isNull, or } from 'drizzle-orm';

import type { LocalDate } from '../../domain/dates';
import type { Pause } from '../../domain/schedule/pauses';
import { pauses } from '../schema';
import type { ReadScope, WriteScope } from '../scope';
import { deleteRows, matchLiveRows, saveRows, updateRows } from '../syncedRows';

/** Returns the user's pauses, sorted by `startDate`. */
export function listPauses({ db, userId }: ReadScope): Promise<Pause[]> {
  return db
    .select({ startDate: pauses.startDate, resumeDate: pauses.resumeDate })
    .from(pauses)
    .where(matchLiveRows(pauses, userId))
    .orderBy(pauses.startDate);
}

export async function startPause(scope: WriteScope, startDate: LocalDate): Promise<void> {
  await saveRows(scope, pauses, [{ startDate, resumeDate: null }]);
}

/** Leaves no date paused from `resumeDate` on. A pause that had not started by then is deleted. */
export async function endPauses(scope: WriteScope, resumeDate: LocalDate): Promise<void> {
  await deleteRows(scope, pauses, gte(pauses.startDate, resumeDate));
  const endsLater = or(isNull(pauses.resumeDate), gt(pauses.resumeDate, resumeDate));
  await updateRows(scope, pauses, endsLater, { resumeDate });
}
