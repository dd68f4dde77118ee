import type { ImageHandle, Services } from "../../types";
import { createPhotoCorrector, type PhotoCorrector } from "./createPhotoCorrector";

/** One reference to a decoded photo. Call `release` exactly once. */
export interface PhotoReference {
  image: Promise<ImageHandle>;
  corrector: PhotoCorrector;
  release: () => Promise<void>;
}

interface SharedPhoto {
  path: string;
  image: Promise<ImageHandle>;
  corrector: PhotoCorrector;
  referenceCount: number;
}

const sharedPhotos = new WeakMap<Services, SharedPhoto>();

function decodePhoto(services: Services, path: string): SharedPhoto {
  const { imageStore, imageProcessor } = services;
  const image = imageStore.readImage(path).then((bytes) => imageProcessor.decodeImage(bytes));
  const corrector = createPhotoCorrector(imageProcessor, image);
  const photo = { path, image, corrector, referenceCount: 0 };
  sharedPhotos.set(services, photo);
  image.catch(() => stopSharing(services, photo));
  return photo;
}

function stopSharing(services: Services, photo: SharedPhoto): void {
  if (sharedPhotos.get(services) === photo) {
    sharedPhotos.delete(services);
  }
}

/**
 * Decodes the photo at `path`, or joins the copy that another caller holds. Correction holds one,
 * so recognition does not decode or correct the photo again after Continue.
 */
export function acquirePhoto(services: Services, path: string): PhotoReference {
  const latestPhoto = sharedPhotos.get(services);
  const photo = latestPhoto?.path === path ? latestPhoto : decodePhoto(services, path);
  photo.referenceCount += 1;

  async function release() {
    photo.referenceCount -= 1;
    if (photo.referenceCount === 0) {
      stopSharing(services, photo);
      // A photo that failed to decode has no handle to release.
      await photo.corrector
        .discardPreparation()
        .then(async () => services.imageProcessor.releaseImage(await photo.image))
        .catch(() => {});
    }
  }

  return { image: photo.image, corrector: photo.corrector, release };
}
