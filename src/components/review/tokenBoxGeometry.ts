import { getConfidenceLevel } from "../../board/confidence";
import type { ConfidenceLevel } from "../../board/confidence";
import type { Point } from "../../types";
import { getStageRect } from "../capture/stageGeometry";
import type { Rect } from "../capture/stageGeometry";
import type { TokenOutline } from "./reviewRows";

export type BoxKind = ConfidenceLevel | "excluded";

/** One SVG path for each kind of box, so that the view count does not grow with the tokens. */
export function createBoxPaths(tokens: TokenOutline[], imageRect: Rect): Record<BoxKind, string> {
  const paths = { high: "", medium: "", low: "", excluded: "" };
  for (const token of tokens) {
    const rect = getStageRect(token.box, imageRect);
    if (token.included) {
      paths[getConfidenceLevel(token.confidence)] += getOutlinePath(rect);
    } else {
      paths.excluded += getOutlinePath(rect) + getStrikePath(rect);
    }
  }
  return paths;
}

function getOutlinePath({ x, y, width, height }: Rect): string {
  const [left, top, right, bottom] = [x, y, x + width, y + height].map(roundCoordinate);
  return `M${left} ${top}H${right}V${bottom}H${left}Z`;
}

function getStrikePath({ x, y, width, height }: Rect): string {
  return `M${roundCoordinate(x)} ${roundCoordinate(y + height / 2)}h${roundCoordinate(width)}`;
}

function roundCoordinate(value: number): number {
  return Math.round(value * 10) / 10;
}

function getDistanceToRect(point: Point, { x, y, width, height }: Rect): number {
  return Math.hypot(
    Math.max(x - point.x, 0, point.x - x - width),
    Math.max(y - point.y, 0, point.y - y - height),
  );
}

/** Finds the token whose box is nearest to `point`, within `maxDistance` stage points. */
export function findTokenNear(
  tokens: TokenOutline[],
  point: Point,
  imageRect: Rect,
  maxDistance: number,
): TokenOutline | null {
  let nearestToken: TokenOutline | null = null;
  let nearestDistance = maxDistance;
  for (const token of tokens) {
    const distance = getDistanceToRect(point, getStageRect(token.box, imageRect));
    if (distance < nearestDistance) {
      nearestToken = token;
      nearestDistance = distance;
    }
  }
  return nearestToken;
}
