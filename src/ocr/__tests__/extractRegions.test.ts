import { createPatch, drawMap } from "../../../test/support/ocrFixtures";
import { extractRegions } from "../extractRegions";

const MAP_SIZE = { width: 200, height: 100 };
const IMAGE_SIZE = { width: 800, height: 400 };

function extractPatches(patches) {
  return extractRegions(drawMap(MAP_SIZE, patches), IMAGE_SIZE);
}

/** A core that descends one pixel in every ten. */
function createTiltedCore() {
  return Array.from({ length: 10 }, (_, step) =>
    createPatch(20 + step * 10, 20 + step, 10, 6, 255),
  );
}

it("places a region in pixels of the image", () => {
  const [region] = extractPatches([createPatch(20, 40, 100, 6, 255)]);

  expect(region.center.x).toBeCloseTo(280);
  expect(region.center.y).toBeCloseTo(172);
});

it("expands a core to the height of its text", () => {
  const [region] = extractPatches([createPatch(20, 40, 100, 6, 255)]);

  expect(region.height / 24).toBeCloseTo(3, 1);
});

it("follows the tilt of a line", () => {
  const [region] = extractPatches(createTiltedCore());

  expect(region.angle).toBeCloseTo(Math.atan(0.1), 2);
});

it("gives a single character the tilt of the longer lines", () => {
  const [line, character] = extractPatches([...createTiltedCore(), createPatch(20, 70, 6, 8, 255)]);

  expect(character.angle).toBeCloseTo(line.angle);
});

it("drops a core whose mean probability is low", () => {
  expect(extractPatches([createPatch(20, 40, 100, 6, 100)])).toEqual([]);
});
