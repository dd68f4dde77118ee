import { act, fireEvent, screen } from "@testing-library/react-native";

import { NOTICES } from "../../src/notices";
import { StorageFullError } from "../../src/types";
import { createFakeServices } from "../../test/fakes/createFakeServices";
import { renderScreen } from "../../test/support/renderWithProviders";
import { storeBoard } from "../../test/support/storeBoard";

let services;

async function renderSettings() {
  renderScreen("Settings", undefined, { services });
  await act(async () => {});
}

async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

async function typeConfirmation(text) {
  await pressControl("button", "Delete everything");
  fireEvent.changeText(screen.getByLabelText("Type DELETE to confirm"), text);
}

beforeEach(async () => {
  services = createFakeServices();
  await storeBoard(services, "board");
});

it("shows the number of boards and images", async () => {
  await renderSettings();

  expect(screen.getByText("1 board · 3 images")).toBeOnTheScreen();
});

it("measures storage again on Retry", async () => {
  jest.spyOn(services.imageStore, "getByteCount").mockRejectedValueOnce(new Error("I/O error"));
  await renderSettings();
  await pressControl("button", "Retry");

  expect(screen.getByText("1 board · 3 images")).toBeOnTheScreen();
});

it.each(["", "DELET", "delete", "DELETE ALL"])(
  "does not accept %j as confirmation",
  async (text) => {
    await renderSettings();
    await typeConfirmation(text);

    expect(screen.getByRole("button", { name: "Delete Everything" })).toBeDisabled();
  },
);

it.each(["DELETE", "DELETE ", "ＤＥＬＥＴＥ"])("deletes everything after %j", async (text) => {
  await renderSettings();
  await typeConfirmation(text);
  await pressControl("button", "Delete Everything");

  expect(screen.getByText("0 B")).toBeOnTheScreen();
});

it("asks for the word again after a cancelled confirmation", async () => {
  await renderSettings();
  await typeConfirmation("DELETE");
  await pressControl("button", "Cancel");
  await pressControl("button", "Delete all images but keep boards");

  expect(screen.getByRole("button", { name: "Delete Images" })).toBeDisabled();
});

it("saves the default export format", async () => {
  await renderSettings();
  await pressControl("radio", "Plain text");

  expect(await services.repository.getSettings()).toMatchObject({ defaultExport: "text" });
});

it("keeps the stored format selected when the disk is full", async () => {
  jest.spyOn(services.repository, "updateSettings").mockRejectedValue(new StorageFullError());
  await renderSettings();
  await pressControl("radio", "Plain text");

  expect(screen.getByText("Storage full")).toBeOnTheScreen();
  expect(screen.getByRole("radio", { name: "Markdown" })).toBeChecked();
});

it("says on the privacy page that there is no backup", async () => {
  await renderSettings();
  await pressControl("button", "Privacy");

  expect(screen.getByText(/If you lose this device/)).toBeOnTheScreen();
});

it("shows a notice's copyright when its row is expanded", async () => {
  const [notice] = NOTICES;
  await renderSettings();
  await pressControl("button", "Open-source notices");
  await act(async () => fireEvent.press(screen.getByText(notice.name)));

  expect(screen.getByText(notice.copyright)).toBeOnTheScreen();
});
