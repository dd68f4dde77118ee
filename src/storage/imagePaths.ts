import type { Capture } from "../types";

export function getImagePaths(capture: Capture): string[] {
  const paths = [capture.originalPath, capture.correctedPath, capture.thumbnailPath];
  return paths.filter((path) => path !== null);
}
