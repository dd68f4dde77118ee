import { buildDocument } from "../../../test/support/buildRecords";
import {
  getRestorableItems,
  linkReminder,
  recordExport,
  replaceSourceLinks,
} from "../permanentChanges";
import { createUndoHistory, recordEdit, redoEdit, undoEdit } from "../undoHistory";

const HISTORY = createUndoHistory(
  buildDocument("board", {
    items: [
      { id: "a", text: "a" },
      { id: "b", text: "b" },
    ],
  }),
);
const DELETE_B = { type: "deleteItem", itemId: "b" };
const MERGE = { type: "mergeItems", itemId: "a", nextItemId: "b" };
const SPLIT_A = { type: "splitItem", itemId: "a", text: "a1", newItems: [{ id: "c", text: "a2" }] };

const getTimestamp = (elapsedMs) => new Date(Date.UTC(2027, 1, 1) + elapsedMs).toISOString();
const edit = (history, boardEdit) => recordEdit(history, boardEdit, getTimestamp(0));
const undo = (history) => undoEdit(history, getTimestamp(0));
const redo = (history) => redoEdit(history, getTimestamp(0));
const getValues = (history, fieldName) => history.document.items.map((item) => item[fieldName]);

function typeTexts(...keystrokes) {
  return keystrokes.reduce(
    (history, [itemId, text, elapsedMs]) =>
      recordEdit(history, { type: "typeItemText", itemId, text }, getTimestamp(elapsedMs)),
    HISTORY,
  );
}

describe("undo steps", () => {
  it("coalesces typing without a pause of one second", () => {
    const history = typeTexts(["a", "a1", 0], ["a", "a12", 999], ["a", "a123", 1998]);

    expect(getValues(undo(history), "text")).toEqual(["a", "b"]);
  });

  it("starts a step after a pause of one second", () => {
    const history = typeTexts(["a", "a1", 0], ["a", "a12", 1000]);

    expect(getValues(undo(history), "text")).toEqual(["a1", "b"]);
  });

  it("starts a step for another item", () => {
    const history = typeTexts(["a", "a1", 0], ["b", "b1", 10]);

    expect(getValues(undo(history), "text")).toEqual(["a1", "b"]);
  });

  it("keeps the last 100 edits", () => {
    const history = typeTexts(
      ...Array.from({ length: 105 }, (_, index) => ["a", `${index + 1}`, index * 2000]),
    );

    expect(getValues(history.undoSteps.reduce(undo, history), "text")).toEqual(["5", "b"]);
  });

  it("drops the redo steps at a new edit", () => {
    expect(edit(undo(edit(HISTORY, DELETE_B)), MERGE).redoSteps).toEqual([]);
  });

  it("records no step for an edit that changes nothing", () => {
    expect(typeTexts(["a", "a", 0])).toBe(HISTORY);
  });
});

describe("permanent changes", () => {
  it("keeps a reminder id through the undo of an earlier edit", () => {
    const history = linkReminder(typeTexts(["a", "a1", 0]), "a", "r");

    expect(getValues(undo(history), "reminderId")).toEqual(["r", null]);
  });

  it("keeps the reminder id of an item that undo removes and redo restores", () => {
    const position = { columnId: null, index: 2 };
    const history = linkReminder(
      edit(HISTORY, { type: "addItem", itemId: "c", position }),
      "c",
      "r",
    );

    expect(getValues(redo(undo(history)), "reminderId")).toEqual([null, null, "r"]);
  });

  it("gives a merged item's reminder id to both parts on undo", () => {
    const history = linkReminder(edit(HISTORY, MERGE), "a", "r");

    expect(getValues(undo(history), "reminderId")).toEqual(["r", "r"]);
  });

  it("gives the second part's reminder id to the merged item on redo", () => {
    const history = linkReminder(undo(edit(HISTORY, MERGE)), "b", "r");

    expect(getValues(redo(history), "reminderId")).toEqual(["r"]);
  });

  it("gives a split part's reminder id to the whole item on undo", () => {
    const history = linkReminder(edit(HISTORY, SPLIT_A), "c", "r");

    expect(getValues(undo(history), "reminderId")).toEqual(["r", null]);
  });

  it("keeps exportedAt through undo", () => {
    const history = recordExport(edit(HISTORY, DELETE_B), getTimestamp(5));

    expect(undo(history).document.board.exportedAt).toBe(getTimestamp(5));
  });

  it("restores a deleted item with its re-matched source links", () => {
    const history = replaceSourceLinks(edit(HISTORY, DELETE_B), { b: ["new-token"] });

    expect(getValues(undo(history), "sourceTokenIds")).toEqual([[], ["new-token"]]);
  });

  it("lists a deleted item as restorable", () => {
    expect(getRestorableItems(edit(HISTORY, DELETE_B))).toMatchObject([{ id: "b" }]);
  });
});
