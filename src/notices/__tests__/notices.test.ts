import { readFileSync } from "node:fs";

import { dependencies } from "../../../package.json";
import { NOTICES } from "..";
import attributions from "../attributions.json";
import licenseParagraphs from "../licenseParagraphs.json";

const findNoticeOfPackage = (name) => NOTICES.find((notice) => notice.packages.includes(name));

it("covers every runtime dependency", () => {
  expect(Object.keys(dependencies).filter((name) => !findNoticeOfPackage(name))).toEqual([]);
});

it("states the licence that each runtime dependency declares", () => {
  const mismatchedNames = Object.keys(dependencies).filter((name) => {
    const { license } = JSON.parse(readFileSync(`node_modules/${name}/package.json`, "utf8"));
    return !license.includes(findNoticeOfPackage(name)?.license);
  });

  expect(mismatchedNames).toEqual([]);
});

it("has the text of every licence that an attribution names", () => {
  const licenseIds = new Set(attributions.map((attribution) => attribution.license));

  expect(licenseIds).toEqual(new Set(Object.keys(licenseParagraphs)));
});

it("ships the Apache licence with the PaddleOCR models", () => {
  const notice = NOTICES.find(({ name }) => name.includes("PaddleOCR"));

  expect(notice.text).toMatch(/PaddlePaddle Authors[^]+END OF TERMS AND CONDITIONS/);
});

it("lists each name once, in alphabetical order", () => {
  const names = NOTICES.map((notice) => notice.name.toLowerCase());

  expect(names).toEqual([...new Set(names)].sort());
});
