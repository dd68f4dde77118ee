import { NewerDatabaseError } from "../types";
import { runTransaction, selectNumber } from "./database";
import type { SqlDatabase } from "./database";

const VERSION_1 = `
  CREATE TABLE captures (
    id TEXT PRIMARY KEY NOT NULL,
    original_path TEXT,
    corrected_path TEXT,
    thumbnail_path TEXT,
    corners TEXT NOT NULL,
    detected_corners TEXT NOT NULL,
    rotation INTEGER NOT NULL,
    remove_shadows INTEGER NOT NULL,
    monochrome INTEGER NOT NULL,
    contrast INTEGER NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    ocr_status TEXT NOT NULL,
    created_at TEXT NOT NULL
  );

  CREATE TABLE tokens (
    capture_id TEXT NOT NULL REFERENCES captures (id) ON DELETE CASCADE,
    id TEXT NOT NULL,
    sort_order INTEGER NOT NULL,
    text TEXT NOT NULL,
    edited_text TEXT,
    box TEXT NOT NULL,
    confidence TEXT NOT NULL,
    language TEXT NOT NULL,
    line_index INTEGER NOT NULL,
    has_leading_space INTEGER NOT NULL,
    included INTEGER NOT NULL,
    PRIMARY KEY (capture_id, id)
  ) WITHOUT ROWID;

  CREATE TABLE boards (
    id TEXT PRIMARY KEY NOT NULL,
    title TEXT NOT NULL,
    layout TEXT NOT NULL,
    capture_id TEXT UNIQUE REFERENCES captures (id) ON DELETE SET NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    exported_at TEXT,
    search_text TEXT NOT NULL
  );
  CREATE INDEX boards_by_update ON boards (updated_at, id, search_text);

  CREATE TABLE columns (
    board_id TEXT NOT NULL REFERENCES boards (id) ON DELETE CASCADE,
    id TEXT NOT NULL,
    name TEXT NOT NULL,
    sort_order INTEGER NOT NULL,
    PRIMARY KEY (board_id, id)
  ) WITHOUT ROWID;

  CREATE TABLE items (
    board_id TEXT NOT NULL REFERENCES boards (id) ON DELETE CASCADE,
    id TEXT NOT NULL,
    column_id TEXT,
    sort_order INTEGER NOT NULL,
    text TEXT NOT NULL,
    checked INTEGER NOT NULL,
    owner TEXT NOT NULL,
    due_date TEXT,
    source_token_ids TEXT NOT NULL,
    reminder_id TEXT,
    search_text TEXT NOT NULL,
    PRIMARY KEY (board_id, id)
  );
  CREATE INDEX items_for_search ON items (board_id, search_text);

  CREATE TABLE settings (
    name TEXT PRIMARY KEY NOT NULL,
    value TEXT NOT NULL
  ) WITHOUT ROWID;

  CREATE TABLE pending_compaction (id INTEGER PRIMARY KEY);
`;

/** The script at index `n` upgrades schema version `n` to `n + 1`. Released scripts never change. */
export const MIGRATIONS: readonly string[] = [VERSION_1];

/** Applies each missing migration in its own transaction. */
export async function migrateDatabase(database: SqlDatabase, migrations = MIGRATIONS) {
  const storedVersion = await selectNumber(database, "PRAGMA user_version");
  if (storedVersion > migrations.length) {
    throw new NewerDatabaseError(
      `user_version must be at most ${migrations.length}; received ${storedVersion}`,
    );
  }
  for (let version = storedVersion; version < migrations.length; version++) {
    await runTransaction(database, () =>
      database.execAsync(`${migrations[version]}; PRAGMA user_version = ${version + 1}`),
    );
  }
}
