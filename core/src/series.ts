// Changes to an event. None of them alters what a past day of a series shows.
// `tz` is the zone that the calendar is seen in, which decides where today begins.
import { isEqual, pick } from "es-toolkit";
import { addDays, type Day } from "./days";
import { firstZoneOf, movedOccurrences, type Occurrence } from "./occurrences";
import type { CalendarEvent, EventDetails } from "./records";
import {
  asRemoved,
  asScheduled,
  changeDays,
  changeShownDay,
  followSchedule,
} from "./series-days";
import {
  detailsOf,
  firstStart,
  hasPast,
  lastPastDate,
  latest,
  NEAR,
  occurrencesNear,
  repeats,
  scheduledStart,
  todayAt,
  versionsThrough,
  withoutHistory,
  type Today,
} from "./series-versions";
import { detailsInZone, keepingZone } from "./series-zones";
import { dayIn, dayOf, startOfDay, toLocal } from "./zones";

export { detailsInZone, detailsOf, repeats };

function hasSchedule(event: CalendarEvent, details: EventDetails): boolean {
  const keys = ["startAt", "repeat", "endDate"] as const;
  return isEqual(pick(event, keys), pick(details, keys));
}

function isSeries(event: CalendarEvent): boolean {
  return repeats(event) || event.earlier.length > 0;
}

/** Today follows an edit, unless that would put it in the past or erase what has begun. */
function editFromToday(
  event: CalendarEvent,
  details: EventDetails,
  today: Today
): CalendarEvent {
  const schedule = withoutHistory({ ...event, ...details });
  const isRescheduled = !hasSchedule(event, details);
  const kept = [{ ...event, changedDays: [] }, schedule]
    .flatMap((version) => occurrencesNear(version, today))
    .filter(({ date, startsAt }) => {
      const next = scheduledStart(schedule, date);
      const follows = isRescheduled && (next ?? startsAt) > today.now;
      return !follows && next !== scheduledStart(event, date);
    })
    .map(({ date }) => date);
  const last = latest([
    lastPastDate(event, today, details.startAt.tz),
    ...kept,
  ]);
  return { ...event, ...details, earlier: versionsThrough(event, last) };
}

export function editEvent(
  event: CalendarEvent,
  entered: EventDetails,
  now: number,
  tz = entered.startAt.tz
): CalendarEvent {
  const details = keepingZone(event, entered, now);
  if (isEqual(detailsOf(event), details)) return event;
  const today = todayAt(now, tz);
  const hasHistory = event.earlier.length + event.changedDays.length > 0;
  const touchesPast =
    (repeats(event) || repeats(details)) &&
    Math.min(firstStart(event), firstStart(details)) < today.start;
  if (!hasHistory && !touchesPast) return { ...event, ...details };
  const edited = editFromToday(event, details, today);
  if (hasSchedule(event, details)) return edited;
  const { endDate, startAt } = details;
  const endsSooner = endDate && (!event.endDate || endDate < event.endDate);
  const end =
    endsSooner ? startOfDay(addDays(endDate, 1), startAt.tz) : Infinity;
  return followSchedule(edited, today, end);
}

/** What an event that ends about now still shows from today on. */
function leftFromToday(event: CalendarEvent, today: Today): Occurrence[] {
  return [...occurrencesNear(event, today), ...movedOccurrences(event)].filter(
    ({ startsAt }) => startsAt >= today.start
  );
}

/** A series that has a past ends yesterday. Any other event is deleted. */
export function deleteEvent(
  event: CalendarEvent,
  now: number,
  tz = event.startAt.tz
): CalendarEvent {
  const today = todayAt(now, tz);
  if (!isSeries(event) || !hasPast(event, today)) {
    return { ...event, deleted: true };
  }
  const endDate = lastPastDate(event, today, event.startAt.tz);
  const ended = { ...event, endDate, earlier: versionsThrough(event, endDate) };
  const needless = event.changedDays.filter(
    ({ date, movedTo }) => date > endDate && !movedTo
  );
  return changeDays(ended, [
    ...needless.map(asScheduled),
    ...leftFromToday(ended, today).map(asRemoved),
  ]);
}

/** Whether a series has nothing left from today on, so that deleting it would change nothing. */
export function hasEnded(
  event: CalendarEvent,
  now: number,
  tz = event.startAt.tz
): boolean {
  const today = todayAt(now, tz);
  const lastDate =
    event.endDate ?? (repeats(event) ? null : dayOf(event.startAt.local));
  return (
    isSeries(event) &&
    lastDate !== null &&
    lastDate < dayIn(today.end + NEAR, event.startAt.tz) &&
    leftFromToday(event, today).length === 0
  );
}

export function setDayCancelled(
  event: CalendarEvent,
  date: Day,
  cancelled: boolean
): CalendarEvent {
  const status = cancelled ? "cancelled" : "planned";
  return changeShownDay(event, { date, status });
}

export function moveDay(
  event: CalendarEvent,
  date: Day,
  to: number
): CalendarEvent {
  const isBack = to === scheduledStart(event, date);
  const movedTo = isBack ? null : toLocal(to, firstZoneOf(event));
  return changeShownDay(event, { date, movedTo });
}
