import * as fc from "fast-check";

import { createNodeImageProcessor } from "../../../scripts/node/createNodeImageProcessor";
import {
  BLACK,
  BLUE,
  encodeImage,
  encodeQuadrants,
  GREEN,
  readColors,
  readQuadrants,
  RED,
  WHITE,
} from "../../../test/support/testImages";
import { PhotoError } from "../../types";

const SIZE = { width: 64, height: 32 };
const GIF = Buffer.from("R0lGODdhAgABAIAAAP8AAAAA/ywAAAAAAgABAAACAkQKADs=", "base64");
const BMP = Buffer.from(
  "Qk0+AAAAAAAAADYAAAAoAAAAAgAAAAEAAAABABgAAAAAAAgAAAAAAAAAAAAAAAAAAAAAAAAAAAD//wAAAAA=",
  "base64",
);

let imageProcessor;

beforeAll(async () => {
  imageProcessor = await createNodeImageProcessor();
});

function insertExif(jpeg, orientation, trailer = "") {
  const tiff = `4d4d002a00000008000101120003000000010${orientation.toString().padStart(3, "0")}000000000000`;
  const payload = Buffer.concat([
    Buffer.from("Exif\0\0"),
    Buffer.from(tiff, "hex"),
    Buffer.from(trailer, "latin1"),
  ]);
  const header = Buffer.of(0xff, 0xe1, 0, payload.length + 2);
  return Buffer.concat([jpeg.subarray(0, 2), header, payload, jpeg.subarray(2)]);
}

async function getRefusalReason(bytes) {
  const error = await imageProcessor.decodeImage(bytes).catch((rejection) => rejection);
  expect(error).toBeInstanceOf(PhotoError);
  return error.reason;
}

describe("a readable photo", () => {
  it.each(["jpeg", "png", "webp"])("decodes as %s", async (format) => {
    const image = await imageProcessor.decodeImage(await encodeQuadrants(SIZE, format));

    expect(await readQuadrants(imageProcessor, image)).toEqual([RED, GREEN, BLUE, WHITE]);
  });

  it.each([
    ["GIF", GIF],
    ["BMP", BMP],
  ])("decodes as %s", async (_format, bytes) => {
    const getColor = await readColors(imageProcessor, await imageProcessor.decodeImage(bytes));

    expect([getColor(0, 0), getColor(1, 0)]).toEqual([RED, BLUE]);
  });

  it.each([
    [0, [RED, GREEN, BLUE, WHITE]],
    [1, [RED, GREEN, BLUE, WHITE]],
    [2, [GREEN, RED, WHITE, BLUE]],
    [3, [BLUE, WHITE, RED, GREEN]],
    [4, [WHITE, BLUE, GREEN, RED]],
    [5, [RED, WHITE, BLUE, GREEN]],
    [6, [WHITE, RED, GREEN, BLUE]],
    [7, [BLUE, GREEN, RED, WHITE]],
    [8, [GREEN, BLUE, WHITE, RED]],
  ])("is upright for EXIF orientation %i", async (orientation, expectedQuadrants) => {
    const bytes = insertExif(await encodeQuadrants(SIZE, "jpeg"), orientation);

    const image = await imageProcessor.decodeImage(bytes);

    expect(await readQuadrants(imageProcessor, image)).toEqual(expectedQuadrants);
  });

  it("is encoded again without its metadata", async () => {
    const bytes = insertExif(await encodeQuadrants(SIZE, "jpeg"), 6, "GPS position");

    const jpeg = await imageProcessor.encodeJpeg(await imageProcessor.decodeImage(bytes));

    expect(Buffer.from(jpeg).toString("latin1")).not.toMatch(/Exif|GPS/);
  });

  it("may have a video appended, as a motion photo does", async () => {
    const bytes = Buffer.concat([await encodeQuadrants(SIZE, "jpeg"), Buffer.alloc(5000, 0xd9)]);

    expect(await imageProcessor.decodeImage(bytes)).toMatchObject(SIZE);
  });

  it("is downscaled to 4096 px on the long side", async () => {
    const bytes = await encodeQuadrants({ width: 16, height: 8192 });

    expect(await imageProcessor.decodeImage(bytes)).toMatchObject({ width: 8, height: 4096 });
  });

  it.each([
    ["dark text", BLACK, 4, WHITE],
    ["light text", WHITE, 4, BLACK],
    ["a light screenshot", WHITE, 60, WHITE],
  ])("gets a contrasting background for %s", async (_name, color, contentWidth, expectedColor) => {
    const bytes = await encodeImage(SIZE, (x) => [...color, x < contentWidth ? 255 : 0]);

    const getColor = await readColors(imageProcessor, await imageProcessor.decodeImage(bytes));

    expect(getColor(63, 0)).toEqual(expectedColor);
  });
});

describe("a refused file", () => {
  it.each([
    ["empty", ""],
    ["notAnImage", "Meeting notes"],
    ["notAnImage", "%PDF-1.7"],
    ["notAnImage", "\0\0\0\x18ftypmp42"],
    ["unsupportedFormat", "\0\0\0\x18ftypheic"],
    ["unsupportedFormat", "\0\0\0\x18ftypavif"],
    ["unsupportedFormat", "II*\0"],
  ])("has the reason %s for the content %j", async (expectedReason, content) => {
    expect(await getRefusalReason(Buffer.from(content, "latin1"))).toBe(expectedReason);
  });

  it.each(["jpeg", "png", "webp"])("is truncated wherever a %s file is cut", async (format) => {
    const bytes = await encodeQuadrants(SIZE, format);

    await fc.assert(
      fc.asyncProperty(fc.integer({ min: 12, max: bytes.length - 5 }), async (byteCount) => {
        expect(await getRefusalReason(bytes.subarray(0, byteCount))).toBe("truncated");
      }),
      { seed: 1 },
    );
  });

  it("is truncated although its embedded thumbnail is complete", async () => {
    const bytes = insertExif(await encodeQuadrants(SIZE, "jpeg"), 1, "\xff\xd8\xff\xd9");

    expect(await getRefusalReason(bytes.subarray(0, -10))).toBe("truncated");
  });

  it("is too large when a PNG header declares over 120 megapixels", async () => {
    const bytes = Buffer.from(await encodeQuadrants(SIZE));
    bytes.writeUInt32BE(12_000, 16);
    bytes.writeUInt32BE(10_001, 20);

    expect(await getRefusalReason(bytes)).toBe("tooLarge");
  });

  it("is too large when a JPEG header declares over 120 megapixels", async () => {
    const bytes = Buffer.from(await encodeQuadrants(SIZE, "jpeg"));
    const frameOffset = bytes.indexOf(Buffer.of(0xff, 0xc0));
    bytes.writeUInt16BE(10_001, frameOffset + 5);
    bytes.writeUInt16BE(12_000, frameOffset + 7);

    expect(await getRefusalReason(bytes)).toBe("tooLarge");
  });

  it("is unreadable when a complete file has no image data", async () => {
    const bytes = Buffer.from("ffd8ffda0002ffd9", "hex");

    expect(await getRefusalReason(bytes)).toBe("unreadable");
  });
});
