import { readFileSync } from "node:fs";

import { buildCapture, buildDocument, buildTokens } from "../../support/buildRecords";
import { getPhotoPath, storeBoards } from "./app";

const DAY_MS = 24 * 60 * 60 * 1000;

export function getTimestamp(daysAgo) {
  return new Date(Date.now() - daysAgo * DAY_MS).toISOString();
}

/** Stores a capture whose three images are the named fixture photo, without using the screens. */
export async function storeCapture(page, id, photoName, overrides = {}) {
  const capture = buildCapture(id, overrides);
  const tokens = capture.ocrStatus === "done" ? buildTokens(id, ["Order markers"]) : [];
  const photoBase64 = readFileSync(getPhotoPath(photoName), "base64");

  await page.evaluate(
    async ({ capture, tokens, photoBase64 }) => {
      const { repository, imageStore } = window.services;
      const bytes = Uint8Array.from(atob(photoBase64), (character) => character.charCodeAt(0));
      for (const path of [capture.originalPath, capture.correctedPath, capture.thumbnailPath]) {
        await imageStore.writeImage(path, bytes);
      }
      await repository.createCapture(capture);
      await repository.updateCapture(capture, tokens);
    },
    { capture, tokens, photoBase64 },
  );
}

/** Stores three boards, newest first: "Launch Checklist", "设计 Review" and "晨会记录". */
export async function storeSampleBoards(page) {
  await storeCapture(page, "launch-capture", "kanban_02");
  await storeCapture(page, "design-capture", "checklist_04");
  await storeCapture(page, "notes-capture", "notes_02");
  await storeBoards(page, [
    buildDocument("launch", {
      title: "Launch Checklist",
      captureId: "launch-capture",
      updatedAt: getTimestamp(0),
      columnNames: ["To do"],
      items: [
        { text: "Book the venue", checked: true },
        { text: "Ask the legal team and both regional leads to review the terms", owner: "Priya" },
        "Grow sign-ups by 15%",
      ],
    }),
    buildDocument("design", {
      title: "设计 Review",
      captureId: "design-capture",
      updatedAt: getTimestamp(1),
      items: [
        { text: "修改 App 图标", checked: true },
        { text: "Translate the FAQ", owner: "张敏", checked: true },
      ],
    }),
    buildDocument("notes", {
      title: "晨会记录",
      layout: "notes",
      captureId: "notes-capture",
      updatedAt: getTimestamp(5),
      items: ["价格方案还没有结论，下周再 review。"],
    }),
  ]);
}

/** A board's row. Its accessible name is the title, then its details after commas. */
export function getBoardRow(page, title) {
  return page.getByRole("button", { name: new RegExp(`^${title}, `) });
}

/** Replaces a repository method until the next load. `behavior` is "reject" or "hang". */
export function breakRepositoryMethod(page, methodName, behavior) {
  return page.evaluate(
    ({ methodName, behavior }) => {
      window.services.repository[methodName] = () =>
        behavior === "hang" ? new Promise(() => {}) : Promise.reject(new Error("Injected fault"));
    },
    { methodName, behavior },
  );
}
