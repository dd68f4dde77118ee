import { buildCapture } from "../../../../test/support/buildRecords";
import { flushPromises, openStoredCapture } from "../../../../test/support/captureFixtures";
import { selectCapture } from "../captureSlice";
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

it("does not render a repeated request again", async () => {
  const { session, onPreview } = await openSession();
  session.requestPreview(CORRECTION);
  await flushPromises();

  session.requestPreview({ ...CORRECTION });
  await flushPromises();

  expect(onPreview).toHaveBeenCalledTimes(1);
});

describe("a prepared correction", () => {
  async function prepareCorrection(correction) {
    const context = await openSession();
    context.session.requestPreview(correction, { shouldPrepare: true });
    await flushPromises();
    return { ...context, correctImage: jest.spyOn(context.imageProcessor, "correctImage") };
  }

  it("is used by recognition", async () => {
    const { store, correctImage } = await prepareCorrection(CORRECTION);

    await store.dispatch(recognizeCapture());

    expect(correctImage).not.toHaveBeenCalled();
  });

  it("is replaced when the saved correction differs", async () => {
    const { store, correctImage } = await prepareCorrection({ ...CORRECTION, contrast: 40 });

    await store.dispatch(recognizeCapture());

    expect(correctImage.mock.calls.map(([, correction]) => correction)).toEqual([CORRECTION]);
  });

  it("is released when it is replaced", async () => {
    const { store, session, imageProcessor } = await prepareCorrection({
      ...CORRECTION,
      contrast: 40,
    });

    await store.dispatch(recognizeCapture());
    await session.close();

    expect(imageProcessor.liveImageIds.size).toBe(0);
  });

  it("is released when the session closes", async () => {
    const { session, imageProcessor } = await prepareCorrection(CORRECTION);

    await session.close();

    expect(imageProcessor.liveImageIds.size).toBe(0);
  });

  it("is made again when preparing it failed", async () => {
    const { store, session, imageProcessor, onPreview } = await openSession();
    onPreview.mockImplementation(() =>
      jest.spyOn(imageProcessor, "correctImage").mockRejectedValueOnce(new Error("out of memory")),
    );
    session.requestPreview(CORRECTION, { shouldPrepare: true });
    await flushPromises();

    await store.dispatch(recognizeCapture());

    expect(selectCapture(store.getState()).ocrStatus).toBe("done");
  });

  it("is not started after recognition has corrected the photo", async () => {
    const { store, session, imageProcessor } = await openSession();
    await store.dispatch(recognizeCapture());
    const correctImage = jest.spyOn(imageProcessor, "correctImage");

    session.requestPreview(CORRECTION, { shouldPrepare: true });
    await flushPromises();

    expect(correctImage).toHaveBeenCalledTimes(1);
  });
});
