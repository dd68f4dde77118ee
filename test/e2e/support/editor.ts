import { getButton, getSheet } from "./app";
import { expect } from "./test";

/** Longer than the long press that lifts an item. */
export const HOLD_MS = 600;

export function getItem(scope, text) {
  return scope.getByTestId("board-item").filter({ hasText: text });
}

export function getColumn(page, name) {
  return page.getByRole("group", { name, exact: true });
}

export function getItemField(page) {
  return page.getByRole("textbox", { name: "Item text" });
}

export async function chooseItemAction(page, text, actionName) {
  await getButton(page, `Actions for ${text}`).tap();
  await getButton(getSheet(page), actionName).tap();
}

export async function chooseColumnAction(page, name, actionName) {
  await getButton(page, `Actions for column ${name}`).tap();
  await getButton(getSheet(page), actionName).tap();
}

export async function switchLayout(page, name) {
  await page.getByRole("radio", { name }).tap();
}

/** Polls the stored board, mapped by `select`, so that an assertion waits for autosave. */
export function expectStoredBoard(page, boardId, select) {
  return expect.poll(async () =>
    select(await page.evaluate((id) => window.services.repository.getBoard(id), boardId)),
  );
}
