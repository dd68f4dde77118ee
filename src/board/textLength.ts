export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Returns the number of code points by which `text` exceeds `maxLength`, or 0. */
export function getExcessLength(text: string, maxLength: number): number {
  return Math.max(0, countCodePoints(text) - maxLength);
}

/** Makes a one-line value of typed text, which can contain pasted line breaks. */
export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, " ").trim();
}

const BREAK_CHARACTER_PATTERN = /[\s，。；！？]/;

/** Returns the length of the longest prefix that fits, ending at a word break if one is near. */
function getChunkLength(codePoints: string[], maxLength: number): number {
  for (let length = maxLength; length > maxLength / 2; length--) {
    if (BREAK_CHARACTER_PATTERN.test(codePoints[length - 1])) {
      return length;
    }
  }
  return maxLength;
}

/** Splits `text` into chunks of at most `maxLength` code points, which concatenate to `text`. */
export function splitIntoChunks(text: string, maxLength: number): string[] {
  const chunks: string[] = [];
  const codePoints = Array.from(text);
  while (codePoints.length > maxLength) {
    chunks.push(codePoints.splice(0, getChunkLength(codePoints, maxLength)).join(""));
  }
  return [...chunks, codePoints.join("")];
}
