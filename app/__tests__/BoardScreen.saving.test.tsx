import { screen } from "@testing-library/react-native";

import { StorageFullError } from "../../src/types";
import { createFakeServices } from "../../test/fakes/createFakeServices";
import {
  editItem,
  getRouteName,
  goBack,
  openBoard,
  pressControl,
  typeText,
} from "../../test/support/boardScreen";
import { changeAppState } from "../../test/support/screenEvents";

let services;

const moveToBackground = () => changeAppState("background");
const readTexts = async () =>
  (await services.repository.getBoard("Plan")).items.map(({ text }) => text);

// With fake timers, the autosave delay never elapses, so only a flush can save.
beforeEach(() => {
  jest.useFakeTimers();
  services = createFakeServices();
});

describe("with an over-long title", () => {
  beforeEach(async () => {
    await openBoard({}, services);
    await pressControl("Plan");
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

    await pressControl("Leave");

    expect(getRouteName()).toBe("History");
    expect(await readTexts()).toEqual(["Book hall", "Send notes"]);
  });

  it("leaves without asking once the title is shortened", async () => {
    await typeText("Board title", "x".repeat(120));

    await goBack();

    expect(getRouteName()).toBe("History");
  });

  it("leaves without asking once the board is deleted", async () => {
    await pressControl("Delete board");

    await pressControl("Delete");

    expect(getRouteName()).toBe("History");
  });
});

describe("flush points", () => {
  it("saves an edit made just before the system's back action", async () => {
    await openBoard({}, services);
    await editItem("Book room", "Book hall");

    await goBack();

    expect(getRouteName()).toBe("History");
    expect(await readTexts()).toEqual(["Book hall", "Send notes"]);
  });

  it("saves an edit made just before backgrounding", async () => {
    await openBoard({}, services);
    await editItem("Book room", "Book hall");

    await moveToBackground();

    expect(await readTexts()).toEqual(["Book hall", "Send notes"]);
  });

  it.each([
    ["leaving", goBack],
    ["backgrounding", moveToBackground],
  ])("saves over-long text whole on %s", async (_name, interrupt) => {
    await openBoard({ items: ["Book room"] }, services);
    await editItem("Book room", "x".repeat(1001));

    await interrupt();

    expect(await readTexts()).toEqual(["x".repeat(1000), "x"]);
  });

  it.each(["Export", "Reminders", "Review text"])("saves when %s opens", async (name) => {
    await openBoard({}, services);
    await editItem("Book room", "Book hall");

    await pressControl(name);

    expect(await readTexts()).toEqual(["Book hall", "Send notes"]);
  });
});

describe("with full storage", () => {
  async function attemptToLeave() {
    await openBoard({}, services);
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

    await pressControl("Leave");

    expect(getRouteName()).toBe("History");
  });

  it("saves on Retry after space is freed", async () => {
    const updateSpy = await attemptToLeave();
    await pressControl("Stay");
    updateSpy.mockRestore();

    await pressControl("Retry");

    expect(screen.queryByText("Storage full")).toBeNull();
    expect(await readTexts()).toEqual(["Book hall", "Send notes"]);
  });
});
