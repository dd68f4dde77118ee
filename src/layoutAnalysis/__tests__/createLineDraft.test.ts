import { REFERENCE_DATE } from "../../../test/support/analyzePlacedLines";
import { BOARD_SIZE, buildBoardTokens, placeLines } from "../../../test/support/buildBoardTokens";
import { correctTokens } from "../../../test/support/buildWordTokens";
import { analyzeLayout } from "../analyzeLayout";
import { createLineDraft } from "../createLineDraft";
import { differsFromLineDraft } from "../differsFromLineDraft";

const TOKENS = buildBoardTokens(placeLines(["[x] Pay rent @Lin 3/4", "- Call Acme"]));

describe("createLineDraft", () => {
  it("parses each line of a checklist", () => {
    expect(createLineDraft(TOKENS, "checklist", REFERENCE_DATE).items).toMatchObject([
      { text: "Pay rent", checked: true, owner: "Lin", dueDate: "2027-03-04", columnIndex: null },
      { text: "Call Acme", checked: false, sourceTokenIds: ["1-0", "1-1", "1-2"] },
    ]);
  });

  it("puts every kanban item in the default column", () => {
    expect(createLineDraft(TOKENS, "kanban", REFERENCE_DATE)).toMatchObject({
      columnNames: [null],
      items: [{ columnIndex: 0 }, { columnIndex: 0 }],
    });
  });

  it("keeps the text of notes as written", () => {
    const [item] = createLineDraft(TOKENS, "notes", REFERENCE_DATE).items;

    expect(item).toMatchObject({ text: "[x] Pay rent @Lin 3/4", checked: false, owner: "" });
  });

  it("applies edits and exclusions", () => {
    const tokens = correctTokens(TOKENS, { Call: "Email", Acme: null });

    expect(createLineDraft(tokens, "checklist", REFERENCE_DATE).items[1].text).toBe("Email");
  });
});

describe("differsFromLineDraft", () => {
  const checkDifference = (tokens) =>
    differsFromLineDraft(analyzeLayout(tokens, BOARD_SIZE, REFERENCE_DATE), tokens);

  it("is false for an untitled list of single lines", () => {
    expect(checkDifference(TOKENS)).toBe(false);
  });

  it("is true when there is a title", () => {
    expect(checkDifference(buildBoardTokens(placeLines(["Offsite:", "Pay rent"])))).toBe(true);
  });

  it("is true when lines are joined", () => {
    expect(checkDifference(buildBoardTokens(placeLines(["Pay the", "rent"])))).toBe(true);
  });
});
