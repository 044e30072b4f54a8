import { openInMemorySqlConnection } from './fakes/openInMemorySqlConnection';
import { createDatabase } from '../src/db/createDatabase';
import { activateGuestUser } from '../src/db/repositories/users';
import type { ReadScope, WriteScope } from '../src/db/scope';

/** Creates a migrated in-memory database with one guest, for tests of repositories. */
export async function createTestDatabase() {
  const userId = 'guest';
  const database = createDatabase(openInMemorySqlConnection);
  await database.transaction((db) => activateGuestUser(db, { id: userId, createdAt: 0 }));
  return {
    database,
    userId,
    read: <Result>(task: (scope: ReadScope) => PromiseLike<Result>) =>
      database.read((db) => task({ db, userId })),
    write: <Result>(task: (scope: WriteScope) => PromiseLike<Result>, now = 1000) =>
      database.transaction((db) => task({ db, userId, now })),
  };
}
