import { analyzePlacedLines } from "../../../test/support/analyzePlacedLines";
import { placeBlocks, placeLines, placeRow } from "../../../test/support/buildBoardTokens";

const SPACING = 14;
const LEFT_TASKS = ["Book room", "Order lunch"];
const RIGHT_TASKS = ["Pay rent", "Sign lease"];
const TEAMS = ["Marketing", "Operations"];
const TEAM_COLUMNS = { Marketing: LEFT_TASKS, Operations: RIGHT_TASKS };
/** One list pitch above the first items. */
const PLAIN = { y: 6.2 };

const analyze = (...lineGroups) => analyzePlacedLines(lineGroups);
const placeTasks = (mark = "") =>
  [LEFT_TASKS, RIGHT_TASKS].flatMap((tasks, index) =>
    placeLines(
      tasks.map((task) => mark + task),
      { x: 2 + index * SPACING },
    ),
  );

describe("the top row is headings when it", () => {
  it("names statuses", () => {
    const { columns } = analyze(placeRow(["To do", "已完成"], SPACING, PLAIN), placeTasks());

    expect(columns).toEqual({ "To do": LEFT_TASKS, 已完成: RIGHT_TASKS });
  });

  it("is larger than the items", () => {
    const { columns } = analyze(
      placeRow(TEAMS, SPACING, { ...PLAIN, fontSize: 1.2 }),
      placeTasks(),
    );

    expect(columns).toEqual(TEAM_COLUMNS);
  });

  it("stands above marked items", () => {
    expect(analyze(placeRow(TEAMS, SPACING, PLAIN), placeTasks("• ")).columns).toEqual(
      TEAM_COLUMNS,
    );
  });

  it("is set apart from the items", () => {
    expect(analyze(placeRow(TEAMS, SPACING), placeTasks()).columns).toEqual(TEAM_COLUMNS);
  });

  it("is much shorter than the items", () => {
    const { columnNames } = analyze(placeRow(["Ann", "Bob"], SPACING, PLAIN), placeTasks());

    expect(columnNames).toEqual(["Ann", "Bob"]);
  });
});

describe("the top row is not headings", () => {
  it("in a list that continues in a second column", () => {
    const { layout, texts } = analyze(placeTasks());

    expect({ layout, texts }).toEqual({
      layout: "checklist",
      texts: [...LEFT_TASKS, ...RIGHT_TASKS],
    });
  });

  it("when it has marks", () => {
    const row = placeRow(["- Test", "- Review"], SPACING, PLAIN);

    expect(analyze(row, placeTasks("- ")).columnNames).toEqual([]);
  });

  it("when its text runs on into the next line", () => {
    const left = placeBlocks(["The new office|opens in May and has room for all."]);
    const right = placeBlocks(["Prices stay the|same until the end of the summer."], { x: 24 });

    expect(analyze(left, right).columnNames).toEqual([]);
  });

  it("above the scattered labels of a drawing", () => {
    const labels = ["Login", "Search", "Basket", "Payment", "Receipt", "Profile"].flatMap(
      (label, index) => placeLines([label], { x: 2 + index * 5, y: 12 + (index % 3) * 4 }),
    );

    expect(analyze(placeRow(TEAMS, SPACING, { fontSize: 1.2 }), labels).columnNames).toEqual([]);
  });
});

it("keeps an empty column", () => {
  const { columns } = analyze(placeRow(["To do", "Doing", "Done"], SPACING), placeTasks());

  expect(columns).toEqual({ "To do": LEFT_TASKS, Doing: RIGHT_TASKS, Done: [] });
});

it("finds the columns of a board without items", () => {
  expect(analyze(placeRow(["To do", "Done"], SPACING)).columns).toEqual({ "To do": [], Done: [] });
});

it("follows a heading row that drifts downwards", () => {
  const headings = ["To do", "Doing", "Done"].flatMap((text, index) =>
    placeLines([text], { x: 2 + index * SPACING, y: 3 + index * 1.2 }),
  );

  expect(analyze(headings, placeTasks()).columnNames).toEqual(["To do", "Doing", "Done"]);
});

it("joins a heading that wraps", () => {
  const wrappedHeading = placeBlocks(["In|progress"], { x: 2 + SPACING, y: 4 });

  const { columnNames } = analyze(placeLines(["To do"], { y: 4 }), wrappedHeading, placeTasks());

  expect(columnNames).toEqual(["To do", "In progress"]);
});

it("finds headings under a subtitle, and keeps the subtitle as an item", () => {
  const title = placeLines(["Offsite"], { y: 1, fontSize: 1.5 });
  const subtitle = placeLines(["Week 12"], { y: 3 });

  const { columns } = analyze(title, subtitle, placeRow(["To do", "Done"], SPACING), placeTasks());

  expect(columns).toEqual({ "To do": ["Week 12", ...LEFT_TASKS], Done: RIGHT_TASKS });
});

it("gives short items to the centred heading that is nearest", () => {
  const headings = placeRow(["To do", "Done"], SPACING, { x: 8.5 });

  expect(analyze(headings, placeTasks()).columns).toEqual({
    "To do": LEFT_TASKS,
    Done: RIGHT_TASKS,
  });
});

it("gives a second stack of cards to the left-aligned heading before it", () => {
  const secondStack = placeLines(["Call Ann"], { x: 11 });

  const { columns } = analyze(placeRow(["To do", "Done"], SPACING), placeTasks(), secondStack);

  expect(columns["To do"]).toEqual([...LEFT_TASKS, "Call Ann"]);
});

it("follows columns that lean into each other's width", () => {
  const placeLeaningColumn = (prefix, x) =>
    [1, 2, 3, 4, 5, 6].flatMap((number) =>
      placeLines([`${prefix} task ${number}`], { x: x + number, y: 6 + number * 3 }),
    );

  const { columns } = analyze(
    placeRow(["To do", "Done"], 9, { x: 4 }),
    placeLeaningColumn("Left", 2),
    placeLeaningColumn("Right", 11),
  );

  expect(columns.Done.map((text) => text.split(" ")[0])).toEqual(Array(6).fill("Right"));
});

it("turns status sections that are written one under the other into columns", () => {
  const lines = placeLines(["To do:", ...LEFT_TASKS, "Done:", ...RIGHT_TASKS]);

  expect(analyze(lines).columns).toEqual({ "To do": LEFT_TASKS, Done: RIGHT_TASKS });
});

it("keeps one-word tasks that are also status words as items", () => {
  const tasks = ["Write", "Review", "Test", "Ship"];

  expect(analyze(placeLines(tasks)).texts).toEqual(tasks);
});
