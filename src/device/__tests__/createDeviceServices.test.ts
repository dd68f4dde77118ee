import { openDatabaseAsync } from "expo-sqlite";
import { Platform } from "react-native";
import * as worklets from "react-native-worklets";

import { createDeviceServices } from "../createDeviceServices";

jest.mock("../../../assets/models/detector.onnx", () => 1);
jest.mock("../../../assets/models/recognizer.onnx", () => 2);
jest.mock("@shopify/react-native-skia", () => ({ Skia: {} }));
jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));
jest.mock("onnxruntime-react-native", () => {
  throw new Error("the native binding of ONNX Runtime is missing");
});

it("offers reminders only on iOS", () => {
  const hasReminders = createDeviceServices().reminderStore !== null;

  expect(hasReminders).toBe(Platform.OS === "ios");
});

it("launches without the native binding of ONNX Runtime", () => {
  expect(createDeviceServices).not.toThrow();
});

it("leaves opening the database to the start-up screen, which can show an error", () => {
  createDeviceServices();

  expect(openDatabaseAsync).not.toHaveBeenCalled();
});

it("starts no image thread at launch", () => {
  const createWorkletRuntime = jest.spyOn(worklets, "createWorkletRuntime");

  createDeviceServices();

  expect(createWorkletRuntime).not.toHaveBeenCalled();
});
