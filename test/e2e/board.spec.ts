import { buildDocument } from "../support/buildRecords";
import { getButton, getSheet, openApp, openBoard } from "./support/app";
import {
  chooseItemAction,
  expectStoredBoard,
  getItem,
  getItemField,
  HOLD_MS,
  switchLayout,
} from "./support/editor";
import { expect, test } from "./support/test";
import { dragByTouch, getCenter, startTouch } from "./support/touch";

const BOARD_ID = "Plan";
const PLAN = buildDocument(BOARD_ID, {
  items: [
    { text: "Order markers", owner: "Lin", dueDate: "2025-03-04" },
    "Book room",
    "Send notes",
  ],
});
const LONG_PLAN = buildDocument(BOARD_ID, {
  items: Array.from({ length: 1000 }, (_, index) => `Task ${index}.`),
});

const expectTexts = (page) =>
  expectStoredBoard(page, BOARD_ID, ({ items }) => items.map(({ text }) => text));
const expectItem = (page, index) => expectStoredBoard(page, BOARD_ID, ({ items }) => items[index]);
const expectTitle = (page) => expectStoredBoard(page, BOARD_ID, ({ board }) => board.title);

async function pressRepeatedly(page, key, pressCount) {
  for (let index = 0; index < pressCount; index++) {
    await page.keyboard.press(key);
  }
}

test.describe("typing", () => {
  test.beforeEach(({ page }) => openBoard(page, PLAN));

  test("Return adds the next item and moves the caret into it", async ({ page }) => {
    await getButton(page, "Book room").tap();
    await page.keyboard.type(" 4\nInvite team");

    await expectTexts(page).toEqual(["Order markers", "Book room 4", "Invite team", "Send notes"]);
  });

  test("Return inside the text splits the item at the caret", async ({ page }) => {
    await getButton(page, "Book room").tap();
    await pressRepeatedly(page, "ArrowLeft", "room".length);
    await page.keyboard.type("\nBig ");

    await expectTexts(page).toEqual(["Order markers", "Book", "Big room", "Send notes"]);
  });

  test("Backspace in an empty item returns to the previous item", async ({ page }) => {
    await getButton(page, "Add item").tap();
    await page.keyboard.press("Backspace");
    await page.keyboard.type("!");

    await expectTexts(page).toEqual(["Order markers", "Book room", "Send notes!"]);
  });

  test("pinyin composition survives an autosave", async ({ page }) => {
    const session = await page.context().newCDPSession(page);
    const compose = (text) =>
      session.send("Input.imeSetComposition", {
        text,
        selectionStart: text.length,
        selectionEnd: text.length,
      });
    await getButton(page, "Book room").tap();

    await compose("zhi");
    await expectItem(page, 1).toMatchObject({ text: "Book roomzhi" });
    await compose("zhi zhang");
    await session.send("Input.insertText", { text: "纸张" });

    await expectItem(page, 1).toMatchObject({ text: "Book room纸张" });
  });

  test("text over the limit continues in a new item", async ({ page }) => {
    await getButton(page, "Book room").tap();
    await getItemField(page).fill("纸".repeat(1200));
    await expect(page.getByRole("alert")).toContainText("Over 1000 characters");
    await getItemField(page).blur();

    await expectTexts(page).toEqual([
      "Order markers",
      "纸".repeat(1000),
      "纸".repeat(200),
      "Send notes",
    ]);
  });

  test("an edit made just before leaving shows in History", async ({ page }) => {
    await getButton(page, BOARD_ID).tap();
    await page.keyboard.type(" B");
    await getButton(page, "Back").tap();

    await expect(getButton(page, "New Capture")).toBeVisible();
    await expect(page.getByText("Plan B", { exact: true })).toBeVisible();
  });

  test("a blank title reverts", async ({ page }) => {
    await getButton(page, BOARD_ID).tap();
    await pressRepeatedly(page, "Backspace", BOARD_ID.length);
    await page.keyboard.press("Enter");

    await expect(getButton(page, BOARD_ID)).toBeVisible();
    await expectTitle(page).toBe(BOARD_ID);
  });
});

