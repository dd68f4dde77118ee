import { overlayColors } from "../../src/theme/colors";
import acceptanceTruth from "../fixtures/photos/acceptance.json";
import { buildDocument } from "../support/buildRecords";
import {
  choosePhoto,
  getButton,
  getPhotoPath,
  getSheet,
  openApp,
  openBoard,
  readClipboard,
} from "./support/app";
import {
  chooseLayout,
  continueToReview,
  CORNER_NAMES,
  dragCorner,
  editToken,
  getResultPreview,
  getTokenBoxes,
  getTokenButton,
  openCapture,
  openCorrection,
  openReview,
  readUnfinishedCapture,
  setCameraPermission,
  waitForTokens,
} from "./support/captureFlow";
import { chooseItemAction, expectStoredBoard, getItem } from "./support/editor";
import { getBoardRow, storeSampleBoards } from "./support/history";
import { expect, test } from "./support/test";

const ITEM_TEXTS = ["Book the room", "Send agenda", "Order lunch"];

async function copyExport(page, formatName) {
  await getButton(page, "Export").tap();
  await page.getByRole("radio", { name: formatName }).tap();
  await getButton(page, "Copy").tap();
  await expect(page.getByRole("alert").getByText("Copied")).toBeVisible();
  return readClipboard(page);
}

/** The mean darkness, from 0 to 255, of the darkest one-pixel strip just inside an image's edges. */
function measureBorderDarkness(page, imagePath) {
  return page.evaluate(async (path) => {
    const bitmap = await createImageBitmap(
      new Blob([await window.services.imageStore.readImage(path)]),
    );
    const context = new OffscreenCanvas(100, 100).getContext("2d");
    context.drawImage(bitmap, 0, 0, 100, 100);
    const strips = [
      [2, 2, 96, 1],
      [2, 97, 96, 1],
      [2, 2, 1, 96],
      [97, 2, 1, 96],
    ];
    const darknesses = strips.map((strip) => {
      const greens = context.getImageData(...strip).data.filter((_value, index) => index % 4 === 1);
      return 255 - greens.reduce((sum, value) => sum + value) / greens.length;
    });
    return Math.max(...darknesses);
  }, imagePath);
}

test("acceptance check 1: with the camera denied, a notice appears and Choose Photo works", async ({
  page,
}) => {
  await setCameraPermission(page, "denied");
  await openApp(page);

  await openCapture(page);
  await expect(page.getByText("Camera access is off")).toBeVisible();

  await choosePhoto(page, getPhotoPath("acceptance"));
  await expect(getResultPreview(page)).toBeVisible();
});

test("acceptance check 2: corners on the board edges give a rectangular image and start OCR", async ({
  page,
}) => {
  await openApp(page);
  await openCorrection(page, "acceptance");
  await getButton(page, "Full photo").tap();

  for (const [index, cornerName] of CORNER_NAMES.entries()) {
    await dragCorner(page, cornerName, acceptanceTruth.corners[index]);
  }
  await getButton(page, "Continue").tap();

  await expect(page.getByText("Reading the whiteboard…")).toBeVisible();
  await waitForTokens(page);
  const capture = await readUnfinishedCapture(page);
  expect(capture.corners).toEqual(
    acceptanceTruth.corners.map(({ x, y }) => ({
      x: expect.closeTo(x, 2),
      y: expect.closeTo(y, 2),
    })),
  );
  // The white surface reaches all four edges only when the skewed board became the whole image.
  expect(await measureBorderDarkness(page, capture.correctedPath)).toBeLessThan(12);
});

test("acceptance check 3: crossing corners disable Continue", async ({ page }) => {
  await openApp(page);
  await openCorrection(page, "acceptance");

  await dragCorner(page, "Top left", { x: 0.97, y: 0.6 });

  await expect(page.getByText("Corners cross")).toBeVisible();
  await expect(getButton(page, "Continue")).toBeDisabled();
});

test("acceptance check 4: a mixed-language line becomes one item with owner and date", async ({
  page,
}) => {
  await openApp(page);
  await openReview(page, "acceptance");

  await chooseLayout(page, "Checklist");

  const [{ id }] = await page.evaluate(() => window.services.repository.listBoards());
  await expect(getItem(page, "Buy 纸张")).toBeVisible();
  await expectStoredBoard(page, id, ({ items }) => items).toMatchObject([
    { text: "Buy 纸张", owner: "Lin", dueDate: "2025-03-04" },
  ]);
});

