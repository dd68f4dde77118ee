import { MAX_LENGTHS } from "../../types";
import type { BoardDocument } from "../../types";
import type { BoardEdit } from "../applyEdit";
import { getExcessLength } from "../textLength";
import { removeTrailingColon } from "../tokenText";
import { findUniqueWord } from "./findUniqueWord";
import { readText } from "./tokenVersions";
import type { TokenVersions } from "./tokenVersions";

function replaceLine(name: string, line: TokenVersions[]): string {
  const previousText = removeTrailingColon(readText(line, "previous"));
  const currentText = removeTrailingColon(readText(line, "current"));
  const start = findUniqueWord(name, previousText);
  return start === null
    ? name
    : (name.slice(0, start) + currentText + name.slice(start + previousText.length)).trim();
}

/** Returns `name` itself when the corrected name would be blank or too long. */
function correctName(name: string, lines: TokenVersions[][], maxLength: number): string {
  const correctedName = lines.reduce(replaceLine, name);
  const isValid = correctedName !== "" && getExcessLength(correctedName, maxLength) === 0;
  return isValid ? correctedName : name;
}

/**
 * The title and the column names have no source links, so each takes the correction of a line in
 * `lines` whose old reading it still contains.
 */
export function getNameEdits(
  { board, columns }: BoardDocument,
  lines: TokenVersions[][],
): BoardEdit[] {
  const edits: BoardEdit[] = [];
  const title = correctName(board.title, lines, MAX_LENGTHS.title);
  if (title !== board.title) {
    edits.push({ type: "typeTitle", title });
  }
  for (const column of columns) {
    const name = correctName(column.name, lines, MAX_LENGTHS.columnName);
    if (name !== column.name) {
      edits.push({ type: "renameColumn", columnId: column.id, name });
    }
  }
  return edits;
}
