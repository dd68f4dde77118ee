import { formatDateOnly, getCalendarWeeks, isOverdue } from "../dueDate";
import { assignOwnerColors, normalizeOwner, suggestOwners } from "../owners";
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

describe("owner colours", () => {
  const assignColors = (owners, palette) =>
    assignOwnerColors(
      owners.map((owner) => ({ owner })),
      palette,
    );

  it("differ while the palette has unused colours", () => {
    const colorsByOwner = assignColors(["Priya", "Raj", "Wei", "Raj"], ["a", "b", "c", "d"]);

    expect(new Set(colorsByOwner.values()).size).toBe(3);
  });

  it("do not depend on the order of the items", () => {
    expect(assignColors(["Priya", "Raj"], ["a", "b"])).toEqual(
      assignColors(["Raj", "Priya"], ["a", "b"]),
    );
  });

  it("repeat once the palette is used up", () => {
    expect([...assignColors(["Priya", "Raj"], ["a"]).values()]).toEqual(["a", "a"]);
  });
});

it.each([
  [0, "2027-08-01", "2027-09-11"],
  [1, "2027-07-26", "2027-09-05"],
])("shows August with weekStartsOn %s from %s to %s", (weekStartsOn, firstDay, lastDay) => {
  const days = getCalendarWeeks(new Date(2027, 7, 15), weekStartsOn)
    .flat()
    .map(formatDateOnly);

  expect([days.at(0), days.at(-1)]).toEqual([firstDay, lastDay]);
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
