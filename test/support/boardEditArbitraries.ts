import * as fc from "fast-check";

import { getColumnItems } from "../../src/board/itemEdits";
import { buildDocument } from "./buildRecords";

export const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 200 };

const LAYOUTS = ["checklist", "kanban", "notes"];

const itemFields = fc.record({
  text: fc.string({ unit: "grapheme", maxLength: 12 }),
  checked: fc.boolean(),
  owner: fc.constantFrom("", "Lin", "张敏"),
  dueDate: fc.constantFrom(null, "2027-03-04", "2026-11-18"),
  sourceTokenIds: fc.subarray(["token-0", "token-1", "token-2"]),
  reminderId: fc.constantFrom(null, "reminder"),
});

export const documents = fc
  .tuple(fc.array(itemFields, { maxLength: 8 }), fc.constantFrom([], ["Backlog", "Doing"]))
  .map(([items, columnNames]) => buildDocument("board", { items, columnNames }));

export const layouts = fc.constantFrom(...LAYOUTS);

export function createLayoutEdit(layout, id) {
  const defaultColumns = {
    toDo: { id: `${id}-to-do`, name: "To do" },
    done: { id: `${id}-done`, name: "Done" },
  };
  return { type: "switchLayout", layout, defaultColumns };
}

/** Random numbers that `createEdit` turns into an edit that is valid for a given document. */
export const editSeeds = fc.record({
  id: fc.uuid(),
  typeIndex: fc.nat(1000),
  rowIndex: fc.nat(1000),
  targetIndex: fc.nat(1000),
  text: fc.string({ minLength: 1, maxLength: 6 }),
});

export function createEdit(document, { id, typeIndex, rowIndex, targetIndex, text }) {
  const pick = (values, index) => values[index % values.length];
  const item = pick(document.items, rowIndex);
  const columnId = pick(document.columns, targetIndex)?.id ?? null;
  const columnItems = getColumnItems(document, columnId);
  const otherItemCount = columnItems.filter((other) => other !== item).length;

  const edits = [
    { type: "typeTitle", title: text },
    {
      type: "addItem",
      itemId: id,
      position: { columnId, index: targetIndex % (columnItems.length + 1) },
    },
    createLayoutEdit(pick(LAYOUTS, targetIndex), id),
  ];
  if (item !== undefined) {
    const itemId = item.id;
    edits.push(
      { type: "typeItemText", itemId, text },
      { type: "updateItem", itemId, changes: { checked: !item.checked, owner: text } },
      { type: "deleteItem", itemId },
      {
        type: "moveItem",
        itemId,
        position: { columnId, index: targetIndex % (otherItemCount + 1) },
      },
      { type: "splitItem", itemId, text, newItems: [{ id, text }] },
    );
  }
  if (columnItems.length >= 2) {
    edits.push({ type: "mergeItems", itemId: columnItems[0].id, nextItemId: columnItems[1].id });
  }
  if (columnId !== null) {
    edits.push(
      { type: "addColumn", column: { id, name: text } },
      { type: "renameColumn", columnId, name: text },
      { type: "moveColumn", columnId, index: rowIndex % document.columns.length },
      { type: "deleteColumn", columnId },
    );
  }
  return pick(edits, typeIndex);
}
