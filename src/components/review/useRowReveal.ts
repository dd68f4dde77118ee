import type { FlashListRef } from "@shopify/flash-list";
import { useCallback, useEffect, useRef } from "react";
import type { RefObject } from "react";

import type { ReviewRow } from "./reviewRows";

const TOLERANCE = 1;

/** Returns whether the row is in view. If it is not, scrolls to centre it. */
function scrollToRow(list: FlashListRef<ReviewRow>, index: number, listHeight: number): boolean {
  const layout = list.getLayout(index);
  if (layout === undefined) {
    return false;
  }
  const top = layout.y - list.getAbsoluteLastScrollOffset();
  const freeHeight = Math.max(0, listHeight - layout.height);
  const isInView = top >= -TOLERANCE && top <= freeHeight + TOLERANCE;
  if (!isInView) {
    list.scrollToOffset({ offset: Math.max(0, layout.y - freeHeight / 2), animated: false });
  }
  return isInView;
}

/**
 * Brings the row at `index` into view, again whenever the keyboard changes `listHeight`. FlashList's
 * `scrollToIndex` renders three screens of rows on its way, so this jumps to the row's estimated
 * offset and corrects it after each layout. Returns the list's handlers.
 */
export function useRowReveal(
  listRef: RefObject<FlashListRef<ReviewRow> | null>,
  index: number,
  listHeight: number | undefined,
) {
  const targetRef = useRef<{ index: number; listHeight: number } | null>(null);

  const approachTarget = useCallback(() => {
    const list = listRef.current;
    const target = targetRef.current;
    if (list && target && scrollToRow(list, target.index, target.listHeight)) {
      targetRef.current = null;
    }
  }, [listRef]);

  const clearTarget = useCallback(() => {
    targetRef.current = null;
  }, []);

  useEffect(() => {
    targetRef.current = index >= 0 && listHeight !== undefined ? { index, listHeight } : null;
    approachTarget();
  }, [index, listHeight, approachTarget]);

  return {
    onCommitLayoutEffect: approachTarget,
    onScroll: approachTarget,
    onScrollBeginDrag: clearTarget,
  };
}
