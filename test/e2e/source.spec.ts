import { getButton, getSheet } from "./support/app";
import { openCapturedBoard, openSource, storeCapturedBoard } from "./support/capturedBoard";
import { editToken, waitForTokens } from "./support/captureFlow";
import { expectStoredBoard, getItem } from "./support/editor";
import { expect, test } from "./support/test";

const LINES = ["Order rnarkers @Lin", "Book the room"];

const getPanel = (page) => page.getByRole("complementary", { name: "Source" });

async function correctWord(page, word, correctedWord) {
  await getButton(page, "Review text").tap();
  await editToken(page, word, correctedWord);
  await getButton(page, "Back to board").tap();
}

async function tapInReview(page, buttonName) {
  await getButton(page, "Review text").tap();
  await getButton(page, buttonName).tap();
  await getButton(page, "Back to board").tap();
}

test.beforeEach(async ({ page }) => {
  await storeCapturedBoard(page, LINES, { rnarkers: 0.4 });
  await openCapturedBoard(page);
});

test("a wide window shows the item's words beside the board", async ({ page }) => {
  await openSource(page, "Order rnarkers");

  await expect(getPanel(page).getByTestId("source-highlight")).toHaveCount(3);
  await expect(getPanel(page)).toContainText("rnarkers · 0.40");
});

test("a narrow window shows the source in a sheet", async ({ page }) => {
  await page.setViewportSize({ width: 820, height: 1180 });

  await openSource(page, "Book the room");

  await expect(getSheet(page).getByTestId("source-highlight")).toHaveCount(3);
});

test("a word corrected in Review text flows into its item", async ({ page }) => {
  await correctWord(page, "rnarkers", "markers");

  await expect(getItem(page, "Order markers")).toBeVisible();
  await expect(page.getByText("Board updated with your corrections")).toBeVisible();
});

test("undo reverts a correction from Review text", async ({ page }) => {
  await correctWord(page, "rnarkers", "markers");
  await expect(getItem(page, "Order markers")).toBeVisible();

  await getButton(page, "Undo").first().tap();

  await expect(getItem(page, "Order rnarkers")).toBeVisible();
});

test("items are linked to the words of a new recognition", async ({ page }) => {
  await getButton(page, "Review text").tap();
  await getButton(page, "Re-correct").tap();
  await page.getByRole("switch", { name: "Monochrome" }).tap();
  await getButton(page, "Continue").tap();
  await getButton(getSheet(page), "Re-correct").tap();
  await waitForTokens(page);
  await getButton(page, "Back to board").tap();

  await expectStoredBoard(page, "board", ({ items }) => items[1].sourceTokenIds).not.toContain(
    "token-1-0",
  );
  await openSource(page, "Book the room");
  await expect(getPanel(page).getByTestId("source-highlight")).toHaveCount(3);
});

test("a line that is excluded and then restored in Review text returns to the board", async ({
  page,
}) => {
  await tapInReview(page, "Exclude line 2");
  await expect(getItem(page, "Book the room")).toBeHidden();

  await tapInReview(page, "Include line 2");

  await expect(getItem(page, "Book the room")).toBeVisible();
});
