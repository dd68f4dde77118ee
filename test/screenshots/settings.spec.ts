import { getButton, openApp } from "../e2e/support/app";
import { breakRepositoryMethod, storeSampleBoards } from "../e2e/support/history";
import { expect, test } from "../e2e/support/test";
import { recordState } from "./recordState";

test("Settings with boards", async ({ page }) => {
  await openApp(page);
  await storeSampleBoards(page);
  await getButton(page, "Settings").tap();
  await expect(page.getByText("3 boards · 9 images")).toBeVisible();
  await recordState(page, "settings");

  await getButton(page, "Delete all images but keep boards").tap();
  await recordState(page, "settings-delete-images");
  await getButton(page, "Cancel").tap();

  await getButton(page, "Delete everything").tap();
  await page.getByLabel("Type DELETE to confirm").fill("DELETE");
  await recordState(page, "settings-delete-everything");

  await getButton(page, "Delete Everything").tap();
  await expect(page.getByText("0 boards · 0 images")).toBeVisible();
  await recordState(page, "settings-empty");
});

for (const [stateName, behavior] of [
  ["settings-loading", "hang"],
  ["settings-error", "reject"],
]) {
  test(`Settings when measuring storage meets a ${behavior}`, async ({ page }) => {
    await openApp(page);
    await breakRepositoryMethod(page, "getContentByteCount", behavior);
    await getButton(page, "Settings").tap();
    await recordState(page, stateName);
  });
}

test("Privacy", async ({ page }) => {
  await openApp(page);
  await getButton(page, "Settings").tap();
  await getButton(page, "Privacy").tap();
  await recordState(page, "settings-privacy");
});

test("Open-source notices", async ({ page }) => {
  await openApp(page);
  await getButton(page, "Settings").tap();
  await getButton(page, "Open-source notices").tap();
  await page.getByRole("button", { name: /^date-fns/ }).tap();
  await recordState(page, "settings-notices");
});
