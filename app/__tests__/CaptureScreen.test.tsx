import { act, fireEvent, screen } from "@testing-library/react-native";
import { Camera } from "expo-camera";
import { Platform } from "react-native";

import { PhotoError, StorageFullError } from "../../src/types";
import { createFakeServices } from "../../test/fakes/createFakeServices";
import { renderScreen } from "../../test/support/renderWithProviders";
import { changeAppState, layOutStage, pressButton } from "../../test/support/screenEvents";

const mockTakePicture = jest.fn();

jest.mock("expo-camera", () => {
  const { createPermissionHook } = jest.requireActual("expo");
  const { useImperativeHandle } = jest.requireActual("react");
  const { View } = jest.requireActual("react-native");
  const camera = { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() };
  return {
    Camera: camera,
    useCameraPermissions: createPermissionHook({
      getMethod: camera.getCameraPermissionsAsync,
      requestMethod: camera.requestCameraPermissionsAsync,
    }),
    CameraView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ takePictureAsync: mockTakePicture }));
      return <View testID="camera" {...props} />;
    },
  };
});

function buildPermission(status, canAskAgain = status !== "denied") {
  return { status, granted: status === "granted", canAskAgain };
}

function renderCapture(permission, services = createFakeServices()) {
  Camera.getCameraPermissionsAsync.mockResolvedValue(permission);
  return renderScreen("Capture", undefined, { services }).services;
}

async function startCamera() {
  const services = renderCapture(buildPermission("granted"));
  await layOutStage();
  fireEvent(screen.getByTestId("camera"), "cameraReady");
  return services;
}

beforeEach(() => {
  mockTakePicture.mockReset().mockResolvedValue({ uri: "camera.jpg", width: 4, height: 3 });
});

describe("permission", () => {
  it("shows the camera after the user allows it", async () => {
    renderCapture(buildPermission("undetermined"));
    Camera.requestCameraPermissionsAsync.mockResolvedValue(buildPermission("granted"));

    await pressButton("Allow Camera");
    await layOutStage();

    expect(screen.getByTestId("camera")).toBeOnTheScreen();
  });

  it("opens system settings from the denied notice", async () => {
    const { systemSettings } = renderCapture(buildPermission("denied"));
    const openSettings = jest.spyOn(systemSettings, "openSettings");

    await pressButton("Open Settings");

    expect(openSettings).toHaveBeenCalled();
  });

  it("prompts again after a first refusal on Android only", async () => {
    renderCapture(buildPermission("denied", true));

    const name = Platform.OS === "android" ? "Allow Camera" : "Open Settings";
    expect(await screen.findByRole("button", { name })).toBeOnTheScreen();
  });

  it("is read again when the app returns to the foreground", async () => {
    renderCapture(buildPermission("denied"));
    await screen.findByText("Camera access is off");
    Camera.getCameraPermissionsAsync.mockResolvedValue(buildPermission("granted"));

    await changeAppState("active");
    await layOutStage();

    expect(screen.getByTestId("camera")).toBeOnTheScreen();
  });
});

describe("camera", () => {
  it("saves one capture for a double tap on the shutter", async () => {
    const { repository } = await startCamera();
    const shutter = screen.getByRole("button", { name: "Take photo" });

    await act(async () => [1, 2].forEach(() => fireEvent.press(shutter)));

    expect(await repository.listUnfinishedCaptures()).toHaveLength(1);
  });

  it("is off while Correction is open", async () => {
    await startCamera();

    await pressButton("Take photo");

    await screen.findByRole("button", { name: "Continue" });
    expect(screen.queryByTestId("camera", { includeHiddenElements: true })).toBeNull();
  });

  it("turns the torch on", async () => {
    await startCamera();

    fireEvent.press(screen.getByRole("switch", { name: "Torch" }));

    expect(screen.getByTestId("camera")).toHaveProp("enableTorch", true);
  });

  it("reports a photo that was not taken", async () => {
    await startCamera();
    mockTakePicture.mockRejectedValue(new Error("capture session stopped"));

    await pressButton("Take photo");

    expect(screen.getByText("The photo wasn’t taken. Try again.")).toBeOnTheScreen();
  });

  it("is reported as unavailable when it fails to start", async () => {
    await startCamera();

    fireEvent(screen.getByTestId("camera"), "mountError");

    expect(screen.getByText("Camera unavailable")).toBeOnTheScreen();
  });
});

describe("start timeout", () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it("reports a camera that is not ready after 10 s as unavailable", async () => {
    renderCapture(buildPermission("granted"));
    await layOutStage();

    await act(() => jest.advanceTimersByTimeAsync(10_000));

    expect(screen.getByText("Camera unavailable")).toBeOnTheScreen();
  });

  it("does not stop a camera that is ready", async () => {
    await startCamera();

    await act(() => jest.advanceTimersByTimeAsync(10_000));

    expect(screen.getByTestId("camera")).toBeOnTheScreen();
  });
});

it("lists a photo in History when the user leaves during its import", async () => {
  const { photoPicker } = renderCapture(buildPermission("denied"));
  let finishReading;
  photoPicker.readPhoto = () => new Promise((resolve) => (finishReading = resolve));
  await pressButton("Choose Photo");
  await pressButton("Back");

  await act(async () => finishReading(Uint8Array.of(1)));

  expect(await screen.findByRole("button", { name: /^Resume/ })).toBeOnTheScreen();
});

it.each([
  ["This file is empty", new PhotoError("empty", "")],
  ["This photo is incomplete", new PhotoError("truncated", "")],
  ["This file isn’t a photo", new PhotoError("notAnImage", "")],
  ["This photo format isn’t supported", new PhotoError("unsupportedFormat", "")],
  ["This photo is too large", new PhotoError("tooLarge", "")],
  ["This photo can’t be read", new PhotoError("unreadable", "")],
  ["Storage full", new StorageFullError()],
  ["The photo wasn’t added", new Error("unexpected")],
])("explains a failed import with “%s”", async (expectedTitle, error) => {
  const { photoPicker } = renderCapture(buildPermission("denied"));
  jest.spyOn(photoPicker, "readPhoto").mockRejectedValue(error);

  await pressButton("Choose Photo");

  expect(screen.getByRole("heading", { name: expectedTitle })).toBeOnTheScreen();
});
