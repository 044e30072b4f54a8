import { createAction } from '@reduxjs/toolkit';

import type { UploadRefusal } from '../../sync/backUpRecordings';

/** The user asked to repeat the failed uploads. */
export const backupRetryRequested = createAction('backup/retryRequested');

export const uploadRefused = createAction<{ recordingId: string; refusal: UploadRefusal }>(
  'backup/uploadRefused',
);

export const remoteFileDeleted = createAction('backup/remoteFileDeleted');
