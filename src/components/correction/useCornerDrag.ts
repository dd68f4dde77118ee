import { useMemo } from "react";
import { Gesture } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import type { SharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import type { Quadrilateral } from "../../types";
import type { Rect } from "../capture/stageGeometry";
import { moveCorner, replaceCorner } from "./cornerGeometry";

/** A shorter movement is a tap, which selects the corner. */
const MIN_DRAG_DISTANCE = 4;
/** React hears of a drag at this interval, which is enough for the live result. */
const REPORT_INTERVAL_MS = 150;

/** Returns true at most once in each report interval. */
function claimReportInterval(lastReportTimeMs: SharedValue<number>): boolean {
  "worklet";
  const nowMs = Date.now();
  const isDue = nowMs - lastReportTimeMs.get() >= REPORT_INTERVAL_MS;
  if (isDue) {
    lastReportTimeMs.set(nowMs);
  }
  return isDue;
}

export interface CornerDragOptions {
  index: number;
  imageRect: Rect;
  liveCorners: SharedValue<Quadrilateral>;
  draggedIndex: SharedValue<number | null>;
  /** Must be a stable function. */
  onDrag: (corners: Quadrilateral) => void;
}

/** Moves one corner on the UI thread by the finger's offset, so the finger need not cover it. */
export function useCornerDrag({
  index,
  imageRect,
  liveCorners,
  draggedIndex,
  onDrag,
}: CornerDragOptions) {
  const dragStart = useSharedValue({ corner: { x: 0, y: 0 }, finger: { x: 0, y: 0 } });
  const lastReportTimeMs = useSharedValue(0);

  return useMemo(
    () =>
      Gesture.Pan()
        .withTestId(`corner-drag-${index}`)
        .minDistance(MIN_DRAG_DISTANCE)
        .maxPointers(1)
        .onBegin(({ absoluteX, absoluteY }) => {
          dragStart.set({
            corner: liveCorners.get()[index],
            finger: { x: absoluteX, y: absoluteY },
          });
        })
        .onStart(() => draggedIndex.set(index))
        .onUpdate(({ absoluteX, absoluteY }) => {
          const { corner, finger } = dragStart.get();
          const offset = { x: absoluteX - finger.x, y: absoluteY - finger.y };
          const movedCorner = moveCorner(corner, offset, imageRect);
          liveCorners.set(replaceCorner(liveCorners.get(), index, movedCorner));
          if (claimReportInterval(lastReportTimeMs)) {
            scheduleOnRN(onDrag, liveCorners.get());
          }
        })
        .onEnd(() => {
          draggedIndex.set(null);
          scheduleOnRN(onDrag, liveCorners.get());
        }),
    [index, imageRect, liveCorners, draggedIndex, onDrag, dragStart, lastReportTimeMs],
  );
}
