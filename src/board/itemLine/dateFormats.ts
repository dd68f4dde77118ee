/** A date as written. `month` starts at 1, and the day may not exist. */
export interface DateParts {
  year: number | null;
  month: number;
  day: number;
  /** Whether the same characters can be a quantity before a noun, as in "1/2 cup". */
  mayBeQuantity: boolean;
}

export interface DateFormat {
  pattern: RegExp;
  readParts: (match: string[]) => DateParts;
}

const MONTH_PREFIXES = "jan feb mar apr may jun jul aug sep oct nov dec".split(" ");
const MONTH_NAME =
  "(jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?" +
  "|sep(?:t(?:ember)?)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)(?![a-z])";
const ORDINAL_DAY = "(\\d{1,2})(st|nd|rd|th)?";
const OPTIONAL_YEAR = "(?:(?:, ?|[ -])(20\\d\\d)(?!\\d))?";

/** The recognizer reads 0 as O, and 1 as l or I. */
const DIGIT = "[\\dOolI]";
const YEAR = `((?:2[0Oo]|19)${DIGIT}{2})`;

const CHINESE_DIGITS = "〇一二三四五六七八九";
const CHINESE_NUMBER = "(\\d{1,2}|[二三]?十[一二三四五六七八九]?|[一二三四五六七八九])";
const CHINESE_YEAR = `(?:(\\d{4}|\\d{2}|[${CHINESE_DIGITS}]{4}|今) ?年 ?)?`;

const COMMON_DENOMINATORS = [2, 3, 4, 5, 6, 7, 8, 9, 10, 12, 16];
const CENTURY_START_YEAR = 2000;

function parseNumber(text: string): number {
  if (/^\d+$/.test(text)) {
    return Number(text);
  }
  const digits = text
    .replace(/[Oo]/g, "0")
    .replace(/[lI]/g, "1")
    .replace(/[〇一二三四五六七八九]/g, (digit) => String(CHINESE_DIGITS.indexOf(digit)));
  const [tens, units] = digits.split("十");
  return units === undefined ? Number(digits) : Number(tens || 1) * 10 + Number(units);
}

function parseYear(text: string | undefined): number | null {
  if (text === undefined || text === "今") {
    return null;
  }
  return parseNumber(text) + (text.length === 2 ? CENTURY_START_YEAR : 0);
}

function parseMonthName(name: string): number {
  return MONTH_PREFIXES.indexOf(name.slice(0, 3).toLowerCase()) + 1;
}

function isCommonFraction(numerator: string, denominator: string): boolean {
  const hasLeadingZero = numerator.startsWith("0") || denominator.startsWith("0");
  return (
    !hasLeadingZero &&
    Number(numerator) <= Number(denominator) &&
    COMMON_DENOMINATORS.includes(Number(denominator))
  );
}

/** Where two formats match the same characters, the earlier one wins. */
export const DATE_FORMATS: DateFormat[] = [
  {
    // 2027-03-04, 2027/3/4, 2027.3.4
    pattern: new RegExp(`${YEAR} ?([-/.]) ?(${DIGIT}{1,2}) ?\\2 ?(${DIGIT}{1,2})`, "g"),
    readParts: ([, year, , month, day]) => ({
      year: parseYear(year),
      month: parseNumber(month),
      day: parseNumber(day),
      mayBeQuantity: false,
    }),
  },
  {
    // 3月4日, 2027年3月4号, 三月四日. The recognizer reads 日 as 曰.
    pattern: new RegExp(
      `${CHINESE_YEAR}${CHINESE_NUMBER} ?月 ?${CHINESE_NUMBER}( ?[日号曰])?`,
      "g",
    ),
    readParts: ([, year, month, day, daySuffix]) => ({
      year: parseYear(year),
      month: parseNumber(month),
      day: parseNumber(day),
      mayBeQuantity: daySuffix === undefined,
    }),
  },
  {
    // Mar 4, March 4th, 2028. In lower case, "may" and "march" are also verbs.
    pattern: new RegExp(`\\b${MONTH_NAME}\\.? ?${ORDINAL_DAY}(?!\\d)${OPTIONAL_YEAR}`, "gi"),
    readParts: ([, month, day, ordinalSuffix, year]) => ({
      year: parseYear(year),
      month: parseMonthName(month),
      day: Number(day),
      mayBeQuantity: /^(may|march)$/.test(month) && !ordinalSuffix && !year,
    }),
  },
  {
    // 4 March 2027, 4th of March, 4-Mar-2027
    pattern: new RegExp(`\\b${ORDINAL_DAY}(?: of |[ -])?${MONTH_NAME}${OPTIONAL_YEAR}`, "gi"),
    readParts: ([, day, ordinalSuffix, month, year]) => ({
      year: parseYear(year),
      month: parseMonthName(month),
      day: Number(day),
      mayBeQuantity: !ordinalSuffix && !year,
    }),
  },
  {
    // 3/4, 03/04, 3/4/27, 3/4/2027
    pattern: /(\d[\dO]?) ?\/ ?(\d[\dO]?)(?:\/(20\d\d|\d\d))?/g,
    readParts: ([, month, day, year]) => ({
      year: parseYear(year),
      month: parseNumber(month),
      day: parseNumber(day),
      mayBeQuantity: !year && isCommonFraction(month, day),
    }),
  },
  {
    // 截止3.15, due 3-15. Without the cue word, or before a unit, these are versions and ranges.
    pattern:
      /(?<=(?:\b(?:due|deadline|ddl)|截止(?:日期|时间)?) ?:? ?)(\d\d?)[.-](\d\d?)(?! ?[a-z\d天周个点月])/gi,
    readParts: ([, month, day]) => ({
      year: null,
      month: Number(month),
      day: Number(day),
      mayBeQuantity: false,
    }),
  },
];
