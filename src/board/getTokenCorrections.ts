// A three-way merge of token edits into items. Each item's tokens are read before and after the
// edits, and a field takes the new reading only where it still holds the old one.

import { MAX_LENGTHS } from "../types";
import type { BoardDocument, BoardLayout, Item, Token } from "../types";
import type { ItemChanges } from "./itemEdits";
import { parseItemLine } from "./parseItemLine";
import type { ParsedItemLine } from "./parseItemLine";
import { getExcessLength } from "./textLength";
import { getIncludedTokens, groupTokensByLine, joinLines, joinTokens } from "./tokenText";

interface TokenVersions {
  previous: Token;
  current: Token;
}

/** A word boundary falls anywhere but between two of these, so Chinese needs no spaces. */
const WORD_CHARACTER = /[0-9A-Za-z\u00c0-\u024f]/;

function isTokenChanged({ previous, current }: TokenVersions): boolean {
  return previous.editedText !== current.editedText || previous.included !== current.included;
}

function readTokens(tokens: Token[]): string {
  return joinLines(groupTokensByLine(getIncludedTokens(tokens)).map(joinTokens));
}

/** Returns the index of `word` in `text`, or null unless it occurs exactly once as a whole word. */
function findUniqueWord(text: string, word: string): number | null {
  const isBoundary = (index: number) =>
    !WORD_CHARACTER.test(text.charAt(index - 1)) || !WORD_CHARACTER.test(text.charAt(index));
  const indexes: number[] = [];
  for (let index = 0; word !== "" && index < text.length; index++) {
    if (text.startsWith(word, index) && isBoundary(index) && isBoundary(index + word.length)) {
      indexes.push(index);
    }
  }
  return indexes.length === 1 ? indexes[0] : null;
}

/** Corrects single words in `text`, which the user has edited since it read `previousText`. */
function replaceWords(
  text: string,
  previousText: string,
  currentText: string,
  changedTokens: TokenVersions[],
): string {
  // Indexes refer to the unchanged text, so that one replacement cannot feed the next.
  const replacements = changedTokens.flatMap(({ previous, current }) => {
    const previousWord = readTokens([previous]);
    const currentWord = readTokens([current]);
    const start = findUniqueWord(text, previousWord);
    if (start === null || findUniqueWord(previousText, previousWord) === null) {
      return [];
    }
    // A corrected word that is absent from the text has become the owner or the date.
    const word = currentText.includes(currentWord) ? currentWord : "";
    return [{ start, end: start + previousWord.length, word }];
  });
  return replacements
    .sort((a, b) => b.start - a.start)
    .reduce((result, { start, end, word }) => {
      const head = result.slice(0, start);
      const tail = result.slice(end);
      return word === "" ? (head.replace(/ $/, "") + tail).trim() : head + word + tail;
    }, text);
}

/** Notes are made without parsing. The layout may have been switched since, so the text decides. */
function isVerbatim(item: Item, line: string, parsedText: string, layout: BoardLayout): boolean {
  return layout === "notes"
    ? item.text === line || item.text !== parsedText
    : item.text === line && item.text !== parsedText;
}

function getItemChanges(item: Item, tokens: TokenVersions[], document: BoardDocument): ItemChanges {
  const previousLine = readTokens(tokens.map(({ previous }) => previous));
  const currentLine = readTokens(tokens.map(({ current }) => current));
  if (currentLine === "") {
    return {};
  }

  const referenceDate = new Date(document.board.createdAt);
  const parsedText = parseItemLine(previousLine, referenceDate).text;
  const readFields = (line: string): ParsedItemLine =>
    isVerbatim(item, previousLine, parsedText, document.board.layout)
      ? { text: line, checked: false, owner: "", dueDate: null }
      : parseItemLine(line, referenceDate);
  const previous = readFields(previousLine);
  const current = readFields(currentLine);

  const text =
    item.text === previous.text
      ? current.text
      : replaceWords(item.text, previous.text, current.text, tokens.filter(isTokenChanged));
  const owner = item.owner === previous.owner ? current.owner : item.owner;
  const dueDate = item.dueDate === previous.dueDate ? current.dueDate : item.dueDate;
  const checked = item.checked === previous.checked ? current.checked : item.checked;
  if (getExcessLength(text, MAX_LENGTHS.itemText) + getExcessLength(owner, MAX_LENGTHS.owner) > 0) {
    return {};
  }
  return {
    ...(text !== item.text && { text }),
    ...(owner !== item.owner && { owner }),
    ...(dueDate !== item.dueDate && { dueDate }),
    ...(checked !== item.checked && { checked }),
  };
}

/**
 * Returns the changes, by item id, that carry the differences between `previousTokens` and
 * `currentTokens` into the items. An item whose tokens are all excluded is left as it is.
 */
export function getTokenCorrections(
  document: BoardDocument,
  previousTokens: Token[],
  currentTokens: Token[],
): Record<string, ItemChanges> {
  const previousTokensById = new Map(previousTokens.map((token) => [token.id, token]));
  const versionsByTokenId = new Map(
    currentTokens.map((current) => [
      current.id,
      { previous: previousTokensById.get(current.id) ?? current, current },
    ]),
  );

  const changesByItemId: Record<string, ItemChanges> = {};
  for (const item of document.items) {
    const tokens = item.sourceTokenIds.flatMap((tokenId) => versionsByTokenId.get(tokenId) ?? []);
    const changes = tokens.some(isTokenChanged) ? getItemChanges(item, tokens, document) : {};
    if (Object.keys(changes).length > 0) {
      changesByItemId[item.id] = changes;
    }
  }
  return changesByItemId;
}
