export type SqlValue = string | number | null;
export type SqlParams = readonly SqlValue[];

export interface SqlReader {
  getAll<Row>(sql: string, params?: SqlParams): Promise<Row[]>;
  getFirst<Row>(sql: string, params?: SqlParams): Promise<Row | null>;
}

export interface SqlWriter extends SqlReader {
  run(sql: string, params?: SqlParams): Promise<{changes: number}>;
  /** Runs several statements. It binds no parameters, so `sql` must hold no user text. */
  exec(sql: string): Promise<void>;
}

/** One open SQLite connection, as a driver provides it. */
export interface SqlConnection extends SqlWriter {
  close(): Promise<void>;
}

/** The user's database. Reads and transactions run one at a time, in call order. */
export interface Database extends SqlReader {
  /**
   * Runs `task` in a transaction, which rolls back if `task` throws. `task` must query through
   * its `transaction` argument: a call on the Database itself would wait for `task` forever.
   */
  write<Result>(
    task: (transaction: SqlWriter) => Promise<Result>,
  ): Promise<Result>;
}
