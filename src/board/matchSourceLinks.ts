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
  features: string[];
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

function getSimilarity(lines: SourceLine[], itemFeatures: Set<string>): number {
  const features =
    lines.length === 1 ? lines[0].features : [...new Set(lines.flatMap((line) => line.features))];
  const sharedCount = features.filter((feature) => itemFeatures.has(feature)).length;
  return sharedCount === 0 ? 0 : (2 * sharedCount) / (features.length + itemFeatures.size);
}

/** Maps each key that `getKeys` returns to the indexes of its lines. */
function indexLines(lines: SourceLine[], getKeys: (line: SourceLine) => string[]) {
  const lineIndexesByKey = new Map<string, number[]>();
  lines.forEach((line, lineIndex) => {
    for (const key of getKeys(line)) {
      const lineIndexes = lineIndexesByKey.get(key) ?? [];
      lineIndexes.push(lineIndex);
      lineIndexesByKey.set(key, lineIndexes);
    }
  });
  return lineIndexesByKey;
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
  const lineIndexesByFeature = indexLines(lines, ({ features }) => features);
  const lineIndexesByContent = indexLines(lines, ({ features }) => [features.join()]);

  /** Returns the lines that equal the item, or else the lines that may be its first. */
  function findFirstLines(itemFeatures: Set<string>): SourceLine[] {
    const equalLineIndexes = lineIndexesByContent.get([...itemFeatures].join());
    if (equalLineIndexes !== undefined) {
      return equalLineIndexes.map((lineIndex) => lines[lineIndex]);
    }
    const sharedCounts = new Uint16Array(lines.length);
    for (const feature of itemFeatures) {
      for (const lineIndex of lineIndexesByFeature.get(feature) ?? []) {
        sharedCounts[lineIndex] += 1;
      }
    }
    return lines.filter(
      ({ features }, lineIndex) =>
        sharedCounts[lineIndex] > MIN_FIRST_LINE_COVERAGE * features.length,
    );
  }

  function extendCandidate(candidate: Candidate, itemFeatures: Set<string>): Candidate[] {
    const nextLine = linesBelow.get(candidate.lines[candidate.lines.length - 1]);
    if (nextLine === undefined || candidate.similarity === 1) {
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
    return findFirstLines(itemFeatures)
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
    features: [...getFeatures(parseItemLine(joinTokens(lineTokens), referenceDate))],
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
