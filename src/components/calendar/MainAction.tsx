import { cautionBefore } from "@picture-steps/core/status";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useTimed } from "@/context/clock";
import { useOwner } from "@/context/owner";
import type { AgendaItem } from "@/db/agenda";
import { useOccurrenceActions } from "@/hooks/occurrence-actions";
import { useSteadyPress } from "@/hooks/steady-press";
import { Button } from "../Button";

/** Start, or Done where there are no steps. It is filled only while doing it is right. */
export function MainAction({ item }: { item: AgendaItem }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const owner = useOwner();
  const { setDone } = useOccurrenceActions();
  const { steady, shield } = useSteadyPress();
  const caution = useTimed(
    (now) => cautionBefore(item, now, owner.tz) ?? undefined
  );
  // To someone who cannot read, a tick under a full bar would say that it is done.
  const mustWait = caution === "early" || caution === "practice";
  const { eventId, date, instruction } = item;
  if (item.cancelled && !item.done && !instruction) return null;
  if (instruction) {
    const request = {
      ownerId: owner.id,
      instructionId: instruction.id,
      occurrence: { eventId, date },
    };
    return (
      <Button
        large
        label={t("event.start")}
        icon={
          item.cancelled ? "cancelled"
          : mustWait ?
            "coming"
          : "start"
        }
        tone={caution ? "plain" : "blue"}
        style={shield}
        onPress={steady(() => navigation.navigate("Runner", request))}
      />
    );
  }
  return (
    <Button
      large
      label={t(item.done ? "event.notDone" : "event.done")}
      icon={
        item.done ? "undo"
        : mustWait ?
          "coming"
        : "done"
      }
      tone={caution ? "plain" : "green"}
      disabled={caution === "practice"}
      style={shield}
      onPress={steady(() => setDone(item, !item.done))}
    />
  );
}
