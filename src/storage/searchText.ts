import type { Item } from "../types";

/** Whether a space separates Chinese from its neighbor depends on the writer and the recognizer. */
const SPACE_BESIDE_CHINESE = / (?=[\u3400-\u9fff])|(?<=[\u3400-\u9fff]) /g;

/**
 * Folds character width, case, white space and the curly quotes that the iOS keyboard types.
 * Upper case is the target because it also unifies "ß" with "ss" and the two forms of sigma.
 */
export function normalizeSearchText(text: string): string {
  return text
    .normalize("NFKC")
    .toUpperCase()
    .replace(/[\s\0]+/g, " ")
    .replace(SPACE_BESIDE_CHINESE, "")
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .trim();
}

/** A normalized query has no line break, so it cannot match across the text and the owner. */
export function getItemSearchText({ text, owner }: Pick<Item, "text" | "owner">): string {
  const searchText = normalizeSearchText(text);
  return owner === "" ? searchText : `${searchText}\n@${normalizeSearchText(owner)}`;
}
