import { isOverdue } from "../dueDate";
import { normalizeOwner, suggestOwners } from "../owners";
import { getExcessLength, splitIntoChunks } from "../textLength";
import { getTextSegments } from "../textSegments";

describe("length limits", () => {
  it("counts a surrogate pair as one character", () => {
    expect(getExcessLength("😀😀😀", 2)).toBe(1);
  });

  it("splits long text after a space", () => {
    expect(splitIntoChunks("book the room", 10)).toEqual(["book the ", "room"]);
  });

  it("splits text without spaces between code points", () => {
    expect(splitIntoChunks("😀😀😀", 2)).toEqual(["😀😀", "😀"]);
  });
});

describe("owners", () => {
  const items = ["Amy", "Lin", "", "Lin", "Colin"].map((owner) => ({ owner }));

  it("suggests the most frequent owner first", () => {
    expect(suggestOwners(items, "")).toEqual(["Lin", "Amy", "Colin"]);
  });

  it("filters suggestions without regard to case", () => {
    expect(suggestOwners(items, "LI")).toEqual(["Lin", "Colin"]);
  });

  it("drops a typed at sign", () => {
    expect(normalizeOwner("＠张敏")).toBe("张敏");
  });
});

describe("overdue dates", () => {
  const lateEvening = new Date(2027, 2, 4, 23, 59);

  it.each([
    ["2027-03-03", false, true],
    ["2027-03-04", false, false],
    ["2027-03-03", true, false],
  ])("with dueDate %s and checked %s is %s on March 4", (dueDate, checked, expected) => {
    expect(isOverdue({ dueDate, checked }, lateEvening)).toBe(expected);
  });
});

it("segments English by word and Chinese by character", () => {
  expect(getTextSegments("Buy 纸张，now").map(({ text }) => text)).toEqual([
    "Buy",
    "纸",
    "张，",
    "now",
  ]);
});
