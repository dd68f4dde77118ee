import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { AppState } from "react-native";

import * as itemContentModule from "../../src/components/board/item/ItemContent";
import { StorageFullError } from "../../src/types";
import { createFakeServices } from "../../test/fakes/createFakeServices";
import { buildCapture, buildDocument } from "../../test/support/buildRecords";
import { renderWithProviders } from "../../test/support/renderWithProviders";
import { BoardScreen } from "../BoardScreen";

const Stack = createNativeStackNavigator();
const BlankScreen = () => null;
const INITIAL_STATE = {
  routes: [{ name: "History" }, { name: "Board", params: { boardId: "Plan" } }],
};

let services;
let navigation;

/** The other screens are blank, so that these tests depend on the editor alone. */
async function renderEditor() {
  renderWithProviders(
    <NavigationContainer
      initialState={INITIAL_STATE}
      ref={(container) => void (navigation = container)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="History" component={BlankScreen} />
        <Stack.Screen name="Board" component={BoardScreen} />
        <Stack.Screen name="Review" component={BlankScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
    { services },
  );
  await act(async () => undefined);
}

async function openBoard(options = {}) {
  await services.repository.createCapture(buildCapture("capture"));
  await services.repository.createBoard(
    buildDocument("Plan", { captureId: "capture", items: ["Book room", "Send notes"], ...options }),
  );
  await renderEditor();
}

const press = (name, role = "button") =>
  act(async () => fireEvent.press(screen.getByRole(role, { name })));
const typeText = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
const goBack = () => act(async () => navigation.goBack());
const getRouteName = () => navigation.getCurrentRoute().name;
const readTexts = async () =>
  (await services.repository.getBoard("Plan")).items.map(({ text }) => text);

async function editItem(currentText, text) {
  await press(currentText);
  await typeText("Item text", text);
}

function pressBackspace() {
  const event = { nativeEvent: { key: "Backspace" }, preventDefault: jest.fn() };
  fireEvent(screen.getByLabelText("Item text"), "keyPress", event);
}

function moveToBackground() {
  return act(async () => {
    for (const [, listener] of AppState.addEventListener.mock.calls) {
      listener("background");
    }
  });
}

// With fake timers, the autosave delay never elapses, so only a flush can save.
beforeEach(() => {
  jest.useFakeTimers();
  AppState.addEventListener.mockClear();
  services = createFakeServices();
});

describe("typing", () => {
  it("re-renders one row for a keystroke among 1,000 items", async () => {
    const contentSpy = jest.spyOn(itemContentModule, "ItemContent");
    await openBoard({ items: Array.from({ length: 1000 }, (_, index) => `Task ${index}`) });
    await press("Task 1");
    contentSpy.mockClear();

    await typeText("Item text", "Task 1!");

    expect(contentSpy.mock.calls.map(([{ item }]) => item.text)).toEqual(["Task 1!"]);
  });

  it("shows the restored text in the focused field after undo", async () => {
    await openBoard();
    await editItem("Book room", "Book room 4");

    await press("Undo");

    expect(screen.getByLabelText("Item text")).toHaveDisplayValue("Book room");
  });

  it("does not rewrite the typed title while it is focused", async () => {
    await openBoard();
    await press("Plan");

    await typeText("Board title", "Plan ji hua ");

    expect(screen.getByLabelText("Board title").props.value).toBe("Plan ji hua ");
  });

  it("keeps an over-long title in its field with a message", async () => {
    await openBoard();
    await press("Plan");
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
    await press("Actions for Book room");

    await press("Merge with next");

    expect(screen.getByText(/they weren’t merged/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Undo" })).toBeDisabled();
  });
});

describe("with an over-long title", () => {
  beforeEach(async () => {
    await openBoard();
    await press("Plan");
    await typeText("Board title", "x".repeat(121));
  });

  it("does not claim to be saved", () => {
    expect(screen.getByText("Not saved")).toBeOnTheScreen();
  });

  it("asks before leaving", async () => {
    await goBack();

    expect(screen.getByText(/The title is over 120 characters/)).toBeOnTheScreen();
    expect(getRouteName()).toBe("Board");
  });

  it("saves the other edits when leaving is confirmed", async () => {
    await editItem("Book room", "Book hall");
    await goBack();

    await press("Leave");

    expect(getRouteName()).toBe("History");
    expect(await readTexts()).toEqual(["Book hall", "Send notes"]);
  });

  it("leaves without asking once the title is shortened", async () => {
    await typeText("Board title", "x".repeat(120));

    await goBack();

    expect(getRouteName()).toBe("History");
  });

  it("leaves without asking once the board is deleted", async () => {
    await press("Delete board");

    await press("Delete");

    expect(getRouteName()).toBe("History");
  });
});

describe("flush points", () => {
  it("saves an edit made just before the system's back action", async () => {
    await openBoard();
    await editItem("Book room", "Book hall");

    await goBack();

    expect(getRouteName()).toBe("History");
    expect(await readTexts()).toEqual(["Book hall", "Send notes"]);
  });

  it("saves an edit made just before backgrounding", async () => {
    await openBoard();
    await editItem("Book room", "Book hall");

    await moveToBackground();

    expect(await readTexts()).toEqual(["Book hall", "Send notes"]);
  });

  it.each([
    ["leaving", goBack],
    ["backgrounding", moveToBackground],
  ])("saves over-long text whole on %s", async (_name, interrupt) => {
    await openBoard({ items: ["Book room"] });
    await editItem("Book room", "x".repeat(1001));

    await interrupt();

    expect(await readTexts()).toEqual(["x".repeat(1000), "x"]);
  });

  it.each(["Export", "Reminders", "Review text"])("saves when %s opens", async (name) => {
    await openBoard();
    await editItem("Book room", "Book hall");

    await press(name);

    expect(await readTexts()).toEqual(["Book hall", "Send notes"]);
  });
});

describe("with full storage", () => {
  async function attemptToLeave() {
    await openBoard();
    const updateSpy = jest
      .spyOn(services.repository, "updateBoard")
      .mockRejectedValue(new StorageFullError());
    await editItem("Book room", "Book hall");
    await goBack();
    return updateSpy;
  }

  it("asks before the system's back action leaves", async () => {
    await attemptToLeave();

    expect(screen.getByText("Leave without saving?")).toBeOnTheScreen();
    expect(getRouteName()).toBe("Board");
  });

  it("leaves once that is confirmed", async () => {
    await attemptToLeave();

    await press("Leave");

    expect(getRouteName()).toBe("History");
  });

  it("saves on Retry after space is freed", async () => {
    const updateSpy = await attemptToLeave();
    await press("Stay");
    updateSpy.mockRestore();

    await press("Retry");

    expect(screen.queryByText("Storage full")).toBeNull();
    expect(await readTexts()).toEqual(["Book hall", "Send notes"]);
  });
});

it("closes the toast of a layout switch at the next edit", async () => {
  await openBoard({ columnNames: ["Backlog", "Doing"] });
  await press("Checklist", "radio");
  expect(screen.getByText(/2 columns removed/)).toBeOnTheScreen();

  await press("Book room", "checkbox");

  expect(screen.queryByText(/2 columns removed/)).toBeNull();
});

it("opens Review with the capture and the board", async () => {
  await openBoard();

  await press("Review text");

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: "Review",
    params: { captureId: "capture", boardId: "Plan" },
  });
});

it("hides Reminders where the platform has none", async () => {
  services.reminderStore = null;
  await openBoard();

  expect(screen.getByRole("button", { name: "Export" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Reminders" })).toBeNull();
});

it("says when the board does not exist", async () => {
  await renderEditor();

  expect(screen.getByText("Board not found")).toBeOnTheScreen();
});

it("opens the board on Retry after a failed read", async () => {
  jest
    .spyOn(services.repository, "getBoard")
    .mockRejectedValueOnce(new Error("Simulated read failure"));
  await openBoard();

  await press("Retry");

  expect(screen.getByRole("checkbox", { name: "Book room" })).toBeOnTheScreen();
});
