import type { UnknownAction } from '@reduxjs/toolkit';

import { planChanged } from './events';
import { readWorkingSet } from '../../db/plan/readWorkingSet';
import type { WriteScope } from '../../db/scope';
import { type LocalDate, toLocalDate } from '../../domain/dates';
import { selectUserId } from '../session/selectors';
import type { AppThunk } from '../types';
import { writeUserData } from '../userData/thunks';

type Write<Result> = (scope: WriteScope, today: LocalDate) => Promise<Result>;

/** Runs `write` in one transaction, then dispatches its event unless the user has changed. */
export function commitEvent(write: Write<UnknownAction>): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const userId = selectUserId(getState());
    const event = await dispatch(writeUserData((scope) => write(scope, toLocalDate(scope.now))));
    if (selectUserId(getState()) === userId) dispatch(event);
  };
}

/** Runs `write` in one transaction, then replaces the plan and the settings in the store. */
export function commitPlanChange(write: Write<void>): AppThunk<Promise<void>> {
  return commitEvent(async (scope, today) => {
    await write(scope, today);
    return planChanged(await readWorkingSet(scope, today));
  });
}
