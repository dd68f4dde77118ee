import * as fc from "fast-check";

import { createFakeServices } from "../../../../test/fakes/createFakeServices";
import {
  createEdit,
  documents,
  editSeeds,
  PROPERTY_OPTIONS,
} from "../../../../test/support/boardEditArbitraries";
import { buildDocument } from "../../../../test/support/buildRecords";
import { createTestDatabase } from "../../../../test/support/createTestDatabase";
import { createSqliteRepository } from "../../../storage/createSqliteRepository";
import { createAppStore } from "../../createAppStore";
import {
  addItemAt,
  boardExported,
  closeBoard,
  discardPendingSave,
  editBoard,
  editUndone,
  flushSave,
  openBoard,
  saveResumed,
  selectBoardDocument,
  selectCanUndo,
  selectItem,
  selectSaveError,
  storeLongText,
} from "..";

const DOCUMENT = buildDocument("board", { items: [{ id: "item", text: "Book room" }] });
/** Needs new database pages. */
const LONG_TEXT = "纸".repeat(20_000);

const typeText = (text) => editBoard({ type: "typeItemText", itemId: "item", text });

async function openStoredBoard(document = DOCUMENT) {
  const database = await createTestDatabase();
  const repository = createSqliteRepository(async () => database);
  await repository.open();
  await repository.createBoard(document);
  const store = createAppStore(createFakeServices({ repository }));
  await store.dispatch(openBoard("board"));
  const readText = async () =>
    (await repository.getBoard("board")).items.map(({ text }) => text).join("");
  return { database, repository, store, readText };
}

beforeAll(() => createTestDatabase());
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("autosave", () => {
  it("saves 500 ms after a change", async () => {
    const { store, readText } = await openStoredBoard();
    store.dispatch(typeText("Edited"));

    await jest.advanceTimersByTimeAsync(499);
    expect(await readText()).toBe("Book room");
    await jest.advanceTimersByTimeAsync(1);
    expect(await readText()).toBe("Edited");
  });

  it("saves during continuous typing", async () => {
    const { store, readText } = await openStoredBoard();

    for (let length = 1; length <= 16; length++) {
      store.dispatch(typeText("x".repeat(length)));
      await jest.advanceTimersByTimeAsync(200);
    }

    expect(await readText()).toMatch(/^x+$/);
  });

  it("saves an edit that is made during a save", async () => {
    const { store, readText } = await openStoredBoard();
    store.dispatch(typeText("First"));
    const save = store.dispatch(flushSave());
    await Promise.resolve();
    store.dispatch(typeText("Second"));
    await save;

    await jest.advanceTimersByTimeAsync(500);

    expect(await readText()).toBe("Second");
  });

  it("writes only the board and one item for a keystroke among 1,000 items", async () => {
    const items = [{ id: "item" }, ...Array(999).fill("Task")];
    const { database, store } = await openStoredBoard(buildDocument("board", { items }));
    const countChanges = async () =>
      (await database.getAllAsync("SELECT total_changes() AS count", []))[0].count;
    const initialCount = await countChanges();

    store.dispatch(typeText("Edited"));
    await store.dispatch(flushSave());

    expect((await countChanges()) - initialCount).toBe(2);
  });

  it("stores exactly the edited board after any edits and undos", async () => {
    const steps = fc.array(fc.tuple(fc.option(editSeeds), fc.boolean()), {
      maxLength: 20,
      size: "max",
    });
    const property = fc.asyncProperty(documents, steps, async (document, stepList) => {
      const { repository, store } = await openStoredBoard(document);
      for (const [seed, isSavedAfter] of stepList) {
        const current = selectBoardDocument(store.getState());
        store.dispatch(seed === null ? editUndone() : editBoard(createEdit(current, seed)));
        if (isSavedAfter) {
          await store.dispatch(flushSave());
        }
      }
      await store.dispatch(flushSave());

      expect(await repository.getBoard("board")).toEqual(selectBoardDocument(store.getState()));
    });

    await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 60 });
  });
});

describe("opening and closing", () => {
  it("saves an edit made just before closing", async () => {
    const { store, readText } = await openStoredBoard();
    store.dispatch(typeText("Edited"));

    await store.dispatch(closeBoard("board"));

    expect(await readText()).toBe("Edited");
  });

  it("clears the undo history on closing", async () => {
    const { store } = await openStoredBoard();
    store.dispatch(addItemAt({ columnId: null, index: 0 }));

    void store.dispatch(closeBoard("board"));
    await store.dispatch(openBoard("board"));

    expect(selectCanUndo(store.getState())).toBe(false);
  });

  it("leaves updatedAt unchanged by opening and exporting", async () => {
    const { repository, store } = await openStoredBoard();
    const exportedAt = "2027-02-01T00:00:00.000Z";

    store.dispatch(boardExported(exportedAt));
    await store.dispatch(closeBoard("board"));

    expect((await repository.getBoard("board")).board).toEqual({ ...DOCUMENT.board, exportedAt });
  });

  it("writes nothing after the pending save is discarded", async () => {
    const { store, readText } = await openStoredBoard();
    store.dispatch(typeText("Edited"));

    await store.dispatch(discardPendingSave());
    await jest.advanceTimersByTimeAsync(5000);
    await store.dispatch(closeBoard("board"));

    expect(await readText()).toBe("Book room");
  });

  it("saves a discarded edit once saving resumes", async () => {
    const { store, readText } = await openStoredBoard();
    store.dispatch(typeText("Edited"));
    await store.dispatch(discardPendingSave());

    store.dispatch(saveResumed());
    await jest.advanceTimersByTimeAsync(500);

    expect(await readText()).toBe("Edited");
  });
});

describe("when SQLite reports a full disk", () => {
  async function failSave() {
    const context = await openStoredBoard();
    context.database.fillDisk();
    context.store.dispatch(storeLongText("item", LONG_TEXT));
    await jest.advanceTimersByTimeAsync(500);
    return context;
  }

  it("reports it and keeps the edits", async () => {
    const { store } = await failSave();

    expect(selectSaveError(store.getState())).toBe("storageFull");
    expect(selectItem(store.getState(), "item").text).toHaveLength(1000);
  });

  it("saves the edits on a retry after space is freed", async () => {
    const { database, store, readText } = await failSave();

    database.freeDisk();
    await store.dispatch(flushSave());

    expect(selectSaveError(store.getState())).toBeNull();
    expect(await readText()).toBe(LONG_TEXT);
  });
});
