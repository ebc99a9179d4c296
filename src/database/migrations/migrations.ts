import { initialSchema } from './initialSchema';

/** A list of SQL statements. */
export type Migration = readonly string[];

/**
 * `PRAGMA user_version` is the number of these that a database has run.
 * Append to change the schema; a released migration is never edited.
 */
export const MIGRATIONS: readonly Migration[] = [initialSchema];
