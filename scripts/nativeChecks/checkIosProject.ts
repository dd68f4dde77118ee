import { failUnless, findAll, listDifferences, listMissing } from "./failures";
import {
  ONNX_RUNTIME_PACKAGE,
  ONNX_RUNTIME_VERSION,
  REQUIRED_PACKAGES,
  TELEMETRY_LIBRARY_PATTERN,
} from "./libraryRequirements";
import type { CheckResult, IosProject } from "./types";

const RELEASE_PROMPT_KEYS = [
  "NSCameraUsageDescription",
  "NSRemindersUsageDescription",
  "NSRemindersFullAccessUsageDescription",
];
const DEBUG_PROMPT_KEY = "NSLocalNetworkUsageDescription";
/** expo-dev-client's build phase that removes `DEBUG_PROMPT_KEY` from a release. */
const DEBUG_PROMPT_REMOVAL_PHASE = "Strip Local Network Keys for Release";
const ORIENTATIONS = ["Portrait", "PortraitUpsideDown", "LandscapeLeft", "LandscapeRight"];

/** Returns the XML of the value that follows `key`, or "" when the key is absent. */
function getPlistValue(infoPlist: string, key: string): string {
  const pattern = new RegExp(`<key>${key}</key>\\s*(<\\w+/>|<(\\w+)>.*?</\\2>)`, "gs");
  return findAll(infoPlist, pattern).join();
}

function checkTabletSupport({ xcodeProject, infoPlist }: IosProject): string[] {
  const deviceFamilies = findAll(xcodeProject, /TARGETED_DEVICE_FAMILY = "?([\d,]+)/g);
  const orientations = findAll(
    getPlistValue(infoPlist, "UISupportedInterfaceOrientations~ipad"),
    /UIInterfaceOrientation(\w+)/g,
  );
  return [
    ...listDifferences(["1,2"], deviceFamilies).map((failure) => `device family ${failure}`),
    ...listMissing(ORIENTATIONS, orientations).map((failure) => `iPad orientation ${failure}`),
    ...failUnless(
      getPlistValue(infoPlist, "UIRequiresFullScreen") !== "<true/>",
      "UIRequiresFullScreen turns split view off",
    ),
  ];
}

function checkAppearance({ infoPlist }: IosProject): string[] {
  const style = getPlistValue(infoPlist, "UIUserInterfaceStyle");
  return failUnless(style.includes("Automatic"), `UIUserInterfaceStyle is ${style}`);
}

function checkPermissionPrompts({ infoPlist, xcodeProject }: IosProject): string[] {
  const isDebugPromptRemoved = xcodeProject.includes(DEBUG_PROMPT_REMOVAL_PHASE);
  const releaseKeys = findAll(infoPlist, /<key>(\w+UsageDescription)<\/key>/g).filter(
    (key) => !(key === DEBUG_PROMPT_KEY && isDebugPromptRemoved),
  );
  return listDifferences(RELEASE_PROMPT_KEYS, releaseKeys);
}

function checkChinesePrompts({ chineseInfoPlistStrings }: IosProject): string[] {
  const translatedKeys = findAll(chineseInfoPlistStrings, /^(\w+) = ".*\p{Script=Han}/gmu);
  return listMissing(RELEASE_PROMPT_KEYS, translatedKeys);
}

function checkBackup({ appDelegateSubscribers }: IosProject): string[] {
  return listMissing(["BackupExclusionSubscriber"], appDelegateSubscribers);
}

function checkTelemetryLibraries({ libraries }: IosProject): string[] {
  return libraries.flatMap(({ packageName, podspec }) =>
    findAll(podspec, /\.dependency[ (]["']([^"']+)/g)
      .filter((podName) => TELEMETRY_LIBRARY_PATTERN.test(podName))
      .map((podName) => `${packageName} links ${podName}`),
  );
}

function checkOnnxRuntime({ libraries }: IosProject): string[] {
  const library = libraries.find(({ packageName }) => packageName === ONNX_RUNTIME_PACKAGE);
  const versions = findAll(library?.podspec ?? "", /dependency "onnxruntime-c", "([^"]+)"/g);
  return listDifferences([ONNX_RUNTIME_VERSION], versions);
}

export function checkIosProject(project: IosProject): CheckResult[] {
  return [
    {
      name: "ios: ONNX Runtime, Skia and worklets are autolinked",
      failures: listMissing(REQUIRED_PACKAGES, project.reactNativePackages),
    },
    { name: "ios: ONNX Runtime is pinned", failures: checkOnnxRuntime(project) },
    { name: "ios: iPad and split view are supported", failures: checkTabletSupport(project) },
    { name: "ios: the appearance follows the system", failures: checkAppearance(project) },
    {
      name: "ios: the release asks only for the camera and reminders",
      failures: checkPermissionPrompts(project),
    },
    { name: "ios: permission prompts are translated", failures: checkChinesePrompts(project) },
    { name: "ios: the release has no ML Kit", failures: checkTelemetryLibraries(project) },
    { name: "ios: user data is excluded from backup", failures: checkBackup(project) },
  ];
}
