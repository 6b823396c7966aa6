// The days on which a series departs from its schedule, and what a new schedule does to them.
import { addDays, type Day } from "./days";
import { limits } from "./limits";
import {
  changesOf,
  firstZoneOf,
  movedOccurrences,
  occurrenceOn,
} from "./occurrences";
import type { CalendarEvent, ChangedDay } from "./records";
import {
  firstStart,
  occurrencesNear,
  repeats,
  scheduledStart,
  withoutHistory,
  type Today,
} from "./series-versions";
import { dayOf, toLocal } from "./zones";

type DayChange = Pick<ChangedDay, "date"> & Partial<ChangedDay>;

export function changeDays(
  event: CalendarEvent,
  changes: DayChange[]
): CalendarEvent {
  const days = changesOf(event);
  for (const change of changes) {
    days.set(change.date, {
      movedTo: null,
      status: "planned",
      ...days.get(change.date),
      ...change,
    });
  }
  const changedDays = [...days.values()]
    .filter(({ movedTo, status }) => movedTo || status !== "planned")
    .slice(-limits.changedDays);
  return { ...event, changedDays };
}

/** A day that a sync took away while its screen was open does not come back. */
export function changeShownDay(
  event: CalendarEvent,
  change: DayChange
): CalendarEvent {
  return occurrenceOn(event, change.date) ? changeDays(event, [change]) : event;
}

export function asScheduled({ date }: { date: Day }): ChangedDay {
  return { date, movedTo: null, status: "planned" };
}

export function asRemoved({ date }: { date: Day }): ChangedDay {
  return { date, movedTo: null, status: "removed" };
}

/** Undoes the coming changes that the schedule has no day for, or that lie from `end` on. */
function undoStaleChanges(
  event: CalendarEvent,
  { now }: Today,
  end: number
): CalendarEvent {
  const movedStarts = new Map(
    movedOccurrences(event).map(({ date, startsAt }) => [date, startsAt])
  );
  const undone = [...changesOf(event).values()].flatMap((day) => {
    const scheduled = scheduledStart(event, day.date);
    const start = movedStarts.get(day.date) ?? scheduled ?? Infinity;
    if (start <= now) return [];
    if (scheduled === undefined) return asScheduled(day);
    if (repeats(event) && day.status !== "removed" && start < end) return [];
    // Put back, a day that was moved out of the past would show there as missed.
    return scheduled <= now ? asRemoved(day) : asScheduled(day);
  });
  return changeDays(event, undone);
}

/** Of what earlier versions still have coming, only today's stays, and only if its new time has passed. */
function removeSuperseded(event: CalendarEvent, today: Today): CalendarEvent {
  const schedule = withoutHistory(event);
  const hasPassed = occurrencesNear(schedule, today).some(
    ({ startsAt }) => startsAt >= today.start && startsAt <= today.now
  );
  const superseded = occurrencesNear(event, today).filter(
    ({ date, moved, startsAt }) =>
      !moved &&
      (hasPassed ? startsAt >= today.end : startsAt > today.now) &&
      startsAt !== scheduledStart(schedule, date)
  );
  return changeDays(event, superseded.map(asRemoved));
}

/** The schedule's starts whose date belongs to another occurrence. */
function displacedStarts(event: CalendarEvent, today: Today): number[] {
  if (!repeats(event)) {
    const date = dayOf(event.startAt.local);
    const isShown = occurrenceOn(event, date)?.startsAt === firstStart(event);
    return isShown ? [] : [firstStart(event)];
  }
  return occurrencesNear(withoutHistory(event), today)
    .filter(({ date, startsAt }) => startsAt !== scheduledStart(event, date))
    .map(({ startsAt }) => startsAt);
}

/**
 * A date names one occurrence, and a past day may have used up that of a coming one,
 * as after a flight west. That one is moved in from an unused date before the series.
 */
function addDisplaced(event: CalendarEvent, today: Today): CalendarEvent {
  const [firstUsed] = [
    ...[...event.earlier, event].map(({ startAt }) => dayOf(startAt.local)),
    ...event.changedDays.map(({ date }) => date),
  ].sort();
  const added = displacedStarts(event, today)
    .filter((start) => start > today.now)
    .map((start, index) => ({
      date: addDays(firstUsed, -1 - index),
      movedTo: toLocal(start, firstZoneOf(event)),
    }));
  return changeDays(event, added);
}

/** Makes what is coming agree with the event's new schedule. No moved day stays from `end` on. */
export function followSchedule(
  event: CalendarEvent,
  today: Today,
  end: number
): CalendarEvent {
  const standing = undoStaleChanges(event, today, end);
  return addDisplaced(removeSuperseded(standing, today), today);
}
