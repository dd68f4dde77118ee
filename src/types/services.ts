import type { ImageProcessor } from "./imaging";
import type { Clipboard, PhotoPicker, ReminderStore, ShareSheet, SystemSettings } from "./platform";
import type { TextRecognizer } from "./recognition";
import type { DataRepository, ImageStore } from "./storage";

/** Everything that the app needs from its platform. An entry point passes it to `App`. */
export interface Services {
  repository: DataRepository;
  imageStore: ImageStore;
  imageProcessor: ImageProcessor;
  textRecognizer: TextRecognizer;
  photoPicker: PhotoPicker;
  /** Null on Android, which has no system reminders. */
  reminderStore: ReminderStore | null;
  clipboard: Clipboard;
  shareSheet: ShareSheet;
  systemSettings: SystemSettings;
  /** Returns a new UUID. */
  createId: () => string;
}
