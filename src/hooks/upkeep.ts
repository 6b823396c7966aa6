import { focusManager, useQueryClient } from "@tanstack/react-query";
import { noop } from "es-toolkit";
import { useEffect } from "react";
import { usePlanner } from "@/context/planner";
import type { Planner } from "@/sync/planner";
import { startPolling } from "@/sync/polling";
import { prepareNotifier } from "@/sync/reminders";
import { useIsInForeground } from "./foreground";
import { refreshQueries } from "./keys";

/** Asked once, on a phone's first sign-in. Later, the banner and Settings offer it again. */
async function askForPermissions({
  services,
  state,
  reminders,
  sync,
}: Planner): Promise<void> {
  if (state.getState().firstPull === null) return;
  await prepareNotifier(services.notifier);
  await services.notifier.ask();
  await services.gallery.ask();
  await reminders.rescheduleWindow();
  await sync();
}

/** Keeps the screens, the reminders and the server current while an account is open. */
export function useUpkeep(): void {
  const planner = usePlanner();
  const client = useQueryClient();
  const isInForeground = useIsInForeground();

  useEffect(
    () => planner.onChange((subjects) => refreshQueries(client, subjects)),
    [planner, client]
  );

  useEffect(() => {
    askForPermissions(planner).catch(noop);
    planner.services.background.start().catch(noop);
  }, [planner]);

  useEffect(() => focusManager.setFocused(isInForeground), [isInForeground]);

  useEffect(
    () => (isInForeground ? startPolling(planner) : undefined),
    [planner, isInForeground]
  );
}
