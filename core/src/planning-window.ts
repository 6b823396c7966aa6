import { addDays, type Day, type DayRange } from "./days";
import type { Span } from "./occurrences";
import { startOfDay } from "./zones";

const UPCOMING_DAYS_AHEAD = 6;

export function planningWindow(today: Day, futureDaysLimit: number): DayRange {
  return { from: today, to: addDays(today, futureDaysLimit) };
}

export function upcomingDays(today: Day, futureDaysLimit: number): DayRange {
  return planningWindow(today, Math.min(UPCOMING_DAYS_AHEAD, futureDaysLimit));
}

/** The day on which `day` enters the window of someone with this limit. */
export function firstVisibleOn(day: Day, futureDaysLimit: number): Day {
  return addDays(day, -futureDaysLimit);
}

export function spanOf({ from, to }: DayRange, tz: string): Span {
  return { start: startOfDay(from, tz), end: startOfDay(addDays(to, 1), tz) };
}
