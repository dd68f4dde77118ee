import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { StorageFullError } from "../../src/types";
import { CAPTURE_ID, createCaptureServices } from "../../test/support/captureFixtures";
import { renderScreen } from "../../test/support/renderWithProviders";
import { layOutStage, pressButton } from "../../test/support/screenEvents";

/** The default stage shows the photo at 800 by 600 points. */
async function renderCorrection(ocrStatus = "pending", options = {}) {
  const services = await createCaptureServices(ocrStatus, options);
  jest.spyOn(services.textRecognizer, "loadModels");
  renderScreen("Correction", { captureId: CAPTURE_ID }, { services });
  await layOutStage();
  return services;
}

function dragTopLeftCorner(offset) {
  const start = { absoluteX: 500, absoluteY: 500 };
  const end = { absoluteX: 500 + offset.x, absoluteY: 500 + offset.y };
  return act(async () =>
    fireGestureHandler(getByGestureTestId("corner-drag-0"), [start, end, end, end]),
  );
}

function toggleSwitch(name) {
  return act(async () => fireEvent.press(screen.getByRole("switch", { name })));
}

async function continueAndReadCapture({ repository }) {
  await pressButton("Continue");
  return repository.getCapture(CAPTURE_ID);
}

it("loads the models before Continue", async () => {
  const { textRecognizer } = await renderCorrection();

  expect(textRecognizer.loadModels).toHaveBeenCalled();
});

it("moves a corner by the finger's offset, wherever the finger starts", async () => {
  const services = await renderCorrection();

  await dragTopLeftCorner({ x: 80, y: 75 });

  expect((await continueAndReadCapture(services)).corners[0]).toEqual({ x: 0.2, y: 0.25 });
});

it("disables Continue while the corners cross", async () => {
  await renderCorrection();

  await dragTopLeftCorner({ x: 720, y: 200 });

  expect(screen.getByText("Corners cross")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Continue" })).toBeDisabled();
});

it("moves a corner with a screen reader action", async () => {
  await renderCorrection();
  const handle = screen.getByRole("button", { name: "Top left corner" });

  await act(async () =>
    fireEvent(handle, "accessibilityAction", { nativeEvent: { actionName: "right" } }),
  );

  expect(handle).toHaveAccessibilityValue({ text: "12% from the left, 13% from the top" });
});

it("saves rotation, monochrome and contrast", async () => {
  const services = await renderCorrection();

  await pressButton("Rotate left");
  await toggleSwitch("Monochrome");
  await act(async () => fireEvent(screen.getByLabelText("Contrast"), "valueChange", 0));

  expect(await continueAndReadCapture(services)).toMatchObject({
    rotation: 270,
    monochrome: true,
    contrast: -100,
  });
});

it("resets a stored correction to the detected corners and the defaults", async () => {
  const services = await renderCorrection("pending", {
    captureOverrides: { rotation: 90, removeShadows: false, monochrome: true, contrast: 40 },
  });
  await pressButton("Full photo");

  await pressButton("Reset");

  const capture = await continueAndReadCapture(services);
  expect(capture).toMatchObject({
    corners: capture.detectedCorners,
    rotation: 0,
    removeShadows: true,
    monochrome: false,
    contrast: 0,
  });
});

it("keeps the tokens when the re-correct warning is cancelled", async () => {
  const { repository } = await renderCorrection("done");
  await toggleSwitch("Monochrome");
  await pressButton("Continue");

  await pressButton("Cancel");

  expect((await repository.listTokens(CAPTURE_ID))[0].id).toBe("token-0-0");
});

it("replaces the tokens when the re-correct warning is confirmed", async () => {
  const { repository } = await renderCorrection("done");
  await toggleSwitch("Monochrome");
  await pressButton("Continue");

  await pressButton("Re-correct");

  await screen.findByText("5 words");
  expect((await repository.listTokens(CAPTURE_ID))[0].id).not.toBe("token-0-0");
});

it("shows a failed save and keeps the changes", async () => {
  const { repository } = await renderCorrection();
  jest.spyOn(repository, "updateCapture").mockRejectedValue(new StorageFullError());
  await toggleSwitch("Monochrome");

  await pressButton("Continue");

  expect(screen.getByText("Storage full")).toBeOnTheScreen();
  expect(screen.getByRole("switch", { name: "Monochrome" })).toBeChecked();
});

it("releases its images on leaving", async () => {
  const { imageProcessor } = await renderCorrection();
  await screen.findByLabelText("Preview of the corrected image");

  await pressButton("Back");

  await waitFor(() => expect(imageProcessor.liveImageIds.size).toBe(0));
});

it("explains a photo that has been deleted", async () => {
  const services = await createCaptureServices("pending", {
    captureOverrides: { originalPath: null },
  });

  renderScreen("Correction", { captureId: CAPTURE_ID }, { services });

  expect(await screen.findByText("Image deleted")).toBeOnTheScreen();
});
