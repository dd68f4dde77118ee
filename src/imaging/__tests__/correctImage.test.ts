import { createNodeImageProcessor } from "../../../scripts/node/createNodeImageProcessor";
import {
  BLUE,
  createCorners,
  encodeImage,
  encodeQuadrants,
  getColorDistance,
  GREEN,
  NO_CORRECTION,
  readColors,
  readQuadrants,
  RED,
  WHITE,
} from "../../../test/support/testImages";
import { FULL_FRAME } from "../quadrilateral";

let imageProcessor;

beforeAll(async () => {
  imageProcessor = await createNodeImageProcessor();
});

async function correctPhoto(bytesPromise, settings) {
  const photo = await imageProcessor.decodeImage(await bytesPromise);
  return imageProcessor.correctImage(photo, { ...NO_CORRECTION, ...settings });
}

describe("colour formulas", () => {
  const getSourceColor = (x) => [x, 255 - x, (x * 7) % 256];
  const getLuminance = ([red, green, blue]) => 0.299 * red + 0.587 * green + 0.114 * blue;
  const applyContrast = (level, contrast) =>
    Math.min(255, Math.max(0, (level - 128) * (1 + contrast / 100) + 128));

  async function getLargestError(settings, getExpectedColor) {
    const image = await correctPhoto(
      encodeImage({ width: 256, height: 4 }, getSourceColor),
      settings,
    );
    const getColor = await readColors(imageProcessor, image);
    const errors = Array.from({ length: 256 }, (_value, x) =>
      getColorDistance(getColor(x, 2), getExpectedColor(getSourceColor(x))),
    );
    return Math.max(...errors);
  }

  it("changes no pixel with the neutral settings", async () => {
    expect(await getLargestError({}, (color) => color)).toBe(0);
  });

  it.each([-100, -35, 1, 50, 100])("applies contrast %i to each channel", async (contrast) => {
    const getExpectedColor = (color) => color.map((level) => applyContrast(level, contrast));

    expect(await getLargestError({ contrast }, getExpectedColor)).toBeLessThan(0.51);
  });

  it.each([0, -50, 80])("applies contrast %i to the monochrome luminance", async (contrast) => {
    const getExpectedColor = (color) => Array(3).fill(applyContrast(getLuminance(color), contrast));

    const error = await getLargestError({ monochrome: true, contrast }, getExpectedColor);

    expect(error).toBeLessThan(0.51);
  });
});

describe("geometry", () => {
  const SIZE = { width: 200, height: 100 };
  const TRAPEZOID = createCorners([0.2, 0.1], [0.8, 0.1], [0.95, 0.5], [0.05, 0.5]);

  it("has the average lengths of the opposite edges", async () => {
    const image = await correctPhoto(encodeQuadrants(SIZE), { corners: TRAPEZOID });

    expect(image).toMatchObject({ width: 150, height: 50 });
  });

  it("straightens a slanted edge", async () => {
    // The boundary joins the points a quarter of the way along the top and the bottom edge.
    const getBoundaryX = (y) => 70 - (15 * (y - 10)) / 40;
    const bytes = encodeImage(SIZE, (x, y) => (x < getBoundaryX(y) ? RED : BLUE));

    const image = await correctPhoto(bytes, { corners: TRAPEZOID });

    const getColor = await readColors(imageProcessor, image);
    const rows = [1, 25, 48].map((y) => [getColor(34, y), getColor(41, y)]);
    expect(rows).toEqual(Array(3).fill([RED, BLUE]));
  });

  it.each([
    [90, [WHITE, RED, GREEN, BLUE]],
    [180, [BLUE, WHITE, RED, GREEN]],
    [270, [GREEN, BLUE, WHITE, RED]],
  ])("rotates clockwise by %i°", async (rotation, expectedQuadrants) => {
    const image = await correctPhoto(encodeQuadrants(SIZE), { rotation });

    expect(await readQuadrants(imageProcessor, image)).toEqual(expectedQuadrants);
  });

  it.each([[[1, 0, 3, 2]], [[3, 2, 1, 0]]])(
    "does not mirror for corner order %j",
    async (order) => {
      const corners = order.map((index) => FULL_FRAME[index]);

      const image = await correctPhoto(encodeQuadrants(SIZE), { corners });

      expect(await readQuadrants(imageProcessor, image)).toEqual([RED, GREEN, BLUE, WHITE]);
    },
  );
});

describe("shadow removal", () => {
  const SIZE = { width: 400, height: 300 };
  const SHADOW_START_X = 200;

  /** Reads a surface whose right half is in shadow, with a rectangle of `color` centred there. */
  async function readShadowedBoard({ surface = WHITE, color = surface, sidePx = 0, ...settings }) {
    const bytes = encodeImage(SIZE, (x, y) => {
      const isInside = Math.max(Math.abs(x - 300), Math.abs(y - 150)) < sidePx / 2;
      const illumination = x < SHADOW_START_X ? 0.9 : 0.55;
      return (isInside ? color : surface).map((level) => Math.round(level * illumination));
    });
    const image = await correctPhoto(bytes, { ...settings, removeShadows: true });
    return readColors(imageProcessor, image);
  }

  it("makes the surface white in the light and in the shadow", async () => {
    const getColor = await readShadowedBoard({});

    expect(Math.min(...getColor(100, 150), ...getColor(300, 150))).toBeGreaterThanOrEqual(252);
  });

  it("removes the tint of a warm lamp", async () => {
    const getColor = await readShadowedBoard({ surface: [255, 235, 205] });

    expect(getColorDistance(getColor(300, 150), WHITE)).toBeLessThanOrEqual(3);
  });

  it.each([
    ["a blue pen stroke", [40, 70, 170], 6],
    ["a faint grey pen stroke", [190, 190, 190], 6],
    ["the inside of a large black letter", [45, 45, 45], 50],
    ["the inside of a large red letter", [200, 40, 40], 50],
    ["a yellow sticky note", [250, 235, 130], 60],
    ["a pastel pink sticky note", [250, 200, 215], 60],
  ])("keeps the colour of %s in a shadow", async (_name, color, sidePx) => {
    const getColor = await readShadowedBoard({ color, sidePx });

    expect(getColorDistance(getColor(300, 150), color)).toBeLessThanOrEqual(10);
  });

  it("keeps the colour of paper that fills the photo", async () => {
    const surface = [255, 240, 110];

    const getColor = await readShadowedBoard({ surface });

    expect(getColorDistance(getColor(300, 150), surface)).toBeLessThanOrEqual(5);
  });

  it("evens a blackboard without whitening it", async () => {
    const getColor = await readShadowedBoard({ surface: [50, 50, 50] });

    expect(getColorDistance(getColor(300, 150), [45, 45, 45])).toBeLessThanOrEqual(2);
  });

  it("runs before the contrast formula", async () => {
    const getColor = await readShadowedBoard({ contrast: -50 });

    expect(getColorDistance(getColor(300, 150), [191, 191, 191])).toBeLessThanOrEqual(2);
  });
});
