/** `?scenario=NAME` replaces services with fakes to reach a state. The parameter may repeat. */
import { NewerDatabaseError, StorageFullError } from "../src/types";
import type { RecognizedToken, Services } from "../src/types";
import { createFakeReminderStore } from "../test/fakes/createFakeReminderStore";
import { createFixedTokenRecognizer } from "../test/fakes/createFixedTokenRecognizer";
import { buildCapture } from "../test/support/buildRecords";

type Scenario = (services: Services) => Partial<Services>;

function createTokens(lines: [text: string, confidence: number][][]): RecognizedToken[] {
  return lines.flatMap((words, lineIndex) =>
    words.map(([text, confidence], wordIndex) => ({
      text,
      confidence,
      box: { x: 0.1 + wordIndex * 0.22, y: 0.2 + lineIndex * 0.15, w: 0.2, h: 0.09 },
      language: "en" as const,
      lineIndex,
      hasLeadingSpace: wordIndex > 0,
      included: true,
    })),
  );
}

const LOW_CONFIDENCE_TOKENS = createTokens([
  [
    ["Order", 0.98],
    ["rnarkers", 0.4],
  ],
  [
    ["Book", 0.95],
    ["the", 0.65],
    ["room", 0.99],
  ],
]);

const rejectAsStorageFull = () => Promise.reject(new StorageFullError("Simulated full disk"));

const SCENARIOS: Record<string, Scenario> = {
  "photos-denied": ({ photoPicker }) => ({
    photoPicker: { ...photoPicker, pickPhoto: async () => ({ status: "denied" }) },
  }),
  "low-confidence": () => ({
    textRecognizer: createFixedTokenRecognizer({ tokens: LOW_CONFIDENCE_TOKENS }),
  }),
  "high-confidence": () => ({
    textRecognizer: createFixedTokenRecognizer({ tokens: createTokens([[["Order", 0.98]]]) }),
  }),
  "no-text": () => ({ textRecognizer: createFixedTokenRecognizer() }),
  "recognition-fails-once": () => ({
    textRecognizer: createFixedTokenRecognizer({ tokens: LOW_CONFIDENCE_TOKENS, failureCount: 1 }),
  }),
  "recognition-pending": () => ({
    textRecognizer: createFixedTokenRecognizer({ waitsForAbort: true }),
  }),
  "storage-full": ({ repository, imageStore }) => ({
    repository: {
      ...repository,
      updateBoard: rejectAsStorageFull,
      updateTokens: rejectAsStorageFull,
    },
    imageStore: { ...imageStore, writeImage: rejectAsStorageFull },
  }),
  "database-error": ({ repository }) => ({
    repository: { ...repository, open: () => Promise.reject(new Error("Simulated open failure")) },
  }),
  "database-newer": ({ repository }) => ({
    repository: { ...repository, open: () => Promise.reject(new NewerDatabaseError("Simulated")) },
  }),
  "history-loading": ({ repository }) => ({
    repository: { ...repository, listBoards: () => new Promise(() => undefined) },
  }),
  // An invalid date makes its History row throw while rendering.
  "screen-error": ({ repository }) => ({
    repository: {
      ...repository,
      listUnfinishedCaptures: async () => [buildCapture("capture", { createdAt: "invalid" })],
    },
  }),
  "reminders-unavailable": () => ({ reminderStore: null }),
  "reminders-undetermined": () => ({
    reminderStore: createFakeReminderStore({ permission: "undetermined" }),
  }),
  "reminders-denied": () => ({ reminderStore: createFakeReminderStore({ permission: "denied" }) }),
  "reminders-no-list": () => ({ reminderStore: createFakeReminderStore({ lists: [] }) }),
  "reminders-slow": () => ({ reminderStore: createFakeReminderStore({ delayMs: 3000 }) }),
  "reminders-partial-failure": () => ({
    reminderStore: createFakeReminderStore({ failingCallNumbers: [2] }),
  }),
};

export function applyScenarios(services: Services, scenarioNames: string[]): Services {
  return scenarioNames.reduce((currentServices, name) => {
    if (!Object.hasOwn(SCENARIOS, name)) {
      throw new Error(
        `scenario must be one of ${Object.keys(SCENARIOS).join(", ")}; received ${name}`,
      );
    }
    return { ...currentServices, ...SCENARIOS[name](currentServices) };
  }, services);
}
