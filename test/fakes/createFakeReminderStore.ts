import type { PermissionStatus, ReminderDraft, ReminderList, ReminderStore } from "../../src/types";

export const SAMPLE_REMINDER_LISTS: ReminderList[] = [
  { id: "list-reminders", name: "Reminders", color: "#1BADF8" },
  { id: "list-work", name: "Work", color: "#FF9500" },
  { id: "list-personal", name: "Personal", color: "#63DA38" },
];

export interface FakeReminderStoreOptions {
  /** Defaults to `granted`. */
  permission?: PermissionStatus;
  /** The user's answer to the system prompt. Defaults to `granted`. */
  requestAnswer?: PermissionStatus;
  lists?: ReminderList[];
  /** One-based numbers of the `createReminder` calls that reject. */
  failingCallNumbers?: number[];
  /** `createReminder` rejects every time for these titles. */
  failingTitles?: string[];
  /** The duration of each `createReminder` call. */
  delayMs?: number;
}

export interface FakeReminder extends ReminderDraft {
  id: string;
  listId: string;
}

export interface FakeReminderStore extends ReminderStore {
  /** The created reminders, oldest first. */
  reminders: FakeReminder[];
  /** Simulates a change in the system settings. */
  setPermission(permission: PermissionStatus): void;
}

export function createFakeReminderStore({
  permission: initialPermission = "granted",
  requestAnswer = "granted",
  lists = SAMPLE_REMINDER_LISTS,
  failingCallNumbers = [],
  failingTitles = [],
  delayMs = 0,
}: FakeReminderStoreOptions = {}): FakeReminderStore {
  const reminders: FakeReminder[] = [];
  let permission = initialPermission;
  let callCount = 0;

  function assertPermission() {
    if (permission !== "granted") {
      throw new Error(`permission must be granted; received ${permission}`);
    }
  }

  return {
    reminders,

    setPermission(nextPermission) {
      permission = nextPermission;
    },

    async getPermission() {
      return permission;
    },

    async requestPermission() {
      // iOS shows its prompt once, and afterwards returns the stored answer.
      if (permission === "undetermined") {
        permission = requestAnswer;
      }
      return permission;
    },

    async listWritableLists() {
      assertPermission();
      return lists;
    },

    async createReminder(listId, draft) {
      const callNumber = ++callCount;
      if (delayMs > 0) {
        await new Promise((resolve) => setTimeout(resolve, delayMs));
      }
      assertPermission();
      if (!lists.some((list) => list.id === listId)) {
        throw new Error(`listId must identify a writable list; received ${listId}`);
      }
      if (failingCallNumbers.includes(callNumber) || failingTitles.includes(draft.title)) {
        throw new Error(`Simulated failure of createReminder call ${callNumber}`);
      }
      const id = `reminder-${callNumber}`;
      reminders.push({ ...draft, id, listId });
      return id;
    },
  };
}
