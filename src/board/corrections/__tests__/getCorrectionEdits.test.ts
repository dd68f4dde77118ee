import { buildDocument } from "../../../../test/support/buildRecords";
import {
  buildWordTokens,
  correctTokens,
  getTokenIds,
} from "../../../../test/support/buildWordTokens";
import { applyEdit } from "../../applyEdit";
import { getCorrectionEdits } from "../getCorrectionEdits";

function applyCorrections(document, previousTokens, currentTokens) {
  let idCount = 0;
  const createId = () => `new-${idCount++}`;
  const edits = getCorrectionEdits(document, previousTokens, currentTokens, createId);
  return applyEdit(document, { type: "batch", edits });
}

/** Returns the fields of an item that was made from the included tokens of one line. */
function buildLineItem(tokens, lineIndex, fields = {}) {
  const lineTokens = tokens.filter((token) => token.lineIndex === lineIndex && token.included);
  const text = lineTokens.map((token) => token.text).join(" ");
  return { text, sourceTokenIds: getTokenIds(lineTokens), ...fields };
}

const getTexts = (document) => document.items.map((item) => item.text);

describe("a restored line", () => {
  const TOKENS = buildWordTokens("token", ["First", "Pay @Lin", "Last"]);
  const EXCLUDED_TOKENS = correctTokens(TOKENS, { Pay: null, "@Lin": null });
  const ITEMS = [buildLineItem(TOKENS, 0), buildLineItem(TOKENS, 2)];

  function restoreLine(options) {
    return applyCorrections(buildDocument("board", options), EXCLUDED_TOKENS, TOKENS);
  }

  it("becomes an item between its neighbors in the photo", () => {
    expect(getTexts(restoreLine({ items: ITEMS }))).toEqual(["First", "Pay", "Last"]);
  });

  it("has its owner and its source", () => {
    expect(restoreLine({ items: ITEMS }).items[1]).toMatchObject({
      owner: "Lin",
      sourceTokenIds: ["token-1-0", "token-1-1"],
    });
  });

  it("keeps its text as written in notes", () => {
    expect(restoreLine({ items: ITEMS, layout: "notes" }).items[1].text).toBe("Pay @Lin");
  });

  it("joins the kanban column that it was drawn in", () => {
    const tokens = buildWordTokens("token", [
      { text: "Left", x: 0.1, y: 0.2 },
      { text: "Right", x: 0.6, y: 0.2 },
      { text: "Restored", x: 0.6, y: 0.3 },
    ]);
    const document = buildDocument("board", {
      columnNames: ["To do", "Done"],
      items: [buildLineItem(tokens, 0), buildLineItem(tokens, 1, { columnId: "Done" })],
    });

    const { items } = applyCorrections(document, correctTokens(tokens, { Restored: null }), tokens);

    expect(items[2]).toMatchObject({ text: "Restored", columnId: "Done" });
  });

  it("is not added again when an item still links to it", () => {
    const items = [buildLineItem(TOKENS, 1, { text: "Pay rent" })];

    expect(getTexts(restoreLine({ items }))).toEqual(["Pay rent"]);
  });

  it("is not added when it is the title", () => {
    expect(restoreLine({ title: "Pay @Lin", items: [] }).items).toEqual([]);
  });
});

describe("a restored word", () => {
  const TOKENS = buildWordTokens("token", ["Order blue markers"]);
  const EXCLUDED_TOKENS = correctTokens(TOKENS, { blue: null });
  const DOCUMENT = buildDocument("board", { items: [buildLineItem(EXCLUDED_TOKENS, 0)] });

  it("enters the item of its line", () => {
    expect(getTexts(applyCorrections(DOCUMENT, EXCLUDED_TOKENS, TOKENS))).toEqual([
      "Order blue markers",
    ]);
  });

  it("becomes part of the item's source", () => {
    const { items } = applyCorrections(DOCUMENT, EXCLUDED_TOKENS, TOKENS);

    expect(items[0].sourceTokenIds).toEqual(getTokenIds(TOKENS));
  });
});

describe("an excluded line", () => {
  const TOKENS = buildWordTokens("token", ["Smudge"]);

  function excludeLine(fields) {
    const document = buildDocument("board", { items: [buildLineItem(TOKENS, 0, fields)] });
    return applyCorrections(document, TOKENS, correctTokens(TOKENS, { Smudge: null }));
  }

  it("deletes its item", () => {
    expect(excludeLine({}).items).toEqual([]);
  });

  it.each([{ text: "Edited" }, { owner: "Lin" }, { checked: true }, { reminderId: "reminder" }])(
    "keeps an item with %j",
    (fields) => {
      expect(excludeLine(fields).items).toMatchObject([fields]);
    },
  );
});

describe("a corrected line without an item", () => {
  function correctLines(lines, corrections, options) {
    const tokens = buildWordTokens("token", lines);
    const document = buildDocument("board", { items: [], ...options });
    return applyCorrections(document, tokens, correctTokens(tokens, corrections));
  }

  it("corrects the title", () => {
    const { board } = correctLines(["Q2 P1an"], { P1an: "Plan" }, { title: "Q2 P1an" });

    expect(board.title).toBe("Q2 Plan");
  });

  it("corrects one line of a wrapped title", () => {
    const { board } = correctLines(["产品", "计刘"], { 计刘: "计划" }, { title: "产品计刘" });

    expect(board.title).toBe("产品计划");
  });

  it("corrects a column name that was written with a colon", () => {
    const { columns } = correctLines(["D0ne:"], { "D0ne:": "Done:" }, { columnNames: ["D0ne"] });

    expect(columns[0].name).toBe("Done");
  });

  it("keeps a title that the user replaced", () => {
    const { board } = correctLines(["Q2 P1an"], { P1an: "Plan" }, { title: "Roadmap" });

    expect(board.title).toBe("Roadmap");
  });

  it("keeps a title whose words are all excluded", () => {
    expect(correctLines(["Plan"], { Plan: null }, { title: "Plan" }).board.title).toBe("Plan");
  });

  it("does not bring back an item that the user deleted", () => {
    expect(correctLines(["Pav rent"], { Pav: "Pay" }, {}).items).toEqual([]);
  });
});
