import { getIncludedTokens, groupTokensByLine, joinLines, joinTokens } from "../tokenText";

const createToken = (text, fields = {}) => ({
  text,
  editedText: null,
  hasLeadingSpace: true,
  included: true,
  lineIndex: 0,
  ...fields,
});

describe("joinTokens", () => {
  it("restores the recognized spacing", () => {
    const tokens = [
      createToken("Buy"),
      createToken("30"),
      createToken("份", { hasLeadingSpace: false }),
    ];

    expect(joinTokens(tokens)).toBe("Buy 30份");
  });

  it("prefers the edited text", () => {
    expect(joinTokens([createToken("Bny", { editedText: "Buy" })])).toBe("Buy");
  });
});

describe("getIncludedTokens", () => {
  it("drops a token that was edited to blank", () => {
    expect(getIncludedTokens([createToken("Buy", { editedText: " " })])).toEqual([]);
  });

  it("keeps the space that preceded an excluded token", () => {
    const tokens = [
      createToken("Buy"),
      createToken("新", { included: false }),
      createToken("paper", { hasLeadingSpace: false }),
    ];

    expect(joinTokens(getIncludedTokens(tokens))).toBe("Buy paper");
  });
});

it("groups tokens in order of line index", () => {
  const tokens = [createToken("c", { lineIndex: 4 }), createToken("a"), createToken("b")];

  expect(groupTokensByLine(tokens).map(joinTokens)).toEqual(["a b", "c"]);
});

describe("joinLines", () => {
  it.each([
    ["English with a space", ["File the tax", "return"], "File the tax return"],
    ["Chinese with nothing", ["申请出口许可", "证"], "申请出口许可证"],
    ["a hyphenated word with nothing", ["Plan follow-", "up"], "Plan follow-up"],
    ["a date with a space", ["排查告警", "4/16"], "排查告警 4/16"],
    ["text after a Chinese owner with a space", ["@小林", "修复登录"], "@小林 修复登录"],
    ["no blank line", ["Buy", " ", "paper"], "Buy paper"],
  ])("joins %s", (_name, lines, expected) => {
    expect(joinLines(lines)).toBe(expected);
  });
});
