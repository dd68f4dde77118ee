import { Paths } from "expo-file-system";

/** Room for the largest file that the app writes, a losslessly transcoded photo. */
const LOW_DISK_SPACE_BYTES = 64 * 1024 * 1024;

/**
 * Whether a failed write is due to a full disk. Android names the errno, and its free space counts
 * blocks that apps cannot use. iOS localizes the message, so there the free space decides.
 */
export function isDiskFull(error: unknown): boolean {
  return (
    /ENOSPC|No space left on device/.test(String(error)) ||
    Paths.availableDiskSpace < LOW_DISK_SPACE_BYTES
  );
}
