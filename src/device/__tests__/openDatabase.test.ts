import { openDatabaseAsync } from "expo-sqlite";

import { openDatabase } from "../openDatabase";

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));

it("opens the same file in the default directory, which iOS does not back up", async () => {
  await openDatabase();

  expect(openDatabaseAsync).toHaveBeenCalledWith("dryline.db");
});
