import lineCases from "../../../test/fixtures/lineCases.json";
import { parseItemLine } from "../parseItemLine";

const REFERENCE_DATE = new Date(2027, 0, 10);

it.each(lineCases)("parses $line", ({ line, ...expected }) => {
  expect(parseItemLine(line, REFERENCE_DATE)).toEqual(expected);
});
