import { decodeSteps } from "../decodeSteps";

/** One step for each character of `path`, 10 px wide. An underscore is the blank. */
function decodePath(path, overrides = {}) {
  const steps = {
    codePoints: [...path].map((text) => (text === "_" ? 0 : text.codePointAt(0))),
    probabilities: [...path].map(() => 1),
    spaceProbabilities: [...path].map((text) => (text === " " ? 1 : 0)),
    ...overrides,
  };
  return decodeSteps(steps, 100, 100 + 10 * path.length);
}

it("collapses repeats unless a blank separates them", () => {
  expect(decodePath("aal_l").map(({ text }) => text)).toEqual(["a", "l", "l"]);
});

it("places a character at the middle of its steps", () => {
  expect(decodePath("_aa_纸").map(({ x }) => x)).toEqual([120, 145]);
});

it("takes the highest probability of a character's steps", () => {
  expect(decodePath("aa", { probabilities: [0.6, 0.9] })).toMatchObject([{ probability: 0.9 }]);
});

it("reports a space on the character after it", () => {
  expect(decodePath("a b")).toMatchObject([{ spaceProbability: 0 }, { spaceProbability: 1 }]);
});

it("keeps the probability of a space that lost to the blank", () => {
  const [, second] = decodePath("a__b", { spaceProbabilities: [0, 0.3, 0.1, 0] });

  expect(second.spaceProbability).toBe(0.3);
});
