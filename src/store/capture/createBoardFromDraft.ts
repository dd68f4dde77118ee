import type { BoardDraft } from "../../layoutAnalysis/boardDraft";
import { createBoardDocument } from "../../layoutAnalysis/createBoardDocument";
import type { BoardDocumentOptions } from "../../layoutAnalysis/createBoardDocument";
import type { AppThunk } from "../createAppStore";
import { writeTokenEdits } from "./saveTokenEdits";

/** Saves the token edits that `draft` was built from, then the board. Resolves to the board's id. */
export function createBoardFromDraft(
  draft: BoardDraft,
  options: Omit<BoardDocumentOptions, "createId">,
): AppThunk<Promise<string>> {
  return async (dispatch, _getState, { repository, createId }) => {
    await dispatch(writeTokenEdits());
    const document = createBoardDocument(draft, { ...options, createId });
    await repository.createBoard(document);
    return document.board.id;
  };
}
