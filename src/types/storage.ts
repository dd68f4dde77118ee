import type { BoardDocument, BoardSummary } from "./board";
import type { Capture, Token } from "./capture";
import type { Settings } from "./settings";

/** The database was written by a later version of the app, so this version must not change it. */
export class NewerDatabaseError extends Error {
  override name = "NewerDatabaseError";
}

export interface Page {
  offset: number;
  limit: number;
}

/** Each write is one transaction, and rejects with `StorageFullError` when the disk is full. */
export interface DataRepository {
  /** Opens and migrates the database. Rejects with `NewerDatabaseError`; can be called again. */
  open(): Promise<void>;

  /** Title matches come first, then item matches; each group is sorted newest first. */
  listBoards(searchText?: string, page?: Page): Promise<BoardSummary[]>;
  countBoards(): Promise<number>;
  getBoard(boardId: string): Promise<BoardDocument | null>;
  /** Rejects unless `captureId` is null or names a stored capture that has no board. */
  createBoard(document: BoardDocument): Promise<void>;
  /**
   * Writes the rows of `document` that differ from `savedDocument`, the last stored version.
   * Ignores a board that has been deleted.
   */
  updateBoard(document: BoardDocument, savedDocument: BoardDocument): Promise<void>;
  /** Also deletes the board's capture and tokens. */
  deleteBoard(boardId: string): Promise<void>;

  /** Captures without a board, newest first. */
  listUnfinishedCaptures(): Promise<Capture[]>;
  getCapture(captureId: string): Promise<Capture | null>;
  createCapture(capture: Capture): Promise<void>;
  /** When `tokens` is given, it replaces all tokens of the capture. Ignores a deleted capture. */
  updateCapture(capture: Capture, tokens?: Token[]): Promise<void>;
  /** Also deletes the capture's tokens. Its board, if any, remains with a null `captureId`. */
  deleteCapture(captureId: string): Promise<void>;
  /** Changes each `running` capture to `failed`. */
  failRunningCaptures(): Promise<void>;

  listTokens(captureId: string): Promise<Token[]>;
  /** Saves `editedText` and `included` of existing tokens. */
  updateTokens(tokens: Token[]): Promise<void>;

  getSettings(): Promise<Settings>;
  updateSettings(changes: Partial<Settings>): Promise<void>;

  /** The path of every image file that a capture references. */
  listImagePaths(): Promise<string[]>;
  /** Sets the image paths of every capture to null. */
  clearImagePaths(): Promise<void>;
  /** The size of the stored rows, or 0 when there is no board and no capture. */
  getContentByteCount(): Promise<number>;
  /** Deletes every row, including the settings. */
  deleteAllRows(): Promise<void>;
}

/** Image files, addressed by a relative path such as `<id>.jpg`. */
export interface ImageStore {
  /** Rejects with `StorageFullError` when the disk is full. */
  writeImage(path: string, bytes: Uint8Array): Promise<void>;
  readImage(path: string): Promise<Uint8Array>;
  /** Resolves to a URI for `Image`, or to null when the file is missing. */
  getImageUri(path: string): Promise<string | null>;
  /** Ignores paths that do not exist. */
  deleteImages(paths: string[]): Promise<void>;
  /** Resolves to the path of every stored file. */
  listImages(): Promise<string[]>;
  /** Resolves to the total size of the stored files. */
  getByteCount(): Promise<number>;
  /** Deletes the copies that the camera, the picker and exports leave in the cache directory. */
  clearCaches(): Promise<void>;
}
