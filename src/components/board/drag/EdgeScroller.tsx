import type { FlashListRef } from "@shopify/flash-list";
import { useCallback } from "react";
import Animated, { scrollTo, useFrameCallback } from "react-native-reanimated";
import type { AnimatedRef, FrameInfo, SharedValue } from "react-native-reanimated";

import { useDragController } from "./dragContext";
import type { Drag } from "./dropGeometry";

const EDGE_ZONE_SIZE = 64;
const MAX_SPEED_PER_MS = 0.9;
/** An item that is lifted inside an edge zone must move this far before anything scrolls. */
const MIN_TRAVEL = 16;

/** Returns −1 at the viewport's start, 1 at its end, and 0 outside both edge zones. */
function getEdgeDepth(position: number, viewportStart: number, viewportEnd: number): number {
  "worklet";
  const startDepth = Math.max(0, viewportStart + EDGE_ZONE_SIZE - position);
  const endDepth = Math.max(0, position - viewportEnd + EDGE_ZONE_SIZE);
  return Math.min(1, Math.max(-1, (endDepth - startDepth) / EDGE_ZONE_SIZE));
}

type Scrollable = FlashListRef<string> | Animated.ScrollView;

interface EdgeScrollerProps<Target extends Scrollable> {
  axis: "x" | "y";
  scrollRef: AnimatedRef<Target>;
  scrollOffset: SharedValue<number>;
  viewportStart: number;
  drag: Drag;
}

/** While mounted, scrolls `scrollRef` on the UI thread whenever the finger is near one of its edges. */
export function EdgeScroller<Target extends Scrollable>({
  axis,
  scrollRef,
  scrollOffset,
  viewportStart,
  drag,
}: EdgeScrollerProps<Target>) {
  const { translation } = useDragController();
  const startPosition = drag.startPoint[axis];
  const viewportEnd = axis === "x" ? drag.areaSize.width : drag.areaSize.height;

  // A new callback would restart the frame timer at each render.
  const scrollFrame = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      "worklet";
      const travel = translation.get();
      const depth = getEdgeDepth(startPosition + travel[axis], viewportStart, viewportEnd);
      if (depth !== 0 && Math.hypot(travel.x, travel.y) >= MIN_TRAVEL) {
        const distance = depth * MAX_SPEED_PER_MS * (timeSincePreviousFrame ?? 0);
        const offset = Math.max(0, scrollOffset.get() + distance);
        scrollTo(scrollRef, axis === "x" ? offset : 0, axis === "y" ? offset : 0, false);
      }
    },
    [axis, scrollRef, scrollOffset, translation, startPosition, viewportStart, viewportEnd],
  );
  useFrameCallback(scrollFrame);

  return null;
}
