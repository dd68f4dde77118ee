import { analyzeLayout } from "../../src/layoutAnalysis/analyzeLayout";
import { BOARD_SIZE, buildBoardTokens, type PlacedLine, type Projection } from "./buildBoardTokens";

export const REFERENCE_DATE = new Date(2027, 0, 10);

/** Returns the draft, with its item texts as one list and by column name. */
export function analyzePlacedLines(lineGroups: PlacedLine[][], project?: Projection) {
  const tokens = buildBoardTokens(lineGroups.flat(), project);
  const draft = analyzeLayout(tokens, BOARD_SIZE, REFERENCE_DATE);
  const columns = draft.columnNames.map((name, index) => [
    name,
    draft.items.filter((item) => item.columnIndex === index).map((item) => item.text),
  ]);
  return {
    ...draft,
    texts: draft.items.map((item) => item.text),
    columns: Object.fromEntries(columns),
  };
}
