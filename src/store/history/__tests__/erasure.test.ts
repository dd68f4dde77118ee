import * as fc from "fast-check";

import { createFakeServices } from "../../../../test/fakes/createFakeServices";
import { buildCapture } from "../../../../test/support/buildRecords";
import { createTestDatabase } from "../../../../test/support/createTestDatabase";
import { storeBoard, storeCapture } from "../../../../test/support/storeBoard";
import { createSqliteRepository } from "../../../storage/createSqliteRepository";
import { createAppStore } from "../../createAppStore";
import { deleteEverything } from "../../settings/deleteData";
import { deleteBoard, discardCapture } from "../deleteBoard";

/** Upper case, so that the normalized search text contains the same bytes. */
const MARKER = "MARKER机密";

let database;
let services;
let store;

beforeEach(async () => {
  database = await createTestDatabase();
  services = createFakeServices({ repository: createSqliteRepository(async () => database) });
  store = createAppStore(services);
});

function readAllBytes() {
  const { files, cacheFiles } = services.imageStore;
  return Buffer.concat([database.exportBytes(), ...files.values(), ...cacheFiles.values()]);
}

/** Puts `MARKER` in each kind of text, in an earlier version of an item and in an export file. */
async function storeMarkedBoard() {
  const items = [{ text: MARKER.repeat(120), owner: MARKER }, `Earlier ${MARKER}`];
  const document = await storeBoard(services, "marked", {
    title: MARKER,
    columnNames: [MARKER],
    items,
  });
  await services.repository.updateBoard({ ...document, items: [document.items[0]] }, document);
  services.imageStore.cacheFiles.set("export.md", Buffer.from(MARKER));
}

it("finds the marker while its board exists", async () => {
  await storeMarkedBoard();

  expect(Buffer.from(database.exportBytes()).includes(MARKER)).toBe(true);
});

it("leaves no byte of a deleted board", async () => {
  await storeMarkedBoard();
  await storeBoard(services, "kept", { items: ["Kept"] });
  await store.dispatch(deleteBoard("marked"));

  expect(readAllBytes().includes(MARKER)).toBe(false);
});

it("leaves no byte of a discarded capture", async () => {
  await storeCapture(services, buildCapture("capture"), MARKER);
  await store.dispatch(discardCapture("capture"));

  expect(readAllBytes().includes(MARKER)).toBe(false);
});

it("leaves no byte after everything is deleted", async () => {
  await storeMarkedBoard();
  await storeCapture(services, buildCapture("unfinished"), MARKER);
  await services.repository.updateSettings({ lastReminderListId: MARKER });
  await store.dispatch(deleteEverything());

  expect(readAllBytes().includes(MARKER)).toBe(false);
});

describe("when rebalancing has copied rows between pages", () => {
  const BOARD_COUNT = 200;
  const ITEM_COUNT = 20;

  // Random ids insert into the middle of each index, as real ids do. Odd boards hold the marker.
  async function storeAndDeleteMarkedBoards() {
    const idArbitrary = fc.noBias(fc.uuid());
    const itemArbitrary = fc.record({ id: idArbitrary, length: fc.integer({ min: 1, max: 8 }) });
    const itemsArbitrary = fc.array(itemArbitrary, {
      minLength: ITEM_COUNT,
      maxLength: ITEM_COUNT,
    });
    const boardArbitrary = fc.noBias(fc.record({ id: idArbitrary, items: itemsArbitrary }));
    const boards = fc.sample(boardArbitrary, { seed: 1, numRuns: BOARD_COUNT });
    for (const [index, board] of boards.entries()) {
      const title = index % 2 === 1 ? MARKER : "KEPT";
      const items = board.items.map(({ id, length }) => ({ id, text: title.repeat(length) }));
      await storeBoard(services, board.id, { title, items });
    }
    for (const board of boards.filter((_, index) => index % 2 === 1)) {
      await store.dispatch(deleteBoard(board.id));
    }
  }

  it("leaves no byte of the deleted boards", async () => {
    await storeAndDeleteMarkedBoards();

    expect(readAllBytes().includes(MARKER)).toBe(false);
  });

  it("removes the copies at the next launch when VACUUM had no space", async () => {
    const { execAsync } = database;
    database.execAsync = (sql) =>
      sql.includes("VACUUM")
        ? Promise.reject(new Error("database or disk is full"))
        : execAsync(sql);
    await storeAndDeleteMarkedBoards();
    expect(readAllBytes().includes(MARKER)).toBe(true);

    database = await createTestDatabase(database.exportBytes());
    await createSqliteRepository(async () => database).open();

    expect(readAllBytes().includes(MARKER)).toBe(false);
  });
});
