import { createSelector } from "@reduxjs/toolkit";

import type { Item } from "../../types";
import { selectItems } from "../board";

/** The unchecked items that have text. */
export interface ReminderCandidates {
  newItems: Item[];
  /** These already have a reminder. */
  skippedItems: Item[];
}

export const selectReminderCandidates = createSelector(
  [selectItems],
  (items): ReminderCandidates => {
    const openItems = items.filter((item) => !item.checked && item.text.trim() !== "");
    return {
      newItems: openItems.filter((item) => item.reminderId === null),
      skippedItems: openItems.filter((item) => item.reminderId !== null),
    };
  },
);
