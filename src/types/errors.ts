/** A write failed because the device has no free space. */
export class StorageFullError extends Error {
  override name = "StorageFullError";
}

export type PhotoErrorReason =
  "empty" | "truncated" | "notAnImage" | "unsupportedFormat" | "tooLarge" | "unreadable";

/** A photo cannot be imported. `reason` selects the message that the user sees. */
export class PhotoError extends Error {
  override name = "PhotoError";

  constructor(
    readonly reason: PhotoErrorReason,
    message: string,
  ) {
    super(message);
  }
}

/** Work stopped because its `AbortSignal` was aborted. */
export class CancellationError extends Error {
  override name = "CancellationError";
}
