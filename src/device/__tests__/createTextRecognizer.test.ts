import { NativeModules } from "react-native";

import { createTextRecognizer } from "../createTextRecognizer";

jest.mock("../../../assets/models/detector.onnx", () => 1);
jest.mock("../../../assets/models/recognizer.onnx", () => 2);

beforeEach(() => {
  NativeModules.Onnxruntime = { install: jest.fn(() => false) };
});

it("leaves the native module alone until the models are needed", () => {
  createTextRecognizer({});

  expect(NativeModules.Onnxruntime.install).not.toHaveBeenCalled();
});

it("rejects when the native binding cannot be installed", async () => {
  await expect(createTextRecognizer({}).loadModels()).rejects.toThrow("did not install OrtApi");
});
