import { StorageFullError } from "../../types";

/** Selects the message that the user sees after a failed write. */
export type WriteFailure = "storageFull" | "unknown";

export function getWriteFailure(error: unknown): WriteFailure {
  return error instanceof StorageFullError ? "storageFull" : "unknown";
}
