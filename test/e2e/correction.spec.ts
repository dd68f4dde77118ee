import { getButton, getSheet, openApp } from "./support/app";
import {
  continueToReview,
  dragCorner,
  editToken,
  getCornerHandle,
  getPagePoint,
  getResultPreview,
  getTokenButton,
  openCorrection,
  readUnfinishedCapture,
} from "./support/captureFlow";
import { expect, test } from "./support/test";
import { dragByTouch, getCenter, startTouch } from "./support/touch";

async function expectHandleAt(page, cornerName, expectedPoint) {
  await expect
    .poll(() => getCenter(getCornerHandle(page, cornerName)))
    .toEqual({ x: expect.closeTo(expectedPoint.x, 0), y: expect.closeTo(expectedPoint.y, 0) });
}

function getPreviewAspectRatio(page) {
  return getResultPreview(page)
    .locator("img")
    .evaluate((image) => image.naturalWidth / image.naturalHeight);
}

test.beforeEach(async ({ page }) => {
  await openApp(page, "low-confidence");
  await openCorrection(page, "kanban_02");
});

test("a handle follows the finger's offset, not its position", async ({ page }) => {
  const start = await getCenter(getCornerHandle(page, "Top left"));
  const touch = await startTouch(page, { x: start.x + 15, y: start.y + 15 });

  await touch.moveTo({ x: start.x + 75, y: start.y + 55 });
  await touch.release();

  await expectHandleAt(page, "Top left", { x: start.x + 60, y: start.y + 40 });
});

test("the magnifier shows only during a drag", async ({ page }) => {
  const start = await getCenter(getCornerHandle(page, "Bottom right"));
  const touch = await startTouch(page, start);

  await touch.moveTo({ x: start.x - 40, y: start.y - 40 });
  await expect(page.getByTestId("magnifier")).toHaveCSS("opacity", "1");
  await touch.release();

  await expect(page.getByTestId("magnifier")).toHaveCSS("opacity", "0");
});

test("a selected corner moves with the nudge buttons", async ({ page }) => {
  const { corners } = await readUnfinishedCapture(page);
  await getCornerHandle(page, "Top left").tap();

  await getButton(page, "Move right").tap();
  await getButton(page, "Move right").tap();
  await continueToReview(page);

  expect((await readUnfinishedCapture(page)).corners[0].x).toBeCloseTo(corners[0].x + 0.01, 5);
});

test("Reset returns crossed corners to the detected ones", async ({ page }) => {
  const detectedPoint = await getCenter(getCornerHandle(page, "Top left"));
  await dragCorner(page, "Top left", { x: 0.98, y: 0.5 });
  await expect(getButton(page, "Continue")).toBeDisabled();

  await getButton(page, "Reset").tap();

  await expectHandleAt(page, "Top left", detectedPoint);
  await expect(getButton(page, "Continue")).toBeEnabled();
});

test("the live result follows Full photo and a rotation", async ({ page }) => {
  const { width, height } = await readUnfinishedCapture(page);

  await getButton(page, "Full photo").tap();
  await getButton(page, "Rotate right").tap();

  await expect.poll(() => getPreviewAspectRatio(page)).toBeCloseTo(height / width, 2);
});

test("the contrast slider sets the stored contrast", async ({ page }) => {
  const slider = page.getByRole("slider", { name: "Contrast" });
  const end = await getPagePoint(slider, { x: 1.05, y: 0.5 });

  await dragByTouch(page, await getCenter(slider), end);
  await continueToReview(page);

  expect(await readUnfinishedCapture(page)).toMatchObject({ contrast: 100 });
});

test("an unchanged correction keeps token edits, without a warning", async ({ page }) => {
  await continueToReview(page);
  await editToken(page, "rnarkers", "markers");

  await getButton(page, "Re-correct").tap();
  await continueToReview(page);

  await expect(getTokenButton(page, "markers")).toBeVisible();
});

test("a changed correction replaces token edits after the warning", async ({ page }) => {
  await continueToReview(page);
  await editToken(page, "rnarkers", "markers");
  await getButton(page, "Re-correct").tap();
  await page.getByRole("switch", { name: "Monochrome" }).tap();

  await getButton(page, "Continue").tap();
  await expect(getSheet(page)).toContainText("your edits to them will be lost");
  await getButton(getSheet(page), "Re-correct").tap();

  await expect(getTokenButton(page, "rnarkers")).toBeVisible();
});
