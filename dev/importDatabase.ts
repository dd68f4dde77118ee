import { backupDatabaseAsync, deserializeDatabaseAsync } from "expo-sqlite";

import { openDatabase } from "../src/device/openDatabase";

/** Replaces the app's database by a SQLite file. Thousands of transactions would take minutes. */
export async function importDatabase(url: string): Promise<void> {
  const bytes = new Uint8Array(await (await fetch(url)).arrayBuffer());
  const sourceDatabase = await deserializeDatabaseAsync(bytes);
  await backupDatabaseAsync({ sourceDatabase, destDatabase: await openDatabase() });
  await sourceDatabase.closeAsync();
}
