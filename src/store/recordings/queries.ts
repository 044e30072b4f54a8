import { listRecordings } from '../../db/repositories/recordings';
import { getRecordingFile, type Recording } from '../../domain/recordings';
import { queryApi } from '../queryApi';
import type { AppThunk } from '../types';
import { readUserData } from '../userData/thunks';

const BATCH_SIZE = 40;

export interface ListedRecording extends Recording {
  /** The file is neither on this device nor in the backup. */
  isFileMissing: boolean;
}

export function readRecordingBatch(offset: number): AppThunk<Promise<ListedRecording[]>> {
  return async (dispatch, _getState, { services }) => {
    const recordings = await dispatch(
      readUserData((scope) => listRecordings(scope, { offset, limit: BATCH_SIZE })),
    );
    return Promise.all(
      recordings.map(async (recording) => {
        const sizeBytes = await services.fileStore.getFileSize(getRecordingFile(recording.id));
        return { ...recording, isFileMissing: sizeBytes === null && recording.remoteKey === null };
      }),
    );
  };
}

export const recordingQueries = queryApi
  .enhanceEndpoints({ addTagTypes: ['Recordings'] })
  .injectEndpoints({
    endpoints: (build) => ({
      listRecordings: build.infiniteQuery<ListedRecording[], void, number>({
        query: ({ pageParam: offset }) => readRecordingBatch(offset),
        infiniteQueryOptions: {
          initialPageParam: 0,
          getNextPageParam: (lastBatch, _batches, lastOffset) =>
            lastBatch.length === BATCH_SIZE ? lastOffset + BATCH_SIZE : undefined,
        },
        providesTags: ['UserData', 'Recordings'],
      }),
    }),
  });

export const { useListRecordingsInfiniteQuery } = recordingQueries;
