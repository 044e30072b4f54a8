import { readWorkingSet } from './readWorkingSet';
import { buildMemorizedPages } from '../../../test/factories/buildMemorizedPages';
import { openInMemorySqlConnection } from '../../../test/fakes/openInMemorySqlConnection';
import { createDatabase } from '../createDatabase';
import { activateGuestUser } from '../repositories/users';
import { memorizedPages } from '../schema';
import { saveRows } from '../syncedRows';

test('reaches entries only through an index on their page or date', async () => {
  const connection = await openInMemorySqlConnection();
  const query = jest.fn(connection.query);
  const database = createDatabase(async () => ({ ...connection, query }));
  await database.transaction(async (db) => {
    await activateGuestUser(db, { id: 'guest', createdAt: 0 });
    await saveRows({ db, userId: 'guest', now: 0 }, memorizedPages, buildMemorizedPages([582]));
  });
  query.mockClear();
  await database.read((db) => readWorkingSet({ db, userId: 'guest' }, '2027-03-01'));

  const queryPlans = await Promise.all(
    query.mock.calls.map(([statement, parameters]) =>
      connection.query(`explain query plan ${statement}`, parameters),
    ),
  );
  const steps = queryPlans.flat().map((row) => String(row.at(-1)));

  expect(steps.filter((step) => step.includes('revisionEntries'))).toEqual([
    expect.stringContaining('revisionEntries_date (userId=? AND date>? AND date<?)'),
    expect.stringContaining('(rowid=?)'),
    expect.stringContaining('revisionEntries_page (userId=? AND page=? AND date<?)'),
    expect.stringContaining('revisionEntries_date (userId=? AND date>? AND date<?)'),
  ]);
});
