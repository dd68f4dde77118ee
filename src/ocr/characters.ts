import type { TokenLanguage } from "../types";

const HAN_CHARACTER = /[\u3400-\u9fff]/;
const CHINESE_PUNCTUATION = /[\u3001-\u303f\uff01-\uff60]/;

export function isHanCharacter(character: string): boolean {
  return HAN_CHARACTER.test(character);
}

export function isChineseText(text: string): boolean {
  return HAN_CHARACTER.test(text) || CHINESE_PUNCTUATION.test(text);
}

export function getLanguage(text: string): TokenLanguage {
  if (HAN_CHARACTER.test(text)) return "zh";
  return /[A-Za-z]/.test(text) ? "en" : "unknown";
}

/** Whether `text` has no letter, digit or Chinese character. */
export function isSymbolic(text: string): boolean {
  return !/[A-Za-z\d]/.test(text) && !HAN_CHARACTER.test(text);
}
