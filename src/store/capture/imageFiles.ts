import type { ImageStore, Services } from "../../types";

export interface ImageFile {
  path: string;
  bytes: Uint8Array;
}

/** Each image gets a new name, so no file is overwritten and no cached picture goes stale. */
export function createImageFile({ createId }: Services, bytes: Uint8Array): ImageFile {
  return { path: `${createId()}.jpg`, bytes };
}

/** Never rejects: a file that stays is unreferenced, and is removed at the next launch. */
export async function deleteUnreferencedImages(
  imageStore: ImageStore,
  paths: (string | null)[],
): Promise<void> {
  await imageStore.deleteImages(paths.filter((path) => path !== null)).catch(() => {});
}

/** Writes `files`, then the row that names them. After any failure, none of the files remains. */
export async function writeImagesThenRow(
  imageStore: ImageStore,
  files: ImageFile[],
  writeRow: () => Promise<void>,
): Promise<void> {
  try {
    for (const { path, bytes } of files) {
      await imageStore.writeImage(path, bytes);
    }
    await writeRow();
  } catch (error) {
    await deleteUnreferencedImages(
      imageStore,
      files.map((file) => file.path),
    );
    throw error;
  }
}