test.describe("item actions", () => {
  test.beforeEach(({ page }) => openBoard(page, PLAN));

  test("an owner of the board is offered for another item", async ({ page }) => {
    await getButton(getItem(page, "Book room"), "Add owner").tap();
    await getButton(getSheet(page), "Lin").tap();

    await expectItem(page, 1).toMatchObject({ owner: "Lin" });
  });

  test("a typed owner survives a tap outside the sheet", async ({ page }) => {
    await getButton(getItem(page, "Book room"), "Add owner").tap();
    await expect(page.getByRole("textbox", { name: "Name" })).toBeFocused();
    await page.keyboard.type("Pri");
    await page.touchscreen.tap(20, 400);
    await getButton(getSheet(page), "Keep editing").tap();
    await page.getByRole("textbox", { name: "Name" }).press("Enter");

    await expectItem(page, 1).toMatchObject({ owner: "Pri" });
  });

  test("the calendar marks the due date as selected", async ({ page }) => {
    await getButton(page, "Overdue, due Mar 4, 2025").tap();

    await expect(getSheet(page).getByRole("radio", { checked: true })).toHaveAccessibleName(
      "Mar 4, 2025",
    );
  });

  test("the calendar pages by year and by month", async ({ page }) => {
    await getButton(page, "Overdue, due Mar 4, 2025").tap();
    await getButton(page, "Next year").tap();
    await getButton(page, "Previous month").tap();
    await page.getByRole("radio", { name: "Feb 14, 2026" }).tap();

    await expectItem(page, 0).toMatchObject({ dueDate: "2026-02-14" });
  });

  test("a long press drags an item while a field is focused without a keyboard", async ({
    page,
  }) => {
    await getButton(page, "Book room").tap();
    const start = await getCenter(getItem(page, "Send notes"));
    const end = await getCenter(getItem(page, "Order markers"));
    await dragByTouch(page, start, { x: start.x, y: end.y - 20 }, { holdMs: HOLD_MS });

    await expectTexts(page).toEqual(["Send notes", "Order markers", "Book room"]);
  });

  test("Clear removes the due date", async ({ page }) => {
    await getButton(page, "Overdue, due Mar 4, 2025").tap();
    await getButton(getSheet(page), "Clear").tap();

    await expectItem(page, 0).toMatchObject({ dueDate: null });
  });

  test("the menu splits an item at the chosen word", async ({ page }) => {
    await chooseItemAction(page, "Book room", "Split item");
    await page.getByRole("radio", { name: "room" }).tap();
    await getButton(page, "Split").tap();

    await expectTexts(page).toEqual(["Order markers", "Book", "room", "Send notes"]);
  });

  test("a handle drags an item without a long press", async ({ page }) => {
    const start = await getCenter(getItem(page, "Order markers").getByTestId("drag-handle"));
    const end = await getCenter(getItem(page, "Book room"));
    await dragByTouch(page, start, { x: start.x, y: end.y + 20 });

    await expectTexts(page).toEqual(["Book room", "Order markers", "Send notes"]);
  });

  test("a long press drags a paragraph", async ({ page }) => {
    await switchLayout(page, "Notes");
    const start = await getCenter(getItem(page, "Send notes"));
    const end = await getCenter(getItem(page, "Order markers"));
    await dragByTouch(page, start, { x: start.x, y: end.y - 20 }, { holdMs: HOLD_MS });

    await expectTexts(page).toEqual(["Send notes", "Order markers", "Book room"]);
  });

  test("Delete removes the board and returns to History", async ({ page }) => {
    await page.getByRole("checkbox", { name: "Book room" }).tap();
    await getButton(page, "Delete board").tap();
    await getButton(getSheet(page), "Delete").tap();

    await expect(page.getByText("No boards yet")).toBeVisible();
  });
});

for (const timezoneId of ["America/Los_Angeles", "Asia/Shanghai"]) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test("a picked due date is the day that was tapped", async ({ page }) => {
      await openBoard(page, PLAN);
      await getButton(page, "Overdue, due Mar 4, 2025").tap();
      await page.getByRole("radio", { name: "Mar 9, 2025" }).tap();

      await expect(getButton(page, "Overdue, due Mar 9, 2025")).toBeVisible();
      await expectItem(page, 0).toMatchObject({ dueDate: "2025-03-09" });
    });
  });
}

test.describe("with 1,000 items", () => {
  test.beforeEach(({ page }) => openBoard(page, LONG_PLAN));

  test("only the rows near the viewport are rendered", async ({ page }) => {
    await expect(getItem(page, "Task 0.")).toBeVisible();

    expect(await page.getByTestId("board-item").count()).toBeLessThan(40);
  });

  test("Return keeps adding items past the bottom of the viewport", async ({ page }) => {
    const newTexts = Array.from({ length: 12 }, (_, index) => `New ${index}`);
    await getButton(page, "Task 7.").tap();
    await page.keyboard.type(["", ...newTexts].join("\n"), { delay: 20 });

    await expect(getItemField(page)).toBeInViewport();
    await expectTexts(page).toEqual(expect.arrayContaining(newTexts));
  });

  test("holding an item at the bottom edge scrolls the list", async ({ page }) => {
    const start = await getCenter(getItem(page, "Task 0.").getByTestId("drag-handle"));
    const touch = await startTouch(page, start);
    await touch.moveTo({ x: start.x, y: 780 });
    await expect(getItem(page, "Task 40.")).toBeAttached();
    await touch.release();

    await expectStoredBoard(page, BOARD_ID, ({ items }) =>
      items.findIndex(({ text }) => text === "Task 0."),
    ).toBeGreaterThan(25);
  });
});

test("leaving with full storage asks first, and staying keeps the edit", async ({ page }) => {
  await openBoard(page, PLAN, "storage-full");
  await page.getByRole("checkbox", { name: "Book room" }).tap();
  await getButton(page, "Back").tap();
  await getButton(getSheet(page), "Stay").tap();

  await expect(page.getByText("Storage full")).toBeVisible();
  await expect(page.getByRole("checkbox", { name: "Book room" })).toBeChecked();
});

test("edits are there after a restart", async ({ page }) => {
  await openBoard(page, PLAN);
  await chooseItemAction(page, "Book room", "Merge with next");
  await expectTexts(page).toHaveLength(2);

  await openApp(page);
  await page.getByText(BOARD_ID, { exact: true }).tap();

  await expect(getItem(page, "Book room Send notes")).toBeVisible();
});
