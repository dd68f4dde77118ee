import { createPatch, drawMap } from "../../../test/support/ocrFixtures";
import { detectRegions } from "../detectRegions";

const PHOTO_SIZE = { width: 4096, height: 3072 };

/** Detects one core of `coreHeight` image pixels at y = 1536, where two tiles meet. */
async function detectCore(imageSize, coreHeight) {
  const inputSizes = [];
  const view = { ...imageSize, readPixels: async (region, size) => ({ ...size, region }) };
  const runDetector = async ({ width, height, region }) => {
    inputSizes.push({ width, height });
    const scale = height / 2 / region.height;
    const tileTop = region.center.y - region.height / 2;
    const top = Math.round((1536 - coreHeight / 2 - tileTop) * scale);
    const core = createPatch(10, top, 100, Math.round(coreHeight * scale), 255);
    return drawMap({ width: width / 2, height: height / 2 }, top >= 0 ? [core] : []);
  };
  const regions = await detectRegions({ runDetector }, view);
  return { regions, inputSizes, maxWidth: Math.max(...inputSizes.map(({ width }) => width)) };
}

it("looks only at a small copy when the text is large", async () => {
  expect((await detectCore(PHOTO_SIZE, 48)).maxWidth).toBe(1024);
});

it("looks again at a larger copy when the text is small", async () => {
  expect((await detectCore(PHOTO_SIZE, 8)).maxWidth).toBe(2048);
});

it("looks again at the largest copy when it finds nothing", async () => {
  expect((await detectCore(PHOTO_SIZE, 0)).maxWidth).toBe(2048);
});

it("looks again at the smallest copy when all the text is very large", async () => {
  expect((await detectCore(PHOTO_SIZE, 400)).inputSizes.at(-1).width).toBe(256);
});

it("does not look at the smallest copy when it finds nothing", async () => {
  expect((await detectCore(PHOTO_SIZE, 0)).inputSizes.at(-1).width).toBe(2048);
});

it("returns a line that crosses the boundary of two tiles once", async () => {
  const { regions } = await detectCore(PHOTO_SIZE, 48);

  expect(regions.map(({ center }) => center.y)).toEqual([1536]);
});

it.each([
  [3, 2],
  [4096, 70],
  [61, 3000],
  [1001, 777],
])("gives the detector multiples of 32 for a %i×%i image", async (width, height) => {
  const { inputSizes } = await detectCore({ width, height }, 0);

  const sides = inputSizes.flatMap((size) => [size.width, size.height]);
  expect(sides.filter((side) => side <= 0 || side % 32 !== 0)).toEqual([]);
});
