import * as fc from "fast-check";

import { analyzePlacedLines, REFERENCE_DATE } from "../../../test/support/analyzePlacedLines";
import {
  BOARD_SIZE,
  buildBoardTokens,
  placeBlocks,
  placeLines,
  placeRow,
} from "../../../test/support/buildBoardTokens";
import { correctTokens } from "../../../test/support/buildWordTokens";
import { analyzeLayout } from "../analyzeLayout";

const KANBAN_LINES = [
  placeLines(["Launch plan for the spring"], { y: 2, fontSize: 1.5 }),
  placeRow(["Design team", "Sales team", "Legal team"], 20, { fontSize: 1.2 }),
  placeBlocks(["Draw the new|app icon @Lin", "Pick fonts for the site"]),
  placeBlocks(["Call the top ten clients", "Update the|price list"], { x: 22 }),
  placeBlocks(["Sign the office lease"], { x: 42 }),
];
const KANBAN = {
  title: "Launch plan for the spring",
  columns: {
    "Design team": ["Draw the new app icon", "Pick fonts for the site"],
    "Sales team": ["Call the top ten clients", "Update the price list"],
    "Legal team": ["Sign the office lease"],
  },
};

const analyze = (tokens) => analyzeLayout(tokens, BOARD_SIZE, REFERENCE_DATE);
const analyzeCorrected = (corrections) =>
  analyze(correctTokens(buildBoardTokens(KANBAN_LINES.flat()), corrections));

it("returns an empty checklist for no tokens", () => {
  expect(analyze([])).toEqual({ layout: "checklist", title: null, columnNames: [], items: [] });
});

it("keeps the tokens of every line of an item as its source", () => {
  const { items } = analyzePlacedLines([placeBlocks(["- Pay the|rent @Lin"])]);

  expect(items[0].sourceTokenIds).toEqual(["0-0", "0-1", "0-2", "1-0", "1-1"]);
});

it("keeps owners and dates in the text of notes", () => {
  const { items } = analyzePlacedLines([placeLines(["We launch on Mar 4."])]);

  expect(items).toMatchObject([{ text: "We launch on Mar 4.", dueDate: null }]);
});

describe("camera angles", () => {
  it.each([-12, 12])("reads a board that is rotated by %d degrees", (degrees) => {
    const angle = (degrees * Math.PI) / 180;
    const rotatePoint = ({ x, y }) => ({
      x: 5 + x * Math.cos(angle) - y * Math.sin(angle),
      y: 15 + x * Math.sin(angle) + y * Math.cos(angle),
      scale: 1,
    });

    expect(analyzePlacedLines(KANBAN_LINES, rotatePoint)).toMatchObject(KANBAN);
  });

  it("reads a board that was photographed from the side", () => {
    const projectPoint = ({ x, y }) => {
      const scale = 1 / (1 + 0.012 * x);
      return { x: x * scale, y: 30 + (y - 30) * scale, scale };
    };

    expect(analyzePlacedLines(KANBAN_LINES, projectPoint)).toMatchObject(KANBAN);
  });
});

describe("corrections from Review", () => {
  it("uses edited text in titles, headings and items", () => {
    const draft = analyzeCorrected({ spring: "autumn", Legal: "Law", "@Lin": "@Ann" });

    expect([draft.title, draft.columnNames[2], draft.items[0].owner]).toEqual([
      "Launch plan for the autumn",
      "Law team",
      "Ann",
    ]);
  });

  it("leaves out an excluded word", () => {
    expect(analyzeCorrected({ new: null }).items[0].text).toBe("Draw the app icon");
  });

  it("leaves out a line whose words are all excluded", () => {
    const tokens = correctTokens(buildBoardTokens(placeLines(["- Pay rent", "smudge"])), {
      smudge: null,
    });

    expect(analyze(tokens).items).toMatchObject([{ sourceTokenIds: ["0-0", "0-1", "0-2"] }]);
  });
});

describe("for any arrangement of lines", () => {
  const coordinate = fc.integer({ min: 0, max: 12 });
  const line = fc.record({
    // "#" becomes a word that occurs nowhere else on the board.
    text: fc.constantFrom(
      "#",
      "# #",
      "- # #",
      "# @Lin",
      "3/4",
      "and # #.",
      "#:",
      "To do",
      "Done",
      "整理 #",
    ),
    x: coordinate.map((value) => value * 3),
    y: coordinate.map((value) => value * 1.3),
    fontSize: fc.constantFrom(0, 1, 1, 1, 1.2, 2),
  });
  const tokensArbitrary = fc.array(line, { maxLength: 16, size: "max" }).map((lines) => {
    let wordCount = 0;
    const getText = (text) => text.replace(/#/g, () => `W${wordCount++}z`);
    return buildBoardTokens(lines.map((placed) => ({ ...placed, text: getText(placed.text) })));
  });
  const checkProperty = (check) =>
    fc.assert(
      fc.property(tokensArbitrary, (tokens) => check(tokens, analyze(tokens))),
      { seed: 1, numRuns: 500 },
    );

  it("uses each word exactly once", () => {
    const getWords = (texts) => (texts.join(" ").match(/W\d+z|Done/g) ?? []).sort();

    checkProperty((tokens, { title, columnNames, items }) => {
      const texts = [title, ...columnNames, ...items.map((item) => item.text)];
      expect(getWords(texts)).toEqual(getWords(tokens.map((token) => token.text)));
    });
  });

  it("links no token to two items", () => {
    checkProperty((_tokens, { items }) => {
      const tokenIds = items.flatMap((item) => item.sourceTokenIds);
      expect(new Set(tokenIds).size).toBe(tokenIds.length);
    });
  });
});
