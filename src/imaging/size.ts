"worklet";

import type { Size } from "../types";

/** Scales `size` down, never up, so that its long side is at most `maxSidePx`, and rounds it. */
export function limitSize(size: Size, maxSidePx: number): Size {
  const scale = Math.min(1, maxSidePx / Math.max(size.width, size.height));
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}
