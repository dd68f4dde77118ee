import { choosePhoto, getButton, getPhotoPath, getSheet, openApp } from "../e2e/support/app";
import { openCapture, setCameraPermission } from "../e2e/support/captureFlow";
import { expect, test } from "../e2e/support/test";
import { recordState } from "./recordState";

test("camera states", async ({ page }) => {
  await openApp(page);
  await setCameraPermission(page, "prompt");
  await openCapture(page);
  await expect(getButton(page, "Allow Camera")).toBeVisible();
  await recordState(page, "capture-undetermined");

  await getButton(page, "Back").tap();
  await setCameraPermission(page, "denied");
  await openCapture(page);
  await expect(page.getByText("Camera access is off")).toBeVisible();
  await recordState(page, "capture-denied");

  await getButton(page, "Back").tap();
  await setCameraPermission(page, "granted");
  await openCapture(page);
  await expect(getButton(page, "Take photo")).toBeEnabled();
  await recordState(page, "capture-camera");

  await getButton(page, "Back").tap();
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error("The camera is in use"));
  });
  await openCapture(page);
  await expect(page.getByText("Camera unavailable")).toBeVisible();
  await recordState(page, "capture-unavailable");
});

test("photo access denied", async ({ page }) => {
  await openApp(page, "photos-denied");
  await openCapture(page);
  await getButton(page, "Choose Photo").tap();
  await expect(page.getByText("Photo access is off")).toBeVisible();
  await recordState(page, "capture-photos-denied");
});

test("import states", async ({ page }) => {
  await openApp(page);
  await openCapture(page);
  await choosePhoto(page, { name: "a.jpg", mimeType: "image/jpeg", buffer: Buffer.from("Notes") });
  await expect(page.getByText("This file isn’t a photo")).toBeVisible();
  await recordState(page, "capture-import-failed");

  await getButton(getSheet(page), "OK").tap();
  await page.evaluate(() => {
    window.services.photoPicker.readPhoto = () => new Promise(() => {});
  });
  await choosePhoto(page, getPhotoPath("acceptance"));
  await expect(page.getByText("Preparing your photo…")).toBeVisible();
  await recordState(page, "capture-importing");
});
