import { createAction, isAnyOf } from '@reduxjs/toolkit';

import type { WorkingSet } from '../../db/plan/readWorkingSet';
import type { RevisionEntry } from '../../domain/entries';
import type { Settings } from '../../domain/settings';
import { coachThreadChanged } from '../coach/events';

/** The working set was read, and nothing was written. */
export const planLoaded = createAction<WorkingSet>('plan/loaded');

/** No user is active any more. */
export const planCleared = createAction('plan/cleared');

/** A write was committed, and the working set was read in the same transaction. */
export const planChanged = createAction<WorkingSet>('plan/changed');

/** Entries for the plan's date were committed, together with the plan's day. */
export const entriesAdded = createAction<RevisionEntry[]>('plan/entriesAdded');

/** Settings that do not affect the schedule were committed. */
export const settingsChanged = createAction<Partial<Settings>>('settings/changed');

const isPlanWrite = isAnyOf(planChanged, entriesAdded, settingsChanged);

/** Matches each event that follows a commit of the user's own change, which sync must push. */
export const isLocalWrite = isAnyOf(isPlanWrite, coachThreadChanged);

/** Matches each event that can change the plan or the settings in the store. */
export const isPlanUpdate = isAnyOf(isPlanWrite, planLoaded, planCleared);
