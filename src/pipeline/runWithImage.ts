import type { ImageHandle, ImageProcessor } from "../types";

/** Passes the image to `run`, and releases it when `run` ends, also by an error. */
export async function runWithImage<Result>(
  imageProcessor: ImageProcessor,
  imagePromise: Promise<ImageHandle>,
  run: (image: ImageHandle) => Promise<Result>,
): Promise<Result> {
  const image = await imagePromise;
  try {
    return await run(image);
  } finally {
    await imageProcessor.releaseImage(image);
  }
}
