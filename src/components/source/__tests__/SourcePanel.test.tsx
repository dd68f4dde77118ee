import { fireEvent, screen } from "@testing-library/react-native";
import { Image } from "react-native";

import { createMemoryRepository } from "../../../../test/fakes/createMemoryRepository";
import { buildCapture, buildDocument } from "../../../../test/support/buildRecords";
import { buildWordTokens, correctTokens } from "../../../../test/support/buildWordTokens";
import { openStoredBoard } from "../../../../test/support/openStoredBoard";
import { renderWithProviders } from "../../../../test/support/renderWithProviders";
import { syncSource } from "../../../store/source/syncSource";
import { SourcePanel } from "../SourcePanel";

const TOKENS = buildWordTokens("token", ["Order rnarkers", "Book the room"]);

async function renderPanel({
  capture = buildCapture("capture"),
  tokens = TOKENS,
  sourceTokenIds = ["token-0-0", "token-0-1"],
  hasImageFile = true,
  repository = createMemoryRepository(),
} = {}) {
  await repository.createCapture(capture);
  await repository.updateCapture(capture, tokens);
  const items = [{ text: "Order markers", sourceTokenIds }];
  const document = buildDocument("board", { captureId: "capture", items });
  const app = await openStoredBoard(document, { repository });
  if (hasImageFile) {
    await app.services.imageStore.writeImage("capture-corrected.jpg", Uint8Array.of(1));
  }
  await app.store.dispatch(syncSource());
  renderWithProviders(<SourcePanel itemId="board-item-0" onClose={jest.fn()} />, app);
}

it("highlights only the item's tokens", async () => {
  await renderPanel();

  expect(await screen.findAllByTestId("source-highlight")).toHaveLength(2);
});

it("shows each word with its confidence and its correction", async () => {
  await renderPanel({ tokens: correctTokens(TOKENS, { rnarkers: "markers" }) });

  expect(await screen.findByText("rnarkers → markers · 0.95")).toBeOnTheScreen();
});

it("switches between the item and the whole photo", async () => {
  await renderPanel();

  fireEvent.press(await screen.findByRole("button", { name: "Show whole photo" }));

  expect(screen.getByRole("button", { name: "Zoom to item" })).toBeOnTheScreen();
});

it("explains a typed item", async () => {
  await renderPanel({ sourceTokenIds: [] });

  expect(await screen.findByText("Not from the photo")).toBeOnTheScreen();
});

it("shows the words of a deleted image", async () => {
  await renderPanel({ capture: buildCapture("capture", { correctedPath: null }) });

  expect(await screen.findByText("Image deleted")).toBeOnTheScreen();
  expect(screen.getByText("Order · 0.95")).toBeOnTheScreen();
});

it("explains a missing image file", async () => {
  await renderPanel({ hasImageFile: false });

  expect(await screen.findByText("Image not found")).toBeOnTheScreen();
});

it("explains an image file that cannot be decoded", async () => {
  await renderPanel();
  await screen.findAllByTestId("source-highlight");

  fireEvent(screen.UNSAFE_getByType(Image), "error");

  expect(screen.getByText("Image not found")).toBeOnTheScreen();
});

it("explains an unfinished recognition", async () => {
  await renderPanel({ capture: buildCapture("capture", { ocrStatus: "pending" }), tokens: [] });

  expect(await screen.findByText("Photo not read yet")).toBeOnTheScreen();
});

it("loads the source on Retry after a failure", async () => {
  const repository = createMemoryRepository();
  jest.spyOn(repository, "listTokens").mockRejectedValueOnce(new Error("I/O error"));
  await renderPanel({ repository });

  fireEvent.press(screen.getByRole("button", { name: "Retry" }));

  expect(await screen.findAllByTestId("source-highlight")).toHaveLength(2);
});
