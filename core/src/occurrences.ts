import { DAY, toIso, type Day } from "./days";
import type { CalendarEvent, ChangedDay, EventDetails } from "./records";
import { dayOf, instantOfClock, toInstant } from "./zones";

/** `date` is the original day in the event's zone. Moving an occurrence never changes it. */
export type OccurrenceRef = { eventId: string; date: Day };

export type Occurrence = OccurrenceRef & {
  startsAt: number;
  cancelled: boolean;
  moved: boolean;
  /** The event as it was, or is, on that day. */
  details: EventDetails;
};

/** Instants, from `start` up to but not including `end`. */
export type Span = { start: number; end: number };

export function occurrenceKey({ eventId, date }: OccurrenceRef): string {
  return `${eventId}/${date}`;
}

/** Days since 1970, which began on a Thursday. The walk counts in these for speed. */
function dayNumber(day: Day): number {
  return Date.parse(day) / DAY;
}

function weekdayOfNumber(day: number): number {
  return (((day + 4) % 7) + 7) % 7;
}

/** By date. Where a record lists a date twice, the later entry holds. */
export function changesOf(event: CalendarEvent): Map<Day, ChangedDay> {
  return new Map(event.changedDays.map((day) => [day.date, day]));
}

/** The zone that `movedTo` is read in, so that a later change of zone shifts no moved day. */
export function firstZoneOf(event: CalendarEvent): string {
  return (event.earlier.at(0) ?? event).startAt.tz;
}

/** Consecutive days, beginning at day number `first`. */
type DayStrip = { first: number; days: Day[] };

function eachScheduled(
  event: CalendarEvent,
  { first, days }: DayStrip,
  visit: (occurrence: Occurrence) => void
): void {
  const { earlier, changedDays } = event;
  const changes = changedDays.length > 0 ? changesOf(event) : null;
  let next = first;
  for (let index = 0; index <= earlier.length; index++) {
    const past = earlier.at(index);
    if (past && past.until < days[0]) continue;
    const details = past ?? event;
    const { startAt, repeat, endDate } = details;
    const clock = Date.parse(`${startAt.local}:00Z`);
    const start = Math.floor(clock / DAY);
    const until = past ? dayNumber(past.until) : Infinity;
    const end = Math.min(
      repeat.kind === "none" ? start : Infinity,
      endDate ? dayNumber(endDate) : Infinity
    );
    const last = Math.min(first + days.length - 1, until, end);
    for (let day = Math.max(next, start); day <= last; day++) {
      if (
        repeat.kind === "weekly" &&
        !repeat.weekdays.includes(weekdayOfNumber(day))
      ) {
        continue;
      }
      const date = days[day - first];
      const change = changes?.get(date);
      if (change?.movedTo || change?.status === "removed") continue;
      visit({
        eventId: event.id,
        date,
        startsAt: instantOfClock(clock + (day - start) * DAY, startAt.tz),
        cancelled: change?.status === "cancelled",
        moved: false,
        details,
      });
    }
    next = Math.max(next, until + 1);
  }
}

export function movedOccurrences(event: CalendarEvent): Occurrence[] {
  return [...changesOf(event).values()].flatMap(({ date, movedTo, status }) => {
    if (!movedTo || status === "removed") return [];
    const details =
      event.earlier.find(({ until }) => dayOf(movedTo) <= until) ?? event;
    return {
      eventId: event.id,
      date,
      startsAt: toInstant(movedTo, firstZoneOf(event)),
      cancelled: status === "cancelled",
      moved: true,
      details,
    };
  });
}

/** Visits every occurrence that starts in the span, event by event, without keeping them. */
export function eachOccurrence(
  events: CalendarEvent[],
  { start, end }: Span,
  visit: (occurrence: Occurrence) => void
): void {
  // A day more at each end covers every zone's offset.
  const first = Math.floor(start / DAY) - 1;
  const length = Math.floor(end / DAY) + 2 - first;
  const days = Array.from({ length }, (_, index) =>
    dayOf(toIso((first + index) * DAY))
  );
  const visitInSpan = (occurrence: Occurrence): void => {
    if (occurrence.startsAt >= start && occurrence.startsAt < end) {
      visit(occurrence);
    }
  };
  for (const event of events) {
    if (event.deleted) continue;
    eachScheduled(event, { first, days }, visitInSpan);
    if (event.changedDays.length > 0)
      movedOccurrences(event).forEach(visitInSpan);
  }
}

/** Every occurrence that starts in the span, cancelled ones included, in time order. */
export function occurrencesIn(
  events: CalendarEvent[],
  span: Span
): Occurrence[] {
  const found: Occurrence[] = [];
  eachOccurrence(events, span, (occurrence) => found.push(occurrence));
  return found.sort((a, b) => a.startsAt - b.startsAt);
}

export function occurrenceOn(
  event: CalendarEvent,
  date: Day
): Occurrence | null {
  if (event.deleted) return null;
  let found = movedOccurrences(event).find((moved) => moved.date === date);
  eachScheduled(
    event,
    { first: dayNumber(date), days: [date] },
    (scheduled) => {
      found = scheduled;
    }
  );
  return found ?? null;
}
