import type { Item } from "../types";

/** Removes the `@` that users type out of habit, because the export adds its own. */
export function normalizeOwner(text: string): string {
  return text.replace(/^[@＠\s]+/, "");
}

/** Returns the board's owners that contain `query`, the most frequent first. */
export function suggestOwners(items: Item[], query: string): string[] {
  const lowerCaseQuery = query.toLowerCase();
  const countsByOwner = new Map<string, number>();
  for (const { owner } of items) {
    if (owner !== "" && owner.toLowerCase().includes(lowerCaseQuery)) {
      countsByOwner.set(owner, (countsByOwner.get(owner) ?? 0) + 1);
    }
  }
  return [...countsByOwner].sort((first, second) => second[1] - first[1]).map(([owner]) => owner);
}

function hashText(text: string): number {
  let hash = 0;
  for (let index = 0; index < text.length; index++) {
    hash = (hash * 31 + text.charCodeAt(index)) % 65521;
  }
  return hash;
}

/**
 * Hashes each name, so that an owner usually has the same colour on every board. A collision takes
 * the next unused colour, so colours repeat only once all of `palette` is in use.
 */
export function assignOwnerColors(items: Item[], palette: string[]): Map<string, string> {
  const owners = new Set(items.map(({ owner }) => owner).filter((owner) => owner !== ""));
  const colorsByOwner = new Map<string, string>();
  const usedColors = new Set<string>();
  for (const owner of [...owners].sort()) {
    const startIndex = hashText(owner) % palette.length;
    const candidates = [...palette.slice(startIndex), ...palette.slice(0, startIndex)];
    const color = candidates.find((candidate) => !usedColors.has(candidate)) ?? candidates[0];
    usedColors.add(color);
    colorsByOwner.set(owner, color);
  }
  return colorsByOwner;
}
