import type { CalendarEvent } from "@picture-steps/core/records";
import {
  deleteEvent,
  moveDay,
  repeats,
  setDayCancelled,
} from "@picture-steps/core/series";
import { cautionBefore, type Caution } from "@picture-steps/core/status";
import { useMemo } from "react";
import { overlays, type Confirmation } from "@/context/overlays";
import { useOwner } from "@/context/owner";
import { usePlanner } from "@/context/planner";
import type { AgendaItem } from "@/db/agenda";
import { changeEvent } from "@/db/events";
import { markDone } from "@/db/outcomes";
import { putRecord } from "@/db/records";
import { t } from "@/i18n/i18n";
import { confirmDeletion } from "./confirmations";
import { reportFailure } from "./failures";

export type OccurrenceActions = {
  /** `show` is told the new state at once, and the old one again if saving fails. */
  setDone: (
    item: AgendaItem,
    done: boolean,
    show?: (done: boolean) => void
  ) => void;
  setCancelled: (item: AgendaItem, cancelled: boolean) => void;
  move: (item: AgendaItem, to: number) => Promise<unknown>;
  /** Asks first, and answers whether the event was deleted. */
  remove: (item: AgendaItem) => Promise<boolean>;
};

/** A stray tap must neither silence a later reminder nor undo a run that was finished. */
function questionBefore(
  item: AgendaItem,
  ownerId: string,
  done: boolean,
  caution: Caution | null
): Confirmation | null {
  const { title } = item.details;
  const warning = {
    event: { ownerId, pictureId: item.pictureId },
    decline: { label: t("caution.stop"), icon: "previous", isAdvised: true },
  } as const;
  if (done && caution === "early") {
    return {
      ...warning,
      icon: "coming",
      tone: "amber",
      title: t("caution.early.title"),
      message: t("event.doneEarly", { title }),
      accept: { label: t("event.markDone"), icon: "done" },
    };
  }
  if (!done && item.instruction) {
    return {
      ...warning,
      icon: "done",
      tone: "green",
      title: t("caution.done.title"),
      message: t("event.undoDone", { title }),
      accept: { label: t("event.notDone"), icon: "undo" },
    };
  }
  return null;
}

export function useOccurrenceActions(): OccurrenceActions {
  const { save, services } = usePlanner();
  const { id: ownerId, tz } = useOwner();
  return useMemo(() => {
    function change(
      item: AgendaItem,
      how: (event: CalendarEvent, now: number) => CalendarEvent
    ): Promise<CalendarEvent> {
      return save((editor) =>
        changeEvent(editor, ownerId, item.eventId, (event) =>
          how(event, editor.now)
        )
      );
    }
    return {
      async setDone(item, done, show) {
        const question = questionBefore(
          item,
          ownerId,
          done,
          cautionBefore(item, services.system.now(), tz)
        );
        if (question && !(await overlays.confirm(question))) return;
        show?.(done);
        await save((editor) => markDone(editor, ownerId, item, done)).catch(
          (error: unknown) => {
            show?.(item.done);
            reportFailure(error);
          }
        );
      },
      setCancelled(item, cancelled) {
        change(item, (event) =>
          setDayCancelled(event, item.date, cancelled)
        ).catch(reportFailure);
      },
      move: (item, to) =>
        change(item, (event) => moveDay(event, item.date, to)),
      async remove(item) {
        const { title } = item.details;
        const isSure = await confirmDeletion(
          title,
          t(repeats(item.details) ? "event.deleteSeries" : "event.deleteSingle")
        );
        if (!isSure) return false;
        const before = await change(item, (event, now) =>
          deleteEvent(event, now, tz)
        );
        overlays.toast({
          message: t("common.deleted", { title }),
          undo: () =>
            save((editor) => putRecord(editor, "event", before)).catch(
              reportFailure
            ),
        });
        return true;
      },
    };
  }, [save, services, ownerId, tz]);
}
