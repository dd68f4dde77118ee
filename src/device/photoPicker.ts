import { File } from "expo-file-system";
import { launchImageLibraryAsync } from "expo-image-picker";
import { Platform } from "react-native";

import { findImageFormat } from "../imaging/imageFormats";
import { assertPhotoSizeWithinLimit } from "../imaging/limits";
import { PhotoError, type PhotoFile, type PhotoPicker, StorageFullError } from "../types";
import { clearPhotoCaches } from "./caches";
import { isDiskFull } from "./diskSpace";
import { selectSaveFormat, transcodePhoto } from "./transcodePhoto";

const PERMISSION_DENIED_CODE = "ERR_USER_REJECTED_PERMISSIONS";

/** UIKit dismisses a sheet in about half a second. */
const IOS_PICKER_DISMISSAL_MS = 600;

/**
 * On iOS the result arrives while the picker is still closing, and expo-image-picker has no event
 * for the end. UIKit drops a modal presented in that time, such as the sheet for a failed import.
 */
async function waitForPickerDismissal(): Promise<void> {
  if (Platform.OS === "ios") {
    await new Promise((resolve) => setTimeout(resolve, IOS_PICKER_DISMISSAL_MS));
  }
}

function isPermissionDenied(error: unknown): boolean {
  return error instanceof Error && "code" in error && error.code === PERMISSION_DENIED_CODE;
}

/** The picker and the transcoder both write to the cache, so a full disk can be the cause. */
function toImportError(error: unknown): Error {
  if (error instanceof PhotoError) {
    return error;
  }
  return isDiskFull(error)
    ? new StorageFullError(`no space to copy the photo: ${String(error)}`)
    : new PhotoError("unreadable", `cannot read the photo: ${String(error)}`);
}

/**
 * Skia's own formats pass through unchanged, so that the shared decoder applies EXIF orientation
 * and names each fault. So does a file that the system cannot measure, and hence cannot decode.
 */
async function readDecodableBytes(photo: PhotoFile): Promise<Uint8Array> {
  assertPhotoSizeWithinLimit(photo);
  const bytes = await new File(photo.uri).bytes();
  if (bytes.length === 0) {
    throw new PhotoError("empty", "file is empty");
  }
  // The content decides, because the picker can give a HEIC file a JPEG name.
  const format = findImageFormat(bytes);
  const hasSkiaCodec = Boolean(format?.readHeader);
  if (hasSkiaCodec || photo.width === 0) {
    return bytes;
  }
  return transcodePhoto(photo, selectSaveFormat(format?.name, bytes));
}

export const photoPicker: PhotoPicker = {
  async pickPhoto() {
    try {
      // At quality 1, both platforms copy the file to the cache without decoding it.
      const { assets } = await launchImageLibraryAsync({ mediaTypes: "images", quality: 1 });
      const asset = assets?.[0];
      if (!asset) {
        return { status: "cancelled" };
      }
      // Android reports -1 for a dimension that it cannot read.
      const size = { width: Math.max(0, asset.width), height: Math.max(0, asset.height) };
      return { status: "picked", photo: { uri: asset.uri, ...size } };
    } catch (error) {
      if (isPermissionDenied(error)) {
        return { status: "denied" };
      }
      const importError = toImportError(error);
      clearPhotoCaches();
      throw importError;
    } finally {
      await waitForPickerDismissal();
    }
  },

  async readPhoto(photo) {
    try {
      return await readDecodableBytes(photo);
    } catch (error) {
      throw toImportError(error);
    } finally {
      // `photo.uri` itself is never deleted, as it can be the user's own file.
      clearPhotoCaches();
    }
  },
};
