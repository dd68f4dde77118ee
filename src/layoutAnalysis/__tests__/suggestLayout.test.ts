import { analyzePlacedLines } from "../../../test/support/analyzePlacedLines";
import { placeBlocks, placeLines, placeRow } from "../../../test/support/buildBoardTokens";

const getLayout = (...lineGroups) => analyzePlacedLines(lineGroups).layout;
const scatterLines = (texts) =>
  texts.flatMap((text, index) => placeLines([text], { x: 2 + (index % 2) * 15, y: 8 + index * 4 }));

it("suggests kanban for columns with headings", () => {
  expect(getLayout(placeRow(["To do", "Done"], 12), placeLines(["Pay rent"]))).toBe("kanban");
});

it("suggests notes for sentences", () => {
  expect(getLayout(placeLines(["Hiring is going well.", "Prices stay the same."]))).toBe("notes");
});

it("suggests notes for a long paragraph without punctuation", () => {
  const paragraph =
    "The pilot went better than we|expected and most of the teams|asked for more seats right away";

  expect(getLayout(placeBlocks([paragraph]))).toBe("notes");
});

it("suggests a checklist for sentences with marks", () => {
  expect(getLayout(placeLines(["- Pay the rent.", "- Call Acme."]))).toBe("checklist");
});

it("suggests a checklist for short aligned lines", () => {
  expect(getLayout(placeLines(["Pay rent", "Call Acme", "Order lunch"]))).toBe("checklist");
});

it("suggests a checklist for scattered text with owners", () => {
  expect(getLayout(scatterLines(["Pay rent @Lin", "Call Acme", "Order lunch"]))).toBe("checklist");
});

it("suggests notes for scattered labels", () => {
  expect(getLayout(scatterLines(["Login", "Basket", "Payment"]))).toBe("notes");
});
