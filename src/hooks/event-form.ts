import {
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
import { useState } from "react";
import { z } from "zod";
import { useOwner } from "@/context/owner";
import { useServices } from "@/context/services";
import { saveEvent } from "@/db/events";
import { t } from "@/i18n/i18n";
import { typedNumber } from "@/utils/typed-number";
import { usePlanningWindow } from "./agenda";
import { useRecordEditor, type EditorStart, type RecordEditor } from "./editor";
import type { FormSchema } from "./forms";

const { durationMin } = eventDetailsSchema.shape;
const scheduleKeys = ["startAt", "repeat", "endDate"] as const;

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

function schemaFor(window: DayRange, keptDay?: Day): FormSchema<EventValues> {
  return valuesSchema
    .extend({ date: plannedDay(window, keptDay) })
    .refine(
      ({ repeat, weekdays }) => repeat !== "weekly" || weekdays.length > 0,
      {
        path: ["weekdays"],
        error: t("eventEditor.noWeekday"),
      }
    )
    .refine(
      ({ repeat, date, endDate }) =>
        repeat === "none" || !endDate || endDate >= date,
      {
        path: ["endDate"],
        error: t("eventEditor.endsBeforeStart"),
      }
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

function toDetails(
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

function initialValues(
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

export type EventEditor = RecordEditor<EventValues> & {
  setRepeat: (kind: EventValues["repeat"]) => void;
};

export function useEventEditor(
  start: EditorStart<"event", EventValues>,
  day?: Day
): EventEditor {
  const { id: ownerId, tz } = useOwner();
  const { system } = useServices();
  const window = usePlanningWindow();
  const { id, record } = start;
  const [stored] = useState(() => initialValues(record, day, tz, system.now()));
  const editor = useRecordEditor(start, {
    schema: schemaFor(window, record ? stored.date : undefined),
    stored,
    write(editor, values, openedRev) {
      const details = toDetails(values, tz);
      // An untouched schedule keeps its own zone, wherever the phone is now.
      const isUntouched = isEqual(
        pick(details, scheduleKeys),
        pick(toDetails(stored, tz), scheduleKeys)
      );
      const schedule =
        record && isUntouched ? pick(record, scheduleKeys) : null;
      return saveEvent(editor, {
        id,
        ownerId,
        details: { ...details, ...schedule },
        openedRev,
      });
    },
    placePicture: (form, _target, pictureId) =>
      form.setValue("pictureId", pictureId),
  });
  return {
    ...editor,
    setRepeat(kind) {
      const { getValues, setValue } = editor.form;
      const { date, weekdays } = getValues();
      setValue("repeat", kind);
      if (kind === "weekly" && weekdays.length === 0)
        setValue("weekdays", [weekdayOf(date)]);
      // Once, on the day that the series began, would be never.
      if (kind === "none" && stored.repeat !== "none" && date < window.from)
        setValue("date", window.from);
    },
  };
}
