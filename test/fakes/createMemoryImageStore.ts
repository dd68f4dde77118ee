import type { ImageStore } from "../../src/types";

export interface MemoryImageStore extends ImageStore {
  /** The stored bytes by path. */
  files: Map<string, Uint8Array>;
  /** Stands for the copies that the camera, the picker and exports leave behind. */
  cacheFiles: Map<string, Uint8Array>;
}

export function createMemoryImageStore(): MemoryImageStore {
  const files = new Map<string, Uint8Array>();
  const cacheFiles = new Map<string, Uint8Array>();

  return {
    files,
    cacheFiles,
    async writeImage(path, bytes) {
      files.set(path, bytes.slice());
    },
    async readImage(path) {
      const bytes = files.get(path);
      if (bytes === undefined) {
        throw new Error(`path must name a stored image; received ${path}`);
      }
      return bytes.slice();
    },
    async getImageUri(path) {
      return files.has(path) ? `memory:///${path}` : null;
    },
    async deleteImages(paths) {
      paths.forEach((path) => files.delete(path));
    },
    async listImages() {
      return [...files.keys()];
    },
    async getByteCount() {
      return [...files.values()].reduce((total, bytes) => total + bytes.byteLength, 0);
    },
    async clearCaches() {
      cacheFiles.clear();
    },
  };
}
