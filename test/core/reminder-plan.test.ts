import { planReminders } from "@picture-steps/core/reminder-plan";
import {
  deleteEvent,
  moveDay,
  setDayCancelled,
} from "@picture-steps/core/series";
import { range } from "es-toolkit";
import { afterEach, describe, expect, test, vi } from "vitest";
import { anEvent, at, clockAt, once, start, weekly } from "./support";

afterEach(() => vi.unstubAllEnvs());

const TODAY = "2027-01-07";
const today = (time) => at(`${TODAY}T${time}`);
const keyOf = (event) => `${event.id}/${TODAY}`;
const snooze = (event, time) => ({
  eventId: event.id,
  date: TODAY,
  at: today(time),
});
const single = (time, fields) =>
  anEvent({ repeat: once, startAt: start(`${TODAY}T${time}`), ...fields });

const plan = (events, input) =>
  planReminders({
    events,
    done: new Set(),
    snoozes: [],
    rung: new Map(),
    now: today("07:00"),
    windowEnd: at("2027-02-07"),
    ...input,
  });
const times = ({ reminders }) =>
  reminders.map((reminder) => clockAt(reminder.at));

/** Daily at 10:10, 10:11 and so on until 10:29. */
const twenty = range(10, 30).map((minute) =>
  anEvent({ startAt: start(`2027-01-04T10:${minute}`) })
);

test("reminders ring their offset before the start, in the order of ringing", () => {
  const result = plan([
    single("08:00"),
    single("08:10", { reminderOffsetMin: 30 }),
  ]);
  expect(times(result)).toEqual([`${TODAY}T07:40`, `${TODAY}T08:00`]);
  expect(result.runsOutAt).toBeNull();
});

test("08:00 entered in London for a client in Helsinki rings at the client's 08:00", () => {
  vi.stubEnv("TZ", "Europe/London");
  expect(plan([single("08:00")]).reminders).toMatchObject([
    { at: Date.parse(`${TODAY}T06:00Z`) },
  ]);
});

test.each([
  ["2027-03-28", "01:30Z"],
  ["2027-10-31", "00:30Z"],
])("03:30 rings once when the clocks change on %s", (day, time) => {
  const event = anEvent({ startAt: start("2027-01-04T03:30") });
  expect(
    plan([event], { now: at(day), windowEnd: at(`${day}T23:59`) }).reminders
  ).toMatchObject([{ at: Date.parse(`${day}T${time}`) }]);
});

test("a cancelled Tuesday is silent and the next one rings", () => {
  const pool = setDayCancelled(
    anEvent({ repeat: weekly(2) }),
    "2027-01-12",
    true
  );
  expect(times(plan([pool]))[0]).toBe("2027-01-19T08:00");
});

test("what is done or deleted is silent", () => {
  const event = single("08:00");
  const ended = deleteEvent(anEvent(), today("07:00"));
  expect(plan([event, ended], { done: new Set([keyOf(event)]) })).toEqual({
    reminders: [],
    runsOutAt: null,
  });
});

describe("the notice to open the app", () => {
  test("takes the place of the 61st reminder of 20 daily events", () => {
    const result = plan(twenty);
    expect(result.reminders).toHaveLength(60);
    expect(times(result).at(-1)).toBe("2027-01-09T10:29");
    expect(result.runsOutAt).toBe(at("2027-01-10T10:10"));
  });

  test("is not needed for exactly 60", () => {
    const result = plan(
      twenty.map((event) => ({ ...event, endDate: "2027-01-09" }))
    );
    expect(result.reminders).toHaveLength(60);
    expect(result.runsOutAt).toBeNull();
  });

  test("takes the place of the first reminder beyond the window", () => {
    const result = plan([anEvent()]);
    expect(result.reminders).toHaveLength(31);
    expect(result.runsOutAt).toBe(at("2027-02-07T08:00"));
  });

  test("covers an event that a support person planned a year ahead", () => {
    const event = anEvent({ repeat: once, startAt: start("2028-01-07T23:00") });
    expect(plan([event])).toEqual({
      reminders: [],
      runsOutAt: at("2028-01-07T23:00"),
    });
  });

  test("leaves out the same reminder whatever the order of the events", () => {
    const events = range(61).map(() => single("08:00"));
    expect(plan(events.toReversed())).toEqual(plan(events));
    expect(plan(events).runsOutAt).toBe(today("08:00"));
  });
});

describe("a snooze", () => {
  const event = anEvent({ endDate: TODAY });
  const snoozed = { now: today("08:01"), snoozes: [snooze(event, "08:05")] };

  test("rings once, under an id of its own", () => {
    expect(plan([event], snoozed).reminders).toMatchObject([
      { id: `${keyOf(event)}/snooze`, at: today("08:05") },
    ]);
    expect(times(plan([event], { ...snoozed, now: today("08:05") }))).toEqual(
      []
    );
  });

  test.each([
    ["done", [event], { done: new Set([keyOf(event)]) }],
    ["cancelled", [setDayCancelled(event, TODAY, true)], {}],
    ["deleted", [deleteEvent(event, snoozed.now)], {}],
    ["unknown", [], {}],
  ])("lapses when its event is %s", (_, events, input) => {
    expect(times(plan(events, { ...snoozed, ...input }))).toEqual([]);
  });

  test("gives way to the new time when its day is moved", () => {
    expect(
      times(plan([moveDay(event, TODAY, today("17:50"))], snoozed))
    ).toEqual([`${TODAY}T17:50`]);
  });

  test.each([
    [3, "2027-01-10T10:10"],
    [4, "2027-01-09T10:29"],
    [70, `${TODAY}T08:05`],
  ])(
    "of %i events leaves the 64th place for the notice, at %s",
    (count, runsOut) => {
      const events = range(count).map(() => single("08:00"));
      const result = plan([...twenty, ...events], {
        ...snoozed,
        snoozes: events.map((one) => snooze(one, "08:05")),
      });
      expect(result.reminders).toHaveLength(63);
      expect(result.runsOutAt).toBe(at(runsOut));
    }
  );
});

describe("between its reminder time and its start, an event", () => {
  const event = single("08:00", { reminderOffsetMin: 30 });

  test.each([
    ["that has just arrived rings at its start", [], [`${TODAY}T08:00`]],
    ["that has rung stays silent", [[keyOf(event), today("08:00")]], []],
    [
      "that rang for another time rings at its start",
      [[keyOf(event), today("07:35")]],
      [`${TODAY}T08:00`],
    ],
  ])("%s", (_, rung, expected) => {
    expect(
      times(plan([event], { now: today("07:45"), rung: new Map(rung) }))
    ).toEqual(expected);
  });
});

test("an event that arrives after its start does not ring", () => {
  expect(times(plan([single("06:59")]))).toEqual([]);
});
