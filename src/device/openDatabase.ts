import { openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";

const DATABASE_NAME = "dryline.db";

/** Opens the database in `SQLite/` under the document directory. */
export function openDatabase(): Promise<SQLiteDatabase> {
  return openDatabaseAsync(DATABASE_NAME);
}
