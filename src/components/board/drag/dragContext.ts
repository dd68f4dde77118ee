import { createContext, useContext } from "react";

import type { DragController } from "./createDragController";
import type { Drag } from "./dropGeometry";

/** Changes when a drag starts, ends or moves to another target. */
export const DragContext = createContext<Drag | null>(null);
export const DragControllerContext = createContext<DragController | null>(null);

export function useDragController(): DragController {
  const controller = useContext(DragControllerContext);
  if (controller === null) {
    throw new Error("useDragController must be called inside DragArea");
  }
  return controller;
}
