import { MINUTE } from "@picture-steps/core/days";
import type { BackgroundWork } from "@/services/system";

/** Runs the job every minute while the tab is hidden. A phone waits 15 minutes or more. */
export function createBackgroundWork(
  job: () => Promise<unknown>
): BackgroundWork {
  let timer: number | undefined;
  return {
    async start() {
      timer ??= window.setInterval(() => {
        if (document.hidden) void job();
      }, MINUTE);
    },
    async stop() {
      window.clearInterval(timer);
      timer = undefined;
    },
  };
}
