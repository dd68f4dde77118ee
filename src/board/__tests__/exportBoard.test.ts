import { buildDocument } from "../../../test/support/buildRecords";
import { exportBoard } from "../exportBoard";

const CHECKLIST = buildDocument("Plan", {
  items: [
    { text: "Buy 纸张", owner: "Lin", dueDate: "2025-03-04" },
    { text: "Book the room", checked: true },
  ],
});

const KANBAN = buildDocument("Plan", {
  columnNames: ["To do", "Doing", "Done"],
  items: [
    { text: "Book the room", columnId: "To do" },
    { text: "Send agenda", columnId: "To do" },
    { text: "Order lunch", columnId: "Done", checked: true },
  ],
});

const NOTES = buildDocument("Plan", {
  layout: "notes",
  items: [{ text: "Sales grew." }, { text: "Review pricing.", owner: "Lin" }],
});

/** Returns the export of a one-item board, without the title. */
function exportItem(item, format = "markdown", layout = "checklist") {
  const text = exportBoard(buildDocument("Plan", { layout, items: [item] }), format);
  return text.slice(text.indexOf("\n")).trim();
}

describe("Markdown", () => {
  it("writes a checklist as a task list under its title", () => {
    expect(exportBoard(CHECKLIST, "markdown")).toBe(
      "# Plan\n\n- [ ] Buy 纸张 (@Lin, due 2025-03-04)\n- [x] Book the room\n",
    );
  });

  it("writes a heading for each kanban column, including an empty one", () => {
    expect(exportBoard(KANBAN, "markdown")).toBe(
      "# Plan\n\n## To do\n\n- [ ] Book the room\n- [ ] Send agenda\n\n## Doing\n\n## Done\n\n- [x] Order lunch\n",
    );
  });

  it("writes notes as paragraphs that keep the suffix", () => {
    expect(exportBoard(NOTES, "markdown")).toBe(
      "# Plan\n\nSales grew.\n\nReview pricing. (@Lin)\n",
    );
  });

  it("writes a due date without an owner", () => {
    expect(exportItem({ text: "Pay", dueDate: "2027-01-31" })).toBe("- [ ] Pay (due 2027-01-31)");
  });

  it("indents continuation lines", () => {
    expect(exportItem({ text: "Call\nthe venue" })).toBe("- [ ] Call  \n  the venue");
  });

  it("omits a blank item", () => {
    expect(exportItem({ text: " " })).toBe("");
  });

  it("keeps an item that has only an owner", () => {
    expect(exportItem({ text: "", owner: "Lin" })).toBe("- [ ] (@Lin)");
  });

  it.each([
    "Learn C# and fix #42",
    "R&D budget > 20% & latency < 5 ms",
    "Rename user_id to account_id",
    "2 * 3 * 4, or 5*3",
    "Ship v3.2 (beta) [draft] in ~5 days!",
    "1. Open C:\\Temp | email a@b.co",
    "发布“新版”：整理会议纪要（初稿）",
  ])("leaves %j unescaped", (text) => {
    expect(exportItem({ text })).toBe(`- [ ] ${text}`);
  });

  it.each([
    ["*urgent*", "\\*urgent\\*"],
    ["Add <div> tags", "Add \\<div> tags"],
    ["[a](b)", "[a\\](b)"],
    ["# Not a heading", "\\# Not a heading"],
    ["1. Not a list", "1\\. Not a list"],
  ])("escapes the paragraph %j", (text, expected) => {
    expect(exportItem({ text }, "markdown", "notes")).toBe(expected);
  });
});

describe("plain text", () => {
  it("writes one line per item and marks a checked item with a tick", () => {
    expect(exportBoard(CHECKLIST, "text")).toBe(
      "Plan\n\nBuy 纸张 (@Lin, due 2025-03-04)\n✓ Book the room\n",
    );
  });

  it("writes each kanban column's name above its items", () => {
    expect(exportBoard(KANBAN, "text")).toBe(
      "Plan\n\nTo do\nBook the room\nSend agenda\n\nDoing\n\nDone\n✓ Order lunch\n",
    );
  });

  it("separates notes with a blank line", () => {
    expect(exportBoard(NOTES, "text")).toBe("Plan\n\nSales grew.\n\nReview pricing. (@Lin)\n");
  });

  it("does not escape user text", () => {
    expect(exportItem({ text: "*urgent* <b>" }, "text")).toBe("*urgent* <b>");
  });
});
