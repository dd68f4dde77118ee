import path from "node:path";

import { expect } from "./test";

export function getPhotoPath(photoName) {
  return path.join(__dirname, "../../fixtures/photos", `${photoName}.jpg`);
}

/** Loads the preview with the named scenarios of dev/scenarios.ts, and waits for History. */
export async function openApp(page, ...scenarioNames) {
  const query = new URLSearchParams(scenarioNames.map((name) => ["scenario", name]));
  await page.goto(`/?${query}`);
  await expect(getButton(page, "New Capture")).toBeVisible({ timeout: 120_000 });
}

/** `scope` is a page or a locator. */
export function getButton(scope, name) {
  return scope.getByRole("button", { name, exact: true });
}

export function getSheet(page) {
  return page.getByRole("dialog");
}

/** Taps Choose Photo and picks a file from disk. */
export async function choosePhoto(page, filePath) {
  await getButton(page, "Choose Photo").tap();
  await page.getByLabel("Photo from disk").setInputFiles(filePath);
}

/** Stores board documents without using the screens. History shows them after the next load. */
export async function storeBoards(page, documents) {
  await page.evaluate(async (boardDocuments) => {
    for (const boardDocument of boardDocuments) {
      await window.services.repository.createBoard(boardDocument);
    }
  }, documents);
}

/** Starts the app with one stored board and opens it in the editor. */
export async function openBoard(page, document, ...scenarioNames) {
  await openApp(page);
  await storeBoards(page, [document]);
  await openApp(page, ...scenarioNames);
  await page.getByText(document.board.title, { exact: true }).tap();
  await expect(getButton(page, "Export")).toBeVisible();
}

export function readClipboard(page) {
  return page.evaluate(() => navigator.clipboard.readText());
}
