import type { DataRepository } from "../types";
import * as boardQueries from "./boardQueries";
import * as captureQueries from "./captureQueries";
import { eraseRows } from "./compaction";
import { createConnection } from "./connection";
import { selectNumber } from "./database";
import type { DiskFullCheck, SqlDatabase } from "./database";
import { selectSettings, updateSettings } from "./settingsQueries";
import { captureTable } from "./tables";

const SELECT_CONTENT_BYTE_COUNT = `
  SELECT iif(
    EXISTS (SELECT 1 FROM boards) OR EXISTS (SELECT 1 FROM captures),
    (page_count - freelist_count) * page_size,
    0
  )
  FROM pragma_page_count, pragma_freelist_count, pragma_page_size
`;

export function createSqliteRepository(
  openDatabase: () => Promise<SqlDatabase>,
  isDiskFull: DiskFullCheck = () => false,
): DataRepository {
  const { open, run, runInTransaction } = createConnection(openDatabase, isDiskFull);

  const erase = (deleteRows: (database: SqlDatabase) => Promise<unknown>) =>
    run((database) => eraseRows(database, () => deleteRows(database)));

  return {
    open,

    listBoards: (searchText, page) =>
      run((database) => boardQueries.selectBoardSummaries(database, searchText, page)),
    countBoards: () => run((database) => selectNumber(database, "SELECT count(*) FROM boards")),
    getBoard: (boardId) => run((database) => boardQueries.selectBoard(database, boardId)),
    createBoard: (document) =>
      runInTransaction((database) => boardQueries.insertBoard(database, document)),
    updateBoard: (document, savedDocument) =>
      runInTransaction((database) => boardQueries.updateBoard(database, document, savedDocument)),
    deleteBoard: (boardId) => erase((database) => boardQueries.deleteBoard(database, boardId)),

    listUnfinishedCaptures: () => run(captureQueries.selectUnfinishedCaptures),
    getCapture: (captureId) => run((database) => captureQueries.selectCapture(database, captureId)),
    createCapture: (capture) =>
      runInTransaction((database) => captureTable.insertRecords(database, [capture])),
    updateCapture: (capture, tokens) =>
      runInTransaction((database) => captureQueries.updateCapture(database, capture, tokens)),
    deleteCapture: (captureId) =>
      erase((database) => database.runAsync("DELETE FROM captures WHERE id = ?", [captureId])),
    failRunningCaptures: () =>
      runInTransaction((database) =>
        database.execAsync(
          "UPDATE captures SET ocr_status = 'failed' WHERE ocr_status = 'running'",
        ),
      ),

    listTokens: (captureId) => run((database) => captureQueries.selectTokens(database, captureId)),
    updateTokens: (tokens) =>
      runInTransaction((database) => captureQueries.updateTokens(database, tokens)),

    getSettings: () => run(selectSettings),
    updateSettings: (changes) => runInTransaction((database) => updateSettings(database, changes)),

    listImagePaths: () => run(captureQueries.selectImagePaths),
    clearImagePaths: () =>
      runInTransaction((database) =>
        database.execAsync(
          "UPDATE captures SET original_path = NULL, corrected_path = NULL, thumbnail_path = NULL",
        ),
      ),
    getContentByteCount: () => run((database) => selectNumber(database, SELECT_CONTENT_BYTE_COUNT)),
    deleteAllRows: () =>
      erase((database) =>
        database.execAsync("DELETE FROM boards; DELETE FROM captures; DELETE FROM settings"),
      ),
  };
}
