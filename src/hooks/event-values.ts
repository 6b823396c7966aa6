// The Event Editor's values: their rules, and the way to and from an event.
import {
  addDays,
  DAY,
  HOUR,
  weekdayOf,
  type Day,
  type DayRange,
} from "@picture-steps/core/days";
import { limits } from "@picture-steps/core/limits";
import {
  eventDetailsSchema,
  repeatKinds,
  type CalendarEvent,
  type EventDetails,
} from "@picture-steps/core/records";
import { detailsInZone } from "@picture-steps/core/series";
import { dayOf, timeOf, toLocal } from "@picture-steps/core/zones";
import { isEqual, pick } from "es-toolkit";
import { z } from "zod";
import { t } from "@/i18n/i18n";
import { typedNumber } from "@/utils/typed-number";
import type { FormSchema } from "./forms";

const { durationMin } = eventDetailsSchema.shape;
const scheduleKeys = ["startAt", "repeat"] as const;

const valuesSchema = eventDetailsSchema
  .pick({
    title: true,
    description: true,
    pictureId: true,
    reminderOffsetMin: true,
    instructionId: true,
  })
  .extend({
    date: z.string(),
    time: z.string(),
    duration: z
      .string()
      .refine((typed) => durationMin.safeParse(typedNumber(typed)).success, {
        error: () =>
          t("form.notInRange", { min: 1, max: limits.durationMinutes }),
      }),
    repeat: z.enum(repeatKinds),
    weekdays: z.array(z.number()),
    endDate: z.string().nullable(),
  });

export type EventValues = z.infer<typeof valuesSchema>;

/** A day inside the window, or the one that the event already has. */
export function plannedDay({ from, to }: DayRange, kept?: Day): z.ZodString {
  return z
    .string()
    .refine((day) => day === kept || day >= from, t("eventEditor.dayHasPassed"))
    .refine((day) => day === kept || day <= to, t("eventEditor.beyondRange"));
}

/** A weekly event begins on the first chosen weekday from its date on. */
export function firstDayOf({ date, repeat, weekdays }: EventValues): Day {
  if (repeat !== "weekly" || weekdays.length === 0) return date;
  const waits = weekdays.map((weekday) => (weekday - weekdayOf(date) + 7) % 7);
  return addDays(date, Math.min(...waits));
}

export function schemaFor(
  window: DayRange,
  kept?: EventValues
): FormSchema<EventValues> {
  return valuesSchema
    .extend({ date: plannedDay(window, kept?.date) })
    .refine(
      ({ repeat, weekdays }) => repeat !== "weekly" || weekdays.length > 0,
      {
        path: ["weekdays"],
        error: t("eventEditor.noWeekday"),
      }
    )
    .refine(
      (values) =>
        values.repeat === "none" ||
        !values.endDate ||
        values.endDate >= firstDayOf(values),
      { path: ["endDate"], error: t("eventEditor.endsBeforeStart") }
    )
    .refine(
      ({ repeat, endDate }) =>
        repeat === "none" ||
        !endDate ||
        endDate === kept?.endDate ||
        endDate >= window.from,
      { path: ["endDate"], error: t("eventEditor.dayHasPassed") }
    );
}

function toValues({
  startAt,
  durationMin,
  repeat,
  ...rest
}: EventDetails): EventValues {
  const date = dayOf(startAt.local);
  return {
    ...rest,
    date,
    time: timeOf(startAt.local),
    duration: String(durationMin ?? ""),
    repeat: repeat.kind,
    weekdays: repeat.kind === "weekly" ? repeat.weekdays : [],
  };
}

export function toDetails(
  { date, time, duration, repeat, weekdays, endDate, ...rest }: EventValues,
  tz: string
): EventDetails {
  return {
    ...rest,
    startAt: { local: `${date}T${time}`, tz },
    durationMin: typedNumber(duration),
    repeat: { kind: repeat, weekdays: repeat === "weekly" ? weekdays : [] },
    endDate: repeat === "none" ? null : endDate,
  };
}

/** An untouched time keeps its own zone, wherever the phone is now. */
export function inOwnZone(
  edited: EventDetails,
  shown: EventDetails,
  event: CalendarEvent
): EventDetails {
  if (!isEqual(pick(edited, scheduleKeys), pick(shown, scheduleKeys)))
    return edited;
  const shift =
    Date.parse(dayOf(event.startAt.local)) -
    Date.parse(dayOf(shown.startAt.local));
  return {
    ...edited,
    ...pick(event, scheduleKeys),
    endDate: edited.endDate && addDays(edited.endDate, shift / DAY),
  };
}

export function initialValues(
  event: CalendarEvent | null,
  day: Day | undefined,
  tz: string,
  now: number
): EventValues {
  if (event) return toValues(detailsInZone(event, tz, now));
  const nextHour = toLocal(now + HOUR, tz);
  return {
    title: "",
    description: "",
    pictureId: null,
    date: day ?? dayOf(nextHour),
    time: `${timeOf(nextHour).slice(0, 2)}:00`,
    duration: "",
    repeat: "none",
    weekdays: [],
    endDate: null,
    reminderOffsetMin: 0,
    instructionId: null,
  };
}
