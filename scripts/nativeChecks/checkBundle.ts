import path from "node:path";

import { failUnless, findAll, listMissing, listUnexpected } from "./failures";
import type { Bundle, CheckResult } from "./types";

const DEVELOPMENT_PATH_PATTERN =
  /^(dev|test|scripts)\/|^(app|src)\/(.*\/)?__tests__\/|^node_modules\/(canvaskit-wasm|onnxruntime-(node|web)|react-native-web|sql\.js)\//;

const FONT_FILE_NAMES = [
  "Inter_400Regular.ttf",
  "Inter_500Medium.ttf",
  "Inter_600SemiBold.ttf",
  "Inter_700Bold.ttf",
  "MaterialIcons.ttf",
];

export interface BundleExpectations {
  /** The files that `postinstall` wrote to assets/models, relative to the project root. */
  modelPaths: string[];
  /** The npm packages that the open-source notices cover. */
  noticedPackages: string[];
}

function checkModels(bundle: Bundle, modelPaths: string[]): string[] {
  return [
    ...failUnless(modelPaths.length > 0, "assets/models is empty; run npm ci"),
    ...listMissing(modelPaths, bundle.assetPaths),
  ];
}

function checkDevelopmentFiles(bundle: Bundle): string[] {
  return [...bundle.sourcePaths, ...bundle.assetPaths]
    .filter((filePath) => DEVELOPMENT_PATH_PATTERN.test(filePath))
    .map((filePath) => `${filePath} is bundled`);
}

function checkFonts(bundle: Bundle): string[] {
  const fontPaths = bundle.assetPaths.filter((assetPath) => /\.[ot]tf$/.test(assetPath));
  return listUnexpected(
    FONT_FILE_NAMES,
    fontPaths.map((fontPath) => path.basename(fontPath)),
  );
}

function checkNotices(bundle: Bundle, noticedPackages: string[]): string[] {
  const packageNames = findAll(
    bundle.sourcePaths.join("\n"),
    /^.*node_modules\/((?:@[^/]+\/)?[^/]+)\//gm,
  );
  return listMissing([...new Set(packageNames)], noticedPackages);
}

export function checkBundle(bundle: Bundle, expectations: BundleExpectations): CheckResult[] {
  return [
    {
      name: `${bundle.platform}: every model is bundled`,
      failures: checkModels(bundle, expectations.modelPaths),
    },
    {
      name: `${bundle.platform}: nothing from dev/, test/ or the preview is bundled`,
      failures: checkDevelopmentFiles(bundle),
    },
    { name: `${bundle.platform}: no unused font is bundled`, failures: checkFonts(bundle) },
    {
      name: `${bundle.platform}: every bundled package has a notice`,
      failures: checkNotices(bundle, expectations.noticedPackages),
    },
  ];
}
