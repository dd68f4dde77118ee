/** The real pipeline on fixture photos. The README's pictures come from these states. */
import { getButton, openApp } from "../e2e/support/app";
import {
  chooseLayout,
  continueToReview,
  openCorrection,
  openReview,
} from "../e2e/support/captureFlow";
import { getItem } from "../e2e/support/editor";
import { expect, test } from "../e2e/support/test";
import { recordState } from "./recordState";

test("photos to boards", async ({ page }) => {
  test.slow();
  await openApp(page);

  await openReview(page, "notes_02");
  await chooseLayout(page, "Match the whiteboard");
  await getButton(page, "Back").tap();

  await openReview(page, "checklist_03");
  await recordState(page, "flow-review");
  await chooseLayout(page, "Match the whiteboard");
  await getButton(getItem(page, "").nth(3), "Source").tap();
  await expect(page.getByText("Recognized as")).toBeVisible();
  await recordState(page, "flow-checklist");
  await getButton(page, "Back").tap();

  await openCorrection(page, "kanban_11");
  await recordState(page, "flow-correction");
  await continueToReview(page);
  await chooseLayout(page, "Match the whiteboard");
  await recordState(page, "flow-kanban");
  await getButton(page, "Back").tap();

  await expect(page.getByText("3 boards")).toBeVisible();
  await recordState(page, "flow-history");
});
