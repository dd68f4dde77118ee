import { useMemo } from "react";

import { useImageUri } from "../../hooks/useImageUri";
import { getCorrectedSize } from "../../imaging/quadrilateral";
import type { Capture, Size } from "../../types";

export interface CorrectedImage {
  uri: string;
  size: Size;
}

export function getCorrectedImageSize(capture: Capture): Size {
  return getCorrectedSize(capture.corners, capture, capture.rotation);
}

/** `image` is null while it loads and when it is missing. */
export function useCorrectedImage(capture: Capture): {
  image: CorrectedImage | null;
  isMissing: boolean;
} {
  const state = useImageUri(capture.correctedPath);
  const image = useMemo(
    () =>
      state.status === "ready" ? { uri: state.uri, size: getCorrectedImageSize(capture) } : null,
    [state, capture],
  );
  return { image, isMissing: state.status === "missing" };
}
