import { buildDocument } from "../../../test/support/buildRecords";
import { buildWordTokens, correctTokens } from "../../../test/support/buildWordTokens";
import { matchSourceLinks } from "../matchSourceLinks";

const REFERENCE_DATE = new Date(2027, 0, 10);

/** Matches items whose links are all stale, and returns each item's linked words. */
function getLinkedTexts(itemFields, tokens) {
  const staleItems = itemFields.map((fields) => ({ sourceTokenIds: ["old"], ...fields }));
  const { items } = buildDocument("board", { items: staleItems });
  const links = matchSourceLinks(items, tokens, REFERENCE_DATE);
  const getText = (tokenId) => tokens.find(({ id }) => id === tokenId).text;
  return items.map((item) => links[item.id].map(getText).join(" "));
}

it("links an item to its line, including the mark, owner and date", () => {
  const tokens = buildWordTokens("new", ["Book the room", "[ ] Buy 纸张 @Lin 3/4"]);
  const item = { text: "Buy 纸张", owner: "Lin", dueDate: "2027-03-04" };

  expect(getLinkedTexts([item], tokens)).toEqual(["[ ] Buy 纸张 @Lin 3/4"]);
});

it("tolerates a misread character", () => {
  const tokens = buildWordTokens("new", ["Order rnarkers"]);

  expect(getLinkedTexts([{ text: "Order markers" }], tokens)).toEqual(["Order rnarkers"]);
});

it("clears the link of an item whose text is gone", () => {
  const tokens = buildWordTokens("new", ["Book the room"]);

  expect(getLinkedTexts([{ text: "Book the flights" }], tokens)).toEqual([""]);
});

it("gives a line to the item that matches it best", () => {
  const tokens = buildWordTokens("new", ["Review Q2 budget"]);
  const items = [{ text: "Review Q1 budget" }, { text: "Review Q2 budget" }];

  expect(getLinkedTexts(items, tokens)).toEqual(["", "Review Q2 budget"]);
});

it("distinguishes equal texts by their owner", () => {
  const tokens = buildWordTokens("new", ["Send report @Tom", "Send report @Lin"]);
  const items = ["Lin", "Tom"].map((owner) => ({ text: "Send report", owner }));

  expect(getLinkedTexts(items, tokens)).toEqual(["Send report @Lin", "Send report @Tom"]);
});

it("links identical items to their lines in order", () => {
  const item = { text: "Call", sourceTokenIds: ["old"] };
  const { items } = buildDocument("board", { items: [item, item] });

  expect(matchSourceLinks(items, buildWordTokens("new", ["Call", "Call"]), REFERENCE_DATE)).toEqual(
    {
      "board-item-0": ["new-0-0"],
      "board-item-1": ["new-1-0"],
    },
  );
});

it("follows a wrapped card down its own column", () => {
  const tokens = buildWordTokens("new", [
    { text: "Rotate API", x: 0.1, y: 0.2 },
    { text: "Print name", x: 0.5, y: 0.2 },
    { text: "keys @Carlos", x: 0.1, y: 0.25 },
    { text: "badges", x: 0.5, y: 0.25 },
    { text: "2026-01-03", x: 0.1, y: 0.3 },
  ]);
  const items = [
    { text: "Rotate API keys", owner: "Carlos", dueDate: "2026-01-03" },
    { text: "Print name badges" },
  ];

  expect(getLinkedTexts(items, tokens)).toEqual([
    "Rotate API keys @Carlos 2026-01-03",
    "Print name badges",
  ]);
});

it("links a note that keeps its owner in its text", () => {
  const tokens = buildWordTokens("new", ["上线 @Tom 4/5"]);

  expect(getLinkedTexts([{ text: "上线 @Tom 4/5" }], tokens)).toEqual(["上线 @Tom 4/5"]);
});

it("does not link excluded tokens", () => {
  const tokens = correctTokens(buildWordTokens("new", ["Agenda"]), { Agenda: null });

  expect(getLinkedTexts([{ text: "Agenda" }], tokens)).toEqual([""]);
});

it("omits typed items and items whose links are valid", () => {
  const { items } = buildDocument("board", {
    items: ["Agenda", { text: "Rewritten", sourceTokenIds: ["new-0-0"] }],
  });

  expect(matchSourceLinks(items, buildWordTokens("new", ["Agenda"]), REFERENCE_DATE)).toEqual({});
});
