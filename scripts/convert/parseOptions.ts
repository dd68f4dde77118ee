import { parseArgs } from "node:util";

export interface ConversionOptions {
  outputDirectory: string;
  threadCount: number | undefined;
  photoPaths: string[];
}

function parseThreadCount(text: string): number {
  if (!/^[1-9]\d{0,2}$/.test(text)) {
    throw new Error(`--thread-count must be an integer from 1 to 999; received ${text}`);
  }
  return Number(text);
}

export function parseOptions(cliArguments: string[]): ConversionOptions {
  const { values, positionals } = parseArgs({
    args: cliArguments,
    options: { "output-directory": { type: "string" }, "thread-count": { type: "string" } },
    allowPositionals: true,
  });
  const { "output-directory": outputDirectory, "thread-count": threadCountText } = values;
  if (!outputDirectory) {
    throw new Error("--output-directory is required");
  }
  if (positionals.length === 0) {
    throw new Error("at least one PHOTO is required");
  }
  const threadCount = threadCountText === undefined ? undefined : parseThreadCount(threadCountText);
  return { outputDirectory, threadCount, photoPaths: positionals };
}
