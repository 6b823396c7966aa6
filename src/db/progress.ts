import type { Client } from "@picture-steps/core/api/accounts";
import type { ClientFacts } from "@picture-steps/core/attention";
import { toIso, type Day, type DayRange } from "@picture-steps/core/days";
import { occurrenceKey, occurrencesIn } from "@picture-steps/core/occurrences";
import { spanOf } from "@picture-steps/core/planning-window";
import {
  progressOf,
  rangeOf,
  type Progress,
  type Tally,
} from "@picture-steps/core/progress";
import { hasEnded, repeats } from "@picture-steps/core/series";
import { and, count, gte, lt } from "drizzle-orm";
import { uniq } from "es-toolkit";
import type { CalendarView } from "./agenda";
import type { Db } from "./database";
import { listEvents } from "./events";
import { summariseInstructions } from "./instructions";
import { countUnsent } from "./outbox";
import { readDoneKeys } from "./outcomes";
import { isLive } from "./records";
import { runs } from "./schema";

export type RoutineTally = Tally & {
  /** An instruction's id, or that of an event which has none. */
  id: string;
  title: string;
  pictureId: string | null;
  runs: number;
};

export type ProgressReport = Omit<Progress, "routines"> & {
  routines: RoutineTally[];
};

export async function readProgress(
  db: Db,
  owner: CalendarView,
  bars: DayRange[]
): Promise<ProgressReport> {
  const range = rangeOf(bars);
  const { start, end } = spanOf(range, owner.tz);
  const events = await listEvents(db, owner.id, range.from, range.to);
  const progress = progressOf(
    events,
    await readDoneKeys(db, owner.id, events, range),
    bars,
    owner.tz
  );
  const started = await db
    .select({ id: runs.instructionId, times: count() })
    .from(runs)
    .where(
      and(
        isLive(runs, owner.id),
        gte(runs.startedAt, toIso(start)),
        lt(runs.startedAt, toIso(end))
      )
    )
    .groupBy(runs.instructionId);
  const runCounts = new Map(started.map(({ id, times }) => [id, times]));
  const summaries = await summariseInstructions(db, owner.id);
  const instructions = new Map(
    summaries.map((summary) => [summary.id, summary])
  );
  const routines = uniq([
    ...progress.routines.keys(),
    ...runCounts.keys(),
  ]).flatMap((id) => {
    const { planned = 0, done = 0, latest } = progress.routines.get(id) ?? {};
    const named = instructions.get(id) ?? latest?.details;
    if (!named) return [];
    const pictureId = latest?.details.pictureId ?? named.pictureId;
    return {
      id,
      title: named.title,
      pictureId,
      planned,
      done,
      runs: runCounts.get(id) ?? 0,
    };
  });
  return {
    ...progress,
    routines: routines.sort((a, b) => b.done - a.done || b.planned - a.planned),
  };
}

export type ClientDay = Omit<ClientFacts, "client">;

export async function readClientDay(
  db: Db,
  { id }: Client,
  tz: string,
  day: Day
): Promise<ClientDay> {
  const range = { from: day, to: day };
  const span = spanOf(range, tz);
  const events = await listEvents(db, id, day, day);
  const done = await readDoneKeys(db, id, events, range);
  const coming = events.filter((event) =>
    repeats(event) ? !hasEnded(event, span.start) : event.startAt.local >= day
  );
  return {
    today: occurrencesIn(events, span).map((occurrence) => ({
      ...occurrence,
      done: done.has(occurrenceKey(occurrence)),
    })),
    eventZones: uniq(coming.map(({ startAt }) => startAt.tz)),
    hasUnsent: (await countUnsent(db, id)) > 0,
  };
}
