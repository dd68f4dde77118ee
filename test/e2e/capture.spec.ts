import { readFileSync } from "node:fs";

import { choosePhoto, getButton, getPhotoPath, getSheet, openApp } from "./support/app";
import {
  getResultPreview,
  openCapture,
  openCorrection,
  readUnfinishedCapture,
  setCameraPermission,
} from "./support/captureFlow";
import { expect, test } from "./support/test";

async function expectNothingStored(page) {
  expect(await readUnfinishedCapture(page)).toBeUndefined();
  expect(await page.evaluate(() => window.services.imageStore.listImages())).toEqual([]);
}

test("the shutter saves a capture and opens Correction with the camera off", async ({ page }) => {
  await openApp(page);
  await setCameraPermission(page, "granted");
  await openCapture(page);
  await page.waitForFunction(() => document.querySelector("video")?.readyState === 4);

  await getButton(page, "Take photo").tap();

  await expect(getResultPreview(page)).toBeVisible();
  await expect(page.locator("video")).toHaveCount(0);
  expect(await readUnfinishedCapture(page)).toMatchObject({ ocrStatus: "pending" });
});

test("the camera starts on return from settings that allowed it", async ({ page }) => {
  await openApp(page);
  await setCameraPermission(page, "denied");
  await openCapture(page);
  await expect(page.getByText("Camera access is off")).toBeVisible();

  await setCameraPermission(page, "granted");
  await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));

  await expect(getButton(page, "Take photo")).toBeEnabled();
});

test("an imported photo survives a restart before Continue", async ({ page }) => {
  await openApp(page);
  await openCorrection(page, "acceptance");

  await openApp(page);
  await page.getByRole("button", { name: /^Resume/ }).tap();

  await expect(getResultPreview(page)).toBeVisible();
});

test("denied photo access offers system settings", async ({ page }) => {
  await openApp(page, "photos-denied");
  await openCapture(page);

  await getButton(page, "Choose Photo").tap();

  await expect(getSheet(page)).toContainText("Photo access is off");
  await expect(getButton(getSheet(page), "Open Settings")).toBeVisible();
});

for (const [expectedTitle, buffer] of [
  ["This file is empty", Buffer.alloc(0)],
  ["This file isn’t a photo", Buffer.from("Meeting notes")],
  ["This photo is incomplete", readFileSync(getPhotoPath("acceptance")).subarray(0, 20_000)],
]) {
  test(`a refused file shows “${expectedTitle}” and stores nothing`, async ({ page }) => {
    await openApp(page);
    await openCapture(page);

    await choosePhoto(page, { name: "photo.jpg", mimeType: "image/jpeg", buffer });

    await expect(getSheet(page)).toContainText(expectedTitle);
    await expectNothingStored(page);
  });
}

test("a full disk shows “Storage full” and stores nothing", async ({ page }) => {
  await openApp(page, "storage-full");
  await openCapture(page);

  await choosePhoto(page, getPhotoPath("acceptance"));

  await expect(getSheet(page)).toContainText("Storage full");
  await expectNothingStored(page);
});
