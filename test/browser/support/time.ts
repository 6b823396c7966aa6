// The server runs on the real clock, so tests live in the zone where the real
// hour is 9. They start at 09:00 whenever they run, and never meet midnight.
import { addDays } from "@picture-steps/core/days";
import { dayIn, toInstant } from "@picture-steps/core/zones";

const startedAt = new Date();
const hoursWest = ((startedAt.getUTCHours() - 9 + 12) % 24) - 12;

export const tz =
  hoursWest === 0 ? "UTC" : `Etc/GMT${hoursWest > 0 ? "+" : ""}${hoursWest}`;

export const today = dayIn(startedAt.getTime(), tz);

/** An event's `startAt`, such as `at("09:10")`, or `at("08:00", 1)` for tomorrow. */
export function at(time: string, daysAhead = 0) {
  return { local: `${addDays(today, daysAhead)}T${time}`, tz };
}

export function instantAt(time: string, daysAhead = 0) {
  return toInstant(at(time, daysAhead).local, tz);
}

export const testStart = instantAt("09:00");
