import { formatISO, isExists } from "date-fns";

import type { DateOnly } from "../../types";
import { DATE_FORMATS, type DateParts } from "./dateFormats";
import { findMatches, getTextAfter, getTextBefore, type TextSpan } from "./lineText";

/** The span includes the date's cue words. */
export interface DueDateMatch extends TextSpan {
  dueDate: DateOnly;
}

interface WrittenDate extends TextSpan, DateParts {
  text: string;
  textBefore: string;
  textAfter: string;
}

interface Candidate extends DueDateMatch {
  hasCue: boolean;
}

/** Every date format has one of these. Most lines have none, and skip the formats. */
const DATE_CHARACTER = /[\d月]/;

const WEEKDAY = "(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?";
const ENGLISH_CUE =
  "\\b(?:due(?: date| by| on| before)?|deadline|by|before|until|till|no later than|eta|ddl)" +
  "(?: eod| cob| end of day| the)?";
const CHINESE_CUE = "(?:截止|截至|到期)(?:日期|时间|日|到|至|于)?|完成(?:日期|时间)|期限|最晚|最迟";
/** 在 and 于 also end words, so they count only after a space, an auxiliary verb or an owner. */
const PREPOSITION = "\\bon (?:the )?|(?<=^|[ 请需须要]|@[^ ]{2,4})[在于]";
/** Group 1 is a cue word. "on" and a weekday belong to the date but do not mark it as a deadline. */
const DATE_PREFIX = new RegExp(
  `(?:(${ENGLISH_CUE}|${CHINESE_CUE}) ?:? ?|${PREPOSITION})?(?:\\b${WEEKDAY}\\.?,? )?$`,
  "i",
);
const WEEKDAY_SUFFIX = new RegExp(
  `^ ?\\((?:${WEEKDAY}\\.?|(?:周|星期)?[一二三四五六日天])\\)`,
  "i",
);
/** 前 also starts nouns and verbs, such as 前端 and 前往. */
const CUE_SUFFIX =
  /^ ?(?:[之以]前|前(?![端台往期景线沿]))|^ ?(?:截止|到期|为止)(?![\u3400-\u9fff])/;

/** The date would be the tail of a number, path, file name, version, range or owner. */
const ATTACHED_BEFORE = /([\d/_#$¥€£=@]|\w[-.]|\d[~:]|\bv|\b(version|ver\.?) )$/i;
/** The date is not in the reference year. */
const RELATIVE_YEAR = /[明后去]年 ?$/;
/** The date would be the head of a number, word, path, file name, time or range. */
const ATTACHED_AFTER = /^([\w/%"]|[-.]\w|[~:]\d)/;
const CHINESE_RANGE_END = /^[-~至到]\d{1,2}[日号]/;
const PARTITIVE = /^( of\b| ?的)/;
/** Words that introduce a fraction, as in "cut cost by 1/3", "part 1/2" and "已完成 2/3". */
const ENGLISH_FRACTION_LEAD =
  /\b((cut|reduce|lower|shrink|increase|raise|grow) (\S+ ){0,2}by|part|rated|scored) $/i;
const CHINESE_FRACTION_LEAD = /(^进度:?|^完成|已完成|完成了|(减少|降低|缩短|增加|提升|提高)了?) ?$/;
const WORD = /^ ?[A-Za-z\u3400-\u9fff]/;
/** Words that follow a date and are never counted by a fraction. */
const LINK_WORD =
  /^( (at|to|or|and|with|for|from|morning|afternoon|evening|noon|eod)\b| ?([到至或和]|[上中下]午|晚上))/i;
const SENTENCE_START = /^ [A-Z\u3400-\u9fff]/;

function findWrittenDates(foldedLine: string): WrittenDate[] {
  const dates: WrittenDate[] = [];
  const isClaimed = new Uint8Array(foldedLine.length);
  for (const { pattern, readParts } of DATE_FORMATS) {
    for (const match of findMatches(foldedLine, pattern)) {
      const start = match.index;
      const end = start + match[0].length;
      const textBefore = getTextBefore(foldedLine, start);
      const textAfter = getTextAfter(foldedLine, end);
      const date = { ...readParts(match), start, end, text: match[0], textBefore, textAfter };
      if (!isClaimed.subarray(start, end).includes(1) && !isPartOfLongerTerm(date)) {
        isClaimed.fill(1, start, end);
        dates.push(date);
      }
    }
  }
  return dates;
}

function isPartOfLongerTerm({ text, textBefore, textAfter }: WrittenDate): boolean {
  // "Q1/2" and "A4/5" are codes, but the recognizer also drops the space in "report3/4".
  const followsCodeLetter = /\b[A-Z]$/.test(textBefore);
  const attachedAfter = /[日号曰]$/.test(text) ? CHINESE_RANGE_END : ATTACHED_AFTER;
  return followsCodeLetter || ATTACHED_BEFORE.test(textBefore) || attachedAfter.test(textAfter);
}

function isQuantity(date: WrittenDate, hasCue: boolean): boolean {
  if (date.year === null && /\/\d+$/.test(date.text) && PARTITIVE.test(date.textAfter)) {
    return true;
  }
  const followsFractionLead =
    ENGLISH_FRACTION_LEAD.test(date.textBefore) || CHINESE_FRACTION_LEAD.test(date.textBefore);
  if (date.mayBeQuantity && date.text.includes("/") && followsFractionLead) {
    return true;
  }
  const precedesNoun = WORD.test(date.textAfter) && !LINK_WORD.test(date.textAfter);
  const introducesItem = date.start === 0 && SENTENCE_START.test(date.textAfter);
  return date.mayBeQuantity && precedesNoun && !introducesItem && !hasCue;
}

function createCandidate(date: WrittenDate, referenceYear: number): Candidate | null {
  const prefix = DATE_PREFIX.exec(date.textBefore);
  const weekdayLength = WEEKDAY_SUFFIX.exec(date.textAfter)?.[0].length ?? 0;
  const suffix = CUE_SUFFIX.exec(date.textAfter.slice(weekdayLength));
  const hasCue = prefix?.[1] !== undefined || suffix !== null;
  const year = date.year ?? referenceYear;
  const isValid = isExists(year, date.month - 1, date.day) && !RELATIVE_YEAR.test(date.textBefore);
  if (!isValid || isQuantity(date, hasCue)) {
    return null;
  }
  return {
    start: date.start - (prefix?.[0].length ?? 0),
    end: date.end + weekdayLength + (suffix?.[0].length ?? 0),
    dueDate: formatISO(new Date(year, date.month - 1, date.day), { representation: "date" }),
    hasCue,
  };
}

/** Finds the only date, or the only date with a cue word, in a line that `foldToAscii` returned. */
export function findDueDate(foldedLine: string, referenceDate: Date): DueDateMatch | null {
  if (!DATE_CHARACTER.test(foldedLine)) {
    return null;
  }
  const candidates = findWrittenDates(foldedLine).flatMap(
    (date) => createCandidate(date, referenceDate.getFullYear()) ?? [],
  );
  const finalists = candidates.length > 1 ? candidates.filter(({ hasCue }) => hasCue) : candidates;
  return finalists.length === 1 ? finalists[0] : null;
}
