import { occurrenceOn } from "@picture-steps/core/occurrences";
import {
  deleteEvent,
  hasEnded,
  moveDay,
  setDayCancelled,
} from "@picture-steps/core/series";
import { describe, expect, test } from "vitest";
import {
  anEvent,
  at,
  between,
  daily,
  edit,
  once,
  shown,
  start,
  weekly,
} from "./support";

const THURSDAY = "2027-01-07";
const NOON = `${THURSDAY}T12:00`;
const dailyAt = (time) => ({ startAt: start(`2027-01-04T${time}`) });

describe("editing", () => {
  test("past Mondays stay when a series moves to Tuesdays, and no past Tuesday appears", () => {
    const mondays = anEvent({ ...dailyAt("09:00"), repeat: weekly(1) });
    const edited = edit(
      mondays,
      { ...dailyAt("10:00"), repeat: weekly(2), title: "Swim" },
      "2027-01-24T12:00"
    );
    expect(between(edited, "2027-01-01", "2027-01-31")).toMatchObject(
      [
        ["2027-01-04", "09:00", "Tablets"],
        ["2027-01-11", "09:00", "Tablets"],
        ["2027-01-18", "09:00", "Tablets"],
        ["2027-01-26", "10:00", "Swim"],
      ].map(([date, time, title]) => ({
        date,
        startsAt: at(`${date}T${time}`),
        details: { title },
      }))
    );
  });

  test.each([
    ["16:00", "17:50", "17:50"],
    ["08:00", "17:50", "17:50"],
    ["16:00", "09:00", "16:00"],
    ["08:00", "09:00", "08:00"],
  ])("changing %s to %s at noon leaves today at %s", (before, after, today) => {
    const edited = edit(anEvent(dailyAt(before)), dailyAt(after), NOON);
    expect(shown(edited, "2027-01-06", "2027-01-08")).toEqual([
      `2027-01-06T${before}`,
      `${THURSDAY}T${today}`,
      `2027-01-08T${after}`,
    ]);
  });

  test("dropping today's weekday removes today only if it has not begun", () => {
    const today = (time) =>
      shown(
        edit(anEvent(dailyAt(time)), { repeat: weekly(1) }, NOON),
        THURSDAY,
        THURSDAY
      );
    expect(today("08:00")).toEqual([`${THURSDAY}T08:00`]);
    expect(today("16:00")).toEqual([]);
  });

  test("a new title shows from today, and a day's edits leave one earlier version", () => {
    const edited = edit(
      edit(anEvent(), { title: "Pils" }, NOON),
      { title: "Pills" },
      NOON
    );
    expect(
      between(edited, "2027-01-06", THURSDAY).map(
        ({ details }) => details.title
      )
    ).toEqual(["Tablets", "Pills"]);
    expect(edited.earlier).toHaveLength(1);
    expect(edit(edited, {}, "2027-02-01T12:00")).toBe(edited);
  });

  test("a single event moves whole, and gains no past days when it begins to repeat", () => {
    const single = anEvent({ repeat: once });
    const days = (changes) =>
      shown(edit(single, changes, NOON), "2027-01-01", "2027-01-08");
    expect(days({ startAt: start("2027-01-08T09:00") })).toEqual([
      "2027-01-08T09:00",
    ]);
    expect(days({ repeat: daily })).toEqual([
      "2027-01-04T08:00",
      "2027-01-08T08:00",
    ]);
  });

  test.each([
    ["cancelled", (event) => setDayCancelled(event, "2027-01-09", true)],
    [
      "moved ahead",
      (event) => moveDay(event, "2027-01-09", at("2027-01-10T15:00")),
    ],
    [
      "moved to a day now past",
      (event) => moveDay(event, "2027-01-09", at("2027-01-05T15:00")),
    ],
  ])(
    "a series that becomes one event happens, even on a date that was %s",
    (_, change) => {
      const edited = edit(
        change(anEvent()),
        { repeat: once, startAt: start("2027-01-09T10:00") },
        NOON
      );
      expect(shown(edited, "2027-01-08", "2027-01-31")).toEqual([
        "2027-01-09T10:00",
      ]);
    }
  );
});

