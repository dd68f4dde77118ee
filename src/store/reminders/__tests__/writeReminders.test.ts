import { createFakeReminderStore } from "../../../../test/fakes/createFakeReminderStore";
import { buildDocument } from "../../../../test/support/buildRecords";
import { openStoredBoard } from "../../../../test/support/openStoredBoard";
import { StorageFullError } from "../../../types";
import { editBoard, editRedone, editUndone } from "../../board";
import { selectReminderCandidates } from "../reminderSelectors";
import { writeReminders } from "../writeReminders";

const DOCUMENT = buildDocument("board", {
  items: [{ text: " Book\nthe room ", dueDate: "2027-03-04" }, "Send agenda", "Order lunch"],
});
const ITEM_IDS = DOCUMENT.items.map((item) => item.id);

async function openTestBoard(reminderOptions) {
  const reminderStore = createFakeReminderStore(reminderOptions);
  const { services, store } = await openStoredBoard(DOCUMENT, { reminderStore });
  const writeItems = (options) =>
    store.dispatch(
      writeReminders({
        listId: "list-work",
        itemIds: ITEM_IDS,
        formatNotes: () => "notes",
        ...options,
      }),
    );
  return { reminderStore, repository: services.repository, store, writeItems };
}

async function getStoredReminderIds(repository) {
  return (await repository.getBoard("board")).items.map((item) => item.reminderId);
}

beforeEach(() => jest.useFakeTimers());

it("creates a reminder with a one-line title, notes and the due date", async () => {
  const { reminderStore, writeItems } = await openTestBoard();

  await writeItems({ itemIds: [ITEM_IDS[0]] });

  expect(reminderStore.reminders).toMatchObject([
    { listId: "list-work", title: "Book the room", notes: "notes", dueDate: "2027-03-04" },
  ]);
});

it("stores each link before the next write", async () => {
  const { reminderStore, repository, writeItems } = await openTestBoard();
  const { createReminder } = reminderStore;
  const storedLinkCounts = [];
  reminderStore.createReminder = async (listId, draft) => {
    storedLinkCounts.push((await getStoredReminderIds(repository)).filter(Boolean).length);
    return createReminder(listId, draft);
  };

  await writeItems();

  expect(storedLinkCounts).toEqual([0, 1, 2]);
});

it("remembers the list", async () => {
  const { repository, writeItems } = await openTestBoard();

  await writeItems();

  expect((await repository.getSettings()).lastReminderListId).toBe("list-work");
});

it("continues after a failed item and reports it", async () => {
  const { writeItems } = await openTestBoard({ failingTitles: ["Send agenda"] });

  expect(await writeItems()).toEqual({
    addedCount: 2,
    failedItemIds: [ITEM_IDS[1]],
    unsentItemIds: [],
  });
});

it("creates no duplicate after undo and redo", async () => {
  const { reminderStore, store, writeItems } = await openTestBoard();
  store.dispatch(editBoard({ type: "updateItem", itemId: ITEM_IDS[0], changes: { owner: "Lin" } }));
  await writeItems();

  store.dispatch(editUndone());
  await writeItems();
  store.dispatch(editRedone());
  await writeItems();

  expect(reminderStore.reminders).toHaveLength(3);
});

it("stops after the current item when it is aborted, and stores that link", async () => {
  const { repository, writeItems } = await openTestBoard();
  const controller = new AbortController();

  await writeItems({ signal: controller.signal, onProgress: () => controller.abort() });

  expect(await getStoredReminderIds(repository)).toEqual(["reminder-1", null, null]);
});

it("stops when a link cannot be saved", async () => {
  const { repository, writeItems } = await openTestBoard();
  jest.spyOn(repository, "updateBoard").mockRejectedValue(new StorageFullError("disk is full"));

  expect(await writeItems()).toMatchObject({ addedCount: 1, unsentItemIds: ITEM_IDS.slice(1) });
});

it("writes nothing while earlier edits cannot be saved", async () => {
  const { reminderStore, repository, store, writeItems } = await openTestBoard();
  jest.spyOn(repository, "updateBoard").mockRejectedValue(new StorageFullError("disk is full"));
  store.dispatch(editBoard({ type: "typeTitle", title: "Plan" }));

  await writeItems();

  expect(reminderStore.reminders).toEqual([]);
});

it("offers only unchecked items with text, and skips those with a reminder", async () => {
  const items = ["New", " ", { text: "Done", checked: true }, { text: "Old", reminderId: "r" }];
  const { store } = await openStoredBoard(buildDocument("board", { items }));

  expect(selectReminderCandidates(store.getState())).toMatchObject({
    newItems: [{ text: "New" }],
    skippedItems: [{ text: "Old" }],
  });
});
