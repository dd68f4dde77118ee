import type { Item } from "../types";

/**
 * Folds character width, case and white space, since SQLite's own matching folds only ASCII case.
 * Upper case is the target because it also unifies "ß" with "ss" and the two forms of sigma.
 */
export function normalizeSearchText(text: string): string {
  return text
    .normalize("NFKC")
    .toUpperCase()
    .replace(/[\s\0]+/g, " ")
    .trim();
}

/** A normalized query has no line break, so it cannot match across the text and the owner. */
export function getItemSearchText({ text, owner }: Pick<Item, "text" | "owner">): string {
  const searchText = normalizeSearchText(text);
  return owner === "" ? searchText : `${searchText}\n@${normalizeSearchText(owner)}`;
}
