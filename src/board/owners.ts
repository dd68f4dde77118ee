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
