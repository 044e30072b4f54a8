import { backdateMemorizedPages } from '../../db/repositories/memorizedPages';
import type { WriteScope } from '../../db/scope';
import { applyChanges } from '../applyChanges';
import type { Change } from '../types';

/** Bounds the JSON that SQLite holds in memory at once. */
const BATCH_SIZE = 5000;

/** Merges a file's `changes` into the user's rows, and returns the number of rows written. */
export async function importChanges(scope: WriteScope, changes: Change[]): Promise<number> {
  let storedCount = 0;
  for (let start = 0; start < changes.length; start += BATCH_SIZE) {
    storedCount += await applyChanges(scope, changes.slice(start, start + BATCH_SIZE), 'file');
  }

  // Setup on a new phone writes later rows, whose dates would exclude the pages from the file's days.
  const filePages = changes.flatMap((change) =>
    change.table === 'memorizedPages' && change.row.deletedAt === null ? [change.row] : [],
  );
  return storedCount + (await backdateMemorizedPages(scope, filePages));
}
