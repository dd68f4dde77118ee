// A reminder, an export or a new recognition happened outside the board, so undo cannot revert it.
// These functions write such a change into the current document and into every undo and redo step.
import type { BoardDocument, Item, Timestamp } from "../types";
import type { BoardEdit } from "./applyEdit";
import type { UndoHistory, UndoStep } from "./undoHistory";

function mapDocuments(
  history: UndoHistory,
  update: (document: BoardDocument) => BoardDocument,
): UndoHistory {
  const updateStep = (step: UndoStep) => ({ ...step, document: update(step.document) });
  return {
    ...history,
    document: update(history.document),
    undoSteps: history.undoSteps.map(updateStep),
    redoSteps: history.redoSteps.map(updateStep),
  };
}

export function recordExport(history: UndoHistory, exportedAt: Timestamp): UndoHistory {
  return mapDocuments(history, (document) => ({
    ...document,
    board: { ...document.board, exportedAt },
  }));
}

export function replaceSourceLinks(
  history: UndoHistory,
  tokenIdsByItemId: Record<string, string[]>,
): UndoHistory {
  // Steps share item objects, and the cache lets them share the replacements too.
  const replacements = new Map<Item, Item>();
  const replaceLinks = (item: Item) => {
    const sourceTokenIds = tokenIdsByItemId[item.id];
    if (sourceTokenIds === undefined) {
      return item;
    }
    const replacement = replacements.get(item) ?? { ...item, sourceTokenIds };
    replacements.set(item, replacement);
    return replacement;
  };
  return mapDocuments(history, (document) => ({
    ...document,
    items: document.items.map(replaceLinks),
  }));
}

/** Returns the ids of the items between which `edit` moves text. */
function getRelatedItemIds(edit: BoardEdit): string[] {
  if (edit.type === "mergeItems") {
    return [edit.itemId, edit.nextItemId];
  }
  return edit.type === "splitItem" ? [edit.itemId, ...edit.newItems.map(({ id }) => id)] : [];
}

function setReminderId(
  document: BoardDocument,
  itemIds: Set<string>,
  reminderId: string,
): BoardDocument {
  const items = document.items.map((item) =>
    item.reminderId === null && itemIds.has(item.id) ? { ...item, reminderId } : item,
  );
  return { ...document, items };
}

/** Across a merge or a split, the reminder also covers the items that then hold its text. */
function linkReminderInSteps(steps: UndoStep[], itemId: string, reminderId: string): UndoStep[] {
  const itemIds = new Set([itemId]);
  const linkedSteps: UndoStep[] = [];
  for (const { document, edit } of [...steps].reverse()) {
    const relatedItemIds = getRelatedItemIds(edit);
    if (relatedItemIds.some((id) => itemIds.has(id))) {
      relatedItemIds.forEach((id) => itemIds.add(id));
    }
    linkedSteps.unshift({ document: setReminderId(document, itemIds, reminderId), edit });
  }
  return linkedSteps;
}

export function linkReminder(
  history: UndoHistory,
  itemId: string,
  reminderId: string,
): UndoHistory {
  return {
    ...history,
    document: setReminderId(history.document, new Set([itemId]), reminderId),
    undoSteps: linkReminderInSteps(history.undoSteps, itemId, reminderId),
    redoSteps: linkReminderInSteps(history.redoSteps, itemId, reminderId),
  };
}

/** Returns the items that exist only in undo and redo steps, each in its most recent version. */
export function getRestorableItems({ document, undoSteps, redoSteps }: UndoHistory): Item[] {
  const itemsById = new Map<string, Item>();
  for (const step of [...redoSteps, ...undoSteps]) {
    step.document.items.forEach((item) => itemsById.set(item.id, item));
  }
  document.items.forEach((item) => itemsById.delete(item.id));
  return [...itemsById.values()];
}
