import dayjs from "dayjs";
import utc from "dayjs/plugin/utc.js";
import { clamp } from "es-toolkit";

dayjs.extend(utc);

/** A calendar date without a zone, as `2027-01-07`. Such strings sort by time. */
export type Day = string;

/** Both ends are included. */
export type DayRange = { from: Day; to: Day };

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const EARLIEST = Date.UTC(1000, 0);
const LATEST = Date.UTC(10_000, 0) - 1;

function asDay(value: dayjs.Dayjs): Day {
  return toIso(value.valueOf()).slice(0, 10);
}

export function addDays(day: Day, count: number): Day {
  return asDay(dayjs.utc(day).add(count, "day"));
}

export function addMonths(day: Day, count: number): Day {
  return asDay(dayjs.utc(day).add(count, "month"));
}

export function firstOfMonth(day: Day): Day {
  return `${day.slice(0, 7)}-01`;
}

/** 0 is Sunday. */
export function weekdayOf(day: Day): number {
  return dayjs.utc(day).day();
}

export function eachDay({ from, to }: DayRange): Day[] {
  const first = dayjs.utc(from);
  const length = Math.max(0, dayjs.utc(to).diff(first, "day") + 1);
  return Array.from({ length }, (_, index) => asDay(first.add(index, "day")));
}

/** Stops at the ends of the four-digit years, beyond which dates neither sort nor pass as input. */
export function toIso(instant: number): string {
  return new Date(clamp(instant, EARLIEST, LATEST)).toISOString();
}
