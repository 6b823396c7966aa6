import { createHash } from "node:crypto";
import { DAY, HOUR, MINUTE, SECOND, toIso } from "@picture-steps/core/days";
import {
  occurrencesIn,
  type Occurrence,
} from "@picture-steps/core/occurrences";
import type { TypedRecord } from "@picture-steps/core/records";
import { sumBy } from "es-toolkit";
import { DAYS_OF_HISTORY, type Plan } from "./plans";
import * as make from "./records";

const USUAL_STEP_SECONDS = 45;

/** From 0 up to 1, and the same for the same words, so that the history is the same every time. */
function chance(...words: (string | number)[]): number {
  return (
    createHash("sha256").update(words.join()).digest().readUInt32BE() / 2 ** 32
  );
}

function whatHappened(
  { activity, event, instruction, survey }: Plan,
  { eventId, date, startsAt }: Occurrence,
  doneShare: number,
  now: number
): TypedRecord[] {
  const owner = { id: event.record.ownerId };
  const occurrence = { eventId, occurrenceDate: date };
  const daysAgo = Math.floor((now - startsAt) / DAY);
  const luck = (subject: string): number =>
    chance(activity.title, activity.time, daysAgo, subject);

  // People get better with practice.
  const done = luck("done") < doneShare - (0.25 * daysAgo) / DAYS_OF_HISTORY;
  const startedAt = startsAt + luck("delay") * 10 * MINUTE;
  if (!instruction) {
    return done ?
        [make.mark(owner, { ...occurrence, updatedAt: toIso(startedAt) })]
      : [];
  }
  // A run that was left today could still be resumed.
  if (!done && (daysAgo === 0 || luck("started") < 0.5)) return [];

  const { id: instructionId, steps } = instruction.record;
  // Most runs that are left stop at the same hard step.
  const leftAt = luck("step") < 0.7 ? 0.5 : luck("other step");
  const lastStepIndex =
    done ? steps.length - 1 : Math.floor(leftAt * steps.length);
  const seconds = sumBy(
    steps.slice(0, lastStepIndex + 1),
    ({ durationSec }) => durationSec ?? USUAL_STEP_SECONDS
  );
  const endedAt = toIso(startedAt + seconds * SECOND * (1 + luck("pace") / 2));
  const run = make.run(owner, {
    ...occurrence,
    instructionId,
    startedAt: toIso(startedAt),
    updatedAt: endedAt,
    finishedAt: done ? endedAt : null,
    state: done ? "completed" : "abandoned",
    lastStepIndex,
    lastStepId: steps[lastStepIndex].id,
  });
  if (!done || !survey || !activity.questions) return [run];

  const values = activity.questions.map(
    ({ prompt, answers }) => answers[Math.floor(luck(prompt) * answers.length)]
  );
  return [run, make.answer(run.record, survey.record, values)];
}

/** The runs, ticks and answers of someone who by now gets `doneShare` of their events done. */
export function historyOf(
  plan: Plan,
  doneShare: number,
  now: number
): TypedRecord[] {
  // The last half hour is left to do.
  const span = {
    start: now - (DAYS_OF_HISTORY + 1) * DAY,
    end: now - HOUR / 2,
  };
  return occurrencesIn([plan.event.record], span)
    .filter(({ cancelled }) => !cancelled)
    .flatMap((occurrence) => whatHappened(plan, occurrence, doneShare, now));
}
