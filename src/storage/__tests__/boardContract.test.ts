import * as fc from "fast-check";

import { buildCapture, buildDocument, buildTokens } from "../../../test/support/buildRecords";
import { REPOSITORY_FACTORIES } from "../../../test/support/repositoryFactories";

const KANBAN = buildDocument("board", {
  title: "设计 Review",
  exportedAt: "2027-01-06T10:00:00.000Z",
  columnNames: ["To do", "Doing", "Done"],
  items: [
    { text: "Buy 纸张", owner: "Lin", dueDate: "2025-03-04", sourceTokenIds: ["a", "b"], order: 7 },
    { text: "Book the venue", columnId: "Doing", reminderId: "reminder", order: -3 },
    { text: "Send notes", columnId: "Done", checked: true, order: 0 },
  ],
});

describe.each(REPOSITORY_FACTORIES)("boards in the $name repository", ({ createRepository }) => {
  let repository;

  beforeEach(async () => {
    repository = createRepository();
    await repository.open();
  });

  it("returns a created board with every field, in display order", async () => {
    await repository.createBoard(KANBAN);

    expect(await repository.getBoard("board")).toEqual(KANBAN);
  });

  it("returns null for an unknown board", async () => {
    expect(await repository.getBoard("unknown")).toBeNull();
  });

  it.each([
    "'); DROP TABLE items; --",
    "before\0after",
    "\uFEFFbyte order mark",
    "  line\r\nbreak\t ",
    '{"looks": ["like", "JSON"]}',
    "007",
    "null",
    "\\u0041 👩🏽‍💻 𠮷",
  ])("keeps the text %j whole", async (text) => {
    const document = buildDocument("board", { title: text, items: [{ text, owner: text }] });
    await repository.createBoard(document);

    expect(await repository.getBoard("board")).toEqual(document);
  });

  it("returns the last saved version after any sequence of saves", async () => {
    const itemArbitrary = fc.record({
      id: fc.constantFrom("a", "b", "c", "d", "e"),
      text: fc.string({ unit: "binary" }),
      checked: fc.boolean(),
    });
    const itemsArbitrary = fc.uniqueArray(itemArbitrary, { selector: (item) => item.id });
    let savedDocument = buildDocument("board");
    await repository.createBoard(savedDocument);

    await fc.assert(
      fc.asyncProperty(fc.string({ unit: "binary" }), itemsArbitrary, async (title, items) => {
        const document = buildDocument("board", { title, items });
        await repository.updateBoard(document, savedDocument);
        savedDocument = document;

        expect(await repository.getBoard("board")).toEqual(document);
      }),
      { seed: 1, numRuns: 100 },
    );
  });

  it("saves added, removed and reordered columns", async () => {
    const document = buildDocument("board", {
      columnNames: ["Done", "Blocked", "To do"],
      items: [{ columnId: "Done", order: 5 }, { columnId: "Blocked" }, { columnId: "To do" }],
    });
    await repository.createBoard(KANBAN);
    await repository.updateBoard(document, KANBAN);

    expect(await repository.getBoard("board")).toEqual(document);
  });

  it("does not restore a deleted board when a late save arrives", async () => {
    await repository.createBoard(KANBAN);
    await repository.deleteBoard("board");
    await repository.updateBoard(buildDocument("board", { items: ["Late edit"] }), KANBAN);

    expect(await repository.getBoard("board")).toBeNull();
  });

  it("deletes the capture and tokens with their board", async () => {
    const capture = buildCapture("capture");
    await repository.createCapture(capture);
    await repository.updateCapture(capture, buildTokens("capture", ["Buy"]));
    await repository.createBoard(buildDocument("board", { captureId: "capture" }));
    await repository.deleteBoard("board");

    expect(await repository.getCapture("capture")).toBeNull();
    expect(await repository.listTokens("capture")).toEqual([]);
  });

  it("keeps the other boards when one is deleted", async () => {
    await repository.createBoard(KANBAN);
    await repository.createBoard(buildDocument("other", { items: ["Other"] }));
    await repository.deleteBoard("other");

    expect(await repository.getBoard("board")).toEqual(KANBAN);
    expect(await repository.countBoards()).toBe(1);
  });

  it("rejects a board whose capture does not exist", async () => {
    const document = buildDocument("board", { captureId: "unknown" });

    await expect(repository.createBoard(document)).rejects.toThrow();
  });

  it("rejects a second board for one capture", async () => {
    await repository.createCapture(buildCapture("capture"));
    await repository.createBoard(buildDocument("first", { captureId: "capture" }));

    const secondDocument = buildDocument("second", { captureId: "capture" });
    await expect(repository.createBoard(secondDocument)).rejects.toThrow();
  });

  it("never shows a read half of a concurrent save", async () => {
    const document = buildDocument("board", { title: "Renamed", items: ["Only item"] });
    await repository.createBoard(KANBAN);

    const [documentBefore, , documentAfter] = await Promise.all([
      repository.getBoard("board"),
      repository.updateBoard(document, KANBAN),
      repository.getBoard("board"),
    ]);

    expect([documentBefore, documentAfter]).toEqual([KANBAN, document]);
  });
});
