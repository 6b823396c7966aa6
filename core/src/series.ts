// Changes to an event. None of them alters what a past day of a series shows.
import { isEqual, pick } from "es-toolkit";
import { addDays, DAY, type Day } from "./days";
import { occurrenceOn, occurrencesIn } from "./occurrences";
import {
  eventDetailsSchema,
  type CalendarEvent,
  type ChangedDay,
  type EventDetails,
} from "./records";
import { dayIn, dayOf, timeOf, toInstant, toLocal } from "./zones";

export function detailsOf(event: EventDetails): EventDetails {
  return pick(event, eventDetailsSchema.keyof().options);
}

export function repeats(details: EventDetails): boolean {
  return details.repeat.kind !== "none";
}

function isSeries(event: CalendarEvent): boolean {
  return repeats(event) || event.earlier.length > 0;
}

/** The event's versions, the present one included, as far as they reach up to `last`. */
function versionsThrough(
  event: CalendarEvent,
  last: Day
): CalendarEvent["earlier"] {
  return [...event.earlier, { ...detailsOf(event), until: last }]
    .map((version) =>
      version.until > last ? { ...version, until: last } : version
    )
    .filter(
      ({ until }, index, all) => index === 0 || until > all[index - 1].until
    );
}

function shownOn({ date, movedTo }: ChangedDay): Day {
  return movedTo ? dayOf(movedTo) : date;
}

function hasPast(event: CalendarEvent, today: Day): boolean {
  return (
    [...event.earlier, event].some(
      ({ startAt }) => dayOf(startAt.local) < today
    ) || event.changedDays.some((day) => shownOn(day) < today)
  );
}

function scheduledStart(event: CalendarEvent, date: Day): number | undefined {
  return occurrenceOn({ ...event, changedDays: [] }, date)?.startsAt;
}

/** Today follows an edit, unless that would put it in the past or erase what has begun. */
function firstEditedDay(
  event: CalendarEvent,
  details: EventDetails,
  now: number
): Day {
  const today = dayIn(now, event.startAt.tz);
  const before = scheduledStart(event, today);
  const after = scheduledStart({ ...event, ...details, earlier: [] }, today);
  const follows = before === after || (after ?? before ?? Infinity) > now;
  return follows ? today : addDays(today, 1);
}

export function editEvent(
  event: CalendarEvent,
  details: EventDetails,
  now: number
): CalendarEvent {
  if (isEqual(detailsOf(event), details)) return event;
  const keepsPast =
    (isSeries(event) || repeats(details)) &&
    hasPast(event, dayIn(now, event.startAt.tz));
  const first = keepsPast ? firstEditedDay(event, details, now) : "";
  const edited = {
    ...event,
    ...details,
    earlier: keepsPast ? versionsThrough(event, addDays(first, -1)) : [],
  };
  const endsEarlier =
    details.endDate !== event.endDate ? details.endDate : null;
  const stillStands = (day: ChangedDay): boolean =>
    scheduledStart(edited, day.date) !== undefined &&
    !(endsEarlier && shownOn(day) > endsEarlier);
  return withChangedDays(edited, first, stillStands);
}

/** Drops the changed days from `first` on that no longer stand. */
function withChangedDays(
  event: CalendarEvent,
  first: Day,
  stands: (day: ChangedDay) => boolean
): CalendarEvent {
  const changedDays = event.changedDays.flatMap((day): ChangedDay[] => {
    if (shownOn(day) < first || stands(day)) return [day];
    // Without its entry, a day moved out of the past would show there again.
    return day.date < first ? [{ ...day, status: "removed" }] : [];
  });
  return { ...event, changedDays };
}

/** A series that has a past ends yesterday. Any other event is deleted. */
export function deleteEvent(event: CalendarEvent, now: number): CalendarEvent {
  const today = dayIn(now, event.startAt.tz);
  if (!isSeries(event) || !hasPast(event, today)) {
    return { ...event, deleted: true };
  }
  const endDate = addDays(today, -1);
  const earlier = versionsThrough(event, endDate);
  return withChangedDays({ ...event, earlier, endDate }, today, () => false);
}

/** Whether a series has nothing left from today on, so that deleting it would change nothing. */
export function hasEnded(event: CalendarEvent, now: number): boolean {
  const today = dayIn(now, event.startAt.tz);
  return (
    event.endDate !== null &&
    event.endDate < today &&
    event.changedDays.every(
      (day) => day.status === "removed" || shownOn(day) < today
    )
  );
}

function changeDay(
  event: CalendarEvent,
  date: Day,
  change: Partial<ChangedDay>
): CalendarEvent {
  const day: ChangedDay = {
    date,
    movedTo: null,
    status: "planned",
    ...event.changedDays.find((other) => other.date === date),
    ...change,
  };
  const others = event.changedDays.filter((other) => other.date !== date);
  const isPlain = day.status === "planned" && !day.movedTo;
  return { ...event, changedDays: isPlain ? others : [...others, day] };
}

export function setDayCancelled(
  event: CalendarEvent,
  date: Day,
  cancelled: boolean
): CalendarEvent {
  return changeDay(event, date, {
    status: cancelled ? "cancelled" : "planned",
  });
}

export function moveDay(
  event: CalendarEvent,
  date: Day,
  to: number
): CalendarEvent {
  const isBack = to === scheduledStart(event, date);
  return changeDay(event, date, {
    movedTo: isBack ? null : toLocal(to, event.startAt.tz),
  });
}

/** The same schedule as a clock in `tz` shows its next occurrence. */
export function detailsInZone(
  event: CalendarEvent,
  tz: string,
  now: number
): EventDetails {
  const details = detailsOf(event);
  const { startAt, repeat, endDate } = details;
  if (startAt.tz === tz) return details;
  const plain = { ...event, earlier: [], changedDays: [] };
  const next =
    occurrencesIn([plain], { start: now, end: now + 8 * DAY }).at(0)
      ?.startsAt ?? toInstant(startAt.local, startAt.tz);
  const shift =
    (Date.parse(dayIn(next, tz)) - Date.parse(dayIn(next, startAt.tz))) / DAY;
  const firstDay = addDays(dayOf(startAt.local), shift);
  return {
    ...details,
    startAt: { local: `${firstDay}T${timeOf(toLocal(next, tz))}`, tz },
    repeat: {
      ...repeat,
      weekdays: repeat.weekdays.map((weekday) => (weekday + shift + 7) % 7),
    },
    endDate: endDate && addDays(endDate, shift),
  };
}
