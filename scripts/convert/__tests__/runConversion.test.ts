import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import os from "node:os";
import path from "node:path";

import { encodeImage, WHITE } from "../../../test/support/testImages";
import { runConversion } from "../runConversion";

const ACCEPTANCE_PHOTO = path.resolve(__dirname, "../../../test/fixtures/photos/acceptance.jpg");

let rootDirectory;

beforeAll(() => {
  rootDirectory = mkdtempSync(path.join(os.tmpdir(), "dryline-convert-"));
});

afterAll(() => rmSync(rootDirectory, { recursive: true }));

function writeInput(fileName, content) {
  const filePath = path.join(rootDirectory, fileName);
  writeFileSync(filePath, content);
  return filePath;
}

async function writeBlankPhoto(fileName) {
  return writeInput(fileName, await encodeImage({ width: 64, height: 64 }, () => WHITE));
}

async function convertPhotos(...photoPaths) {
  const outputDirectory = path.join(mkdtempSync(path.join(rootDirectory, "run-")), "results");
  const errorLines = [];
  const cliArguments = [
    "--output-directory",
    outputDirectory,
    "--thread-count",
    "1",
    ...photoPaths,
  ];
  const exitStatus = await runConversion(cliArguments, (line) => errorLines.push(line));
  return { exitStatus, errorLines, outputDirectory };
}

describe("a whiteboard photo", () => {
  let run;
  let result;

  beforeAll(async () => {
    run = await convertPhotos(ACCEPTANCE_PHOTO);
    result = JSON.parse(readFileSync(path.join(run.outputDirectory, "acceptance.json"), "utf8"));
  });

  it("exits with status 0", () => {
    expect(run).toMatchObject({ exitStatus: 0, errorLines: [] });
  });

  it("gives the included lines and the parsed items", () => {
    expect(result).toMatchObject({
      lines: ["Buy 纸张 @Lin 2025-03-04"],
      suggestedLayout: "checklist",
      title: null,
      items: [
        { column: null, text: "Buy 纸张", checked: false, owner: "Lin", dueDate: "2025-03-04" },
      ],
    });
  });

  it("gives the time of each step", () => {
    expect(Object.keys(result.timingsMs)).toEqual([
      "imageImport",
      "cornerDetection",
      "correction",
      "recognition",
      "layoutAnalysis",
      "total",
    ]);
  });
});

it("reports a bad photo in one line and converts the others", async () => {
  const emptyPath = writeInput("empty.jpg", "");

  const run = await convertPhotos(emptyPath, await writeBlankPhoto("blank.png"));

  expect(run).toMatchObject({ exitStatus: 1, errorLines: [`${emptyPath}: file is empty`] });
  expect(readdirSync(run.outputDirectory)).toEqual(["blank.json"]);
});

it("refuses to overwrite the result of another photo with the same name", async () => {
  const run = await convertPhotos(await writeBlankPhoto("a.png"), await writeBlankPhoto("a.jpg"));

  expect(run.errorLines).toEqual([expect.stringMatching(/a\.jpg: .* already holds the result/)]);
});

it.each([
  [["a.jpg"], "--output-directory is required"],
  [["--output-directory", "out"], "at least one PHOTO is required"],
  [["--output-directory", "out", "--thread-count", "0", "a.jpg"], "received 0"],
])("prints the usage for the arguments %j", async (cliArguments, expectedMessage) => {
  const errorLines = [];

  const exitStatus = await runConversion(cliArguments, (line) => errorLines.push(line));

  expect(exitStatus).toBe(2);
  expect(errorLines).toEqual([
    expect.stringContaining(expectedMessage),
    expect.stringMatching(/^Usage/),
  ]);
});