test("acceptance check 5: a 0.40 token is red and its edit flows into the board", async ({
  page,
}) => {
  await openApp(page, "low-confidence");
  await openReview(page, "acceptance");

  await page.getByRole("switch", { name: "Low confidence only" }).tap();
  await expect(getTokenButton(page, "Order")).toBeHidden();
  await expect(page.getByText("0.40")).toBeVisible();
  await expect(getTokenBoxes(page, "low")).toBeVisible();
  await expect(getTokenBoxes(page, "low")).toHaveAttribute("stroke", overlayColors.low);
  await editToken(page, "rnarkers", "markers");
  await chooseLayout(page, "Checklist");

  await expect(getItem(page, "Order markers")).toBeVisible();
});

test("acceptance check 6: undo restores a deleted item and redo removes it again", async ({
  page,
}) => {
  await openBoard(page, buildDocument("Offsite", { items: ITEM_TEXTS }));
  await chooseItemAction(page, "Send agenda", "Delete item");
  await expect(getItem(page, "Send agenda")).toBeHidden();

  await getButton(page, "Undo").first().tap();
  await expect(getItem(page, "Send agenda")).toBeVisible();

  await getButton(page, "Redo").tap();
  await expect(getItem(page, "Send agenda")).toBeHidden();
});

test("acceptance check 7: an item moved to a new column is exported under it", async ({ page }) => {
  await openBoard(page, buildDocument("Offsite", { columnNames: ["To do"], items: ITEM_TEXTS }));

  await getButton(page, "Add column").tap();
  await page.getByRole("textbox", { name: "Column name" }).fill("Doing");
  await getButton(getSheet(page), "Add").tap();
  await chooseItemAction(page, "Send agenda", "Move to");
  await getButton(getSheet(page), "Doing").tap();

  expect(await copyExport(page, "Markdown")).toContain("## Doing\n\n- [ ] Send agenda");
});

test("acceptance check 8: plain text is copied without markup, with a toast", async ({ page }) => {
  await openBoard(page, buildDocument("Offsite", { columnNames: ["To do"], items: ITEM_TEXTS }));

  const text = await copyExport(page, "Plain text");

  expect(text).toContain("Send agenda");
  expect(text).not.toMatch(/#|\[ \]/);
});

test("acceptance check 9: Confirm creates one reminder for the one selected item", async ({
  page,
}) => {
  await openBoard(page, buildDocument("Offsite", { items: ["Book the room", "Send agenda"] }));
  await getButton(page, "Reminders").tap();

  await getSheet(page).getByRole("checkbox", { name: "Book the room" }).tap();
  await getSheet(page).getByRole("radio", { name: "Work" }).tap();
  await getButton(page, "Confirm").tap();

  await expect(page.getByText("1 reminder added")).toBeVisible();
  const reminders = await page.evaluate(() => window.services.reminderStore.reminders);
  expect(reminders).toMatchObject([{ title: "Send agenda", listId: "list-work" }]);
  await expectStoredBoard(page, "Offsite", ({ items }) =>
    items.map((item) => item.reminderId),
  ).toEqual([null, reminders[0].id]);
});

test("acceptance check 10: capture to export needs only the preview's static files", async ({
  page,
  context,
  baseURL,
}) => {
  const blockedRequests = [];
  page.on("websocket", (socket) => blockedRequests.push(socket.url()));
  await context.route(/^https?:/, async (route, request) => {
    const url = new URL(request.url());
    const isOwnOrigin = url.origin === new URL(baseURL).origin;
    const response =
      isOwnOrigin && request.method() === "GET" && !url.search && (await route.fetch());
    if (response && response.ok()) {
      await route.fulfill({ response });
    } else {
      blockedRequests.push(`${request.method()} ${url}`);
      await route.abort("internetdisconnected");
    }
  });
  await openApp(page);

  await openCorrection(page, "acceptance");
  await continueToReview(page);
  await chooseLayout(page, "Checklist");

  expect(await copyExport(page, "Markdown")).toContain("- [ ] Buy 纸张 (@Lin, due 2025-03-04)");
  expect(blockedRequests).toEqual([]);
});

test("acceptance check 11: Delete everything empties History and storage", async ({ page }) => {
  await openApp(page);
  await storeSampleBoards(page);
  await getButton(page, "Settings").tap();
  await expect(page.getByText("3 boards · 9 images")).toBeVisible();

  await getButton(page, "Delete everything").tap();
  await page.getByLabel("Type DELETE to confirm").fill("DELETE");
  await getButton(page, "Delete Everything").tap();

  await expect(page.getByText("0 boards · 0 images")).toBeVisible();
  await expect(page.getByText(/^0 (B|KB|bytes)$/).first()).toBeVisible();
  await getButton(page, "Back").tap();
  await expect(page.getByText("No boards yet")).toBeVisible();
});

test("a board made from a photo is in History after a reload", async ({ page }) => {
  await openApp(page);
  await openReview(page, "acceptance");
  await chooseLayout(page, "Checklist");

  await openApp(page);
  await getBoardRow(page, "Whiteboard .+?").tap();

  await expect(getItem(page, "Buy 纸张")).toBeVisible();
});
