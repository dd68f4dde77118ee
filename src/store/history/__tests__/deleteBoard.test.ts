import { createFakeServices } from "../../../../test/fakes/createFakeServices";
import { createFixedTokenRecognizer } from "../../../../test/fakes/createFixedTokenRecognizer";
import { storeBoard } from "../../../../test/support/storeBoard";
import { StorageFullError } from "../../../types";
import { editBoard, flushSave, openBoard } from "../../board";
import { importCapture } from "../../capture/importCapture";
import { openCapture } from "../../capture/openCapture";
import { recognizeCapture } from "../../capture/recognizeCapture";
import { createAppStore } from "../../createAppStore";
import { deleteBoard, discardCapture } from "../deleteBoard";

let services;
let store;

beforeEach(async () => {
  const textRecognizer = createFixedTokenRecognizer({ waitsForAbort: true });
  services = createFakeServices({ textRecognizer });
  store = createAppStore(services);
  await storeBoard(services, "board");
});

it("deletes the board's image files and no others", async () => {
  await storeBoard(services, "other");
  await store.dispatch(deleteBoard("board"));

  expect(await services.imageStore.listImages()).toEqual([
    "other-capture-original.jpg",
    "other-capture-corrected.jpg",
    "other-capture-thumbnail.jpg",
  ]);
});

it("cancels a pending save", async () => {
  const updateBoard = jest.spyOn(services.repository, "updateBoard");
  await store.dispatch(openBoard("board"));
  store.dispatch(editBoard({ type: "typeTitle", title: "Unsaved" }));

  await store.dispatch(deleteBoard("board"));
  await store.dispatch(flushSave());

  expect(updateBoard).not.toHaveBeenCalled();
});

it("still saves a pending edit when the deletion fails", async () => {
  jest.spyOn(services.repository, "deleteBoard").mockRejectedValue(new Error("I/O error"));
  await store.dispatch(openBoard("board"));
  store.dispatch(editBoard({ type: "typeTitle", title: "Edited" }));

  await store.dispatch(deleteBoard("board")).catch(() => undefined);
  await store.dispatch(flushSave());

  expect((await services.repository.getBoard("board")).board.title).toBe("Edited");
});

it("keeps the images when the rows cannot be deleted", async () => {
  jest.spyOn(services.repository, "deleteBoard").mockRejectedValue(new Error("I/O error"));

  await expect(store.dispatch(deleteBoard("board"))).rejects.toThrow("I/O error");
  expect(await services.imageStore.listImages()).toHaveLength(3);
});

it("frees the images to make room for the deletion on a full disk", async () => {
  const { repository, imageStore } = services;
  const deleteRows = repository.deleteBoard;
  repository.deleteBoard = (boardId) =>
    imageStore.files.size > 0 ? Promise.reject(new StorageFullError()) : deleteRows(boardId);

  await store.dispatch(deleteBoard("board"));

  expect(await repository.getBoard("board")).toBeNull();
});

it("stops recognition before it discards a capture", async () => {
  const captureId = await store.dispatch(importCapture({ uri: "a.jpg", width: 0, height: 0 }));
  await store.dispatch(openCapture(captureId));
  const recognition = store.dispatch(recognizeCapture());

  await store.dispatch(discardCapture(captureId));
  await recognition;

  expect(await services.repository.getCapture(captureId)).toBeNull();
  expect(await services.imageStore.listImages()).toHaveLength(3);
});
