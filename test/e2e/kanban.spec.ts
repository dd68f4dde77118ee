import { buildDocument } from "../support/buildRecords";
import { getButton, getSheet, openBoard } from "./support/app";
import {
  chooseColumnAction,
  chooseItemAction,
  expectStoredBoard,
  getColumn,
  getItem,
  getItemField,
  HOLD_MS,
  switchLayout,
} from "./support/editor";
import { expect, test } from "./support/test";
import { dragByTouch, getCenter, startTouch } from "./support/touch";

const BOARD_ID = "Launch";
const LAUNCH = buildDocument(BOARD_ID, {
  columnNames: ["Backlog", "Doing", "QA", "Staging", "Review", "Shipped"],
  items: ["Rotate keys", "Print badges", { text: "Sketch logo", columnId: "Doing" }],
});

function expectColumnTexts(page, columnId) {
  return expectStoredBoard(page, BOARD_ID, ({ items }) =>
    items.filter((item) => item.columnId === columnId).map(({ text }) => text),
  );
}

function expectColumnNames(page) {
  return expectStoredBoard(page, BOARD_ID, ({ columns }) => columns.map(({ name }) => name));
}

async function liftCard(page, text) {
  const touch = await startTouch(page, await getCenter(getItem(page, text)));
  await expect(page.getByTestId("drop-placeholder")).toBeVisible();
  return touch;
}

test.beforeEach(({ page }) => openBoard(page, LAUNCH));

test("a long press drags a card into another column with touch input", async ({ page }) => {
  const target = await getCenter(getItem(page, "Sketch logo"));
  const touch = await liftCard(page, "Print badges");
  await touch.moveTo({ x: target.x, y: target.y - 20 });
  await expect(getColumn(page, "Doing").getByTestId("drop-placeholder")).toBeVisible();
  await touch.release();

  await expectColumnTexts(page, "Doing").toEqual(["Print badges", "Sketch logo"]);
});

test("a long press drags a card within its column", async ({ page }) => {
  const start = await getCenter(getItem(page, "Rotate keys"));
  await dragByTouch(page, start, { x: start.x, y: start.y + 120 }, { holdMs: HOLD_MS });

  await expectColumnTexts(page, "Backlog").toEqual(["Print badges", "Rotate keys"]);
});

test("a card dropped where it was lifted is not edited", async ({ page }) => {
  const { x, y } = await getCenter(getItem(page, "Rotate keys"));
  await page.mouse.click(x, y, { delay: HOLD_MS });

  await expect(page.getByTestId("drop-placeholder")).toBeHidden();
  await expect(getItemField(page)).toBeHidden();
  await expect(getButton(page, "Undo")).toBeDisabled();
});

test("holding a card at the right edge scrolls to the last column", async ({ page }) => {
  const touch = await liftCard(page, "Rotate keys");
  await touch.moveTo({ x: 1170, y: 400 });
  await expect(getColumn(page, "Shipped").getByTestId("drop-placeholder")).toBeVisible();
  await touch.release();

  await expectColumnTexts(page, "Shipped").toEqual(["Rotate keys"]);
});

test("a swipe over a card scrolls the board", async ({ page }) => {
  const start = await getCenter(getItem(page, "Sketch logo"));
  await dragByTouch(page, start, { x: start.x - 400, y: start.y });

  await expect(getColumn(page, "Backlog")).not.toBeInViewport();
});

test("Move to puts a card at the end of the chosen column", async ({ page }) => {
  await chooseItemAction(page, "Rotate keys", "Move to");
  await getButton(getSheet(page), "Doing").tap();

  await expectColumnTexts(page, "Doing").toEqual(["Sketch logo", "Rotate keys"]);
});

test("a column is renamed", async ({ page }) => {
  await chooseColumnAction(page, "QA", "Rename column");
  await expect(page.getByRole("textbox", { name: "Column name" })).toBeFocused();
  await page.keyboard.type("测试\n");

  await expectColumnNames(page).toContain("测试");
});

test("a column moves to the right", async ({ page }) => {
  await chooseColumnAction(page, "Backlog", "Move right");

  await expectColumnNames(page).toEqual(["Doing", "Backlog", "QA", "Staging", "Review", "Shipped"]);
});

test("deleting a column moves its cards to the neighbor", async ({ page }) => {
  await chooseColumnAction(page, "Doing", "Delete column");

  await expectColumnTexts(page, "Backlog").toEqual(["Rotate keys", "Print badges", "Sketch logo"]);
});

test("the toast of a layout switch restores the columns", async ({ page }) => {
  await switchLayout(page, "Checklist");
  await expect(page.getByRole("alert")).toContainText("6 columns removed");
  await getButton(page, "Undo").last().tap();

  await expect(getItem(getColumn(page, "Doing"), "Sketch logo")).toBeVisible();
});
