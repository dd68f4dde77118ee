import { CAPTURE_ID, openStoredCapture } from "../../../../test/support/captureFixtures";
import { StorageFullError } from "../../../types";
import {
  selectHasUnsavedTokens,
  selectTokenById,
  selectTokenSaveFailure,
  tokenTextEdited,
} from "../captureSlice";
import { saveTokenEdits } from "../saveTokenEdits";

const tokenId = "token-0-1";

it("writes only the edited token", async () => {
  const { store, repository } = await openStoredCapture("done");
  const updateTokens = jest.spyOn(repository, "updateTokens");
  store.dispatch(tokenTextEdited({ tokenId, text: "markers" }));

  await store.dispatch(saveTokenEdits());

  expect(updateTokens.mock.calls).toEqual([
    [[expect.objectContaining({ id: tokenId, editedText: "markers" })]],
  ]);
});

it("clears the edit when the text equals the recognized text again", async () => {
  const { store } = await openStoredCapture("done");
  store.dispatch(tokenTextEdited({ tokenId, text: "markers" }));

  store.dispatch(tokenTextEdited({ tokenId, text: "rnarkers" }));

  expect(selectTokenById(store.getState(), tokenId).editedText).toBeNull();
});

it("keeps an edit that is made during the write unsaved", async () => {
  const { store } = await openStoredCapture("done");
  store.dispatch(tokenTextEdited({ tokenId, text: "marker" }));

  const save = store.dispatch(saveTokenEdits());
  store.dispatch(tokenTextEdited({ tokenId, text: "markers" }));
  await save;

  expect(selectHasUnsavedTokens(store.getState())).toBe(true);
});

it("saves the edits of a failed write at the next attempt", async () => {
  const { store, repository } = await openStoredCapture("done");
  jest.spyOn(repository, "updateTokens").mockRejectedValueOnce(new StorageFullError());
  store.dispatch(tokenTextEdited({ tokenId, text: "markers" }));
  await store.dispatch(saveTokenEdits());
  expect(selectTokenSaveFailure(store.getState())).toBe("storageFull");

  await store.dispatch(saveTokenEdits());

  expect((await repository.listTokens(CAPTURE_ID))[1].editedText).toBe("markers");
  expect(selectTokenSaveFailure(store.getState())).toBeNull();
});
