import { getIncludedTokens, groupTokensByLine, joinTokens } from "../../src/board/tokenText";
import { analyzeLayout } from "../../src/layoutAnalysis/analyzeLayout";
import type { BoardDraft } from "../../src/layoutAnalysis/boardDraft";
import { correctPhoto } from "../../src/pipeline/correctPhoto";
import { importPhoto } from "../../src/pipeline/importPhoto";
import { recognizePhoto } from "../../src/pipeline/recognizePhoto";
import { runWithImage } from "../../src/pipeline/runWithImage";
import type { RecognizedToken, Services, Token } from "../../src/types";
import { createStepTimer } from "./createStepTimer";

export type ConversionServices = Pick<Services, "imageProcessor" | "textRecognizer">;

/** The recognizer emits these for drawn checkboxes, which are not written text. */
const DRAWN_CHECKBOX = /^[☐☑]$/;

function createTokens(recognizedTokens: RecognizedToken[]): Token[] {
  return recognizedTokens.map((token, index) => ({
    ...token,
    id: String(index),
    captureId: "",
    editedText: null,
  }));
}

function getLines(tokens: Token[]): string[] {
  const textTokens = getIncludedTokens(tokens).filter((token) => !DRAWN_CHECKBOX.test(token.text));
  return groupTokensByLine(textTokens).map(joinTokens);
}

function getItems(draft: BoardDraft) {
  return draft.items.map(({ columnIndex, text, checked, owner, dueDate }) => ({
    column: columnIndex === null ? null : draft.columnNames[columnIndex],
    text,
    checked,
    owner,
    dueDate,
  }));
}

/** Takes the app's path from a photo file to a board, with default settings, and times each step. */
export async function convertPhoto(
  services: ConversionServices,
  bytes: Uint8Array,
  referenceDate: Date,
) {
  const { measureStep, getTimingsMs } = createStepTimer();
  const imageProcessor: ConversionServices["imageProcessor"] = {
    ...services.imageProcessor,
    detectSurface: (image) =>
      measureStep("cornerDetection", () => services.imageProcessor.detectSurface(image)),
  };
  const textRecognizer: ConversionServices["textRecognizer"] = {
    ...services.textRecognizer,
    recognizeText: (image, options) =>
      measureStep("recognition", () => services.textRecognizer.recognizeText(image, options)),
  };

  const imported = await measureStep("imageImport", () => importPhoto(imageProcessor, bytes));
  const storedPhoto = measureStep("imageImport", () =>
    imageProcessor.decodeImage(imported.originalJpeg),
  );
  const correctedPhoto = await runWithImage(imageProcessor, storedPhoto, (photo) =>
    measureStep("correction", () => correctPhoto(imageProcessor, photo, imported.correction)),
  );
  const recognized = await measureStep("correction", () =>
    recognizePhoto({ imageProcessor, textRecognizer }, correctedPhoto),
  );
  const tokens = createTokens(recognized.tokens);
  const draft = await measureStep("layoutAnalysis", async () =>
    analyzeLayout(tokens, recognized.correctedSize, referenceDate),
  );

  return {
    corners: imported.detectedCorners,
    lines: getLines(tokens),
    suggestedLayout: draft.layout,
    title: draft.title,
    items: getItems(draft),
    timingsMs: getTimingsMs(),
  };
}
