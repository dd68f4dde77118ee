import type { ShareSheet } from "../src/types";

/** A stand-in for the system share sheet that downloads the file. */
export const downloadShareSheet: ShareSheet = {
  async shareFile({ fileName, mimeType, text }) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
