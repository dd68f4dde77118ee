/** A word boundary falls anywhere but between two of these, so Chinese needs no spaces. */
const WORD_CHARACTER = /[0-9A-Za-z\u00c0-\u024f]/;

/** Returns the index of `word` in `text`, or null unless it occurs exactly once as a whole word. */
export function findUniqueWord(text: string, word: string): number | null {
  const isBoundary = (index: number) =>
    !WORD_CHARACTER.test(text.charAt(index - 1)) || !WORD_CHARACTER.test(text.charAt(index));
  const indexes: number[] = [];
  for (let index = 0; word !== "" && index < text.length; index++) {
    if (text.startsWith(word, index) && isBoundary(index) && isBoundary(index + word.length)) {
      indexes.push(index);
    }
  }
  return indexes.length === 1 ? indexes[0] : null;
}
