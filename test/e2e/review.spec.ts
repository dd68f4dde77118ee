import { getButton, getSheet, openApp } from "./support/app";
import {
  chooseLayout,
  editToken,
  getPagePoint,
  getReviewImage,
  getTokenBoxes,
  getTokenButton,
  getTokenField,
  openCorrection,
  openReview,
  readUnfinishedCapture,
  tapTokenBox,
  waitForTokens,
} from "./support/captureFlow";
import { expect, test } from "./support/test";
import { dragByTouch, getCenter, pinchOpen } from "./support/touch";

test.describe("with fixed tokens", () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, "low-confidence");
    await openReview(page, "acceptance");
  });

  test("tapping a row rings its box and focuses its field", async ({ page }) => {
    await getTokenButton(page, "rnarkers").tap();

    const boxCenter = await getCenter(getTokenBoxes(page, "low"));
    expect(await getCenter(page.getByTestId("selected-box"))).toEqual({
      x: expect.closeTo(boxCenter.x, -0.5),
      y: expect.closeTo(boxCenter.y, -0.5),
    });
    await expect(getTokenField(page)).toBeFocused();
  });

  test("a box is still tappable after a pinch and a pan", async ({ page }) => {
    const { width } = await getReviewImage(page).boundingBox();
    const focus = await getPagePoint(getReviewImage(page), { x: 0.3, y: 0.3 });

    await pinchOpen(page, focus, 100, 240);
    const zoomedBox = await getReviewImage(page).boundingBox();
    await dragByTouch(page, focus, { x: focus.x + 60, y: focus.y });
    await tapTokenBox(page, "the");

    expect(zoomedBox.width).toBeGreaterThan(width * 1.5);
    expect((await getReviewImage(page).boundingBox()).x).toBeGreaterThan(zoomedBox.x);
    await expect(getTokenField(page)).toHaveValue("the");
  });

  test("a zoomed image pans to the box of a tapped row", async ({ page }) => {
    await getButton(page, "Zoom in").tap();
    await getButton(page, "Zoom in").tap();
    await expect(getTokenBoxes(page, "low")).not.toBeInViewport({ ratio: 1 });

    await getTokenButton(page, "rnarkers").tap();

    await expect(getTokenBoxes(page, "low")).toBeInViewport({ ratio: 0.99 });
  });

  test("an edited token stays in the filtered list", async ({ page }) => {
    await page.getByRole("switch", { name: "Low confidence only" }).tap();
    await editToken(page, "rnarkers", "markers");

    await getButton(page, "Next to check").tap();

    await expect(getTokenField(page)).toHaveValue("the");
    await expect(getTokenButton(page, "markers")).toBeVisible();
    await expect(getTokenButton(page, "Order")).toBeHidden();
  });

  test("pinyin composition survives the autosave", async ({ page }) => {
    const session = await page.context().newCDPSession(page);
    await editToken(page, "rnarkers", "");
    await session.send("Input.imeSetComposition", {
      text: "zhi",
      selectionStart: 3,
      selectionEnd: 3,
    });
    await expect
      .poll(async () => (await readUnfinishedCapture(page)).tokens[1].editedText)
      .toBe("zhi");

    await session.send("Input.insertText", { text: "纸" });

    await expect(getTokenField(page)).toHaveValue("纸");
  });

  test("an edit is still there after a restart", async ({ page }) => {
    await editToken(page, "rnarkers", "markers");
    await getButton(page, "Close").tap();
    await expect(getButton(page, "New Capture")).toBeVisible();

    await openApp(page);
    await page.getByRole("button", { name: /^Resume/ }).tap();

    await expect(getTokenButton(page, "markers")).toBeVisible();
  });

  test("an excluded line and an excluded token stay off the board", async ({ page }) => {
    await getButton(page, "Exclude line 1").tap();
    await page.getByRole("checkbox", { name: "Include “the”" }).tap();

    await chooseLayout(page, "Checklist");

    await expect(page.getByTestId("board-item")).toHaveText([/Book room/]);
  });

  test("Back from a new board leads to History", async ({ page }) => {
    await chooseLayout(page, "Notes");

    await getButton(page, "Back").tap();

    await expect(getButton(page, "New Capture")).toBeVisible();
  });

  test("Review text returns to its board with the edit applied", async ({ page }) => {
    await chooseLayout(page, "Checklist");
    await getButton(page, "Review text").tap();
    await editToken(page, "rnarkers", "markers");

    await getButton(page, "Back to board").tap();

    await expect(page.getByTestId("board-item").first()).toContainText("Order markers");
  });

  test("re-correcting from the editor keeps the board's items", async ({ page }) => {
    await chooseLayout(page, "Checklist");
    await getButton(page, "Review text").tap();
    await getButton(page, "Re-correct").tap();
    await getButton(page, "Rotate right").tap();
    await getButton(page, "Continue").tap();
    await getButton(getSheet(page), "Re-correct").tap();
    await waitForTokens(page);

    await getButton(page, "Back to board").tap();

    await expect(page.getByTestId("board-item")).toHaveText([/Order rnarkers/, /Book the room/]);
  });
});

test("tapping a box scrolls to its row, which stays in view in a lower window", async ({
  page,
}) => {
  await openApp(page);
  await openReview(page, "checklist_04");

  await tapTokenBox(page, "landlord");
  await expect(getTokenField(page)).toHaveValue("landlord");
  await page.setViewportSize({ width: 1180, height: 520 });

  await expect(getTokenField(page)).toBeInViewport({ ratio: 1 });
});

test("Choose Layout says what was found on a kanban board", async ({ page }) => {
  await openApp(page);
  await openReview(page, "kanban_02");

  await getButton(page, "Choose Layout").tap();

  await expect(getButton(getSheet(page), "Match the whiteboard")).toContainText(
    "3 columns · 6 cards",
  );
});

test("Cancel returns to Correction with a pending capture", async ({ page }) => {
  await openApp(page, "recognition-pending");
  await openCorrection(page, "acceptance");
  await getButton(page, "Continue").tap();

  await getButton(page, "Cancel").tap();

  await expect(getButton(page, "Continue")).toBeVisible();
  await expect.poll(() => readUnfinishedCapture(page)).toMatchObject({ ocrStatus: "pending" });
});
