import type { Correction } from "./capture";
import type { Quadrilateral, Size } from "./geometry";

/** A decoded image that an `ImageProcessor` holds until `releaseImage`. */
export interface ImageHandle extends Size {
  id: number;
}

/** RGBA, 8 bits a channel, row by row. `data` owns its whole buffer. */
export interface Pixels extends Size {
  data: Uint8Array;
}

export interface ImageRegion {
  /** In pixels of the source image. The first corner maps to the top left of the output. */
  corners: Quadrilateral;
  outputSize: Size;
}

export interface SurfaceDetection {
  /** Normalized to 0–1. The full frame when detection is unsure. */
  corners: Quadrilateral;
  isLight: boolean;
}

/** Runs image routines off the JavaScript thread. */
export interface ImageProcessor {
  /** Applies EXIF orientation, flattens transparency and downscales. Rejects with `PhotoError`. */
  decodeImage(bytes: Uint8Array): Promise<ImageHandle>;
  /** Returns a copy whose long side is at most `maxSidePx`. */
  resizeImage(image: ImageHandle, maxSidePx: number): Promise<ImageHandle>;
  detectSurface(image: ImageHandle): Promise<SurfaceDetection>;
  correctImage(image: ImageHandle, correction: Correction): Promise<ImageHandle>;
  /** Resamples each region to a rectangle, without aliasing. */
  readRegions(image: ImageHandle, regions: ImageRegion[]): Promise<Pixels[]>;
  encodeJpeg(image: ImageHandle): Promise<Uint8Array>;
  releaseImage(image: ImageHandle): Promise<void>;
}
