import { countCodePoints } from "../../board/textLength";
import { MAX_LENGTHS } from "../../types";
import { createBoardDocument } from "../createBoardDocument";

const NOW = new Date("2027-01-10T09:30:00.000Z");

const createItem = (text, fields = {}) => ({
  text,
  checked: false,
  owner: "",
  dueDate: null,
  sourceTokenIds: ["token"],
  columnIndex: null,
  ...fields,
});

function createDocument(draft) {
  let idCount = 0;
  return createBoardDocument(
    { layout: "checklist", title: null, columnNames: [], items: [], ...draft },
    {
      captureId: "capture",
      defaultTitle: "Whiteboard",
      defaultColumnName: "To do",
      createId: () => `id-${idCount++}`,
      now: NOW,
    },
  );
}

const getTexts = ({ items }) => items.map((item) => item.text);

it("uses the default names where the draft has none", () => {
  const { board, columns } = createDocument({ layout: "kanban", columnNames: [null] });

  expect([board.title, columns[0].name]).toEqual(["Whiteboard", "To do"]);
});

it("links items to their columns", () => {
  const { board, items } = createDocument({
    layout: "kanban",
    columnNames: ["Doing", "Done"],
    items: [createItem("Pay rent", { columnIndex: 1 })],
  });

  expect(items[0]).toMatchObject({ boardId: board.id, columnId: board.columnIds[1] });
});

it("orders items as in the draft", () => {
  const { items } = createDocument({ items: [createItem("First"), createItem("Second")] });

  expect(items[0].order).toBeLessThan(items[1].order);
});

it("splits an over-long paragraph between words", () => {
  const text = "The pilot went well. ".repeat(60).trim();

  const texts = getTexts(createDocument({ items: [createItem(text)] }));

  expect(texts).toHaveLength(2);
  expect(texts.join(" ")).toBe(text);
});

it("counts code points when it splits", () => {
  const texts = getTexts(
    createDocument({ items: [createItem("😀".repeat(MAX_LENGTHS.itemText + 1))] }),
  );

  expect(texts.map(countCodePoints)).toEqual([MAX_LENGTHS.itemText, 1]);
});

it("keeps an over-long title as the first item", () => {
  const title = "T".repeat(MAX_LENGTHS.title + 1);

  const document = createDocument({ title, items: [createItem("Pay rent")] });

  expect([document.board.title, ...getTexts(document)]).toEqual(["Whiteboard", title, "Pay rent"]);
});

it("keeps an over-long heading as the first item of its column", () => {
  const heading = "H".repeat(MAX_LENGTHS.columnName + 1);

  const document = createDocument({
    layout: "kanban",
    columnNames: ["Doing", heading],
    items: [createItem("Left", { columnIndex: 0 }), createItem("Right", { columnIndex: 1 })],
  });

  expect(getTexts(document)).toEqual(["Left", heading, "Right"]);
});

it("keeps an over-long owner in the item text", () => {
  const owner = "O".repeat(MAX_LENGTHS.owner + 1);

  const { items } = createDocument({ items: [createItem("Pay rent", { owner })] });

  expect(items).toMatchObject([{ text: `Pay rent @${owner}`, owner: "" }]);
});
