export type SqlValue = string | number | null;

/** One connection to the SQLite database. */
export interface SqlConnection {
  /** Runs one statement and returns its rows, which are empty for a statement that has none. */
  execute(statement: string, parameters: SqlValue[]): Promise<Record<string, unknown>[]>;
  close(): Promise<void>;
}
