import { buildDocument } from "../../../../test/support/buildRecords";
import { buildWordTokens, correctTokens } from "../../../../test/support/buildWordTokens";
import { getItemChanges } from "../getItemChanges";
import { pairLineTokens } from "../tokenVersions";

/** Returns the changes for one item that came from `lines`. */
function getChanges(lines, item, corrections, layout = "checklist") {
  const tokens = buildWordTokens("token", lines.split("\n"));
  const versions = pairLineTokens(tokens, correctTokens(tokens, corrections)).flat();
  const { board, items } = buildDocument("board", { layout, items: [item] });
  return getItemChanges(items[0], versions, board);
}

describe("an item that still holds the old reading", () => {
  it("takes a corrected word", () => {
    expect(
      getChanges("- Order rnarkers", { text: "Order rnarkers" }, { rnarkers: "markers" }),
    ).toEqual({ text: "Order markers" });
  });

  it("takes a corrected owner", () => {
    expect(getChanges("Pay @Lim", { text: "Pay", owner: "Lim" }, { "@Lim": "@Lin" })).toEqual({
      owner: "Lin",
    });
  });

  it("takes a corrected date in the year that the board was made", () => {
    const item = { text: "Pay", dueDate: "2027-03-09" };

    expect(getChanges("Pay 3/9", item, { "3/9": "3/4" })).toEqual({ dueDate: "2027-03-04" });
  });

  it("takes a corrected checkbox", () => {
    expect(getChanges("☐ Pay", { text: "Pay" }, { "☐": "☑" })).toEqual({ checked: true });
  });

  it("moves a word that became an owner out of the text", () => {
    expect(getChanges("Pay aLin", { text: "Pay aLin" }, { aLin: "@Lin" })).toEqual({
      text: "Pay",
      owner: "Lin",
    });
  });

  it("joins wrapped Chinese lines without a space", () => {
    expect(getChanges("整理会议\n记要", { text: "整理会议记要" }, { 记要: "纪要" })).toEqual({
      text: "整理会议纪要",
    });
  });

  it("drops an excluded word", () => {
    expect(getChanges("Pay rent xx", { text: "Pay rent xx" }, { xx: null })).toEqual({
      text: "Pay rent",
    });
  });

  it("stays as it is when the correction exceeds the length limit", () => {
    expect(getChanges("Pay", { text: "Pay" }, { Pay: "a".repeat(1001) })).toEqual({});
  });
});

describe("an item that the user has edited", () => {
  it("takes the corrected word and keeps the rest", () => {
    const item = { text: "Order 12 rnarkers today" };

    expect(getChanges("Order rnarkers", item, { rnarkers: "markers" })).toEqual({
      text: "Order 12 markers today",
    });
  });

  it("takes a corrected run inside Chinese text", () => {
    expect(getChanges("记要", { text: "整理记要并发送" }, { 记要: "纪要" })).toEqual({
      text: "整理纪要并发送",
    });
  });

  it("keeps a word that the user replaced", () => {
    const item = { text: "Order pens" };

    expect(getChanges("Order rnarkers", item, { rnarkers: "markers" })).toEqual({});
  });

  it("keeps a longer word that contains the old reading", () => {
    expect(getChanges("Buy cat", { text: "Buy catalog" }, { cat: "car" })).toEqual({});
  });

  it("keeps a word that occurs twice", () => {
    expect(getChanges("Buy cat", { text: "Buy cat for cat" }, { cat: "car" })).toEqual({});
  });

  it("does not chain one correction into another", () => {
    expect(getChanges("A B", { text: "Plan A B" }, { A: "B", B: "C" })).toEqual({
      text: "Plan B C",
    });
  });

  it("keeps the user's owner and date", () => {
    const item = { text: "Pay", owner: "Tom", dueDate: null };

    expect(getChanges("Pay @Lim 3/9", item, { "@Lim": "@Lin", "3/9": "3/4" })).toEqual({});
  });

  it("stays checked", () => {
    expect(getChanges("Pav", { text: "Pav", checked: true }, { Pav: "Pay" })).toEqual({
      text: "Pay",
    });
  });
});

describe("notes", () => {
  it("keep a corrected owner in the text", () => {
    expect(getChanges("Ask aLin", { text: "Ask aLin" }, { aLin: "@Lin" }, "notes")).toEqual({
      text: "Ask @Lin",
    });
  });

  it("keep their text as written after a switch to a checklist", () => {
    expect(getChanges("Ask @Lim", { text: "Ask @Lim" }, { "@Lim": "@Lin" })).toEqual({
      text: "Ask @Lin",
    });
  });

  it("take a corrected owner when they were converted from a checklist", () => {
    const item = { text: "Ask", owner: "Lim" };

    expect(getChanges("Ask @Lim", item, { "@Lim": "@Lin" }, "notes")).toEqual({ owner: "Lin" });
  });
});
