import { getMagnifierCenter, MAGNIFIER_SIZE, moveCorner } from "../cornerGeometry";

const IMAGE_RECT = { x: 20, y: 30, width: 400, height: 200 };
const STAGE_SIZE = { width: 360, height: 300 };
const FINGER_RADIUS = 22;

it("moves a corner by an offset in stage points", () => {
  expect(moveCorner({ x: 0.5, y: 0.5 }, { x: 100, y: -50 }, IMAGE_RECT)).toEqual({
    x: 0.75,
    y: 0.25,
  });
});

it("keeps a corner inside the image", () => {
  expect(moveCorner({ x: 0.5, y: 0.5 }, { x: 900, y: -900 }, IMAGE_RECT)).toEqual({ x: 1, y: 0 });
});

describe.each([
  { x: 0, y: 0 },
  { x: 360, y: 0 },
  { x: 180, y: 62 },
  { x: 0, y: 300 },
  { x: 360, y: 300 },
])("the magnifier of a corner at %p", (cornerPoint) => {
  const center = getMagnifierCenter(cornerPoint, STAGE_SIZE);
  const radius = MAGNIFIER_SIZE / 2;

  it("stays inside the stage", () => {
    const edgeDistances = [center.x, center.y, 360 - center.x, 300 - center.y];

    expect(Math.min(...edgeDistances)).toBeGreaterThanOrEqual(radius);
  });

  it("clears the finger", () => {
    const distance = Math.hypot(center.x - cornerPoint.x, center.y - cornerPoint.y);

    expect(distance).toBeGreaterThan(radius + FINGER_RADIUS);
  });
});
