/** An axis-aligned rectangle in pixels. `right` and `bottom` are exclusive. */
export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function getWidth(bounds: Bounds): number {
  return bounds.right - bounds.left;
}

export function getHeight(bounds: Bounds): number {
  return bounds.bottom - bounds.top;
}

export function getCenterX(bounds: Bounds): number {
  return (bounds.left + bounds.right) / 2;
}

export function getCenterY(bounds: Bounds): number {
  return (bounds.top + bounds.bottom) / 2;
}

export function uniteBounds(boundsList: readonly Bounds[]): Bounds {
  const union = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { left, top, right, bottom } of boundsList) {
    union.left = Math.min(union.left, left);
    union.top = Math.min(union.top, top);
    union.right = Math.max(union.right, right);
    union.bottom = Math.max(union.bottom, bottom);
  }
  return union;
}
