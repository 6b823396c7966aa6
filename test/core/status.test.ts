import { MINUTE } from "@picture-steps/core/days";
import { occurrenceOn } from "@picture-steps/core/occurrences";
import {
  cautionBefore,
  doneKeys,
  dueOrNext,
  statusOf,
  timeLeft,
} from "@picture-steps/core/status";
import { describe, expect, test } from "vitest";
import {
  anEvent,
  anOccurrence,
  at,
  HELSINKI,
  NEW_YORK,
  start,
} from "./support";

const monday = (time) => at(`2027-01-04T${time}`);
const due = (time, fields) => anOccurrence(`2027-01-04T${time}`, fields);

describe("an event at 08:00", () => {
  test.each([
    [null, "07:59:59", "coming"],
    [null, "08:00", "now"],
    [null, "08:14:59", "now"],
    [null, "08:15", "waiting"],
    [null, "10:14:59", "waiting"],
    [null, "10:15", "missed"],
    [1, "08:01", "waiting"],
    [90, "09:29", "now"],
    [90, "11:29", "waiting"],
    [90, "11:30", "missed"],
  ])("with duration %s is, at %s, %s", (durationMin, time, status) => {
    expect(statusOf(due("08:00", { durationMin }), monday(time))).toBe(status);
  });

  test("waits on the Now card when the phone is first turned on at 08:20", () => {
    const card = dueOrNext([due("08:00"), due("09:00")], monday("08:20"));
    expect(card.startsAt).toBe(monday("08:00"));
    expect(statusOf(card, monday("08:20"))).toBe("waiting");
  });

  test("is never missed once cancelled, and done even if cancelled", () => {
    expect(statusOf(due("08:00", { cancelled: true }), monday("23:00"))).toBe(
      "cancelled"
    );
    expect(
      statusOf(due("08:00", { cancelled: true, done: true }), monday("07:00"))
    ).toBe("done");
  });

  test.each([
    ["05:00", 180, 1],
    ["07:45", 15, 0.25],
    ["08:00", 40, 1],
    ["08:30", 10, 0.25],
    ["09:40", 60, 0.5],
    ["12:00", 0, 0],
  ])(
    "of 40 minutes has, at %s, %i minutes on a bar filled to %d",
    (time, minutes, share) => {
      expect(timeLeft(due("08:00", { durationMin: 40 }), monday(time))).toEqual(
        { left: minutes * MINUTE, share }
      );
    }
  );
});

describe("the Now card", () => {
  const day = [
    due("08:00", { title: "Morning tablets" }),
    due("11:00", { title: "Day centre", durationMin: 240 }),
    due("12:00", { title: "Noon tablets", reminderOffsetMin: 10 }),
    due("20:00", { title: "Evening tablets" }),
    due("20:30", { title: "Bath", reminderOffsetMin: 30 }),
  ];

  test.each([
    ["06:00", "the next event", "Morning tablets"],
    ["10:14", "what is still waiting", "Morning tablets"],
    ["10:15", "nothing missed", "Day centre"],
    ["11:49", "what is going on", "Day centre"],
    ["11:50", "what has just rung within a long event", "Noon tablets"],
    ["14:14", "what waits within a long event", "Noon tablets"],
    ["14:15", "the long event again", "Day centre"],
    [
      "20:14",
      "what has just begun before what is announced",
      "Evening tablets",
    ],
    ["20:15", "what is announced", "Bath"],
    ["22:45", "nothing once the day is over", undefined],
  ])("at %s shows %s", (time, _, title) => {
    expect(dueOrNext(day, monday(time))?.details.title).toBe(title);
  });

  test("passes over what is done or cancelled, and takes events of one time in turn", () => {
    const events = [
      due("08:00", { done: true }),
      due("08:00", { cancelled: true }),
      due("08:00"),
      due("08:00"),
    ];
    expect(dueOrNext(events, monday("08:01"))).toBe(events[2]);
  });
});

describe("before starting", () => {
  test.each([
    ["08:00", { done: true }, "12:00", "done"],
    ["08:00", {}, "12:00", "missed"],
    ["08:00", { cancelled: true }, "08:00", "cancelled"],
    ["20:00", {}, "18:59", "early"],
    ["20:00", {}, "19:00", null],
    ["20:00", {}, "22:00", null],
  ])("today's %s %j, the caution at %s is %s", (time, fields, now, caution) => {
    expect(cautionBefore(due(time, fields), monday(now), HELSINKI)).toBe(
      caution
    );
  });

  test("a later day, it is practice until its reminder is due", () => {
    const tuesday = anOccurrence("2027-01-05T00:10", { reminderOffsetMin: 15 });
    expect(cautionBefore(tuesday, monday("23:54"), HELSINKI)).toBe("practice");
    expect(cautionBefore(tuesday, monday("23:55"), HELSINKI)).toBeNull();
    // In New York it is still Monday when the event starts.
    expect(cautionBefore(tuesday, monday("20:00"), NEW_YORK)).toBe("early");
  });

  test("Monday's 23:50 at ten past midnight, it is still Monday's and needs no caution", () => {
    const event = anEvent({ startAt: start("2027-01-01T23:50") });
    const tapped = { ...occurrenceOn(event, "2027-01-04"), done: false };
    const next = { ...occurrenceOn(event, "2027-01-05"), done: false };
    const now = at("2027-01-05T00:10");
    expect(dueOrNext([tapped, next], now)).toMatchObject({
      date: "2027-01-04",
      startsAt: monday("23:50"),
    });
    expect(cautionBefore(tapped, now, HELSINKI)).toBeNull();
  });
});

describe("done", () => {
  const outcome = (done, time, other) => ({
    eventId: "a",
    date: "2027-01-04",
    done,
    at: `2027-01-04T${time}Z`,
    ...other,
  });

  test.each([
    ["holds after a tick or a run", [outcome(true, "08:00:00")], true],
    [
      "ends when it is undone",
      [outcome(true, "08:00:00"), outcome(false, "08:00:00.001")],
      false,
    ],
    [
      "holds when done again",
      [
        outcome(true, "08:00:00"),
        outcome(false, "08:01:00"),
        outcome(true, "08:02:00"),
      ],
      true,
    ],
    [
      "ends when undone again",
      [
        outcome(false, "08:00:00"),
        outcome(true, "08:01:00"),
        outcome(false, "08:02:00"),
      ],
      false,
    ],
    [
      "wins a tie",
      [outcome(false, "08:00:00"), outcome(true, "08:00:00.000")],
      true,
    ],
    [
      "is not undone by another day or event",
      [
        outcome(true, "08:00:00"),
        outcome(false, "09:00:00", { date: "2027-01-03" }),
        outcome(false, "09:00:00", { eventId: "b" }),
      ],
      true,
    ],
  ])("%s, in either order of arrival", (_, outcomes, isDone) => {
    const expected = new Set(isDone ? ["a/2027-01-04"] : []);
    expect(doneKeys(outcomes)).toEqual(expected);
    expect(doneKeys(outcomes.toReversed())).toEqual(expected);
  });
});
