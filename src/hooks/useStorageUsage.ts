import { useCallback, useEffect, useState } from "react";

import { readStorageUsage } from "../store/settings/storageUsage";
import type { StorageUsage } from "../store/settings/storageUsage";
import { useAppDispatch } from "./useStore";

export type StorageUsageState =
  { status: "loading" } | { status: "failed" } | { status: "loaded"; usage: StorageUsage };

export function useStorageUsage() {
  const dispatch = useAppDispatch();
  const [usageState, setUsageState] = useState<StorageUsageState>({ status: "loading" });

  const reloadUsage = useCallback(() => {
    dispatch(readStorageUsage()).then(
      (usage) => setUsageState({ status: "loaded", usage }),
      () => setUsageState({ status: "failed" }),
    );
  }, [dispatch]);
  useEffect(reloadUsage, [reloadUsage]);

  return { usageState, reloadUsage };
}
