import { PhotoError, type ImageProcessor } from "../types";
import { assertPhotoIsDecodable } from "./assertPhotoIsDecodable";
import type { ImageOperations, OperationCall, OperationName } from "./imageOperations";

/** Delivers a call to `runOperation` on the thread that has Skia, and resolves to its result. */
export type SendOperationCall = (call: OperationCall) => Promise<unknown>;

export function createSkiaImageProcessor(sendCall: SendOperationCall): ImageProcessor {
  function createMethod<Name extends OperationName>(name: Name) {
    return (...parameters: Parameters<ImageOperations[Name]>) =>
      sendCall({ name, parameters }) as Promise<ReturnType<ImageOperations[Name]>>;
  }

  const decodeImage = createMethod("decodeImage");

  return {
    // Every `PhotoError` is thrown on this thread, because a copied error loses its class.
    async decodeImage(bytes) {
      assertPhotoIsDecodable(bytes);
      // On the device, Skia reads a view's whole buffer.
      const isWholeBuffer = bytes.byteLength === bytes.buffer.byteLength;
      const image = await decodeImage(isWholeBuffer ? bytes : new Uint8Array(bytes));
      if (!image) {
        throw new PhotoError("unreadable", "image data is corrupt");
      }
      return image;
    },
    resizeImage: createMethod("resizeImage"),
    detectSurface: createMethod("detectSurface"),
    correctImage: createMethod("correctImage"),
    readRegions: createMethod("readRegions"),
    encodeJpeg: createMethod("encodeJpeg"),
    releaseImage: createMethod("releaseImage"),
  };
}
