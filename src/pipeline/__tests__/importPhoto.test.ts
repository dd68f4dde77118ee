import { createNodeImageProcessor } from "../../../scripts/node/createNodeImageProcessor";
import { createFakeImageProcessor } from "../../../test/fakes/createFakeImageProcessor";
import { createCorners, encodeQuadrants } from "../../../test/support/testImages";
import { importPhoto } from "../importPhoto";

const BYTES = Uint8Array.of(1);

it("encodes the photo at its size and a thumbnail", async () => {
  const imageProcessor = await createNodeImageProcessor();

  const photo = await importPhoto(
    imageProcessor,
    await encodeQuadrants({ width: 720, height: 400 }),
  );

  const images = [photo.originalJpeg, photo.thumbnailJpeg].map(imageProcessor.decodeImage);
  expect(await Promise.all(images)).toMatchObject([photo.size, { width: 360, height: 200 }]);
});

it.each([true, false])(
  "starts at the detected corners, with removeShadows = isLight = %s",
  async (isLight) => {
    const corners = createCorners([0.1, 0.1], [0.9, 0.2], [0.9, 0.8], [0.1, 0.9]);
    const imageProcessor = createFakeImageProcessor();
    imageProcessor.detectSurface = async () => ({ corners, isLight });

    const { correction } = await importPhoto(imageProcessor, BYTES);

    expect(correction).toEqual({
      corners,
      rotation: 0,
      removeShadows: isLight,
      monochrome: false,
      contrast: 0,
    });
  },
);

it("releases its images", async () => {
  const imageProcessor = createFakeImageProcessor();

  await importPhoto(imageProcessor, BYTES);

  expect(imageProcessor.liveImageIds.size).toBe(0);
});

it("releases its images when encoding fails", async () => {
  const imageProcessor = createFakeImageProcessor();
  imageProcessor.encodeJpeg = () => Promise.reject(new Error("out of memory"));

  await expect(importPhoto(imageProcessor, BYTES)).rejects.toThrow("out of memory");

  expect(imageProcessor.liveImageIds.size).toBe(0);
});
