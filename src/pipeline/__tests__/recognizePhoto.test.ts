import { createNodeImageProcessor } from "../../../scripts/node/createNodeImageProcessor";
import { createFakeImageProcessor } from "../../../test/fakes/createFakeImageProcessor";
import {
  BLUE,
  encodeQuadrants,
  GREEN,
  NO_CORRECTION,
  readQuadrants,
  RED,
  WHITE,
} from "../../../test/support/testImages";
import { CancellationError } from "../../types";
import { correctPhoto } from "../correctPhoto";
import { recognizePhoto } from "../recognizePhoto";

function createRecognizer(uprightRotation, onRecognize = (_options) => {}) {
  return {
    recognizeText: jest.fn(async (_image, options) => {
      onRecognize(options);
      return { tokens: [], uprightRotation };
    }),
  };
}

async function createFakeSetup(textRecognizer) {
  const imageProcessor = createFakeImageProcessor();
  const photo = await imageProcessor.decodeImage(Uint8Array.of(1));
  const recognize = async (options = {}, correction = NO_CORRECTION) =>
    recognizePhoto(
      { imageProcessor, textRecognizer },
      await correctPhoto(imageProcessor, photo, correction),
      options,
    );
  return { imageProcessor, photo, recognize };
}

it.each(["correctedJpeg", "thumbnailJpeg"])("turns %s upright", async (key) => {
  const imageProcessor = await createNodeImageProcessor();
  const photo = await imageProcessor.decodeImage(await encodeQuadrants({ width: 80, height: 40 }));
  const services = { imageProcessor, textRecognizer: createRecognizer(90) };

  const result = await recognizePhoto(
    services,
    await correctPhoto(imageProcessor, photo, NO_CORRECTION),
  );

  const image = await imageProcessor.decodeImage(result[key]);
  expect(await readQuadrants(imageProcessor, image)).toEqual([WHITE, RED, GREEN, BLUE]);
});

it("adds the upright rotation to the requested one", async () => {
  const { recognize } = await createFakeSetup(createRecognizer(180));

  const result = await recognize({}, { ...NO_CORRECTION, rotation: 270 });

  expect(result.rotation).toBe(90);
});

it("reports progress that rises to 1", async () => {
  const { recognize } = await createFakeSetup(
    createRecognizer(0, (options) => options.onProgress(0.5)),
  );
  const fractions = [];

  await recognize({ onProgress: (fraction) => fractions.push(fraction) });

  expect(fractions).toEqual([0.2, expect.closeTo(0.575), 0.95, 1]);
});

it("does not start recognition when cancelled during the correction", async () => {
  const textRecognizer = createRecognizer(0);
  const { recognize } = await createFakeSetup(textRecognizer);
  const controller = new AbortController();

  const result = recognize({ signal: controller.signal });
  controller.abort();

  await expect(result).rejects.toThrow(CancellationError);
  expect(textRecognizer.recognizeText).not.toHaveBeenCalled();
});

it("releases every image but the caller's photo", async () => {
  const { imageProcessor, photo, recognize } = await createFakeSetup(createRecognizer(90));

  await recognize();

  expect([...imageProcessor.liveImageIds]).toEqual([photo.id]);
});

it("releases the corrected image when cancelled during recognition", async () => {
  const controller = new AbortController();
  const { imageProcessor, photo, recognize } = await createFakeSetup(
    createRecognizer(0, () => controller.abort()),
  );

  await expect(recognize({ signal: controller.signal })).rejects.toThrow(CancellationError);

  expect([...imageProcessor.liveImageIds]).toEqual([photo.id]);
});

it("releases the corrected image when it cannot be encoded", async () => {
  const { imageProcessor, photo, recognize } = await createFakeSetup(createRecognizer(0));
  jest.spyOn(imageProcessor, "encodeJpeg").mockRejectedValue(new Error("out of memory"));

  await expect(recognize()).rejects.toThrow("out of memory");

  expect([...imageProcessor.liveImageIds]).toEqual([photo.id]);
});
