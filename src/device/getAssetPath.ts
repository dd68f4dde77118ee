import { Asset } from "expo-asset";

/** Returns the file path of a bundled asset. In a release build, `downloadAsync` only copies it. */
export async function getAssetPath(moduleId: number): Promise<string> {
  const { localUri } = await Asset.fromModule(moduleId).downloadAsync();
  if (!localUri) throw new Error(`asset with moduleId ${moduleId} has localUri ${localUri}`);
  return decodeURIComponent(localUri.replace(/^file:\/\//, ""));
}
