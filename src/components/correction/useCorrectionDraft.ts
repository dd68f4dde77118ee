import { useCallback, useMemo, useState } from "react";
import { useSharedValue } from "react-native-reanimated";
import type { SharedValue } from "react-native-reanimated";

import { validateCorners } from "../../imaging/quadrilateral";
import type { CornerValidity } from "../../imaging/quadrilateral";
import { getCorrection } from "../../store/capture/correction";
import type { Capture, Correction, Quadrilateral } from "../../types";

export interface CorrectionDraft {
  correction: Correction;
  cornerValidity: CornerValidity;
  /** The corners that the UI thread draws. During a drag they are ahead of `correction`. */
  liveCorners: SharedValue<Quadrilateral>;
  update: (changes: Partial<Correction>) => void;
  /** Takes corners that a drag has already written to `liveCorners`. */
  recordDraggedCorners: (corners: Quadrilateral) => void;
  /** Call after saving, so that the draft follows a rotation that recognition adds. */
  clearChanges: () => void;
}

/** The capture's stored correction with the user's unsaved changes on top. */
export function useCorrectionDraft(capture: Capture): CorrectionDraft {
  const [changes, setChanges] = useState<Partial<Correction>>({});
  const correction = useMemo(() => ({ ...getCorrection(capture), ...changes }), [capture, changes]);
  const liveCorners = useSharedValue(capture.corners);

  const update = useCallback(
    (newChanges: Partial<Correction>) => {
      if (newChanges.corners) {
        liveCorners.set(newChanges.corners);
      }
      setChanges((previousChanges) => ({ ...previousChanges, ...newChanges }));
    },
    [liveCorners],
  );

  const recordDraggedCorners = useCallback((corners: Quadrilateral) => {
    setChanges((previousChanges) => ({ ...previousChanges, corners }));
  }, []);

  return {
    correction,
    cornerValidity: validateCorners(correction.corners, capture),
    liveCorners,
    update,
    recordDraggedCorners,
    clearChanges: () => setChanges({}),
  };
}
