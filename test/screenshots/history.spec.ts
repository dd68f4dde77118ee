import { getButton, getSheet, openApp, storeBoards } from "../e2e/support/app";
import {
  breakRepositoryMethod,
  getBoardRow,
  getTimestamp,
  storeCapture,
  storeSampleBoards,
} from "../e2e/support/history";
import { expect, test } from "../e2e/support/test";
import { buildDocument } from "../support/buildRecords";
import { recordState } from "./recordState";

const LONG_TITLE =
  "Quarterly planning with design, research, support and the regional sales leads 第三季度跨部门规划讨论会";

test("History without boards", async ({ page }) => {
  await openApp(page);
  await expect(page.getByText("No boards yet")).toBeVisible();
  await recordState(page, "history-empty");
});

test("History with boards", async ({ page }) => {
  await openApp(page);
  await storeSampleBoards(page);
  await storeBoards(page, [
    buildDocument("long", { title: LONG_TITLE, updatedAt: getTimestamp(400), items: ["Agenda"] }),
  ]);
  await openApp(page);
  await expect(getBoardRow(page, "Launch Checklist")).toBeVisible();
  await recordState(page, "history-boards");

  await page.getByRole("searchbox").fill("review");
  await expect(page.getByText("@Priya")).toBeVisible();
  await recordState(page, "history-search");

  await page.getByRole("searchbox").fill("budget");
  await expect(page.getByText("No matching boards")).toBeVisible();
  await recordState(page, "history-no-match");

  await getButton(page, "Clear search").tap();
  await getButton(page, `Delete ${LONG_TITLE}`).tap();
  await recordState(page, "history-delete");

  await breakRepositoryMethod(page, "deleteBoard", "reject");
  await getButton(getSheet(page), "Delete").tap();
  await expect(page.getByText("Couldn’t finish deleting")).toBeVisible();
  await recordState(page, "history-delete-failed");

  await getButton(page, "Cancel").tap();
  await breakRepositoryMethod(page, "listBoards", "reject");
  await page.getByRole("searchbox").fill("launch");
  await expect(page.getByText("Couldn’t load your boards")).toBeVisible();
  await recordState(page, "history-error");
});

test("History with unfinished captures", async ({ page }) => {
  await openApp(page);
  await storeSampleBoards(page);
  for (const [daysAgo, ocrStatus] of ["pending", "done", "failed"].entries()) {
    await storeCapture(page, ocrStatus, "acceptance", {
      ocrStatus,
      createdAt: getTimestamp(daysAgo),
    });
  }
  await openApp(page);
  await expect(getButton(page, "Resume")).toHaveCount(3);
  await recordState(page, "history-unfinished");

  await getButton(page, "Discard").first().tap();
  await recordState(page, "history-discard");
});

test("History while loading", async ({ page }) => {
  await openApp(page, "history-loading");
  await recordState(page, "history-loading");
});

for (const scenarioName of ["database-error", "database-newer", "screen-error"]) {
  test(`start-up with ${scenarioName}`, async ({ page }) => {
    await page.goto(`/?scenario=${scenarioName}`);
    await expect(page.getByRole("button", { name: /Retry|Back to Boards/ })).toBeVisible();
    await recordState(page, `startup-${scenarioName}`);
  });
}
