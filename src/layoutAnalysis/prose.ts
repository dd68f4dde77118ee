/** Signs of running text in the wording of a line. */
import { isChineseCharacter } from "../board/tokenText";
import type { TextLine } from "./textLine";

const SENTENCE_END = /[.。!！?？]["”’)）]?$/;
const CHINESE_CLAUSE_END = /[，。；]/;
const PHRASE_LINK = /([,，、&(（]|\b(a|an|the|and|or|of|with|from|due))$/;
/** Excludes names such as "iOS". */
const LOWER_CASE_WORD = /^[a-z]+(?![A-Za-z\d])/;

/** A Chinese character says about as much as this many letters. */
const LETTERS_PER_CHINESE_CHARACTER = 2.5;

/** Returns a length in letters that is comparable between English and Chinese. */
export function getReadingLength(text: string): number {
  const chineseCount = Array.from(text).filter(isChineseCharacter).length;
  return text.length + chineseCount * (LETTERS_PER_CHINESE_CHARACTER - 1);
}

export function endsSentence(line: TextLine): boolean {
  return SENTENCE_END.test(line.text);
}

export function endsMidPhrase(line: TextLine): boolean {
  return PHRASE_LINK.test(line.text);
}

export function startsInLowerCase(line: TextLine): boolean {
  return LOWER_CASE_WORD.test(line.itemText);
}

/** Whether the line has the punctuation of running text and is not marked as a task. */
export function hasProsePunctuation(line: TextLine): boolean {
  const isTask = line.hasMark || line.hasOwner;
  return !isTask && (endsSentence(line) || CHINESE_CLAUSE_END.test(line.text));
}
