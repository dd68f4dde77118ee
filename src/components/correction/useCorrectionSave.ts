import { useState } from "react";

import { useExclusiveTask } from "../../hooks/useExclusiveTask";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { selectTokenCount } from "../../store/capture/captureSlice";
import { isRecognizedWith, saveCorrection } from "../../store/capture/correction";
import { getWriteFailure } from "../../store/capture/writeFailure";
import type { WriteFailure } from "../../store/capture/writeFailure";
import type { Capture } from "../../types";
import type { CorrectionDraft } from "./useCorrectionDraft";

interface CorrectionSave {
  hasTokens: boolean;
  isWarningOpen: boolean;
  isSaving: boolean;
  failure: WriteFailure | null;
  /** Saves, or opens the warning when saving would remove tokens. */
  requestSave: () => void;
  confirmSave: () => void;
  closeWarning: () => void;
}

export function useCorrectionSave(
  capture: Capture,
  draft: CorrectionDraft,
  onSaved: () => void,
): CorrectionSave {
  const dispatch = useAppDispatch();
  const hasTokens = useAppSelector((state) => selectTokenCount(state) > 0);
  const { runTask, isRunning } = useExclusiveTask();
  const [isWarningOpen, setIsWarningOpen] = useState(false);
  const [failure, setFailure] = useState<WriteFailure | null>(null);

  async function saveDraft() {
    setIsWarningOpen(false);
    setFailure(null);
    try {
      await dispatch(saveCorrection(draft.correction));
      draft.clearChanges();
      onSaved();
    } catch (error) {
      setFailure(getWriteFailure(error));
    }
  }

  function requestSave() {
    if (hasTokens && !isRecognizedWith(capture, draft.correction)) {
      setIsWarningOpen(true);
    } else {
      void runTask(saveDraft);
    }
  }

  return {
    hasTokens,
    isWarningOpen,
    isSaving: isRunning,
    failure,
    requestSave,
    confirmSave: () => void runTask(saveDraft),
    closeWarning: () => setIsWarningOpen(false),
  };
}
