import { buildCapture, buildDocument, buildTokens } from "../../../test/support/buildRecords";
import { createTestDatabase } from "../../../test/support/createTestDatabase";
import { StorageFullError } from "../../types";
import { createSqliteRepository } from "../createSqliteRepository";
import { selectNumber } from "../database";

const createTexts = (count) => Array.from({ length: count }, (_, index) => `Text ${index}`);

const SMALL_DOCUMENT = buildDocument("board", { items: createTexts(1) });
const LARGE_DOCUMENT = buildDocument("board", { title: "Large", items: createTexts(1000) });

let database;
let repository;

beforeEach(async () => {
  database = await createTestDatabase();
  repository = createSqliteRepository(async () => database);
  await repository.open();
});

async function countDatabaseCalls(task) {
  const spies = ["execAsync", "runAsync", "getAllAsync"].map((name) => jest.spyOn(database, name));
  await task();
  return spies.reduce((total, spy) => total + spy.mock.calls.length, 0);
}

async function countChangedRows(task) {
  const countBefore = await selectNumber(database, "SELECT total_changes()");
  await task();
  return (await selectNumber(database, "SELECT total_changes()")) - countBefore;
}

describe("on a full disk", () => {
  beforeEach(async () => {
    await repository.createBoard(SMALL_DOCUMENT);
    database.fillDisk();
  });

  it("rejects a save with StorageFullError", async () => {
    const save = repository.updateBoard(LARGE_DOCUMENT, SMALL_DOCUMENT);

    await expect(save).rejects.toThrow(StorageFullError);
  });

  it("keeps the last saved version whole", async () => {
    await repository.updateBoard(LARGE_DOCUMENT, SMALL_DOCUMENT).catch(() => undefined);

    expect(await repository.getBoard("board")).toEqual(SMALL_DOCUMENT);
  });

  it("saves on a retry once there is space", async () => {
    await repository.updateBoard(LARGE_DOCUMENT, SMALL_DOCUMENT).catch(() => undefined);
    database.freeDisk();
    await repository.updateBoard(LARGE_DOCUMENT, SMALL_DOCUMENT);

    expect(await repository.getBoard("board")).toEqual(LARGE_DOCUMENT);
  });

  it("deletes a board", async () => {
    await repository.deleteBoard("board");

    expect(await repository.getBoard("board")).toBeNull();
  });
});

describe.each(["unable to open database file", "disk I/O error"])("the error %j", (message) => {
  function failWrite({ isDiskFull }) {
    jest.spyOn(database, "runAsync").mockRejectedValue(new Error(message));
    return createSqliteRepository(
      async () => database,
      () => isDiskFull,
    ).deleteBoard("board");
  }

  it("becomes StorageFullError when the disk has no space", async () => {
    await expect(failWrite({ isDiskFull: true })).rejects.toThrow(StorageFullError);
  });

  it("is unchanged when the disk has space", async () => {
    await expect(failWrite({ isDiskFull: false })).rejects.toThrow(message);
  });
});

it("writes and reads 1,000 items in a few calls", async () => {
  const callCount = await countDatabaseCalls(async () => {
    await repository.createBoard(LARGE_DOCUMENT);
    await repository.getBoard("board");
  });

  expect(callCount).toBeLessThan(10);
});

it("writes, edits and reads 2,000 tokens in a few calls", async () => {
  const capture = buildCapture("capture");
  const tokens = buildTokens("capture", createTexts(2000));
  await repository.createCapture(capture);

  const callCount = await countDatabaseCalls(async () => {
    await repository.updateCapture(capture, tokens);
    await repository.updateTokens(tokens);
    await repository.listTokens("capture");
  });

  expect(callCount).toBeLessThan(10);
});

it("writes only the board row and the edited row when one of 1,000 items changes", async () => {
  await repository.createBoard(LARGE_DOCUMENT);
  const items = LARGE_DOCUMENT.items.map((item) => ({ ...item, checked: item.order === 500 }));

  const rowCount = await countChangedRows(() =>
    repository.updateBoard({ ...LARGE_DOCUMENT, items }, LARGE_DOCUMENT),
  );

  expect(rowCount).toBe(2);
});

it("uses a rollback journal, not a write-ahead log", async () => {
  expect(await database.getAllAsync("PRAGMA journal_mode", [])).toEqual([
    { journal_mode: "delete" },
  ]);
});
