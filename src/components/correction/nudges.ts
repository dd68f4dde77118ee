import type { Point } from "../../types";
import type { IconName } from "../ui";

export type NudgeDirection = "left" | "up" | "down" | "right";

export const NUDGE_DIRECTIONS: NudgeDirection[] = ["left", "up", "down", "right"];

export const NUDGES: Record<NudgeDirection, { icon: IconName; vector: Point }> = {
  left: { icon: "arrow-back", vector: { x: -1, y: 0 } },
  up: { icon: "arrow-upward", vector: { x: 0, y: -1 } },
  down: { icon: "arrow-downward", vector: { x: 0, y: 1 } },
  right: { icon: "arrow-forward", vector: { x: 1, y: 0 } },
};

/** Fractions of the image side. A screen reader action moves far enough to change the spoken value. */
export const BUTTON_NUDGE_FRACTION = 0.005;
export const ACTION_NUDGE_FRACTION = 0.02;
