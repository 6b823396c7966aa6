import { SNOOZE_TIME } from "@picture-steps/core/reminder-plan";
import type { OccurrenceRef } from "@picture-steps/core/occurrences";
import { useEffect, useEffectEvent } from "react";
import { overlays } from "@/context/overlays";
import { usePlanner } from "@/context/planner";
import { findAgendaItem } from "@/db/agenda";
import { t } from "@/i18n/i18n";
import type { NoticeResponse } from "@/services/notifications";
import { reportFailure } from "./failures";

export type TappedReminder = {
  title: string;
  occurrence: OccurrenceRef;
  instructionId?: string;
  pictureId: string | null;
  snooze: () => Promise<void>;
};

/** Snoozes a reminder when asked to, and reports the ones that are opened. */
export function useReminderTaps(
  onOpen: (tapped: TappedReminder) => Promise<void>
): void {
  const { accountId, services, database, reminders } = usePlanner();
  const respond = useEffectEvent(async ({ action, notice }: NoticeResponse) => {
    const { occurrence } = notice;
    if (!occurrence || notice.accountId !== accountId) return;
    const snooze = async (): Promise<void> => {
      await reminders.cancel(notice.id);
      await reminders.schedule(
        occurrence.eventId,
        services.system.now() + SNOOZE_TIME,
        occurrence.date
      );
    };
    if (action === "snooze") {
      await snooze();
      return overlays.toast({ message: t("reminders.snoozed") });
    }
    const owner = { id: accountId, tz: services.system.region().tz };
    const found = await database.read((db) =>
      findAgendaItem(db, owner, occurrence)
    );
    await onOpen({
      title: notice.title,
      occurrence,
      instructionId: found?.item.instruction?.id,
      pictureId: found?.item.pictureId ?? null,
      snooze,
    });
  });
  useEffect(
    () =>
      services.notifier.onResponse(
        (response) => void respond(response).catch(reportFailure)
      ),
    [services]
  );
}
