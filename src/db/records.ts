import { toIso } from "@picture-steps/core/days";
import {
  recordSchemas,
  type RecordOf,
  type RecordType,
  type TypedRecord,
} from "@picture-steps/core/records";
import { and, eq, isNotNull, type SQL } from "drizzle-orm";
import { upsertRows } from "./bulk";
import type { Db } from "./database";
import {
  accounts,
  answers,
  conflicts,
  events,
  instructions,
  marks,
  outbox,
  runs,
  surveys,
  type EditableType,
} from "./schema";

export const recordTables = {
  event: events,
  instruction: instructions,
  survey: surveys,
  run: runs,
  answer: answers,
  mark: marks,
  conflict: conflicts,
};

export type RecordSubject = RecordType | "step";

type RecordTable = (typeof recordTables)[EditableType];

export function isLive(table: RecordTable, ownerId: string): SQL | undefined {
  return and(eq(table.ownerId, ownerId), eq(table.deleted, false));
}

/** Finds deleted records too. An id resolves only among its owner's records. */
export async function findRecord<T extends EditableType>(
  db: Db,
  type: T,
  ownerId: string,
  id: string
): Promise<(RecordOf<T> & { rev: string }) | null> {
  const table: RecordTable = recordTables[type];
  const [row]: unknown[] = await db
    .select()
    .from(table)
    .where(and(eq(table.id, id), eq(table.ownerId, ownerId)));
  return (row as (RecordOf<T> & { rev: string }) | undefined) ?? null;
}

/** A run that only moves on to a `step` changes neither the calendar nor the reminders. */
export function subjectOf({ type, record }: TypedRecord): RecordSubject {
  return type === "run" && record.state === "in_progress" ? "step" : type;
}

/** What one save works with. */
export type Editor = {
  db: Db;
  accountId: string;
  now: number;
  newId: () => string;
  written: Set<RecordSubject>;
};

/**
 * Stores an edit and queues it for the server. `openedRev` is the rev that a form
 * was filled from: if another has arrived since, the server keeps that one as a
 * conflict rather than taking it as knowingly replaced.
 */
export async function putRecord<T extends EditableType>(
  { db, now, newId, written }: Editor,
  type: T,
  fields: Omit<RecordOf<T>, "updatedAt">,
  openedRev?: string
): Promise<void> {
  const record = recordSchemas[type].parse({
    ...fields,
    updatedAt: toIso(now),
  });
  const { id, ownerId } = record;
  if ((await db.$count(accounts, eq(accounts.id, ownerId))) === 0) {
    throw new Error("This calendar is no longer on the phone");
  }
  const current = await findRecord(db, type, ownerId, id);
  const [refused] = await db
    .delete(outbox)
    .where(
      and(
        eq(outbox.type, type),
        eq(outbox.recordId, id),
        isNotNull(outbox.refusal)
      )
    )
    .returning({ baseRev: outbox.baseRev });
  const baseRev =
    refused ? refused.baseRev : (openedRev ?? current?.rev ?? null);
  const rev = newId();
  await upsertRows<RecordTable>(db, recordTables[type], [{ ...record, rev }]);
  await db
    .insert(outbox)
    .values({ type, recordId: id, ownerId, rev, baseRev, record });
  written.add(subjectOf({ type, record } as TypedRecord));
}
