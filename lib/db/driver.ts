export type SqlValue = string | number | null;

export type SqlConnection = {
  /** Runs one or more statements without parameters. */
  executeScript(source: string): Promise<void>;
  /** Runs one statement and returns each row as an array of column values. */
  executeQuery(source: string, params: SqlValue[]): Promise<unknown[][]>;
  /** Commits when `task` resolves and rolls back when it rejects. Takes no lock. */
  runTransaction(task: () => Promise<void>): Promise<void>;
  close(): Promise<void>;
};

/** Access to one SQLite file. */
export type SqlDriver = {
  openConnection(): Promise<SqlConnection>;
  /** Deletes the file and its journal. No connection may be open. */
  deleteFile(): Promise<void>;
};
