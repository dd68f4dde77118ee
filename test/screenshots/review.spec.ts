import { getButton, getSheet, openApp } from "../e2e/support/app";
import {
  chooseLayout,
  editToken,
  getTokenField,
  openCorrection,
  openReview,
  tapTokenBox,
} from "../e2e/support/captureFlow";
import { expect, test } from "../e2e/support/test";
import { recordState } from "./recordState";

test("recognized tokens and Choose Layout", async ({ page }) => {
  await openApp(page);
  await openReview(page, "checklist_04");
  await recordState(page, "review");

  await tapTokenBox(page, "warehouse");
  await expect(getTokenField(page)).toBeVisible();
  await recordState(page, "review-selected");

  await getButton(page, "Choose Layout").tap();
  await expect(getButton(getSheet(page), "Checklist")).toBeVisible();
  await recordState(page, "review-choose-layout");
});

test("filter and failed save", async ({ page }) => {
  await openApp(page, "low-confidence");
  await openReview(page, "notes_02");
  await page.getByRole("switch", { name: "Low confidence only" }).tap();
  await page.getByRole("checkbox", { name: "Include “the”" }).tap();
  await recordState(page, "review-filtered");

  await page.evaluate(() => {
    window.services.repository.updateTokens = () => Promise.reject(new Error("Simulated failure"));
  });
  await editToken(page, "rnarkers", "markers");
  await expect(page.getByText("Couldn’t save")).toBeVisible();
  await recordState(page, "review-save-failed");

  await getButton(page, "Close").tap();
  await expect(page.getByText("Leave without saving?")).toBeVisible();
  await recordState(page, "review-leave-warning");
});

test("empty filter", async ({ page }) => {
  await openApp(page, "high-confidence");
  await openReview(page, "acceptance");
  await page.getByRole("switch", { name: "Low confidence only" }).tap();
  await expect(page.getByText("Nothing to check")).toBeVisible();
  await recordState(page, "review-empty-filter");
});

test("reopened after the image is deleted", async ({ page }) => {
  await openApp(page, "low-confidence");
  await openReview(page, "acceptance");
  await chooseLayout(page, "Checklist");
  await page.evaluate(async () => {
    const { imageStore } = window.services;
    await imageStore.deleteImages(await imageStore.listImages());
  });
  await getButton(page, "Review text").tap();
  await expect(page.getByRole("heading", { name: "Image deleted" })).toBeVisible();
  await recordState(page, "review-image-deleted");
});

for (const [scenarioName, title, stateName] of [
  ["recognition-pending", "Reading the whiteboard…", "review-progress"],
  ["recognition-fails-once", "Recognition failed", "review-failed"],
  ["no-text", "No text recognized", "review-no-text"],
]) {
  test(title, async ({ page }) => {
    await openApp(page, scenarioName);
    await openCorrection(page, "kanban_02");
    await getButton(page, "Continue").tap();
    await expect(page.getByRole("heading", { name: title })).toBeVisible();
    await recordState(page, stateName);
  });
}