describe("one day of a series", () => {
  const pool = anEvent({ repeat: weekly(2) });
  const moved = moveDay(pool, "2027-01-12", at("2027-01-15T17:50"));
  const fortnight = (event) => shown(event, "2027-01-08", "2027-01-21");

  test("is crossed out while the next stands, and can be restored", () => {
    const closed = setDayCancelled(pool, "2027-01-12", true);
    expect(fortnight(closed)).toEqual([
      "2027-01-12T08:00 cancelled",
      "2027-01-19T08:00",
    ]);
    expect(setDayCancelled(closed, "2027-01-12", false)).toEqual(pool);
  });

  test("keeps its date when moved, and can be moved back", () => {
    expect(fortnight(moved)).toEqual(["2027-01-15T17:50", "2027-01-19T08:00"]);
    expect(occurrenceOn(moved, "2027-01-12").startsAt).toBe(
      at("2027-01-15T17:50")
    );
    expect(occurrenceOn(moved, "2027-01-15")).toBeNull();
    expect(moveDay(moved, "2027-01-12", at("2027-01-12T08:00"))).toEqual(pool);
  });

  test("stays moved or cancelled when the series changes its time", () => {
    const edited = edit(
      setDayCancelled(moved, "2027-01-19", true),
      dailyAt("09:00"),
      NOON
    );
    expect(fortnight(edited)).toEqual([
      "2027-01-15T17:50",
      "2027-01-19T09:00 cancelled",
    ]);
  });

  test("goes with its weekday", () => {
    expect(fortnight(edit(moved, { repeat: weekly(3) }, NOON))).toEqual([
      "2027-01-13T08:00",
      "2027-01-20T08:00",
    ]);
  });

  test("outlasts its weekday once it has begun", () => {
    const early = moveDay(pool, "2027-01-12", at(`${THURSDAY}T09:00`));
    expect(
      shown(edit(early, { repeat: weekly(3) }, NOON), THURSDAY, THURSDAY)
    ).toEqual([`${THURSDAY}T09:00`]);
  });

  test("returns from beyond an end date that is brought forward, but not one that is put off", () => {
    const endDate = "2027-01-13";
    expect(fortnight(edit(moved, { endDate }, NOON))).toEqual([
      "2027-01-12T08:00",
    ]);
    expect(
      fortnight(edit({ ...moved, endDate: "2027-01-12" }, { endDate }, NOON))
    ).toEqual(["2027-01-15T17:50"]);
  });

  test("cannot be moved or restored after the series is deleted", () => {
    const ended = deleteEvent(moved, at(NOON));
    expect(
      fortnight(moveDay(ended, "2027-01-19", at("2027-01-20T08:00")))
    ).toEqual([]);
    expect(fortnight(setDayCancelled(ended, "2027-01-12", false))).toEqual([]);
  });
});

describe("deleting", () => {
  test("ends a series yesterday, with the days that were moved ahead", () => {
    const event = moveDay(anEvent(), "2027-01-05", at("2027-02-10T08:00"));
    const ended = deleteEvent(event, at(NOON));
    expect(ended).toMatchObject({ deleted: false, endDate: "2027-01-06" });
    expect(shown(ended, "2027-01-01", "2027-12-31")).toEqual([
      "2027-01-04T08:00",
      "2027-01-06T08:00",
    ]);
    expect([event, ended].map((one) => hasEnded(one, at(NOON)))).toEqual([
      false,
      true,
    ]);
  });

  test.each([
    ["a single event", { repeat: once }],
    ["a series that began today", { startAt: start(`${THURSDAY}T08:00`) }],
  ])("removes %s altogether", (_, fields) => {
    expect(deleteEvent(anEvent(fields), at(NOON)).deleted).toBe(true);
  });

  test("leaves a gap when the series is taken up again", () => {
    const resumed = edit(
      deleteEvent(anEvent(), at(NOON)),
      { endDate: null },
      "2027-01-10T07:00"
    );
    expect(shown(resumed, "2027-01-06", "2027-01-10")).toEqual([
      "2027-01-06T08:00",
      "2027-01-10T08:00",
    ]);
  });

  test("is still on offer while today shows the series", () => {
    const edited = edit(anEvent(), { endDate: "2027-01-05" }, NOON);
    expect(hasEnded(edited, at(NOON))).toBe(false);
    expect(hasEnded(edited, at("2027-01-08"))).toBe(true);
  });
});
