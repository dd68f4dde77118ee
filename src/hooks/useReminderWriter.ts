import { NotificationFeedbackType, notificationAsync } from "expo-haptics";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { selectBoardDocument } from "../store/board";
import { writeReminders } from "../store/reminders/writeReminders";
import type { WriteRemindersResult } from "../store/reminders/writeReminders";
import type { Item, ReminderList } from "../types";
import { useAppDispatch, useAppSelector } from "./useStore";

/** Outlasts a double tap, whose second tap would otherwise dismiss the result unread. */
const MIN_PROGRESS_DURATION_MS = 400;

export interface WriteProgress {
  handledCount: number;
  totalCount: number;
}

/** `addedCount` includes earlier attempts. */
export interface WriteOutcome extends WriteRemindersResult {
  list: ReminderList;
}

export function useReminderWriter() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const title = useAppSelector((state) => selectBoardDocument(state)?.board.title);
  const [progress, setProgress] = useState<WriteProgress | null>(null);
  const [outcome, setOutcome] = useState<WriteOutcome | null>(null);
  // A ref, because the second tap of a double tap can arrive before the next render.
  const activeWriteRef = useRef<AbortController | null>(null);

  function formatNotes({ owner }: Item): string {
    const boardLine = t("reminders.notes.board", { title });
    return owner === "" ? boardLine : `${t("reminders.notes.owner", { owner })}\n${boardLine}`;
  }

  async function startWriting(list: ReminderList, itemIds: string[]) {
    if (activeWriteRef.current !== null) {
      return;
    }
    activeWriteRef.current = new AbortController();
    const { signal } = activeWriteRef.current;
    const onProgress = (handledCount: number) =>
      setProgress({ handledCount, totalCount: itemIds.length });

    onProgress(0);
    const [result] = await Promise.all([
      dispatch(writeReminders({ listId: list.id, itemIds, formatNotes, onProgress, signal })),
      new Promise((resolve) => setTimeout(resolve, MIN_PROGRESS_DURATION_MS)),
    ]);
    activeWriteRef.current = null;
    setProgress(null);
    setOutcome({ ...result, list, addedCount: result.addedCount + (outcome?.addedCount ?? 0) });

    const feedback = result.addedCount === itemIds.length ? "Success" : "Warning";
    notificationAsync(NotificationFeedbackType[feedback]).catch(() => undefined);
  }

  return { progress, outcome, startWriting, stopWriting: () => activeWriteRef.current?.abort() };
}
