import { loadSkia } from "../../dev/loadSkia";
import { FULL_FRAME, scaleCorners } from "../../src/imaging/quadrilateral";

export const WHITE = [255, 255, 255];
export const BLACK = [0, 0, 0];
export const RED = [255, 0, 0];
export const GREEN = [0, 255, 0];
export const BLUE = [0, 0, 255];

export const NO_CORRECTION = {
  corners: FULL_FRAME,
  rotation: 0,
  removeShadows: false,
  monochrome: false,
  contrast: 0,
};

const SKIA_FORMATS = { jpeg: 3, png: 4, webp: 6 };
let skiaPromise;

/** `getColor(x, y)` returns red, green, blue and optionally alpha. */
export function createPixels({ width, height }, getColor) {
  const data = new Uint8Array(width * height * 4).fill(255);
  for (let index = 0; index < width * height; index++) {
    data.set(getColor(index % width, Math.floor(index / width)), index * 4);
  }
  return { width, height, data };
}

export async function encodeImage(size, getColor, format = "png", quality = 95) {
  skiaPromise ??= loadSkia();
  const skia = await skiaPromise;
  const data = skia.Data.fromBytes(createPixels(size, getColor).data);
  const image = skia.Image.MakeImage({ ...size, colorType: 4, alphaType: 3 }, data, size.width * 4);
  const bytes = image.encodeToBytes(SKIA_FORMATS[format], quality);
  image.dispose();
  return bytes;
}

/** Red, green, blue and white quadrants, clockwise from the top left. */
export function encodeQuadrants(size, format = "png") {
  const rows = [
    [RED, GREEN],
    [WHITE, BLUE],
  ];
  const getColor = (x, y) => rows[Number(y >= size.height / 2)][Number(x >= size.width / 2)];
  return encodeImage(size, getColor, format);
}

/** Resolves to a function that returns the red, green and blue at (x, y). */
export async function readColors(imageProcessor, image) {
  const region = { corners: scaleCorners(FULL_FRAME, image), outputSize: image };
  const [{ data }] = await imageProcessor.readRegions(image, [region]);
  return (x, y) => {
    const offset = (Math.floor(y) * image.width + Math.floor(x)) * 4;
    return Array.from(data.subarray(offset, offset + 3));
  };
}

/** The colour at the centre of each quadrant, clockwise from the top left, as 0 or 255 a channel. */
export async function readQuadrants(imageProcessor, image) {
  const getColor = await readColors(imageProcessor, image);
  return FULL_FRAME.map(({ x, y }) =>
    getColor((0.25 + x / 2) * image.width, (0.25 + y / 2) * image.height).map((level) =>
      level < 128 ? 0 : 255,
    ),
  );
}

export function getColorDistance(first, second) {
  return Math.max(...first.map((level, channel) => Math.abs(level - second[channel])));
}

/** Builds corners from `[x, y]` pairs. */
export function createCorners(...pairs) {
  return pairs.map(([x, y]) => ({ x, y }));
}
