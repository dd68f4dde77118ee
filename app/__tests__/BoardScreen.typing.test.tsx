import { fireEvent, screen } from "@testing-library/react-native";

import * as itemContentModule from "../../src/components/board/item/ItemContent";
import { editItem, openBoard, pressControl, typeText } from "../../test/support/boardScreen";

function pressBackspace() {
  const event = { nativeEvent: { key: "Backspace" }, preventDefault: jest.fn() };
  fireEvent(screen.getByLabelText("Item text"), "keyPress", event);
}

beforeEach(() => {
  jest.useFakeTimers();
});

it("re-renders one row for a keystroke among 1,000 items", async () => {
  const contentSpy = jest.spyOn(itemContentModule, "ItemContent");
  await openBoard({ items: Array.from({ length: 1000 }, (_, index) => `Task ${index}`) });
  await pressControl("Task 1");
  contentSpy.mockClear();

  await typeText("Item text", "Task 1!");

  expect(contentSpy.mock.calls.map(([{ item }]) => item.text)).toEqual(["Task 1!"]);
});

it("shows the restored text in the focused field after undo", async () => {
  await openBoard();
  await editItem("Book room", "Book room 4");

  await pressControl("Undo");

  expect(screen.getByLabelText("Item text")).toHaveDisplayValue("Book room");
});

it("does not rewrite the typed title while it is focused", async () => {
  await openBoard();
  await pressControl("Plan");

  await typeText("Board title", "Plan ji hua ");

  expect(screen.getByLabelText("Board title").props.value).toBe("Plan ji hua ");
});

it("keeps an over-long title in its field with a message", async () => {
  await openBoard();
  await pressControl("Plan");
  await typeText("Board title", "x".repeat(121));

  fireEvent(screen.getByLabelText("Board title"), "blur");

  expect(screen.getByLabelText("Board title")).toHaveDisplayValue("x".repeat(121));
  expect(screen.getByText(/Shorten the title to 120 characters/)).toBeOnTheScreen();
});

it("keeps an item when the Backspace that emptied it is reported after the change", async () => {
  await openBoard();
  await editItem("Send notes", "");

  pressBackspace();

  expect(screen.getByRole("checkbox", { name: "Empty item" })).toBeOnTheScreen();
});

it("deletes an emptied item at the next Backspace", async () => {
  await openBoard();
  await editItem("Send notes", "");
  jest.setSystemTime(Date.now() + 200);

  pressBackspace();

  expect(screen.getAllByRole("checkbox")).toHaveLength(1);
});

it("refuses a merge that would exceed the length limit", async () => {
  await openBoard({ items: ["Book room", "x".repeat(995)] });
  await pressControl("Actions for Book room");

  await pressControl("Merge with next");

  expect(screen.getByText(/they weren’t merged/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Undo" })).toBeDisabled();
});
