import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import {
  failNextWrite,
  listFilePaths,
  resetFileSystem,
} from "../../../test/support/deviceFileSystem";
import { StorageFullError } from "../../types";
import { shareSheet } from "../shareSheet";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const ANCHOR = { x: 700, y: 520, width: 120, height: 48 };

function shareFile(fileName, text = "# Plan") {
  return shareSheet.shareFile({ fileName, mimeType: "text/markdown", text }, ANCHOR);
}

function getSharedUri() {
  return shareAsync.mock.lastCall[0];
}

beforeEach(() => {
  resetFileSystem();
  shareAsync.mockClear();
});
afterEach(() => jest.restoreAllMocks());

it("shares a file that holds the text as UTF-8", async () => {
  await shareFile("Plan.md", "- [ ] Buy 纸张");

  expect(await new File(getSharedUri()).text()).toBe("- [ ] Buy 纸张");
});

it("passes the MIME type and the iPad anchor", async () => {
  await shareFile("Plan.md");

  expect(shareAsync.mock.lastCall[1]).toEqual({ mimeType: "text/markdown", anchor: ANCHOR });
});

it.each(["设计 Review.md", "100% #1.md", "[Q1] a^b {c}.md"])("keeps the name %s", async (name) => {
  await shareFile(name);

  expect(new File(getSharedUri()).name).toBe(name);
});

it("escapes the characters that java.net.URI rejects", async () => {
  await shareFile("[Q1] a^b {c}.md");

  expect(getSharedUri()).not.toMatch(/[[\]^{} ]/);
});

it("keeps only the latest export in the cache", async () => {
  await shareFile("First.md");
  await shareFile("Second.md");

  expect(listFilePaths(Paths.cache)).toEqual(["Exports/Second.md"]);
});

it("does not open the sheet when the disk is full", async () => {
  failNextWrite("ENOSPC");

  await expect(shareFile("Plan.md")).rejects.toThrow(StorageFullError);
  expect(shareAsync).not.toHaveBeenCalled();
});
