"worklet";

// The synchronous half of an `ImageProcessor`. It runs where Skia does (a worklet runtime, a web
// worker or Node) and keeps the images there, so only handles and byte arrays cross threads.

import type { SkImage } from "@shopify/react-native-skia";

import type { Correction, ImageHandle, ImageRegion } from "../types";
import { correctImage } from "./skia/correctImage";
import { decodeImage } from "./skia/decodeImage";
import { getImageSize, getWholeImageRegion, readRegion, resizeImage } from "./skia/rendering";
import { FORMAT_JPEG, type SkiaApi } from "./skia/skiaTypes";
import { DETECTION_SIDE_PX, findSurface } from "./surface/findSurface";

const JPEG_QUALITY = 90;

export function createImageOperations(skia: SkiaApi) {
  const imagesById = new Map<number, SkImage>();
  let nextId = 1;

  const addImage = (image: SkImage): ImageHandle => {
    const id = nextId++;
    imagesById.set(id, image);
    return { id, ...getImageSize(image) };
  };

  const getImage = (handle: ImageHandle): SkImage => {
    const image = imagesById.get(handle.id);
    if (!image) {
      throw new Error(`image with id ${handle.id} is released or unknown`);
    }
    return image;
  };

  return {
    decodeImage: (bytes: Uint8Array) => {
      const image = decodeImage(skia, bytes);
      return image ? addImage(image) : null;
    },
    resizeImage: (handle: ImageHandle, maxSidePx: number) =>
      addImage(resizeImage(skia, getImage(handle), maxSidePx)),
    detectSurface: (handle: ImageHandle) => {
      const image = getImage(handle);
      return findSurface(readRegion(skia, image, getWholeImageRegion(image, DETECTION_SIDE_PX)));
    },
    correctImage: (handle: ImageHandle, correction: Correction) =>
      addImage(correctImage(skia, getImage(handle), correction)),
    readRegions: (handle: ImageHandle, regions: ImageRegion[]) =>
      regions.map((region) => readRegion(skia, getImage(handle), region)),
    encodeJpeg: (handle: ImageHandle) => getImage(handle).encodeToBytes(FORMAT_JPEG, JPEG_QUALITY),
    releaseImage: (handle: ImageHandle) => {
      imagesById.get(handle.id)?.dispose();
      imagesById.delete(handle.id);
    },
  };
}

export type ImageOperations = ReturnType<typeof createImageOperations>;

export type OperationName = keyof ImageOperations;

export interface OperationCall<Name extends OperationName = OperationName> {
  name: Name;
  parameters: Parameters<ImageOperations[Name]>;
}

export function runOperation(operations: ImageOperations, call: OperationCall): unknown {
  return Reflect.apply(operations[call.name], undefined, call.parameters);
}
