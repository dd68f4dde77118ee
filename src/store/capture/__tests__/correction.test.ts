import { CAPTURE_ID, openStoredCapture } from "../../../../test/support/captureFixtures";
import { StorageFullError } from "../../../types";
import { selectCapture, selectTokenCount } from "../captureSlice";
import { getCorrection, saveCorrection } from "../correction";

function saveChanges(store, changes) {
  const correction = getCorrection(selectCapture(store.getState()));
  return store.dispatch(saveCorrection({ ...correction, ...changes }));
}

it("saves the correction, removes the tokens and sets pending in one write", async () => {
  const { store, repository } = await openStoredCapture("done");
  const updateCapture = jest.spyOn(repository, "updateCapture");

  await saveChanges(store, { contrast: 20 });

  expect(updateCapture.mock.calls).toEqual([
    [expect.objectContaining({ contrast: 20, ocrStatus: "pending", correctedPath: null }), []],
  ]);
});

it("removes the outdated corrected image", async () => {
  const { store, imageStore } = await openStoredCapture("done");

  await saveChanges(store, { monochrome: true });

  expect(await imageStore.listImages()).not.toContain("capture-corrected.jpg");
});

it("keeps the tokens when the correction is unchanged", async () => {
  const { store, repository } = await openStoredCapture("done");

  await saveChanges(store, {});

  expect(await repository.listTokens(CAPTURE_ID)).toHaveLength(5);
});

it("sets a failed capture to pending even when the correction is unchanged", async () => {
  const { store, repository } = await openStoredCapture("failed");

  await saveChanges(store, {});

  expect(await repository.getCapture(CAPTURE_ID)).toMatchObject({ ocrStatus: "pending" });
});

it("keeps the tokens and their image when the write fails", async () => {
  const { store, repository, imageStore } = await openStoredCapture("done");
  jest.spyOn(repository, "updateCapture").mockRejectedValue(new StorageFullError());

  await expect(saveChanges(store, { rotation: 90 })).rejects.toThrow(StorageFullError);

  expect(selectTokenCount(store.getState())).toBe(5);
  expect(await imageStore.listImages()).toContain("capture-corrected.jpg");
});
