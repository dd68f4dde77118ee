import { parseISO, setHours } from "date-fns";
import {
  createReminderAsync,
  EntityTypes,
  getCalendarsAsync,
  getRemindersPermissionsAsync,
  requestRemindersPermissionsAsync,
} from "expo-calendar/legacy";
import { Platform } from "react-native";

import type { DateOnly, ReminderStore } from "../types";

const NOON_HOUR = 12;
/** iOS's system grey, for a list whose account defines no colour. */
const DEFAULT_LIST_COLOR = "#8E8E93";

/**
 * EventKit takes the calendar day of this instant in the system time zone. Noon is on the same day
 * even when that zone has changed by some hours since the JavaScript engine read it.
 */
function getLocalNoon(date: DateOnly): Date {
  return setHours(parseISO(date), NOON_HOUR);
}

const eventKitReminderStore: ReminderStore = {
  async getPermission() {
    return (await getRemindersPermissionsAsync()).status;
  },

  async requestPermission() {
    return (await requestRemindersPermissionsAsync()).status;
  },

  async listWritableLists() {
    const lists = await getCalendarsAsync(EntityTypes.REMINDER);
    return lists
      .filter((list) => list.allowsModifications)
      .map((list) => ({ id: list.id, name: list.title, color: list.color ?? DEFAULT_LIST_COLOR }));
  },

  createReminder(listId, { title, notes, dueDate }) {
    const schedule = dueDate === null ? {} : { allDay: true, dueDate: getLocalNoon(dueDate) };
    return createReminderAsync(listId, { title, notes, ...schedule });
  },
};

/** Returns null on Android, which has no system reminders. */
export function createReminderStore(): ReminderStore | null {
  return Platform.OS === "ios" ? eventKitReminderStore : null;
}
