import { getButton, openBoard } from "../e2e/support/app";
import { expect, test } from "../e2e/support/test";
import { buildDocument } from "../support/buildRecords";
import { recordState } from "./recordState";

const ITEMS = [
  { text: "Translate the FAQ", owner: "张敏", dueDate: "2027-04-05" },
  { text: "开通 Zoom 会议", owner: "Wei" },
  {
    text: "Collect three vendor quotes for the venue, the catering and the live captioning",
    owner: "Regional events and facilities coordination team",
    dueDate: "2026-11-18",
  },
  "编写接口文档",
  { text: "Book the room", reminderId: "reminder" },
];

async function openReminders(page, scenarioNames = [], items = ITEMS) {
  await openBoard(page, buildDocument("board", { title: "Launch", items }), ...scenarioNames);
  await getButton(page, "Reminders").tap();
}

test("reminders form and result", async ({ page }) => {
  await openReminders(page, ["reminders-partial-failure"]);
  await page.getByRole("dialog").getByRole("checkbox", { name: "编写接口文档" }).tap();
  await recordState(page, "reminders-form");

  await getButton(page, "Confirm").tap();
  await expect(page.getByText("2 reminders added")).toBeVisible();
  await recordState(page, "reminders-partial-failure");

  await getButton(page, "Retry").tap();
  await expect(page.getByText("3 reminders added")).toBeVisible();
  await recordState(page, "reminders-added");
});

test("reminders progress", async ({ page }) => {
  await openReminders(page);
  await page.evaluate(() => {
    const { reminderStore } = window.services;
    reminderStore.createReminder = async (_listId, { dueDate }) =>
      dueDate === null ? new Promise(() => undefined) : "reminder";
  });
  await getButton(page, "Confirm").tap();
  await expect(page.getByText("Adding 2 of 4…")).toBeVisible();
  await recordState(page, "reminders-progress");
});

test("reminders with full storage", async ({ page }) => {
  await openReminders(page, ["storage-full"]);
  await getButton(page, "Confirm").tap();
  await expect(page.getByText("1 reminder added")).toBeVisible();
  await recordState(page, "reminders-storage-full");
});

test("reminders with nothing to add", async ({ page }) => {
  await openReminders(page, [], [{ text: "Book the room", checked: true }]);
  await expect(page.getByText("Nothing to add")).toBeVisible();
  await recordState(page, "reminders-empty");
});

for (const [scenarioName, buttonName] of [
  ["reminders-undetermined", "Continue"],
  ["reminders-denied", "Open Settings"],
  ["reminders-no-list", "Check Again"],
]) {
  test(scenarioName, async ({ page }) => {
    await openReminders(page, [scenarioName]);
    await expect(getButton(page, buttonName)).toBeVisible();
    await recordState(page, scenarioName);
  });
}
