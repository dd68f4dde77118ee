import { addDays } from "date-fns";

import { formatDateOnly } from "../../src/board/dueDate";
import { getButton, getSheet, openApp, openBoard, storeBoards } from "../e2e/support/app";
import { chooseItemAction, getItem, getItemField, switchLayout } from "../e2e/support/editor";
import { expect, test } from "../e2e/support/test";
import { getCenter, startTouch } from "../e2e/support/touch";
import { buildCapture, buildDocument } from "../support/buildRecords";
import { recordState } from "./recordState";

const getDueDate = (dayCount) => formatDateOnly(addDays(new Date(), dayCount));

const CHECKLIST = buildDocument("checklist", {
  title: "设计 Review",
  captureId: "capture",
  items: [
    { text: "Translate the FAQ", owner: "张敏", dueDate: getDueDate(12) },
    { text: "编写 PRD 初稿", owner: "刘洋", checked: true },
    { text: "修改 App 图标", checked: true },
    { text: "上线会员积分", owner: "Tom", dueDate: getDueDate(12) },
    { text: "开通 Zoom 会议", owner: "Wei" },
    { text: "编写接口文档", dueDate: getDueDate(30) },
    { text: "发布 v3.2 版本", dueDate: "2026-11-18" },
  ],
});

const KANBAN = buildDocument("kanban", {
  title: "Launch Checklist",
  captureId: "capture",
  columnNames: ["Backlog", "To do", "Doing", "QA", "Done"],
  items: [
    { text: "Rotate API keys", owner: "Carlos", dueDate: getDueDate(-7) },
    { text: "Approve holiday rota" },
    { text: "Remove legacy importer", owner: "Raj" },
    { columnId: "To do", text: "Measure cold start time", owner: "Olivia" },
    { columnId: "To do", text: "Reduce bundle size by 20%", owner: "Wei", dueDate: getDueDate(12) },
    { columnId: "To do", text: "Design the empty state" },
    { columnId: "Doing", text: "Sketch three logo ideas", owner: "Priya" },
    { columnId: "QA", text: "Print name badges" },
    { columnId: "QA", text: "Get three vendor quotes" },
    { columnId: "QA", text: "Restock first aid kit", owner: "Amy" },
    { columnId: "Done", text: "Prepare board deck", checked: true },
  ],
});

const NOTES = buildDocument("notes", {
  title: "Morning stand-up",
  layout: "notes",
  captureId: "capture",
  items: [
    "Sign-ups grew by 18% this week, mostly from referrals. The support queue is back under a day for the first time since the launch.",
    { text: "用户希望在离线时也能编辑白板，并且可以导出为 Markdown。", owner: "张敏" },
    { text: "Decide on the pricing page before the next review.", dueDate: getDueDate(3) },
  ],
});

const LONG_VALUES = buildDocument("long", {
  title:
    "Quarterly planning with the platform, design and customer success teams, second session in the Shanghai office",
  captureId: "capture",
  items: [
    {
      text: "Collect every open question from the customer interviews and group them by theme before the workshop",
      owner: "Maximiliana Featherstonehaugh-Cholmondeley",
      dueDate: "2026-11-18",
    },
    { text: "", owner: "欧阳明月（产品设计部）" },
    "internationalization_and_localization_checklist_for_the_mobile_release_candidate.md",
  ],
});

async function openCapturedBoard(page, document, ...scenarioNames) {
  await openApp(page);
  await page.evaluate(
    (capture) => window.services.repository.createCapture(capture),
    buildCapture("capture"),
  );
  await openBoard(page, document, ...scenarioNames);
}

async function closeSheet(page) {
  await getButton(getSheet(page), "Close").tap();
}

