import { createAction } from '@reduxjs/toolkit';

export const appForegrounded = createAction('app/foregrounded');
export const appBackgrounded = createAction('app/backgrounded');
export const minuteElapsed = createAction('app/minuteElapsed');
