import { buildCapture } from "../../../../test/support/buildRecords";
import { flushPromises, openStoredCapture } from "../../../../test/support/captureFixtures";
import { getCorrection } from "../correction";
import { createPreviewSession } from "../createPreviewSession";
import { recognizeCapture } from "../recognizeCapture";

const CORRECTION = getCorrection(buildCapture("capture"));

async function openSession(photoPath = "capture-original.jpg") {
  const context = await openStoredCapture("pending");
  const listener = { onPreview: jest.fn(), onError: jest.fn() };
  const decodeImage = jest.spyOn(context.imageProcessor, "decodeImage");
  const session = createPreviewSession(context.services, photoPath, listener);
  return { ...context, ...listener, decodeImage, session };
}

it("renders from the reduced copy of the photo", async () => {
  const { session, imageProcessor } = await openSession();
  const resizeImage = jest.spyOn(imageProcessor, "resizeImage");
  const correctImage = jest.spyOn(imageProcessor, "correctImage");

  session.requestPreview(CORRECTION);
  await flushPromises();

  expect(correctImage).toHaveBeenCalledWith(await resizeImage.mock.results[0].value, CORRECTION);
});

it("skips the requests that a newer one overtakes", async () => {
  const { session, imageProcessor } = await openSession();
  const correctImage = jest.spyOn(imageProcessor, "correctImage");

  [10, 20, 30].forEach((contrast) => session.requestPreview({ ...CORRECTION, contrast }));
  await flushPromises();

  expect(correctImage.mock.calls.map(([, correction]) => correction.contrast)).toEqual([30]);
});

it("releases every image when it is closed before the photo is decoded", async () => {
  const { session, imageProcessor } = await openSession();
  session.requestPreview(CORRECTION);

  await session.close();

  expect(imageProcessor.liveImageIds.size).toBe(0);
});

it("shares its decoded photo with recognition", async () => {
  const { store, decodeImage } = await openSession();

  await store.dispatch(recognizeCapture());

  expect(decodeImage).toHaveBeenCalledTimes(1);
});

it("reports a photo that cannot be read", async () => {
  const { onError } = await openSession("missing.jpg");

  await flushPromises();

  expect(onError).toHaveBeenCalled();
});
