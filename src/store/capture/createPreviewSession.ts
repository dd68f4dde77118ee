import { PREVIEW_SIDE_PX, renderCorrectionPreview } from "../../pipeline/renderCorrectionPreview";
import type { CorrectionPreview } from "../../pipeline/renderCorrectionPreview";
import type { Correction, Services } from "../../types";
import { acquirePhoto } from "./sharedPhoto";

export interface PreviewListener {
  onPreview: (preview: CorrectionPreview) => void;
  onError: () => void;
}

export interface PreviewSession {
  /** Renders one correction at a time. A request that a newer one overtakes is skipped. */
  requestPreview: (correction: Correction) => void;
  /** Resolves to whether the photo shows a light surface. */
  isSurfaceLight: () => Promise<boolean>;
  /** Releases the session's images once the work in progress has ended. */
  close: () => Promise<void>;
}

/** Holds the photo at `photoPath` and a reduced copy, from which it renders the live result. */
export function createPreviewSession(
  services: Services,
  photoPath: string,
  { onPreview, onError }: PreviewListener,
): PreviewSession {
  const { imageProcessor } = services;
  const photo = acquirePhoto(services, photoPath);
  const reducedImage = photo.image.then((image) =>
    imageProcessor.resizeImage(image, PREVIEW_SIDE_PX),
  );
  let lastTask: Promise<unknown> = reducedImage.catch(onError);
  let requestedCorrection: Correction | null = null;

  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = lastTask.then(task);
    lastTask = result.catch(() => {});
    return result;
  }

  async function renderRequestedCorrection() {
    const correction = requestedCorrection;
    requestedCorrection = null;
    if (correction !== null) {
      onPreview(await renderCorrectionPreview(imageProcessor, await reducedImage, correction));
    }
  }

  return {
    requestPreview(correction) {
      requestedCorrection = correction;
      enqueueTask(renderRequestedCorrection).catch(onError);
    },

    isSurfaceLight: () =>
      enqueueTask(async () => (await imageProcessor.detectSurface(await reducedImage)).isLight),

    async close() {
      requestedCorrection = null;
      // A copy that failed to render has no handle to release.
      await enqueueTask(async () => imageProcessor.releaseImage(await reducedImage)).catch(
        () => {},
      );
      await photo.release();
    },
  };
}
