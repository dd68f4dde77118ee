import { splitWords } from "../splitWords";

const FONT_SIZE = 40;

/** Lays out `text` with 20 px characters 2 px apart. A space adds 12 px and is never decoded. */
function splitText(text, { spaceProbability = 0.05, probabilities = [] } = {}) {
  const glyphs = [];
  const characters = [];
  let left = 0;
  [...text].forEach((character, index) => {
    if (character !== " ") {
      glyphs.push({ left, right: left + 20 });
      characters.push({
        text: character,
        x: left + 10,
        probability: probabilities[index] ?? 1,
        spaceProbability: text[index - 1] === " " ? spaceProbability : 1e-5,
      });
    }
    left += character === " " ? 12 : 22;
  });
  return splitWords(characters, glyphs, FONT_SIZE);
}

/** Shows a boundary between tokens as "|". */
function formatWords(words) {
  return words.map(({ text, hasLeadingSpace }) => (hasLeadingSpace ? ` ${text}` : text)).join("|");
}

it("restores an improbable space from the gap in the ink", () => {
  expect(formatWords(splitText("Buy more paper"))).toBe("Buy| more| paper");
});

it("ignores a gap where the recognizer rules a space out", () => {
  expect(formatWords(splitText("1 0/9", { spaceProbability: 1e-5 }))).toBe("10/9");
});

it("bounds each word by its ink", () => {
  expect(splitText("Buy it")).toMatchObject([
    { left: 0, right: 64 },
    { left: 78, right: 120 },
  ]);
});

it("gives a word the probability of its least probable character", () => {
  expect(splitText("Buy", { probabilities: [0.9, 0.4, 1] })).toMatchObject([{ confidence: 0.4 }]);
});

it("separates scripts without adding a space", () => {
  expect(formatWords(splitText("订购30份午餐"))).toBe("订购|30|份午餐");
});

it("keeps a Chinese owner in one token", () => {
  expect(formatWords(splitText("准备材料 @李娜 7/26"))).toBe("准备材料| @李娜| 7/26");
});

it("puts no space after an owner sign", () => {
  expect(formatWords(splitText("Call @ Lin"))).toBe("Call| @Lin");
});

it("keeps an email address in one token", () => {
  expect(formatWords(splitText("ann@example.com"))).toBe("ann@example.com");
});

it("puts no space before punctuation", () => {
  expect(formatWords(splitText("Done , thanks"))).toBe("Done,| thanks");
});

it("ends a run of Chinese at a comma", () => {
  expect(formatWords(splitText("效果更好， 大部分"))).toBe("效果更好，|大部分");
});
