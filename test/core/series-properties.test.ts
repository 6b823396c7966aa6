import { DAY, MINUTE } from "@picture-steps/core/days";
import { occurrenceOn, occurrencesIn } from "@picture-steps/core/occurrences";
import { eventSchema } from "@picture-steps/core/records";
import {
  deleteEvent,
  detailsInZone,
  detailsOf,
  editEvent,
  hasEnded,
  moveDay,
  setDayCancelled,
} from "@picture-steps/core/series";
import { isEqual, pick, range, uniq } from "es-toolkit";
import * as fc from "fast-check";
import { Temporal } from "temporal-polyfill";
import { expect, test } from "vitest";
import {
  anEvent,
  at,
  clockAt,
  daily,
  HELSINKI,
  NEW_YORK,
  once,
  plusDays,
  weekly,
} from "./support";

const numRuns = Number(process.env.SERIES_HISTORIES ?? 150);

// Histories cross the spring clock changes of America and Europe.
const FIRST_DAY = "2027-03-11";

const time = fc.constantFrom(
  "00:00",
  "02:30",
  "03:30",
  "08:00",
  "13:00",
  "20:00",
  "23:50"
);
const repeat = fc.oneof(
  fc.constantFrom(daily, daily, once),
  fc.subarray(range(7), { minLength: 1 }).map((days) => weekly(...days))
);
const daysAhead = fc.integer({ min: 0, max: 4 });
const kind = (name, fields = {}) =>
  fc.record({ kind: fc.constant(name), ...fields });
const changes = fc.record(
  {
    time,
    repeat,
    startsIn: fc.integer({ min: -3, max: 4 }),
    endsIn: fc.option(fc.integer({ min: -2, max: 6 }), { freq: 2 }),
  },
  { requiredKeys: [] }
);
const action = fc.oneof(
  { weight: 3, arbitrary: kind("reschedule", { changes }) },
  {
    weight: 2,
    arbitrary: kind("reschedule", { changes: fc.record({ time }) }),
  },
  { weight: 3, arbitrary: kind("move", { index: fc.nat(3), daysAhead, time }) },
  kind("cancel", { index: fc.nat(3) }),
  kind("rename"),
  kind("delete")
);
const waitMinutes = fc.constantFrom(0, 10, 180, 420, 720, 1440, 3000);

const dayAt = (instant, tz) => clockAt(instant, tz).slice(0, 10);
const scheduleOf = (event) => pick(event, ["startAt", "repeat", "endDate"]);
const startsOf = (occurrences) => occurrences.map(({ startsAt }) => startsAt);
const isSingle = (event) =>
  event.repeat.kind === "none" && event.earlier.length === 0;
const plain = (occurrence) => ({
  ...occurrence,
  details: detailsOf(occurrence.details),
});

function viewAt(now, tz) {
  const today = dayAt(now, tz);
  const midnight = at(today, tz);
  const [first, last] = [at("2027-02-01"), now + 14 * DAY];
  const within = (start, end) => (event) =>
    occurrencesIn([event], { start, end }).map(plain);
  return {
    now,
    tz,
    today,
    all: within(first, last),
    past: within(first, midnight),
    fromToday: within(midnight, last),
    coming: within(now + 1, now + 7 * DAY),
  };
}

/** The coming week of a schedule, worked out without the code under test. */
function promisedBy({ startAt, repeat, endDate }, { now, today }) {
  const [firstDate, clock] = startAt.local.split("T");
  return range(-2, 10)
    .map((days) => plusDays(today, days))
    .filter((date) => date >= firstDate && date <= (endDate ?? date))
    .filter((date) => repeat.kind !== "none" || date === firstDate)
    .filter(
      (date) =>
        repeat.kind !== "weekly" ||
        repeat.weekdays.includes(Temporal.PlainDate.from(date).dayOfWeek % 7)
    )
    .map((date) => ({ date, startsAt: at(`${date}T${clock}`, startAt.tz) }))
    .filter(({ startsAt }) => startsAt > now && startsAt < now + 7 * DAY);
}

/** What the Event Editor hands over after these changes. */
function entered(
  event,
  { time, repeat, startsIn, endsIn },
  { now, today, tz }
) {
  const form = detailsInZone(event, tz, now);
  const [date, clock] = form.startAt.local.split("T");
  const local = `${startsIn === undefined ? date : plusDays(today, startsIn)}T${time ?? clock}`;
  const details = {
    ...form,
    startAt: { local, tz },
    repeat: repeat ?? form.repeat,
  };
  if (endsIn === null || details.repeat.kind === "none") details.endDate = null;
  else if (endsIn !== undefined) details.endDate = plusDays(today, endsIn);
  return details;
}

