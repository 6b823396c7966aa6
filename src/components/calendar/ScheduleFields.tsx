import { addDays } from "@picture-steps/core/days";
import { firstVisibleOn } from "@picture-steps/core/planning-window";
import { reminderOffsets, repeatKinds } from "@picture-steps/core/records";
import { toInstant } from "@picture-steps/core/zones";
import { xor } from "es-toolkit";
import type { ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useFormats, usePhoneZone, useTimed } from "@/context/clock";
import { useOwner, useToday } from "@/context/owner";
import type { EventEditor } from "@/hooks/event-form";
import { zoneWords } from "@/utils/words";
import { Banner } from "../Banner";
import { Chips } from "../form/Chips";
import { DateTimeField } from "../form/DateTimeField";
import { Field } from "../form/Field";
import { Segments } from "../form/Segments";
import { SwitchRow } from "../form/SwitchRow";
import { TextField } from "../form/TextField";
import { WhenFields } from "./WhenFields";

/** What a support person should know about how the client will see this day and time. */
function ClientNotes({ date }: { date: string }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useToday();
  const phoneZone = usePhoneZone();
  const { account, tz, isClient } = useOwner();
  if (!isClient) return null;
  const name = account.displayName;
  const visibleOn = firstVisibleOn(date, account.futureDaysLimit);
  return (
    <>
      {tz !== phoneZone && (
        <Banner
          icon="zone"
          tone="blue"
          message={t("eventEditor.clientZone", { name, zone: zoneWords(tz) })}
        />
      )}
      {visibleOn > today && (
        <Banner
          icon="preview"
          tone="blue"
          message={t("eventEditor.visibleFrom", {
            name,
            day: formats.longDay(visibleOn),
          })}
        />
      )}
    </>
  );
}

export function ScheduleFields({
  editor: { form, setRepeat },
}: {
  editor: EventEditor;
}): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useToday();
  const { control, setValue } = form;
  const [date, time, repeat, endDate, offset] = useWatch({
    control,
    name: ["date", "time", "repeat", "endDate", "reminderOffsetMin"],
  });
  const startsAt = toInstant(`${date}T${time}`, useOwner().tz);
  const hasPassed = useTimed((now) => startsAt <= now);
  const {
    field: { ref, value: weekdays, onChange },
    fieldState,
  } = useController({ control, name: "weekdays" });
  return (
    <>
      <WhenFields control={control} repeats={repeat !== "none"} />
      {repeat === "none" && date === today && hasPassed && (
        <Banner
          icon="remindersOff"
          tone="amber"
          message={t("eventEditor.timeHasPassed")}
        />
      )}
      <ClientNotes date={date} />
      <Field label={t("eventEditor.repeat")}>
        <Segments
          label={t("eventEditor.repeat")}
          options={repeatKinds.map((value) => ({
            value,
            label: t(`repeat.${value}`),
          }))}
          chosen={repeat}
          onPress={setRepeat}
        />
      </Field>
      {repeat === "weekly" && (
        <Chips
          label={t("eventEditor.weekdays")}
          ref={ref}
          error={fieldState.error?.message}
          options={formats.weekdays.map((value) => ({
            value,
            label: formats.shortWeekday(value),
          }))}
          chosen={weekdays}
          onPress={(weekday) => onChange(xor(weekdays, [weekday]).sort())}
        />
      )}
      {repeat !== "none" && (
        <>
          <SwitchRow
            title={t("eventEditor.hasEnd")}
            isOn={endDate !== null}
            onChange={(isOn) =>
              setValue(
                "endDate",
                isOn ? addDays(date > today ? date : today, 7) : null
              )
            }
          />
          {endDate !== null && (
            <DateTimeField
              control={control}
              name="endDate"
              mode="date"
              label={t("eventEditor.endDate")}
            />
          )}
        </>
      )}
      <Chips
        label={t("eventEditor.reminder")}
        options={reminderOffsets.map((value) => ({
          value,
          label: t("reminders.offset", { count: value }),
        }))}
        chosen={offset}
        onPress={(value) => setValue("reminderOffsetMin", value)}
      />
      <TextField
        control={control}
        name="duration"
        kind="number"
        label={t("eventEditor.duration")}
      />
    </>
  );
}
