import { type Directory, File } from "expo-file-system";

import { StorageFullError } from "../types";
import { isDiskFull } from "./diskSpace";

const TEMPORARY_FILE_NAME = "write.tmp";

function writeAllBytes(file: File, bytes: Uint8Array): void {
  file.write(bytes);
  // Android makes one write call and ignores its count, so a full disk can truncate silently.
  if (file.size !== bytes.byteLength) {
    throw new Error(`ENOSPC: wrote ${file.size} of ${bytes.byteLength} bytes`);
  }
}

/**
 * Writes a temporary file and renames it, so that `fileName` never holds partial content. Every
 * step is synchronous, so two writes cannot share the temporary file. Throws `StorageFullError`.
 */
export function writeFileAtomically(
  directory: Directory,
  fileName: string,
  bytes: Uint8Array,
): File {
  const temporaryFile = new File(directory, TEMPORARY_FILE_NAME);
  // expo-file-system leaves "[", "]" and "^" unescaped, which java.net.URI rejects.
  const file = new File(`${directory.uri}/${encodeURIComponent(fileName)}`);
  try {
    directory.create({ idempotent: true, intermediates: true });
    writeAllBytes(temporaryFile, bytes);
    temporaryFile.moveSync(file, { overwrite: true });
    return file;
  } catch (error) {
    const thrownError = isDiskFull(error)
      ? new StorageFullError(`no space for ${bytes.byteLength} bytes in ${directory.name}`)
      : error;
    if (temporaryFile.exists) {
      temporaryFile.delete();
    }
    throw thrownError;
  }
}
