import { mkdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";

import { createNodeImageProcessor } from "../node/createNodeImageProcessor";
import { createNodeTextRecognizer } from "../node/createNodeTextRecognizer";
import { convertPhoto } from "./convertPhoto";
import { parseOptions, type ConversionOptions } from "./parseOptions";

const USAGE =
  "Usage: npm run convert:photos -- --output-directory DIRECTORY [--thread-count N] PHOTO...";

const EXIT_SUCCESS = 0;
const EXIT_FAILURE = 1;
const EXIT_USAGE = 2;

type ReportError = (line: string) => void;

function getErrorLine(error: unknown): string {
  return String((error as Error).message ?? error).split("\n")[0];
}

async function convertPhotos(options: ConversionOptions, reportError: ReportError) {
  await mkdir(options.outputDirectory, { recursive: true });
  const imageProcessor = await createNodeImageProcessor();
  const textRecognizer = createNodeTextRecognizer(imageProcessor, options);
  await textRecognizer.loadModels();

  const photoPathsByResultPath = new Map<string, string>();
  let exitStatus = EXIT_SUCCESS;
  for (const photoPath of options.photoPaths) {
    try {
      const resultPath = path.join(options.outputDirectory, `${path.parse(photoPath).name}.json`);
      const earlierPhotoPath = photoPathsByResultPath.get(resultPath) ?? photoPath;
      if (earlierPhotoPath !== photoPath) {
        throw new Error(`${resultPath} already holds the result of ${earlierPhotoPath}`);
      }
      const bytes = await readFile(photoPath);
      const result = await convertPhoto({ imageProcessor, textRecognizer }, bytes, new Date());
      await writeFile(resultPath, `${JSON.stringify(result, null, 2)}\n`);
      photoPathsByResultPath.set(resultPath, photoPath);
    } catch (error) {
      reportError(`${photoPath}: ${getErrorLine(error)}`);
      exitStatus = EXIT_FAILURE;
    }
  }
  return exitStatus;
}

/** Runs `convert:photos` and resolves to its exit status. */
export async function runConversion(
  cliArguments: string[],
  reportError: ReportError,
): Promise<number> {
  let options: ConversionOptions;
  try {
    options = parseOptions(cliArguments);
  } catch (error) {
    reportError(getErrorLine(error));
    reportError(USAGE);
    return EXIT_USAGE;
  }
  try {
    return await convertPhotos(options, reportError);
  } catch (error) {
    reportError(getErrorLine(error));
    return EXIT_FAILURE;
  }
}
