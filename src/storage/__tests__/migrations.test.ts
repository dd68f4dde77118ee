import { readFileSync } from "node:fs";
import path from "node:path";

import expectedContent from "../../../test/fixtures/databases/version-1.json";
import { createTestDatabase } from "../../../test/support/createTestDatabase";
import { NewerDatabaseError } from "../../types";
import { createSqliteRepository } from "../createSqliteRepository";
import { selectNumber } from "../database";
import { MIGRATIONS, migrateDatabase } from "../migrations";

const VERSION_1_BYTES = new Uint8Array(
  readFileSync(path.join(__dirname, "../../../test/fixtures/databases/version-1.db")),
);

const readSchema = (database) =>
  database.getAllAsync("SELECT name, sql FROM sqlite_schema ORDER BY name", []);

it("opens the version 1 fixture with all of its content", async () => {
  const repository = createSqliteRepository(() => createTestDatabase(VERSION_1_BYTES));
  await repository.open();

  expect({
    capture: await repository.getCapture("capture"),
    tokens: await repository.listTokens("capture"),
    document: await repository.getBoard("board"),
    settings: await repository.getSettings(),
  }).toEqual(expectedContent);
});

it("finds the version 1 fixture's board by search", async () => {
  const repository = createSqliteRepository(() => createTestDatabase(VERSION_1_BYTES));

  expect(await repository.listBoards("venue")).toMatchObject([{ id: "board" }]);
});

it("gives the version 1 fixture the schema of a new database", async () => {
  const migratedDatabase = await createTestDatabase(VERSION_1_BYTES);
  const newDatabase = await createTestDatabase();
  await migrateDatabase(migratedDatabase);
  await migrateDatabase(newDatabase);

  expect(await readSchema(migratedDatabase)).toEqual(await readSchema(newDatabase));
});

it("applies only the migrations that a database lacks", async () => {
  const database = await createTestDatabase(VERSION_1_BYTES);
  await migrateDatabase(database, [...MIGRATIONS, "ALTER TABLE boards ADD color TEXT"]);

  expect(await selectNumber(database, "PRAGMA user_version")).toBe(MIGRATIONS.length + 1);
});

it("rolls a failed migration back whole", async () => {
  const database = await createTestDatabase(VERSION_1_BYTES);
  const migrations = [...MIGRATIONS, "DELETE FROM items; SELECT unknown_column FROM boards"];

  await expect(migrateDatabase(database, migrations)).rejects.toThrow("unknown_column");
  expect(await selectNumber(database, "PRAGMA user_version")).toBe(MIGRATIONS.length);
  expect(await selectNumber(database, "SELECT count(*) FROM items")).toBe(2);
});

it("refuses a database from a newer version without changing a byte", async () => {
  const database = await createTestDatabase(VERSION_1_BYTES);
  await database.execAsync(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  const bytes = database.exportBytes();

  const repository = createSqliteRepository(async () => database);

  await expect(repository.open()).rejects.toThrow(NewerDatabaseError);
  expect(Buffer.compare(database.exportBytes(), bytes)).toBe(0);
});

it("refuses a corrupt database without starting a write", async () => {
  const database = await createTestDatabase(VERSION_1_BYTES.slice().fill(0xff, 0, 16));
  const execAsync = jest.spyOn(database, "execAsync");

  const repository = createSqliteRepository(async () => database);

  await expect(repository.open()).rejects.toThrow("not a database");
  expect(execAsync).not.toHaveBeenCalledWith(expect.stringMatching(/BEGIN|VACUUM/));
});

it("opens on a later call after a failure", async () => {
  const openDatabase = jest.fn(() => createTestDatabase(VERSION_1_BYTES));
  openDatabase.mockRejectedValueOnce(new Error("unable to open database file"));
  const repository = createSqliteRepository(openDatabase);
  await expect(repository.open()).rejects.toThrow();

  await repository.open();

  expect(await repository.countBoards()).toBe(1);
});
