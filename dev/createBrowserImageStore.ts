import { StorageFullError } from "../src/types";
import type { ImageStore } from "../src/types";

const DATABASE_NAME = "dryline-images";
const STORE_NAME = "images";

function openImageDatabase(): Promise<IDBDatabase> {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open(DATABASE_NAME);
    request.onupgradeneeded = () =>
      request.result.createObjectStore(STORE_NAME, { keyPath: "path" });
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

interface ImageRecord {
  path: string;
  blob: Blob;
}

/** Keeps the preview's images in IndexedDB, so that they survive a reload. */
export function createBrowserImageStore(): ImageStore {
  const databasePromise = openImageDatabase();
  const objectUrls = new Map<string, string>();

  /** Resolves to the value of `task` once its transaction has committed. */
  async function runTransaction<Result>(
    mode: IDBTransactionMode,
    task: (store: IDBObjectStore) => Result,
  ): Promise<Result> {
    const transaction = (await databasePromise).transaction(STORE_NAME, mode);
    const result = task(transaction.objectStore(STORE_NAME));
    return new Promise((resolve, reject) => {
      transaction.oncomplete = () => resolve(result);
      transaction.onabort = () => {
        const { error } = transaction;
        reject(error?.name === "QuotaExceededError" ? new StorageFullError(error.message) : error);
      };
    });
  }

  async function readBlob(path: string): Promise<Blob | undefined> {
    const request = await runTransaction("readonly", (store) => store.get(path));
    return (request.result as ImageRecord | undefined)?.blob;
  }

  function revokeObjectUrl(path: string) {
    URL.revokeObjectURL(objectUrls.get(path) ?? "");
    objectUrls.delete(path);
  }

  return {
    async writeImage(path, bytes) {
      const record: ImageRecord = { path, blob: new Blob([bytes.slice()], { type: "image/jpeg" }) };
      await runTransaction("readwrite", (store) => store.put(record));
      revokeObjectUrl(path);
    },
    async readImage(path) {
      const blob = await readBlob(path);
      if (blob === undefined) {
        throw new Error(`path must name a stored image; received ${path}`);
      }
      return new Uint8Array(await blob.arrayBuffer());
    },
    async getImageUri(path) {
      const blob = await readBlob(path);
      if (blob === undefined) {
        return null;
      }
      const objectUrl = objectUrls.get(path) ?? URL.createObjectURL(blob);
      objectUrls.set(path, objectUrl);
      return objectUrl;
    },
    async deleteImages(paths) {
      await runTransaction("readwrite", (store) => paths.forEach((path) => store.delete(path)));
      paths.forEach(revokeObjectUrl);
    },
    async listImages() {
      const request = await runTransaction("readonly", (store) => store.getAllKeys());
      return request.result as string[];
    },
    async getByteCount() {
      const request = await runTransaction("readonly", (store) => store.getAll());
      const records = request.result as ImageRecord[];
      return records.reduce((total, { blob }) => total + blob.size, 0);
    },
    // The browser's picker, camera and share stand-ins leave no files behind.
    async clearCaches() {},
  };
}
