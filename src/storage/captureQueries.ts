import type { Capture, Token } from "../types";
import { selectJson } from "./database";
import type { SqlDatabase } from "./database";
import { captureTable, tokenTable } from "./tables";

export async function selectCapture(database: SqlDatabase, captureId: string) {
  const [capture] = await captureTable.selectRecords(database, "WHERE id = ?", [captureId]);
  return capture ?? null;
}

export function selectUnfinishedCaptures(database: SqlDatabase) {
  // The EXCEPT form compares two indexes and reads only the rows of its result.
  return captureTable.selectRecords(
    database,
    `WHERE id IN (SELECT id FROM captures EXCEPT SELECT capture_id FROM boards)
     ORDER BY created_at DESC, id DESC`,
  );
}

export async function updateCapture(database: SqlDatabase, capture: Capture, tokens?: Token[]) {
  const captureExists = await captureTable.updateRecord(database, capture);
  if (captureExists && tokens !== undefined) {
    await database.runAsync("DELETE FROM tokens WHERE capture_id = ?", [capture.id]);
    await tokenTable.insertRecords(database, tokens);
  }
}

export function selectTokens(database: SqlDatabase, captureId: string) {
  const clauses = "WHERE capture_id = ? ORDER BY sort_order";
  return tokenTable.selectRecords(database, clauses, [captureId]);
}

export function updateTokens(database: SqlDatabase, tokens: Token[]) {
  const edits = tokens.map(({ captureId, id, editedText, included }) => {
    return { captureId, id, editedText, included };
  });
  return database.runAsync(
    `UPDATE tokens
     SET edited_text = edit.value ->> 'editedText', included = edit.value ->> 'included'
     FROM json_each(?) AS edit
     WHERE capture_id = edit.value ->> 'captureId' AND tokens.id = edit.value ->> 'id'`,
    [JSON.stringify(edits)],
  );
}

export async function selectImagePaths(database: SqlDatabase): Promise<string[]> {
  const pathsByCapture = await selectJson<(string | null)[]>(
    database,
    "SELECT json_array(original_path, corrected_path, thumbnail_path) AS json FROM captures",
  );
  return pathsByCapture.flat().filter((path) => path !== null);
}
