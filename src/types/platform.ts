import type { DateOnly } from "./board";
import type { Point, Size } from "./geometry";

/** A temporary file from the camera or the picker. A dimension is 0 when it is unknown. */
export interface PhotoFile extends Size {
  uri: string;
}

export type PickResult =
  { status: "picked"; photo: PhotoFile } | { status: "cancelled" } | { status: "denied" };

export interface PhotoPicker {
  pickPhoto(): Promise<PickResult>;
  /**
   * Reads a picked or photographed file as bytes that `ImageProcessor` decodes, and deletes the
   * temporary copies. Rejects with `PhotoError` or `StorageFullError`.
   */
  readPhoto(photo: PhotoFile): Promise<Uint8Array>;
}

export type PermissionStatus = "undetermined" | "granted" | "denied";

export interface ReminderList {
  id: string;
  name: string;
  color: string;
}

export interface ReminderDraft {
  title: string;
  notes: string;
  dueDate: DateOnly | null;
}

export interface ReminderStore {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  listWritableLists(): Promise<ReminderList[]>;
  /** Resolves to the id of the new reminder. */
  createReminder(listId: string, draft: ReminderDraft): Promise<string>;
}

export interface Clipboard {
  copyText(text: string): Promise<void>;
}

export interface SharedFile {
  fileName: string;
  mimeType: "text/markdown" | "text/plain";
  text: string;
}

export interface ShareSheet {
  /** `anchor` is the window rectangle that the iPad popover points at. Also resolves on cancel. */
  shareFile(file: SharedFile, anchor: Point & Size): Promise<void>;
}

export interface SystemSettings {
  openSettings(): Promise<void>;
}
