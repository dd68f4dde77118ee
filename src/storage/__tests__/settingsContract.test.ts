import { buildCapture, buildDocument } from "../../../test/support/buildRecords";
import { REPOSITORY_FACTORIES } from "../../../test/support/repositoryFactories";
import { DEFAULT_SETTINGS } from "../../types";

describe.each(REPOSITORY_FACTORIES)("settings in the $name repository", ({ createRepository }) => {
  let repository;

  beforeEach(async () => {
    repository = createRepository();
    await repository.open();
  });

  it("starts with the default settings", async () => {
    expect(await repository.getSettings()).toEqual(DEFAULT_SETTINGS);
  });

  it("merges successive changes", async () => {
    await repository.updateSettings({ defaultExport: "text" });
    await repository.updateSettings({ lastReminderListId: "12" });

    expect(await repository.getSettings()).toEqual({
      defaultExport: "text",
      lastReminderListId: "12",
    });
  });

  it("resets a setting to null", async () => {
    await repository.updateSettings({ lastReminderListId: "list" });
    await repository.updateSettings({ lastReminderListId: null });

    expect(await repository.getSettings()).toEqual(DEFAULT_SETTINGS);
  });

  it("does not count settings as content", async () => {
    await repository.updateSettings({ defaultExport: "text" });

    expect(await repository.getContentByteCount()).toBe(0);
  });

  it("counts a board as content", async () => {
    await repository.createBoard(buildDocument("board"));

    expect(await repository.getContentByteCount()).toBeGreaterThan(0);
  });

  it("is as new after deleteAllRows", async () => {
    await repository.createCapture(buildCapture("capture"));
    await repository.createBoard(buildDocument("board", { items: ["Item"] }));
    await repository.updateSettings({ lastReminderListId: "list" });
    await repository.deleteAllRows();

    expect(await repository.listBoards()).toEqual([]);
    expect(await repository.listUnfinishedCaptures()).toEqual([]);
    expect(await repository.getSettings()).toEqual(DEFAULT_SETTINGS);
    expect(await repository.getContentByteCount()).toBe(0);
  });
});
