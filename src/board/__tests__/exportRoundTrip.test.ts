import * as fc from "fast-check";
import MarkdownIt from "markdown-it";

import { buildDocument } from "../../../test/support/buildRecords";
import { exportBoard } from "../exportBoard";

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 1000 };
const parser = new MarkdownIt({ html: true });

const SYNTAX_FRAGMENTS = [
  ..."\\`*_~#[]()<>!&|:-+=.@ \t\n\ra1纸😀\u00a0",
  ...["**", "__", "~~", "```", "~~~", "---", "===", "- ", "1. ", "2) ", "# ", " #", "> ", "    "],
  ...["[x] ", "[a](b)", "![a](b)", "[a]: b", "<b>", "<!--", "<1@b.co>", "<http://b>", "&amp;"],
  ...["&#35;", "a|b\n-|-", "\n\n", "  \n", "\\\n", " * ", " _ ", "a_a"],
];

const userText = fc.oneof(
  {
    weight: 5,
    arbitrary: fc.string({ unit: fc.constantFrom(...SYNTAX_FRAGMENTS), maxLength: 12 }),
  },
  { weight: 1, arbitrary: fc.string({ unit: "grapheme" }) },
);
const nonBlankText = userText.filter((text) => text.trim() !== "");
const items = fc.array(
  fc.record({
    text: nonBlankText,
    checked: fc.boolean(),
    owner: fc.oneof(fc.constant(""), userText),
    dueDate: fc.constantFrom(null, "2027-03-04"),
  }),
  { maxLength: 4 },
);

/** Returns the text of inline tokens, and throws if the parser found markup in it. */
function readInlineText(tokens) {
  const parts = tokens.map((token) => {
    if (token.type !== "text" && token.type !== "hardbreak") {
      throw new Error(`user text was parsed as ${token.type}`);
    }
    return token.type === "text" ? token.content : "\n";
  });
  return parts.join("");
}

/** Returns each block as its HTML tag path and text, such as `["ul/li/p", "[ ] Pay"]`. */
function parseBlocks(markdown) {
  const openTags = [];
  const blocks = [];
  for (const token of parser.parse(markdown, {})) {
    if (token.nesting === 1) {
      openTags.push(token.tag);
    } else if (token.nesting === -1) {
      openTags.pop();
    } else {
      const text = token.type === "inline" ? readInlineText(token.children) : token.type;
      blocks.push([openTags.join("/"), text]);
    }
  }
  return blocks;
}

/** Markdown cannot hold blank lines or whitespace at the ends of a line. */
function normalizeWhitespace(text, lineSeparator) {
  return text.trim().replace(/\s*[\r\n]\s*/g, lineSeparator);
}

function getExpectedText({ text, owner, dueDate }) {
  const details = [
    owner.trim() && `@${normalizeWhitespace(owner, " ")}`,
    dueDate && `due ${dueDate}`,
  ].filter(Boolean);
  const suffix = details.length > 0 ? ` (${details.join(", ")})` : "";
  return normalizeWhitespace(text, "\n") + suffix;
}

const toHeading = (tag, text) => [tag, normalizeWhitespace(text, " ")];
const toParagraph = (item) => ["p", getExpectedText(item)];
const toTask = (item) => ["ul/li/p", `[${item.checked ? "x" : " "}] ${getExpectedText(item)}`];

it("reads a checklist back to the same title and items", () => {
  const property = fc.property(nonBlankText, items, (title, items) => {
    const markdown = exportBoard(buildDocument("Plan", { title, items }), "markdown");

    expect(parseBlocks(markdown)).toEqual([toHeading("h1", title), ...items.map(toTask)]);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

it("reads notes back to the same paragraphs", () => {
  const property = fc.property(items, (items) => {
    const document = buildDocument("Plan", { layout: "notes", items });

    expect(parseBlocks(exportBoard(document, "markdown"))).toEqual([
      ["h1", "Plan"],
      ...items.map(toParagraph),
    ]);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

it("reads a kanban board back to the same columns and items", () => {
  const columns = fc.uniqueArray(fc.record({ name: nonBlankText, items }), {
    maxLength: 3,
    selector: (column) => column.name,
  });
  const property = fc.property(columns, (columns) => {
    const document = buildDocument("Plan", {
      layout: "kanban",
      columnNames: columns.map((column) => column.name),
      items: columns.flatMap((column) =>
        column.items.map((item) => ({ ...item, columnId: column.name })),
      ),
    });

    expect(parseBlocks(exportBoard(document, "markdown"))).toEqual([
      ["h1", "Plan"],
      ...columns.flatMap((column) => [toHeading("h2", column.name), ...column.items.map(toTask)]),
    ]);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
