import { createI18n } from "../../../i18n";
import { describeDraft } from "../describeDraft";

const { t } = createI18n("en");

function buildItem(owner = "", dueDate = null) {
  return { text: "Task", checked: false, owner, dueDate, sourceTokenIds: [], columnIndex: 0 };
}

it("counts the columns and cards of a kanban board", () => {
  const draft = { layout: "kanban", title: null, columnNames: ["A", "B"], items: [buildItem()] };

  expect(describeDraft(draft, t)).toEqual({ headline: "Kanban", counts: "2 columns · 1 card" });
});

it("names the title, and counts each owner once", () => {
  const items = [buildItem("Lin", "2027-03-04"), buildItem("Lin")];

  expect(
    describeDraft({ layout: "checklist", title: "Launch", columnNames: [], items }, t),
  ).toEqual({
    headline: "A checklist titled “Launch”",
    counts: "2 items · 1 owner · 1 due date",
  });
});
