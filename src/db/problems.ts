// Edits that did not go through: those that lost to another's, and those the server refused.
import { occurrenceOn } from "@picture-steps/core/occurrences";
import type {
  CalendarEvent,
  Conflict,
  RecordOf,
} from "@picture-steps/core/records";
import {
  deleteEvent,
  detailsOf,
  editEvent,
  hasEnded,
  moveDay,
  setDayCancelled,
} from "@picture-steps/core/series";
import { dayIn, startOfDay } from "@picture-steps/core/zones";
import { and, eq, isNotNull } from "drizzle-orm";
import { readPeople } from "./accounts";
import type { Db } from "./database";
import { findRecord, putRecord, recordTables, type Editor } from "./records";
import { conflicts, outbox } from "./schema";
import { writeSecondPull } from "./second-pull";

export type LostEdit = Conflict & {
  current: RecordOf<Conflict["recordType"]> | null;
};
export type RefusedEdit = typeof outbox.$inferSelect;
export type Problems = { lost: LostEdit[]; refused: RefusedEdit[] };

export async function listProblems(
  db: Db,
  accountId: string
): Promise<Problems> {
  const mine = await db
    .select()
    .from(conflicts)
    .where(and(eq(conflicts.lostBy, accountId), eq(conflicts.deleted, false)));
  const lost = [];
  for (const conflict of mine) {
    const { recordType, ownerId, recordId } = conflict;
    lost.push({
      ...conflict,
      current: await findRecord(db, recordType, ownerId, recordId),
    });
  }
  return {
    lost,
    refused: await db.select().from(outbox).where(isNotNull(outbox.refusal)),
  };
}

/** Takes the lost version from today on. The days that passed meanwhile stay as they were shown. */
function reviveEvent(
  current: CalendarEvent,
  lost: CalendarEvent,
  now: number,
  tz: string
): CalendarEvent {
  if (current.deleted) return lost;
  if (lost.deleted || hasEnded(lost, now, tz))
    return deleteEvent(current, now, tz);
  const today = startOfDay(dayIn(now, tz), tz);
  let event = editEvent(current, detailsOf(lost), now, tz);
  for (const { date } of [...event.changedDays, ...lost.changedDays]) {
    const shown = occurrenceOn(event, date);
    const wanted = occurrenceOn(lost, date);
    if (!shown || !wanted || Math.min(shown.startsAt, wanted.startsAt) < today)
      continue;
    event = setDayCancelled(
      moveDay(event, date, wanted.startsAt),
      date,
      wanted.cancelled
    );
  }
  return event;
}

async function revive(
  editor: Editor,
  { recordType, ownerId, recordId, lost }: Conflict
): Promise<void> {
  if (!("startAt" in lost)) return putRecord(editor, recordType, lost);
  const current = await findRecord(editor.db, "event", ownerId, recordId);
  const tz =
    (await readPeople(editor.db, ownerId))?.account.tz ?? lost.startAt.tz;
  await putRecord(
    editor,
    "event",
    current ? reviveEvent(current, lost, editor.now, tz) : lost
  );
}

export async function settleLostEdit(
  editor: Editor,
  conflict: Conflict,
  choice: "current" | "mine"
): Promise<void> {
  if (choice === "mine") await revive(editor, conflict);
  await putRecord(editor, "conflict", { ...conflict, deleted: true });
}

export async function settleRefusedEdit(
  editor: Editor,
  edit: RefusedEdit,
  choice: "retry" | "forget"
): Promise<void> {
  if (choice === "retry") return putRecord(editor, edit.type, edit.record);
  const table = recordTables[edit.type];
  await editor.db.delete(outbox).where(eq(outbox.rev, edit.rev));
  const isRefused = and(eq(table.id, edit.recordId), eq(table.rev, edit.rev));
  // Offline, a record that the server has must not vanish with its reminders.
  if (edit.baseRev)
    await editor.db.update(table).set({ rev: edit.baseRev }).where(isRefused);
  else await editor.db.delete(table).where(isRefused);
  // A pull from the start brings back the server's version, if it has one.
  await writeSecondPull(editor.db, { forgottenRev: edit.rev, since: null });
  editor.written.add(edit.type);
}
