import { toIso, type DayRange } from "@picture-steps/core/days";
import { spanOf } from "@picture-steps/core/planning-window";
import {
  progressOf,
  rangeOf,
  type Progress,
  type Tally,
} from "@picture-steps/core/progress";
import { and, count, gte, lt } from "drizzle-orm";
import { uniq } from "es-toolkit";
import type { CalendarView } from "./agenda";
import type { Db } from "./database";
import { listEvents } from "./events";
import { summariseInstructions } from "./instructions";
import { readDoneKeys } from "./outcomes";
import { isLive } from "./records";
import { runs } from "./schema";

type RoutineTally = Tally & {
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
