import { MINUTE } from "@picture-steps/core/days";
import {
  barsOf,
  progressOf,
  rangeOf,
  runFigures,
} from "@picture-steps/core/progress";
import {
  deleteEvent,
  moveDay,
  setDayCancelled,
} from "@picture-steps/core/series";
import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import {
  anEvent,
  aRun,
  at,
  edit,
  HELSINKI,
  NEW_YORK,
  once,
  start,
  weekly,
} from "./support";

const TODAY = "2027-01-31";

test.each([
  ["week", 0, 7, "2027-01-14", "2027-01-20"],
  ["week", 1, 7, "2027-01-07", "2027-01-13"],
  ["month", 0, 4, "2026-12-24", "2027-01-20"],
  ["month", 1, 4, "2026-11-26", "2026-12-23"],
  ["year", 0, 12, "2026-02-01", "2027-01-20"],
  ["year", 1, 12, "2025-02-01", "2026-01-31"],
])(
  "on 20 January, the %s %i back has %i bars from %s to %s",
  (period, back, count, from, to) => {
    const bars = barsOf(period, "2027-01-20", back);
    expect(bars).toHaveLength(count);
    expect(rangeOf(bars)).toEqual({ from, to });
  }
);

describe("four weeks from Monday 4 January", () => {
  const exercise = randomUUID();
  const doneOn = (event, ...days) =>
    days.map((day) => `${event.id}/2027-01-${String(day).padStart(2, "0")}`);

  // Daily and renamed. The 6th and 13th are cancelled, but the 13th was done: 6, 7, 7, 7.
  const tablets = edit(
    setDayCancelled(
      setDayCancelled(anEvent(), "2027-01-06", true),
      "2027-01-13",
      true
    ),
    { title: "Vitamins" },
    "2027-01-20T12:00"
  );
  // Mondays, then Tuesdays and Thursdays. The 21st is moved to the 25th: 1, 1, 1, 3.
  const swim = moveDay(
    edit(
      anEvent({ repeat: weekly(1), instructionId: exercise }),
      { repeat: weekly(2, 4) },
      "2027-01-17T12:00"
    ),
    "2027-01-21",
    at("2027-01-25T15:00")
  );
  // Daily until it was deleted on the 14th: 7, 3, 0, 0.
  const walk = deleteEvent(
    anEvent({ instructionId: exercise }),
    at("2027-01-14T07:00")
  );
  const dentist = deleteEvent(anEvent({ repeat: once }), at("2027-01-03"));

  const events = [tablets, swim, walk, dentist];
  const done = new Set([
    ...doneOn(tablets, 4, 5, 13, 18, 19, 20, 31),
    ...doneOn(swim, 4, 21, 28),
    ...doneOn(walk, 10, 11, 20),
  ]);
  const progress = (period, only) =>
    progressOf(events, done, barsOf(period, TODAY, 0), HELSINKI, only);
  const score = ({ done, planned }) => `${done}/${planned}`;

  test("add up by week", () => {
    expect(progress("month").bars.map(score)).toEqual([
      "4/14",
      "2/11",
      "3/8",
      "3/10",
    ]);
    expect(score(progress("month"))).toBe("12/43");
  });

  test("add up by day, with a moved day where it took place", () => {
    expect(progress("week").bars.map(score).join(" ")).toBe(
      "1/2 0/2 0/1 1/2 0/1 0/1 1/1"
    );
  });

  test("add up by month", () => {
    expect(progress("year").bars.map(score)).toEqual([
      ...Array(11).fill("0/0"),
      "12/43",
    ]);
  });

  test("add up by instruction, or by event under its latest title", () => {
    const { routines } = progress("month");
    expect([...routines.keys()]).toEqual([tablets.id, exercise]);
    expect([...routines.values()].map(score)).toEqual(["7/27", "5/16"]);
    expect(routines.get(tablets.id).latest.details.title).toBe("Vitamins");
    expect(progress("month", exercise).bars.map(score)).toEqual([
      "2/8",
      "1/4",
      "0/1",
      "2/3",
    ]);
  });
});

test("an occurrence counts on the viewer's day", () => {
  const event = anEvent({ repeat: once, startAt: start(`${TODAY}T00:00`) });
  const dayIn = (tz) =>
    progressOf([event], new Set(), barsOf("week", TODAY, 0), tz).bars.find(
      ({ planned }) => planned
    ).from;
  expect([HELSINKI, NEW_YORK].map(dayIn)).toEqual([TODAY, "2027-01-30"]);
});

describe("a routine's runs", () => {
  const steps = [{ id: "a" }, { id: "b" }, { id: "c" }];
  const now = Date.parse("2027-01-05T06:00Z");
  const finishedAt = (time) =>
    aRun({ state: "completed", finishedAt: `2027-01-04T${time}:00Z` });

  test("give a usual time that one long run does not sway", () => {
    expect(
      runFigures(
        ["06:04", "11:00", "06:10", "06:06"].map(finishedAt),
        steps,
        now
      )
    ).toEqual({ completed: 4, usualTime: 8 * MINUTE, mostLeft: null });
  });

  test("name the step most often left, wherever it stands now", () => {
    const stillGoing = aRun({
      lastStepId: "a",
      updatedAt: "2027-01-05T05:00:00Z",
    });
    const atRemovedStep = aRun({ state: "abandoned", lastStepId: "gone" });
    const runs = [
      aRun({ state: "abandoned", lastStepId: "c" }),
      aRun({ lastStepId: "c" }),
      aRun({ state: "abandoned", lastStepIndex: 1 }),
      ...Array(3).fill(stillGoing),
      ...Array(3).fill(atRemovedStep),
    ];
    expect(runFigures(runs, steps, now)).toEqual({
      completed: 0,
      usualTime: null,
      mostLeft: { index: 2, times: 2 },
    });
  });
});
