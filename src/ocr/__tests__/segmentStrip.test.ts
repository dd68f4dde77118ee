import {
  createLetters,
  createPatch,
  drawStrip,
  STRIP_HEIGHT_PX,
} from "../../../test/support/ocrFixtures";
import { segmentStrip } from "../segmentStrip";

/** Five letters from x = 150 to 264. */
const WORD = createLetters(150, 5);
const WORD_BOUNDS = { left: 150, top: 26, right: 264, bottom: 58 };

function segmentLine(patches, bandRight = 270, background = 240) {
  return segmentStrip(drawStrip(patches, 144, bandRight, background));
}

function createOutline(left, top, side) {
  return [
    createPatch(left, top, side, 3),
    createPatch(left, top + side - 3, side, 3),
    createPatch(left, top, 3, side),
    createPatch(left + side - 3, top, 3, side),
  ];
}

/** A stroke that rises to the right from (x, y). */
function createDiagonal(x, y, length) {
  return Array.from({ length }, (_, step) => createPatch(x + step, y - step, 3, 3));
}

function createRing(centerX, centerY, radius) {
  return Array.from({ length: 120 }, (_, step) => {
    const angle = (step * Math.PI) / 60;
    const x = Math.round(centerX + radius * Math.cos(angle));
    return createPatch(x, Math.round(centerY + radius * Math.sin(angle)), 3, 3);
  });
}

describe("ink", () => {
  it("bounds the letters tightly", () => {
    expect(segmentLine(WORD)).toMatchObject([{ inkBounds: WORD_BOUNDS }]);
  });

  it("finds light ink on a dark surface", () => {
    const segments = segmentLine(createLetters(150, 5, 230), 270, 40);

    expect(segments).toMatchObject([{ inkBounds: WORD_BOUNDS }]);
  });

  it("keeps the letters that glare has faded", () => {
    const [segment] = segmentLine([...WORD, ...createLetters(270, 4, 180)], 370);

    expect(segment.inkBounds.right).toBe(360);
  });

  it("leaves out residue that continues the line", () => {
    const segments = segmentLine([...WORD, ...createLetters(270, 4, 220)], 370);

    expect(segments).toMatchObject([{ inkBounds: WORD_BOUNDS }]);
  });

  it("leaves out an underline", () => {
    const segments = segmentLine([...WORD, createPatch(140, 60, 130, 3)]);

    expect(segments).toMatchObject([{ inkBounds: WORD_BOUNDS }]);
  });

  it("leaves out the line above", () => {
    const segments = segmentLine([...WORD, createPatch(160, 0, 4, 20)]);

    expect(segments).toMatchObject([{ inkBounds: WORD_BOUNDS }]);
  });

  it("leaves out a short rule beside a heading", () => {
    const segments = segmentLine([...WORD, createPatch(132, 24, 3, 46)]);

    expect(segments).toMatchObject([{ inkBounds: WORD_BOUNDS }]);
  });

  it("takes in a last letter that the detector missed", () => {
    expect(segmentLine(WORD, 244)).toMatchObject([{ inkBounds: WORD_BOUNDS }]);
  });

  it("measures the contrast against the surface", () => {
    const [segment] = segmentLine(createLetters(150, 5, 216));

    expect(segment.contrast).toBeCloseTo(0.1);
  });

  it("returns nothing for a blank strip", () => {
    expect(segmentLine([])).toEqual([]);
  });
});

describe("splitting", () => {
  const TWO_WORDS = [...WORD, ...createLetters(294, 4)];

  it("keeps a line whole across a wide space", () => {
    expect(segmentLine(TWO_WORDS, 390)).toHaveLength(1);
  });

  it("splits at a column gap", () => {
    expect(segmentLine([...WORD, ...createLetters(320, 4)], 420)).toHaveLength(2);
  });

  it("splits at a rule in a narrow gap", () => {
    const segments = segmentLine([...TWO_WORDS, createPatch(278, 0, 3, STRIP_HEIGHT_PX)], 390);

    expect(segments.map(({ hasLeadingDivider }) => hasLeadingDivider)).toEqual([false, true]);
  });

  it("splits where notes of two colours touch", () => {
    const strip = drawStrip([...WORD, ...createLetters(274, 4)], 144, 370);
    const { data, width } = strip.pixels;
    // Halving blue makes the left note yellow, and halving green makes the right one pink.
    for (let index = 0; index < data.length / 4; index++) {
      data[index * 4 + (index % width < 269 ? 2 : 1)] /= 2;
    }

    expect(segmentStrip(strip).map(({ inkBounds }) => inkBounds.left)).toEqual([150, 274]);
  });

  it("splits where a sticky note begins", () => {
    const note = createPatch(280, 0, 150, STRIP_HEIGHT_PX, 190);

    expect(segmentLine([note, ...TWO_WORDS], 390)).toHaveLength(2);
  });
});

describe("marks", () => {
  const BOX = createOutline(90, 26, 32);

  it.each([
    ["a bullet", [createPatch(120, 38, 9, 9)], "•"],
    ["a dash", [createPatch(116, 41, 16, 4)], "-"],
    ["an empty box", BOX, "☐"],
    ["a box that is taller than the text", createOutline(60, 12, 60), "☐"],
    ["a ticked box", [...BOX, ...createDiagonal(98, 48, 18)], "☑"],
    ["a box whose tick overshoots", [...BOX, ...createDiagonal(98, 48, 36)], "☑"],
  ])("reads %s", (_name, patches, expectedText) => {
    const [segment] = segmentLine([...patches, ...WORD]);

    expect(segment).toMatchObject({ mark: { text: expectedText }, inkBounds: WORD_BOUNDS });
  });

  it.each([
    ["the 口 that starts a word", createOutline(112, 26, 32)],
    ["a letter O", createRing(112, 40, 15)],
    ["a dot beyond a rule", [createPatch(80, 38, 9, 9), createPatch(110, 0, 3, STRIP_HEIGHT_PX)]],
    ["a full stop", [createPatch(128, 52, 6, 6)]],
    ["the minus of a negative number", [createPatch(132, 41, 14, 4)]],
  ])("does not take %s for a mark", (_name, patches) => {
    const [segment] = segmentLine([...patches, ...WORD]);

    expect(segment.mark).toBeUndefined();
  });
});
