import { createNodeImageProcessor } from "../../../scripts/node/createNodeImageProcessor";
import {
  BLACK,
  createCorners,
  encodeImage,
  encodeQuadrants,
  RED,
  WHITE,
} from "../../../test/support/testImages";

const SIZE = { width: 256, height: 256 };
const OUTPUT_SIZE = { width: 30, height: 10 };

let imageProcessor;

beforeAll(async () => {
  imageProcessor = await createNodeImageProcessor();
});

async function readRegion(bytes, corners) {
  const image = await imageProcessor.decodeImage(bytes);
  const [pixels] = await imageProcessor.readRegions(image, [{ corners, outputSize: OUTPUT_SIZE }]);
  return pixels;
}

it("averages fine stripes when it reduces a rotated region", async () => {
  const stripes = await encodeImage(SIZE, (x) => (x % 2 === 0 ? BLACK : WHITE));

  const { data } = await readRegion(
    stripes,
    createCorners([30, 50], [230, 70], [224, 130], [24, 110]),
  );

  const redErrors = data
    .filter((_level, index) => index % 4 === 0)
    .map((level) => Math.abs(level - 128));
  expect(Math.max(...redErrors)).toBeLessThanOrEqual(2);
});

it("repeats the edge pixels beyond the image", async () => {
  const corners = createCorners([-20, -5], [10, -5], [10, 5], [-20, 5]);

  const { data } = await readRegion(await encodeQuadrants(SIZE), corners);

  expect(Array.from(data.subarray(0, 4))).toEqual([...RED, 255]);
});

it("returns pixels that own their whole buffer", async () => {
  const corners = createCorners([0, 0], [30, 0], [30, 10], [0, 10]);

  const { data } = await readRegion(await encodeQuadrants(SIZE), corners);

  expect(data.buffer.byteLength).toBe(30 * 10 * 4);
});

it("rejects a released image", async () => {
  const image = await imageProcessor.decodeImage(await encodeQuadrants(SIZE));
  await imageProcessor.releaseImage(image);

  await expect(imageProcessor.encodeJpeg(image)).rejects.toThrow(`id ${image.id} is released`);
});
