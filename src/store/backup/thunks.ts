import { remoteFileDeleted, uploadRefused } from './events';
import { selectUploadRefusals } from './slice';
import { getRecordingFile } from '../../domain/recordings';
import {
  deleteObsoleteFiles,
  failInterruptedUploads,
  uploadRecordings,
} from '../../sync/backUpRecordings';
import { updateDeviceState } from '../../sync/backupRows';
import { downloadFile } from '../../sync/recordingFiles';
import { selectIsOnline } from '../connectivity/slice';
import { queryApi } from '../queryApi';
import { callAccountApi } from '../session/callAccountApi';
import { syncRequested } from '../sync/events';
import type { AppThunk } from '../types';

const refreshRecordings = () => queryApi.util.invalidateTags(['UserData']);

/** Makes the server's files match the recordings that are marked. Rejects on failure. */
export function backUpRecordings(): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    dispatch(
      callAccountApi(async (account) => {
        if ((await failInterruptedUploads(account)) > 0) dispatch(refreshRecordings());
        if (!selectIsOnline(getState())) return;

        await deleteObsoleteFiles(account, () => dispatch(remoteFileDeleted()));
        await uploadRecordings(account, {
          skippedIds: Object.keys(selectUploadRefusals(getState())),
          onRefusal: (recordingId, refusal) => dispatch(uploadRefused({ recordingId, refusal })),
          onStateChange(uploadState) {
            dispatch(refreshRecordings());
            if (uploadState === 'uploaded') dispatch(syncRequested());
          },
        });
      }),
    );
}

/** Downloads a backed-up recording to this device, and returns its `localUri`. */
export function downloadRecording(recordingId: string): AppThunk<Promise<string>> {
  return (dispatch) =>
    dispatch(
      callAccountApi(async (account) => {
        const localUri = getRecordingFile(recordingId).path;
        await downloadFile(account, recordingId);
        await account.write((scope) => updateDeviceState(scope, recordingId, { localUri }));
        dispatch(refreshRecordings());
        return localUri;
      }),
    );
}
