import { firstZoneOf } from "@picture-steps/core/occurrences";
import type { CalendarEvent, RecordOf } from "@picture-steps/core/records";
import { detailsInZone, hasEnded } from "@picture-steps/core/series";
import { dayOf, timeOf, toInstant } from "@picture-steps/core/zones";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { size } from "@/constants/theme";
import { useFormats, useMinute } from "@/context/clock";
import { useOwner, useToday } from "@/context/owner";
import type { EditableType } from "@/db/schema";
import { repeatWords } from "@/utils/words";
import { Card } from "../Card";
import { Column, Inline } from "../Layout";
import { Thumbnail } from "../pictures/Picture";
import { Text } from "../Text";

function Line({
  pictureId,
  children,
}: {
  pictureId: string | null;
  children: ReactNode;
}): ReactNode {
  return (
    <Inline gap="md">
      {pictureId && <Thumbnail id={pictureId} side={size.target} />}
      <Column gap="xs" fill>
        {children}
      </Column>
    </Inline>
  );
}

function EventVersion({ event }: { event: CalendarEvent }): ReactNode {
  const { t } = useTranslation();
  const { tz } = useOwner();
  const formats = useFormats();
  const today = useToday();
  const now = useMinute();
  const details = detailsInZone(event, tz, now);
  const { local } = details.startAt;
  return (
    <Line pictureId={event.pictureId}>
      <Text variant="title">{event.title}</Text>
      {hasEnded(event, now, tz) && (
        <Text color="redInk">{t("problems.deleted")}</Text>
      )}
      <Text>{`${formats.shortDay(dayOf(local))}, ${formats.clock(timeOf(local))}`}</Text>
      <Text>{repeatWords(details, formats)}</Text>
      <Text>{t("reminders.fact", { count: event.reminderOffsetMin })}</Text>
      {event.description !== "" && <Text>{event.description}</Text>}
      {event.changedDays
        .filter(({ date }) => date >= today)
        .map(({ date, movedTo, status }) => (
          <Text key={date}>
            {`${formats.shortDay(date)}: `}
            {movedTo && status === "planned" ?
              t("event.movedTo", {
                when: formats.dayAndTime(
                  toInstant(movedTo, firstZoneOf(event)),
                  tz
                ),
              })
            : t("status.cancelled")}
          </Text>
        ))}
    </Line>
  );
}

function Content({ record }: { record: RecordOf<EditableType> }): ReactNode {
  const { t } = useTranslation();
  if ("startAt" in record) return <EventVersion event={record} />;
  if ("questions" in record) {
    return record.questions.map(({ id, prompt, options }) => (
      <Text key={id}>{[prompt, ...options].join(" · ")}</Text>
    ));
  }
  if (!("steps" in record)) return <Text>{t("problems.otherRecord")}</Text>;
  return (
    <>
      <Text variant="title">{record.title}</Text>
      {record.steps.map(({ id, text, pictureId }, index) => (
        <Line key={id} pictureId={pictureId}>
          <Text>{`${index + 1}. ${text}`}</Text>
        </Line>
      ))}
    </>
  );
}

/** One version of a record, with enough detail to choose between two. Children are its buttons. */
export function RecordVersion({
  label,
  record,
  children,
}: PropsWithChildren<{
  label: string;
  record: RecordOf<EditableType> | null;
}>): ReactNode {
  const { t } = useTranslation();
  return (
    <Card role="group" aria-label={label}>
      <Text variant="label" color="inkSoft">
        {label}
      </Text>
      {(!record || record.deleted) && (
        <Text color="redInk">{t("problems.deleted")}</Text>
      )}
      {record && <Content record={record} />}
      {children}
    </Card>
  );
}
