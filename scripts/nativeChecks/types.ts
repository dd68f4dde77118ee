export type NativePlatform = "ios" | "android";

export const NATIVE_PLATFORMS: NativePlatform[] = ["ios", "android"];

/** What `expo export` produced for one platform. Paths are relative to the project root. */
export interface Bundle {
  platform: NativePlatform;
  sourcePaths: string[];
  assetPaths: string[];
}

export interface AndroidProject {
  mainManifest: string;
  releaseManifest: string;
  dataExtractionRules: string;
  gradleProperties: string;
  /** Packages that Gradle compiles, instead of taking their prebuilt archives. */
  packagesBuiltFromSource: string[];
  /** Packages that React Native's autolinking registers, as opposed to Expo's. */
  reactNativePackages: string[];
  libraries: AndroidLibrary[];
}

export interface AndroidLibrary {
  packageName: string;
  manifest: string;
  buildGradle: string;
}

export interface IosProject {
  infoPlist: string;
  chineseInfoPlistStrings: string;
  xcodeProject: string;
  appDelegateSubscribers: string[];
  reactNativePackages: string[];
  libraries: IosLibrary[];
}

export interface IosLibrary {
  packageName: string;
  podspec: string;
}

/** The text of the generated projects and of their autolinked libraries. A missing file is "". */
export interface NativeProjects {
  android: AndroidProject;
  ios: IosProject;
}

export interface CheckResult {
  name: string;
  /** Empty when the check passes. */
  failures: string[];
}
