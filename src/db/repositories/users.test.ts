import { saveEntries } from './revisionEntries';
import {
  activateGuestUser,
  activateUser,
  deactivateUsers,
  eraseUser,
  findActiveUser,
} from './users';
import { createTestDatabase } from '../../../test/createTestDatabase';
import { buildEntry } from '../../../test/factories/buildEntry';
import { dailyTotals, revisionEntries } from '../schema';

const ACCOUNT = { id: 'account', email: 'name@example.com', createdAt: 5, isGuest: false };

test('activating a user deactivates the previous one', async () => {
  const { database } = await createTestDatabase();
  await database.transaction((db) => activateUser(db, ACCOUNT));
  expect(await database.read(findActiveUser)).toEqual(ACCOUNT);
});

test('no user is active after deactivation', async () => {
  const { database } = await createTestDatabase();
  await database.transaction(deactivateUsers);
  expect(await database.read(findActiveUser)).toBeNull();
});

test('activating the guest reuses the existing guest', async () => {
  const { database, userId } = await createTestDatabase();
  await database.transaction((db) => activateUser(db, ACCOUNT));
  await database.transaction((db) => activateGuestUser(db, { id: 'unused', createdAt: 9 }));
  expect(await database.read(findActiveUser)).toMatchObject({ id: userId });
});

test("erasing a user removes only that user's rows", async () => {
  const { database, userId, write } = await createTestDatabase();
  await write(async (scope) => {
    await activateUser(scope.db, ACCOUNT);
    await saveEntries(scope, [buildEntry()]);
    await saveEntries({ ...scope, userId: ACCOUNT.id }, [buildEntry()]);
  });

  await database.transaction((db) => eraseUser(db, ACCOUNT.id));

  expect(await database.read((db) => db.select().from(revisionEntries))).toMatchObject([
    { userId },
  ]);
  expect(await database.read((db) => db.select().from(dailyTotals))).toMatchObject([{ userId }]);
});
