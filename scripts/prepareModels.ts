/** Writes the recognition models to assets/models/ and ONNX Runtime's browser files to dev/. */
import { copyFileSync, mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";

import { buildDetector } from "./models/buildDetector";
import { buildRecognizer } from "./models/buildRecognizer";
import { readSourceFile, SOURCE_FILES } from "./models/readSourceFile";

const ROOT_DIRECTORY = path.resolve(__dirname, "..");
const BROWSER_RUNTIME_FILE_NAMES = ["ort.wasm.bundle.min.mjs", "ort-wasm-simd-threaded.wasm"];

function writeModels(): void {
  const dictionary = readSourceFile(SOURCE_FILES.dictionary).toString("utf8");
  const detector = buildDetector(readSourceFile(SOURCE_FILES.detector));
  const recognizer = buildRecognizer(readSourceFile(SOURCE_FILES.recognizer), dictionary);
  const outputDirectory = path.join(ROOT_DIRECTORY, "assets/models");
  mkdirSync(outputDirectory, { recursive: true });
  writeFileSync(path.join(outputDirectory, "detector.onnx"), detector);
  writeFileSync(path.join(outputDirectory, "recognizer.onnx"), recognizer);
}

/** Metro cannot bundle onnxruntime-web, so the preview serves it as static files. */
function copyBrowserRuntime(): void {
  const sourceDirectory = path.join(ROOT_DIRECTORY, "node_modules/onnxruntime-web/dist");
  const outputDirectory = path.join(ROOT_DIRECTORY, "dev/public/onnxruntime");
  mkdirSync(outputDirectory, { recursive: true });
  for (const fileName of BROWSER_RUNTIME_FILE_NAMES) {
    copyFileSync(path.join(sourceDirectory, fileName), path.join(outputDirectory, fileName));
  }
}

writeModels();
copyBrowserRuntime();
