import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { createEmail, readLastCode } from './account';
import { SERVER_URL } from './ports';
import type { SampleProfile } from '../../dev/samples/sampleProfiles';
import { simulateHistory } from '../../dev/samples/simulateHistory';
import { createAccountApiClient, createApiClient } from '../../src/api/createApiClient';
import { unwrapResponse } from '../../src/api/unwrapResponse';
import type { Change } from '../../src/sync/types';

const MAX_BATCH_SIZE = 1000;
const RECORDINGS_DIRECTORY = path.resolve('test-results/server-data/recordings');

type RowsByTable = Partial<Record<Change['table'], object[]>>;

/** Signs in over HTTP, to prepare or inspect an account on the real server. */
export async function openServerAccount(email = createEmail()) {
  const network = { apiUrl: SERVER_URL, fetch };
  const publicApi = createApiClient(network);
  await unwrapResponse(publicApi.POST('/auth/code', { body: { email } }));
  const body = { email, code: await readLastCode(email) };
  const { token, user } = await unwrapResponse(publicApi.POST('/auth/verify', { body }));
  const api = createAccountApiClient(network, token);

  return {
    email,

    /** Returns the rows of `table` among the account's first 1,000. */
    async listRows(table: Change['table']) {
      const request = api.POST('/sync', { body: { epoch: null, cursor: 0, changes: [] } });
      const { changes } = await unwrapResponse(request);
      return changes.filter((change) => change.table === table).map(({ row }) => row);
    },

    /** Reads the server's disk, so it also works after the account is deleted. */
    listRecordingFiles() {
      const directory = path.join(RECORDINGS_DIRECTORY, user.id);
      return existsSync(directory) ? readdirSync(directory) : [];
    },

    /** Pushes rows that lack `updatedAt` and `deletedAt`, and returns their number. */
    async pushRows(rowsByTable: RowsByTable) {
      const allChanges = Object.entries(rowsByTable).flatMap(([table, rows]) =>
        rows.map((row) => ({ table, row: { ...row, updatedAt: 1, deletedAt: null } }) as Change),
      );
      let position = { epoch: null as string | null, cursor: 0 };
      for (let start = 0; start < allChanges.length; start += MAX_BATCH_SIZE) {
        const changes = allChanges.slice(start, start + MAX_BATCH_SIZE);
        const response = await unwrapResponse(
          api.POST('/sync', { body: { ...position, changes } }),
        );
        if (response.rejectedChanges[0]) throw new Error(response.rejectedChanges[0].message);
        position = { epoch: response.epoch, cursor: response.cursor };
      }
      return allChanges.length;
    },
  };
}

export function buildHistoryRows(profile: SampleProfile): RowsByTable {
  const { pages, days, entries, pauses } = simulateHistory(profile, '2027-01-08', '');
  return {
    settings: [{ key: 'cycleDays', value: profile.cycleDays }],
    memorizedPages: pages.map(({ lastRevisedDate, strength, ...row }) => row),
    pauses,
    // Real IDs are random, which is the slower case for the index.
    revisionEntries: entries.map((entry) => ({ ...entry, id: crypto.randomUUID() })),
    scheduleDays: days,
  };
}
