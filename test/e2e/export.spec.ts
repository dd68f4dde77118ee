import { readFile } from "node:fs/promises";

import { buildDocument } from "../support/buildRecords";
import { getButton, getSheet, openBoard, readClipboard } from "./support/app";
import { expectStoredBoard } from "./support/editor";
import { expect, test } from "./support/test";

const DOCUMENT = buildDocument("board", {
  title: "设计 Q1/Q2",
  items: [{ text: "Buy 纸张", owner: "Lin", dueDate: "2025-03-04" }],
});
const MARKDOWN = "# 设计 Q1/Q2\n\n- [ ] Buy 纸张 (@Lin, due 2025-03-04)\n";

async function openExport(page, document = DOCUMENT) {
  await openBoard(page, document);
  await getButton(page, "Export").tap();
}

test("Copy puts the Markdown on the clipboard", async ({ page }) => {
  await openExport(page);

  await getButton(page, "Copy").tap();

  await expect(page.getByText("Copied")).toBeVisible();
  expect(await readClipboard(page)).toBe(MARKDOWN);
});

test("Share hands over a file that is named after the board", async ({ page }) => {
  await openExport(page);

  const [download] = await Promise.all([
    page.waitForEvent("download"),
    getButton(page, "Share").tap(),
  ]);

  expect(download.suggestedFilename()).toBe("设计 Q1 Q2.md");
  expect(await readFile(await download.path(), "utf8")).toBe(MARKDOWN);
});

test("an export stores exportedAt and keeps updatedAt", async ({ page }) => {
  await openExport(page);

  await getButton(page, "Copy").tap();

  await expectStoredBoard(page, "board", ({ board }) => board).toMatchObject({
    exportedAt: expect.any(String),
    updatedAt: DOCUMENT.board.updatedAt,
  });
});

test("Copy includes unsaved edits while storage is full", async ({ page }) => {
  await openBoard(page, DOCUMENT, "storage-full");
  await page.getByRole("checkbox").tap();
  await expect(page.getByText("Storage full")).toBeVisible();

  await getButton(page, "Export").tap();
  await getButton(page, "Copy").tap();

  await expect.poll(() => readClipboard(page)).toContain("- [x] Buy 纸张");
});

test("the preview scrolls to the last of 1,000 items", async ({ page }) => {
  const items = Array.from({ length: 1000 }, (_, index) => `Task ${index + 1}`);
  await openExport(page, buildDocument("board", { title: "Backlog", items }));
  const preview = getSheet(page).getByRole("region", { name: "Preview" });

  await expect(async () => {
    await preview.evaluate((element) => (element.scrollTop = element.scrollHeight));
    await expect(preview).toContainText("Task 1000", { timeout: 100 });
  }).toPass({ intervals: [100], timeout: 60_000 });
});
