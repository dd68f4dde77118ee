import * as fc from "fast-check";

import lineCases from "../../../test/fixtures/lineCases.json";
import { parseItemLine } from "../parseItemLine";

const REFERENCE_DATE = new Date(2027, 0, 10);
const MARCH_4 = "2027-03-04";

const parse = (line) => parseItemLine(line, REFERENCE_DATE);
const createItem = (text, fields = {}) => ({
  text,
  checked: false,
  owner: "",
  dueDate: null,
  ...fields,
});

it.each(lineCases)("parses $line", ({ line, ...expected }) => {
  expect(parse(line)).toEqual(expected);
});

describe("marks", () => {
  it.each([
    "– ",
    "— ",
    "-",
    "+ ",
    "-> ",
    "→ ",
    "◦ ",
    "▪️ ",
    "1. ",
    "12) ",
    "(3) ",
    "①",
    "( ) ",
    "□",
    "[-] ",
    "[ 1] ",
    "[1]",
    "[ ",
    "[",
    "] ",
    "口",
    "1. [ ] ",
    "-[]",
    "[ ]: ",
    "[ ] - ",
  ])("strips %j and leaves the item unchecked", (mark) => {
    expect(parse(`${mark}Send agenda`)).toEqual(createItem("Send agenda"));
  });

  it.each([
    "[ x ] ",
    "[v] ",
    "[V]",
    "[/] ",
    "[✓] ",
    "(x) ",
    "（√）",
    "✔️ ",
    "☒ ",
    "× ",
    "x ",
    "[x ",
    "x] ",
    "* [X] ",
    "2. ☑ ",
    "☐ ✓ ",
  ])("strips %j and checks the item", (mark) => {
    expect(parse(`${mark}Send agenda`)).toEqual(createItem("Send agenda", { checked: true }));
  });

  it.each([
    "-5 degrees at night",
    "-v prints the version",
    ".NET upgrade",
    "*Urgent* call",
    "+1 for the plan",
    "X axis labels",
    "x axis labels",
    "V2 launch",
    "一起吃饭",
    "口罩采购",
    "3、4月排期",
    "[12] Read the paper",
    "(a) or (b)",
    "> 50% of users",
    "×2 servers",
  ])("finds no mark in %j", (line) => {
    expect(parse(line)).toEqual(createItem(line));
  });
});

describe("owners", () => {
  it.each([
    ["Fix login@Lin", "Fix login", "Lin"],
    ["Fix login - @Lin", "Fix login", "Lin"],
    ["Fix login -> @Lin", "Fix login", "Lin"],
    ["Fix login [@Lin]", "Fix login", "Lin"],
    ["Fix login @Lin.", "Fix login.", "Lin"],
    ["Fix login (urgent, @Lin)", "Fix login (urgent)", "Lin"],
    ["Fix login (@Lin, urgent)", "Fix login (urgent)", "Lin"],
    ["Fix login Owner: @Lin", "Fix login", "Lin"],
    ["Fix login @O’Brien", "Fix login", "O’Brien"],
    ["Fix login @Anne-Marie", "Fix login", "Anne-Marie"],
    ["Fix login @Jose\u0301", "Fix login", "Jose\u0301"],
    ["Fix login ＠Ｌｉｎ", "Fix login", "Lin"],
    ["Ask @Lin about the budget", "Ask about the budget", "Lin"],
    ["Fix login @Lin/@Sam", "Fix login @Sam", "Lin"],
    ["Fix login @Lin & @Sam", "Fix login @Sam", "Lin"],
    ["@张伟负责跟进合同", "负责跟进合同", "张伟"],
    ["@Lin修复登录", "修复登录", "Lin"],
    ["修复登录 负责人：@欧阳娜娜", "修复登录", "欧阳娜娜"],
    ["修复登录 @产品设计团队", "修复登录", "产品设计团队"],
  ])("reads the owner of %j", (line, text, owner) => {
    expect(parse(line)).toEqual(createItem(text, { owner }));
  });

  it("keeps a second owner in the text", () => {
    expect(parse("Fix login @Lin @Sam")).toEqual(createItem("Fix login @Sam", { owner: "Lin" }));
  });

  it.each([
    "Upgrade react@latest",
    "Install @types/node",
    "Email Lin@Example.com",
    "发给小林@example.com",
    "See example.com/@lin",
    "Lunch @noon",
    "Review @Lin's draft",
    "@小林修复登录问题",
    `Fix login @${"a".repeat(61)}`,
  ])("finds no owner in %j", (line) => {
    expect(parse(line)).toEqual(createItem(line));
  });
});

