import { createFakeServices } from "../../../../test/fakes/createFakeServices";
import { buildDocument } from "../../../../test/support/buildRecords";
import { createAppStore } from "../../createAppStore";
import { deleteBoard } from "../deleteBoard";
import {
  HISTORY_PAGE_SIZE,
  loadHistory,
  loadNextHistoryPage,
  selectHistory,
} from "../historySlice";

const BOARD_COUNT = 2 * HISTORY_PAGE_SIZE + 10;

let repository;
let store;

const getHistory = () => selectHistory(store.getState());

beforeEach(async () => {
  const services = createFakeServices();
  repository = services.repository;
  store = createAppStore(services);
  for (let index = 0; index < BOARD_COUNT; index++) {
    await repository.createBoard(buildDocument(`Board ${index}`));
  }
  await store.dispatch(loadHistory(""));
});

it("loads one page and the count of all boards", () => {
  expect(getHistory().boards).toHaveLength(HISTORY_PAGE_SIZE);
  expect(getHistory().boardCount).toBe(BOARD_COUNT);
});

it("loads every remaining board once, also after a deletion", async () => {
  await store.dispatch(deleteBoard(getHistory().boards[0].id));
  await store.dispatch(loadNextHistoryPage());
  await store.dispatch(loadNextHistoryPage());

  expect(getHistory().boards).toEqual(await repository.listBoards());
  expect(getHistory().hasMoreBoards).toBe(false);
});

it("keeps the loaded pages on a reload", async () => {
  await store.dispatch(loadNextHistoryPage());
  await store.dispatch(loadHistory(""));

  expect(getHistory().boards).toHaveLength(2 * HISTORY_PAGE_SIZE);
});

it("ignores the result of an earlier search that arrives last", async () => {
  let resolveEarlierSearch;
  const earlierResult = new Promise((resolve) => (resolveEarlierSearch = resolve));
  jest.spyOn(repository, "listBoards").mockReturnValueOnce(earlierResult);

  const earlierSearch = store.dispatch(loadHistory("Board 9"));
  await store.dispatch(loadHistory("Board 99"));
  resolveEarlierSearch([]);
  await earlierSearch;

  expect(getHistory()).toMatchObject({ searchText: "Board 99", boards: [{ id: "Board 99" }] });
});
