// Events that the app would never write, but that the server accepts.
import { limits } from "@picture-steps/core/limits";
import { eventDetailsSchema, eventSchema } from "@picture-steps/core/records";
import { planReminders } from "@picture-steps/core/reminder-plan";
import {
  deleteEvent,
  detailsInZone,
  detailsOf,
  moveDay,
  setDayCancelled,
} from "@picture-steps/core/series";
import { range, uniqBy } from "es-toolkit";
import { describe, expect, test } from "vitest";
import {
  anEvent,
  at,
  between,
  daily,
  edit,
  once,
  plusDays,
  shown,
  start,
  weekly,
} from "./support";

const NOON = "2027-01-07T12:00";
const [EAST, WEST] = ["Pacific/Kiritimati", "Pacific/Pago_Pago"];
const now = at(NOON);

const details = detailsOf(anEvent({ startAt: start("2000-01-01T09:00") }));
const version = (until) => ({ ...details, until });
const changed = (date, movedTo = null, status = "planned") => ({
  date,
  movedTo,
  status,
});

describe.each(
  Object.entries({
    "a start in the year 1000": {
      startAt: start("1000-01-01T00:00", "Asia/Tokyo"),
      repeat: weekly(0, 0, 6),
    },
    "one day in the year 1000": {
      startAt: start("1000-01-01T00:00", "Asia/Tokyo"),
      repeat: once,
    },
    "a start in the year 9999": { startAt: start("9999-12-31T23:59", WEST) },
    "an end in the year 9999": {
      startAt: start("2027-01-04T23:00", WEST),
      endDate: "9999-12-31",
    },
    "an end before its start": { endDate: "1000-01-01" },
    "unsorted versions": {
      earlier: ["2027-01-20", "1000-01-01", "9999-12-31", "2027-01-05"].map(
        version
      ),
    },
    "one date changed three times": {
      changedDays: [
        changed("2027-01-09", "2027-01-10T10:00"),
        changed("2027-01-09", "2027-01-11T10:00"),
        changed("2027-01-09", null, "cancelled"),
      ],
    },
    "days moved across the ages": {
      changedDays: [
        changed("2027-01-09", "9999-12-31T23:59"),
        changed("9999-12-31", "1000-01-01T00:00"),
        changed("1000-01-01", "2027-01-09T10:00"),
      ],
    },
    "as much history as it may have": {
      earlier: range(-limits.earlierVersions, 0).map((days) =>
        version(plusDays("2027-01-01", days))
      ),
      changedDays: range(-limits.changedDays, 0).map((days) =>
        changed(plusDays("2027-01-01", days), null, "cancelled")
      ),
    },
  })
)("an event with %s", (_, fields) => {
  const event = anEvent(fields);

  test("shows and rings no day twice", () => {
    const days = between(event, "2027-01-01", "2027-12-31");
    expect(uniqBy(days, ({ date }) => date)).toHaveLength(days.length);
    const { reminders } = planReminders({
      events: [event],
      done: new Set(),
      snoozes: [],
      rung: new Map(),
      now,
      windowEnd: at("2028-01-08"),
    });
    expect(uniqBy(reminders, ({ id }) => id)).toHaveLength(reminders.length);
  });

  test("opens in the editor in any zone", () => {
    for (const tz of [EAST, WEST]) {
      expect(
        eventDetailsSchema.safeParse(detailsInZone(event, tz, now)).error
      ).toBeUndefined();
    }
  });

  test("can be changed and deleted, and stays valid", () => {
    const edited = edit(
      event,
      {
        startAt: start("2027-01-04T18:00"),
        repeat: daily,
        endDate: "9999-12-31",
      },
      NOON
    );
    const deleted = deleteEvent(event, now);
    expect(shown(edited, "2027-01-15", "2027-01-15")).toEqual([
      "2027-01-15T18:00",
    ]);
    expect(shown(deleted, "2027-01-08", "2027-12-31")).toEqual([]);
    for (const result of [
      edited,
      deleted,
      setDayCancelled(event, "2027-01-09", true),
      moveDay(event, "2027-01-09", now),
    ]) {
      expect(eventSchema.safeParse(result).error).toBeUndefined();
    }
  });
});
