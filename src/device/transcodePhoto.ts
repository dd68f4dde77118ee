import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

import { MAX_IMAGE_SIDE_PX } from "../imaging/limits";
import { limitSize } from "../imaging/size";
import type { PhotoFile } from "../types";

/** High, because import encodes the result once more. */
const JPEG_QUALITY = 0.98;

/** A HEIF file names each auxiliary plane in its metadata, which precedes the pixel data. */
const HEIF_METADATA_BYTE_COUNT = 16 * 1024;
const HEIF_ALPHA_PLANE_PATTERN = /urn:mpeg:(hevc:2015:auxid:1|mpegB:cicp:systems:auxiliary:alpha)/;

/** PNG keeps transparency but takes seconds for a camera photo, so opaque HEIC becomes JPEG. */
export function selectSaveFormat(formatName: string | undefined, bytes: Uint8Array): SaveFormat {
  const metadata = String.fromCharCode(...bytes.subarray(0, HEIF_METADATA_BYTE_COUNT));
  const isOpaqueHeic = formatName === "HEIC" && !HEIF_ALPHA_PLANE_PATTERN.test(metadata);
  return isOpaqueHeic ? SaveFormat.JPEG : SaveFormat.PNG;
}

/**
 * Decodes `photo` with the system's codecs and returns it upright, without metadata and at most
 * `MAX_IMAGE_SIDE_PX` long. The intermediate file stays in expo-image-manipulator's cache.
 */
export async function transcodePhoto(photo: PhotoFile, format: SaveFormat): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(photo.uri);
  try {
    // The picker reports upright dimensions. Giving only the width keeps the aspect ratio.
    const { width } = limitSize(photo, MAX_IMAGE_SIDE_PX);
    if (width < photo.width) {
      context.resize({ width });
    }
    const image = await context.renderAsync();
    const saveResult = image.saveAsync({ format, compress: JPEG_QUALITY });
    const { uri } = await saveResult.finally(() => image.release());
    return await new File(uri).bytes();
  } finally {
    context.release();
  }
}
