import { dayOf, timeOf, toInstant, toLocal } from "@picture-steps/core/zones";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useOwner } from "@/context/owner";
import { useServices } from "@/context/services";
import type { AgendaItem } from "@/db/agenda";
import { usePlanningWindow } from "@/hooks/agenda";
import { plannedDay } from "@/hooks/event-values";
import { useCheckedForm, useRecheck, useSubmit } from "@/hooks/forms";
import { useOccurrenceActions } from "@/hooks/occurrence-actions";
import { Submit } from "../form/Submit";
import { Sheet } from "../Sheet";
import { Text } from "../Text";
import { WhenFields } from "./WhenFields";

export function MoveDaySheet({
  item,
  onClose,
}: {
  item: AgendaItem;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { tz } = useOwner();
  const { move } = useOccurrenceActions();
  const local = toLocal(item.startsAt, tz);
  const { system } = useServices();
  const window = usePlanningWindow();
  const schema = z
    .object({ date: plannedDay(window), time: z.string() })
    .refine(
      // A day that has passed has its own message.
      ({ date, time }) =>
        date < window.from || toInstant(`${date}T${time}`, tz) > system.now(),
      { path: ["time"], error: t("event.moveToPast") }
    );
  const form = useCheckedForm(schema, {
    date: dayOf(local),
    time: timeOf(local),
  });
  useRecheck(form);
  const { control } = form;
  const submit = useSubmit(form, ({ date, time }) =>
    move(item, toInstant(`${date}T${time}`, tz)).then(onClose)
  );
  return (
    <Sheet title={t("event.moveDay")} onClose={onClose}>
      <Text color="inkSoft">{t("event.moveDayHint")}</Text>
      <WhenFields control={control} />
      <Submit action={submit} label={t("event.move")} icon="move" />
    </Sheet>
  );
}
