import { act, fireEvent, screen } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { useKeyboardState } from "react-native-keyboard-controller";

import { FULL_FRAME } from "../../src/imaging/quadrilateral";
import { StorageFullError } from "../../src/types";
import { CAPTURE_ID, createCaptureServices } from "../../test/support/captureFixtures";
import { renderScreen } from "../../test/support/renderWithProviders";
import { changeAppState, layOutStage, pressButton } from "../../test/support/screenEvents";

async function renderReview(ocrStatus = "done", options = {}) {
  const services = await createCaptureServices(ocrStatus, options);
  renderScreen("Review", { captureId: CAPTURE_ID }, { services });
  await act(async () => {});
  return services;
}

async function editToken(text, newText) {
  await pressButton(`Edit “${text}”`);
  fireEvent.changeText(screen.getByLabelText("Word text"), newText);
}

async function readEditedTexts({ repository }) {
  const tokens = await repository.listTokens(CAPTURE_ID);
  return tokens.map((token) => token.editedText).filter((text) => text !== null);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("recognition", () => {
  it("returns to Correction with a pending capture on Cancel", async () => {
    const { repository } = await renderReview("pending", {
      recognizerOptions: { waitsForAbort: true },
    });

    await pressButton("Cancel");

    expect(await screen.findByRole("button", { name: "Continue" })).toBeOnTheScreen();
    expect(await repository.getCapture(CAPTURE_ID)).toMatchObject({ ocrStatus: "pending" });
  });

  it("returns the capture to pending on leaving", async () => {
    const { repository } = await renderReview("pending", {
      recognizerOptions: { waitsForAbort: true },
    });

    await pressButton("Close");

    expect(await repository.getCapture(CAPTURE_ID)).toMatchObject({ ocrStatus: "pending" });
  });

  it("shows the tokens after Retry", async () => {
    await renderReview("pending", { recognizerOptions: { failureCount: 1 } });
    await screen.findByText("Recognition failed");

    await pressButton("Retry");

    expect(screen.getByText("5 words")).toBeOnTheScreen();
  });

  it("creates an empty board when there is no text", async () => {
    const { repository } = await renderReview("pending", { tokens: [] });

    await pressButton("Create an empty board");

    expect(await repository.listBoards()).toMatchObject([{ itemCount: 0 }]);
  });
});

describe("selection", () => {
  it("selects the token of a tapped box", async () => {
    await renderReview("done", { captureOverrides: { corners: FULL_FRAME } });
    await layOutStage({ width: 832, height: 632 });

    const touch = { x: 176, y: 64 };
    await act(async () => fireGestureHandler(getByGestureTestId("image-tap"), [touch, touch]));

    expect(await screen.findByLabelText("Word text")).toHaveDisplayValue("rnarkers");
  });

  it("does not rewrite the field while the user composes text", async () => {
    await renderReview();

    await editToken("rnarkers", "zhi zhang");

    expect(screen.getByLabelText("Word text")).toHaveProp("defaultValue", "rnarkers");
    expect(screen.getByLabelText("Word text")).not.toHaveProp("value");
  });

  it("restores the recognized text", async () => {
    await renderReview();
    await editToken("rnarkers", "markers");

    await pressButton("Restore the recognized text");

    expect(screen.getByLabelText("Word text")).toHaveDisplayValue("rnarkers");
  });

  it("moves to the next doubtful token on Return", async () => {
    await renderReview();
    await editToken("rnarkers", "markers");

    fireEvent(screen.getByLabelText("Word text"), "submitEditing");

    expect(screen.getByLabelText("Word text")).toHaveDisplayValue("the");
  });
});

describe("Next to check", () => {
  async function pressNextToCheck(pressCount) {
    for (let pressIndex = 0; pressIndex < pressCount; pressIndex++) {
      await pressButton("Next to check");
    }
  }

  it("ends after both doubtful tokens, although neither is edited", async () => {
    await renderReview();

    await pressNextToCheck(3);

    expect(screen.getByText("No more words to check")).toBeOnTheScreen();
  });

  it("starts again from the first doubtful token after the end", async () => {
    await renderReview();

    await pressNextToCheck(4);

    expect(screen.getByLabelText("Word text")).toHaveDisplayValue("rnarkers");
  });
});

describe("keyboard", () => {
  const getDefaultState = useKeyboardState.getMockImplementation();
  afterEach(() => useKeyboardState.mockImplementation(getDefaultState));

  it("gives the panel to the list while the keyboard is up", async () => {
    useKeyboardState.mockImplementation((select) => select({ isVisible: true, height: 340 }));
    await renderReview();

    await editToken("rnarkers", "markers");

    expect(screen.queryByRole("switch", { name: "Low confidence only" })).toBeNull();
  });
});

describe("saving", () => {
  it("saves an edit after 500 ms", async () => {
    const services = await renderReview();
    await editToken("rnarkers", "markers");

    await act(() => jest.advanceTimersByTimeAsync(499));
    expect(await readEditedTexts(services)).toEqual([]);
    await act(() => jest.advanceTimersByTimeAsync(1));

    expect(await readEditedTexts(services)).toEqual(["markers"]);
  });

  it("saves an edit at once in the background", async () => {
    const services = await renderReview();
    await editToken("rnarkers", "markers");

    await changeAppState("background");

    expect(await readEditedTexts(services)).toEqual(["markers"]);
  });

  it("saves an edit at once on leaving", async () => {
    const services = await renderReview();
    await editToken("rnarkers", "markers");

    await pressButton("Back");

    expect(await readEditedTexts(services)).toEqual(["markers"]);
    expect(screen.queryByText("Recognized text")).toBeNull();
  });

  it("asks before leaving with an edit that cannot be saved", async () => {
    const { repository } = await renderReview();
    jest.spyOn(repository, "updateTokens").mockRejectedValue(new StorageFullError());
    await editToken("rnarkers", "markers");

    await pressButton("Back");
    await pressButton("Stay");

    expect(screen.getByText("Storage full")).toBeOnTheScreen();
    expect(screen.getByRole("checkbox", { name: "Include “markers”" })).toBeOnTheScreen();
  });
});

describe("Choose Layout", () => {
  it("creates one board for a double tap", async () => {
    const { repository } = await renderReview();
    const createBoard = jest.spyOn(repository, "createBoard");
    await pressButton("Choose Layout");
    const option = await screen.findByRole("button", { name: "Notes" });

    await act(async () => [1, 2].forEach(() => fireEvent.press(option)));

    expect(createBoard).toHaveBeenCalledTimes(1);
  });

  it("allows another attempt after a failed save", async () => {
    const { repository } = await renderReview();
    jest.spyOn(repository, "createBoard").mockRejectedValueOnce(new StorageFullError());
    await pressButton("Choose Layout");
    await pressButton("Kanban");
    expect(screen.getByText("Storage full")).toBeOnTheScreen();

    await pressButton("Kanban");

    expect(await repository.listBoards()).toMatchObject([{ layout: "kanban", itemCount: 2 }]);
  });
});

it("disables Re-correct and gives the reason when the image is deleted", async () => {
  await renderReview("done", { captureOverrides: { originalPath: null, correctedPath: null } });

  await layOutStage();

  expect(screen.getByRole("button", { name: "Re-correct" })).toBeDisabled();
  expect(screen.getByText("Image deleted")).toBeOnTheScreen();
});
