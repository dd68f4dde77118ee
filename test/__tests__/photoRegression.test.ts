/** Runs each fixture photo through the real import, correction, recognizer and layout analysis. */
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { convertPhoto } from "../../scripts/convert/convertPhoto";
import { createNodeImageProcessor } from "../../scripts/node/createNodeImageProcessor";
import { createNodeTextRecognizer } from "../../scripts/node/createNodeTextRecognizer";
import { REFERENCE_DATE } from "../support/analyzePlacedLines";

const PHOTO_DIRECTORY = path.join(__dirname, "../fixtures/photos");
const PHOTO_NAMES = readdirSync(PHOTO_DIRECTORY)
  .filter((fileName) => fileName.endsWith(".jpg"))
  .map((fileName) => path.basename(fileName, ".jpg"));

/** Character width and a space beside a Chinese character are not visible in a photo. */
function normalizeText(text) {
  return text?.normalize("NFKC").replace(/ (?=[\u3001-\u9fff])|(?<=[\u3001-\u9fff]) /g, "") ?? null;
}

function normalizeBoard(layout, { title, items }) {
  return {
    layout,
    title: normalizeText(title),
    items: items.map((item) => ({
      ...item,
      column: normalizeText(item.column),
      text: normalizeText(item.text),
    })),
  };
}

let services;

beforeAll(async () => {
  const imageProcessor = await createNodeImageProcessor();
  const textRecognizer = createNodeTextRecognizer(imageProcessor, { threadCount: 1 });
  services = { imageProcessor, textRecognizer };
});

it.each(PHOTO_NAMES)("rebuilds the board in %s.jpg", async (name) => {
  const bytes = new Uint8Array(readFileSync(path.join(PHOTO_DIRECTORY, `${name}.jpg`)));
  const expected = JSON.parse(readFileSync(path.join(PHOTO_DIRECTORY, `${name}.json`), "utf8"));

  const result = await convertPhoto(services, bytes, REFERENCE_DATE);

  expect(normalizeBoard(result.suggestedLayout, result)).toEqual(
    normalizeBoard(expected.kind, expected),
  );
});
