export function buildDocument({
  title = "Plan",
  layout = "checklist",
  columns = [],
  items = [],
} = {}) {
  return {
    board: {
      id: "board",
      title,
      layout,
      captureId: null,
      columnIds: columns.map((_, i) => `column-${i}`),
      createdAt: "2027-01-10T09:00:00.000Z",
      updatedAt: "2027-01-10T09:00:00.000Z",
      exportedAt: null,
    },
    columns: columns.map((name, order) => ({
      id: `column-${order}`,
      boardId: "board",
      name,
      order,
    })),
    items: items.map((item, order) => ({
      id: `item-${order}`,
      boardId: "board",
      columnId: null,
      order,
      text: "",
      checked: false,
      owner: "",
      dueDate: null,
      sourceTokenIds: [],
      reminderId: null,
      ...item,
    })),
  };
}
