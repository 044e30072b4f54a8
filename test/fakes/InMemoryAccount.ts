import { randomUUID } from 'node:crypto';

import type { components } from '../../src/api/schema';
import { isBackupRow } from '../../src/sync/recordingRules';
import { getRowKey, RULES_BY_TABLE } from '../../src/sync/tableRules';
import type { Change } from '../../src/sync/types';

type SyncRequest = components['schemas']['SyncRequest'];
type SyncResponse = components['schemas']['SyncResponse'];

const MAX_PULL_COUNT = 1000;

/** One user's rows and files on the in-memory server. */
export class InMemoryAccount {
  readonly id = randomUUID();
  files = new Map<string, Uint8Array<ArrayBuffer>>();
  /** Decides which pushed changes are rejected. */
  isInvalid: (change: Change) => boolean = () => false;
  private epoch = randomUUID();
  private counter = 0;
  private storedChanges = new Map<string, { version: number; change: Change }>();

  listRows(table: Change['table']) {
    return [...this.storedChanges.values()]
      .filter(({ change }) => change.table === table)
      .map(({ change }) => change.row);
  }

  /** Takes a backup, and returns the function that restores it as the operator's procedure does. */
  takeBackup() {
    const backup = {
      counter: this.counter,
      storedChanges: new Map(this.storedChanges),
      files: new Map(this.files),
    };
    return () => void Object.assign(this, backup, { epoch: randomUUID() });
  }

  exchangeChanges(request: SyncRequest): SyncResponse {
    const cursor = request.epoch === this.epoch ? request.cursor : 0;
    const lastVersion = this.counter;
    const validChanges = request.changes.filter((change) => !this.getRejectionCode(change));
    const winners = validChanges.flatMap((change) => this.storeChange(change) ?? []);

    const unseen = [...this.storedChanges.values()]
      .filter(({ version }) => version > cursor && version <= lastVersion)
      .sort((first, second) => first.version - second.version);
    const pulled = unseen.slice(0, MAX_PULL_COUNT);
    const hasMore = unseen.length > pulled.length;
    return {
      epoch: this.epoch,
      cursor: hasMore ? pulled.at(-1)!.version : this.counter,
      changes: [...pulled.map(({ change }) => change), ...winners],
      hasMore,
      remainingCount: unseen.length - pulled.length,
      rejectedChanges: request.changes.flatMap((change, index) => {
        const code = this.getRejectionCode(change);
        return code ? [{ index, code, message: code }] : [];
      }),
    };
  }

  isBackupSynced(recordingId: string) {
    const storedChange = this.storedChanges.get(`recordings/${recordingId}`)?.change;
    return storedChange !== undefined && isBackupRow(storedChange.row);
  }

  private getRejectionCode(change: Change) {
    if (this.isInvalid(change)) return 'invalid_row';
    const isFileMissing = change.table === 'recordings' && !this.files.has(change.row.id);
    return isFileMissing && isBackupRow(change.row) ? 'recording_not_found' : null;
  }

  /** Returns the stored change if it wins against `change`. */
  private storeChange(change: Change): Change | undefined {
    const rowPath = `${change.table}/${getRowKey(RULES_BY_TABLE[change.table], change.row)}`;
    const storedChange = this.storedChanges.get(rowPath)?.change;
    if (storedChange && storedChange.row.updatedAt >= change.row.updatedAt) return storedChange;
    this.counter += 1;
    this.storedChanges.set(rowPath, { version: this.counter, change });
  }
}
