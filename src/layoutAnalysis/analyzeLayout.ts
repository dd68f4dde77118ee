import { removeTrailingColon } from "../board/tokenText";
import type { Size, Token } from "../types";
import type { BoardDraft } from "./boardDraft";
import { createDraftItem } from "./createDraftItem";
import { findTitle } from "./findTitle";
import { groupIntoColumns } from "./groupIntoColumns";
import { omitLines } from "./lineGeometry";
import { runAtOnce, type SlicedTask } from "./slicedTask";
import { suggestLayout } from "./suggestLayout";
import { createTextLines, getBlockText, type TextLine } from "./textLine";

function getName(lines: TextLine[]): string | null {
  return lines.length > 0 ? removeTrailingColon(getBlockText(lines)) : null;
}

/**
 * Rebuilds the board as it was drawn. Each included token ends up in the title, in a column name
 * or in one item. `imageSize` is that of the upright corrected image; only its aspect ratio matters.
 */
export function* analyzeLayoutInSlices(
  tokens: readonly Token[],
  imageSize: Size,
  referenceDate: Date,
): SlicedTask<BoardDraft> {
  const lines = yield* createTextLines(tokens, imageSize, referenceDate);
  yield;
  const titleLines = findTitle(lines);
  const columns = groupIntoColumns(omitLines(lines, titleLines));
  const layout = suggestLayout(columns);
  yield;
  return {
    layout,
    title: getName(titleLines),
    columnNames: layout === "kanban" ? columns.map(({ heading }) => getName(heading)) : [],
    items: columns.flatMap(({ blocks }, columnIndex) =>
      blocks.map((block) => {
        const tokenLines = block.map((line) => line.tokens);
        return createDraftItem(tokenLines, { layout, columnIndex, referenceDate });
      }),
    ),
  };
}

/** For callers that have no interface to keep responsive. */
export function analyzeLayout(
  tokens: readonly Token[],
  imageSize: Size,
  referenceDate: Date,
): BoardDraft {
  return runAtOnce(analyzeLayoutInSlices(tokens, imageSize, referenceDate));
}
