import { MAX_LENGTHS } from "../../types";
import { findMatches, getTextAfter, getTextBefore, type TextSpan } from "./lineText";

export interface OwnerMatch extends TextSpan {
  /** The name without "@" and without a label such as "Owner:". */
  nameSpan: TextSpan;
}

const HAN = "\\u3400-\\u9fff";
/** Latin, Greek, Cyrillic, kana and Hangul letters, and combining accents. */
const LETTER = "A-Za-zÀ-ÖØ-öø-\\u052f\\u1e00-\\u1eff\\u3041-\\u30fa\\u30fc\\uac00-\\ud7a3";
const ALPHABETIC_NAME = `[${LETTER}][${LETTER}\\d_]*(?:[-.'’][${LETTER}][${LETTER}\\d_]*)*`;
/** 负责 ("is responsible for") shows where the name ends in "@张伟负责跟进". */
const CHINESE_NAME = `[${HAN}]{2,3}(?=负责(?!人))|[${HAN}]+(?:·[${HAN}]+)*`;
const MENTION = new RegExp(`@(${ALPHABETIC_NAME}|${CHINESE_NAME})`, "g");

const OWNER_LABEL = /(\b(owner|assignee|who) ?:|\bassigned to:?|(负责人|责任人) ?:?) ?$/i;
/** Joins the owner to a second mention, which stays in the text. */
const CONJUNCTION = /^ ?[/&+](?= ?@)/;
const DOMAIN_SUFFIX = /\.(com|org|net|edu|gov|io|cn|co|uk|dev)$/i;
const TIME_WORD = /^(noon|midnight)$/;
/** A Chinese personal name has at most four characters. */
const LONG_CHINESE_RUN = new RegExp(`^[${HAN}]{5,}$`);
const CHINESE_TEAM_SUFFIX = /(部|组|队|部门|中心|老师|经理)$/;

/** Email addresses, `react@latest`, `@types/node` and `example.com/@lin`. */
function isAddress(name: string, textBefore: string, textAfter: string): boolean {
  const isAttached = /\w$/.test(textBefore);
  return (
    DOMAIN_SUFFIX.test(name) ||
    (isAttached && /^[a-z]|\./.test(name)) ||
    /\w\/$/.test(textBefore) ||
    /^\/[a-z]/.test(textAfter)
  );
}

function isOwnerName(name: string): boolean {
  // Chinese has no spaces, so the end of a name inside a longer run is unknown.
  const includesSentence = LONG_CHINESE_RUN.test(name) && !CHINESE_TEAM_SUFFIX.test(name);
  const isPossessive = /['’]s$/.test(name);
  return (
    name.length <= MAX_LENGTHS.owner && !includesSentence && !isPossessive && !TIME_WORD.test(name)
  );
}

/** Finds the first "@name" in a line that `foldToAscii` returned. */
export function findOwner(foldedLine: string): OwnerMatch | null {
  for (const match of findMatches(foldedLine, MENTION)) {
    const name = match[1];
    const end = match.index + match[0].length;
    const textBefore = getTextBefore(foldedLine, match.index);
    const textAfter = getTextAfter(foldedLine, end);
    if (isOwnerName(name) && !isAddress(name, textBefore, textAfter)) {
      const labelLength = OWNER_LABEL.exec(textBefore)?.[0].length ?? 0;
      const conjunctionLength = CONJUNCTION.exec(textAfter)?.[0].length ?? 0;
      return {
        start: match.index - labelLength,
        end: end + conjunctionLength,
        nameSpan: { start: match.index + 1, end },
      };
    }
  }
  return null;
}
