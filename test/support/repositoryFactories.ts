import { createSqliteRepository } from "../../src/storage/createSqliteRepository";
import { createMemoryRepository } from "../fakes/createMemoryRepository";
import { createTestDatabase } from "./createTestDatabase";

/** The table for `describe.each` in the contract tests. */
export const REPOSITORY_FACTORIES = [
  { name: "SQLite", createRepository: () => createSqliteRepository(() => createTestDatabase()) },
  { name: "in-memory", createRepository: createMemoryRepository },
];
