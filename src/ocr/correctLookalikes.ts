/** Resolves characters that look alike, such as O and 0, from the rest of a doubtful word. */

const MAX_DOUBTFUL_CONFIDENCE = 0.97;
const DATE_WITH_LETTERS = /^(?=.*\d.*\d)[\dOolI]{1,4}([-/][\dOolI]{1,2}){1,2}$/;
/** Leaves out l, which after a number may mean litres. */
const NUMBER_WITH_LETTER_O = /^\d[\dOo]*\W*$/;

function correctDigits(word: string): string {
  return word.replace(/[Oo]/g, "0").replace(/[lI]/g, "1");
}

/** A zero in a word that has no other digit, as in "0mar". The model can be confident of it. */
function correctZero(word: string): string {
  return word
    .replace(/^(@?)0(?=[A-Za-z]{3,}\W*$)/, "$1O")
    .replace(/^(@?[A-Za-z]+)0(?=[a-z]+\W*$)/, "$1o")
    .replace(/^(@?[A-Za-z]+)0(?=[A-Z]+\W*$)/, "$1O");
}

/**
 * No English word starts with l and one of these consonants, as "ldeas" and "lnvite" do.
 * Abbreviations such as "ltd" and "lvl" do, so a longer word needs a vowel.
 */
function correctInitialL(word: string): string {
  return word.replace(/^(@?)l(?=([fnst]|ts|[dfmnrstv][a-z]*[aeiouy][a-z]*)\W*$)/, "$1I");
}

/** These letters differ from their capitals only in size, and a name starts with a capital. */
function correctOwnerInitial(word: string): string {
  return word.replace(/^@[cjkopsuvwxz]/, (start) => start.toUpperCase());
}

export function correctLookalikes(word: string, confidence: number): string {
  if (confidence >= MAX_DOUBTFUL_CONFIDENCE) return correctZero(word);
  if (DATE_WITH_LETTERS.test(word) || NUMBER_WITH_LETTER_O.test(word)) return correctDigits(word);
  return correctOwnerInitial(correctInitialL(correctZero(word)));
}
