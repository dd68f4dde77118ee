/** Helpers for the in-memory file system that jest-expo puts under expo-file-system. */
import { Directory, File, Paths } from "expo-file-system";

export function resetFileSystem() {
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) {
    entry.delete();
  }
}

export function createFile(directory: Directory, path: string, content: string | Uint8Array) {
  const file = new File(directory, path);
  file.create({ intermediates: true });
  file.write(content);
  return file;
}

/** Returns the path of each file under `directory`, relative to it. */
export function listFilePaths(directory: Directory): string[] {
  return directory
    .list()
    .flatMap((entry) =>
      entry instanceof Directory
        ? listFilePaths(entry).map((path) => `${entry.name}/${path}`)
        : [entry.name],
    );
}

export function setAvailableDiskSpace(byteCount: number) {
  jest.spyOn(Paths, "availableDiskSpace", "get").mockReturnValue(byteCount);
}

export function failNextWrite(message: string) {
  jest.spyOn(File.prototype, "write").mockImplementationOnce(() => {
    throw new Error(message);
  });
}
