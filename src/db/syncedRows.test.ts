import { activateUser } from './repositories/users';
import { pauses } from './schema';
import type { WriteScope } from './scope';
import { deleteRows, saveRows, updateRows } from './syncedRows';
import { createTestDatabase } from '../../test/createTestDatabase';
import { addDays } from '../domain/dates';

const PAUSE = { startDate: '2027-03-01', resumeDate: null };

const savePause = (scope: WriteScope) => saveRows(scope, pauses, [PAUSE]);
const updatePause = (scope: WriteScope) =>
  updateRows(scope, pauses, undefined, { resumeDate: '2027-03-09' });
const deletePause = (scope: WriteScope) => deleteRows(scope, pauses, undefined);

/** Stores one row that was written at 1000 and has been synced. */
async function createCleanRow() {
  const { read, write } = await createTestDatabase();
  await write(savePause, 1000);
  await write(({ db }) => db.update(pauses).set({ isDirty: false }));
  return { write, readRow: () => read(({ db }) => db.select().from(pauses).get()) };
}

describe.each([
  ['saveRows', savePause],
  ['updateRows', updatePause],
  ['deleteRows', deletePause],
])('%s', (_name, editRow) => {
  test('marks the row as dirty at the time of the write', async () => {
    const { write, readRow } = await createCleanRow();
    await write(editRow, 2000);
    expect(await readRow()).toMatchObject({ isDirty: true, updatedAt: 2000 });
  });

  test('increases updatedAt when the clock has moved back', async () => {
    const { write, readRow } = await createCleanRow();
    await write(editRow, 500);
    expect(await readRow()).toMatchObject({ updatedAt: 1001 });
  });

  test("leaves another user's row unchanged", async () => {
    const { write, readRow } = await createCleanRow();
    const expectedRow = await readRow();
    await write(({ db }) =>
      activateUser(db, { id: 'other', email: null, createdAt: 0, isGuest: false }),
    );
    await write((scope) => editRow({ ...scope, userId: 'other' }));
    expect(await readRow()).toEqual(expectedRow);
  });
});

test('deleteRows keeps a tombstone', async () => {
  const { write, readRow } = await createCleanRow();
  await write(deletePause, 2000);
  expect(await readRow()).toMatchObject({ ...PAUSE, deletedAt: 2000 });
});

test('updateRows skips a tombstone', async () => {
  const { write, readRow } = await createCleanRow();
  await write(deletePause, 2000);
  await write(updatePause, 3000);
  expect(await readRow()).toMatchObject({ resumeDate: null, updatedAt: 2000 });
});

test('saveRows replaces a tombstone', async () => {
  const { write, readRow } = await createCleanRow();
  await write(deletePause, 2000);
  await write(savePause, 3000);
  expect(await readRow()).toMatchObject({ deletedAt: null, updatedAt: 3000 });
});

test('saveRows accepts more values than SQLite has parameters', async () => {
  const { read, write } = await createTestDatabase();
  const rows = Array.from({ length: 6000 }, (_, index) => ({
    ...PAUSE,
    startDate: addDays('2000-01-01', index),
  }));
  await write((scope) => saveRows(scope, pauses, rows));
  expect(await read(({ db }) => db.$count(pauses))).toBe(6000);
});
