import { checkAndroidProject } from "../checkAndroidProject";

const declare = (name) => `<uses-permission android:name="android.permission.${name}"/>`;
const remove = (name) => declare(name).replace("/>", ' tools:node="remove"/>');

const EXCLUSIONS = ["root", "file", "database", "sharedpref", "external"]
  .map((domain) => `<exclude domain="${domain}" path="."/>`)
  .join("\n");
const CLOUD_RULES = `<cloud-backup>${EXCLUSIONS}</cloud-backup>`;
const ML_KIT_REQUEST = '<meta-data\n  android:name="com.google.mlkit.vision.DEPENDENCIES"';

const ONNX_RUNTIME = {
  packageName: "onnxruntime-react-native",
  manifest: "",
  buildGradle: 'extractLibs "com.microsoft.onnxruntime:onnxruntime-android:1.24.3@aar"',
};
const CAMERA = {
  packageName: "expo-camera",
  manifest: `${declare("CAMERA")} ${ML_KIT_REQUEST}/>`,
  buildGradle: '  add(barcodeDependencyConfiguration, "com.google.mlkit:barcode-scanning:17.3.0")',
};
const DEV_LAUNCHER = {
  packageName: "expo-dev-launcher",
  manifest: "",
  buildGradle: '  debugOnly "com.google.mlkit:barcode-scanning:17.3.0"',
};

const PROJECT = {
  mainManifest: `${declare("INTERNET")} ${declare("VIBRATE")}
    <application android:allowBackup="false" android:dataExtractionRules="@xml/data_extraction_rules">
    <activity android:screenOrientation="unspecified"/>`,
  releaseManifest: `${remove("INTERNET")} ${ML_KIT_REQUEST} tools:node="remove"/>`,
  dataExtractionRules: `${CLOUD_RULES}<device-transfer>${EXCLUSIONS}</device-transfer>`,
  gradleProperties: "expo.camera.barcode-scanner-enabled=false",
  packagesBuiltFromSource: ["expo-camera"],
  reactNativePackages: [
    "onnxruntime-react-native",
    "@shopify/react-native-skia",
    "react-native-worklets",
  ],
  libraries: [ONNX_RUNTIME, CAMERA, DEV_LAUNCHER],
};

function getFailures(changes) {
  return checkAndroidProject({ ...PROJECT, ...changes }).flatMap((result) => result.failures);
}

function getFailuresWithLibrary(library) {
  const emptyLibrary = { packageName: "new-library", manifest: "", buildGradle: "" };
  return getFailures({ libraries: [...PROJECT.libraries, { ...emptyLibrary, ...library }] });
}

it("passes a conforming project", () => {
  expect(getFailures({})).toEqual([]);
});

it("fails when the release keeps INTERNET", () => {
  expect(getFailures({ releaseManifest: "" })).toContain(
    "android.permission.INTERNET is not expected",
  );
});

it("fails when a library adds a permission", () => {
  expect(getFailuresWithLibrary({ manifest: declare("RECORD_AUDIO") })).toEqual([
    "android.permission.RECORD_AUDIO is not expected",
  ]);
});

it("fails when the camera is blocked", () => {
  expect(getFailures({ mainManifest: PROJECT.mainManifest + remove("CAMERA") })).toEqual([
    "android.permission.CAMERA is missing",
  ]);
});

it("fails when backup is allowed", () => {
  const mainManifest = PROJECT.mainManifest.replace('allowBackup="false"', 'allowBackup="true"');

  expect(getFailures({ mainManifest })).toEqual(["allowBackup is not false"]);
});

it("fails when device transfer includes the document directory", () => {
  expect(getFailures({ dataExtractionRules: CLOUD_RULES })).toContain(
    "device-transfer exclusion of domain file is missing",
  );
});

it("fails when the barcode scanner is on", () => {
  expect(getFailures({ gradleProperties: "" })).toEqual([
    expect.stringContaining("expo-camera links"),
  ]);
});

it("fails when expo-camera comes from its prebuilt archive", () => {
  expect(getFailures({ packagesBuiltFromSource: [] })).toEqual([
    expect.stringContaining("buildFromSource"),
  ]);
});

it("fails when the release asks Google Play services for ML Kit", () => {
  expect(getFailures({ releaseManifest: remove("INTERNET") })).toEqual([
    "the manifest requests com.google.mlkit.vision.DEPENDENCIES",
  ]);
});

it("fails when the development launcher is in the release", () => {
  const gradleProperties = `${PROJECT.gradleProperties}\nexpo.devlauncher.configureInRelease=true`;

  expect(getFailures({ gradleProperties })).toEqual([
    expect.stringContaining("expo-dev-launcher links"),
  ]);
});

it("fails when another library links Firebase", () => {
  const buildGradle = 'implementation "com.google.firebase:firebase-analytics"';

  expect(getFailuresWithLibrary({ buildGradle })).toEqual([`new-library links ${buildGradle}`]);
});

it("fails when ONNX Runtime is not pinned", () => {
  const buildGradle = ONNX_RUNTIME.buildGradle.replace("1.24.3", "latest.integration");

  expect(getFailures({ libraries: [{ ...ONNX_RUNTIME, buildGradle }, CAMERA] })).toContain(
    "latest.integration is not expected",
  );
});

it("fails when ONNX Runtime is not autolinked", () => {
  expect(getFailures({ reactNativePackages: PROJECT.reactNativePackages.slice(1) })).toEqual([
    "onnxruntime-react-native is missing",
  ]);
});

it("fails when the orientation is locked", () => {
  const mainManifest = PROJECT.mainManifest.replace("unspecified", "portrait");

  expect(getFailures({ mainManifest })).toEqual(["screenOrientation is portrait"]);
});
