import { readFileSync } from "node:fs";

import { File, Paths } from "expo-file-system";

import {
  createFile,
  failNextWrite,
  listFilePaths,
  resetFileSystem,
  setAvailableDiskSpace,
} from "../../../test/support/deviceFileSystem";
import { StorageFullError } from "../../types";
import { imageStore } from "../imageStore";

const BYTES = Uint8Array.of(1, 2, 3, 4);

function truncateNextWrite() {
  const write = File.prototype.write;
  jest.spyOn(File.prototype, "write").mockImplementationOnce(function (bytes) {
    write.call(this, bytes.slice(0, 2));
  });
}

beforeEach(resetFileSystem);
afterEach(() => jest.restoreAllMocks());

it("reads back the bytes that it wrote", async () => {
  await imageStore.writeImage("a.jpg", BYTES);

  expect(await imageStore.readImage("a.jpg")).toEqual(BYTES);
});

it("writes into a directory that the iOS module excludes from backup", async () => {
  await imageStore.writeImage("a.jpg", BYTES);

  const [directory] = Paths.document.list();
  const swiftPath = "modules/backup-exclusion/ios/BackupExclusionSubscriber.swift";
  expect(readFileSync(swiftPath, "utf8")).toContain(`"${directory.name}"`);
});

it("replaces an image of the same path", async () => {
  await imageStore.writeImage("a.jpg", BYTES);
  await imageStore.writeImage("a.jpg", Uint8Array.of(9));

  expect(await imageStore.readImage("a.jpg")).toEqual(Uint8Array.of(9));
});

it("resolves a path against the current document directory", async () => {
  await imageStore.writeImage("a.jpg", BYTES);

  expect(await imageStore.getImageUri("a.jpg")).toBe(`${Paths.document.uri}Images/a.jpg`);
});

it("has no URI for a missing image", async () => {
  expect(await imageStore.getImageUri("missing.jpg")).toBeNull();
});

it("lists nothing before the first write", async () => {
  expect(await imageStore.listImages()).toEqual([]);
});

it("lists images but not the database", async () => {
  createFile(Paths.document, "SQLite/dryline.db", "rows");
  await imageStore.writeImage("a.jpg", BYTES);

  expect(await imageStore.listImages()).toEqual(["a.jpg"]);
});

it("counts no bytes before the first write", async () => {
  expect(await imageStore.getByteCount()).toBe(0);
});

it("counts the bytes of images but not of the database", async () => {
  createFile(Paths.document, "SQLite/dryline.db", "rows");
  await imageStore.writeImage("a.jpg", BYTES);
  await imageStore.writeImage("b.jpg", BYTES);

  expect(await imageStore.getByteCount()).toBe(8);
});

it("deletes the given images and ignores missing ones", async () => {
  await imageStore.writeImage("a.jpg", BYTES);
  await imageStore.writeImage("b.jpg", BYTES);

  await imageStore.deleteImages(["missing.jpg", "a.jpg"]);

  expect(listFilePaths(Paths.document)).toEqual(["Images/b.jpg"]);
});

it("clears photo and export caches but keeps the cached models", async () => {
  for (const name of ["Camera", "ImagePicker", "ImageManipulator", "Exports"]) {
    createFile(Paths.cache, `${name}/copy`, BYTES);
  }
  createFile(Paths.cache, "ExponentAsset-1.onnx", BYTES);

  await imageStore.clearCaches();

  expect(listFilePaths(Paths.cache)).toEqual(["ExponentAsset-1.onnx"]);
});

describe("when a write fails", () => {
  it("recognizes a full disk from Android's errno", async () => {
    failNextWrite("write failed: ENOSPC (No space left on device)");

    await expect(imageStore.writeImage("a.jpg", BYTES)).rejects.toThrow(StorageFullError);
  });

  it("recognizes a full disk behind a localized iOS message", async () => {
    setAvailableDiskSpace(0);
    failNextWrite("未能存储该文件，因为宗卷空间不足。");

    await expect(imageStore.writeImage("a.jpg", BYTES)).rejects.toThrow(StorageFullError);
  });

  it("treats a short write as a full disk", async () => {
    truncateNextWrite();

    await expect(imageStore.writeImage("a.jpg", BYTES)).rejects.toThrow(StorageFullError);
  });

  it("passes on an error that has another cause", async () => {
    failNextWrite("EIO");

    await expect(imageStore.writeImage("a.jpg", BYTES)).rejects.toThrow("EIO");
  });

  it("leaves no partial file", async () => {
    truncateNextWrite();

    await expect(imageStore.writeImage("a.jpg", BYTES)).rejects.toThrow();

    expect(listFilePaths(Paths.document)).toEqual([]);
  });

  it("keeps the previous content", async () => {
    await imageStore.writeImage("a.jpg", BYTES);
    truncateNextWrite();

    await expect(imageStore.writeImage("a.jpg", Uint8Array.of(9, 9, 9))).rejects.toThrow();

    expect(await imageStore.readImage("a.jpg")).toEqual(BYTES);
  });
});
