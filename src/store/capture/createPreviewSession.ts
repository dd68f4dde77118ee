import { PREVIEW_SIDE_PX, renderCorrectionPreview } from "../../pipeline/renderCorrectionPreview";
import type { CorrectionPreview } from "../../pipeline/renderCorrectionPreview";
import type { Correction, Services } from "../../types";
import { isSameCorrection } from "./correction";
import { acquirePhoto } from "./sharedPhoto";

export interface PreviewListener {
  onPreview: (preview: CorrectionPreview) => void;
  onError: () => void;
}

export interface PreviewSession {
  /**
   * Renders one correction at a time, and skips a request that repeats the last one or that a newer
   * one overtakes. With `shouldPrepare`, the full-size result is started after the preview.
   */
  requestPreview: (correction: Correction, options?: { shouldPrepare: boolean }) => void;
  /** Resolves to whether the photo shows a light surface. */
  isSurfaceLight: () => Promise<boolean>;
  /** Releases the session's images once the work in progress has ended. */
  close: () => Promise<void>;
}

interface PreviewRequest {
  correction: Correction;
  shouldPrepare: boolean;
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
  let latestRequest: PreviewRequest | null = null;

  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = lastTask.then(task);
    lastTask = result.catch(() => {});
    return result;
  }

  async function renderRequest(request: PreviewRequest) {
    if (request === latestRequest) {
      onPreview(
        await renderCorrectionPreview(imageProcessor, await reducedImage, request.correction),
      );
    }
    if (request === latestRequest && request.shouldPrepare) {
      photo.corrector.prepareCorrection(request.correction);
    }
  }

  return {
    requestPreview(correction, { shouldPrepare } = { shouldPrepare: false }) {
      if (latestRequest === null || !isSameCorrection(latestRequest.correction, correction)) {
        const request = { correction, shouldPrepare };
        latestRequest = request;
        enqueueTask(() => renderRequest(request)).catch(onError);
      }
    },

    isSurfaceLight: () =>
      enqueueTask(async () => (await imageProcessor.detectSurface(await reducedImage)).isLight),

    async close() {
      latestRequest = null;
      // A copy that failed to render has no handle to release.
      await enqueueTask(async () => imageProcessor.releaseImage(await reducedImage)).catch(
        () => {},
      );
      await photo.release();
    },
  };
}
