import { setStringAsync } from "expo-clipboard";

import type { Clipboard } from "../types";

export const clipboard: Clipboard = {
  async copyText(text) {
    const isCopied = await setStringAsync(text);
    if (!isCopied) {
      throw new Error(`the clipboard refused text of length ${text.length}`);
    }
  },
};
