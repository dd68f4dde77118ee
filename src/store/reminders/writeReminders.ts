import type { Item, ReminderDraft } from "../../types";
import { flushSave, reminderLinked, selectItem } from "../board";
import type { AppThunk } from "../createAppStore";
import { updateSettings } from "../settings/settingsSlice";

export interface WriteRemindersOptions {
  listId: string;
  itemIds: string[];
  formatNotes: (item: Item) => string;
  /** Receives the number of items handled so far. */
  onProgress?: (handledCount: number) => void;
  /** Stops after the current write, so that its link is still saved. */
  signal?: AbortSignal;
}

export interface WriteRemindersResult {
  addedCount: number;
  /** The reminder store rejected these items. */
  failedItemIds: string[];
  /** Writing stopped before these items, because of `signal` or a failed save. */
  unsentItemIds: string[];
}

function createDraft(item: Item, notes: string): ReminderDraft {
  return { title: item.text.trim().replace(/\s+/g, " "), notes, dueDate: item.dueDate };
}

/**
 * Creates one reminder for each item that has none, and saves each link before the next write.
 * It writes only while the board can be saved, because a lost link would allow a duplicate.
 */
export function writeReminders({
  listId,
  itemIds,
  formatNotes,
  onProgress,
  signal,
}: WriteRemindersOptions): AppThunk<Promise<WriteRemindersResult>> {
  return async (dispatch, getState, { reminderStore }) => {
    if (reminderStore === null) {
      throw new Error("writeReminders needs a reminder store; reminderStore is null");
    }
    // The remembered list is only a preselection, so a failure to store it is not reported.
    await dispatch(updateSettings({ lastReminderListId: listId })).catch(() => undefined);

    const result: WriteRemindersResult = { addedCount: 0, failedItemIds: [], unsentItemIds: [] };
    let isSaved = await dispatch(flushSave());
    for (const [index, itemId] of itemIds.entries()) {
      if (!isSaved || signal?.aborted) {
        return { ...result, unsentItemIds: itemIds.slice(index) };
      }
      const item = selectItem(getState(), itemId);
      if (item?.reminderId === null) {
        try {
          const draft = createDraft(item, formatNotes(item));
          const reminderId = await reminderStore.createReminder(listId, draft);
          dispatch(reminderLinked({ itemId, reminderId }));
          result.addedCount += 1;
        } catch {
          result.failedItemIds.push(itemId);
        }
        isSaved = await dispatch(flushSave());
      }
      onProgress?.(index + 1);
    }
    return result;
  };
}
