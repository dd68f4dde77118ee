import { getButton, getSheet, openApp } from "../e2e/support/app";
import {
  dragCorner,
  getCornerHandle,
  openCorrection,
  openReview,
} from "../e2e/support/captureFlow";
import { expect, test } from "../e2e/support/test";
import { recordState } from "./recordState";

test("correction states", async ({ page }) => {
  await openApp(page);
  await openCorrection(page, "kanban_02");
  await recordState(page, "correction");

  await getCornerHandle(page, "Bottom right").tap();
  await expect(getButton(page, "Move left")).toBeVisible();
  await recordState(page, "correction-corner-selected");

  await getButton(page, "Done").tap();
  await dragCorner(page, "Top left", { x: 0.97, y: 0.5 });
  await expect(page.getByText("Corners cross")).toBeVisible();
  await recordState(page, "correction-crossed");
});

test("re-correct warning", async ({ page }) => {
  await openApp(page, "low-confidence");
  await openReview(page, "checklist_04");
  await getButton(page, "Re-correct").tap();
  await page.getByRole("switch", { name: "Monochrome" }).tap();
  await getButton(page, "Continue").tap();
  await expect(getSheet(page)).toBeVisible();
  await recordState(page, "correction-warning");
});
