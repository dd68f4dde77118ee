import { createRegion } from "../../../test/support/ocrFixtures";
import { mergeRegions } from "../mergeRegions";

it("merges two parts of a line across a space", () => {
  const merged = mergeRegions([createRegion(110, 0, 90), createRegion(0, 0, 100)]);

  expect(merged).toEqual([createRegion(0, 0, 200)]);
});

it("merges a detached bullet into its line", () => {
  const merged = mergeRegions([createRegion(0, 6, 8, 8), createRegion(40, 0, 160)]);

  expect(merged).toEqual([createRegion(0, 0, 200)]);
});

it("keeps two columns apart", () => {
  expect(mergeRegions([createRegion(0, 0, 100), createRegion(130, 0, 100)])).toHaveLength(2);
});

it("keeps neighbours on different lines apart", () => {
  expect(mergeRegions([createRegion(0, 0, 100), createRegion(105, 12, 100)])).toHaveLength(2);
});

it("keeps text of different sizes apart", () => {
  expect(mergeRegions([createRegion(0, 0, 300, 40), createRegion(305, 10, 100)])).toHaveLength(2);
});
