import { createFakeServices } from "../../../../test/fakes/createFakeServices";
import { buildCapture } from "../../../../test/support/buildRecords";
import { storeBoard, storeCapture } from "../../../../test/support/storeBoard";
import { StorageFullError } from "../../../types";
import { createAppStore } from "../../createAppStore";
import { selectSettings } from "../../settings/settingsSlice";
import { startApp } from "../startApp";

let services;
let store;

beforeEach(() => {
  services = createFakeServices();
  store = createAppStore(services);
});

it("loads the stored settings", async () => {
  await services.repository.updateSettings({ defaultExport: "text" });
  await store.dispatch(startApp());

  expect(selectSettings(store.getState()).defaultExport).toBe("text");
});

it("marks an interrupted recognition as failed", async () => {
  await storeCapture(services, buildCapture("capture", { ocrStatus: "running" }));
  await store.dispatch(startApp());

  expect(await services.repository.getCapture("capture")).toMatchObject({ ocrStatus: "failed" });
});

it("deletes only the files that no row references", async () => {
  await storeBoard(services, "board");
  await storeCapture(services, buildCapture("unfinished"));
  const referencedPaths = await services.imageStore.listImages();
  await services.imageStore.writeImage("orphan.jpg", Uint8Array.of(1));
  await store.dispatch(startApp());

  expect(await services.imageStore.listImages()).toEqual(referencedPaths);
});

it("clears the caches", async () => {
  services.imageStore.cacheFiles.set("photo.jpg", Uint8Array.of(1));
  await store.dispatch(startApp());

  expect(services.imageStore.cacheFiles.size).toBe(0);
});

it("keeps a board whose image files are missing", async () => {
  const document = await storeBoard(services, "board", { items: ["Item"] });
  services.imageStore.files.clear();
  await store.dispatch(startApp());

  expect(await services.repository.getBoard("board")).toEqual(document);
});

it.each(["open", "listImagePaths"])("deletes no image when %s fails", async (methodName) => {
  await storeBoard(services, "board");
  jest.spyOn(services.repository, methodName).mockRejectedValue(new Error("I/O error"));
  await store.dispatch(startApp()).catch(() => undefined);

  expect(await services.imageStore.listImages()).toHaveLength(3);
});

it("starts when a repair fails on a full disk", async () => {
  jest.spyOn(services.repository, "failRunningCaptures").mockRejectedValue(new StorageFullError());

  await expect(store.dispatch(startApp())).resolves.toBeUndefined();
});
