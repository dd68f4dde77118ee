import { getButton, openBoard } from "../e2e/support/app";
import { expect, test } from "../e2e/support/test";
import { buildDocument } from "../support/buildRecords";
import { recordState } from "./recordState";

const KANBAN = buildDocument("board", {
  title: "Launch Checklist",
  columnNames: ["To do", "Doing", "Done"],
  items: [
    { text: "Rotate API keys", owner: "Carlos", dueDate: "2027-01-22" },
    { text: "Translate the FAQ", owner: "张敏" },
    { columnId: "Doing", text: "上线会员积分", owner: "Tom", dueDate: "2027-04-05" },
    { columnId: "Done", text: "Print name badges", checked: true },
  ],
});

const LONG_NOTES = buildDocument("board", {
  title: "Quarterly planning workshop with design, engineering and the regional sales teams",
  layout: "notes",
  items: Array(12).fill("Sales in the south grew by 15%, mostly from schools and hospitals."),
});

test("export formats", async ({ page }) => {
  await openBoard(page, KANBAN);
  await getButton(page, "Export").tap();
  await recordState(page, "export-markdown");

  await page.getByRole("radio", { name: "Plain text" }).tap();
  await getButton(page, "Copy").tap();
  await expect(page.getByText("Copied")).toBeVisible();
  await recordState(page, "export-plain-text");
});

test("export failure", async ({ page }) => {
  await openBoard(page, LONG_NOTES);
  await page.evaluate(() => {
    window.services.shareSheet.shareFile = () => Promise.reject(new Error("Simulated failure"));
  });
  await getButton(page, "Export").tap();
  await getButton(page, "Share").tap();
  await expect(page.getByText("Couldn’t share")).toBeVisible();
  await recordState(page, "export-failed");
});
