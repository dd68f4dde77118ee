import type { BoardDocument, ExportFormat, Item } from "../types";
import { escapeHeadingText, escapeInlineSyntax, escapeLineStart } from "./exportMarkdownEscape";

/** How one format writes each part of a board. `content` may have several lines. */
interface ExportSyntax {
  formatTitle(title: string): string;
  formatColumn(name: string, list: string): string;
  formatListItem(content: string, checked: boolean): string;
  formatParagraph(content: string): string;
}

const CONTINUATION_INDENT = "  ";
/** Without the two trailing spaces, Markdown renders a line break as a space. */
const MARKDOWN_LINE_BREAK = "  \n";

function joinNonEmpty(parts: string[], separator: string): string {
  return parts.filter((part) => part !== "").join(separator);
}

const MARKDOWN_SYNTAX: ExportSyntax = {
  formatTitle: (title) => `# ${escapeHeadingText(title)}`,
  formatColumn: (name, list) => joinNonEmpty([`## ${escapeHeadingText(name)}`, list], "\n\n"),
  formatListItem(content, checked) {
    const [firstLine, ...continuationLines] = escapeInlineSyntax(content).split("\n");
    return [
      `- [${checked ? "x" : " "}] ${firstLine}`,
      ...continuationLines.map((line) => CONTINUATION_INDENT + escapeLineStart(line)),
    ].join(MARKDOWN_LINE_BREAK);
  },
  formatParagraph: (content) =>
    escapeInlineSyntax(content).split("\n").map(escapeLineStart).join(MARKDOWN_LINE_BREAK),
};

const PLAIN_TEXT_SYNTAX: ExportSyntax = {
  formatTitle: (title) => title,
  formatColumn: (name, list) => joinNonEmpty([name, list], "\n"),
  formatListItem: (content, checked) =>
    (checked ? "✓ " : "") + content.replaceAll("\n", `\n${CONTINUATION_INDENT}`),
  formatParagraph: (content) => content,
};

/** Indentation and blank lines are dropped, because they would start a new Markdown block. */
function trimLines(text: string, separator: string): string {
  const lines = text.split(/[\r\n]/).map((line) => line.trim());
  return joinNonEmpty(lines, separator);
}

/** Returns "text (@owner, due yyyy-mm-dd)" without the parts that `item` lacks. */
function formatItemContent(item: Item): string {
  const owner = trimLines(item.owner, " ");
  const details = joinNonEmpty(
    [owner === "" ? "" : `@${owner}`, item.dueDate === null ? "" : `due ${item.dueDate}`],
    ", ",
  );
  return joinNonEmpty([trimLines(item.text, "\n"), details === "" ? "" : `(${details})`], " ");
}

function formatList(items: Item[], syntax: ExportSyntax): string {
  const listItems = items.map((item) => {
    const content = formatItemContent(item);
    return content === "" ? "" : syntax.formatListItem(content, item.checked);
  });
  return joinNonEmpty(listItems, "\n");
}

function formatBlocks({ board, columns, items }: BoardDocument, syntax: ExportSyntax): string[] {
  switch (board.layout) {
    case "checklist":
      return [formatList(items, syntax)];
    case "kanban":
      return columns.map((column) => {
        const columnItems = items.filter((item) => item.columnId === column.id);
        return syntax.formatColumn(trimLines(column.name, " "), formatList(columnItems, syntax));
      });
    case "notes":
      return items.map((item) => syntax.formatParagraph(formatItemContent(item)));
  }
}

/** Items without text, owner and due date are omitted. */
export function exportBoard(document: BoardDocument, format: ExportFormat): string {
  const syntax = format === "markdown" ? MARKDOWN_SYNTAX : PLAIN_TEXT_SYNTAX;
  const title = syntax.formatTitle(trimLines(document.board.title, " "));
  return `${joinNonEmpty([title, ...formatBlocks(document, syntax)], "\n\n")}\n`;
}
