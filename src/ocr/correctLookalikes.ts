/** Resolves characters that look alike, such as O and 0, from the rest of their word. */

/** Applied in order. Each rule rewrites a form that English words and dates do not have. */
const RULES: [RegExp, string][] = [
  // A zero in a word that has no other digit: "0mar", "r0admap".
  [/^(@?)0(?=[A-Za-z]{3,}\W*$)/, "$1O"],
  [/^(@?[A-Za-z]+)0(?=[a-z]+\W*$)/, "$1o"],
  // No English word starts with l and one of these consonants: "ldeas", "lnvite".
  [/^(@?)l(?=[dfmnrstv][a-z]*\W*$)/, "$1I"],
  // A capital I inside a lowercase word: "CaIl".
  [/^(@?[A-Za-z][a-z]+)I(?=[a-z]{0,1}\W*$)/, "$1l"],
];

const DATE_WITH_LETTERS = /^[\dOolI]{1,4}([-/][\dOolI]{1,2}){1,2}$/;

export function correctLookalikes(word: string): string {
  if (DATE_WITH_LETTERS.test(word) && /\d.*\d/.test(word)) {
    return word.replace(/[Oo]/g, "0").replace(/[lI]/g, "1");
  }
  return RULES.reduce((text, [pattern, replacement]) => text.replace(pattern, replacement), word);
}
