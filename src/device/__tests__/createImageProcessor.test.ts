import { readFileSync } from "node:fs";
import path from "node:path";
import { TextDecoder } from "node:util";

import { Skia } from "@shopify/react-native-skia";

import { createNodeImageProcessor } from "../../../scripts/node/createNodeImageProcessor";
import { loadSkia } from "../../../dev/loadSkia";
import { copyToWorkletRuntime } from "../../../test/support/copyToWorkletRuntime";
import { encodeImage, NO_CORRECTION } from "../../../test/support/testImages";
import { createImageProcessor } from "../createImageProcessor";

// CanvasKit stands in for the native module, which crosses runtimes by reference.
jest.mock("@shopify/react-native-skia", () => ({ Skia: { isHostObject: true } }));

const worklets = jest.requireMock("react-native-worklets");
const createWorkletRuntime = jest.spyOn(worklets, "createWorkletRuntime");
jest
  .spyOn(worklets, "runOnRuntimeAsync")
  .mockImplementation(async (_runtime, worklet, ...parameters) =>
    copyToWorkletRuntime(copyToWorkletRuntime(worklet)(...copyToWorkletRuntime(parameters))),
  );

const PHOTO_PATH = path.resolve(__dirname, "../../../test/fixtures/photos/kanban_02.jpg");

beforeAll(async () => {
  // CanvasKit needs UTF-16, which the decoder that Expo installs lacks.
  Object.assign(globalThis, { TextDecoder });
  Object.assign(Skia, await loadSkia());
});

async function runEveryOperation(imageProcessor, bytes) {
  const decodedImage = await imageProcessor.decodeImage(bytes);
  const image = await imageProcessor.resizeImage(decodedImage, 400);
  await imageProcessor.releaseImage(decodedImage);
  const { corners } = await imageProcessor.detectSurface(image);
  const correction = { ...NO_CORRECTION, corners, rotation: 90, removeShadows: true, contrast: 20 };
  const jpeg = await imageProcessor.encodeJpeg(
    await imageProcessor.correctImage(image, correction),
  );
  return { corners, jpeg: Buffer.from(jpeg).toString("base64") };
}

it("creates no runtime before the first call", () => {
  createImageProcessor();

  expect(createWorkletRuntime).not.toHaveBeenCalled();
});

it.each([
  ["a whiteboard photo", async () => readFileSync(PHOTO_PATH)],
  ["a transparent image", () => encodeImage({ width: 40, height: 40 }, (x) => [255, 255, 255, x])],
])("gives Node's result for %s from serialized worklets", async (_name, loadBytes) => {
  const bytes = await loadBytes();

  const result = await runEveryOperation(createImageProcessor(), bytes);

  expect(result).toEqual(await runEveryOperation(await createNodeImageProcessor(), bytes));
});
