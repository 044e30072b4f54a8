import { toLocalDate } from '../../domain/dates';
import { buildExportFile } from '../../sync/exportFile/buildExportFile';
import {
  EXPORT_DIRECTORY,
  EXPORT_MIME_TYPE,
  ImportError,
  type ImportProblem,
} from '../../sync/exportFile/format';
import { importChanges } from '../../sync/exportFile/importChanges';
import { parseExportFile } from '../../sync/exportFile/parseExportFile';
import type { Change } from '../../sync/types';
import { commitPlanChange } from '../plan/commit';
import type { AppThunk } from '../types';
import { readUserData } from '../userData/thunks';

export type ImportResult = { kind: 'imported' | 'unchanged' | 'cancelled' } | ImportProblem;

/** Writes the active user's data to a file, and opens the share sheet with it. */
export function exportData(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { clock, fileStore, sharing } }) => {
    const now = clock.now();
    const json = await dispatch(readUserData((scope) => buildExportFile(scope, now)));
    const path = `${EXPORT_DIRECTORY.path}/dawr-${toLocalDate(now)}.json`;
    // The receiving app may read the file after the sheet closes, so it stays until the next export.
    await fileStore.deleteDirectory(EXPORT_DIRECTORY);
    const uri = await fileStore.writeText({ ...EXPORT_DIRECTORY, path }, json);
    await sharing.shareFile(uri, EXPORT_MIME_TYPE);
  };
}

/** Asks for a file, and merges it into the active user's data. Rejects if the save fails. */
export function importData(): AppThunk<Promise<ImportResult>> {
  return async (dispatch, _getState, { services }) => {
    const file = await services.fileStore.pickFile();
    if (!file) return { kind: 'cancelled' };
    try {
      const storedCount = await dispatch(mergeChanges(await parseExportFile(file)));
      return { kind: storedCount > 0 ? 'imported' : 'unchanged' };
    } catch (error) {
      if (error instanceof ImportError) return error.problem;
      throw error;
    }
  };
}

function mergeChanges(changes: Change[]): AppThunk<Promise<number>> {
  return async (dispatch) => {
    let storedCount = 0;
    await dispatch(
      commitPlanChange(async (scope) => {
        storedCount = await importChanges(scope, changes);
      }),
    );
    return storedCount;
  };
}
