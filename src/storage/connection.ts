import { compactIfPending } from "./compaction";
import { runTransaction, translateSqliteError } from "./database";
import type { DiskFullCheck, SqlDatabase } from "./database";
import { migrateDatabase } from "./migrations";

/**
 * `secure_delete` overwrites deleted rows, and a rollback journal, unlike a write-ahead log, keeps
 * no old pages after a commit. Temporary data stays in memory, so that it leaves no file. The 16 MB
 * cache holds the search index of 5,000 boards.
 */
const CONNECTION_PRAGMAS = `
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -16384;
`;

type Task<Result> = (database: SqlDatabase) => Promise<Result>;

/** Runs tasks one at a time, in call order, so that none sees another's open transaction. */
export interface Connection {
  open(): Promise<void>;
  run<Result>(task: Task<Result>): Promise<Result>;
  runInTransaction(task: Task<unknown>): Promise<void>;
}

export function createConnection(
  openDatabase: () => Promise<SqlDatabase>,
  isDiskFull: DiskFullCheck,
): Connection {
  let database: SqlDatabase | null = null;
  let lastTask: Promise<unknown> = Promise.resolve();

  async function openAndMigrate(): Promise<SqlDatabase> {
    const openedDatabase = await openDatabase();
    try {
      await openedDatabase.execAsync(CONNECTION_PRAGMAS);
      await migrateDatabase(openedDatabase);
      await compactIfPending(openedDatabase);
      return openedDatabase;
    } catch (error) {
      await openedDatabase.closeAsync().catch(() => undefined);
      throw error;
    }
  }

  function run<Result>(task: Task<Result>): Promise<Result> {
    const result = lastTask.then(async () => {
      try {
        database ??= await openAndMigrate();
        return await task(database);
      } catch (error) {
        throw translateSqliteError(error, isDiskFull);
      }
    });
    lastTask = result.catch(() => undefined);
    return result;
  }

  return {
    open: () => run(async () => undefined),
    run,
    runInTransaction: (task) => run((opened) => runTransaction(opened, () => task(opened))),
  };
}
