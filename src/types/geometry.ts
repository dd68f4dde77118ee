export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** An axis-aligned rectangle, normalized to 0–1 of its image. */
export interface Box {
  x: number;
  y: number;
  w: number;
  h: number;
}

/** Top left, top right, bottom right, bottom left. */
export type Quadrilateral = readonly [Point, Point, Point, Point];

/** Clockwise degrees. */
export type Rotation = 0 | 90 | 180 | 270;
