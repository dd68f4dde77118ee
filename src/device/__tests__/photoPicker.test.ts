import { Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";
import { Platform } from "react-native";

import {
  createFile,
  listFilePaths,
  resetFileSystem,
  setAvailableDiskSpace,
} from "../../../test/support/deviceFileSystem";
import { StorageFullError } from "../../types";
import { photoPicker } from "../photoPicker";

jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
}));

const toBytes = (latin1Text) => Uint8Array.from(Buffer.from(latin1Text, "latin1"));

const JPEG = toBytes("\xff\xd8\xff\xe1 Exif");
const PNG = toBytes("\x89PNG\r\n\x1a\n");
const HEIC = toBytes("\0\0\0\x18ftypheic meta");
const TIFF = toBytes("II*\0 directory");
const TRANSCODED = toBytes("transcoded");

let image;
let context;

function createPhoto(bytes, size = { width: 4032, height: 3024 }) {
  return { uri: createFile(Paths.cache, "ImagePicker/photo.jpeg", bytes).uri, ...size };
}

beforeEach(() => {
  resetFileSystem();
  image = {
    saveAsync: jest.fn(async () => createFile(Paths.cache, "ImageManipulator/out", TRANSCODED)),
    release: jest.fn(),
  };
  context = { resize: jest.fn(), renderAsync: jest.fn(async () => image), release: jest.fn() };
  ImageManipulator.manipulate.mockReset().mockReturnValue(context);
});
afterEach(() => jest.restoreAllMocks());

describe("pickPhoto", () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  function pickPhoto() {
    void jest.runAllTimersAsync();
    return photoPicker.pickPhoto();
  }

  it("waits for the picker to close on iOS only", async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
    const onSettled = jest.fn();

    void photoPicker.pickPhoto().then(onSettled);
    await jest.advanceTimersByTimeAsync(500);

    expect(onSettled).toHaveBeenCalledTimes(Platform.OS === "ios" ? 0 : 1);
  });

  it("returns the picked file and its size", async () => {
    const photo = { uri: "file:///photo.heic", width: 3024, height: 4032 };
    launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [photo] });

    expect(await pickPhoto()).toEqual({ status: "picked", photo });
  });

  it("reports Android's unknown dimensions as 0", async () => {
    const asset = { uri: "file:///photo.jpeg", width: -1, height: -1 };
    launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [asset] });

    expect(await pickPhoto()).toMatchObject({ photo: { width: 0, height: 0 } });
  });

  it("reports a cancellation", async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await pickPhoto()).toEqual({ status: "cancelled" });
  });

  it("reports a denial", async () => {
    const error = Object.assign(new Error("rejected"), { code: "ERR_USER_REJECTED_PERMISSIONS" });
    launchImageLibraryAsync.mockRejectedValue(error);

    expect(await pickPhoto()).toEqual({ status: "denied" });
  });

  it("names a photo that the system cannot load as unreadable", async () => {
    launchImageLibraryAsync.mockRejectedValue(new Error("Failed to read picked image"));

    await expect(pickPhoto()).rejects.toMatchObject({ reason: "unreadable" });
  });

  it("names a full disk when the system cannot copy the photo", async () => {
    setAvailableDiskSpace(0);
    launchImageLibraryAsync.mockRejectedValue(new Error("Failed to write data to a file"));

    await expect(pickPhoto()).rejects.toThrow(StorageFullError);
  });
});

describe("readPhoto", () => {
  it.each([
    ["JPEG", JPEG],
    ["PNG", PNG],
  ])("returns %s unchanged, so that only the decoder applies EXIF", async (_name, bytes) => {
    expect(await photoPicker.readPhoto(createPhoto(bytes))).toEqual(bytes);
  });

  it("transcodes HEIC that has a JPEG name", async () => {
    expect(await photoPicker.readPhoto(createPhoto(HEIC))).toEqual(TRANSCODED);
  });

  it.each([
    ["opaque HEIC", "jpeg", HEIC],
    ["HEIC with a depth plane", "jpeg", toBytes("\0\0\0\x18ftypheic urn:mpeg:hevc:2015:auxid:2")],
    ["HEIC with an alpha plane", "png", toBytes("\0\0\0\x18ftypheic urn:mpeg:hevc:2015:auxid:1")],
    ["TIFF", "png", TIFF],
  ])("saves %s as %s", async (_name, format, bytes) => {
    await photoPicker.readPhoto(createPhoto(bytes));

    expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format }));
  });

  it("downscales a transcoded photo to a long side of 4096 px", async () => {
    await photoPicker.readPhoto(createPhoto(HEIC, { width: 6048, height: 8064 }));

    expect(context.resize).toHaveBeenCalledWith({ width: 3072 });
  });

  it("does not resample a transcoded photo that is within the limit", async () => {
    await photoPicker.readPhoto(createPhoto(HEIC));

    expect(context.resize).not.toHaveBeenCalled();
  });

  it("refuses a photo above 120 megapixels before decoding it", async () => {
    const photo = createPhoto(HEIC, { width: 16320, height: 12240 });

    await expect(photoPicker.readPhoto(photo)).rejects.toMatchObject({ reason: "tooLarge" });
    expect(ImageManipulator.manipulate).not.toHaveBeenCalled();
  });

  it("does not transcode a file whose size the system cannot read", async () => {
    expect(await photoPicker.readPhoto(createPhoto(TIFF, { width: 0, height: 0 }))).toEqual(TIFF);
  });

  it("refuses an empty file", async () => {
    const photo = createPhoto(new Uint8Array());

    await expect(photoPicker.readPhoto(photo)).rejects.toMatchObject({ reason: "empty" });
  });

  it("names a missing file as unreadable", async () => {
    const photo = { uri: `${Paths.cache.uri}Camera/missing.jpg`, width: 40, height: 30 };

    await expect(photoPicker.readPhoto(photo)).rejects.toMatchObject({ reason: "unreadable" });
  });

  it("names a full disk when the transcoded file cannot be saved", async () => {
    image.saveAsync.mockRejectedValue(new Error("write failed: ENOSPC"));

    await expect(photoPicker.readPhoto(createPhoto(HEIC))).rejects.toThrow(StorageFullError);
  });

  it("releases the native bitmaps when saving fails", async () => {
    image.saveAsync.mockRejectedValue(new Error("Cannot create image data"));

    await expect(photoPicker.readPhoto(createPhoto(HEIC))).rejects.toThrow();

    expect(image.release).toHaveBeenCalled();
    expect(context.release).toHaveBeenCalled();
  });

  it("leaves no copy in the cache", async () => {
    createFile(Paths.cache, "Camera/earlier.jpg", JPEG);

    await photoPicker.readPhoto(createPhoto(HEIC));

    expect(listFilePaths(Paths.cache)).toEqual([]);
  });

  it("leaves no copy in the cache after a failure", async () => {
    context.renderAsync.mockRejectedValue(new Error("Loading bitmap failed"));

    await expect(photoPicker.readPhoto(createPhoto(HEIC))).rejects.toThrow();

    expect(listFilePaths(Paths.cache)).toEqual([]);
  });

  it("never deletes a file outside the photo caches", async () => {
    const userFile = createFile(Paths.document, "DCIM/photo.jpg", JPEG);

    await photoPicker.readPhoto({ uri: userFile.uri, width: 40, height: 30 });

    expect(userFile.exists).toBe(true);
  });
});
