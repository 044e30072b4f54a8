import { createDatabase, type Queryable } from './createDatabase';
import { activateGuestUser, findActiveUser } from './repositories/users';
import { openInMemorySqlConnection } from '../../test/fakes/openInMemorySqlConnection';

const addGuest = (db: Queryable) => activateGuestUser(db, { id: 'guest', createdAt: 0 });

test('opens no connection before the first task', () => {
  const openConnection = jest.fn(openInMemorySqlConnection);
  createDatabase(openConnection);
  expect(openConnection).not.toHaveBeenCalled();
});

test('opens one connection for concurrent tasks', async () => {
  const openConnection = jest.fn(openInMemorySqlConnection);
  const database = createDatabase(openConnection);
  await Promise.all([database.read(findActiveUser), database.read(findActiveUser)]);
  expect(openConnection).toHaveBeenCalledTimes(1);
});

test('opens again after a failed open', async () => {
  const openConnection = jest
    .fn(openInMemorySqlConnection)
    .mockRejectedValueOnce(new Error('locked'));
  const database = createDatabase(openConnection);

  await expect(database.read(findActiveUser)).rejects.toThrow('locked');
  await expect(database.read(findActiveUser)).resolves.toBeNull();
});

test('keeps the rows of a database that is already migrated', async () => {
  const connection = await openInMemorySqlConnection();
  await createDatabase(async () => connection).transaction(addGuest);

  const reopened = createDatabase(() => openInMemorySqlConnection(connection.exportFile()));
  expect(await reopened.read(findActiveUser)).toMatchObject({ id: 'guest' });
});

test('refuses a database from a later release', async () => {
  const connection = await openInMemorySqlConnection();
  await connection.execute('pragma user_version = 999');

  const read = createDatabase(async () => connection).read(findActiveUser);

  await expect(read).rejects.toThrow(/user_version .* got 999/);
});

test('hides the writes of a failed transaction from a concurrent read', async () => {
  const database = createDatabase(openInMemorySqlConnection);
  const transaction = database.transaction(async (db) => {
    await addGuest(db);
    await new Promise((resolve) => setTimeout(resolve, 5));
    throw new Error('failed task');
  });
  const read = database.read(findActiveUser);

  await expect(transaction).rejects.toThrow('failed task');
  await expect(read).resolves.toBeNull();
});

test('reports a full disk, and accepts writes once there is space', async () => {
  const connection = await openInMemorySqlConnection();
  const database = createDatabase(async () => connection);
  await database.read(findActiveUser);
  const addLargeRow = (db: Queryable) =>
    activateGuestUser(db, { id: 'x'.repeat(9000), createdAt: 0 });

  await connection.execute('pragma max_page_count = 1');
  await expect(database.transaction(addLargeRow)).rejects.toMatchObject({
    cause: { message: 'database or disk is full' },
  });

  await connection.execute('pragma max_page_count = 1000');
  await expect(database.transaction(addLargeRow)).resolves.toMatchObject({ isGuest: true });
});
