import { shareAsync } from "expo-sharing";

import type { ShareSheet } from "../types";
import { clearExportCache, getExportDirectory } from "./caches";
import { writeFileAtomically } from "./writeFileAtomically";

export const shareSheet: ShareSheet = {
  async shareFile({ fileName, mimeType, text }, anchor) {
    // The receiving app may read the file after shareAsync resolves, so it is deleted only by the
    // next share or by `ImageStore.clearCaches`.
    clearExportCache();
    const bytes = new TextEncoder().encode(text);
    const file = writeFileAtomically(getExportDirectory(), fileName, bytes);
    await shareAsync(file.uri, { mimeType, anchor });
  },
};
