import { addDays, type DayRange } from "@picture-steps/core/days";
import type { OccurrenceRef } from "@picture-steps/core/occurrences";
import type { CalendarEvent } from "@picture-steps/core/records";
import { doneKeys, type Outcome } from "@picture-steps/core/status";
import { and, between, eq, or, sql, type SQL } from "drizzle-orm";
import { isAmong } from "./bulk";
import type { Db } from "./database";
import { isLive, putRecord, type Editor } from "./records";
import { marks, runs } from "./schema";

async function listOutcomes(
  db: Db,
  ownerId: string,
  { from, to }: DayRange,
  otherDays: string[] = []
): Promise<Outcome[]> {
  const onDays = (table: typeof marks | typeof runs): SQL | undefined =>
    and(
      isLive(table, ownerId),
      or(
        between(table.occurrenceDate, from, to),
        otherDays.length > 0 ?
          isAmong(table.occurrenceDate, otherDays)
        : undefined
      )
    );
  const rows = await db.values<[string, string, number, string]>(sql`
    select event_id, occurrence_date, done, updated_at from ${marks} where ${onDays(marks)}
    union all
    select event_id, occurrence_date, true, coalesce(min(finished_at, updated_at), updated_at)
    from ${runs} where ${and(eq(runs.state, "completed"), onDays(runs))}`);
  return rows.map(([eventId, date, done, at]) => ({
    eventId,
    date,
    done: Boolean(done),
    at,
  }));
}

/** Which occurrences are done, among those that the events show on these days. */
export async function readDoneKeys(
  db: Db,
  ownerId: string,
  events: CalendarEvent[],
  range: DayRange
): Promise<Set<string>> {
  const from = addDays(range.from, -2);
  const to = addDays(range.to, 2);
  const movedHere = events
    .flatMap(({ changedDays }) => changedDays)
    .filter(
      ({ date, movedTo }) =>
        movedTo && movedTo >= from && (date < from || date > to)
    )
    .map(({ date }) => date);
  return doneKeys(await listOutcomes(db, ownerId, { from, to }, movedHere));
}

/** An editor whose time follows every outcome of the occurrence, even on a clock that is behind. */
export async function afterOutcomes(
  editor: Editor,
  ownerId: string,
  { eventId, date }: OccurrenceRef
): Promise<Editor> {
  const outcomes = await listOutcomes(editor.db, ownerId, {
    from: date,
    to: date,
  });
  const times = outcomes
    .filter((outcome) => outcome.eventId === eventId)
    .map(({ at }) => Date.parse(at) + 1);
  return { ...editor, now: Math.max(editor.now, ...times) };
}

export async function markDone(
  editor: Editor,
  ownerId: string,
  occurrence: OccurrenceRef,
  done: boolean
): Promise<void> {
  await putRecord(await afterOutcomes(editor, ownerId, occurrence), "mark", {
    id: editor.newId(),
    ownerId,
    deleted: false,
    eventId: occurrence.eventId,
    occurrenceDate: occurrence.date,
    done,
  });
}