const actions = {
  reschedule(event, { changes }, view) {
    const details = entered(event, changes, view);
    const edited = editEvent(event, details, view.now, view.tz);
    if (edited.startAt.tz === view.tz)
      expect(detailsOf(edited)).toEqual(details);
    if (isEqual(scheduleOf(edited), scheduleOf(event))) return edited;

    const promised = promisedBy(edited, view);
    const coming = view.coming(edited);
    const staysMoved = ({ date }) =>
      edited.repeat.kind !== "none" &&
      occurrenceOn(event, date)?.moved &&
      occurrenceOn(event, date).startsAt ===
        occurrenceOn(edited, date)?.startsAt;
    const lost = promised.filter(
      (one) => !staysMoved(one) && !startsOf(coming).includes(one.startsAt)
    );
    expect(lost).toEqual([]);

    const leftOver = coming.filter(
      ({ moved, startsAt }) =>
        !moved &&
        !startsOf(promised).includes(startsAt) &&
        dayAt(startsAt, view.tz) > view.today
    );
    expect(leftOver).toEqual([]);
    return edited;
  },

  rename(event, _, view) {
    const details = { ...detailsOf(event), title: `${event.title}!` };
    const renamed = editEvent(event, details, view.now, view.tz);
    const times = (one) =>
      view.all(one).map((day) => pick(day, ["date", "startsAt", "cancelled"]));
    expect(times(renamed)).toEqual(times(event));
    return renamed;
  },

  move(event, { index, daysAhead, time }, view) {
    const day = view.fromToday(event).at(index);
    if (!day || (day.details.repeat.kind === "none" && !day.moved))
      return event;
    const to = at(`${plusDays(view.today, daysAhead)}T${time}`, view.tz);
    const moved = moveDay(event, day.date, to);
    expect(occurrenceOn(moved, day.date).startsAt).toBe(to);
    return moved;
  },

  cancel(event, { index }, view) {
    const day = view.fromToday(event).at(index);
    if (!day) return event;
    const cancelled = !day.cancelled;
    const changed = setDayCancelled(event, day.date, cancelled);
    expect(view.all(changed)).toEqual(
      view
        .all(event)
        .map((other) =>
          other.date === day.date ? { ...other, cancelled } : other
        )
    );
    return changed;
  },

  delete(event, _, view) {
    const deleted = deleteEvent(event, view.now, view.tz);
    expect(view.fromToday(deleted)).toEqual([]);
    expect(deleted.deleted || hasEnded(deleted, view.now, view.tz)).toBe(true);
    return deleted;
  },
};

function expectSound(before, after, view) {
  expect(eventSchema.parse(after)).toEqual(after);
  if (!isSingle(before) || !isSingle(after))
    expect(view.past(after)).toEqual(view.past(before));
  const all = view.all(after);
  const dates = all.map(({ date }) => date);
  expect(dates).toEqual(uniq(dates));
  expect(startsOf(dates.map((date) => occurrenceOn(after, date)))).toEqual(
    startsOf(all)
  );
  if (hasEnded(after, view.now, view.tz))
    expect(view.fromToday(after)).toEqual([]);
}

test.each([
  ["at home", [HELSINKI]],
  ["across the Atlantic", [HELSINKI, NEW_YORK]],
  [
    "across the date line",
    [HELSINKI, "Asia/Kathmandu", "Pacific/Kiritimati", "Pacific/Pago_Pago"],
  ],
])(
  "any changes made %s keep the past, each day's identity and all that is planned",
  (_, zones) => {
    const zone = fc.constantFrom(...zones);
    const steps = fc.array(fc.record({ waitMinutes, zone, action }), {
      maxLength: 14,
      size: "max",
    });
    fc.assert(
      fc.property(fc.record({ time, repeat, zone }), steps, (first, steps) => {
        let event = anEvent({
          startAt: { local: `${FIRST_DAY}T${first.time}`, tz: first.zone },
          repeat: first.repeat,
        });
        let now = at(`${FIRST_DAY}T01:00`, first.zone);
        for (const { waitMinutes, zone, action } of steps) {
          now += waitMinutes * MINUTE;
          const view = viewAt(now, zone);
          const changed = actions[action.kind](event, action, view);
          expectSound(event, changed, view);
          // As if undone, so that the history goes on.
          if (!changed.deleted) event = changed;
        }
      }),
      { numRuns, seed: Number(process.env.SEED ?? 1) }
    );
  }
);
