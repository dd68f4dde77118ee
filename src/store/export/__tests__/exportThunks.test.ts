import { buildDocument } from "../../../../test/support/buildRecords";
import { openStoredBoard } from "../../../../test/support/openStoredBoard";
import { StorageFullError } from "../../../types";
import { editBoard, selectBoardDocument } from "../../board";
import { copyBoard, shareBoard } from "../exportThunks";

const DOCUMENT = buildDocument("board", { title: "Plan", items: ["Pay"] });
const NOW = "2027-02-01T08:00:00.000Z";
const ANCHOR = { x: 1, y: 2, width: 3, height: 4 };

beforeEach(() => jest.useFakeTimers({ now: new Date(NOW) }));

it.each([
  ["copying", copyBoard("text")],
  ["sharing", shareBoard("text", ANCHOR)],
])("stores exportedAt and keeps updatedAt after %s", async (_name, thunk) => {
  const { services, store } = await openStoredBoard(DOCUMENT);

  await store.dispatch(thunk);
  await jest.advanceTimersByTimeAsync(0);

  expect((await services.repository.getBoard("board")).board).toMatchObject({
    exportedAt: NOW,
    updatedAt: DOCUMENT.board.updatedAt,
  });
});

it("saves a pending edit while the share sheet is still open", async () => {
  const shareSheet = { shareFile: () => new Promise(() => undefined) };
  const { services, store } = await openStoredBoard(DOCUMENT, { shareSheet });
  store.dispatch(editBoard({ type: "typeTitle", title: "Budget" }));

  void store.dispatch(shareBoard("text", ANCHOR));
  await jest.advanceTimersByTimeAsync(0);

  expect((await services.repository.getBoard("board")).board.title).toBe("Budget");
});

it("copies unsaved edits when storage is full", async () => {
  const { services, store } = await openStoredBoard(DOCUMENT);
  jest.spyOn(services.repository, "updateBoard").mockRejectedValue(new StorageFullError("full"));
  store.dispatch(editBoard({ type: "typeTitle", title: "Budget" }));

  await store.dispatch(copyBoard("text"));

  expect(services.copiedTexts).toEqual(["Budget\n\nPay\n"]);
});

it("leaves exportedAt unset when the export fails", async () => {
  const clipboard = { copyText: () => Promise.reject(new Error("clipboard is unavailable")) };
  const { store } = await openStoredBoard(DOCUMENT, { clipboard });

  await expect(store.dispatch(copyBoard("text"))).rejects.toThrow("clipboard is unavailable");

  expect(selectBoardDocument(store.getState()).board.exportedAt).toBeNull();
});
