// Skia decodes a truncated file without complaint, and CanvasKit reports a size only after it has
// decoded every pixel. These readers find both from the container structure.

import type { Size } from "../types";

export interface ImageHeader extends Size {
  isComplete: boolean;
}

export interface ImageFormat {
  name: string;
  /** Matches the first bytes of a file, read as Latin-1. */
  signature: RegExp;
  /** Null if Skia has no codec for the format. Throws a `RangeError` if the header is cut off. */
  readHeader: ((view: DataView) => ImageHeader) | null;
}

const JPEG_START_OF_SCAN = 0xda;
const JPEG_END_OF_IMAGE = 0xd9;
/** Huffman table, extension and arithmetic conditioning markers share the frame markers' range. */
const JPEG_NON_FRAME_MARKERS = [0xc4, 0xc8, 0xcc];
const PNG_END_CHUNK_TYPE = 0x49454e44;
const WEBP_LOSSY_CHUNK_TYPE = 0x56503820;
const WEBP_LOSSLESS_CHUNK_TYPE = 0x5650384c;
const GIF_TRAILER = 0x3b;

/** Searches backwards, because cameras append videos and depth maps after the marker. */
function hasJpegEndMarker(view: DataView, scanOffset: number): boolean {
  const bytes = new Uint8Array(view.buffer, view.byteOffset, view.byteLength);
  let offset = bytes.lastIndexOf(JPEG_END_OF_IMAGE);
  while (offset > scanOffset && bytes[offset - 1] !== 0xff) {
    offset = bytes.lastIndexOf(JPEG_END_OF_IMAGE, offset - 1);
  }
  return offset > scanOffset;
}

function readJpegHeader(view: DataView): ImageHeader {
  let size = { width: 0, height: 0 };
  let offset = 2;
  for (;;) {
    const marker = view.getUint8(offset + 1);
    if (view.getUint8(offset) !== 0xff || marker === 0xff || marker === 0) {
      // Decoders skip padding between segments.
      offset++;
      continue;
    }
    if (marker === JPEG_START_OF_SCAN) {
      return { ...size, isComplete: hasJpegEndMarker(view, offset) };
    }
    if ((marker & 0xf0) === 0xc0 && !JPEG_NON_FRAME_MARKERS.includes(marker)) {
      size = { width: view.getUint16(offset + 7), height: view.getUint16(offset + 5) };
    }
    offset += 2 + view.getUint16(offset + 2);
  }
}

function readPngHeader(view: DataView): ImageHeader {
  // A chunk is a length, a type, its data and a checksum.
  let offset = 8;
  while (offset + 8 <= view.byteLength && view.getUint32(offset + 4) !== PNG_END_CHUNK_TYPE) {
    offset += 12 + view.getUint32(offset);
  }
  const isComplete = offset + 8 <= view.byteLength;
  return { width: view.getUint32(16), height: view.getUint32(20), isComplete };
}

function readWebpSize(view: DataView): Size {
  switch (view.getUint32(12)) {
    case WEBP_LOSSY_CHUNK_TYPE:
      return {
        width: view.getUint16(26, true) & 0x3fff,
        height: view.getUint16(28, true) & 0x3fff,
      };
    case WEBP_LOSSLESS_CHUNK_TYPE: {
      const sizeBits = view.getUint32(21, true);
      return { width: (sizeBits & 0x3fff) + 1, height: ((sizeBits >> 14) & 0x3fff) + 1 };
    }
    default:
      return {
        width: (view.getUint32(24, true) & 0xffffff) + 1,
        height: (view.getUint32(27, true) & 0xffffff) + 1,
      };
  }
}

function readWebpHeader(view: DataView): ImageHeader {
  return { ...readWebpSize(view), isComplete: view.getUint32(4, true) + 8 <= view.byteLength };
}

function readGifHeader(view: DataView): ImageHeader {
  const isComplete = view.getUint8(view.byteLength - 1) === GIF_TRAILER;
  return { width: view.getUint16(6, true), height: view.getUint16(8, true), isComplete };
}

function readBmpHeader(view: DataView): ImageHeader {
  const isComplete = view.getUint32(2, true) <= view.byteLength;
  // A negative height means that the rows run from the top.
  return { width: view.getInt32(18, true), height: Math.abs(view.getInt32(22, true)), isComplete };
}

const IMAGE_FORMATS: ImageFormat[] = [
  { name: "JPEG", signature: /^\xff\xd8/, readHeader: readJpegHeader },
  { name: "PNG", signature: /^\x89PNG/, readHeader: readPngHeader },
  { name: "WebP", signature: /^RIFF[^]{4}WEBP/, readHeader: readWebpHeader },
  { name: "GIF", signature: /^GIF8[79]a/, readHeader: readGifHeader },
  { name: "BMP", signature: /^BM[^]{4}\0{4}/, readHeader: readBmpHeader },
  { name: "HEIC", signature: /^[^]{4}ftyp(hei|hev|mif1|msf1)/, readHeader: null },
  { name: "AVIF", signature: /^[^]{4}ftypavi/, readHeader: null },
  { name: "TIFF", signature: /^(II\*\0|MM\0\*)/, readHeader: null },
];

const SIGNATURE_BYTE_COUNT = 12;

export function findImageFormat(bytes: Uint8Array): ImageFormat | undefined {
  const prefix = String.fromCharCode(...bytes.subarray(0, SIGNATURE_BYTE_COUNT));
  return IMAGE_FORMATS.find((format) => format.signature.test(prefix));
}
