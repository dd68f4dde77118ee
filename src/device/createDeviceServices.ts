import { randomUUID } from "expo-crypto";

import { createSqliteRepository } from "../storage/createSqliteRepository";
import type { Services } from "../types";
import { clipboard } from "./clipboard";
import { createImageProcessor } from "./createImageProcessor";
import { createReminderStore } from "./createReminderStore";
import { createTextRecognizer } from "./createTextRecognizer";
import { isDiskFull } from "./diskSpace";
import { imageStore } from "./imageStore";
import { openDatabase } from "./openDatabase";
import { photoPicker } from "./photoPicker";
import { shareSheet } from "./shareSheet";
import { systemSettings } from "./systemSettings";

export function createDeviceServices(): Services {
  const imageProcessor = createImageProcessor();
  return {
    repository: createSqliteRepository(openDatabase, isDiskFull),
    imageStore,
    imageProcessor,
    textRecognizer: createTextRecognizer(imageProcessor),
    photoPicker,
    reminderStore: createReminderStore(),
    clipboard,
    shareSheet,
    systemSettings,
    createId: randomUUID,
  };
}
