import { createAction } from '@reduxjs/toolkit';

/** A message was added to the thread or deleted from it, and the write was committed. */
export const coachThreadChanged = createAction('coach/threadChanged');
