import * as fc from "fast-check";

import { buildDocument } from "../../../test/support/buildRecords";
import { createExportFile, getExportFileName } from "../exportFile";

describe("getExportFileName", () => {
  it.each([
    ["keeps Chinese characters", "设计 Review", "设计 Review.md"],
    ["drops path characters", "../../Q1/Q2\\plan", "Q1 Q2 plan.md"],
    ["drops reserved characters", 'Plan: "what?" <a|b>*', "Plan what a b.md"],
    ["drops control characters", "Plan\u0000\nB\u202e", "Plan B.md"],
    ["does not name a hidden file", ".plan", "plan.md"],
    ["drops trailing dots", "Next steps...", "Next steps.md"],
    ["avoids a Windows device name", "Aux", "_Aux.md"],
    ["falls back to the app name when nothing is left", "???", "Dryline.md"],
    ["truncates between code points", "😀".repeat(120), `${"😀".repeat(50)}.md`],
  ])("%s", (_name, title, expected) => {
    expect(getExportFileName(title, "markdown")).toBe(expected);
  });

  it("returns one visible path segment for any title", () => {
    const property = fc.property(fc.string({ unit: "binary-ascii" }), (title) => {
      expect(getExportFileName(title, "text")).toMatch(/^[^./\\\s][^/\\\0]*\.txt$/);
    });

    fc.assert(property, { seed: 20270110 });
  });

  it("stays within the file system's 255 bytes", () => {
    const fileName = getExportFileName("纸".repeat(120), "text");

    expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
  });
});

describe("createExportFile", () => {
  it.each([
    ["markdown", { fileName: "Plan.md", mimeType: "text/markdown", text: "# Plan\n" }],
    ["text", { fileName: "Plan.txt", mimeType: "text/plain", text: "Plan\n" }],
  ])("describes a %s file", (format, expected) => {
    expect(createExportFile(buildDocument("Plan"), format)).toEqual(expected);
  });
});
