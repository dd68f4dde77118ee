import { checkBundle } from "../checkBundle";

const EXPECTATIONS = {
  modelPaths: ["assets/models/detector.onnx"],
  noticedPackages: ["expo", "@babel/runtime"],
};

function getFailures({ sourcePaths = [], assetPaths = [], ...expectations }) {
  const bundle = {
    platform: "ios",
    sourcePaths: ["index.ts", "node_modules/@babel/runtime/helpers/extends.js", ...sourcePaths],
    assetPaths: ["assets/models/detector.onnx", "fonts/MaterialIcons.ttf", ...assetPaths],
  };
  return checkBundle(bundle, { ...EXPECTATIONS, ...expectations }).flatMap(
    (result) => result.failures,
  );
}

it("passes a conforming bundle", () => {
  expect(getFailures({})).toEqual([]);
});

it("fails when a model is not bundled", () => {
  expect(getFailures({ modelPaths: ["assets/models/recognizer.onnx"] })).toEqual([
    "assets/models/recognizer.onnx is missing",
  ]);
});

it("fails when no model was prepared", () => {
  expect(getFailures({ modelPaths: [] })).toEqual([expect.stringContaining("is empty")]);
});

it.each(["dev/scenarios.ts", "test/fakes/createFakeServices.ts", "src/board/__tests__/a.test.ts"])(
  "fails when %s is bundled",
  (sourcePath) => {
    expect(getFailures({ sourcePaths: [sourcePath] })).toEqual([`${sourcePath} is bundled`]);
  },
);

it("fails when a sample photo is bundled", () => {
  expect(getFailures({ assetPaths: ["test/fixtures/photos/acceptance.jpg"] })).toHaveLength(1);
});

it("accepts a directory named dev inside a library", () => {
  expect(getFailures({ sourcePaths: ["node_modules/expo/dev/index.js"] })).toEqual([]);
});

it("fails when an unused font is bundled", () => {
  expect(getFailures({ assetPaths: ["fonts/Inter_100Thin.ttf"] })).toEqual([
    "Inter_100Thin.ttf is not expected",
  ]);
});

it("fails when a nested package has no notice", () => {
  expect(getFailures({ sourcePaths: ["node_modules/expo/node_modules/ms/index.js"] })).toEqual([
    "ms is missing",
  ]);
});
