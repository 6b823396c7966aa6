import { HOUR } from "./days";
import { text } from "./fields";
import { limits } from "./limits";
import type { Question, Run, Step } from "./records";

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

const textAnswer = text(limits.textAnswer);

/** Why a survey cannot go on from this answer. Typing is never required, since some users cannot write. */
export function answerFault(
  { type, options }: Question,
  value = ""
): "unanswered" | "tooLong" | null {
  if (type === "text")
    return textAnswer.safeParse(value).success ? null : "tooLong";
  return (type === "yesno" ? ["yes", "no"] : options).includes(value) ?
      null
    : "unanswered";
}
