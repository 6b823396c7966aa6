import { countBy, maxBy, median, range } from "es-toolkit";
import {
  addDays,
  addMonths,
  firstOfMonth,
  type Day,
  type DayRange,
} from "./days";
import { eachOccurrence, occurrenceKey, type Occurrence } from "./occurrences";
import { spanOf } from "./planning-window";
import type { CalendarEvent, Run, Step } from "./records";
import { runStateAt } from "./runs";

export const periods = ["week", "month", "year"] as const;
export type Period = (typeof periods)[number];

export type Tally = { planned: number; done: number };

export type Progress = Tally & {
  bars: (DayRange & Tally)[];
  /** By instruction, or by event where there is none, with the latest occurrence. */
  routines: Map<string, Tally & { latest: Occurrence }>;
};

/** The chart's bars, oldest first: 7 days, 4 weeks or 12 months, ending `back` periods ago. */
export function barsOf(period: Period, today: Day, back: number): DayRange[] {
  if (period === "year") {
    return range(-11, 1).map((index) => {
      const from = addMonths(firstOfMonth(today), index - 12 * back);
      const last = addDays(addMonths(from, 1), -1);
      return { from, to: last < today ? last : today };
    });
  }
  const [count, days] = period === "week" ? [7, 1] : [4, 7];
  return range(1 - count, 1).map((index) => {
    const to = addDays(today, (index - count * back) * days);
    return { from: addDays(to, 1 - days), to };
  });
}

export function rangeOf(bars: DayRange[]): DayRange {
  return { from: bars[0].from, to: bars[bars.length - 1].to };
}

function routineIdOf({ details, eventId }: Occurrence): string {
  return details.instructionId ?? eventId;
}

/** A cancelled day is not planned, unless it was done all the same. */
export function progressOf(
  events: CalendarEvent[],
  doneKeys: Set<string>,
  bars: DayRange[],
  tz: string,
  onlyRoutine?: string
): Progress {
  const progress: Progress = {
    planned: 0,
    done: 0,
    bars: bars.map((bar) => ({ ...bar, planned: 0, done: 0 })),
    routines: new Map(),
  };
  const ends = bars.map((bar) => spanOf(bar, tz).end);
  eachOccurrence(events, spanOf(rangeOf(bars), tz), (occurrence) => {
    const done = doneKeys.has(occurrenceKey(occurrence));
    if (occurrence.cancelled && !done) return;
    const id = routineIdOf(occurrence);
    if (onlyRoutine && id !== onlyRoutine) return;
    const routine = progress.routines.get(id) ?? {
      planned: 0,
      done: 0,
      latest: occurrence,
    };
    progress.routines.set(id, routine);
    if (occurrence.startsAt > routine.latest.startsAt)
      routine.latest = occurrence;
    const bar =
      progress.bars[ends.findIndex((end) => occurrence.startsAt < end)];
    for (const tally of [progress, bar, routine]) {
      tally.planned += 1;
      tally.done += Number(done);
    }
  });
  return progress;
}

export type RunFigures = {
  completed: number;
  /** The median time that a completed run took. */
  usualTime: number | null;
  mostLeft: { index: number; times: number } | null;
};

export function runFigures(
  runs: Run[],
  steps: Step[],
  now: number
): RunFigures {
  const completed = runs.filter(({ state }) => state === "completed");
  const times = completed.flatMap(({ startedAt, finishedAt }) =>
    finishedAt ?
      Math.max(0, Date.parse(finishedAt) - Date.parse(startedAt))
    : []
  );
  const leftAt = countBy(
    runs.filter((run) => runStateAt(run, now) === "abandoned"),
    (run) => run.lastStepId ?? steps.at(run.lastStepIndex)?.id ?? ""
  );
  const left = steps
    .map(({ id }, index) => ({ index, times: leftAt[id] }))
    .filter(({ times }) => times > 0);
  return {
    completed: completed.length,
    usualTime: times.length > 0 ? median(times) : null,
    mostLeft: maxBy(left, ({ times }) => times) ?? null,
  };
}
