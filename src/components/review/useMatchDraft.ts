import { useEffect, useState } from "react";

import { analyzeLayoutInSlices } from "../../layoutAnalysis/analyzeLayout";
import type { BoardDraft } from "../../layoutAnalysis/boardDraft";
import { differsFromLineDraft } from "../../layoutAnalysis/differsFromLineDraft";
import { runInSlices } from "../../layoutAnalysis/slicedTask";
import type { Capture, Token } from "../../types";
import { getCorrectedImageSize } from "./useCorrectedImage";

/** Undefined during the analysis, and null when the match is the same as one item per line. */
export function useMatchDraft(capture: Capture, tokens: Token[], referenceDate: Date) {
  const [matchDraft, setMatchDraft] = useState<BoardDraft | null>();

  useEffect(() => {
    const analysis = analyzeLayoutInSlices(tokens, getCorrectedImageSize(capture), referenceDate);
    runInSlices(analysis).then(
      (draft) => setMatchDraft(differsFromLineDraft(draft, tokens) ? draft : null),
      // The per-line layouts need no analysis, so they stay available.
      () => setMatchDraft(null),
    );
  }, [capture, tokens, referenceDate]);

  return matchDraft;
}
