import { screen } from "@testing-library/react-native";

import { createFakeServices } from "../../test/fakes/createFakeServices";
import { navigation, openBoard, pressControl, renderEditor } from "../../test/support/boardScreen";

beforeEach(() => {
  jest.useFakeTimers();
});

it("closes the toast of a layout switch at the next edit", async () => {
  await openBoard({ columnNames: ["Backlog", "Doing"] });
  await pressControl("Checklist", "radio");
  expect(screen.getByText(/2 columns removed/)).toBeOnTheScreen();

  await pressControl("Book room", "checkbox");

  expect(screen.queryByText(/2 columns removed/)).toBeNull();
});

it("opens Review with the capture and the board", async () => {
  await openBoard();

  await pressControl("Review text");

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: "Review",
    params: { captureId: "capture", boardId: "Plan" },
  });
});

it("hides Reminders where the platform has none", async () => {
  await openBoard({}, createFakeServices({ reminderStore: null }));

  expect(screen.getByRole("button", { name: "Export" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Reminders" })).toBeNull();
});

it("says when the board does not exist", async () => {
  await renderEditor();

  expect(screen.getByText("Board not found")).toBeOnTheScreen();
});

it("opens the board on Retry after a failed read", async () => {
  const services = createFakeServices();
  jest
    .spyOn(services.repository, "getBoard")
    .mockRejectedValueOnce(new Error("Simulated read failure"));
  await openBoard({}, services);

  await pressControl("Retry");

  expect(screen.getByRole("checkbox", { name: "Book room" })).toBeOnTheScreen();
});
