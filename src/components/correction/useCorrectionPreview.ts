import { fromByteArray } from "base64-js";
import { useEffect, useRef, useState } from "react";

import { useServices } from "../../hooks/useServices";
import { isSameCorrection } from "../../store/capture/correction";
import { createPreviewSession } from "../../store/capture/createPreviewSession";
import type { PreviewSession } from "../../store/capture/createPreviewSession";
import type { Capture, Correction } from "../../types";

export type PreviewImage =
  { status: "loading" } | { status: "failed" } | { status: "ready"; uri: string };

interface CorrectionPreviewState {
  previewImage: PreviewImage;
  /** Resolves to undefined when the photo cannot be read. */
  isSurfaceLight: () => Promise<boolean | undefined>;
}

/** Renders the live result of `correction`. Null keeps the last result and renders nothing. */
export function useCorrectionPreview(
  capture: Capture,
  photoPath: string,
  correction: Correction | null,
): CorrectionPreviewState {
  const services = useServices();
  const sessionRef = useRef<PreviewSession | null>(null);
  const [previewImage, setPreviewImage] = useState<PreviewImage>({ status: "loading" });

  useEffect(() => {
    const session = createPreviewSession(services, photoPath, {
      onPreview: ({ jpeg }) =>
        setPreviewImage({ status: "ready", uri: `data:image/jpeg;base64,${fromByteArray(jpeg)}` }),
      onError: () => setPreviewImage({ status: "failed" }),
    });
    sessionRef.current = session;
    return () => void session.close();
  }, [services, photoPath]);

  useEffect(() => {
    if (correction !== null) {
      // Most users continue with the stored correction, so its full-size result is made meanwhile.
      const shouldPrepare = capture.ocrStatus !== "done" && isSameCorrection(capture, correction);
      sessionRef.current?.requestPreview(correction, { shouldPrepare });
    }
  }, [services, capture, photoPath, correction]);

  return {
    previewImage,
    isSurfaceLight: async () => sessionRef.current?.isSurfaceLight().catch(() => undefined),
  };
}
