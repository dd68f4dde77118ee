import { runInThisContext } from "node:vm";

import * as calendar from "expo-calendar/legacy";
import { Platform } from "react-native";

import { createReminderStore } from "../createReminderStore";

jest.mock("expo-calendar/legacy");

const DRAFT = { title: "Buy 纸张", notes: "Lin", dueDate: null };

/** Jest's `process.env` is a copy, and only the real one changes the time zone. */
const realEnvironment = runInThisContext("process.env");
const systemTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

function createStore(platform = "ios") {
  jest.replaceProperty(Platform, "OS", platform);
  return createReminderStore();
}

function getSavedReminder() {
  return calendar.createReminderAsync.mock.lastCall[1];
}

function getSavedDay(timeZone) {
  return getSavedReminder().dueDate.toLocaleDateString("sv-SE", { timeZone });
}

beforeEach(() => {
  calendar.createReminderAsync.mockResolvedValue("reminder-1");
});

afterEach(() => {
  realEnvironment.TZ = systemTimeZone;
  jest.restoreAllMocks();
});

it("has no store on Android", () => {
  expect(createStore("android")).toBeNull();
});

it("reads the permission without asking for it", async () => {
  calendar.getRemindersPermissionsAsync.mockResolvedValue({ status: "undetermined" });

  expect(await createStore().getPermission()).toBe("undetermined");
});

it("returns the answer to the permission prompt", async () => {
  calendar.requestRemindersPermissionsAsync.mockResolvedValue({ status: "denied" });

  expect(await createStore().requestPermission()).toBe("denied");
});

it("asks for reminder lists only, which needs no calendar permission", async () => {
  calendar.getCalendarsAsync.mockResolvedValue([]);

  await createStore().listWritableLists();

  expect(calendar.getCalendarsAsync).toHaveBeenCalledWith("reminder");
});

it("leaves out read-only lists", async () => {
  calendar.getCalendarsAsync.mockResolvedValue([
    { id: "work", title: "Work", color: "#FF9500", allowsModifications: true },
    { id: "team", title: "Team", color: "#007AFF", allowsModifications: false },
  ]);

  expect(await createStore().listWritableLists()).toEqual([
    { id: "work", name: "Work", color: "#FF9500" },
  ]);
});

it("gives a colour to a list that has none", async () => {
  calendar.getCalendarsAsync.mockResolvedValue([
    { id: "work", title: "Work", color: null, allowsModifications: true },
  ]);

  expect(await createStore().listWritableLists()).toMatchObject([{ color: "#8E8E93" }]);
});

it("resolves to the id of the new reminder", async () => {
  expect(await createStore().createReminder("work", DRAFT)).toBe("reminder-1");
});

it("writes an undated reminder to the chosen list", async () => {
  await createStore().createReminder("work", DRAFT);

  expect(calendar.createReminderAsync).toHaveBeenLastCalledWith("work", {
    title: "Buy 纸张",
    notes: "Lin",
  });
});

it("makes a dated reminder all-day", async () => {
  await createStore().createReminder("work", { ...DRAFT, dueDate: "2025-03-04" });

  expect(getSavedReminder().allDay).toBe(true);
});

it.each([
  ["America/Los_Angeles", "2025-03-04T20:00:00.000Z"],
  ["Asia/Shanghai", "2025-03-04T04:00:00.000Z"],
  ["Pacific/Kiritimati", "2025-03-03T22:00:00.000Z"],
])("keeps the due date on the same day in %s", async (timeZone, expectedInstant) => {
  realEnvironment.TZ = timeZone;

  await createStore().createReminder("work", { ...DRAFT, dueDate: "2025-03-04" });

  expect(getSavedReminder().dueDate.toISOString()).toBe(expectedInstant);
  expect(getSavedDay(timeZone)).toBe("2025-03-04");
});
