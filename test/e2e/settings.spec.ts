import { getButton, openApp } from "./support/app";
import { getBoardRow, storeSampleBoards } from "./support/history";
import { expect, test } from "./support/test";

/** Whether any file of the preview's SQLite storage contains `text`. */
function isInDatabaseFiles(page, text) {
  return page.evaluate(async (searchText) => {
    async function isInDirectory(directory) {
      for await (const entry of directory.values()) {
        const isFound =
          entry.kind === "directory"
            ? await isInDirectory(entry)
            : (await (await entry.getFile()).text()).includes(searchText);
        if (isFound) {
          return true;
        }
      }
      return false;
    }
    return isInDirectory(await navigator.storage.getDirectory());
  }, text);
}

async function confirmDeletion(page, rowName, buttonName) {
  await getButton(page, rowName).tap();
  await page.getByLabel("Type DELETE to confirm").pressSequentially("DELETE");
  await getButton(page, buttonName).tap();
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await storeSampleBoards(page);
  await getButton(page, "Settings").tap();
  await expect(page.getByText("3 boards · 9 images")).toBeVisible();
});

test("deleting all images keeps the boards", async ({ page }) => {
  await confirmDeletion(page, "Delete all images but keep boards", "Delete Images");
  await expect(page.getByText("3 boards · 0 images")).toBeVisible();

  await getButton(page, "Back").tap();
  await expect(getBoardRow(page, "Launch Checklist")).toBeVisible();
});

test("deleting everything leaves no board text in the database files", async ({ page }) => {
  expect(await isInDatabaseFiles(page, "Book the venue")).toBe(true);

  await confirmDeletion(page, "Delete everything", "Delete Everything");

  await expect(page.getByText("0 boards · 0 images")).toBeVisible();
  expect(await isInDatabaseFiles(page, "Book the venue")).toBe(false);
});

test("the default export format survives a reload", async ({ page }) => {
  const plainTextOption = page.getByRole("radio", { name: "Plain text" });
  await plainTextOption.tap();
  await expect(plainTextOption).toBeChecked();

  await openApp(page);
  await getButton(page, "Settings").tap();

  await expect(plainTextOption).toBeChecked();
});

test("About shows the app's version", async ({ page }) => {
  await expect(page.getByText(/^Version \d+\.\d+\.\d+$/)).toBeVisible();
});
