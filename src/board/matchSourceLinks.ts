// Links items to the tokens of a new recognition. Texts are compared as sets of character bigrams,
// which tolerates a misread or corrected character. A candidate is a line, extended by the lines
// below it while that improves the similarity. The most similar pairs are linked first.

import type { Item, Token } from "../types";
import { parseItemLine } from "./parseItemLine";
import type { ParsedItemLine } from "./parseItemLine";
import { getIncludedTokens, groupTokensByLine, joinTokens } from "./tokenText";

/** A Dice coefficient. Below it a link is cleared, because a wrong source is worse than none. */
const MIN_SIMILARITY = 0.7;
/** The share of a line's features that an item must have for a candidate to start at that line. */
const MIN_FIRST_LINE_COVERAGE = 0.5;
/** In line heights. */
const MAX_WRAP_GAP = 1.5;
const IGNORED_CHARACTERS = /[\s\p{P}]/gu;

interface SourceLine {
  tokens: Token[];
  features: Set<string>;
}

interface Candidate {
  itemId: string;
  lines: SourceLine[];
  similarity: number;
}

function normalizeText(text: string): string {
  return text.normalize("NFKC").toLowerCase().replace(IGNORED_CHARACTERS, "");
}

function getFeatures({ text, owner, dueDate }: ParsedItemLine): Set<string> {
  const characters = normalizeText(text);
  const features = new Set(characters.length === 1 ? [characters] : []);
  for (let index = 0; index < characters.length - 1; index++) {
    features.add(characters.slice(index, index + 2));
  }
  if (owner !== "") {
    features.add(`@${normalizeText(owner)}`);
  }
  if (dueDate !== null) {
    features.add(dueDate);
  }
  return features;
}

/** A note keeps its marks, owner and date in its text, so the text is parsed like a line. */
function getItemFeatures(item: Item, referenceDate: Date): Set<string> {
  const parsed = parseItemLine(item.text, referenceDate);
  return getFeatures({
    ...parsed,
    owner: item.owner || parsed.owner,
    dueDate: item.dueDate ?? parsed.dueDate,
  });
}

function countSharedFeatures(lineFeatures: Set<string>, itemFeatures: Set<string>): number {
  let sharedCount = 0;
  for (const feature of lineFeatures) {
    sharedCount += itemFeatures.has(feature) ? 1 : 0;
  }
  return sharedCount;
}

function getSimilarity(lines: SourceLine[], itemFeatures: Set<string>): number {
  const features = new Set(lines.flatMap((line) => [...line.features]));
  return (2 * countSharedFeatures(features, itemFeatures)) / (features.size + itemFeatures.size);
}

function getBounds({ tokens }: SourceLine) {
  const firstBox = tokens[0].box;
  const lastBox = tokens[tokens.length - 1].box;
  return { left: firstBox.x, right: lastBox.x + lastBox.w, top: firstBox.y, height: firstBox.h };
}

/** Maps each line to the nearest line directly below it, into which its text may wrap. */
function findLinesBelow(lines: SourceLine[]): Map<SourceLine, SourceLine | undefined> {
  const entries = lines.map((line) => ({ line, ...getBounds(line) })).sort((a, b) => a.top - b.top);
  return new Map(
    entries.map((upper, index) => {
      const lower = entries
        .slice(index + 1)
        .find(({ left, right }) => left < upper.right && right > upper.left);
      const isAdjacent = lower && lower.top - upper.top <= (1 + MAX_WRAP_GAP) * upper.height;
      return [upper.line, isAdjacent ? lower.line : undefined];
    }),
  );
}

function findCandidates(items: Item[], lines: SourceLine[], referenceDate: Date): Candidate[] {
  const linesBelow = findLinesBelow(lines);

  function extendCandidate(candidate: Candidate, itemFeatures: Set<string>): Candidate[] {
    const nextLine = linesBelow.get(candidate.lines[candidate.lines.length - 1]);
    if (nextLine === undefined) {
      return [candidate];
    }
    const extendedLines = [...candidate.lines, nextLine];
    const similarity = getSimilarity(extendedLines, itemFeatures);
    const extended = { ...candidate, lines: extendedLines, similarity };
    return similarity > candidate.similarity
      ? [candidate, ...extendCandidate(extended, itemFeatures)]
      : [candidate];
  }

  return items.flatMap((item) => {
    const itemFeatures = getItemFeatures(item, referenceDate);
    return lines
      .filter(
        ({ features }) =>
          countSharedFeatures(features, itemFeatures) > MIN_FIRST_LINE_COVERAGE * features.size,
      )
      .flatMap((line) => {
        const similarity = getSimilarity([line], itemFeatures);
        return extendCandidate({ itemId: item.id, lines: [line], similarity }, itemFeatures);
      })
      .filter(({ similarity }) => similarity >= MIN_SIMILARITY);
  });
}

/**
 * Returns new token ids, or none, for each item that links to a token missing from `tokens`.
 * Other items are omitted. Each line is linked to at most one of the returned items.
 */
export function matchSourceLinks(
  items: Item[],
  tokens: Token[],
  referenceDate: Date,
): Record<string, string[]> {
  const tokenIds = new Set(tokens.map((token) => token.id));
  const staleItems = items.filter((item) => item.sourceTokenIds.some((id) => !tokenIds.has(id)));
  if (staleItems.length === 0) {
    return {};
  }

  const lines = groupTokensByLine(getIncludedTokens(tokens)).map((lineTokens) => ({
    tokens: lineTokens,
    features: getFeatures(parseItemLine(joinTokens(lineTokens), referenceDate)),
  }));
  const candidates = findCandidates(staleItems, lines, referenceDate);
  candidates.sort((a, b) => b.similarity - a.similarity);

  const links: Record<string, string[]> = Object.fromEntries(staleItems.map(({ id }) => [id, []]));
  const linkedLines = new Set<SourceLine>();
  for (const candidate of candidates) {
    const hasFreeLines = candidate.lines.every((line) => !linkedLines.has(line));
    if (hasFreeLines && links[candidate.itemId].length === 0) {
      candidate.lines.forEach((line) => linkedLines.add(line));
      links[candidate.itemId] = candidate.lines.flatMap((line) => line.tokens.map(({ id }) => id));
    }
  }
  return links;
}
