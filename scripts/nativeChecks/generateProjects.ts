import { cpSync, existsSync, readFileSync, symlinkSync } from "node:fs";
import path from "node:path";

import { runExpo } from "./runExpo";
import type { AndroidProject, IosProject, NativeProjects } from "./types";

/** Everything that prebuild and autolinking read, apart from node_modules. */
const PREBUILD_INPUTS = [
  "app.json",
  "package.json",
  "react-native.config.js",
  "assets/images",
  "assets/locales",
  "modules",
  "plugins",
];

interface ReactNativeLinks<Platforms> {
  dependencies: Record<string, { name: string; platforms: Platforms }>;
}

interface ExpoLinks<Module> {
  modules: ({ packageName: string } & Module)[];
  configuration?: { buildFromSource?: string[] };
}

interface AppleModule {
  pods: { podName: string; podspecDir: string }[];
  appDelegateSubscribers: string[];
}

function readText(...pathSegments: string[]): string {
  const filePath = path.join(...pathSegments);
  return existsSync(filePath) ? readFileSync(filePath, "utf8") : "";
}

function resolveLinks<Links>(directory: string, command: string, platform: string): Links {
  const output = runExpo("autolinking", [command, "--json", "--platform", platform], directory);
  return JSON.parse(output) as Links;
}

function readAndroidProject(directory: string): AndroidProject {
  type ReactNativePlatforms = { android: { sourceDir: string } };
  type AndroidModule = { projects: { sourceDir: string }[] };
  const { dependencies } = resolveLinks<ReactNativeLinks<ReactNativePlatforms>>(
    directory,
    "react-native-config",
    "android",
  );
  const expoLinks = resolveLinks<ExpoLinks<AndroidModule>>(directory, "resolve", "android");

  const readLibrary = (packageName: string, sourceDirectory: string) => ({
    packageName,
    manifest: readText(sourceDirectory, "src/main/AndroidManifest.xml"),
    buildGradle:
      readText(sourceDirectory, "build.gradle") + readText(sourceDirectory, "build.gradle.kts"),
  });

  return {
    mainManifest: readText(directory, "android/app/src/main/AndroidManifest.xml"),
    releaseManifest: readText(directory, "android/app/src/release/AndroidManifest.xml"),
    dataExtractionRules: readText(
      directory,
      "android/app/src/main/res/xml/data_extraction_rules.xml",
    ),
    gradleProperties: readText(directory, "android/gradle.properties"),
    packagesBuiltFromSource: expoLinks.configuration?.buildFromSource ?? [],
    reactNativePackages: Object.keys(dependencies),
    libraries: [
      ...Object.values(dependencies).map(({ name, platforms }) =>
        readLibrary(name, platforms.android.sourceDir),
      ),
      ...expoLinks.modules.flatMap(({ packageName, projects }) =>
        projects.map(({ sourceDir }) => readLibrary(packageName, sourceDir)),
      ),
    ],
  };
}

function readIosProject(directory: string): IosProject {
  type ReactNativePlatforms = { ios: { podspecPath: string } };
  const { dependencies } = resolveLinks<ReactNativeLinks<ReactNativePlatforms>>(
    directory,
    "react-native-config",
    "ios",
  );
  const { modules } = resolveLinks<ExpoLinks<AppleModule>>(directory, "resolve", "apple");

  return {
    infoPlist: readText(directory, "ios/Dryline/Info.plist"),
    chineseInfoPlistStrings: readText(
      directory,
      "ios/Dryline/Supporting/zh-Hans.lproj/InfoPlist.strings",
    ),
    xcodeProject: readText(directory, "ios/Dryline.xcodeproj/project.pbxproj"),
    appDelegateSubscribers: modules.flatMap((module) => module.appDelegateSubscribers),
    reactNativePackages: Object.keys(dependencies),
    libraries: [
      ...Object.values(dependencies).map(({ name, platforms }) => ({
        packageName: name,
        podspec: readText(platforms.ios.podspecPath),
      })),
      ...modules.flatMap(({ packageName, pods }) =>
        pods.map((pod) => ({
          packageName,
          podspec: readText(pod.podspecDir, `${pod.podName}.podspec`),
        })),
      ),
    ],
  };
}

/** Runs prebuild on a copy of the project in `outputDirectory`, which leaves the checkout as it is. */
export function generateProjects(projectRoot: string, outputDirectory: string): NativeProjects {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(projectRoot, input), path.join(outputDirectory, input), { recursive: true });
  }
  symlinkSync(
    path.join(projectRoot, "node_modules"),
    path.join(outputDirectory, "node_modules"),
    "junction",
  );
  runExpo("cli", ["prebuild", "--no-install"], outputDirectory);
  return { android: readAndroidProject(outputDirectory), ios: readIosProject(outputDirectory) };
}
