/** Returns `failure` as a list when `condition` is false, and an empty list otherwise. */
export function failUnless(condition: boolean, failure: string): string[] {
  return condition ? [] : [failure];
}

export function listMissing(expected: string[], actual: string[]): string[] {
  return expected.filter((value) => !actual.includes(value)).map((value) => `${value} is missing`);
}

export function listUnexpected(expected: string[], actual: string[]): string[] {
  return [...new Set(actual)]
    .filter((value) => !expected.includes(value))
    .map((value) => `${value} is not expected`);
}

export function listDifferences(expected: string[], actual: string[]): string[] {
  return [...listMissing(expected, actual), ...listUnexpected(expected, actual)];
}

/** Returns the first capture group of each match of the global `pattern`. */
export function findAll(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map((match) => match[1]);
}
