import { createAppStore } from "../../src/store/createAppStore";
import { openCapture } from "../../src/store/capture/openCapture";
import { createFakeServices } from "../fakes/createFakeServices";
import { createFixedTokenRecognizer } from "../fakes/createFixedTokenRecognizer";
import { buildCapture } from "./buildRecords";
import { buildWordTokens } from "./buildWordTokens";
import { storeCapture } from "./storeBoard";

export const CAPTURE_ID = "capture";

const DOUBTFUL_CONFIDENCES = { rnarkers: 0.4, the: 0.65 };

/** "Order rnarkers" and "Book the room". "rnarkers" is red, "the" is amber and the rest are green. */
export const SAMPLE_TOKENS = buildWordTokens("token", ["Order rnarkers", "Book the room"]).map(
  (token) => ({ ...token, confidence: DOUBTFUL_CONFIDENCES[token.text] ?? 0.95 }),
);

/** Fake services that hold one capture. Only a recognized one has tokens and a corrected image. */
export async function createCaptureServices(
  ocrStatus,
  { tokens = SAMPLE_TOKENS, recognizerOptions = {}, captureOverrides = {} } = {},
) {
  const services = createFakeServices({
    textRecognizer: createFixedTokenRecognizer({ tokens, ...recognizerOptions }),
  });
  const isDone = ocrStatus === "done";
  const capture = buildCapture(CAPTURE_ID, {
    ocrStatus,
    ...(isDone ? {} : { correctedPath: null }),
    ...captureOverrides,
  });
  await storeCapture(services, capture);
  await services.repository.updateCapture(capture, isDone ? tokens : []);
  return services;
}

/** The same capture, open in a new store. */
export async function openStoredCapture(ocrStatus, options = {}) {
  const services = await createCaptureServices(ocrStatus, options);
  const store = createAppStore(services);
  await store.dispatch(openCapture(CAPTURE_ID));
  return { ...services, services, store };
}

/** Resolves after every promise that does not wait for a timer has settled. */
export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}
