/**
 * `secure_delete` zeroes a deleted row, but not the copies of it that B-tree rebalancing left in the
 * unused space of other pages. Only VACUUM removes those. VACUUM cannot run inside a transaction and
 * needs free disk space, so a row in `pending_compaction` records the need until it has succeeded.
 */
import { runTransaction, selectNumber } from "./database";
import type { SqlDatabase } from "./database";

/** Never rejects: after a failure, the next launch or deletion tries again. */
export async function compactIfPending(database: SqlDatabase): Promise<void> {
  try {
    if ((await selectNumber(database, "SELECT count(*) FROM pending_compaction")) > 0) {
      await database.execAsync("VACUUM; DELETE FROM pending_compaction");
    }
  } catch {
    // The `pending_compaction` row remains.
  }
}

/** Runs `deleteRows` in one transaction, then removes every trace of the rows from the file. */
export async function eraseRows(database: SqlDatabase, deleteRows: () => Promise<unknown>) {
  await runTransaction(database, async () => {
    await deleteRows();
    await database.execAsync("REPLACE INTO pending_compaction VALUES (1)");
  });
  await compactIfPending(database);
}
