import { StackActions, useNavigation } from "@react-navigation/native";
import { isEqual } from "es-toolkit";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { activeRun } from "@/context/active-run";
import { overlays } from "@/context/overlays";
import { usePlanner } from "@/context/planner";
import { useReminderTaps } from "@/hooks/reminder-taps";

/** Opens the Runner of a tapped reminder, or its event where there are no steps. */
export function ReminderOpener(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ownerId = usePlanner().accountId;
  useReminderTaps(async (tapped) => {
    const { title, occurrence, instructionId, pictureId, snooze } = tapped;
    const name = instructionId ? "Runner" : "EventDetail";
    const params =
      instructionId ?
        { ownerId, instructionId, occurrence }
      : { ownerId, ...occurrence };
    const top = navigation.getState()?.routes.at(-1);
    const run = activeRun();
    const isSameOccurrence = isEqual(top?.params, params);
    // A run without an event is practice, which gives way to the real one.
    if (run?.eventId && isSameOccurrence) return;
    if (run && !isSameOccurrence) {
      const wantsToSwitch = await overlays.confirm({
        icon: "reminder",
        tone: "amber",
        title,
        message: t("reminders.duringRun"),
        event: { ownerId, pictureId },
        accept: { label: t("reminders.openNow"), icon: "start" },
        decline: { label: t("reminders.later"), icon: "coming" },
      });
      // The tap has used the reminder up.
      if (!wantsToSwitch) return snooze();
    }
    // An open question was about another screen.
    overlays.clear();
    const replacesTop = top?.name === "Runner" || top?.name === "EventDetail";
    navigation.dispatch(
      StackActions[replacesTop ? "replace" : "push"](name, params)
    );
  });
  return null;
}