test("checklist", async ({ page }) => {
  await openCapturedBoard(page, CHECKLIST);
  await recordState(page, "board-checklist");

  await getButton(page, "修改 App 图标").tap();
  await recordState(page, "board-editing");

  await getButton(page, "Actions for Translate the FAQ").tap();
  await recordState(page, "board-item-menu");

  await getButton(getSheet(page), "Owner").tap();
  await recordState(page, "board-owner");
  await closeSheet(page);

  await chooseItemAction(page, "Translate the FAQ", "Due date");
  await recordState(page, "board-due-date");
  await closeSheet(page);

  await chooseItemAction(page, "Translate the FAQ", "Split item");
  await recordState(page, "board-split");
});

test("kanban", async ({ page }) => {
  await openCapturedBoard(page, KANBAN);
  await recordState(page, "board-kanban");

  await getButton(page, "Actions for column To do").tap();
  await recordState(page, "board-column-menu");

  await getButton(getSheet(page), "Rename column").tap();
  await page.getByRole("textbox", { name: "Column name" }).fill("Waiting for an answer ".repeat(3));
  await recordState(page, "board-column-name-too-long");

  await closeSheet(page);
  await recordState(page, "board-discard-name");
  await getButton(getSheet(page), "Discard").tap();

  await chooseItemAction(page, "Rotate API keys", "Move to");
  await recordState(page, "board-move-to");
  await closeSheet(page);

  await switchLayout(page, "Checklist");
  await recordState(page, "board-layout-switched");
});

test("kanban drag", async ({ page }) => {
  await openCapturedBoard(page, KANBAN);
  const start = await getCenter(getItem(page, "Design the empty state"));
  const touch = await startTouch(page, start);
  await expect(page.getByTestId("drop-placeholder")).toBeVisible();
  await touch.moveTo({ x: start.x + 240, y: start.y - 90 });
  await recordState(page, "board-kanban-drag");
  await touch.release();
});

test("notes", async ({ page }) => {
  await openCapturedBoard(page, NOTES);
  await recordState(page, "board-notes");
});

test("long values", async ({ page }) => {
  await openCapturedBoard(page, LONG_VALUES);
  await recordState(page, "board-long-values");

  await switchLayout(page, "Kanban");
  await getButton(page, "Empty item").tap();
  await recordState(page, "board-long-values-kanban");

  await getItemField(page).fill("A very long pasted paragraph. ".repeat(40));
  await recordState(page, "board-text-too-long");
});

test("title too long", async ({ page }) => {
  await openCapturedBoard(page, CHECKLIST);
  await getButton(page, CHECKLIST.board.title).tap();
  await page.getByRole("textbox", { name: "Board title" }).fill("Quarterly planning ".repeat(7));
  await recordState(page, "board-title-too-long");

  await getButton(page, "Back").tap();
  await recordState(page, "board-leave-title");
});

test("empty board", async ({ page }) => {
  await openCapturedBoard(page, buildDocument("Whiteboard", { captureId: "capture" }));
  await recordState(page, "board-empty");

  await page.setViewportSize({ width: 390, height: 844 });
  await getButton(page, "More actions").tap();
  await recordState(page, "board-menu");
});

test("storage full", async ({ page }) => {
  await openCapturedBoard(page, CHECKLIST, "storage-full");
  await page.getByRole("checkbox", { name: "Translate the FAQ" }).tap();
  await expect(page.getByText("Storage full")).toBeVisible();
  await recordState(page, "board-storage-full");

  await getButton(page, "Back").tap();
  await expect(getSheet(page)).toBeVisible();
  await recordState(page, "board-leave");
});

test("no board to show", async ({ page }) => {
  await openApp(page);
  await storeBoards(page, [buildDocument("Plan")]);
  await openApp(page);
  await page.evaluate(() => {
    window.services.repository.getBoard = () =>
      new Promise((resolve, reject) => Object.assign(window, { pendingRead: { resolve, reject } }));
  });

  await page.getByText("Plan", { exact: true }).tap();
  await recordState(page, "board-loading");

  await page.evaluate(() => window.pendingRead.reject(new Error("Simulated read failure")));
  await recordState(page, "board-open-failed");

  await getButton(page, "Retry").tap();
  await page.evaluate(() => window.pendingRead.resolve(null));
  await recordState(page, "board-not-found");
});
