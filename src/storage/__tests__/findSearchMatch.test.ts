import { findSearchMatch } from "../findSearchMatch";

it.each([
  ["Order paper today", "PAPER", "Order ", "paper", " today"],
  ["plan a plan", "plan", "", "plan", " a plan"],
  ["晨会记录", "会", "晨", "会", "记录"],
  ["😀 Ｑ３ goals", "q3", "😀 ", "Ｑ３", " goals"],
  ["先 修改 App 图标", "修改app", "先 ", "修改 App", " 图标"],
  ["Straße 5", "strasse", "", "Straße", " 5"],
  ["Le cafe\u0301 noir", "café", "Le ", "cafe\u0301", " noir"],
])("splits %j around %j", (text, searchText, before, match, after) => {
  expect(findSearchMatch(text, searchText)).toEqual({ before, match, after });
});

it.each(["", "  ", "venue"])("returns null for the search %j", (searchText) => {
  expect(findSearchMatch("Order paper", searchText)).toBeNull();
});
