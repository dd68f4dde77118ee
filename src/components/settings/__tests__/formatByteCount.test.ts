import { formatByteCount } from "../formatByteCount";

it.each([
  [0, "0 B"],
  [999, "999 B"],
  [1000, "1 KB"],
  [48_400, "48 KB"],
  [999_600, "1 MB"],
  [2_340_000, "2.3 MB"],
  [1_250_000_000_000, "1250 GB"],
])("formats %d bytes as %s", (byteCount, expectedText) => {
  expect(formatByteCount(byteCount)).toBe(expectedText);
});
