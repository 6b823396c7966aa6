import { addDays, type Day } from "@picture-steps/core/days";
import { dayIn, timeOf, toLocal } from "@picture-steps/core/zones";
import { memoize, once, range } from "es-toolkit";
import type { Region } from "@/services/system";

const A_SUNDAY = "2023-01-01";

export type Formats = {
  /** From `08:00`. */
  clock: (time: string) => string;
  time: (instant: number, tz: string) => string;
  dayAndTime: (instant: number, tz: string) => string;
  longDay: (day: Day) => string;
  shortDay: (day: Day) => string;
  dayOfMonth: (day: Day) => string;
  month: (day: Day) => string;
  monthInitial: (day: Day) => string;
  weekday: (weekday: number) => string;
  shortWeekday: (weekday: number) => string;
  /** From the region's first weekday on. */
  weekdays: number[];
};

/**
 * Formats clock times as if they were UTC, so the device's own zone never takes part.
 * Dates are Gregorian in every locale, as the month grid and the chart's months are.
 */
export const formatsFor = memoize(
  ({ locale, uses24HourClock, firstWeekday }: Region): Formats => {
    function formatter(
      options: Intl.DateTimeFormatOptions
    ): (text: string) => string {
      const format = once(
        () =>
          new Intl.DateTimeFormat(locale, {
            ...options,
            calendar: "gregory",
            timeZone: "UTC",
          })
      );
      return (text) => format().format(Date.parse(text));
    }
    const clockFormat = formatter({
      hour: uses24HourClock ? "2-digit" : "numeric",
      minute: "2-digit",
      ...(uses24HourClock !== null && {
        hourCycle: uses24HourClock ? "h23" : "h12",
      }),
    });
    const clock = (time: string): string =>
      clockFormat(`${A_SUNDAY}T${time}:00Z`);
    const time = (instant: number, tz: string): string =>
      clock(timeOf(toLocal(instant, tz)));
    const shortDay = formatter({
      weekday: "short",
      day: "numeric",
      month: "short",
    });
    const weekday = formatter({ weekday: "long" });
    const shortWeekday = formatter({ weekday: "short" });
    return {
      clock,
      time,
      dayAndTime: (instant, tz) =>
        `${shortDay(dayIn(instant, tz))}, ${time(instant, tz)}`,
      longDay: formatter({ weekday: "long", day: "numeric", month: "long" }),
      shortDay,
      dayOfMonth: formatter({ day: "numeric", month: "short" }),
      month: formatter({ month: "long", year: "numeric" }),
      monthInitial: formatter({ month: "narrow" }),
      weekday: (day) => weekday(addDays(A_SUNDAY, day)),
      shortWeekday: (day) => shortWeekday(addDays(A_SUNDAY, day)),
      weekdays: range(7).map((index) => (firstWeekday + index) % 7),
    };
  },
  { getCacheKey: (region) => JSON.stringify(region) }
);
