import { toIso } from "@picture-steps/core/days";
import type { OccurrenceRef } from "@picture-steps/core/occurrences";
import type { Answer, Run, Step } from "@picture-steps/core/records";
import { resumeIndex, runStateAt } from "@picture-steps/core/runs";
import { and, desc, eq, gt } from "drizzle-orm";
import { findAgendaItem, type CalendarView } from "./agenda";
import type { Db } from "./database";
import { removeDraft } from "./drafts";
import { findRoutine } from "./instructions";
import { afterOutcomes } from "./outcomes";
import { findRecord, isLive, putRecord, type Editor } from "./records";
import { runs } from "./schema";

export function occurrenceOfRun({
  eventId,
  occurrenceDate,
}: Run): OccurrenceRef | null {
  return eventId && occurrenceDate ? { eventId, date: occurrenceDate } : null;
}

/** The runs stored as in progress, latest first, whose state has become `state` by now. */
async function unfinishedRuns(
  db: Db,
  ownerId: string,
  now: number,
  state: Run["state"]
): Promise<Run[]> {
  const rows = await db
    .select()
    .from(runs)
    .where(and(isLive(runs, ownerId), eq(runs.state, "in_progress")))
    .orderBy(desc(runs.updatedAt));
  return rows.filter((run) => runStateAt(run, now) === state);
}

export async function findResumableRun(
  db: Db,
  wanted: Pick<Run, "ownerId" | "instructionId" | "eventId" | "occurrenceDate">,
  now: number
): Promise<Run | undefined> {
  return (await unfinishedRuns(db, wanted.ownerId, now, "in_progress")).find(
    (run) =>
      run.instructionId === wanted.instructionId &&
      run.eventId === wanted.eventId &&
      run.occurrenceDate === wanted.occurrenceDate
  );
}

/** Whether the routine was done from its start after this run was left, as after practice. */
async function isOvertaken(db: Db, run: Run): Promise<boolean> {
  const later = await db
    .select({ id: runs.id })
    .from(runs)
    .where(
      and(
        isLive(runs, run.ownerId),
        eq(runs.instructionId, run.instructionId),
        eq(runs.state, "completed"),
        gt(runs.startedAt, run.updatedAt)
      )
    )
    .limit(1);
  return later.length > 0;
}

export type RunInProgress = {
  run: Run;
  title: string;
  steps: Step[];
  index: number;
  pictureId: string | null;
};

/** The latest run that is worth going back to. */
export async function findRunInProgress(
  db: Db,
  owner: CalendarView,
  now: number
): Promise<RunInProgress | null> {
  for (const run of await unfinishedRuns(db, owner.id, now, "in_progress")) {
    const routine = await findRoutine(db, owner.id, run.instructionId);
    const occurrence = occurrenceOfRun(run);
    const item =
      occurrence && (await findAgendaItem(db, owner, occurrence))?.item;
    const isSettled =
      occurrence ?
        !item || item.done || item.cancelled
      : await isOvertaken(db, run);
    if (!routine?.instruction.steps.length || isSettled) continue;
    const { title, steps } = routine.instruction;
    const index = resumeIndex(run, steps);
    const pictureId = steps[index].pictureId ?? routine.pictureId;
    return { run, title, steps, index, pictureId };
  }
  return null;
}

export async function saveRunPosition(editor: Editor, run: Run): Promise<void> {
  const stored = await findRecord(editor.db, "run", run.ownerId, run.id);
  // Another device may have finished it meanwhile.
  if (stored?.state !== "completed") await putRecord(editor, "run", run);
}

export async function completeRun(
  editor: Editor,
  run: Run,
  answers: Answer["answers"]
): Promise<void> {
  const occurrence = occurrenceOfRun(run);
  const timed =
    occurrence ? await afterOutcomes(editor, run.ownerId, occurrence) : editor;
  const finishedAt = toIso(timed.now);
  await putRecord(timed, "run", { ...run, state: "completed", finishedAt });
  await removeDraft(editor.db, { kind: "run", id: run.id });
  if (answers.length === 0) return;
  await putRecord(timed, "answer", {
    id: editor.newId(),
    ownerId: run.ownerId,
    deleted: false,
    runId: run.id,
    surveyId: run.instructionId,
    answers,
    submittedAt: finishedAt,
  });
}

export async function abandonLeftRuns(editor: Editor): Promise<void> {
  const { db, accountId, now } = editor;
  for (const run of await unfinishedRuns(db, accountId, now, "abandoned")) {
    await putRecord(editor, "run", { ...run, state: "abandoned" });
    await removeDraft(db, { kind: "run", id: run.id });
  }
}

/** Newest first. */
export function listRuns(
  db: Db,
  ownerId: string,
  instructionId?: string
): Promise<Run[]> {
  return db
    .select()
    .from(runs)
    .where(
      and(
        isLive(runs, ownerId),
        instructionId ? eq(runs.instructionId, instructionId) : undefined
      )
    )
    .orderBy(desc(runs.startedAt));
}
