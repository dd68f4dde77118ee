import { useState } from "react";

/**
 * Holds typed text that differs from the stored text, such as an over-long or blank value.
 * The draft lapses when the stored text changes by other means, such as undo.
 */
export function useDraftText(storedText: string) {
  const [draft, setDraft] = useState<{ text: string; storedText: string } | null>(null);

  if (draft !== null && draft.storedText !== storedText) {
    setDraft(null);
  }
  return {
    text: draft?.text ?? storedText,
    /** `nextStoredText` is what the store holds after this keystroke. */
    setDraft: (text: string, nextStoredText: string) =>
      setDraft({ text, storedText: nextStoredText }),
    clearDraft: () => setDraft(null),
  };
}
