export type SqlValue = string | number | null | Uint8Array;

/** One open SQLite database. */
export interface SqlConnection {
  /** Runs one statement and resolves to its rows, each an array of column values. */
  executeQuery(sql: string, parameters: readonly SqlValue[]): Promise<SqlValue[][]>;
}
