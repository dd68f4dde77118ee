import type { BoardDocument, ExportFormat, SharedFile } from "../types";
import { exportBoard } from "./exportBoard";

const FILE_TYPES = {
  markdown: { extension: "md", mimeType: "text/markdown" },
  text: { extension: "txt", mimeType: "text/plain" },
} as const;

/** File systems allow 255 bytes. The rest is left for the extension and a suffix such as " (2)". */
const MAX_BASE_NAME_BYTES = 200;
const FALLBACK_BASE_NAME = "Dryline";

/** Path separators, reserved and control characters, unpaired surrogates and direction marks. */
const FORBIDDEN_CHARACTERS = /[/\\:*?"<>|\p{Cc}\p{Cs}\u200e\u200f\u202a-\u202e\u2066-\u2069]/gu;
/** A leading dot hides a file, and Windows rejects a trailing dot or space. */
const LEADING_DOTS = /^[. ]+/;
const TRAILING_DOTS = /[. ]+$/;
const WINDOWS_DEVICE_NAME = /^(?:con|prn|aux|nul|com\d|lpt\d)(?:\.|$)/i;

function truncateToBytes(text: string, maxByteCount: number): string {
  const encoder = new TextEncoder();
  const codePoints = Array.from(text);
  // iOS decomposes file names, which makes accented letters longer.
  while (encoder.encode(codePoints.join("").normalize("NFD")).length > maxByteCount) {
    codePoints.pop();
  }
  return codePoints.join("");
}

export function getExportFileName(title: string, format: ExportFormat): string {
  const allowedText = title
    .replace(FORBIDDEN_CHARACTERS, " ")
    .replace(/\s+/g, " ")
    .replace(LEADING_DOTS, "")
    .replace(WINDOWS_DEVICE_NAME, "_$&");
  const baseName = truncateToBytes(allowedText, MAX_BASE_NAME_BYTES).replace(TRAILING_DOTS, "");
  return `${baseName || FALLBACK_BASE_NAME}.${FILE_TYPES[format].extension}`;
}

export function createExportFile(document: BoardDocument, format: ExportFormat): SharedFile {
  return {
    fileName: getExportFileName(document.board.title, format),
    mimeType: FILE_TYPES[format].mimeType,
    text: exportBoard(document, format),
  };
}
