import type { ReceivedChange } from "@picture-steps/core/api/sync";
import { groupBy } from "es-toolkit";
import { upsertRows } from "./bulk";
import type { Db } from "./database";
import { recordTables } from "./records";
import { outbox, pictures, type EditableType } from "./schema";

/** Takes the server's versions, except where an edit of this phone is still unanswered. */
export async function storeReceived(
  db: Db,
  changes: ReceivedChange[]
): Promise<void> {
  const waiting = await db
    .selectDistinct({ type: outbox.type, id: outbox.recordId })
    .from(outbox);
  const unsent = new Set(waiting.map(({ type, id }) => type + id));
  const records = changes
    .filter((change) => change.type !== "picture")
    .filter(({ type, record }) => !unsent.has(type + record.id));
  for (const [type, group] of Object.entries(
    groupBy(records, ({ type }) => type)
  )) {
    const rows = group.map(({ rev, record }) => ({ ...record, rev }));
    await upsertRows(db, recordTables[type as EditableType], rows);
  }
  await upsertRows(
    db,
    pictures,
    changes
      .filter((change) => change.type === "picture")
      .map(({ record }) => ({ ...record, uploadState: "uploaded" as const }))
  );
}
