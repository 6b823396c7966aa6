import { type Database, inTransaction } from "../db/connection";
import { counters, lastRestore } from "../db/schema/sync";

/** Makes every cursor stale, and notes which versions came from the backup. */
export function markRestored(db: Database): Promise<void> {
  return inTransaction(db, async (tx) => {
    // Two commands at once must still leave one row.
    await tx.$client.query("lock last_restore in exclusive mode");
    await tx.delete(lastRestore);
    await tx.insert(lastRestore).values({});
    await tx.update(counters).set({ restoredSeq: counters.seq });
  });
}
