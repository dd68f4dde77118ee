import { correctLookalikes } from "../correctLookalikes";

it.each([
  ["@0mar", "@Omar"],
  ["r0admap", "roadmap"],
  ["i0S", "iOS"],
  ["ldeas", "Ideas"],
  ["lf", "If"],
  ["@olivia", "@Olivia"],
  ["5o:", "50:"],
  ["2O27-0l-10", "2027-01-10"],
])("corrects a doubtful %s to %s", (word, expected) => {
  expect(correctLookalikes(word, 0.7)).toBe(expected);
});

it.each(["v2.0", "10am", "0ms", "load", "I/O", "@lin", "ltd", "lvl", "2l", "8oz"])(
  "leaves a doubtful %s as it is",
  (word) => {
    expect(correctLookalikes(word, 0.7)).toBe(word);
  },
);

it("leaves a confident word as it is", () => {
  expect(correctLookalikes("@olivia", 0.99)).toBe("@olivia");
});
