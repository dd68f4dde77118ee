import { parseItemLine } from "../../../src/board/parseItemLine";
import { FULL_FRAME } from "../../../src/imaging/quadrilateral";
import { buildCapture, buildDocument } from "../../support/buildRecords";
import { buildWordTokens, getTokenIds } from "../../support/buildWordTokens";
import { getButton, openApp, storeBoards } from "./app";
import { getItem } from "./editor";

const CAPTURE = buildCapture("capture", { corners: FULL_FRAME, width: 1600, height: 1000 });

/** Runs in the page: draws the tokens as the capture's image, and stores them with their boxes. */
async function storeCapture({ capture, tokens }) {
  const { width, height } = capture;
  const fontSize = 36;
  const context = new OffscreenCanvas(width, height).getContext("2d");
  context.fillStyle = "#FCFCFA";
  context.fillRect(0, 0, width, height);
  context.fillStyle = "#26324A";
  context.font = `${fontSize}px sans-serif`;
  context.textBaseline = "top";

  let x = 0;
  const drawnTokens = tokens.map((token) => {
    const y = 160 + token.lineIndex * fontSize * 2;
    const textWidth = context.measureText(token.text).width;
    x = token.hasLeadingSpace ? x + fontSize / 2 : 160;
    context.fillText(token.text, x, y);
    const box = { x: x / width, y: y / height, w: textWidth / width, h: fontSize / height };
    x += textWidth;
    return { ...token, box };
  });

  const { repository, imageStore } = window.services;
  const image = await context.canvas.convertToBlob({ type: "image/jpeg" });
  const bytes = new Uint8Array(await image.arrayBuffer());
  for (const path of [capture.originalPath, capture.correctedPath, capture.thumbnailPath]) {
    await imageStore.writeImage(path, bytes);
  }
  await repository.createCapture(capture);
  await repository.updateCapture(capture, drawnTokens);
}

/**
 * Stores a checklist with one item for each line of a drawn image, and a last item "Typed item".
 * `confidences` is keyed by word.
 */
export async function storeCapturedBoard(page, lines, confidences = {}) {
  const tokens = buildWordTokens("token", lines).map((token) => ({
    ...token,
    confidence: confidences[token.text] ?? token.confidence,
  }));
  const items = lines.map((line, lineIndex) => ({
    ...parseItemLine(line, new Date(CAPTURE.createdAt)),
    sourceTokenIds: getTokenIds(tokens.filter((token) => token.lineIndex === lineIndex)),
  }));
  const options = { title: "Review", captureId: CAPTURE.id, items: [...items, "Typed item"] };

  await openApp(page);
  await page.evaluate(storeCapture, { capture: CAPTURE, tokens });
  await storeBoards(page, [buildDocument("board", options)]);
}

export async function openCapturedBoard(page) {
  await openApp(page);
  await page.getByText("Review", { exact: true }).tap();
}

/** Changes the stored capture, as Settings or Correction would. */
export function updateStoredCapture(page, changes) {
  return page.evaluate((capture) => window.services.repository.updateCapture(capture), {
    ...CAPTURE,
    ...changes,
  });
}

export async function openSource(page, itemText) {
  await getButton(getItem(page, itemText), "Source").tap();
}
