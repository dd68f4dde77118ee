import { buildFragment } from "../../../test/support/ocrFixtures";
import { groupTokensByLine, joinTokens } from "../../board/tokenText";
import { createTokens } from "../createTokens";

const IMAGE_SIZE = { width: 1000, height: 500 };
const TASK = buildFragment("Order chairs", 100, 50);

function getLines(fragments, included = true) {
  const tokens = createTokens(fragments, IMAGE_SIZE).filter((token) => token.included === included);
  return groupTokensByLine(tokens).map(joinTokens);
}

describe("tokens", () => {
  it("normalizes boxes to the image", () => {
    const [{ box }] = createTokens([TASK], IMAGE_SIZE);

    expect([box.x, box.y, box.w, box.h].map((value) => value.toFixed(2))).toEqual([
      "0.10",
      "0.10",
      "0.05",
      "0.04",
    ]);
  });

  it("clips a box to the image", () => {
    const [{ box }] = createTokens([buildFragment("Edge", -5, -5)], IMAGE_SIZE);

    expect(box).toMatchObject({ x: 0, y: 0 });
  });

  it("labels the language of each token", () => {
    const tokens = createTokens([buildFragment("Buy 纸张 3/4", 0, 0)], IMAGE_SIZE);

    expect(tokens.map(({ language }) => language)).toEqual(["en", "zh", "unknown"]);
  });

  it("keeps one of two readings of the same ink", () => {
    expect(getLines([buildFragment("Order", 102, 51), TASK])).toEqual(["Order chairs"]);
  });
});

describe("exclusion", () => {
  it("keeps residue as excluded tokens", () => {
    const residue = buildFragment("old plan", 100, 200, { contrast: 0.12 });

    expect(getLines([TASK, residue], false)).toEqual(["old plan"]);
  });

  it("includes a fading marker beside strong ink", () => {
    const faint = buildFragment("Book a room", 100, 200, { contrast: 0.2 });

    expect(getLines([TASK, faint])).toEqual(["Order chairs", "Book a room"]);
  });

  it("includes text that is all equally faint", () => {
    expect(getLines([{ ...TASK, contrast: 0.12 }])).toEqual(["Order chairs"]);
  });

  it("includes nothing from a wiped board", () => {
    expect(getLines([{ ...TASK, contrast: 0.08 }])).toEqual([]);
  });

  it("excludes an illegible line", () => {
    expect(getLines([{ ...TASK, confidence: 0.3 }], false)).toEqual(["Order chairs"]);
  });

  it("excludes a line of symbols", () => {
    expect(getLines([TASK, buildFragment("(", 100, 200)], false)).toEqual(["("]);
  });

  it("drops illegible residue", () => {
    expect(createTokens([{ ...TASK, contrast: 0.08, confidence: 0.3 }], IMAGE_SIZE)).toEqual([]);
  });
});

describe("reading order", () => {
  it("reads a title, then each column, then a footer", () => {
    const fragments = [
      buildFragment("A footer that spans both columns of the board", 0, 200),
      buildFragment("Ship", 300, 100),
      buildFragment("Draft", 0, 100),
      buildFragment("Done", 300, 60),
      buildFragment("To do", 0, 60),
      buildFragment("Plan", 160, 0),
    ];

    expect(getLines(fragments).map((line) => line.slice(0, 8))).toEqual([
      "Plan",
      "To do",
      "Draft",
      "Done",
      "Ship",
      "A footer",
    ]);
  });

  it("reads a list from top to bottom whatever its indentation", () => {
    const fragments = [
      buildFragment("Third", 0, 60),
      buildFragment("Second", 90, 30),
      buildFragment("First", 0, 0),
    ];

    expect(getLines(fragments)).toEqual(["First", "Second", "Third"]);
  });
});

describe("block capitals", () => {
  const DOUBTFUL = { confidence: 0.6 };

  it("sets doubtful words of mixed case in capitals", () => {
    expect(getLines([buildFragment("CrEATe An ANaLoGY", 0, 0, DOUBTFUL)])).toEqual([
      "CREATE AN ANALOGY",
    ]);
  });

  it("sets a doubtful lowercase word in capitals on a board of capitals", () => {
    const board = buildFragment("GATHER VOLUNTEERS FOR THE MONTHLY PLANNING MEETING", 0, 0);

    expect(getLines([board, buildFragment("Doing", 0, 40, DOUBTFUL)])[1]).toBe("DOING");
  });

  it("leaves confident words of mixed case", () => {
    expect(getLines([buildFragment("iOS macOS APIs", 0, 0)])).toEqual(["iOS macOS APIs"]);
  });

  it("leaves doubtful lowercase text", () => {
    const text = "Review the GitHub issues about iPad layout";

    expect(getLines([buildFragment(text, 0, 0, DOUBTFUL)])).toEqual([text]);
  });
});
