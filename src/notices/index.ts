import attributions from "./attributions.json";
import licenseParagraphs from "./licenseParagraphs.json";
import type { Attribution, Notice } from "./types";

export type { Notice } from "./types";

function createNotice(attribution: Attribution): Notice {
  const paragraphs = [attribution.copyright, ...licenseParagraphs[attribution.license]];
  return { ...attribution, text: paragraphs.join("\n\n") };
}

/** Every library, font and model that the app ships, sorted by name. */
export const NOTICES: Notice[] = (attributions as Attribution[]).map(createNotice);
