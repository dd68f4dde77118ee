import type { Size, Token } from "../types";
import type { BoardDraft } from "./boardDraft";
import { createLineDraft } from "./createLineDraft";

/** `imageSize` is the size of the upright corrected image. Only its aspect ratio matters. */
export function analyzeLayout(
  tokens: readonly Token[],
  _imageSize: Size,
  referenceDate: Date,
): BoardDraft {
  return createLineDraft(tokens, "checklist", referenceDate);
}
