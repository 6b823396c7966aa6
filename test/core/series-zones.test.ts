import {
  deleteEvent,
  detailsInZone,
  moveDay,
  setDayCancelled,
} from "@picture-steps/core/series";
import { expect, test } from "vitest";
import {
  anEvent,
  at,
  edit,
  HELSINKI,
  NEW_YORK,
  shown,
  start,
  weekly,
} from "./support";

const NOON = "2027-01-07T12:00";
const eveningInNewYork = anEvent({
  startAt: start("2027-01-04T20:00", NEW_YORK),
});
const dawnInHelsinki = anEvent({ startAt: start("2027-01-04T06:00") });

const editIn = (tz, event, changes, now = NOON) =>
  edit(
    event,
    { ...detailsInZone(event, tz, at(now, tz)), ...changes },
    now,
    tz
  );

test("the editor shows times, weekdays and dates in the viewer's zone", () => {
  const event = {
    ...eveningInNewYork,
    repeat: weekly(1, 6),
    endDate: "2027-01-31",
  };
  expect(detailsInZone(event, HELSINKI, at(NOON))).toMatchObject({
    startAt: start("2027-01-05T03:00"),
    repeat: weekly(2, 0),
    endDate: "2027-02-01",
  });
});

test("the editor shows the next time while only one zone has changed its clocks", () => {
  expect(
    detailsInZone(eveningInNewYork, HELSINKI, at("2027-03-20")).startAt
  ).toEqual(start("2027-01-05T02:00"));
});

test("an end date set from the east doubles no day and shifts no cancelled one", () => {
  const event = setDayCancelled(eveningInNewYork, "2027-01-08", true);
  const edited = editIn(HELSINKI, event, { endDate: "2027-01-10" });
  expect(edited.startAt).toEqual(event.startAt);
  expect(shown(edited, "2027-01-07", "2027-01-31")).toEqual([
    "2027-01-07T03:00",
    "2027-01-08T03:00",
    "2027-01-09T03:00 cancelled",
    "2027-01-10T03:00",
  ]);
});

test.each([
  ["east", HELSINKI, eveningInNewYork, "03:30", ["03:00", "03:00", "03:30"]],
  ["west", NEW_YORK, dawnInHelsinki, "22:00", ["23:00", "22:00", "22:00"]],
])(
  "a new time after a flight %s leaves one occurrence on each day",
  (_, tz, event, time, times) => {
    const edited = editIn(tz, event, {
      startAt: start(`2027-01-04T${time}`, tz),
    });
    expect(edited.startAt.tz).toBe(tz);
    expect(shown(edited, "2027-01-06", "2027-01-08", tz)).toEqual([
      `2027-01-06T${times[0]}`,
      `2027-01-07T${times[1]}`,
      `2027-01-08T${times[2]}`,
    ]);
  }
);

test("a moved day keeps its instant when the series takes another zone", () => {
  const event = moveDay(
    anEvent({ repeat: weekly(2) }),
    "2027-01-12",
    at("2027-01-13T15:00", NEW_YORK)
  );
  const edited = editIn(NEW_YORK, event, {
    startAt: start("2027-01-04T08:00", NEW_YORK),
  });
  expect(shown(edited, "2027-01-08", "2027-01-19", NEW_YORK)).toEqual([
    "2027-01-13T15:00",
    "2027-01-19T08:00",
  ]);
});

test("deleting spares the viewer's yesterday, although it is still today in the event's zone", () => {
  const event = anEvent({ startAt: start("2027-01-04T08:00", NEW_YORK) });
  const ended = deleteEvent(event, at("2027-01-07T05:00"), HELSINKI);
  expect(shown(ended, "2027-01-06", "2027-01-31")).toEqual([
    "2027-01-06T15:00",
  ]);
});
