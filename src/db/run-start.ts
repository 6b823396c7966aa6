import { toIso } from "@picture-steps/core/days";
import type { OccurrenceRef } from "@picture-steps/core/occurrences";
import type { Question, Run, Step } from "@picture-steps/core/records";
import { resumeIndex } from "@picture-steps/core/runs";
import { cautionBefore, type Caution } from "@picture-steps/core/status";
import { findAgendaItem, type AgendaItem, type CalendarView } from "./agenda";
import type { Db } from "./database";
import { readDraft } from "./drafts";
import { findRoutine } from "./instructions";
import { findResumableRun } from "./runs";

export type RunRequest = { instructionId: string; occurrence?: OccurrenceRef };

/** What a run needs to go on after a restart, beyond its record. */
export type RunPlace = {
  /** Counts through the steps and then through the questions. */
  position: number;
  reachedAt: number;
  /** By question id. */
  answers: Record<string, string>;
  /** When each step's timer started, by step id. */
  timers: Record<string, number>;
};

export type RunStart = {
  title: string;
  pictureId: string | null;
  steps: Step[];
  questions: Question[];
  item: AgendaItem | null;
  caution: Caution | null;
  run: Run;
  place: RunPlace;
};

/** Null where the event or its instruction is gone. Writes nothing. */
export async function readRunStart(
  db: Db,
  owner: CalendarView & { isClient: boolean },
  { instructionId, occurrence }: RunRequest,
  { now, id }: { now: number; id: string }
): Promise<RunStart | null> {
  const routine = await findRoutine(db, owner.id, instructionId);
  const item =
    (occurrence && (await findAgendaItem(db, owner, occurrence))?.item) ?? null;
  if (!routine?.instruction.steps.length || (occurrence && !item)) return null;
  const { title, steps } = routine.instruction;
  const questions = routine.survey?.questions ?? [];
  const caution =
    item && !owner.isClient ? cautionBefore(item, now, owner.tz) : null;
  const counted = caution === "practice" ? null : item;
  const identity = {
    ownerId: owner.id,
    instructionId,
    eventId: counted?.eventId ?? null,
    occurrenceDate: counted?.date ?? null,
  };
  const resumed =
    owner.isClient ? undefined : await findResumableRun(db, identity, now);
  const run: Run = resumed ?? {
    ...identity,
    id,
    deleted: false,
    updatedAt: toIso(now),
    startedAt: toIso(now),
    finishedAt: null,
    state: "in_progress",
    lastStepIndex: 0,
    lastStepId: null,
  };
  const draft = await readDraft<RunPlace>(db, { kind: "run", id: run.id });
  const index = resumeIndex(run, steps);
  // The record stops at the last step; only the draft knows how far the survey had come.
  const asked =
    draft && index === steps.length - 1 ?
      Math.max(0, draft.position - run.lastStepIndex)
    : 0;
  return {
    title,
    pictureId: item?.pictureId ?? routine.pictureId,
    steps,
    questions,
    item,
    // Whoever resumes has already been told that it is early.
    caution:
      resumed && (caution === "early" || caution === "practice") ?
        null
      : caution,
    run,
    place: {
      answers: {},
      timers: {},
      ...draft,
      reachedAt: now,
      position: index + Math.min(asked, questions.length),
    },
  };
}
