import {
  clampZoom,
  getRevealingZoom,
  getUnzoomedPoint,
  IMAGE_MARGIN,
  MAX_ZOOM_SCALE,
  resizeZoom,
  scaleZoom,
} from "../zoomGeometry";

const BOUNDS = {
  stageSize: { width: 432, height: 400 },
  imageRect: { x: 16, y: 50, width: 400, height: 300 },
};
const NO_ZOOM = { scale: 1, x: 0, y: 0 };
const FOCUS = { x: 150, y: 220 };

it("keeps the content under the focus in place", () => {
  const zoom = scaleZoom(NO_ZOOM, 2, FOCUS, BOUNDS);

  expect(getUnzoomedPoint(FOCUS, zoom)).toEqual(FOCUS);
});

it("stops at the maximum scale", () => {
  expect(scaleZoom(NO_ZOOM, 100, FOCUS, BOUNDS).scale).toBe(MAX_ZOOM_SCALE);
});

it("centres the image again when zoomed out", () => {
  expect(scaleZoom({ scale: 3, x: -500, y: -300 }, 0.1, FOCUS, BOUNDS)).toEqual(NO_ZOOM);
});

it("stops a pan at the image's edge", () => {
  const zoom = clampZoom({ scale: 2, x: 900, y: 900 }, BOUNDS);

  expect(getUnzoomedPoint({ x: IMAGE_MARGIN, y: IMAGE_MARGIN }, zoom)).toEqual({ x: 16, y: 50 });
});

it("does not move for a box that is in view", () => {
  const zoom = { scale: 2, x: -100, y: -100 };

  expect(getRevealingZoom(zoom, { x: 100, y: 100, width: 20, height: 10 }, BOUNDS)).toBe(zoom);
});

it("centres a box that is out of view", () => {
  const box = { x: 290, y: 245, width: 20, height: 10 };

  const zoom = getRevealingZoom({ scale: 4, x: -100, y: -200 }, box, BOUNDS);

  expect(getUnzoomedPoint({ x: 216, y: 200 }, zoom)).toEqual({ x: 300, y: 250 });
});

it("keeps the middle of the image in the centre when the stage shrinks", () => {
  const zoom = scaleZoom(NO_ZOOM, 4, { x: 216, y: 200 }, BOUNDS);
  const smallBounds = {
    stageSize: { width: 232, height: 200 },
    imageRect: { x: 16, y: 25, width: 200, height: 150 },
  };

  const resizedZoom = resizeZoom(zoom, BOUNDS, smallBounds);

  expect(getUnzoomedPoint({ x: 116, y: 100 }, resizedZoom)).toEqual({ x: 116, y: 100 });
});
