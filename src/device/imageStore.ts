import { Directory, File, Paths } from "expo-file-system";

import type { ImageStore } from "../types";
import { clearExportCache, clearPhotoCaches } from "./caches";
import { writeFileAtomically } from "./writeFileAtomically";

/** modules/backup-exclusion excludes the directory of this name from iOS backups. */
const IMAGE_DIRECTORY_NAME = "Images";

/** iOS moves the document directory on an app update, so stored paths are relative to this. */
function getImageDirectory(): Directory {
  return new Directory(Paths.document, IMAGE_DIRECTORY_NAME);
}

function getImageFile(path: string): File {
  return new File(getImageDirectory(), path);
}

export const imageStore: ImageStore = {
  async writeImage(path, bytes) {
    writeFileAtomically(getImageDirectory(), path, bytes);
  },

  async readImage(path) {
    return getImageFile(path).bytes();
  },

  async getImageUri(path) {
    const file = getImageFile(path);
    return file.exists ? file.uri : null;
  },

  async deleteImages(paths) {
    for (const file of paths.map(getImageFile)) {
      if (file.exists) {
        file.delete();
      }
    }
  },

  async listImages() {
    const directory = getImageDirectory();
    // `list` would create a native object and parse a URL for each file.
    return directory.exists ? (directory.info().files ?? []) : [];
  },

  async getByteCount() {
    const directory = getImageDirectory();
    return directory.exists ? (directory.size ?? 0) : 0;
  },

  async clearCaches() {
    clearPhotoCaches();
    clearExportCache();
  },
};
