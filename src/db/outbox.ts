import type { ChangeResult, SentChange } from "@picture-steps/core/api/sync";
import { limits } from "@picture-steps/core/limits";
import { and, eq, isNull, lte, sql, type SQL } from "drizzle-orm";
import { takeWhile } from "es-toolkit";
import { isAmong, upsertRows } from "./bulk";
import type { Db } from "./database";
import { removeMeta } from "./meta";
import { recordTables } from "./records";
import {
  answers,
  conflicts,
  outbox,
  pictures,
  runs,
  type EditableType,
} from "./schema";

/** The oldest edits that fit in `room` bytes, and at least one. */
export async function nextBatch(db: Db, room: number): Promise<SentChange[]> {
  const waiting = await db
    .select({
      position: outbox.position,
      bytes: sql<number>`octet_length(${outbox.record})`,
    })
    .from(outbox)
    .where(isNull(outbox.refusal))
    .orderBy(outbox.position)
    .limit(limits.changesPerRequest);
  if (waiting.length === 0) return [];
  let total = 0;
  const last =
    takeWhile(waiting, ({ bytes }) => (total += bytes) <= room).at(-1) ??
    waiting[0];
  const { type, rev, baseRev, record } = outbox;
  const batch = await db
    .select({
      type,
      rev,
      baseRev,
      record,
      // A version that is still in dispute must not pass as settled.
      sentBack: sql`is_resend and not exists (
        select 1 from conflicts where conflicts.record_id = outbox.record_id and not deleted)`.mapWith(
        Boolean
      ),
    })
    .from(outbox)
    .where(and(isNull(outbox.refusal), lte(outbox.position, last.position)))
    .orderBy(outbox.position);
  return batch as SentChange[];
}

async function keepRefused(
  db: Db,
  { rev, message = "" }: ChangeResult
): Promise<void> {
  const [refused] = await db
    .update(outbox)
    .set({ refusal: message })
    .where(eq(outbox.rev, rev))
    .returning();
  if (!refused) return;
  const later = await db.$count(
    outbox,
    and(
      eq(outbox.type, refused.type),
      eq(outbox.recordId, refused.recordId),
      sql`${outbox.position} > ${refused.position}`
    )
  );
  if (later === 0) return;
  // A later edit is already its correction.
  await db
    .update(outbox)
    .set({ baseRev: refused.baseRev })
    .where(eq(outbox.baseRev, rev));
  await db.delete(outbox).where(eq(outbox.rev, rev));
}

export async function settleResults(
  db: Db,
  results: ChangeResult[]
): Promise<void> {
  const answered = [];
  for (const result of results) {
    if (result.status === "rejected") await keepRefused(db, result);
    else answered.push(result.rev);
  }
  await db.delete(outbox).where(isAmong(outbox.rev, answered));
}

/**
 * After the server was restored from a backup, queues everything this account may
 * write under its own rev. The server ignores the revs that it still knows.
 */
export async function queueResends(db: Db, accountId: string): Promise<void> {
  const writable: Partial<Record<EditableType, SQL>> = {
    run: eq(runs.ownerId, accountId),
    answer: eq(answers.ownerId, accountId),
    conflict: and(eq(conflicts.lostBy, accountId), eq(conflicts.deleted, true)),
  };
  for (const type of Object.keys(recordTables) as EditableType[]) {
    const table = recordTables[type];
    const rows = await db
      .select()
      .from(table)
      .where(
        and(
          sql`${table.id} not in (select record_id from outbox where type = ${type})`,
          writable[type]
        )
      );
    await upsertRows(
      db,
      outbox,
      rows.map(({ rev, ...record }) => ({
        type,
        recordId: record.id,
        ownerId: record.ownerId,
        rev,
        record,
        isResend: true,
      }))
    );
  }
  // The pull that follows marks the pictures that the server still has.
  await db
    .update(pictures)
    .set({ uploadState: "pending" })
    .where(sql`${pictures.ownerId} is not null`);
  await removeMeta(db, "communityCursor");
  await removeMeta(db, "communityCheckedAt");
}

/** How many records have edits that the server lacks. */
export async function countUnsent(db: Db, ownerId?: string): Promise<number> {
  const [{ count }] = await db
    .select({
      count: sql<number>`count(distinct ${outbox.type} || ${outbox.recordId})`,
    })
    .from(outbox)
    .where(ownerId ? eq(outbox.ownerId, ownerId) : undefined);
  return count;
}
