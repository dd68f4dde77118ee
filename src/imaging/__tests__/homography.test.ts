import * as fc from "fast-check";

import { createCorners } from "../../../test/support/testImages";
import { getRectifyingMatrix } from "../homography";
import { FULL_FRAME, scaleCorners } from "../quadrilateral";

const OUTPUT_SIZE = { width: 640, height: 480 };

function projectPoint(matrix, { x, y }) {
  const [projectedX, projectedY, scale] = [0, 3, 6].map(
    (offset) => matrix[offset] * x + matrix[offset + 1] * y + matrix[offset + 2],
  );
  return { x: projectedX / scale, y: projectedY / scale };
}

it("maps the corners of any convex shape to the corners of the output", () => {
  const shift = fc.integer({ min: -200, max: 200 });
  const shifts = fc.array(fc.record({ x: shift, y: shift }), { minLength: 4, maxLength: 4 });
  const expectedCorners = scaleCorners(FULL_FRAME, OUTPUT_SIZE).map(({ x, y }) => ({
    x: expect.closeTo(x, 4),
    y: expect.closeTo(y, 4),
  }));

  fc.assert(
    fc.property(shifts, (cornerShifts) => {
      const corners = FULL_FRAME.map(({ x, y }, index) => ({
        x: 1000 * x + cornerShifts[index].x,
        y: 1000 * y + cornerShifts[index].y,
      }));
      const matrix = getRectifyingMatrix(corners, OUTPUT_SIZE);

      expect(corners.map((corner) => projectPoint(matrix, corner))).toEqual(expectedCorners);
    }),
    { seed: 1 },
  );
});

it("has no perspective for a parallelogram with rounding errors", () => {
  const corners = createCorners([0.1, 0.2], [100.1, 10.2], [97.1000001, 40.2], [-2.9, 30.2]);

  const perspectiveEntries = getRectifyingMatrix(corners, OUTPUT_SIZE).slice(6, 8);

  expect(perspectiveEntries.map(Math.abs)).toEqual([0, 0]);
});
