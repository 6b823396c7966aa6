import { HOUR } from "./days";
import type { Run, Step } from "./records";

/** A run can be resumed for this long after its last activity. */
export const RESUME_TIME = 12 * HOUR;

export function runStateAt(run: Run, now: number): Run["state"] {
  const isLeft =
    run.state === "in_progress" &&
    now - Date.parse(run.updatedAt) > RESUME_TIME;
  return isLeft ? "abandoned" : run.state;
}

/** Where a run stands among the steps as they are now, which may have been edited since. */
export function resumeIndex(run: Run, steps: Step[]): number {
  const index = steps.findIndex(({ id }) => id === run.lastStepId);
  return index >= 0 ? index : Math.min(run.lastStepIndex, steps.length - 1);
}
