// Undo keeps whole documents. They share every unchanged row, so a step costs one array.
import type { BoardDocument, Timestamp } from "../types";
import { applyEdit } from "./applyEdit";
import type { BoardEdit } from "./applyEdit";

export const MAX_UNDO_STEP_COUNT = 100;

/** A pause of this length ends an undo step of typing. */
export const TYPING_PAUSE_MS = 1000;

export interface UndoStep {
  /** The document that undoing or redoing `edit` restores. */
  document: BoardDocument;
  edit: BoardEdit;
}

/** In both stacks, the last step is the one next to `document`. */
export interface UndoHistory {
  document: BoardDocument;
  undoSteps: UndoStep[];
  redoSteps: UndoStep[];
  /** The field and time of the last edit, when that edit was a keystroke. */
  lastKeystroke: { fieldId: string; timestamp: Timestamp } | null;
}

export function createUndoHistory(document: BoardDocument): UndoHistory {
  return { document, undoSteps: [], redoSteps: [], lastKeystroke: null };
}

function getTypedFieldId(edit: BoardEdit): string | null {
  if (edit.type === "typeTitle") {
    return "title";
  }
  return edit.type === "typeItemText" ? edit.itemId : null;
}

function setUpdatedAt(document: BoardDocument, updatedAt: Timestamp): BoardDocument {
  return { ...document, board: { ...document.board, updatedAt } };
}

export function recordEdit(
  history: UndoHistory,
  edit: BoardEdit,
  timestamp: Timestamp,
): UndoHistory {
  const { document, undoSteps, lastKeystroke } = history;
  const editedDocument = applyEdit(document, edit);
  if (editedDocument === document) {
    return history;
  }
  const fieldId = getTypedFieldId(edit);
  const continuesTyping =
    lastKeystroke !== null &&
    lastKeystroke.fieldId === fieldId &&
    Date.parse(timestamp) - Date.parse(lastKeystroke.timestamp) < TYPING_PAUSE_MS;
  return {
    document: setUpdatedAt(editedDocument, timestamp),
    undoSteps: continuesTyping
      ? undoSteps
      : [...undoSteps, { document, edit }].slice(-MAX_UNDO_STEP_COUNT),
    redoSteps: [],
    lastKeystroke: fieldId === null ? null : { fieldId, timestamp },
  };
}

export function undoEdit(history: UndoHistory, timestamp: Timestamp): UndoHistory {
  const step = history.undoSteps.at(-1);
  if (step === undefined) {
    return history;
  }
  return {
    document: setUpdatedAt(step.document, timestamp),
    undoSteps: history.undoSteps.slice(0, -1),
    redoSteps: [...history.redoSteps, { document: history.document, edit: step.edit }],
    lastKeystroke: null,
  };
}

export function redoEdit(history: UndoHistory, timestamp: Timestamp): UndoHistory {
  const step = history.redoSteps.at(-1);
  if (step === undefined) {
    return history;
  }
  return {
    document: setUpdatedAt(step.document, timestamp),
    undoSteps: [...history.undoSteps, { document: history.document, edit: step.edit }],
    redoSteps: history.redoSteps.slice(0, -1),
    lastKeystroke: null,
  };
}
