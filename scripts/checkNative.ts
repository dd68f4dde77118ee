/**
 * Generates the iOS and Android projects and exports their bundles in a temporary directory, then
 * checks what they show. It needs no platform SDK and no network.
 */
import { mkdtempSync, readdirSync, rmSync } from "node:fs";
import os from "node:os";
import path from "node:path";

import { NOTICES } from "../src/notices";
import { checkAndroidProject } from "./nativeChecks/checkAndroidProject";
import { checkBundle } from "./nativeChecks/checkBundle";
import { checkIosProject } from "./nativeChecks/checkIosProject";
import { exportBundles } from "./nativeChecks/exportBundles";
import { generateProjects } from "./nativeChecks/generateProjects";
import type { CheckResult } from "./nativeChecks/types";

const PROJECT_ROOT = path.join(__dirname, "..");
const MODEL_DIRECTORY = "assets/models";

function checkProjects(outputDirectory: string): CheckResult[] {
  const { android, ios } = generateProjects(PROJECT_ROOT, outputDirectory);
  return [...checkIosProject(ios), ...checkAndroidProject(android)];
}

function checkBundles(outputDirectory: string): CheckResult[] {
  const modelFileNames = readdirSync(path.join(PROJECT_ROOT, MODEL_DIRECTORY));
  const expectations = {
    modelPaths: modelFileNames.map((fileName) => `${MODEL_DIRECTORY}/${fileName}`),
    noticedPackages: NOTICES.flatMap((notice) => notice.packages),
  };
  const bundles = exportBundles(PROJECT_ROOT, outputDirectory);
  return bundles.flatMap((bundle) => checkBundle(bundle, expectations));
}

function reportResults(results: CheckResult[]): void {
  for (const { name, failures } of results) {
    console.log(`${failures.length === 0 ? "pass" : "FAIL"}  ${name}`);
    for (const failure of failures) {
      console.log(`        ${failure}`);
      process.exitCode = 1;
    }
  }
}

const temporaryDirectory = mkdtempSync(path.join(os.tmpdir(), "dryline-native-"));
try {
  console.log("Generating the iOS and Android projects");
  reportResults(checkProjects(path.join(temporaryDirectory, "projects")));
  console.log("Exporting the iOS and Android bundles, which takes minutes without Metro's cache");
  reportResults(checkBundles(path.join(temporaryDirectory, "bundles")));
} finally {
  rmSync(temporaryDirectory, { recursive: true, force: true });
}
