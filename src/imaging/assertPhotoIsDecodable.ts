import { PhotoError } from "../types";
import { findImageFormat, type ImageHeader } from "./imageFormats";
import { assertPhotoSizeWithinLimit } from "./limits";

const CUT_OFF_HEADER: ImageHeader = { width: 0, height: 0, isComplete: false };

function readHeaderWithinBounds(
  bytes: Uint8Array,
  readHeader: (view: DataView) => ImageHeader,
): ImageHeader {
  try {
    return readHeader(new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength));
  } catch (error) {
    if (error instanceof RangeError) {
      return CUT_OFF_HEADER;
    }
    throw error;
  }
}

/** Throws a `PhotoError` for each fault that shows without decoding a pixel. */
export function assertPhotoIsDecodable(bytes: Uint8Array): void {
  if (bytes.length === 0) {
    throw new PhotoError("empty", "file is empty");
  }
  const format = findImageFormat(bytes);
  if (!format) {
    throw new PhotoError("notAnImage", "file is not an image");
  }
  if (!format.readHeader) {
    throw new PhotoError("unsupportedFormat", `image format ${format.name} is not supported`);
  }
  const header = readHeaderWithinBounds(bytes, format.readHeader);
  assertPhotoSizeWithinLimit(header);
  if (!header.isComplete) {
    throw new PhotoError("truncated", `${format.name} file is truncated at ${bytes.length} bytes`);
  }
}
