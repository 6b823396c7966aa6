import { focusManager, useQueryClient } from "@tanstack/react-query";
import { noop } from "es-toolkit";
import { useEffect } from "react";
import { usePlanner } from "@/context/planner";
import type { Planner } from "@/sync/planner";
import { startPolling } from "@/sync/polling";
import { prepareNotifier } from "@/sync/reminders";
import { useIsInForeground } from "./foreground";
import { refreshQueries } from "./keys";

/** Later, the banner and Settings offer them again. */
async function askForPermissions({
  services,
  reminders,
  sync,
}: Planner): Promise<void> {
  await prepareNotifier(services.notifier);
  await services.notifier.ask();
  await services.gallery.ask();
  await reminders.rescheduleWindow();
  await sync();
}

/** On a phone's first sign-in, fetches the calendar while the screens are drawn and the person is asked. */
export function useFirstSignIn(planner: Planner): void {
  useEffect(() => {
    if (planner.state.getState().firstPull === null) return;
    void planner.sync();
    askForPermissions(planner).catch(noop);
  }, [planner]);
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
    planner.services.background.start().catch(noop);
  }, [planner]);

  useEffect(() => focusManager.setFocused(isInForeground), [isInForeground]);

  useEffect(
    () => (isInForeground ? startPolling(planner) : undefined),
    [planner, isInForeground]
  );
}
