import type { Day, DayRange } from "@picture-steps/core/days";
import {
  occurrenceKey,
  occurrenceOn,
  occurrencesIn,
  type Occurrence,
  type OccurrenceRef,
} from "@picture-steps/core/occurrences";
import { spanOf } from "@picture-steps/core/planning-window";
import type { CalendarEvent } from "@picture-steps/core/records";
import type { TrackedOccurrence } from "@picture-steps/core/status";
import { dayIn } from "@picture-steps/core/zones";
import { compact, memoize, uniq } from "es-toolkit";
import type { Db } from "./database";
import { listEvents } from "./events";
import { summariseInstructions, type InstructionSummary } from "./instructions";
import { readDoneKeys } from "./outcomes";
import { findRecord } from "./records";

/** An occurrence with all that a row shows. */
export type AgendaItem = TrackedOccurrence & {
  key: string;
  /** The day it falls on in the viewer's zone. */
  day: Day;
  /** Null while the instruction is deleted, empty or not here yet. */
  instruction: InstructionSummary | null;
  pictureId: string | null;
};

/** Whose calendar, seen in which zone. */
export type CalendarView = { id: string; tz: string };

async function describe(
  db: Db,
  owner: CalendarView,
  occurrences: Occurrence[],
  done: Set<string>
): Promise<AgendaItem[]> {
  const ids = compact(
    uniq(occurrences.map(({ details }) => details.instructionId))
  );
  const instructions = new Map<string | null, InstructionSummary>(
    (await summariseInstructions(db, owner.id, ids))
      .filter(({ deleted, stepCount }) => !deleted && stepCount > 0)
      .map((summary) => [summary.id, summary])
  );
  const dayAt = memoize((instant: number) => dayIn(instant, owner.tz));
  return occurrences.map((occurrence) => {
    const key = occurrenceKey(occurrence);
    const instruction =
      instructions.get(occurrence.details.instructionId) ?? null;
    const { eventId, date, startsAt, cancelled, moved, details } = occurrence;
    // Spelled out, since spreading is several times slower over a full week.
    return {
      eventId,
      date,
      startsAt,
      cancelled,
      moved,
      details,
      key,
      day: dayAt(startsAt),
      done: done.has(key),
      instruction,
      pictureId: details.pictureId ?? instruction?.pictureId ?? null,
    };
  });
}

export async function readAgenda(
  db: Db,
  owner: CalendarView,
  range: DayRange
): Promise<AgendaItem[]> {
  const events = await listEvents(db, owner.id, range.from, range.to);
  const done = await readDoneKeys(db, owner.id, events, range);
  return describe(
    db,
    owner,
    occurrencesIn(events, spanOf(range, owner.tz)),
    done
  );
}

export type FoundItem = { item: AgendaItem; event: CalendarEvent };

export async function findAgendaItem(
  db: Db,
  owner: CalendarView,
  { eventId, date }: OccurrenceRef
): Promise<FoundItem | null> {
  const event = await findRecord(db, "event", owner.id, eventId);
  const occurrence = event && occurrenceOn(event, date);
  if (!occurrence) return null;
  const done = await readDoneKeys(db, owner.id, [], { from: date, to: date });
  const [item] = await describe(db, owner, [occurrence], done);
  return { item, event };
}
