// A schedule as it is shown and entered in a zone other than its own.
import { addDays, DAY } from "./days";
import { occurrencesIn } from "./occurrences";
import type { CalendarEvent, EventDetails } from "./records";
import {
  detailsOf,
  firstStart,
  repeats,
  withoutHistory,
} from "./series-versions";
import { dayIn, dayOf, timeOf, toLocal } from "./zones";

/** A clock time in a zone whose date is `shift` days ahead. */
type Reading = { tz: string; time: string; shift: number };

function readNext(event: CalendarEvent, tz: string, now: number): Reading {
  const week = { start: now, end: now + 8 * DAY };
  const next =
    occurrencesIn([withoutHistory(event)], week).at(0)?.startsAt ??
    firstStart(event);
  const shift =
    (Date.parse(dayIn(next, tz)) - Date.parse(dayIn(next, event.startAt.tz))) /
    DAY;
  return { tz, time: timeOf(toLocal(next, tz)), shift };
}

function restate(
  details: EventDetails,
  { tz, time, shift }: Reading
): EventDetails {
  const { startAt, repeat, endDate } = details;
  return {
    ...details,
    startAt: { local: `${addDays(dayOf(startAt.local), shift)}T${time}`, tz },
    repeat: {
      ...repeat,
      weekdays: repeat.weekdays.map((weekday) => (weekday + shift + 7) % 7),
    },
    endDate: endDate && addDays(endDate, shift),
  };
}

/** The same schedule as a clock in `tz` shows its next occurrence. */
export function detailsInZone(
  event: CalendarEvent,
  tz: string,
  now: number
): EventDetails {
  const details = detailsOf(event);
  if (event.startAt.tz === tz) return details;
  return restate(details, readNext(event, tz, now));
}

/** A series takes the zone that it is edited in only together with a new time. */
export function keepingZone(
  event: CalendarEvent,
  entered: EventDetails,
  now: number
): EventDetails {
  const { local, tz } = event.startAt;
  if (entered.startAt.tz === tz || !repeats(event) || !repeats(entered)) {
    return entered;
  }
  const shown = readNext(event, entered.startAt.tz, now);
  if (timeOf(entered.startAt.local) !== shown.time) return entered;
  return restate(entered, { tz, time: timeOf(local), shift: -shown.shift });
}
