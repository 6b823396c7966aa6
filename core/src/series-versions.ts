// Where an event's past ends, and the earlier versions that keep it.
import { pick } from "es-toolkit";
import { addDays, DAY, type Day } from "./days";
import { limits } from "./limits";
import {
  firstZoneOf,
  movedOccurrences,
  occurrenceOn,
  occurrencesIn,
  type Occurrence,
  type Span,
} from "./occurrences";
import { spanOf } from "./planning-window";
import {
  eventDetailsSchema,
  type CalendarEvent,
  type EventDetails,
} from "./records";
import { dayIn, toInstant } from "./zones";

/** The present day of whoever looks at the calendar. What starts before it is the past. */
export type Today = Span & { now: number };

/** Zones are up to 26 hours apart, so further from today than this they all agree on what is past. */
export const NEAR = 3 * DAY;

const detailKeys = eventDetailsSchema.keyof().options;

export function todayAt(now: number, tz: string): Today {
  const day = dayIn(now, tz);
  return { ...spanOf({ from: day, to: day }, tz), now };
}

export function detailsOf(event: EventDetails): EventDetails {
  return pick(event, detailKeys);
}

export function repeats(details: EventDetails): boolean {
  return details.repeat.kind !== "none";
}

export function firstStart({ startAt }: EventDetails): number {
  return toInstant(startAt.local, startAt.tz);
}

/** The event as if its present schedule were all that it ever had. */
export function withoutHistory(event: CalendarEvent): CalendarEvent {
  return { ...event, earlier: [], changedDays: [] };
}

/** When a date would start if it had not been moved or removed. */
export function scheduledStart(
  event: CalendarEvent,
  date: Day
): number | undefined {
  const version = event.earlier.find(({ until }) => date <= until);
  return occurrenceOn(withoutHistory({ ...event, ...version }), date)?.startsAt;
}

export function occurrencesNear(
  event: CalendarEvent,
  { start, end }: Span
): Occurrence[] {
  return occurrencesIn([event], { start: start - NEAR, end: end + NEAR });
}

export function hasPast(event: CalendarEvent, today: Today): boolean {
  return [
    ...[...event.earlier, event].map(firstStart),
    ...movedOccurrences(event).map(({ startsAt }) => startsAt),
  ].some((start) => start < today.start);
}

export function latest(days: Day[]): Day {
  return days.reduce((last, day) => (day > last ? day : last));
}

/** The last date that is over in `tz`, or whose version a past day shows. */
export function lastPastDate(
  event: CalendarEvent,
  today: Today,
  tz: string
): Day {
  const shown = occurrencesNear(event, today)
    .filter(({ startsAt }) => startsAt < today.start)
    .map(({ date, moved, startsAt }) =>
      moved ? dayIn(startsAt, firstZoneOf(event)) : date
    );
  return latest([addDays(dayIn(today.start, tz), -1), ...shown]);
}

/** The event's versions, the present one included, as far as they reach up to `last`. */
export function versionsThrough(
  event: CalendarEvent,
  last: Day
): CalendarEvent["earlier"] {
  const [first, ...later] = [
    ...event.earlier,
    { ...detailsOf(event), until: last },
  ]
    .map((version) =>
      version.until > last ? { ...version, until: last } : version
    )
    .filter(
      ({ until }, index, all) => index === 0 || until > all[index - 1].until
    );
  // A full history gives up its oldest edit, or the event could never be saved again.
  return [first, ...later.slice(1 - limits.earlierVersions)];
}
