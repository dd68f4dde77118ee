import { createFakeServices } from "../../../../test/fakes/createFakeServices";
import { createFixedTokenRecognizer } from "../../../../test/fakes/createFixedTokenRecognizer";
import { buildDocument, buildTokens } from "../../../../test/support/buildRecords";
import { createFaultInjector } from "../../../../test/support/createFaultInjector";
import { createTestDatabase } from "../../../../test/support/createTestDatabase";
import { storeBoard } from "../../../../test/support/storeBoard";
import { createSqliteRepository } from "../../../storage/createSqliteRepository";
import { StorageFullError } from "../../../types";
import { editBoard, flushSave, openBoard, selectBoardDocument } from "../../board";
import { importCapture } from "../../capture/importCapture";
import { openCapture } from "../../capture/openCapture";
import { recognizeCapture } from "../../capture/recognizeCapture";
import { createAppStore } from "../../createAppStore";
import { deleteBoard } from "../../history/deleteBoard";
import { startApp } from "../startApp";

const TOKENS = buildTokens("capture", ["Buy paper", "Book the venue"]);

async function launchApp(database, overrides) {
  const repository = createSqliteRepository(async () => database);
  const services = createFakeServices({ ...overrides, repository });
  const store = createAppStore(services);
  await store.dispatch(startApp());
  return { ...services, database, store };
}

/** Each operation resolves to the version of "board" that it committed, or rejects. */
const OPERATIONS = {
  async capture({ store, repository }) {
    const captureId = await store.dispatch(importCapture({ uri: "a.jpg", width: 0, height: 0 }));
    await store.dispatch(openCapture(captureId));
    await store.dispatch(recognizeCapture());
    const document = buildDocument("board", { captureId, columnNames: ["To do"], items: ["Buy"] });
    await repository.createBoard(document);
    return document;
  },

  async save({ store }) {
    await store.dispatch(openBoard("board"));
    store.dispatch(editBoard({ type: "typeTitle", title: "Renamed" }));
    store.dispatch(editBoard({ type: "deleteItem", itemId: "board-item-0" }));
    store.dispatch(editBoard({ type: "deleteColumn", columnId: "To do" }));
    store.dispatch(editBoard({ type: "addColumn", column: { id: "Doing", name: "Doing" } }));
    if (!(await store.dispatch(flushSave()))) {
      throw new Error("flushSave resolved to false");
    }
    return selectBoardDocument(store.getState());
  },

  async delete({ store }) {
    await store.dispatch(deleteBoard("board"));
    return null;
  },
};

/** Runs an operation with one injected fault, then restarts on the files that it left. */
async function runAndRestart(operationName, faultKind, failingIndex) {
  const initialDatabase = await createTestDatabase();
  const initialApp = await launchApp(initialDatabase);
  const { imageStore } = initialApp;
  const otherDocument = await storeBoard(initialApp, "other", { items: ["Other"] });
  const initialDocument =
    operationName === "capture"
      ? null
      : await storeBoard(initialApp, "board", {
          columnNames: ["To do", "Done"],
          items: ["A", "B"],
        });

  const injector = createFaultInjector(failingIndex, faultKind);
  const database = injector.wrapWrites(
    initialDatabase,
    () => new Error("database or disk is full"),
  );
  const services = createFakeServices({
    repository: createSqliteRepository(async () => database),
    imageStore: injector.wrapWrites(imageStore, () => new StorageFullError("No space")),
    textRecognizer: createFixedTokenRecognizer({ tokens: TOKENS }),
  });
  const expectedDocument = await OPERATIONS[operationName]({
    ...services,
    store: createAppStore(services),
  }).catch(() => initialDocument);

  // On a device, SQLite rolls an open transaction back from its journal at the next launch.
  await initialDatabase.execAsync("ROLLBACK").catch(() => undefined);
  const restartedDatabase = await createTestDatabase(initialDatabase.exportBytes());
  const restartedApp = await launchApp(restartedDatabase, { imageStore });
  return { ...restartedApp, otherDocument, expectedDocument, writeCount: injector.getWriteCount() };
}

async function listCaptureStates(database) {
  const rows = await database.getAllAsync(
    `SELECT ocr_status, (SELECT count(*) FROM tokens WHERE capture_id = captures.id) AS token_count
     FROM captures`,
    [],
  );
  return rows.map((row) => `${row.ocr_status} with ${row.token_count} tokens`);
}

// The autosave timer must not write after a simulated restart.
jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate"] });

describe.each(Object.keys(OPERATIONS))("after a restart that follows a failed %s", (name) => {
  describe.each(["error", "diskFull", "crash"])("with each write failed by %s", (faultKind) => {
    const results = [];

    beforeAll(async () => {
      const { writeCount } = await runAndRestart(name, faultKind, Infinity);
      expect(writeCount).toBeGreaterThan(5);
      for (let failingIndex = 0; failingIndex < writeCount; failingIndex++) {
        results.push(await runAndRestart(name, faultKind, failingIndex));
      }
    });

    it("opens the last committed version of each board whole", async () => {
      for (const { repository, otherDocument, expectedDocument } of results) {
        expect(await repository.getBoard("other")).toEqual(otherDocument);
        expect(await repository.getBoard("board")).toEqual(expectedDocument);
      }
    });

    it("stores exactly the image files that rows reference", async () => {
      for (const { repository, imageStore } of results) {
        const referencedPaths = await repository.listImagePaths();

        expect((await imageStore.listImages()).sort()).toEqual(referencedPaths.sort());
      }
    });

    it("leaves no capture running or partly recognized", async () => {
      const validStates = ["pending with 0 tokens", "failed with 0 tokens", "done with 2 tokens"];
      for (const { database } of results) {
        expect(validStates).toEqual(expect.arrayContaining(await listCaptureStates(database)));
      }
    });
  });
});
