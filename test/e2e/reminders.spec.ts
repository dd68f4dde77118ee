import { buildDocument } from "../support/buildRecords";
import { getButton, getSheet, openApp, openBoard } from "./support/app";
import { expect, test } from "./support/test";
import { getCenter } from "./support/touch";

const DOCUMENT = buildDocument("board", {
  title: "Offsite",
  items: ["Book the room", "Send agenda", { text: "Order lunch", checked: true }],
});

async function openReminders(page, ...scenarioNames) {
  await openBoard(page, DOCUMENT, ...scenarioNames);
  await getButton(page, "Reminders").tap();
}

function getReminderTitles(page) {
  return page.evaluate(() => window.services.reminderStore.reminders.map(({ title }) => title));
}

test("Cancel writes nothing", async ({ page }) => {
  await openReminders(page);

  await getButton(page, "Cancel").tap();

  await expect(getSheet(page)).toBeHidden();
  expect(await getReminderTitles(page)).toEqual([]);
});

test("a double tap on Confirm writes each reminder once", async ({ page }) => {
  await openReminders(page, "reminders-slow");
  const { x, y } = await getCenter(getButton(page, "Confirm"));

  await page.touchscreen.tap(x, y);
  await page.touchscreen.tap(x, y);

  await expect(page.getByText("2 reminders added")).toBeVisible();
  expect(await getReminderTitles(page)).toEqual(["Book the room", "Send agenda"]);
});

test("undo does not offer written items again", async ({ page }) => {
  await openBoard(page, DOCUMENT);
  await page.getByRole("checkbox", { name: "Order lunch" }).tap();
  await getButton(page, "Reminders").tap();
  await getButton(page, "Confirm").tap();
  await getButton(page, "Done").tap();

  await getButton(page, "Undo").tap();
  await getButton(page, "Reminders").tap();

  await expect(page.getByText("Nothing to add")).toBeVisible();
});

test("the list and the links are remembered after a restart", async ({ page }) => {
  await openReminders(page);
  await page.getByRole("radio", { name: "Work" }).tap();
  await getSheet(page).getByRole("checkbox", { name: "Send agenda" }).tap();
  await getButton(page, "Confirm").tap();
  await expect(page.getByText("1 reminder added")).toBeVisible();

  await openApp(page);
  await page.getByText("Offsite").tap();
  await getButton(page, "Reminders").tap();

  await expect(page.getByRole("radio", { name: "Work" })).toBeChecked();
  await expect(page.getByText("Already in Reminders", { exact: true })).toBeVisible();
});

test("Retry sends only the failed item", async ({ page }) => {
  await openReminders(page, "reminders-partial-failure");
  await getButton(page, "Confirm").tap();

  await getButton(page, "Retry").tap();

  await expect(page.getByText("2 reminders added")).toBeVisible();
  expect(await getReminderTitles(page)).toEqual(["Book the room", "Send agenda"]);
});

test("neither Escape nor the backdrop closes the sheet while it writes", async ({ page }) => {
  await openReminders(page, "reminders-slow");
  await getButton(page, "Confirm").tap();

  await page.keyboard.press("Escape");
  await page.touchscreen.tap(5, 400);

  await expect(page.getByText("2 reminders added")).toBeVisible();
});

test("the form appears on return from the system settings", async ({ page }) => {
  await openReminders(page, "reminders-denied");
  await expect(getButton(page, "Open Settings")).toBeVisible();

  await page.evaluate(() => {
    window.services.reminderStore.setPermission("granted");
    document.dispatchEvent(new Event("visibilitychange"));
  });

  await expect(getButton(page, "Confirm")).toBeVisible();
});
