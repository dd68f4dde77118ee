import { buildFragment, getFragmentTexts } from "../../../test/support/ocrFixtures";
import { joinFragments } from "../joinFragments";

function joinTexts(...fragments) {
  return getFragmentTexts(joinFragments(fragments)).sort();
}

const TASK = buildFragment("Order chairs", 0, 0);

it("joins a list number to its text", () => {
  const texts = joinTexts(buildFragment("1.", 0, 0), buildFragment("Order chairs", 70, 0));

  expect(texts).toEqual(["1. Order chairs"]);
});

it("joins an owner and a date after a wide space", () => {
  expect(joinTexts(TASK, buildFragment("@Lin 3/4", 240, 0))).toEqual(["Order chairs @Lin 3/4"]);
});

it("joins a spaced-out Chinese heading", () => {
  expect(joinTexts(buildFragment("通", 0, 0), buildFragment("知", 60, 0))).toEqual(["通 知"]);
});

it("does not join across a column gap", () => {
  expect(joinTexts(TASK, buildFragment("Book a room", 170, 0))).toHaveLength(2);
});

it("does not join an owner beyond a rule or the edge of a note", () => {
  const owner = buildFragment("@Lin", 160, 0, { hasLeadingDivider: true });

  expect(joinTexts(TASK, owner)).toHaveLength(2);
});

it("does not join an owner that is the wrapped line of the next column", () => {
  const texts = joinTexts(
    TASK,
    buildFragment("Book a room", 200, -30),
    buildFragment("@Lin", 200, 0),
  );

  expect(texts).toEqual(["@Lin", "Book a room", "Order chairs"]);
});

it("does not join text that starts with its own bullet", () => {
  expect(joinTexts(TASK, buildFragment("• Book a room", 135, 0))).toHaveLength(2);
});
