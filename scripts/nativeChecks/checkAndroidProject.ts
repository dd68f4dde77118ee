import { failUnless, findAll, listDifferences, listMissing } from "./failures";
import {
  ONNX_RUNTIME_PACKAGE,
  ONNX_RUNTIME_VERSION,
  REQUIRED_PACKAGES,
  TELEMETRY_LIBRARY_PATTERN,
} from "./libraryRequirements";
import type { AndroidProject, CheckResult } from "./types";

const RELEASE_PERMISSIONS = ["android.permission.CAMERA", "android.permission.VIBRATE"];
const STORAGE_DOMAINS = ["root", "file", "database", "sharedpref", "external"];

/** Returns the names of the `tagName` elements that Gradle's manifest merge keeps in a release. */
function getMergedElementNames(project: AndroidProject, tagName: string): string[] {
  const manifests = [
    project.releaseManifest,
    project.mainManifest,
    ...project.libraries.map((library) => library.manifest),
  ];
  const elements = findAll(manifests.join("\n"), new RegExp(`(<${tagName}\\b[^>]*>)`, "g"));
  const getNames = (source: string[]) => findAll(source.join(), /android:name="([^"]+)"/g);

  const removedNames = getNames(elements.filter((tag) => tag.includes('tools:node="remove"')));
  return getNames(elements).filter((name) => !removedNames.includes(name));
}

function checkPermissions(project: AndroidProject): string[] {
  return listDifferences(RELEASE_PERMISSIONS, getMergedElementNames(project, "uses-permission"));
}

function checkExtractionRules(rules: string, sectionName: string): string[] {
  const section = findAll(rules, new RegExp(`<${sectionName}>(.*)</${sectionName}>`, "gs")).join();
  const excludedDomains = findAll(section, /<exclude domain="(\w+)" path="\."/g);
  return listMissing(STORAGE_DOMAINS, excludedDomains).map(
    (failure) => `${sectionName} exclusion of domain ${failure}`,
  );
}

function checkBackup({ mainManifest, dataExtractionRules }: AndroidProject): string[] {
  return [
    ...failUnless(mainManifest.includes('android:allowBackup="false"'), "allowBackup is not false"),
    ...failUnless(
      mainManifest.includes('android:dataExtractionRules="@xml/data_extraction_rules"'),
      "the manifest does not reference data_extraction_rules",
    ),
    ...checkExtractionRules(dataExtractionRules, "cloud-backup"),
    ...checkExtractionRules(dataExtractionRules, "device-transfer"),
  ];
}

/** Returns the starts of the Gradle dependency lines that a release of this project leaves out. */
function getInactiveLinePrefixes({ gradleProperties }: AndroidProject): string[] {
  const isScannerOff = /^expo\.camera\.barcode-scanner-enabled=false$/m.test(gradleProperties);
  const isLauncherInRelease = /^expo\.devlauncher\.configureInRelease=true$/m.test(
    gradleProperties,
  );
  return [
    "//",
    ...(isScannerOff ? ["add(barcodeDependencyConfiguration,"] : []),
    ...(isLauncherInRelease ? [] : ["debugOnly"]),
  ];
}

function checkTelemetryLibraries(project: AndroidProject): string[] {
  const inactivePrefixes = getInactiveLinePrefixes(project);
  const linkedDependencies = project.libraries.flatMap(({ packageName, buildGradle }) =>
    buildGradle
      .split("\n")
      .map((line) => line.trim())
      .filter((line) => TELEMETRY_LIBRARY_PATTERN.test(line))
      .filter((line) => !inactivePrefixes.some((prefix) => line.startsWith(prefix)))
      .map((line) => `${packageName} links ${line}`),
  );
  const downloadRequests = getMergedElementNames(project, "meta-data")
    .filter((name) => TELEMETRY_LIBRARY_PATTERN.test(name))
    .map((name) => `the manifest requests ${name}`);
  return [
    ...linkedDependencies,
    ...downloadRequests,
    ...failUnless(
      project.packagesBuiltFromSource.includes("expo-camera"),
      "expo-camera is not in buildFromSource, and its prebuilt archive depends on ML Kit",
    ),
  ];
}

function checkOnnxRuntime({ libraries }: AndroidProject): string[] {
  const library = libraries.find(({ packageName }) => packageName === ONNX_RUNTIME_PACKAGE);
  const buildGradle = library?.buildGradle ?? "";
  const versions = findAll(buildGradle, /:onnxruntime-android(?:-qnn)?:([^@"]+)/g);
  return [
    ...listDifferences([ONNX_RUNTIME_VERSION], versions),
    ...failUnless(!buildGradle.includes("VersionNumber"), "Gradle 9 has no VersionNumber class"),
  ];
}

function checkWindowSupport({ mainManifest }: AndroidProject): string[] {
  const [orientation = "unspecified"] = findAll(mainManifest, /screenOrientation="(\w+)"/g);
  return failUnless(orientation === "unspecified", `screenOrientation is ${orientation}`);
}

export function checkAndroidProject(project: AndroidProject): CheckResult[] {
  return [
    {
      name: "android: ONNX Runtime, Skia and worklets are autolinked",
      failures: listMissing(REQUIRED_PACKAGES, project.reactNativePackages),
    },
    { name: "android: ONNX Runtime is pinned", failures: checkOnnxRuntime(project) },
    { name: "android: every orientation is allowed", failures: checkWindowSupport(project) },
    {
      name: "android: the release has only CAMERA and VIBRATE, so no INTERNET",
      failures: checkPermissions(project),
    },
    { name: "android: the release has no ML Kit", failures: checkTelemetryLibraries(project) },
    { name: "android: backup and device transfer are off", failures: checkBackup(project) },
  ];
}
