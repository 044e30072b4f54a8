import { readWorkingSet } from './readWorkingSet';
import { openInMemorySqlConnection } from '../../../test/fakes/openInMemorySqlConnection';
import { createDatabase } from '../createDatabase';

test('reaches entries only through an index on their page or date', async () => {
  const connection = await openInMemorySqlConnection();
  const query = jest.fn(connection.query);
  const database = createDatabase(async () => ({ ...connection, query }));
  await database.read((db) => readWorkingSet({ db, userId: 'guest' }, '2027-03-01'));

  const queryPlans = await Promise.all(
    query.mock.calls.map(([statement, parameters]) =>
      connection.query(`explain query plan ${statement}`, parameters),
    ),
  );
  const steps = queryPlans.flat().map((row) => String(row.at(-1)));

  expect(steps.filter((step) => /revisionEntries|latestEntry/.test(step))).toEqual([
    expect.stringContaining('(rowid=?)'),
    expect.stringContaining('revisionEntries_page (userId=? AND page=? AND date<?)'),
    expect.stringContaining('revisionEntries_date (userId=? AND date>? AND date<?)'),
  ]);
});
