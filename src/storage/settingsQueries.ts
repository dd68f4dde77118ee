import { DEFAULT_SETTINGS } from "../types";
import type { Settings } from "../types";
import { selectJson } from "./database";
import type { SqlDatabase } from "./database";

export async function selectSettings(database: SqlDatabase): Promise<Settings> {
  const [storedSettings] = await selectJson<Partial<Settings>>(
    database,
    "SELECT json_group_object(name, json(value)) AS json FROM settings",
  );
  return { ...DEFAULT_SETTINGS, ...storedSettings };
}

export function updateSettings(database: SqlDatabase, changes: Partial<Settings>) {
  return database.runAsync(
    "REPLACE INTO settings (name, value) SELECT key, ?1 -> fullkey FROM json_each(?1)",
    [JSON.stringify(changes)],
  );
}
