import { act, fireEvent, screen } from "@testing-library/react-native";
import { hide as hideSplashScreen } from "expo-splash-screen";

import { createFakeServices } from "../../../../test/fakes/createFakeServices";
import { renderWithProviders } from "../../../../test/support/renderWithProviders";
import { NewerDatabaseError, StorageFullError } from "../../../types";
import { Text } from "../../ui";
import { StartupGate } from "../StartupGate";

jest.mock("expo-splash-screen", () => ({ hide: jest.fn() }));

let services;

async function renderGate() {
  renderWithProviders(
    <StartupGate>
      <Text>Content</Text>
    </StartupGate>,
    { services },
  );
  await act(async () => {});
}

beforeEach(() => {
  services = createFakeServices();
  hideSplashScreen.mockClear();
});

it("replaces the splash screen with its children", async () => {
  await renderGate();

  expect(screen.getByText("Content")).toBeOnTheScreen();
  expect(hideSplashScreen).toHaveBeenCalled();
});

it("renders no screen that could import a photo while orphan clean-up runs", async () => {
  services.imageStore.listImages = () => new Promise(() => {});
  await renderGate();

  expect(screen.queryByText("Content")).toBeNull();
  expect(hideSplashScreen).not.toHaveBeenCalled();
});

it.each([
  ["Couldn’t open your boards", new Error("file is not a database")],
  ["Update Dryline", new NewerDatabaseError()],
  ["Storage full", new StorageFullError()],
])("shows %j when the database does not open", async (expectedTitle, error) => {
  jest.spyOn(services.repository, "open").mockRejectedValue(error);
  await renderGate();

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(hideSplashScreen).toHaveBeenCalled();
});

it("starts on Retry", async () => {
  jest.spyOn(services.repository, "open").mockRejectedValueOnce(new Error("I/O error"));
  await renderGate();
  fireEvent.press(screen.getByRole("button", { name: "Retry" }));

  expect(await screen.findByText("Content")).toBeOnTheScreen();
});
