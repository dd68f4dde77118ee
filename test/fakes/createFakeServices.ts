import type { Services, SharedFile } from "../../src/types";
import { createFakeImageProcessor } from "./createFakeImageProcessor";
import { createFakeReminderStore } from "./createFakeReminderStore";
import { createFixedTokenRecognizer } from "./createFixedTokenRecognizer";
import { createMemoryImageStore } from "./createMemoryImageStore";
import { createMemoryRepository } from "./createMemoryRepository";

/** In-memory services. `copiedTexts` and `sharedFiles` record what left the app. */
export function createFakeServices(overrides: Partial<Services> = {}) {
  const copiedTexts: string[] = [];
  const sharedFiles: SharedFile[] = [];
  let idCount = 0;

  const services: Services = {
    repository: createMemoryRepository(),
    imageStore: createMemoryImageStore(),
    imageProcessor: createFakeImageProcessor(),
    textRecognizer: createFixedTokenRecognizer(),
    photoPicker: {
      pickPhoto: async () => ({
        status: "picked",
        photo: { uri: "photo.jpg", width: 0, height: 0 },
      }),
      readPhoto: async () => Uint8Array.of(1),
    },
    reminderStore: createFakeReminderStore(),
    clipboard: { copyText: async (text) => void copiedTexts.push(text) },
    shareSheet: { shareFile: async (file) => void sharedFiles.push(file) },
    systemSettings: { openSettings: async () => undefined },
    createId: () => `id-${++idCount}`,
    ...overrides,
  };
  return { ...services, copiedTexts, sharedFiles };
}
