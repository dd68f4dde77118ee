import { importPhoto } from "../../pipeline/importPhoto";
import type { Capture, PhotoFile } from "../../types";
import type { AppThunk } from "../createAppStore";
import { createImageFile, writeImagesThenRow } from "./imageFiles";

/** Saves `photo` as a pending capture and resolves to its id. A failure leaves no row or file. */
export function importCapture(photo: PhotoFile): AppThunk<Promise<string>> {
  return async (_dispatch, _getState, services) => {
    const { photoPicker, imageProcessor, imageStore, repository, createId } = services;
    const imported = await importPhoto(imageProcessor, await photoPicker.readPhoto(photo));
    const original = createImageFile(services, imported.originalJpeg);
    const thumbnail = createImageFile(services, imported.thumbnailJpeg);
    const capture: Capture = {
      id: createId(),
      ...imported.correction,
      ...imported.size,
      originalPath: original.path,
      correctedPath: null,
      thumbnailPath: thumbnail.path,
      detectedCorners: imported.detectedCorners,
      ocrStatus: "pending",
      createdAt: new Date().toISOString(),
    };
    await writeImagesThenRow(imageStore, [original, thumbnail], () =>
      repository.createCapture(capture),
    );
    return capture.id;
  };
}
