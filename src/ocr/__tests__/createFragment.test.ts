import { createLetters, createPatch, drawStrip } from "../../../test/support/ocrFixtures";
import { confirmCheckbox } from "../confirmCheckbox";
import { createFragment } from "../createFragment";
import { segmentStrip } from "../segmentStrip";

/** Three letters, centered at x = 159, 183 and 207. */
const WORD = createLetters(150, 3);
const WORD_READING = { 159: "B", 183: "u", 207: "y" };

/** `reading` maps an x position to the character that the recognizer reports there. */
function readFragment(patches, reading, probability = 0.99) {
  const strip = drawStrip(patches, 80, 222);
  const [segment] = segmentStrip(strip);
  const characters = Object.entries(reading).map(([x, text]) => ({
    text,
    x: Number(x),
    probability,
    spaceProbability: 1e-5,
  }));
  return createFragment(strip, confirmCheckbox({ segment, characters }));
}

function getTexts({ words }) {
  return words.map(({ text }) => text);
}

describe("typed checkboxes", () => {
  const BRACKETS = [createPatch(90, 24, 6, 38), createPatch(124, 24, 6, 38)];
  const CROSS = createPatch(102, 36, 16, 20);

  it("completes a mark whose closing bracket was dropped", () => {
    const fragment = readFragment([...BRACKETS, ...WORD], { 93: "[", ...WORD_READING });

    expect(getTexts(fragment)).toEqual(["[ ]", "Buy"]);
  });

  it("removes a bracket that was also read as a 1", () => {
    const reading = { 93: "[", 120: "1", 127: "]", ...WORD_READING };

    expect(getTexts(readFragment([...BRACKETS, ...WORD], reading))).toEqual(["[ ]", "Buy"]);
  });

  it("restores an x that was dropped", () => {
    const reading = { 93: "[", 127: "]", ...WORD_READING };

    expect(getTexts(readFragment([...BRACKETS, CROSS, ...WORD], reading))).toEqual(["[x]", "Buy"]);
  });

  it("restores a dropped x that touches a bracket", () => {
    const patches = [...BRACKETS, createPatch(96, 36, 22, 20), ...WORD];
    const reading = { 93: "[", 127: "]", ...WORD_READING };

    expect(getTexts(readFragment(patches, reading))).toEqual(["[x]", "Buy"]);
  });

  it("leaves a numbered reference as text", () => {
    const reading = { 93: "[", 110: "2", 127: "]", ...WORD_READING };

    expect(getTexts(readFragment([...BRACKETS, CROSS, ...WORD], reading)).join("")).toBe("[2]Buy");
  });
});

describe("drawn checkboxes", () => {
  const BOX = [createPatch(90, 26, 32, 32), createPatch(93, 29, 26, 26, 240)];

  it("replaces what the recognizer made of the box", () => {
    const { words } = readFragment([...BOX, ...WORD], { 106: "口", ...WORD_READING });

    expect(words).toMatchObject([
      { text: "☐", hasLeadingSpace: false },
      { text: "Buy", hasLeadingSpace: true },
    ]);
  });

  it("yields to a confident character in the place of the box", () => {
    const fragment = readFragment([...BOX, ...WORD], { 106: "回", ...WORD_READING });

    expect(getTexts(fragment)).toEqual(["回", "Buy"]);
  });

  it("does not yield to a doubtful character", () => {
    const fragment = readFragment([...BOX, ...WORD], { 106: "回", ...WORD_READING }, 0.6);

    expect(getTexts(fragment)).toEqual(["☐", "Buy"]);
  });
});

it("gives words of one font the same height with and without ascenders", () => {
  const lowLetters = WORD.map((patch) => ({ ...patch, top: Math.max(patch.top, 35) }));

  const tall = readFragment(WORD, { 159: "T", 183: "h", 207: "e" });
  const low = readFragment(lowLetters, { 159: "a", 183: "c", 207: "e" });

  expect(low.region.height / tall.region.height).toBeCloseTo(1, 1);
});
