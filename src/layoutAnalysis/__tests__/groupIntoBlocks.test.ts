import { analyzePlacedLines } from "../../../test/support/analyzePlacedLines";
import {
  LIST_PITCH,
  placeBlocks,
  placeLines,
  WRAP_PITCH,
} from "../../../test/support/buildBoardTokens";

const getTexts = (...lineGroups) => analyzePlacedLines(lineGroups).texts;

describe("a line continues the item above it when", () => {
  it("it starts in lower case on a capitalized board", () => {
    const lines = placeLines(["Ask the landlord about", "heating", "Pay rent"]);

    expect(getTexts(lines)).toEqual(["Ask the landlord about heating", "Pay rent"]);
  });

  it("it holds only an owner and a date", () => {
    const { items } = analyzePlacedLines([placeLines(["Pay rent", "@Lin 3/4"])]);

    expect(items).toMatchObject([{ text: "Pay rent", owner: "Lin", dueDate: "2027-03-04" }]);
  });

  it("the line above ends in mid-phrase", () => {
    const lines = placeLines(["Meet with", "Acme", "Pay rent"]);

    expect(getTexts(lines)).toEqual(["Meet with Acme", "Pay rent"]);
  });

  it("the line above is a full line of an unfinished sentence", () => {
    const lines = placeLines(["仓库将在月底搬迁，期间订单可能", "延迟一天发货。"], { pitch: 2 });

    expect(getTexts(lines)).toEqual(["仓库将在月底搬迁，期间订单可能延迟一天发货。"]);
  });

  it("it is spaced like the board's other wrapped lines", () => {
    const lines = placeBlocks(
      [
        "Sales were flat in the north and|rose in the south of the country.|Costs fell.",
        "Hiring is going well.",
      ],
      { pitch: 1.6, gap: 2.3 },
    );

    expect(getTexts(lines)).toHaveLength(2);
  });

  it("it is much closer than the gaps between cards", () => {
    const lines = placeBlocks(["BOOK|VENUE", "ARRANGE|CATERING"], { pitch: 1.6 });

    expect(getTexts(lines)).toEqual(["BOOK VENUE", "ARRANGE CATERING"]);
  });

  it("it fills its own card, although wider text stands further down", () => {
    const lines = placeBlocks(["BRAND|LOYALTY", "A MUCH WIDER LINE ACROSS THE BOARD"]);

    expect(getTexts(lines)[0]).toBe("BRAND LOYALTY");
  });

  it("it is close to it on a board of cards, although the line above had room", () => {
    const lines = placeBlocks(["GO|TO|LISBON IN SPRING", "BOOK|VENUE"]);

    expect(getTexts(lines)[0]).toBe("GO TO LISBON IN SPRING");
  });

  it("it is close to it on a wall of freely placed cards", () => {
    const lines = Array.from({ length: 10 }, (_, index) =>
      placeBlocks(["GO|TO|LISBON NOW"], { x: index * 7, y: 8 + (index % 3) * 2 }),
    );

    expect(getTexts(...lines)).toEqual(Array(10).fill("GO TO LISBON NOW"));
  });

  it("it hangs under a bullet, a little closer than the next bullet", () => {
    const firstLine = placeLines(["- 和供应商确认交货时间以及"]);
    const hangingLine = placeLines(["运输费用"], { x: 3, y: 9.55 });
    const otherItems = placeLines(["- 订餐", "- 备份数据库"], { y: 9.55 + LIST_PITCH });

    expect(getTexts(firstLine, hangingLine, otherItems)[0]).toBe(
      "和供应商确认交货时间以及运输费用",
    );
  });
});

describe("a line starts an item when", () => {
  it("it has a mark", () => {
    const lines = placeLines(["- Meet with", "- call Acme"], { pitch: WRAP_PITCH });

    expect(getTexts(lines)).toEqual(["Meet with", "call Acme"]);
  });

  it("it is far below the line above", () => {
    expect(getTexts(placeLines(["Pay rent", "call Acme"], { pitch: 3 }))).toHaveLength(2);
  });

  it("the line above ends with an owner", () => {
    const lines = placeLines(["Pay rent @Lin", "Call Acme"], { pitch: WRAP_PITCH });

    expect(getTexts(lines)).toEqual(["Pay rent", "Call Acme"]);
  });

  it("its first word would have fitted on the line above", () => {
    const tasks = ["Pay rent", "Compare the three hosting quotes", "Call Acme"];

    expect(getTexts(placeLines(tasks, { pitch: WRAP_PITCH }))).toEqual(tasks);
  });

  it("it is spaced like the marked items and only lacks its mark", () => {
    const lines = [
      ...placeLines(["- Order lunch"]),
      ...placeLines(["Pay rent"], { x: 3, y: 9.8 }),
      ...placeLines(["- Call Acme"], { y: 11.6 }),
    ];

    expect(getTexts(lines)).toEqual(["Order lunch", "Pay rent", "Call Acme"]);
  });

  it("it starts in lower case, but after a short line and at the usual spacing", () => {
    const tasks = ["Pay rent", "npm audit", "Call Acme", "Compare the three hosting quotes"];

    expect(getTexts(placeLines(tasks))).toEqual(tasks);
  });

  it("the whole board is in lower case", () => {
    const tasks = ["pay rent", "call acme", "order lunch"];

    expect(getTexts(placeLines(tasks))).toEqual(tasks);
  });

  it("it is one of many close lines with no sign of wrapping", () => {
    const tasks = ["整理项目文档", "联系物流公司", "修复登录问题", "安排客户拜访", "更新员工手册"];

    expect(getTexts(placeLines(tasks, { pitch: WRAP_PITCH }))).toEqual(tasks);
  });

  it("its font size is very different", () => {
    const lines = [
      ...placeLines(["Pay rent now"]),
      ...placeLines(["URGENT"], { y: 9.6, fontSize: 1.7 }),
    ];

    expect(getTexts(placeLines(["- Call Acme"], { y: 2 }), lines)).not.toContain(
      "Pay rent now URGENT",
    );
  });
});
