export type SqlValue = string | number | null;

/** One open SQLite database: expo-sqlite in the app, sql.js in Jest. */
export type SqlConnection = {
  /** Runs one statement and gives its rows as arrays, in column order. */
  query(sql: string, params: SqlValue[]): Promise<SqlValue[][]>;
  /** Runs a script of statements that take no parameters. */
  exec(script: string): Promise<void>;
  close(): Promise<void>;
};
