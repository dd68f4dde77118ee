import { analyzePlacedLines } from "../../../test/support/analyzePlacedLines";
import { placeBlocks, placeLines, placeRow } from "../../../test/support/buildBoardTokens";

const TASKS = ["Book the room", "Order lunch", "Send the agenda", "Print badges"];
const BULLETS = TASKS.map((task) => `- ${task}`);
const PARAGRAPH = "The pilot went better than we|expected, so it will continue.";
const LARGE = { y: 4, fontSize: 1.5 };
/** One list pitch above the first item, in the same font. */
const PLAIN = { y: 6.2 };

const findTitle = (...lineGroups) => analyzePlacedLines(lineGroups).title;

describe("a title", () => {
  it("is larger than the body", () => {
    expect(findTitle(placeLines(["Offsite"], LARGE), placeLines(TASKS))).toBe("Offsite");
  });

  it("ends with a colon, which is dropped", () => {
    expect(findTitle(placeLines(["Offsite:"], PLAIN), placeLines(TASKS))).toBe("Offsite");
  });

  it("stands above column headings", () => {
    const title = findTitle(
      placeLines(["Offsite"], { y: 3.2 }),
      placeRow(["To do", "Done"], 12),
      placeLines(TASKS),
    );

    expect(title).toBe("Offsite");
  });

  it("is the only line without a mark", () => {
    expect(findTitle(placeLines(["Offsite"], PLAIN), placeLines(BULLETS))).toBe("Offsite");
  });

  it("is set apart from the body", () => {
    expect(findTitle(placeLines(["Offsite"], { y: 5 }), placeLines(TASKS))).toBe("Offsite");
  });

  it("stands above a paragraph", () => {
    expect(findTitle(placeLines(["Offsite"], PLAIN), placeBlocks([PARAGRAPH]))).toBe("Offsite");
  });

  it("continues on a second line in the same font", () => {
    const title = placeLines(["Monthly planning", "meeting"], { y: 2, fontSize: 1.5 });

    expect(findTitle(title, placeLines(TASKS))).toBe("Monthly planning meeting");
  });

  it("continues on a close, smaller line above the headings", () => {
    const firstLine = placeLines(["Monthly planning"], { y: 1, fontSize: 1.6 });
    const secondLine = placeLines(["meeting"], { y: 2.5 });

    const title = findTitle(
      firstLine,
      secondLine,
      placeRow(["To do", "Done"], 12),
      placeLines(TASKS),
    );

    expect(title).toBe("Monthly planning meeting");
  });

  it("includes a date on its row", () => {
    const date = placeLines(["3/4"], { x: 30, y: 4 });

    expect(findTitle(placeLines(["Offsite"], LARGE), date, placeLines(TASKS))).toBe("Offsite 3/4");
  });

  it("may have small print above it", () => {
    const logo = placeLines(["Acme"], { y: 1, x: 30 });

    expect(findTitle(logo, placeLines(["Offsite"], { y: 4, fontSize: 2 }), placeLines(TASKS))).toBe(
      "Offsite",
    );
  });

  it("is not mistaken for a heading when a distant heading is almost level with it", () => {
    const title = placeLines(["Offsite"], { y: 3.3, fontSize: 1.3 });
    const headings = placeRow(["To do", "Doing"], 12, { fontSize: 1.2 });
    const distantHeading = placeLines(["Done"], { x: 30, y: 4.5, fontSize: 1.2 });

    expect(findTitle(title, headings, distantHeading, placeLines(TASKS))).toBe("Offsite");
  });
});

describe("no title is found", () => {
  it("in a uniform list", () => {
    expect(findTitle(placeLines(TASKS))).toBeNull();
  });

  it("in a single line", () => {
    expect(findTitle(placeLines(["Buy paper"], LARGE))).toBeNull();
  });

  it("in a first item whose mark was not read", () => {
    expect(
      findTitle(placeLines(["Buy paper"], { ...PLAIN, x: 3 }), placeLines(BULLETS)),
    ).toBeNull();
  });

  it("in a slightly larger first item that has an owner", () => {
    expect(
      findTitle(placeLines(["Buy paper @Lin"], { ...PLAIN, fontSize: 1.3 }), placeLines(TASKS)),
    ).toBeNull();
  });

  it("in a single large character", () => {
    expect(findTitle(placeLines(["0"], LARGE), placeLines(TASKS))).toBeNull();
  });

  it("in a row of headings", () => {
    expect(
      findTitle(placeRow(["Sales", "Legal"], 12, { fontSize: 1.4 }), placeLines(TASKS)),
    ).toBeNull();
  });

  it("in a line that exceeds the title's length limit", () => {
    expect(findTitle(placeLines(["Offsite ".repeat(20)], LARGE), placeLines(TASKS))).toBeNull();
  });
});
