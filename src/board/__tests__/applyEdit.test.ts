import { createLayoutEdit } from "../../../test/support/boardEditArbitraries";
import { buildDocument } from "../../../test/support/buildRecords";
import { applyEdit } from "../applyEdit";
import { ORDER_STEP } from "../ordering";

function buildChecklist(...items) {
  return buildDocument("board", {
    items: items.map((item, index) => ({ id: item.text, order: index * ORDER_STEP, ...item })),
  });
}

const ABC = buildChecklist({ text: "a" }, { text: "b" }, { text: "c" });
const KANBAN = buildDocument("board", {
  columnNames: ["Backlog", "Doing"],
  items: ["a", { text: "b", columnId: "Doing" }, { text: "c", columnId: "Doing" }],
});

const getTexts = ({ items }) => items.map(({ text }) => text);
const getColumnIds = ({ items }) => items.map(({ columnId }) => columnId);
const merge = (first, second) =>
  applyEdit(buildChecklist(first, second), {
    type: "mergeItems",
    itemId: first.text,
    nextItemId: second.text,
  }).items;

describe("items", () => {
  it("changes only the moved item in a move", () => {
    const position = { columnId: null, index: 1 };
    const document = applyEdit(ABC, { type: "moveItem", itemId: "c", position });

    expect(getTexts(document)).toEqual(["a", "c", "b"]);
    expect(document.items.filter((item) => !ABC.items.includes(item))).toHaveLength(1);
  });

  it("returns the same document for a move to the current position", () => {
    const position = { columnId: null, index: 1 };

    expect(applyEdit(ABC, { type: "moveItem", itemId: "b", position })).toBe(ABC);
  });

  it("keeps sort keys distinct after many insertions at one index", () => {
    const edits = Array.from({ length: 30 }, (_, index) => ({
      type: "addItem",
      itemId: `new-${index}`,
      position: { columnId: null, index: 1 },
    }));
    const { items } = edits.reduce(applyEdit, ABC);

    expect(new Set(items.map(({ order }) => order)).size).toBe(33);
  });

  it.each([
    ["Book the", "room", "Book the room"],
    ["预订", "会议室", "预订会议室"],
  ])("merges %s and %s into %s", (firstText, secondText, expectedText) => {
    expect(merge({ text: firstText }, { text: secondText })).toMatchObject([
      { text: expectedText },
    ]);
  });

  it("gives a merged item the fields that only the second item has", () => {
    const fields = { owner: "Lin", dueDate: "2027-03-04", reminderId: "r", sourceTokenIds: ["t"] };

    expect(merge({ text: "a" }, { text: "b", ...fields })).toMatchObject([fields]);
  });

  it("keeps a conflicting owner and date in the merged text", () => {
    const items = merge(
      { text: "a", owner: "Lin", dueDate: "2027-03-04" },
      { text: "b", owner: "Tom", dueDate: "2027-04-05" },
    );

    expect(items).toMatchObject([
      { text: "a b @Tom 2027-04-05", owner: "Lin", dueDate: "2027-03-04" },
    ]);
  });

  it("gives both parts of a split the owner, and only the first the reminder", () => {
    const document = buildChecklist({ text: "a b", owner: "Lin", reminderId: "r" });
    const edit = {
      type: "splitItem",
      itemId: "a b",
      text: "a",
      newItems: [{ id: "new", text: "b" }],
    };

    expect(applyEdit(document, edit).items).toMatchObject([
      { text: "a", owner: "Lin", reminderId: "r" },
      { text: "b", owner: "Lin", reminderId: null },
    ]);
  });
});

describe("columns", () => {
  it("appends the items of the first column to the second when it is deleted", () => {
    const document = applyEdit(KANBAN, { type: "deleteColumn", columnId: "Backlog" });

    expect(getTexts(document)).toEqual(["b", "c", "a"]);
    expect(getColumnIds(document)).toEqual(["Doing", "Doing", "Doing"]);
  });

  it("does not delete the only column", () => {
    const document = buildDocument("board", { columnNames: ["Backlog"] });

    expect(applyEdit(document, { type: "deleteColumn", columnId: "Backlog" })).toBe(document);
  });
});

describe("layout switches", () => {
  it("puts checked items in Done and the rest in To do", () => {
    const checklist = buildChecklist({ text: "a", checked: true }, { text: "b" });

    expect(applyEdit(checklist, createLayoutEdit("kanban", "new")).items).toMatchObject([
      { text: "b", columnId: "new-to-do" },
      { text: "a", columnId: "new-done" },
    ]);
  });

  it("lists the items of a kanban board in column order", () => {
    const reordered = applyEdit(KANBAN, { type: "moveColumn", columnId: "Doing", index: 0 });

    expect(getTexts(applyEdit(reordered, createLayoutEdit("checklist", "new")))).toEqual([
      "b",
      "c",
      "a",
    ]);
  });

  it("changes no item between checklist and notes", () => {
    expect(applyEdit(ABC, createLayoutEdit("notes", "new")).items).toBe(ABC.items);
  });
});
