import { exportBoard } from "../../board/exportBoard";
import { createExportFile } from "../../board/exportFile";
import type { BoardDocument, ExportFormat, Point, Size } from "../../types";
import { boardExported, flushSave, selectBoardDocument } from "../board";
import type { AppThunk } from "../createAppStore";

/** Exports the board in memory and does not wait for the save, so a full disk cannot block it. */
function runExport(send: (document: BoardDocument) => Promise<void>): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const document = selectBoardDocument(getState());
    if (document === null) {
      throw new Error("an export needs an open board; document is null");
    }
    void dispatch(flushSave());
    await send(document);
    dispatch(boardExported(new Date().toISOString()));
    void dispatch(flushSave());
  };
}

export function copyBoard(format: ExportFormat): AppThunk<Promise<void>> {
  return (dispatch, _getState, { clipboard }) =>
    dispatch(runExport((document) => clipboard.copyText(exportBoard(document, format))));
}

/** `anchor` is the window rectangle that the iPad popover points at. */
export function shareBoard(format: ExportFormat, anchor: Point & Size): AppThunk<Promise<void>> {
  return (dispatch, _getState, { shareSheet }) =>
    dispatch(
      runExport((document) => shareSheet.shareFile(createExportFile(document, format), anchor)),
    );
}
