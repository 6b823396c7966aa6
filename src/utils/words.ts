import {
  addDays,
  HOUR,
  MINUTE,
  SECOND,
  type Day,
} from "@picture-steps/core/days";
import type { EventDetails } from "@picture-steps/core/records";
import { compact } from "es-toolkit";
import { t } from "@/i18n/i18n";
import type { Formats } from "./formats";

/** Joins parts for speech, with a pause after each. */
export function asSentences(
  ...parts: (string | null | undefined | false)[]
): string {
  return compact(parts)
    .map((part) => (/[.!?:…。！？؟।]$/.test(part) ? part : `${part}.`))
    .join(" ");
}

export function durationWords(time: number): string {
  const hours = Math.floor(time / HOUR);
  const minutes = Math.floor((time % HOUR) / MINUTE);
  const seconds = Math.floor((time % MINUTE) / SECOND);
  return compact([
    hours > 0 && t("time.hours", { count: hours }),
    minutes > 0 && t("time.minutes", { count: minutes }),
    (seconds > 0 || time < SECOND) && t("time.seconds", { count: seconds }),
  ]).join(" ");
}

/** Null for a day that has no name of its own. */
export function nearDayWord(day: Day, today: Day): string | null {
  if (day === today) return t("time.today");
  if (day === addDays(today, 1)) return t("time.tomorrow");
  return day === addDays(today, -1) ? t("time.yesterday") : null;
}

export function repeatWords(
  { repeat, endDate }: EventDetails,
  formats: Formats
): string {
  if (repeat.kind === "none") return t("repeat.once");
  const chosen = formats.weekdays.filter((weekday) =>
    repeat.weekdays.includes(weekday)
  );
  const names = chosen.map(
    chosen.length > 1 ? formats.shortWeekday : formats.weekday
  );
  const rule =
    repeat.kind === "daily" || chosen.length === 7 ? t("repeat.everyDay")
    : chosen.join() === "1,2,3,4,5" ? t("repeat.everyWeekday")
    : t("repeat.every", { days: names.join(", ") });
  return endDate ?
      t("repeat.until", { rule, day: formats.shortDay(endDate) })
    : rule;
}

export function answerWords(value: string): string {
  if (value === "yes" || value === "no") return t(`survey.${value}`);
  return value || t("survey.noAnswer");
}

/** "New York" for America/New_York. */
export function zoneWords(tz: string): string {
  return tz.slice(tz.lastIndexOf("/") + 1).replaceAll("_", " ");
}
