import type { BoardDocument, BoardSummary, Page } from "../types";
import { selectJson } from "./database";
import type { SqlDatabase } from "./database";
import { diffRecords } from "./diffRecords";
import { normalizeSearchText } from "./searchText";
import type { Table } from "./table";
import { boardTable, columnTable, itemTable } from "./tables";

/** SQLite reads a negative LIMIT as no limit. */
const ALL_ROWS: Page = { offset: 0, limit: -1 };

const ITEM_COLUMN_JOIN =
  "LEFT JOIN columns ON columns.board_id = items.board_id AND columns.id = items.column_id";
const ITEM_DISPLAY_ORDER = "ORDER BY columns.sort_order, items.sort_order, items.id";

/**
 * Parameters: normalized search text, limit, offset. `instr` has no wildcards and finds the empty
 * string in every title. Both halves of `page` read only indexes, in order, and stop at the limit;
 * counts and the matching item are computed for the rows of the page alone. SQLite may ignore the
 * ORDER BY of a subquery that has no LIMIT.
 */
const SELECT_SUMMARIES = `
  WITH page AS (
    SELECT * FROM (
      SELECT id, 1 AS is_title_match FROM boards
      WHERE instr(search_text, ?1)
      ORDER BY updated_at DESC, id DESC LIMIT -1
    )
    UNION ALL
    SELECT * FROM (
      SELECT id, 0 FROM boards
      WHERE NOT instr(search_text, ?1)
        AND EXISTS (SELECT 1 FROM items WHERE board_id = boards.id AND instr(items.search_text, ?1))
      ORDER BY updated_at DESC, id DESC LIMIT -1
    )
    LIMIT ?2 OFFSET ?3
  )
  SELECT json_object(
    'id', boards.id,
    'title', title,
    'layout', layout,
    'updatedAt', updated_at,
    'itemCount', (SELECT count(*) FROM items WHERE board_id = boards.id),
    'checkedCount', (SELECT count(*) FROM items WHERE board_id = boards.id AND checked),
    'thumbnailPath', (SELECT thumbnail_path FROM captures WHERE id = boards.capture_id),
    'matchingItem', json(iif(is_title_match, NULL, (
      SELECT json_object('text', text, 'owner', owner) FROM items ${ITEM_COLUMN_JOIN}
      WHERE items.board_id = boards.id AND instr(items.search_text, ?1)
      ${ITEM_DISPLAY_ORDER} LIMIT 1
    )))
  ) AS json
  FROM page JOIN boards USING (id)
  ORDER BY is_title_match DESC, updated_at DESC, boards.id DESC
`;

export function selectBoardSummaries(database: SqlDatabase, searchText = "", page = ALL_ROWS) {
  const parameters = [normalizeSearchText(searchText), page.limit, page.offset];
  return selectJson<BoardSummary>(database, SELECT_SUMMARIES, parameters);
}

export async function selectBoard(
  database: SqlDatabase,
  boardId: string,
): Promise<BoardDocument | null> {
  const [board] = await boardTable.selectRecords(database, "WHERE id = ?", [boardId]);
  if (board === undefined) {
    return null;
  }
  const columns = await columnTable.selectRecords(
    database,
    "WHERE board_id = ? ORDER BY sort_order",
    [boardId],
  );
  const items = await itemTable.selectRecords(
    database,
    `${ITEM_COLUMN_JOIN} WHERE items.board_id = ? ${ITEM_DISPLAY_ORDER}`,
    [boardId],
  );
  return { board: { ...board, columnIds: columns.map((column) => column.id) }, columns, items };
}

export async function insertBoard(database: SqlDatabase, document: BoardDocument) {
  await boardTable.insertRecords(database, [document.board]);
  await columnTable.insertRecords(database, document.columns);
  await itemTable.insertRecords(database, document.items);
}

export async function updateBoard(
  database: SqlDatabase,
  document: BoardDocument,
  savedDocument: BoardDocument,
) {
  async function writeChanges<Entity extends { id: string }>(
    table: Table<Entity>,
    records: Entity[],
    savedRecords: Entity[],
  ) {
    const { changedRecords, removedIds } = diffRecords(records, savedRecords);
    if (removedIds.length > 0) {
      await database.runAsync(
        `DELETE FROM ${table.name} WHERE board_id = ? AND id IN (SELECT value FROM json_each(?))`,
        [document.board.id, JSON.stringify(removedIds)],
      );
    }
    await table.replaceRecords(database, changedRecords);
  }

  const boardExists = await boardTable.updateRecord(database, document.board);
  if (boardExists) {
    await writeChanges(columnTable, document.columns, savedDocument.columns);
    await writeChanges(itemTable, document.items, savedDocument.items);
  }
}

/** Foreign keys delete the columns, items and tokens. */
export async function deleteBoard(database: SqlDatabase, boardId: string) {
  await database.runAsync(
    "DELETE FROM captures WHERE id = (SELECT capture_id FROM boards WHERE id = ?)",
    [boardId],
  );
  await database.runAsync("DELETE FROM boards WHERE id = ?", [boardId]);
}
