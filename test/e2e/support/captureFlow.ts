import { choosePhoto, getButton, getPhotoPath, getSheet } from "./app";
import { expect } from "./test";
import { dragByTouch, getCenter } from "./touch";

const RECOGNITION_TIMEOUT_MS = 120_000;

/** In the order of a capture's corners. */
export const CORNER_NAMES = ["Top left", "Top right", "Bottom right", "Bottom left"];

/** Sets the camera permission to "granted", "denied" or "prompt" for the page's browser context. */
export async function setCameraPermission(page, setting) {
  const session = await page.context().newCDPSession(page);
  const { targetInfo } = await session.send("Target.getTargetInfo");
  await session.send("Browser.setPermission", {
    permission: { name: "camera" },
    setting,
    browserContextId: targetInfo.browserContextId,
  });
}

export async function openCapture(page) {
  await getButton(page, "New Capture").tap();
  await expect(page.getByRole("heading", { name: "Step 1 of 4: Capture" })).toBeVisible();
}

export function getResultPreview(page) {
  return page.getByLabel("Preview of the corrected image");
}

/** From History, imports a photo of test/fixtures/photos and waits for Correction's live result. */
export async function openCorrection(page, photoName) {
  await openCapture(page);
  await choosePhoto(page, getPhotoPath(photoName));
  await expect(getResultPreview(page)).toBeVisible({ timeout: RECOGNITION_TIMEOUT_MS });
}

export function getCornerHandle(page, cornerName) {
  return getButton(page, `${cornerName} corner`);
}

/** Converts a point that is normalized to an element's box into page coordinates. */
export async function getPagePoint(locator, { x, y }) {
  const box = await locator.boundingBox();
  return { x: box.x + x * box.width, y: box.y + y * box.height };
}

export function getPhotoPoint(page, point) {
  return getPagePoint(page.getByLabel("Photo of the whiteboard"), point);
}

/** Drags a corner to `point`, which is normalized to the photo. */
export async function dragCorner(page, cornerName, point) {
  const start = await getCenter(getCornerHandle(page, cornerName));
  await dragByTouch(page, start, await getPhotoPoint(page, point));
}

export function getReviewImage(page) {
  return page.getByRole("img", { name: /^Corrected whiteboard/ });
}

export async function waitForTokens(page) {
  await expect(getReviewImage(page)).toBeVisible({ timeout: RECOGNITION_TIMEOUT_MS });
}

export async function continueToReview(page) {
  await getButton(page, "Continue").tap();
  await waitForTokens(page);
}

/** From History, imports a photo and recognizes it with the default correction. */
export async function openReview(page, photoName) {
  await openCorrection(page, photoName);
  await continueToReview(page);
}

export function getTokenButton(page, text) {
  return getButton(page, `Edit “${text}”`);
}

export function getTokenField(page) {
  return page.getByRole("textbox", { name: "Word text" });
}

export async function editToken(page, text, newText) {
  await getTokenButton(page, text).tap();
  await getTokenField(page).fill(newText);
}

/** The SVG path of all boxes of one kind: "high", "medium", "low" or "excluded". */
export function getTokenBoxes(page, kind) {
  return page.getByTestId(`token-boxes-${kind}`);
}

/** `optionName` is "Match the whiteboard", "Checklist", "Kanban" or "Notes". */
export async function chooseLayout(page, optionName) {
  await getButton(page, "Choose Layout").tap();
  await getButton(getSheet(page), optionName).tap();
  await expect(getButton(page, "Export")).toBeVisible();
}

/** Reads the newest capture that has no board, with its tokens, from the database. */
export function readUnfinishedCapture(page) {
  return page.evaluate(async () => {
    const [capture] = await window.services.repository.listUnfinishedCaptures();
    return (
      capture && { ...capture, tokens: await window.services.repository.listTokens(capture.id) }
    );
  });
}

/** Taps the box of the stored token whose text is `text`. */
export async function tapTokenBox(page, text) {
  const { tokens } = await readUnfinishedCapture(page);
  const { x, y, w, h } = tokens.find((token) => token.text === text).box;
  const point = await getPagePoint(getReviewImage(page), { x: x + w / 2, y: y + h / 2 });
  await page.touchscreen.tap(point.x, point.y);
}
