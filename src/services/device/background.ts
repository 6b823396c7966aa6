import {
  BackgroundTaskResult,
  registerTaskAsync,
  unregisterTaskAsync,
} from "expo-background-task";
import { defineTask } from "expo-task-manager";
import type { BackgroundWork } from "../system";

const TASK = "sync-and-reminders";

/** The least that the systems accept. A registered task keeps the interval it was given. */
const INTERVAL_MINUTES = 15;

/** Call at module scope: the system may start the app without mounting anything. */
export function defineBackgroundJob(job: () => Promise<unknown>): void {
  defineTask(TASK, async () => {
    try {
      await job();
      return BackgroundTaskResult.Success;
    } catch (error) {
      console.warn(error);
      return BackgroundTaskResult.Failed;
    }
  });
}

export const background: BackgroundWork = {
  start: () => registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES }),
  stop: () => unregisterTaskAsync(TASK),
};
