import { useState } from "react";

import { selectReminderCandidates } from "../store/reminders/reminderSelectors";
import type { ReminderCandidates } from "../store/reminders/reminderSelectors";
import { selectSettings } from "../store/settings/settingsSlice";
import type { ReminderList } from "../types";
import { useAppSelector } from "./useStore";

export interface ReminderSelection extends ReminderCandidates {
  selectedIds: string[];
  /** Returns the picked list, or else the last one used, or else the first of `lists`. */
  getList(lists: ReminderList[]): ReminderList;
  isItemSelected(itemId: string): boolean;
  selectList(listId: string): void;
  setItemsSelected(itemIds: string[], isSelected: boolean): void;
  /** Keeps the items as they are now, so that rows do not move while they receive reminders. */
  freezeItems(): void;
}

/** Every item starts selected. */
export function useReminderSelection(): ReminderSelection {
  const { lastReminderListId } = useAppSelector(selectSettings);
  const [listId, setListId] = useState(lastReminderListId);
  const [deselectedIds, setDeselectedIds] = useState<ReadonlySet<string>>(new Set());
  const [frozenCandidates, setFrozenCandidates] = useState<ReminderCandidates | null>(null);
  const candidates = useAppSelector((state) => frozenCandidates ?? selectReminderCandidates(state));
  const isItemSelected = (itemId: string) => !deselectedIds.has(itemId);

  function setItemsSelected(itemIds: string[], isSelected: boolean) {
    setDeselectedIds((currentIds) => {
      const nextIds = new Set(currentIds);
      itemIds.forEach((itemId) => (isSelected ? nextIds.delete(itemId) : nextIds.add(itemId)));
      return nextIds;
    });
  }

  return {
    ...candidates,
    getList: (lists) => lists.find(({ id }) => id === listId) ?? lists[0],
    selectedIds: candidates.newItems.map(({ id }) => id).filter(isItemSelected),
    isItemSelected,
    selectList: setListId,
    setItemsSelected,
    freezeItems: () => setFrozenCandidates(candidates),
  };
}
