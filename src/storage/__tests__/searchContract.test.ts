import { buildCapture, buildDocument } from "../../../test/support/buildRecords";
import { REPOSITORY_FACTORIES } from "../../../test/support/repositoryFactories";

const getTimestamp = (day) => `2027-01-0${day}T09:00:00.000Z`;

describe.each(REPOSITORY_FACTORIES)("history in the $name repository", ({ createRepository }) => {
  let repository;

  beforeEach(async () => {
    repository = createRepository();
    await repository.open();
  });

  const createBoard = (id, options) => repository.createBoard(buildDocument(id, options));
  const listIds = async (searchText, page) =>
    (await repository.listBoards(searchText, page)).map((summary) => summary.id);

  it("summarizes a board", async () => {
    await repository.createCapture(buildCapture("capture"));
    await createBoard("board", {
      title: "Launch",
      captureId: "capture",
      updatedAt: getTimestamp(2),
      items: [{ checked: true }, {}, {}],
    });

    expect(await repository.listBoards()).toEqual([
      {
        id: "board",
        title: "Launch",
        layout: "checklist",
        updatedAt: getTimestamp(2),
        itemCount: 3,
        checkedCount: 1,
        thumbnailPath: "capture-thumbnail.jpg",
        matchingItem: null,
      },
    ]);
  });

  it("lists the most recently updated board first", async () => {
    await createBoard("middle", { updatedAt: getTimestamp(2) });
    await createBoard("newest", { updatedAt: getTimestamp(3) });
    await createBoard("oldest", { updatedAt: getTimestamp(1) });

    expect(await listIds()).toEqual(["newest", "middle", "oldest"]);
  });

  describe("with two title matches and two newer item matches", () => {
    beforeEach(async () => {
      await createBoard("b", { title: "Budget 2", updatedAt: getTimestamp(2), items: ["Budget"] });
      await createBoard("c", { title: "Sprint", updatedAt: getTimestamp(3), items: ["Budget"] });
      await createBoard("d", { title: "Retro", updatedAt: getTimestamp(4), items: ["Budget"] });
      await createBoard("a", { title: "Budget 1", updatedAt: getTimestamp(1) });
      await createBoard("e", { title: "Offsite", updatedAt: getTimestamp(5), items: ["Venue"] });
    });

    it("lists title matches before item matches", async () => {
      expect(await listIds("budget")).toEqual(["b", "a", "d", "c"]);
    });

    it("splits the matches into pages without a gap or an overlap", async () => {
      const pages = await Promise.all(
        [0, 1, 2, 3, 4].map((offset) => listIds("budget", { offset, limit: 1 })),
      );

      expect(pages).toEqual([["b"], ["a"], ["d"], ["c"], []]);
    });

    it("reports no matching item for a title match", async () => {
      const [summary] = await repository.listBoards("budget");

      expect(summary.matchingItem).toBeNull();
    });
  });

  it("reports the first matching item in display order", async () => {
    await createBoard("board", {
      columnNames: ["To do", "Done"],
      items: [
        { text: "Venue" },
        { text: "Order paper", owner: "Lin", order: 9 },
        { text: "Buy paper", columnId: "Done", order: 0 },
      ],
    });

    const [summary] = await repository.listBoards("paper");

    expect(summary.matchingItem).toEqual({ text: "Order paper", owner: "Lin" });
  });

  it.each([
    ["ignores case", "Émile's CAFÉ", "émile's café"],
    ["ignores the width of the query", "Q3 plan", "ｑ３　ｐｌａｎ"],
    ["ignores the width of the text", "Ｑ３（草案）", "q3(草案)"],
    ["finds one Chinese character", "晨会记录", "会"],
    ["ignores spaces beside Chinese in the text", "修改 App 图标", "修改app图标"],
    ["ignores spaces beside Chinese in the query", "修改App图标", "app 图标"],
    ["matches a curly apostrophe with a straight one", "Lin's plan", "Lin’s"],
    ["finds a decomposed accent", "Cafe\u0301", "café"],
    ["ignores white space around the query", "Launch", " launch "],
    ["matches a space with a line break", "two\nlines", "two lines"],
    ["finds % as text", "Grow 15%", "5%"],
    ["finds _ as text", "user_id", "r_i"],
  ])("%s", async (_name, text, searchText) => {
    await createBoard("title", { title: text });
    await createBoard("item", { title: "Other", items: [text] });

    expect(await listIds(searchText)).toEqual(["title", "item"]);
  });

  it.each(["%", "_", "L%h", "L_unch", "*", "\\", "' OR 1=1 --"])(
    "does not treat %j as a pattern",
    async (searchText) => {
      await createBoard("board", { title: "Launch", items: ["Launch"] });

      expect(await listIds(searchText)).toEqual([]);
    },
  );

  it.each(["lin", "@Lin"])("finds an owner by %j", async (searchText) => {
    await createBoard("board", { items: [{ text: "Buy paper", owner: "Lin" }] });

    expect(await listIds(searchText)).toEqual(["board"]);
  });

  it("searches the text of the last save", async () => {
    const savedDocument = buildDocument("board", { title: "Old title", items: ["Old item"] });
    const document = buildDocument("board", { title: "Renamed", items: ["Edited"] });
    await repository.createBoard(savedDocument);
    await repository.updateBoard(document, savedDocument);

    const results = await Promise.all(["old", "renamed", "edited"].map((text) => listIds(text)));

    expect(results).toEqual([[], ["board"], ["board"]]);
  });
});
