import type { Queryable } from './createDatabase';

/** The first argument of a repository function that reads a user's rows. */
export interface ReadScope {
  db: Queryable;
  userId: string;
}

/** The first argument of a repository function that writes a user's rows, in a transaction. */
export interface WriteScope extends ReadScope {
  /** The time of the write, in epoch milliseconds. */
  now: number;
}
