import { createFakeServices } from "../../../../test/fakes/createFakeServices";
import { buildCapture } from "../../../../test/support/buildRecords";
import { storeBoard, storeCapture } from "../../../../test/support/storeBoard";
import { DEFAULT_SETTINGS } from "../../../types";
import { createAppStore } from "../../createAppStore";
import { deleteAllImages, deleteEverything } from "../deleteData";
import { selectSettings, updateSettings } from "../settingsSlice";
import { readStorageUsage } from "../storageUsage";

let services;
let store;
let document;

beforeEach(async () => {
  services = createFakeServices();
  store = createAppStore(services);
  document = await storeBoard(services, "board", { items: ["Item"] });
  services.imageStore.cacheFiles.set("photo.jpg", Uint8Array.of(1));
});

describe("deleteAllImages", () => {
  it("leaves no image, cache file or image path", async () => {
    await store.dispatch(deleteAllImages());

    expect(services.imageStore.files.size).toBe(0);
    expect(services.imageStore.cacheFiles.size).toBe(0);
    expect(await services.repository.listImagePaths()).toEqual([]);
  });

  it("keeps boards and their tokens", async () => {
    await store.dispatch(deleteAllImages());

    expect(await services.repository.getBoard("board")).toEqual(document);
    expect(await services.repository.listTokens("board-capture")).toHaveLength(2);
  });

  it("keeps an unfinished capture only when its text was recognized", async () => {
    for (const ocrStatus of ["pending", "failed", "done"]) {
      await storeCapture(services, buildCapture(ocrStatus, { ocrStatus }));
    }
    await store.dispatch(deleteAllImages());

    expect(await services.repository.listUnfinishedCaptures()).toMatchObject([{ id: "done" }]);
  });
});

describe("deleteEverything", () => {
  it("brings storage usage to zero", async () => {
    await store.dispatch(deleteEverything());

    expect(await store.dispatch(readStorageUsage())).toEqual({
      boardCount: 0,
      imageCount: 0,
      imageByteCount: 0,
      textByteCount: 0,
    });
  });

  it("resets the settings", async () => {
    await store.dispatch(updateSettings({ defaultExport: "text", lastReminderListId: "list" }));
    await store.dispatch(deleteEverything());

    expect(selectSettings(store.getState())).toEqual(DEFAULT_SETTINGS);
  });

  it("rejects when a file cannot be deleted", async () => {
    jest.spyOn(services.imageStore, "deleteImages").mockRejectedValue(new Error("I/O error"));

    await expect(store.dispatch(deleteEverything())).rejects.toThrow("I/O error");
  });
});
