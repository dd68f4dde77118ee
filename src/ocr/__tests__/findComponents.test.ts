import { createPatch, drawMap } from "../../../test/support/ocrFixtures";
import { findComponents, findRuns } from "../findComponents";

function labelPatches(patches) {
  return findComponents(findRuns(drawMap({ width: 20, height: 20 }, patches), new Int16Array(20)));
}

it("returns the bounds and area of each separate shape", () => {
  const components = labelPatches([createPatch(1, 1, 3, 2), createPatch(10, 5, 10, 15)]);

  expect(components).toMatchObject([
    { left: 1, top: 1, right: 4, bottom: 3, area: 6 },
    { left: 10, top: 5, right: 20, bottom: 20, area: 150 },
  ]);
});

it("connects pixels that touch diagonally", () => {
  expect(labelPatches([createPatch(1, 1, 2, 2), createPatch(3, 3, 2, 2)])).toHaveLength(1);
});

it("unites two arms that meet only in their last row", () => {
  const patches = [createPatch(1, 1, 2, 9), createPatch(8, 1, 2, 9), createPatch(1, 10, 9, 1)];

  expect(labelPatches(patches)).toHaveLength(1);
});

it("does not connect the end of a row to the start of the next", () => {
  expect(labelPatches([createPatch(18, 1, 2, 1), createPatch(0, 2, 2, 1)])).toHaveLength(2);
});
