import { FULL_FRAME } from "../../src/imaging/quadrilateral";
import type { ImageHandle, ImageProcessor, Size } from "../../src/types";

export interface FakeImageProcessor extends ImageProcessor {
  /** The ids of the handles that have not been released. */
  liveImageIds: Set<number>;
}

const PHOTO_SIZE = { width: 1600, height: 1200 };

/** Tracks handles and holds no pixels. */
export function createFakeImageProcessor(): FakeImageProcessor {
  const liveImageIds = new Set<number>();
  let lastImageId = 0;

  function createHandle({ width, height }: Size): ImageHandle {
    lastImageId += 1;
    liveImageIds.add(lastImageId);
    return { id: lastImageId, width, height };
  }

  return {
    liveImageIds,
    decodeImage: async () => createHandle(PHOTO_SIZE),
    resizeImage: async (image) => createHandle(image),
    correctImage: async (image) => createHandle(image),
    detectSurface: async () => ({ corners: FULL_FRAME, isLight: true }),
    readRegions: async (_image, regions) =>
      regions.map(({ outputSize }) => ({
        ...outputSize,
        data: new Uint8Array(outputSize.width * outputSize.height * 4),
      })),
    encodeJpeg: async (image) => Uint8Array.of(image.id),
    releaseImage: async (image) => {
      liveImageIds.delete(image.id);
    },
  };
}
