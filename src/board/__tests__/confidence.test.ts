import { formatConfidence, getConfidenceLevel, isBelowHighConfidence } from "../confidence";

it.each([
  [1, "high"],
  [0.8, "high"],
  [0.799, "medium"],
  [0.5, "medium"],
  [0.499, "low"],
  [0, "low"],
  [null, "low"],
])("gives confidence %p the level %s", (confidence, expectedLevel) => {
  expect(getConfidenceLevel(confidence)).toBe(expectedLevel);
});

it.each([
  [0.8, false],
  [0.79, true],
  [0.4, true],
  [null, true],
])("reports confidence %p as below high: %p", (confidence, expected) => {
  expect(isBelowHighConfidence(confidence)).toBe(expected);
});

it.each([
  [0.799, "0.79"],
  [0.29, "0.29"],
  [0.4, "0.40"],
  [1, "1.00"],
  [null, "–"],
])("formats confidence %p as %s", (confidence, expectedText) => {
  expect(formatConfidence(confidence)).toBe(expectedText);
});
