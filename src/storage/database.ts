import { StorageFullError } from "../types";

export type SqlParameter = string | number | null;

/** The part of expo-sqlite's `SQLiteDatabase` that the repository uses. */
export interface SqlDatabase {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlParameter[]): Promise<{ changes: number }>;
  getAllAsync<Row>(sql: string, parameters: SqlParameter[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

/** Asks the file system whether a lack of space explains `error`. */
export type DiskFullCheck = (error: unknown) => boolean;

/** expo-sqlite exposes no result code, so SQLITE_FULL is identified by its message. */
const DISK_FULL_MESSAGE = "database or disk is full";
/** SQLITE_CANTOPEN and SQLITE_IOERR, which a full disk causes when the journal is created or synced. */
const FILE_ERROR_PATTERN = /unable to open database file|disk I\/O error/;

/** Maps an error caused by a full disk to `StorageFullError`, and returns any other unchanged. */
export function translateSqliteError(error: unknown, isDiskFull: DiskFullCheck): unknown {
  const message = String(error);
  const isOutOfSpace =
    message.includes(DISK_FULL_MESSAGE) || (FILE_ERROR_PATTERN.test(message) && isDiskFull(error));
  return isOutOfSpace ? new StorageFullError(DISK_FULL_MESSAGE, { cause: error }) : error;
}

/** expo-sqlite's own transaction helpers replace SQLITE_FULL with the error of their rollback. */
export async function runTransaction(database: SqlDatabase, task: () => Promise<unknown>) {
  await database.execAsync("BEGIN IMMEDIATE");
  try {
    await task();
    await database.execAsync("COMMIT");
  } catch (error) {
    // SQLite rolls back by itself after SQLITE_FULL or an I/O error, and ROLLBACK then fails.
    await database.execAsync("ROLLBACK").catch(() => undefined);
    throw error;
  }
}

/** Returns the first column of a query that yields exactly one row. */
export async function selectNumber(database: SqlDatabase, sql: string): Promise<number> {
  const [row] = await database.getAllAsync<Record<string, number>>(sql, []);
  return Object.values(row)[0];
}

/** Parses each row of a query whose only column is JSON text named `json`. */
export async function selectJson<Value>(
  database: SqlDatabase,
  sql: string,
  parameters: SqlParameter[] = [],
): Promise<Value[]> {
  const rows = await database.getAllAsync<{ json: string }>(sql, parameters);
  return rows.map((row) => JSON.parse(row.json) as Value);
}
