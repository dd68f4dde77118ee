import { randomUUID } from "expo-crypto";

import { clipboard } from "../src/device/clipboard";
import { openDatabase } from "../src/device/openDatabase";
import { createSqliteRepository } from "../src/storage/createSqliteRepository";
import type { Services } from "../src/types";
import { createFakeReminderStore } from "../test/fakes/createFakeReminderStore";
import { createBrowserImageStore } from "./createBrowserImageStore";
import { createPreviewImageProcessor } from "./createPreviewImageProcessor";
import { createPreviewPhotoPicker } from "./createPreviewPhotoPicker";
import { createPreviewTextRecognizer } from "./createPreviewTextRecognizer";
import { downloadShareSheet } from "./downloadShareSheet";

export function createPreviewServices(): Services {
  const imageProcessor = createPreviewImageProcessor();
  return {
    repository: createSqliteRepository(openDatabase),
    imageStore: createBrowserImageStore(),
    imageProcessor,
    textRecognizer: createPreviewTextRecognizer(imageProcessor),
    photoPicker: createPreviewPhotoPicker(),
    reminderStore: createFakeReminderStore(),
    clipboard,
    shareSheet: downloadShareSheet,
    systemSettings: { openSettings: async () => window.alert("A device opens its Settings here.") },
    createId: randomUUID,
  };
}
