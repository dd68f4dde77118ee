import { act, fireEvent, screen } from "@testing-library/react-native";
import { AppState, Modal } from "react-native";

import { createFakeReminderStore } from "../../../../test/fakes/createFakeReminderStore";
import { buildDocument } from "../../../../test/support/buildRecords";
import { openStoredBoard } from "../../../../test/support/openStoredBoard";
import { renderWithProviders } from "../../../../test/support/renderWithProviders";
import { updateSettings } from "../../../store/settings/settingsSlice";
import { StorageFullError } from "../../../types";
import { RemindersSheet } from "../RemindersSheet";

const ITEMS = [{ text: "Book the room", owner: "Lin" }, "Send agenda"];
const WRITE_DELAY_MS = 1000;

const advanceTime = (durationMs = 0) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function renderSheet({ items = ITEMS, lastReminderListId = null, ...storeOptions } = {}) {
  const reminderStore = createFakeReminderStore(storeOptions);
  const document = buildDocument("board", { title: "Plan", items });
  const app = await openStoredBoard(document, { reminderStore });
  await app.store.dispatch(updateSettings({ lastReminderListId }));
  const onClose = jest.fn();
  renderWithProviders(<RemindersSheet onClose={onClose} />, app);
  await advanceTime();
  return { ...app, reminderStore, reminders: reminderStore.reminders, onClose };
}

async function pressButton(name, durationMs = 5 * WRITE_DELAY_MS) {
  fireEvent.press(screen.getByRole("button", { name }));
  await advanceTime(durationMs);
}

beforeEach(() => jest.useFakeTimers());

describe("the form", () => {
  it("starts with every item selected, and writes nothing", async () => {
    const { reminders } = await renderSheet();

    expect(screen.getAllByRole("checkbox", { checked: true })).toHaveLength(2);
    expect(reminders).toEqual([]);
  });

  it.each([
    ["the last list", "list-work", "Work"],
    ["the first list when the last one is gone", "list-deleted", "Reminders"],
  ])("preselects %s", async (_name, lastReminderListId, name) => {
    await renderSheet({ lastReminderListId });

    expect(screen.getByRole("radio", { name })).toBeChecked();
  });

  it("disables Confirm when no item is selected", async () => {
    await renderSheet();

    await pressButton("Deselect all");

    expect(screen.getByRole("button", { name: "Confirm" })).toBeDisabled();
  });

  it("shows a note instead of a checkbox for an item that has a reminder", async () => {
    await renderSheet({ items: ["New", { text: "Old", reminderId: "reminder" }] });

    expect(screen.getByText("Already in Reminders")).toBeOnTheScreen();
    expect(screen.queryByRole("checkbox", { name: "Old" })).toBeNull();
  });

  it("says that there is nothing to add before it asks for permission", async () => {
    await renderSheet({ items: [{ text: "Done", checked: true }], permission: "undetermined" });

    expect(screen.getByText("Nothing to add")).toBeOnTheScreen();
  });
});

describe("Confirm", () => {
  it("writes the selected item to the picked list, with its owner and board", async () => {
    const { reminders } = await renderSheet();
    fireEvent.press(screen.getByRole("checkbox", { name: "Send agenda" }));
    fireEvent.press(screen.getByRole("radio", { name: "Work" }));

    await pressButton("Confirm");

    expect(screen.getByText("1 reminder added")).toBeOnTheScreen();
    expect(reminders).toMatchObject([
      { listId: "list-work", title: "Book the room", notes: "Owner: Lin\nBoard: Plan" },
    ]);
  });

  it("writes once when it is tapped twice before the next render", async () => {
    const { reminders } = await renderSheet({ delayMs: WRITE_DELAY_MS });
    const button = screen.getByRole("button", { name: "Confirm" });

    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await advanceTime(5 * WRITE_DELAY_MS);

    expect(reminders).toHaveLength(2);
  });

  it("shows progress", async () => {
    await renderSheet({ delayMs: WRITE_DELAY_MS });

    await pressButton("Confirm", 1.5 * WRITE_DELAY_MS);

    expect(screen.getByText("Adding 2 of 2…")).toBeOnTheScreen();
  });

  it("keeps the sheet open while it writes", async () => {
    const { onClose } = await renderSheet({ delayMs: WRITE_DELAY_MS });
    await pressButton("Confirm", 0);

    await pressButton("Close", 0);
    fireEvent(screen.UNSAFE_getByType(Modal), "requestClose");

    expect(onClose).not.toHaveBeenCalled();
  });

  it("can be stopped after the current item", async () => {
    await renderSheet({ delayMs: WRITE_DELAY_MS });
    await pressButton("Confirm", 0);

    await pressButton("Stop");

    expect(screen.getByText("1 reminder added")).toBeOnTheScreen();
    expect(screen.getByText("Not sent yet")).toBeOnTheScreen();
  });
});

describe("failures", () => {
  it("are listed by item", async () => {
    await renderSheet({ failingTitles: ["Send agenda"] });

    await pressButton("Confirm");

    expect(screen.getByText("Send agenda")).toBeOnTheScreen();
    expect(screen.queryByText("Book the room")).toBeNull();
  });

  it("are the only items that Retry sends", async () => {
    const { reminders } = await renderSheet({ failingCallNumbers: [1] });
    await pressButton("Confirm");

    await pressButton("Retry");

    expect(reminders.map(({ title }) => title)).toEqual(["Send agenda", "Book the room"]);
    expect(screen.getByText("2 reminders added")).toBeOnTheScreen();
  });

  it("name a full disk as the cause", async () => {
    const { services } = await renderSheet();
    jest.spyOn(services.repository, "updateBoard").mockRejectedValue(new StorageFullError("full"));

    await pressButton("Confirm");

    expect(screen.getByText("Storage full")).toBeOnTheScreen();
  });
});

describe("access", () => {
  it.each([
    ["granted", "Confirm"],
    ["denied", "Open Settings"],
  ])("follows a %s prompt with %s", async (requestAnswer, name) => {
    await renderSheet({ permission: "undetermined", requestAnswer });

    await pressButton("Continue");

    expect(screen.getByRole("button", { name })).toBeOnTheScreen();
  });

  it("links to the system settings when it is denied", async () => {
    const { services } = await renderSheet({ permission: "denied" });
    const openSettings = jest.spyOn(services.systemSettings, "openSettings");

    await pressButton("Open Settings");

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  it("is read again on return from the system settings", async () => {
    const { reminderStore } = await renderSheet({ permission: "denied" });
    const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;

    reminderStore.setPermission("granted");
    act(() => handleAppStateChange("active"));

    expect(await screen.findByRole("button", { name: "Confirm" })).toBeOnTheScreen();
  });

  it("explains that no list is writable", async () => {
    await renderSheet({ lists: [] });

    expect(screen.getByText("No list to add to")).toBeOnTheScreen();
  });

  it("shows a failure to read the lists", async () => {
    const { reminderStore } = await renderSheet({ lists: [] });
    jest.spyOn(reminderStore, "listWritableLists").mockRejectedValue(new Error("EventKit error"));

    await pressButton("Check Again");

    expect(screen.getByText("Couldn’t read your lists")).toBeOnTheScreen();
  });
});
