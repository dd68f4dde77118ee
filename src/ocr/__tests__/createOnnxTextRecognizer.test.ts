import { readFileSync } from "node:fs";
import path from "node:path";

import { createNodeImageProcessor } from "../../../scripts/node/createNodeImageProcessor";
import { createNodeRuntime } from "../../../scripts/node/createNodeTextRecognizer";
import { groupTokensByLine, joinTokens } from "../../board/tokenText";
import { CancellationError } from "../../types";
import { createOnnxTextRecognizer } from "../createOnnxTextRecognizer";

const PHOTO_PATH = path.resolve(__dirname, "../../../test/fixtures/photos/acceptance");
const { corners, lines: EXPECTED_LINES } = JSON.parse(readFileSync(`${PHOTO_PATH}.json`, "utf8"));

const loadRuntime = async () => createNodeRuntime({ threadCount: 2 });

let imageProcessor;
let recognizer;
let photo;
let board;

function correctPhoto(changes = {}) {
  const correction = { corners, rotation: 0, removeShadows: true, monochrome: false, contrast: 0 };
  return imageProcessor.correctImage(photo, { ...correction, ...changes });
}

function getIncludedLines({ tokens }) {
  return groupTokensByLine(tokens.filter(({ included }) => included)).map(joinTokens);
}

beforeAll(async () => {
  imageProcessor = await createNodeImageProcessor();
  recognizer = createOnnxTextRecognizer(imageProcessor, loadRuntime);
  photo = await imageProcessor.decodeImage(new Uint8Array(readFileSync(`${PHOTO_PATH}.jpg`)));
  board = await correctPhoto();
});

describe("an upright board with one line and erased residue", () => {
  const progress = [];
  let recognition;

  beforeAll(async () => {
    const onProgress = (fraction) => progress.push(fraction);
    recognition = await recognizer.recognizeText(board, { onProgress });
  });

  it("includes one token for each word of the line", () => {
    expect(recognition.tokens.filter(({ included }) => included)).toMatchObject([
      { text: "Buy", language: "en", lineIndex: 0, hasLeadingSpace: false },
      { text: "纸张", language: "zh", lineIndex: 0, hasLeadingSpace: true },
      { text: "@Lin", language: "en", lineIndex: 0, hasLeadingSpace: true },
      { text: "2025-03-04", language: "unknown", lineIndex: 0, hasLeadingSpace: true },
    ]);
  });

  it("keeps the residue as excluded tokens", () => {
    expect(recognition.tokens.some(({ included }) => !included)).toBe(true);
  });

  it("reports increasing progress that ends at 1", () => {
    expect(progress).toEqual([...progress].sort());
    expect(progress.at(-1)).toBe(1);
  });

  it.each([
    [90, 270],
    [180, 180],
    [270, 90],
  ])("reads it after a rotation of %i°, and asks for %i°", async (rotation, expectedRotation) => {
    const turned = await recognizer.recognizeText(await correctPhoto({ rotation }));

    expect(turned.uprightRotation).toBe(expectedRotation);
    expect(getIncludedLines(turned)).toEqual(EXPECTED_LINES);
    expect(turned.tokens[0].box.x).toBeCloseTo(recognition.tokens[0].box.x, 2);
    expect(turned.tokens[0].box.y).toBeCloseTo(recognition.tokens[0].box.y, 2);
  });
});

it("reads light text on a dark surface", async () => {
  const invertPixels = (pixels) => ({ ...pixels, data: pixels.data.map((level) => 255 - level) });
  const readRegions = async (image, regions) =>
    (await imageProcessor.readRegions(image, regions)).map(invertPixels);

  const recognition = await createOnnxTextRecognizer({ readRegions }, loadRuntime).recognizeText(
    board,
  );

  expect(getIncludedLines(recognition)).toEqual(EXPECTED_LINES);
});

it("returns no tokens for a blank image", async () => {
  const blank = await imageProcessor.resizeImage(await correctPhoto({ contrast: -100 }), 200);

  expect(await recognizer.recognizeText(blank)).toEqual({ tokens: [], uprightRotation: 0 });
});

it("rejects with CancellationError when it is aborted midway", async () => {
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };

  await expect(recognizer.recognizeText(board, options)).rejects.toThrow(CancellationError);
});

describe("model loading", () => {
  const runtime = { createSession: async () => ({}) };

  it("loads nothing until it is asked to", () => {
    const load = jest.fn();

    createOnnxTextRecognizer(imageProcessor, load);

    expect(load).not.toHaveBeenCalled();
  });

  it("loads once for concurrent calls", async () => {
    const load = jest.fn().mockResolvedValue(runtime);
    const { loadModels } = createOnnxTextRecognizer(imageProcessor, load);

    await Promise.all([loadModels(), loadModels()]);

    expect(load).toHaveBeenCalledTimes(1);
  });

  it("tries again after a failure", async () => {
    const load = jest.fn().mockRejectedValueOnce(new Error("no memory")).mockResolvedValue(runtime);
    const { loadModels } = createOnnxTextRecognizer(imageProcessor, load);

    await expect(loadModels()).rejects.toThrow("no memory");
    await expect(loadModels()).resolves.toBeUndefined();
  });
});
