import { eq } from 'drizzle-orm';

import type { User } from '../../domain/user';
import type { Queryable } from '../createDatabase';
import { users } from '../schema';

const { id, email, createdAt, isGuest } = users;
const userColumns = { id, email, createdAt, isGuest };

export async function findActiveUser(db: Queryable): Promise<User | null> {
  return (await db.select(userColumns).from(users).where(eq(users.isActive, true)).get()) ?? null;
}

export async function findGuestUser(db: Queryable): Promise<User | null> {
  return (await db.select(userColumns).from(users).where(eq(users.isGuest, true)).get()) ?? null;
}

export async function hasUser(db: Queryable, userId: string): Promise<boolean> {
  return (await db.$count(users, eq(users.id, userId))) > 0;
}

/** Makes `user` the only active user, and adds it if the device does not have it yet. */
export async function activateUser(db: Queryable, user: User): Promise<void> {
  await deactivateUsers(db);
  await db
    .insert(users)
    .values({ ...user, isActive: true })
    .onConflictDoUpdate({ target: users.id, set: { email: user.email, isActive: true } });
}

/** Activates the device's one guest. `newGuest` is used only if there is no guest yet. */
export async function activateGuestUser(
  db: Queryable,
  newGuest: Pick<User, 'id' | 'createdAt'>,
): Promise<User> {
  const guest = (await findGuestUser(db)) ?? { ...newGuest, email: null, isGuest: true };
  await activateUser(db, guest);
  return guest;
}

/** Leaves no user active, and keeps every user's rows. */
export async function deactivateUsers(db: Queryable): Promise<void> {
  await db.update(users).set({ isActive: false });
}

/** Erases the user and all of the user's rows from the device, without tombstones. */
export async function eraseUser(db: Queryable, userId: string): Promise<void> {
  await db.delete(users).where(eq(users.id, userId));
}
