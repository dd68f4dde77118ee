import { correctTokens } from "../../../../test/support/buildWordTokens";
import { SAMPLE_TOKENS } from "../../../../test/support/captureFixtures";
import { createReviewRows, findNextTokenToCheck, haveSameOutlines } from "../reviewRows";

describe("createReviewRows", () => {
  it("lists each line's heading before its tokens", () => {
    const rowTypes = createReviewRows(SAMPLE_TOKENS, false).map((row) => row.type);

    expect(rowTypes).toEqual(["line", "token", "token", "line", "token", "token", "token"]);
  });

  it("keeps only amber and red tokens when filtered", () => {
    const rowKeys = createReviewRows(SAMPLE_TOKENS, true).map((row) => row.key);

    expect(rowKeys).toEqual(["line-0", "token-0-1", "line-1", "token-1-1"]);
  });

  it("keeps a line's number when the filter hides earlier lines", () => {
    const tokens = SAMPLE_TOKENS.filter((token) => token.text !== "rnarkers");

    expect(createReviewRows(tokens, true)[0]).toMatchObject({ lineNumber: 2 });
  });
});

describe("findNextTokenToCheck", () => {
  it("starts at the first doubtful token", () => {
    expect(findNextTokenToCheck(SAMPLE_TOKENS, null, new Set()).text).toBe("rnarkers");
  });

  it("wraps after the last doubtful token", () => {
    expect(findNextTokenToCheck(SAMPLE_TOKENS, "token-1-1", new Set()).text).toBe("rnarkers");
  });

  it("skips edited and excluded tokens", () => {
    const tokens = correctTokens(SAMPLE_TOKENS, { rnarkers: "markers", the: null });

    expect(findNextTokenToCheck(tokens, null, new Set())).toBeNull();
  });
});

describe("haveSameOutlines", () => {
  it("ignores a text edit", () => {
    expect(haveSameOutlines(SAMPLE_TOKENS, correctTokens(SAMPLE_TOKENS, { the: "a" }))).toBe(true);
  });

  it("detects an exclusion", () => {
    expect(haveSameOutlines(SAMPLE_TOKENS, correctTokens(SAMPLE_TOKENS, { the: null }))).toBe(
      false,
    );
  });
});
