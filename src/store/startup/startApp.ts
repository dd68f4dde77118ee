import type { Services } from "../../types";
import type { AppThunk } from "../createAppStore";
import { loadSettings } from "../settings/settingsSlice";

async function deleteOrphanImages({ repository, imageStore }: Services): Promise<void> {
  const referencedPaths = new Set(await repository.listImagePaths());
  const storedPaths = await imageStore.listImages();
  await imageStore.deleteImages(storedPaths.filter((path) => !referencedPaths.has(path)));
}

/**
 * Opens the database and repairs what an interrupted run left behind. An import writes its files
 * before its row, so this must finish before any screen can start one.
 */
export function startApp(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    await services.repository.open();
    await dispatch(loadSettings());
    // A failed repair, as on a full disk, must not block the boards; the next launch repeats it.
    await Promise.allSettled([
      services.imageStore.clearCaches(),
      deleteOrphanImages(services),
      services.repository.failRunningCaptures(),
    ]);
  };
}
