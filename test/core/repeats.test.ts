import { occurrenceOn, occurrencesIn } from "@picture-steps/core/occurrences";
import { toLocal } from "@picture-steps/core/zones";
import { Temporal } from "temporal-polyfill";
import { afterEach, expect, test, vi } from "vitest";
import { anEvent, at, between, once, shown, start, weekly } from "./support";

afterEach(() => vi.unstubAllEnvs());

const instants = (event, from, to = from) =>
  between(event, from, to).map(({ startsAt }) =>
    new Date(startsAt).toISOString().slice(0, 16)
  );

test("a single event shows once, and a deleted one never", () => {
  const event = anEvent({ repeat: once });
  expect(shown(event, "2027-01-01", "2027-01-31")).toEqual([
    "2027-01-04T08:00",
  ]);
  const deleted = { ...event, deleted: true };
  expect(shown(deleted, "2027-01-01", "2027-01-31")).toEqual([]);
  expect(occurrenceOn(deleted, "2027-01-04")).toBeNull();
});

test("a daily series runs from its first day through its end date", () => {
  expect(
    shown(anEvent({ endDate: "2027-01-06" }), "2027-01-01", "2027-01-31")
  ).toEqual(["2027-01-04T08:00", "2027-01-05T08:00", "2027-01-06T08:00"]);
});

test("a weekly series keeps to its weekdays, also on the day that it starts", () => {
  expect(
    shown(anEvent({ repeat: weekly(0, 3) }), "2027-01-01", "2027-01-14")
  ).toEqual(["2027-01-06T08:00", "2027-01-10T08:00", "2027-01-13T08:00"]);
});

test("a span holds its start but not its end, in time order", () => {
  const events = [anEvent({ startAt: start("2027-01-04T20:00") }), anEvent()];
  const span = { start: at("2027-01-05T08:00"), end: at("2027-01-06T08:00") };
  expect(occurrencesIn(events, span).map(({ startsAt }) => startsAt)).toEqual([
    span.start,
    at("2027-01-05T20:00"),
  ]);
});

test("an occurrence keeps its own zone's date wherever it is seen", () => {
  const event = anEvent({
    startAt: start("2027-01-04T00:30", "Pacific/Kiritimati"),
    repeat: weekly(1),
  });
  expect(
    between(event, "2027-01-09", "2027-01-09", "Pacific/Pago_Pago")
  ).toMatchObject([{ date: "2027-01-11" }]);
});

test.each(["UTC", "America/Los_Angeles", "Europe/London", "Pacific/Auckland"])(
  "08:00 stays 08:00 across a clock change, on a device in %s",
  (deviceZone) => {
    vi.stubEnv("TZ", deviceZone);
    expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(
      deviceZone
    );
    expect(instants(anEvent(), "2027-03-27", "2027-03-28")).toEqual([
      "2027-03-27T06:00",
      "2027-03-28T05:00",
    ]);
  }
);

test("a time that the clocks skip or repeat occurs once", () => {
  const event = anEvent({ startAt: start("2027-01-04T03:30") });
  expect(instants(event, "2027-03-28")).toEqual(["2027-03-28T01:30"]);
  expect(instants(event, "2027-10-31")).toEqual(["2027-10-31T00:30"]);
});

function* clockChanges(tz) {
  let change = Temporal.PlainDate.from("2026-01-01").toZonedDateTime(tz);
  while ((change = change.getTimeZoneTransition("next"))?.year <= 2028)
    yield change;
}

test("repeats agree with Temporal at every zone's clock changes from 2026 to 2028", () => {
  const [found, expected] = [[], []];
  const template = anEvent();
  for (const tz of Intl.supportedValuesOf("timeZone")) {
    const anyDay = Temporal.PlainDate.from("2027-06-15").toZonedDateTime(tz);
    for (const change of [anyDay, ...clockChanges(tz)]) {
      // Both edges of an hour that is skipped or repeated.
      for (const minutes of [-61, -60, -1, 0, 59, 60]) {
        const clock = change.toPlainDateTime().add({ minutes });
        const startAt = start(
          `2025-12-01T${clock.toString().slice(11, 16)}`,
          tz
        );
        const days = [-1, 0, 1].map((days) =>
          clock.add({ days }).toZonedDateTime(tz)
        );
        const span = {
          start: days[0].epochMilliseconds,
          end: days[2].epochMilliseconds + 1,
        };
        for (const day of days)
          expected.push(
            `${tz} ${day.epochMilliseconds} ${day.toString().slice(0, 16)}`
          );
        for (const { startsAt } of occurrencesIn(
          [{ ...template, startAt }],
          span
        ))
          found.push(`${tz} ${startsAt} ${toLocal(startsAt, tz)}`);
      }
    }
  }
  expect(found.length).toBeGreaterThan(18_000);
  expect(found).toEqual(expected);
});
