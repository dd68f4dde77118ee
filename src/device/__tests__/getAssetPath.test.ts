import { Asset } from "expo-asset";

import { getAssetPath } from "../getAssetPath";

jest.mock("expo-asset", () => ({ Asset: { fromModule: jest.fn() } }));

function mockLocalUri(localUri) {
  Asset.fromModule.mockReturnValue({ downloadAsync: async () => ({ localUri }) });
}

it("returns a decoded path without the scheme", async () => {
  mockLocalUri("file:///App%20Data/detector.onnx");

  expect(await getAssetPath(1)).toBe("/App Data/detector.onnx");
});

it("rejects when the asset has no local file", async () => {
  mockLocalUri(null);

  await expect(getAssetPath(1)).rejects.toThrow("moduleId 1");
});
