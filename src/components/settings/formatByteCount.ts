const UNITS = ["B", "KB", "MB", "GB"];
/** iOS and Android report storage in decimal units. */
const UNIT_FACTOR = 1000;

/** Formats a size with at most three significant digits, such as "0 B", "48 KB" or "1.2 GB". */
export function formatByteCount(byteCount: number): string {
  let value = byteCount;
  let unitIndex = 0;
  while (Math.round(value) >= UNIT_FACTOR && unitIndex < UNITS.length - 1) {
    value /= UNIT_FACTOR;
    unitIndex++;
  }
  const fractionDigitCount = value < 10 ? 1 : 0;
  return `${Number(value.toFixed(fractionDigitCount))} ${UNITS[unitIndex]}`;
}
