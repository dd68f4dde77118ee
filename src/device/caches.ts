import { Directory, Paths } from "expo-file-system";

/** Where expo-camera, expo-image-picker and expo-image-manipulator leave copies of a photo. */
const PHOTO_CACHE_NAMES = ["Camera", "ImagePicker", "ImageManipulator"];
const EXPORT_CACHE_NAME = "Exports";

function deleteCacheDirectory(name: string): void {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) {
    directory.delete();
  }
}

export function getExportDirectory(): Directory {
  return new Directory(Paths.cache, EXPORT_CACHE_NAME);
}

export function clearPhotoCaches(): void {
  PHOTO_CACHE_NAMES.forEach(deleteCacheDirectory);
}

export function clearExportCache(): void {
  deleteCacheDirectory(EXPORT_CACHE_NAME);
}
