import { loadSkia } from "../../dev/loadSkia";
import { createSkiaImageProcessor } from "../../src/imaging/createSkiaImageProcessor";
import { createImageOperations, runOperation } from "../../src/imaging/imageOperations";
import type { ImageProcessor } from "../../src/types";

/** Runs the image routines on CanvasKit, on the calling thread. */
export async function createNodeImageProcessor(): Promise<ImageProcessor> {
  const operations = createImageOperations(await loadSkia());
  return createSkiaImageProcessor(async (call) => runOperation(operations, call));
}
