import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { View } from "react-native";

import { buildDocument } from "../../../../test/support/buildRecords";
import { openStoredBoard } from "../../../../test/support/openStoredBoard";
import { renderWithProviders } from "../../../../test/support/renderWithProviders";
import { updateSettings } from "../../../store/settings/settingsSlice";
import { StorageFullError } from "../../../types";
import { ExportSheet } from "../ExportSheet";

async function renderSheet({ items = ["Pay"], defaultExport = "markdown", ...overrides } = {}) {
  const app = await openStoredBoard(buildDocument("board", { title: "Plan", items }), overrides);
  await app.store.dispatch(updateSettings({ defaultExport }));
  return renderWithProviders(<ExportSheet onClose={jest.fn()} />, app);
}

const pressButton = (name) => fireEvent.press(screen.getByRole("button", { name }));

beforeEach(() => {
  jest.useFakeTimers();
  View.prototype.measureInWindow.mockImplementation((callback) => callback(10, 20, 140, 56));
});

it("starts with the default format", async () => {
  await renderSheet({ defaultExport: "text" });

  expect(screen.getByRole("radio", { name: "Plain text" })).toBeChecked();
});

it("updates the preview when the format changes", async () => {
  await renderSheet();
  expect(screen.getByText("# Plan - [ ] Pay")).toBeOnTheScreen();

  fireEvent.press(screen.getByRole("radio", { name: "Plain text" }));

  expect(screen.getByText("Plan Pay")).toBeOnTheScreen();
});

it("draws only the start of a long preview", async () => {
  await renderSheet({ items: Array.from({ length: 1000 }, (_, index) => `Task ${index}`) });

  expect(screen.getByText(/Task 0/)).toBeOnTheScreen();
  expect(screen.queryByText(/Task 999/)).toBeNull();
});

it("copies the text and confirms it with a toast", async () => {
  const { services } = await renderSheet();

  pressButton("Copy");

  expect(await screen.findByText("Copied")).toBeOnTheScreen();
  expect(services.copiedTexts).toEqual(["# Plan\n\n- [ ] Pay\n"]);
});

it("shares a file from the Share button's position", async () => {
  const shareFile = jest.fn(async () => undefined);
  await renderSheet({ shareSheet: { shareFile } });

  pressButton("Share");

  await waitFor(() =>
    expect(shareFile).toHaveBeenCalledWith(
      { fileName: "Plan.md", mimeType: "text/markdown", text: "# Plan\n\n- [ ] Pay\n" },
      { x: 10, y: 20, width: 140, height: 56 },
    ),
  );
});

it("shows a failed copy", async () => {
  await renderSheet({ clipboard: { copyText: () => Promise.reject(new Error("denied")) } });

  pressButton("Copy");

  expect(await screen.findByText("Couldn’t copy")).toBeOnTheScreen();
});

it.each([
  ["Storage full", new StorageFullError("disk is full")],
  ["Couldn’t share", new Error("no view controller")],
])("shows %j when sharing fails", async (title, error) => {
  await renderSheet({ shareSheet: { shareFile: () => Promise.reject(error) } });

  pressButton("Share");

  expect(await screen.findByText(title)).toBeOnTheScreen();
});
