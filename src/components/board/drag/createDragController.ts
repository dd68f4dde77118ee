// The lifted item and edge scrolling follow the finger on the UI thread. The JS thread only samples
// the finger's position to choose the drop target, so a slow render never delays the finger.
import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { Keyboard } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import type { PanGesture } from "react-native-gesture-handler";
import type { SharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import type { ItemPosition } from "../../../board/itemEdits";
import type { Point, Size } from "../../../types";
import { containsPoint, findListAt, getDropIndex, getItemFrames } from "./dropGeometry";
import type { Drag, DropList, DropTarget, ItemFrame } from "./dropGeometry";

export const LONG_PRESS_MS = 300;
const TARGET_SAMPLE_INTERVAL_MS = 50;
/** Less than a scroll view needs, so that a handle wins over the list that contains it. */
const HANDLE_ACTIVATION_DISTANCE = 4;

interface DragControllerOptions {
  /** The finger's position in the window when it touched down. */
  touchOrigin: SharedValue<Point>;
  /** The finger's movement since then. */
  translation: SharedValue<Point>;
  onChange: (drag: Drag | null) => void;
  onDrop: (itemId: string, position: ItemPosition) => void;
}

export type DragController = ReturnType<typeof createDragController>;

export function createDragController({
  touchOrigin,
  translation,
  onChange,
  onDrop,
}: DragControllerOptions) {
  const lists = new Set<DropList>();
  let areaSize: Size = { width: 0, height: 0 };
  let drag: Drag | null = null;
  let sampleTimer: ReturnType<typeof setInterval> | undefined;

  function setDrag(nextDrag: Drag | null) {
    drag = nextDrag;
    onChange(nextDrag);
  }

  function findTarget({ itemId, startPoint }: Drag): DropTarget {
    const { x, y } = translation.get();
    const list = findListAt([...lists], startPoint.x + x);
    const listTop = list.getOrigin().y;
    const visibleY = Math.min(Math.max(startPoint.y + y, listTop), areaSize.height);
    const index = getDropIndex(getItemFrames(list), itemId, visibleY);
    return { columnId: list.columnId, index, listTop };
  }

  function updateTarget() {
    if (drag === null) {
      return;
    }
    const target = findTarget(drag);
    if (target.columnId !== drag.target.columnId || target.index !== drag.target.index) {
      setDrag({ ...drag, target });
    }
  }

  /** Lifts the first item that `isMatch` accepts. The finger defaults to the item's centre. */
  function startDrag(isMatch: (frame: ItemFrame, list: DropList) => boolean, point?: Point) {
    for (const list of lists) {
      const frames = getItemFrames(list);
      const index = frames.findIndex((frame) => isMatch(frame, list));
      if (index !== -1 && drag === null) {
        const { itemId, ...startFrame } = frames[index];
        const startPoint = point ?? { x: startFrame.x, y: startFrame.y + startFrame.height / 2 };
        const target = { columnId: list.columnId, index, listTop: list.getOrigin().y };
        setDrag({ itemId, startFrame, startPoint, areaSize, target });
        sampleTimer = setInterval(updateTarget, TARGET_SAMPLE_INTERVAL_MS);
        // The keyboard would cover the edge that scrolls the list.
        Keyboard.dismiss();
        impactAsync(ImpactFeedbackStyle.Medium).catch(() => undefined);
      }
    }
  }

  function endDrag(isDropped: boolean) {
    clearInterval(sampleTimer);
    if (drag !== null && isDropped) {
      onDrop(drag.itemId, findTarget(drag));
    }
    setDrag(null);
  }

  function createGesture(onStart: (point: Point) => void): PanGesture {
    return Gesture.Pan()
      .maxPointers(1)
      .onBegin((event) => {
        "worklet";
        touchOrigin.set({ x: event.absoluteX, y: event.absoluteY });
      })
      .onStart((event) => {
        "worklet";
        translation.set({ x: 0, y: 0 });
        scheduleOnRN(onStart, { x: event.x, y: event.y });
      })
      .onUpdate((event) => {
        "worklet";
        const { x, y } = touchOrigin.get();
        translation.set({ x: event.absoluteX - x, y: event.absoluteY - y });
      })
      .onEnd((_event, isSuccessful) => {
        "worklet";
        scheduleOnRN(endDrag, isSuccessful);
      });
  }

  return {
    translation,

    /** Returns the function that unregisters `list`. */
    registerList(list: DropList): () => void {
      lists.add(list);
      return () => void lists.delete(list);
    },

    setAreaSize(size: Size) {
      areaSize = size;
    },

    cancelDrag: () => endDrag(false),

    /** For the whole area, because the list may recycle the dragged item's cell. */
    createLongPressGesture: () =>
      createGesture((point) =>
        startDrag(
          (frame, list) => point.y >= list.getOrigin().y && containsPoint(frame, point),
          point,
        ),
      ).activateAfterLongPress(LONG_PRESS_MS),

    createHandleGesture: (itemId: string) =>
      createGesture(() => startDrag((frame) => frame.itemId === itemId)).activeOffsetY([
        -HANDLE_ACTIVATION_DISTANCE,
        HANDLE_ACTIVATION_DISTANCE,
      ]),
  };
}
