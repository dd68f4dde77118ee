import { normalizeSearchText } from "./searchText";

export interface SearchMatch {
  before: string;
  match: string;
  after: string;
}

/** Returns the smallest count up to `maxCount` that satisfies the monotonic `predicate`. */
function findSmallestCount(maxCount: number, predicate: (count: number) => boolean): number {
  let lowerBound = 0;
  let upperBound = maxCount;
  while (lowerBound < upperBound) {
    const middle = Math.floor((lowerBound + upperBound) / 2);
    if (predicate(middle)) {
      upperBound = middle;
    } else {
      lowerBound = middle + 1;
    }
  }
  return upperBound;
}

/**
 * Splits `text` around its first match. Normalization changes lengths, so the match is located by
 * binary search: the shortest prefix that matches, then the shortest suffix of that prefix.
 */
export function findSearchMatch(text: string, searchText: string): SearchMatch | null {
  const query = normalizeSearchText(searchText);
  if (query === "" || !normalizeSearchText(text).includes(query)) {
    return null;
  }
  const codePoints = [...text];
  const getSlice = (start: number, end?: number) => codePoints.slice(start, end).join("");
  const hasMatch = (start: number, end: number) =>
    normalizeSearchText(getSlice(start, end)).includes(query);

  const end = findSmallestCount(codePoints.length, (count) => hasMatch(0, count));
  const start = end - findSmallestCount(end, (count) => hasMatch(end - count, end));
  return { before: getSlice(0, start), match: getSlice(start, end), after: getSlice(end) };
}
