import { MINUTE, SECOND } from "@picture-steps/core/days";
import type { Planner } from "./planner";

const INTERVAL = 30 * SECOND;
const LONGEST_INTERVAL = 5 * MINUTE;

/** Syncs now, on reconnecting and every half minute, less often while it fails, until stopped. */
export function startPolling(planner: Planner): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let interval = INTERVAL;
  let isStopped = false;

  async function poll(): Promise<void> {
    await planner.sync();
    const hasFailed = planner.state.getState().connection !== "ok";
    interval = hasFailed ? Math.min(interval * 2, LONGEST_INTERVAL) : INTERVAL;
    clearTimeout(timer);
    if (!isStopped) timer = setTimeout(poll, interval);
  }

  // Reminders come first, so that a slow network never delays them.
  void planner.reminders.rescheduleWindow().then(poll);
  const stopListening = planner.services.system.onReconnect(poll);
  return () => {
    isStopped = true;
    clearTimeout(timer);
    stopListening();
  };
}
