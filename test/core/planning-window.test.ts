import {
  addDays,
  addMonths,
  eachDay,
  HOUR,
  weekdayOf,
} from "@picture-steps/core/days";
import {
  firstVisibleOn,
  planningWindow,
  spanOf,
  upcomingDays,
} from "@picture-steps/core/planning-window";
import { expect, test } from "vitest";
import { HELSINKI } from "./support";

test("the window includes the day that the limit reaches", () => {
  expect(planningWindow("2027-01-07", 14)).toEqual({
    from: "2027-01-07",
    to: "2027-01-21",
  });
  expect(planningWindow("2027-03-01", 365).to).toBe("2028-02-29");
  expect(firstVisibleOn("2027-01-21", 14)).toBe("2027-01-07");
});

test("Upcoming covers seven days, or fewer if the limit is shorter", () => {
  expect(upcomingDays("2027-12-28", 30).to).toBe("2028-01-03");
  expect(upcomingDays("2027-12-28", 7).to).toBe("2028-01-03");
  expect(upcomingDays("2027-12-28", 3).to).toBe("2027-12-31");
});

test.each([
  [HELSINKI, "2027-01-07", "2027-01-06T22:00Z", 24],
  [HELSINKI, "2027-03-28", "2027-03-27T22:00Z", 23],
  [HELSINKI, "2027-10-31", "2027-10-30T21:00Z", 25],
  // This day has no midnight.
  ["America/Havana", "2027-03-14", "2027-03-14T05:00Z", 23],
])("in %s, %s begins at %s and has %i hours", (tz, day, begins, hours) => {
  const start = Date.parse(begins);
  expect(spanOf({ from: day, to: day }, tz)).toEqual({
    start,
    end: start + hours * HOUR,
  });
});

test("days are counted across months, years and leap days", () => {
  expect(eachDay({ from: "2028-02-28", to: "2028-03-01" })).toEqual([
    "2028-02-28",
    "2028-02-29",
    "2028-03-01",
  ]);
  expect(eachDay({ from: "2027-01-07", to: "2027-01-01" })).toEqual([]);
  expect(addDays("2027-01-01", -1)).toBe("2026-12-31");
  expect(addMonths("2027-01-31", 1)).toBe("2027-02-28");
  expect(weekdayOf("2027-01-03")).toBe(0);
});
