import type { AppThunk } from "../createAppStore";

export interface StorageUsage {
  boardCount: number;
  imageCount: number;
  imageByteCount: number;
  textByteCount: number;
}

export function readStorageUsage(): AppThunk<Promise<StorageUsage>> {
  return async (_dispatch, _getState, { repository, imageStore }) => {
    const [boardCount, textByteCount, imagePaths, imageByteCount] = await Promise.all([
      repository.countBoards(),
      repository.getContentByteCount(),
      imageStore.listImages(),
      imageStore.getByteCount(),
    ]);
    return { boardCount, imageCount: imagePaths.length, imageByteCount, textByteCount };
  };
}
