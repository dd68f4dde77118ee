/** Usual column headings, in lower case and without spaces. */
const STATUS_WORDS = new Set(
  [
    "backlog todo ready next now later planned new open notstarted icebox",
    "doing inprogress wip ongoing started active blocked waiting onhold",
    "review inreview testing test qa verify done complete completed finished shipped released",
    "start stop continue keep wentwell toimprove actions actionitems ideas",
    "today tomorrow thisweek nextweek monday tuesday wednesday thursday friday mon tue wed thu fri",
    "待办 待处理 待开始 未开始 计划 需求 进行中 处理中 开发 开发中 测试 测试中 待测试 待审核 审核中",
    "评审 阻塞 暂停 完成 已完成 上线 已上线 发布 已发布 本周 下周 今天 明天 周一 周二 周三 周四 周五",
  ].flatMap((words) => words.split(" ")),
);

/** Ignores case, punctuation and a count, so "To-Do (3):" matches. The recognizer reads O as 0. */
export function isStatusWord(text: string): boolean {
  const letters = text
    .toLowerCase()
    .replace(/[(（]\d+[)）]/, "")
    .replace(/0/g, "o")
    .replace(/[^a-z\u3400-\u9fff]/g, "");
  return STATUS_WORDS.has(letters);
}
