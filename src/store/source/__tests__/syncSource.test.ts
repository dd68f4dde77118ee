import { createMemoryRepository } from "../../../../test/fakes/createMemoryRepository";
import { buildCapture, buildDocument } from "../../../../test/support/buildRecords";
import { buildWordTokens, correctTokens } from "../../../../test/support/buildWordTokens";
import { openStoredBoard } from "../../../../test/support/openStoredBoard";
import {
  editBoard,
  editUndone,
  selectBoardDocument,
  selectCanUndo,
  selectItems,
} from "../../board";
import { selectSource } from "../sourceSlice";
import { syncSource } from "../syncSource";

const LINES = ["Order rnarkers", "Book the roorn"];
const CAPTURE = buildCapture("capture");
const TOKENS = buildWordTokens("old", LINES);
const NEW_TOKENS = buildWordTokens("new", LINES);
const CORRECTED_TOKENS = correctTokens(TOKENS, { rnarkers: "markers", roorn: "room" });
const DOCUMENT = buildDocument("board", {
  captureId: "capture",
  items: [
    { text: LINES[0], sourceTokenIds: ["old-0-0", "old-0-1"] },
    { text: LINES[1], sourceTokenIds: ["old-1-0", "old-1-1", "old-1-2"] },
  ],
});

async function openSyncedBoard(tokens = TOKENS, document = DOCUMENT) {
  const repository = createMemoryRepository();
  await repository.createCapture(CAPTURE);
  await repository.updateCapture(CAPTURE, tokens);
  const { store } = await openStoredBoard(document, { repository });
  await store.dispatch(syncSource());
  return { repository, store };
}

const getTexts = (store) => selectItems(store.getState()).map((item) => item.text);
const getFirstLinks = (store) => selectItems(store.getState())[0].sourceTokenIds;

beforeEach(() => jest.useFakeTimers());

it("loads the capture and its tokens", async () => {
  const { store } = await openSyncedBoard();

  expect(selectSource(store.getState())).toEqual({
    status: "loaded",
    capture: CAPTURE,
    tokens: TOKENS,
  });
});

it("adds no item to an emptied board when it is opened", async () => {
  const { store } = await openSyncedBoard(TOKENS, { ...DOCUMENT, items: [] });

  expect(getTexts(store)).toEqual([]);
});

describe("corrected words", () => {
  it("flow into the items", async () => {
    const { repository, store } = await openSyncedBoard();
    await repository.updateTokens(CORRECTED_TOKENS);

    expect(await store.dispatch(syncSource())).toBe(true);
    expect(getTexts(store)).toEqual(["Order markers", "Book the room"]);
  });

  it("are undone in one step, and stay undone after the next sync", async () => {
    const { repository, store } = await openSyncedBoard();
    await repository.updateTokens(CORRECTED_TOKENS);
    await store.dispatch(syncSource());

    store.dispatch(editUndone());
    await store.dispatch(syncSource());

    expect(getTexts(store)).toEqual(LINES);
  });

  it("are not applied again when the board is reopened", async () => {
    const { store } = await openSyncedBoard(CORRECTED_TOKENS);

    expect(getTexts(store)).toEqual(LINES);
  });

  it("flow in once a failed load is retried", async () => {
    const { repository, store } = await openSyncedBoard();
    await repository.updateTokens(CORRECTED_TOKENS);
    jest.spyOn(repository, "listTokens").mockRejectedValueOnce(new Error("I/O error"));
    await store.dispatch(syncSource());

    await store.dispatch(syncSource());

    expect(getTexts(store)).toEqual(["Order markers", "Book the room"]);
  });
});

describe("after a new recognition", () => {
  it("links the items to the new tokens", async () => {
    const { store } = await openSyncedBoard(NEW_TOKENS);

    expect(getFirstLinks(store)).toEqual(["new-0-0", "new-0-1"]);
  });

  it("adds no undo step and keeps updatedAt", async () => {
    const { store } = await openSyncedBoard(NEW_TOKENS);

    expect(selectCanUndo(store.getState())).toBe(false);
    expect(selectBoardDocument(store.getState()).board.updatedAt).toBe(DOCUMENT.board.updatedAt);
  });

  it("applies corrections that were made to the new tokens", async () => {
    const { store } = await openSyncedBoard(correctTokens(NEW_TOKENS, { rnarkers: "markers" }));

    expect(getTexts(store)[0]).toBe("Order markers");
  });

  it("fills a board that was created when no text was recognized", async () => {
    const { repository, store } = await openSyncedBoard([], { ...DOCUMENT, items: [] });
    await repository.updateCapture(CAPTURE, NEW_TOKENS);

    await store.dispatch(syncSource());

    expect(getTexts(store)).toEqual(LINES);
  });

  it("links a deleted item that undo restores", async () => {
    const { repository, store } = await openSyncedBoard();
    store.dispatch(editBoard({ type: "deleteItem", itemId: "board-item-0" }));
    await repository.updateCapture(CAPTURE, NEW_TOKENS);
    await store.dispatch(syncSource());

    store.dispatch(editUndone());

    expect(getFirstLinks(store)).toEqual(["new-0-0", "new-0-1"]);
  });
});

it.each(["pending", "failed"])("keeps the links while recognition is %s", async (ocrStatus) => {
  const { repository, store } = await openSyncedBoard();
  await repository.updateCapture({ ...CAPTURE, ocrStatus }, []);

  await store.dispatch(syncSource());

  expect(getFirstLinks(store)).toEqual(["old-0-0", "old-0-1"]);
});
