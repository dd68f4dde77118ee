// A three-way merge of token edits into an item. Its tokens are read before and after the edits,
// and a field takes the new reading only where it still holds the old one.

import { MAX_LENGTHS } from "../../types";
import type { Board, BoardLayout, Item } from "../../types";
import type { ItemChanges } from "../itemEdits";
import { parseItemLine, readItemFields } from "../parseItemLine";
import { getExcessLength } from "../textLength";
import { findUniqueWord } from "./findUniqueWord";
import { isTokenChanged, readText } from "./tokenVersions";
import type { TokenVersions } from "./tokenVersions";

const FIELD_NAMES = ["text", "checked", "owner", "dueDate"] as const;

/** Corrects single words in `text`, which the user has edited since it read `previousText`. */
function replaceWords(
  text: string,
  previousText: string,
  currentText: string,
  changedTokens: TokenVersions[],
): string {
  // Indexes refer to the unchanged text, so that one replacement cannot feed the next.
  const replacements = changedTokens.flatMap((token) => {
    const previousWord = readText([token], "previous");
    const currentWord = readText([token], "current");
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

/** `tokens` are all tokens of the item's lines. Returns null when the item is to be deleted. */
export function getItemChanges(
  item: Item,
  tokens: TokenVersions[],
  board: Board,
): ItemChanges | null {
  const previousLine = readText(tokens, "previous");
  const currentLine = readText(tokens, "current");
  const referenceDate = new Date(board.createdAt);
  const parsedText = parseItemLine(previousLine, referenceDate).text;
  const layout = isVerbatim(item, previousLine, parsedText, board.layout) ? "notes" : "checklist";
  const previous = readItemFields(previousLine, layout, referenceDate);
  const current = readItemFields(currentLine, layout, referenceDate);
  if (currentLine === "") {
    const isUnedited = FIELD_NAMES.every((name) => item[name] === previous[name]);
    return isUnedited && item.reminderId === null ? null : {};
  }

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
