import { MINUTE, SECOND } from "@picture-steps/core/days";
import { firstZoneOf } from "@picture-steps/core/occurrences";
import type {
  CalendarEvent,
  Instruction,
  Question,
  RecordOf,
} from "@picture-steps/core/records";
import { detailsInZone, hasEnded } from "@picture-steps/core/series";
import { dayOf, timeOf, toInstant } from "@picture-steps/core/zones";
import { compact } from "es-toolkit";
import { useFormats, useMinute } from "@/context/clock";
import { useOwner, useToday } from "@/context/owner";
import type { EditableType } from "@/db/schema";
import { t } from "@/i18n/i18n";
import { durationWords, repeatWords } from "@/utils/words";
import { useInstructions } from "./instructions";

export type Line = {
  text: string;
  pictureId?: string | null;
  isTitle?: boolean;
};

export type AnyRecord = RecordOf<EditableType> | null;

function asLines(...texts: (string | false | null | undefined)[]): Line[] {
  return compact(texts).map((text) => ({ text }));
}

function instructionLines({ title, pictureId, steps }: Instruction): Line[] {
  return [
    { text: title, pictureId, isTitle: true },
    ...steps.map(({ text, pictureId, durationSec }, index) => ({
      text: compact([
        `${index + 1}. ${text}`,
        durationSec && durationWords(durationSec * SECOND),
      ]).join(" · "),
      pictureId,
    })),
  ];
}

function questionLines(
  { type, prompt, options, optionPictureIds }: Question,
  index: number
): Line[] {
  return [
    { text: `${index + 1}. ${prompt} · ${t(`surveyBuilder.${type}`)}` },
    ...options.map((option, place) => ({
      text: `${index + 1}.${place + 1} ${option}`,
      pictureId: optionPictureIds?.[place] ?? null,
    })),
  ];
}

/** Puts a record into words, with enough detail to choose between two versions. */
export function useRecordLines(): (record: AnyRecord) => Line[] {
  const { tz } = useOwner();
  const formats = useFormats();
  const today = useToday();
  const now = useMinute();
  const instructions = useInstructions().data;

  function changedDayWords(event: CalendarEvent): string[] {
    return event.changedDays
      .filter(({ date }) => date >= today)
      .map(({ date, movedTo, status }) => {
        const change =
          movedTo && status === "planned" ?
            t("event.movedTo", {
              when: formats.dayAndTime(
                toInstant(movedTo, firstZoneOf(event)),
                tz
              ),
            })
          : t("status.cancelled");
        return `${formats.shortDay(date)}: ${change}`;
      });
  }

  function eventLines(event: CalendarEvent): Line[] {
    const details = detailsInZone(event, tz, now);
    const { local } = details.startAt;
    const linked = instructions?.find(({ id }) => id === event.instructionId);
    return [
      { text: event.title, pictureId: event.pictureId, isTitle: true },
      ...asLines(
        !event.deleted && hasEnded(event, now, tz) && t("problems.deleted"),
        `${formats.shortDay(dayOf(local))}, ${formats.clock(timeOf(local))}`,
        event.durationMin !== null && durationWords(event.durationMin * MINUTE),
        repeatWords(details, formats),
        t("reminders.fact", { count: event.reminderOffsetMin }),
        linked && t("problems.steps", { title: linked.title }),
        event.description,
        ...changedDayWords(event)
      ),
    ];
  }

  function contentOf(record: AnyRecord): Line[] {
    if (!record) return [];
    if ("startAt" in record) return eventLines(record);
    if ("steps" in record) return instructionLines(record);
    if (!("questions" in record)) return asLines(t("problems.otherRecord"));
    return record.questions.flatMap(questionLines);
  }

  return (record) => [
    ...asLines((!record || record.deleted) && t("problems.deleted")),
    ...contentOf(record),
  ];
}
