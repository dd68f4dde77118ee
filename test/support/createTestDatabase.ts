import initSqlJs from "sql.js";

import type { SqlDatabase, SqlParameter } from "../../src/storage/database";

export interface TestDatabase extends SqlDatabase {
  /** Makes each write that needs a new page fail with SQLite's own disk-full error. */
  fillDisk(): void;
  freeDisk(): void;
  /** Returns the database file. sql.js reconnects for this, which resets connection pragmas. */
  exportBytes(): Uint8Array;
}

const sqlJsPromise = initSqlJs();

/** Real SQLite in memory. Use it as `createSqliteRepository(async () => database)`. */
export async function createTestDatabase(bytes?: Uint8Array): Promise<TestDatabase> {
  const { Database } = await sqlJsPromise;
  const database = new Database(bytes?.slice());

  return {
    async execAsync(sql) {
      database.exec(sql);
    },
    async runAsync(sql, parameters) {
      database.run(sql, parameters);
      return { changes: database.getRowsModified() };
    },
    async getAllAsync<Row>(sql: string, parameters: SqlParameter[]) {
      const rows: Row[] = [];
      database.each(
        sql,
        parameters,
        (row) => rows.push(row as Row),
        () => undefined,
      );
      return rows;
    },
    // Closing would discard the in-memory file, which tests reopen and inspect.
    async closeAsync() {},
    // SQLite raises a limit below the current size to the current size.
    fillDisk: () => database.exec("VACUUM; PRAGMA max_page_count = 1"),
    freeDisk: () => database.exec("PRAGMA max_page_count = 1073741823"),
    exportBytes: () => database.export(),
  };
}
