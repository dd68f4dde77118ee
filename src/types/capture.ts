import type { Timestamp } from "./board";
import type { Box, Quadrilateral, Rotation } from "./geometry";

export type OcrStatus = "pending" | "running" | "done" | "failed";

/** The settings that turn an original photo into the corrected image. */
export interface Correction {
  /** Normalized to 0–1 of the original photo. */
  corners: Quadrilateral;
  /** Applied after the perspective warp. */
  rotation: Rotation;
  removeShadows: boolean;
  monochrome: boolean;
  /** An integer from −100 to 100. */
  contrast: number;
}

/** Image paths are relative to the image store, and null once the images are deleted. */
export interface Capture extends Correction {
  id: string;
  originalPath: string | null;
  correctedPath: string | null;
  thumbnailPath: string | null;
  /** The full frame when detection found no board. */
  detectedCorners: Quadrilateral;
  /** Pixel size of the original photo after import. */
  width: number;
  height: number;
  ocrStatus: OcrStatus;
  createdAt: Timestamp;
}

export type TokenLanguage = "zh" | "en" | "unknown";

/** A word or a run of Chinese characters. Token arrays are sorted by line, then left to right. */
export interface RecognizedToken {
  text: string;
  /** Normalized to the upright corrected image. */
  box: Box;
  confidence: number | null;
  language: TokenLanguage;
  lineIndex: number;
  /** Whether a space separates this token from the previous token of its line. */
  hasLeadingSpace: boolean;
  included: boolean;
}

export interface Token extends RecognizedToken {
  id: string;
  captureId: string;
  editedText: string | null;
}
