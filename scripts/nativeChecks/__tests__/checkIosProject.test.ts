import { checkIosProject } from "../checkIosProject";

const PROMPT_KEYS = [
  "NSCameraUsageDescription",
  "NSRemindersUsageDescription",
  "NSRemindersFullAccessUsageDescription",
];
const declarePrompt = (key) => `<key>${key}</key>\n<string>Reason</string>`;

const PROJECT = {
  infoPlist: `${[...PROMPT_KEYS, "NSLocalNetworkUsageDescription"].map(declarePrompt).join("\n")}
    <key>UIRequiresFullScreen</key> <false/>
    <key>UISupportedInterfaceOrientations~ipad</key>
    <array>
      <string>UIInterfaceOrientationPortrait</string>
      <string>UIInterfaceOrientationPortraitUpsideDown</string>
      <string>UIInterfaceOrientationLandscapeLeft</string>
      <string>UIInterfaceOrientationLandscapeRight</string>
    </array>
    <key>UIUserInterfaceStyle</key> <string>Automatic</string>`,
  chineseInfoPlistStrings: PROMPT_KEYS.map((key) => `${key} = "Dryline 需要权限";`).join("\n"),
  xcodeProject: 'TARGETED_DEVICE_FAMILY = "1,2"; /* Strip Local Network Keys for Release */',
  appDelegateSubscribers: ["BackupExclusionSubscriber"],
  reactNativePackages: [
    "onnxruntime-react-native",
    "react-native-worklets",
    "@shopify/react-native-skia",
  ],
  libraries: [
    { packageName: "onnxruntime-react-native", podspec: 'dependency "onnxruntime-c", "1.24.3"' },
  ],
};

function getFailures(changes) {
  return checkIosProject({ ...PROJECT, ...changes }).flatMap((result) => result.failures);
}

function getFailuresAfterEdit(fileKey, searchText, replacementText) {
  return getFailures({ [fileKey]: PROJECT[fileKey].replace(searchText, replacementText) });
}

it("passes a conforming project", () => {
  expect(getFailures({})).toEqual([]);
});

it("fails when tablet support is off", () => {
  expect(getFailuresAfterEdit("xcodeProject", '"1,2"', "1")).toContain(
    "device family 1,2 is missing",
  );
});

it("fails when split view is off", () => {
  expect(getFailuresAfterEdit("infoPlist", "<false/>", "<true/>")).toEqual([
    "UIRequiresFullScreen turns split view off",
  ]);
});

it("fails when an iPad orientation is missing", () => {
  expect(getFailuresAfterEdit("infoPlist", "UIInterfaceOrientationLandscapeLeft", "")).toEqual([
    "iPad orientation LandscapeLeft is missing",
  ]);
});

it("fails when the appearance is fixed", () => {
  expect(getFailuresAfterEdit("infoPlist", "Automatic", "Light")).toEqual([
    expect.stringContaining("Light"),
  ]);
});

it("fails on an unused permission", () => {
  const infoPlist = PROJECT.infoPlist + declarePrompt("NSMicrophoneUsageDescription");

  expect(getFailures({ infoPlist })).toEqual(["NSMicrophoneUsageDescription is not expected"]);
});

it("fails when the release keeps the local network prompt", () => {
  expect(getFailuresAfterEdit("xcodeProject", "Strip", "")).toEqual([
    "NSLocalNetworkUsageDescription is not expected",
  ]);
});

it("fails when a prompt is not in Chinese", () => {
  expect(getFailuresAfterEdit("chineseInfoPlistStrings", "需要权限", "needs access")).toEqual([
    "NSCameraUsageDescription is missing",
  ]);
});

it("fails when the backup exclusion is not linked", () => {
  expect(getFailures({ appDelegateSubscribers: [] })).toEqual([
    "BackupExclusionSubscriber is missing",
  ]);
});

it("fails when Skia is not autolinked", () => {
  expect(getFailures({ reactNativePackages: PROJECT.reactNativePackages.slice(0, 2) })).toEqual([
    "@shopify/react-native-skia is missing",
  ]);
});

it("fails when the ONNX Runtime pod has no version", () => {
  const library = { ...PROJECT.libraries[0], podspec: 'dependency "onnxruntime-c"' };

  expect(getFailures({ libraries: [library] })).toEqual(["1.24.3 is missing"]);
});

it("fails when a pod depends on ML Kit", () => {
  const library = { packageName: "scanner", podspec: "s.dependency 'GoogleMLKit/Vision'" };

  expect(getFailures({ libraries: [...PROJECT.libraries, library] })).toEqual([
    "scanner links GoogleMLKit/Vision",
  ]);
});
