import { useEffect, useState } from "react";

import type { ReminderList, ReminderStore } from "../types";
import { useAppStateChange } from "./useAppStateChange";
import { useServices } from "./useServices";

export type ReminderAccess =
  | { status: "loading" | "undetermined" | "denied" | "failed" | "noLists" }
  | { status: "ready"; lists: ReminderList[] };

async function readAccess(store: ReminderStore, shouldPrompt: boolean): Promise<ReminderAccess> {
  try {
    const permission = await (shouldPrompt ? store.requestPermission() : store.getPermission());
    if (permission !== "granted") {
      return { status: permission };
    }
    const lists = await store.listWritableLists();
    return lists.length > 0 ? { status: "ready", lists } : { status: "noLists" };
  } catch {
    return { status: "failed" };
  }
}

/** Reads the permission and the writable lists, again whenever the app returns to the foreground. */
export function useReminderAccess() {
  const { reminderStore } = useServices();
  const [access, setAccess] = useState<ReminderAccess>({ status: "loading" });
  // Each new object starts a read, and discards the result of the previous one.
  const [request, setRequest] = useState({ shouldPrompt: false });

  useEffect(() => {
    if (reminderStore === null) {
      return;
    }
    let isCurrent = true;
    void readAccess(reminderStore, request.shouldPrompt).then((nextAccess) => {
      if (isCurrent) {
        setAccess(nextAccess);
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [reminderStore, request]);

  useAppStateChange((isActive) => {
    // Closing the system prompt also activates the app. A repeated request returns the same answer.
    if (isActive) {
      setRequest((previousRequest) => ({ ...previousRequest }));
    }
  });

  return {
    access,
    reloadAccess: () => setRequest({ shouldPrompt: false }),
    requestAccess: () => setRequest({ shouldPrompt: true }),
  };
}
