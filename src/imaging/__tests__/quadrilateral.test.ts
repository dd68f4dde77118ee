import { createCorners } from "../../../test/support/testImages";
import { FULL_FRAME, getCorrectedSize, sortCorners, validateCorners } from "../quadrilateral";

const IMAGE_SIZE = { width: 1000, height: 500 };
const TRAPEZOID = createCorners([0.2, 0.1], [0.8, 0.1], [0.95, 0.5], [0.05, 0.5]);

describe("validateCorners", () => {
  it.each([
    ["the full frame", FULL_FRAME],
    ["a trapezoid", TRAPEZOID],
    ["mirrored corner order", [...TRAPEZOID].reverse()],
  ])("accepts %s", (_name, corners) => {
    expect(validateCorners(corners, IMAGE_SIZE)).toBe("valid");
  });

  it.each([
    ["crossing edges", createCorners([0, 0], [1, 0], [0, 1], [1, 1])],
    ["a concave corner", createCorners([0, 0], [1, 0], [0.3, 0.3], [0, 1])],
  ])("reports %s as crossed", (_name, corners) => {
    expect(validateCorners(corners, IMAGE_SIZE)).toBe("crossed");
  });

  it.each([
    ["a tiny square", createCorners([0.5, 0.5], [0.505, 0.5], [0.505, 0.51], [0.5, 0.51])],
    ["a thin strip", createCorners([0, 0.5], [1, 0.5], [1, 0.51], [0, 0.51])],
    ["three collinear corners", createCorners([0, 0], [0.5, 0], [1, 0], [0.5, 1])],
    ["coincident corners", createCorners([0, 0], [0, 0], [1, 1], [0, 1])],
    ["a single point", createCorners([0.5, 0.5], [0.5, 0.5], [0.5, 0.5], [0.5, 0.5])],
  ])("reports %s as too small", (_name, corners) => {
    expect(validateCorners(corners, IMAGE_SIZE)).toBe("tooSmall");
  });
});

describe("sortCorners", () => {
  it.each([[[0, 1, 2, 3]], [[1, 0, 3, 2]], [[3, 2, 1, 0]], [[0, 3, 2, 1]], [[2, 3, 0, 1]]])(
    "restores the clockwise order from the top left for order %j",
    (order) => {
      expect(sortCorners(order.map((index) => TRAPEZOID[index]))).toEqual(TRAPEZOID);
    },
  );
});

describe("getCorrectedSize", () => {
  it("averages the lengths of opposite edges", () => {
    expect(getCorrectedSize(TRAPEZOID, IMAGE_SIZE)).toEqual({ width: 750, height: 250 });
  });

  it("swaps the sides for a quarter turn", () => {
    expect(getCorrectedSize(TRAPEZOID, IMAGE_SIZE, 90)).toEqual({ width: 250, height: 750 });
  });

  it("caps the long side at 4096 px and keeps the aspect ratio", () => {
    const size = getCorrectedSize(FULL_FRAME, { width: 8192, height: 2000 });

    expect(size).toEqual({ width: 4096, height: 1000 });
  });
});
