import * as fc from "fast-check";

import { FRAME_ASPECT_RATIO, getFullViewport, getZoomedViewport } from "../sourceViewport";

const IMAGE_SIZE = { width: 4000, height: 2000 };
const TOLERANCE = 1e-9;

it("centres a wide image in the full viewport", () => {
  expect(getFullViewport(IMAGE_SIZE)).toEqual({ x: 0, y: -0.25, w: 1, h: 1.5 });
});

it("enlarges small text to a twelfth of the frame's height", () => {
  const viewport = getZoomedViewport([{ x: 0.5, y: 0.5, w: 0.05, h: 0.01 }], IMAGE_SIZE);

  expect(viewport.h).toBeCloseTo(0.12);
});

it("does not pass the image edge for text in a corner", () => {
  const viewport = getZoomedViewport([{ x: 0, y: 0, w: 0.05, h: 0.01 }], IMAGE_SIZE);

  expect(viewport).toMatchObject({ x: 0, y: 0 });
});

it("does not distort the image", () => {
  const { w, h } = getZoomedViewport([{ x: 0.1, y: 0.5, w: 0.4, h: 0.01 }], IMAGE_SIZE);

  expect((w * IMAGE_SIZE.width) / (h * IMAGE_SIZE.height)).toBeCloseTo(FRAME_ASPECT_RATIO);
});

it("contains every box", () => {
  const fraction = fc.integer({ min: 1, max: 50 }).map((percent) => percent / 100);
  const box = fc.record({ x: fraction, y: fraction, w: fraction, h: fraction });
  const side = fc.integer({ min: 100, max: 4096 });
  const imageSize = fc.record({ width: side, height: side });
  const property = fc.property(fc.array(box, { minLength: 1 }), imageSize, (boxes, size) => {
    const viewport = getZoomedViewport(boxes, size);
    const margins = boxes.flatMap(({ x, y, w, h }) => [
      x - viewport.x,
      y - viewport.y,
      viewport.x + viewport.w - x - w,
      viewport.y + viewport.h - y - h,
    ]);

    expect(Math.min(...margins)).toBeGreaterThan(-TOLERANCE);
  });

  fc.assert(property, { seed: 20270110 });
});
