import { buildDocument } from "../support/buildRecords";
import {
  choosePhoto,
  getButton,
  getPhotoPath,
  getSheet,
  openApp,
  storeBoards,
} from "./support/app";
import { getBoardRow, getTimestamp, storeCapture, storeSampleBoards } from "./support/history";
import { expect, test } from "./support/test";
import { dragByTouch, getCenter } from "./support/touch";

const SWIPE_DISTANCE_PX = 200;

const listImages = (page) => page.evaluate(() => window.services.imageStore.listImages());

async function swipeLeft(page, locator) {
  // This also waits for the list to finish positioning its rows.
  await locator.scrollIntoViewIfNeeded();
  const start = await getCenter(locator);
  await dragByTouch(page, start, { ...start, x: start.x - SWIPE_DISTANCE_PX });
}

test.describe("with three boards", () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page);
    await storeSampleBoards(page);
    await openApp(page);
  });

  test("a swipe and a confirmation delete a board and its images for good", async ({ page }) => {
    await swipeLeft(page, getBoardRow(page, "设计 Review"));
    await getButton(getSheet(page), "Delete").tap();
    await expect(page.getByText("Board deleted")).toBeVisible();
    await expect(getBoardRow(page, "设计 Review")).toBeHidden();
    expect(await listImages(page)).toHaveLength(6);

    await openApp(page);
    await expect(page.getByText("2 boards, stored only on this device")).toBeVisible();
  });

  test("a board still opens after a cancelled swipe", async ({ page }) => {
    await swipeLeft(page, getBoardRow(page, "设计 Review"));
    await getButton(page, "Cancel").tap();
    await getBoardRow(page, "设计 Review").tap();

    await expect(getButton(page, "Export")).toBeVisible();
  });

  test("a swipe with a mouse does not open the board", async ({ page }) => {
    const start = await getCenter(getBoardRow(page, "设计 Review"));
    await page.mouse.move(start.x, start.y);
    await page.mouse.down();
    await page.mouse.move(start.x - SWIPE_DISTANCE_PX, start.y, { steps: 12 });
    await page.mouse.up();
    await getButton(page, "Cancel").click();

    await expect(getBoardRow(page, "设计 Review")).toBeVisible();
  });

  test("search lists title matches first and shows each matching item", async ({ page }) => {
    await page.getByRole("searchbox").pressSequentially("ＲＥＶＩＥＷ");

    await expect(page.getByText("to review the terms @Priya")).toBeVisible();
    const getRowY = async (title) => (await getCenter(getBoardRow(page, title))).y;
    expect(await getRowY("设计 Review")).toBeLessThan(await getRowY("Launch Checklist"));
  });

  test("search treats % as text", async ({ page }) => {
    await page.getByRole("searchbox").fill("%");

    await expect(page.getByText("Grow sign-ups by 15%")).toBeVisible();
    await expect(getBoardRow(page, "设计 Review")).toBeHidden();
  });

  test("an edit made just before leaving the editor shows in History", async ({ page }) => {
    await getBoardRow(page, "Launch Checklist").tap();
    await getButton(page, "Launch Checklist").tap();
    await page.getByRole("textbox", { name: "Board title" }).fill("Launch plan");
    await getButton(page, "Back").tap();

    await expect(getBoardRow(page, "Launch plan")).toBeVisible();
  });

  test("a board whose image files are missing still opens", async ({ page }) => {
    await page.evaluate(async () => {
      const { imageStore } = window.services;
      await imageStore.deleteImages(await imageStore.listImages());
    });
    await openApp(page);
    await getBoardRow(page, "设计 Review").tap();

    await expect(getButton(page, "Export")).toBeVisible();
  });
});

test("scrolling reaches the oldest of 120 boards", async ({ page }) => {
  await openApp(page);
  const documents = Array.from({ length: 120 }, (_, index) =>
    buildDocument(`Board ${index}`, { updatedAt: getTimestamp(index) }),
  );
  await storeBoards(page, documents);
  await openApp(page);
  await getBoardRow(page, "Board 0").hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(getBoardRow(page, "Board 119")).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [100] });
});

test("an imported photo survives a reload and resumes in Correction", async ({ page }) => {
  await openApp(page);
  await choosePhoto(page, getPhotoPath("acceptance"));
  await expect(getButton(page, "Continue")).toBeVisible();

  await openApp(page);
  await getButton(page, "Resume").tap();

  await expect(getButton(page, "Continue")).toBeEnabled();
});

test("an interrupted recognition resumes in Review as failed", async ({ page }) => {
  await openApp(page);
  await storeCapture(page, "capture", "acceptance", { ocrStatus: "running" });

  await openApp(page);
  await getButton(page, "Resume").tap();

  await expect(page.getByText("Recognition failed")).toBeVisible();
});

test("discarding the only capture leaves no image and shows the empty state", async ({ page }) => {
  await openApp(page);
  await storeCapture(page, "capture", "acceptance");
  await openApp(page);

  await getButton(page, "Discard").tap();
  await getButton(getSheet(page), "Discard").tap();

  await expect(page.getByText("No boards yet")).toBeVisible();
  expect(await listImages(page)).toEqual([]);
});

test("a second tab of the preview waits until the first is closed", async ({ page, context }) => {
  await openApp(page);
  const secondPage = await context.newPage();
  await secondPage.goto("/");
  await expect(secondPage.getByText("open in another tab")).toBeVisible();

  await page.close();

  await expect(secondPage.getByText("No boards yet")).toBeVisible();
});
