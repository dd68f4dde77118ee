import {
  CAPTURE_ID,
  flushPromises,
  openStoredCapture,
} from "../../../../test/support/captureFixtures";
import { getImagePaths } from "../../../storage/imagePaths";
import { StorageFullError } from "../../../types";
import { selectCapture, selectRecognitionFailure, selectTokenCount } from "../captureSlice";
import { cancelRecognition } from "../recognitionJob";
import { recognizeCapture, recognizePendingCapture } from "../recognizeCapture";

it("stores running, then done", async () => {
  const { store, repository } = await openStoredCapture("pending");
  const updateCapture = jest.spyOn(repository, "updateCapture");

  await store.dispatch(recognizeCapture());

  expect(updateCapture.mock.calls.map(([capture]) => capture.ocrStatus)).toEqual([
    "running",
    "done",
  ]);
});

it("stores the recognized tokens", async () => {
  const { store, repository } = await openStoredCapture("pending");

  await store.dispatch(recognizeCapture());

  const tokens = await repository.listTokens(CAPTURE_ID);
  expect(tokens.map((token) => token.text)).toEqual(["Order", "rnarkers", "Book", "the", "room"]);
});

it("replaces the thumbnail under a new name and removes the old file", async () => {
  const { store, repository, imageStore } = await openStoredCapture("pending");

  await store.dispatch(recognizeCapture());

  const capture = await repository.getCapture(CAPTURE_ID);
  expect(capture.thumbnailPath).not.toBe("capture-thumbnail.jpg");
  expect((await imageStore.listImages()).sort()).toEqual(getImagePaths(capture).sort());
});

it("stores the rotation that makes the text upright", async () => {
  const { store, repository, textRecognizer } = await openStoredCapture("pending");
  jest
    .spyOn(textRecognizer, "recognizeText")
    .mockResolvedValue({ tokens: [], uprightRotation: 180 });

  await store.dispatch(recognizeCapture());

  expect(await repository.getCapture(CAPTURE_ID)).toMatchObject({ rotation: 180 });
});

it("stores failed when the recognizer rejects", async () => {
  const { store, repository } = await openStoredCapture("pending", {
    recognizerOptions: { failureCount: 1 },
  });

  await store.dispatch(recognizeCapture());

  expect(await repository.getCapture(CAPTURE_ID)).toMatchObject({ ocrStatus: "failed" });
});

it("reports a full disk and keeps only the earlier files", async () => {
  const { store, repository, imageStore } = await openStoredCapture("pending");
  const earlierPaths = await imageStore.listImages();
  jest
    .spyOn(repository, "updateCapture")
    .mockResolvedValueOnce(undefined)
    .mockRejectedValue(new StorageFullError());

  await store.dispatch(recognizeCapture());

  expect(selectRecognitionFailure(store.getState())).toBe("storageFull");
  expect(await imageStore.listImages()).toEqual(earlierPaths);
});

it("returns to pending before cancelRecognition resolves", async () => {
  const { store, repository } = await openStoredCapture("pending", {
    recognizerOptions: { waitsForAbort: true },
  });
  void store.dispatch(recognizeCapture());
  await flushPromises();
  expect(await repository.getCapture(CAPTURE_ID)).toMatchObject({ ocrStatus: "running" });

  await store.dispatch(cancelRecognition());

  expect(await repository.getCapture(CAPTURE_ID)).toMatchObject({ ocrStatus: "pending" });
});

it("recognizes once when it is started twice", async () => {
  const { store, textRecognizer } = await openStoredCapture("pending");
  const recognizeText = jest.spyOn(textRecognizer, "recognizeText");

  await Promise.all([store.dispatch(recognizeCapture()), store.dispatch(recognizeCapture())]);

  expect(recognizeText).toHaveBeenCalledTimes(1);
  expect(selectTokenCount(store.getState())).toBe(5);
});

it("leaves a failed capture for the user to retry", async () => {
  const { store } = await openStoredCapture("failed");

  await store.dispatch(recognizePendingCapture());

  expect(selectCapture(store.getState()).ocrStatus).toBe("failed");
});

it.each([
  ["success", {}],
  ["a failure", { failureCount: 1 }],
  ["cancellation", { waitsForAbort: true }],
])("releases every image after %s", async (_outcome, recognizerOptions) => {
  const { store, imageProcessor } = await openStoredCapture("pending", { recognizerOptions });
  void store.dispatch(recognizeCapture());
  await flushPromises();

  await store.dispatch(cancelRecognition());

  expect(imageProcessor.liveImageIds.size).toBe(0);
});
