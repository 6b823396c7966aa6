// Expected times come from Temporal, which shares no code with the rules under test.
import { occurrencesIn } from "@picture-steps/core/occurrences";
import { eventSchema, runSchema } from "@picture-steps/core/records";
import { detailsOf, editEvent } from "@picture-steps/core/series";
import { memoize } from "es-toolkit";
import { randomUUID } from "node:crypto";
import { Temporal } from "temporal-polyfill";

export const HELSINKI = "Europe/Helsinki";
export const NEW_YORK = "America/New_York";

export const once = { kind: "none", weekdays: [] };
export const daily = { kind: "daily", weekdays: [] };
export const weekly = (...weekdays) => ({ kind: "weekly", weekdays });

export const start = (local, tz = HELSINKI) => ({ local, tz });

// The polyfill is slow, and generated histories ask it the same things again and again.
const remembered = (work) => {
  const cached = memoize((args) => work(...args), { getCacheKey: String });
  return (...args) => cached(args);
};

export const at = remembered(
  (local, tz = HELSINKI) =>
    Temporal.PlainDateTime.from(local).toZonedDateTime(tz).epochMilliseconds
);

export const clockAt = remembered((instant, tz = HELSINKI) =>
  Temporal.Instant.fromEpochMilliseconds(instant)
    .toZonedDateTimeISO(tz)
    .toPlainDateTime()
    .toString({ smallestUnit: "minute" })
);

export const plusDays = remembered((day, days) =>
  Temporal.PlainDate.from(day).add({ days }).toString()
);

const record = () => ({
  id: randomUUID(),
  ownerId: randomUUID(),
  updatedAt: "2027-01-04T06:00:00.000Z",
  deleted: false,
});

/** Daily at 08:00 in Helsinki from Monday 4 January 2027, unless told otherwise. */
export const anEvent = (fields = {}) =>
  eventSchema.parse({
    ...record(),
    title: "Tablets",
    description: "",
    pictureId: null,
    startAt: start("2027-01-04T08:00"),
    durationMin: null,
    repeat: daily,
    reminderOffsetMin: 0,
    instructionId: null,
    ...fields,
  });

export const aRun = (fields = {}) =>
  runSchema.parse({
    ...record(),
    eventId: null,
    occurrenceDate: null,
    instructionId: randomUUID(),
    startedAt: "2027-01-04T06:00:00.000Z",
    finishedAt: null,
    state: "in_progress",
    lastStepIndex: 0,
    ...fields,
  });

export function anOccurrence(
  local,
  { done = false, cancelled = false, ...fields } = {}
) {
  const details = anEvent({ startAt: start(local), ...fields });
  const date = local.slice(0, 10);
  return {
    eventId: details.id,
    date,
    startsAt: at(local),
    moved: false,
    cancelled,
    done,
    details,
  };
}

export const edit = (event, changes, local, tz = HELSINKI) =>
  editEvent(event, { ...detailsOf(event), ...changes }, at(local, tz), tz);

export const between = (event, from, to, tz = HELSINKI) =>
  occurrencesIn([event], { start: at(from, tz), end: at(plusDays(to, 1), tz) });

/** The clock times that a calendar in `tz` shows on these days. */
export const shown = (event, from, to, tz = HELSINKI) =>
  between(event, from, to, tz).map(
    ({ startsAt, cancelled }) =>
      clockAt(startsAt, tz) + (cancelled ? " cancelled" : "")
  );