describe("due dates", () => {
  it.each([
    "2027/03/04",
    "2027–03–04",
    "2027 - 03 - 04",
    "3/4/2027",
    "3/4/27",
    "３／４",
    "March 4th",
    "Mar. 4",
    "MAR 4",
    "4 Mar",
    "4th of March",
    "4-Mar-2027",
    "due by 3/4",
    "Due date: 3/4",
    "deadline 3/4",
    "before Mar 4",
    "on Mar 4",
    "by Thu 3/4",
    "Thursday, March 4",
    "- 3/4",
    "[3/4]",
    "三月四日",
    "27年3月4日",
    "3月4日之前",
    "3月4日截止",
    "截止日期：3/4",
    "DDL 3月4",
    "by EOD 3/4",
    "no later than Mar 4",
    "by the 4th of March",
    "3/4 (Thu)",
    "3月4日（周四）前",
    "完成时间：3月4日",
    "截止3.4",
    "due 3-4",
  ])("reads %j", (date) => {
    expect(parse(`Send report ${date}`)).toEqual(createItem("Send report", { dueDate: MARCH_4 }));
  });

  it.each([
    ["3/4 Send report", "Send report"],
    ["3/4: send report", "send report"],
    ["Demo 3/4 at 10:30", "Demo at 10:30"],
    ["Demo 2027-03-04 10:30", "Demo 10:30"],
    ["Add 1/2 cup sugar 3/4", "Add 1/2 cup sugar"],
    ["Send report3/4", "Send report"],
    ["Sprint 14 Mar 4", "Sprint 14"],
    ["3/4前提交报告", "提交报告"],
    ["3月4日前端联调", "前端联调"],
    ["请在3月4日前提交报告", "请提交报告"],
    ["Check the lobby 3/4", "Check the lobby"],
  ])("separates the date from %j", (line, text) => {
    expect(parse(line)).toEqual(createItem(text, { dueDate: MARCH_4 }));
  });

  it("takes a missing year from the reference date", () => {
    expect(parseItemLine("Send report 2/29", new Date(2028, 11, 31)).dueDate).toBe("2028-02-29");
  });

  it("takes the date with a cue word out of two", () => {
    expect(parse("Prepare 3/18 launch, due 3/4")).toEqual(
      createItem("Prepare 3/18 launch", { dueDate: MARCH_4 }),
    );
  });

  it("reads an owner whose name is a month", () => {
    expect(parse("Send report @May 3/4")).toEqual(
      createItem("Send report", { owner: "May", dueDate: MARCH_4 }),
    );
  });

  it("reads a date with a cue word directly after a Chinese owner", () => {
    expect(parse("提交报告@小林截止3月4日")).toEqual(
      createItem("提交报告", { owner: "小林", dueDate: MARCH_4 }),
    );
  });

  it("leaves the preposition before a date out of a Chinese owner", () => {
    expect(parse("请@小林在3月4日前提交报告")).toEqual(
      createItem("请提交报告", { owner: "小林", dueDate: MARCH_4 }),
    );
  });

  it.each([
    "Move launch from 3/4 to 3/8",
    "Offsite 3/4-3/8",
    "Offsite Mar 4-6",
    "团建3月4日-6日",
    "团建3月4日至3月8日",
    "Draft by 3/4, final by 3/8",
    "Send report 2/29",
    "Send report Feb 30",
    "Release v2027.3.4",
    "Release version 2027.3.4",
    "Restore backup_2027-03-04",
    "Open 2027-03-04.pdf",
    "Block 10.0.0.1/24",
    "Cut cost by 1/3 of budget",
    'Buy 3/4" pipe',
    "Add 1 1/2 cups",
    "Plan Q1/2",
    "Order 4 March tickets",
    "Maybe 4 people",
    "3月5个版本",
    "Read ISBN 978-2027-03-04",
    "Cut cost by 1/3",
    "Finish part 1/2",
    "已完成 2/3",
    "成本降低1/3",
    "提交报告 明年3月4日",
    "Invoice due 3-4 days after delivery",
  ])("finds no due date in %j", (line) => {
    expect(parse(line)).toEqual(createItem(line));
  });
});

it("ignores invisible characters and unusual spaces", () => {
  expect(parse("\ufeff[x]\u00a0Send\u200b report\t@Lin\u30003/4\r")).toEqual(
    createItem("Send report", { checked: true, owner: "Lin", dueDate: MARCH_4 }),
  );
});

it("only removes characters from the text", () => {
  const part = fc.constantFrom(
    ..."[ ] x - @ Lin 小林 3/4 2027-03-04 due ( ) , 3月4日 😀".split(" "),
    " ",
  );
  const line = fc.array(part, { maxLength: 12 }).map((parts) => parts.join(""));

  fc.assert(
    fc.property(line, (text) => {
      const remaining = Array.from(text);
      for (const character of parse(text).text) {
        expect(remaining).toContain(character);
        remaining.splice(0, remaining.indexOf(character) + 1);
      }
    }),
    { seed: 1, numRuns: 300 },
  );
});
