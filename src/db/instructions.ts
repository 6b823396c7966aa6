import type { Day } from "@picture-steps/core/days";
import type { Instruction, Survey } from "@picture-steps/core/records";
import { and, eq, gte, isNull, or, sql } from "drizzle-orm";
import { isAmong, jsonBoolean, selectAsJson } from "./bulk";
import type { Db } from "./database";
import { findRecord, isLive, putRecord, type Editor } from "./records";
import { events, instructions } from "./schema";

export type InstructionSummary = {
  id: string;
  title: string;
  deleted: boolean;
  stepCount: number;
  /** Its own picture, or the first among its steps. */
  pictureId: string | null;
  hasSurvey: boolean;
};

const hasSurvey = `exists (
  select 1 from surveys where surveys.id = instructions.id
  and surveys.owner_id = instructions.owner_id and not surveys.deleted)`;

const summary = sql.raw(`json_object(
  'id', id,
  'title', title,
  'deleted', ${jsonBoolean("deleted")},
  'stepCount', json_array_length(steps),
  'pictureId', coalesce(picture_id, (
    select value ->> 'pictureId' from json_each(steps)
    where value ->> 'pictureId' is not null limit 1)),
  'hasSurvey', ${jsonBoolean(hasSurvey)})`);

/** Deleted instructions are among them, since past runs still name those. */
export function summariseInstructions(
  db: Db,
  ownerId: string,
  ids?: string[]
): Promise<InstructionSummary[]> {
  const isWanted = and(
    eq(instructions.ownerId, ownerId),
    ids && isAmong(instructions.id, ids)
  );
  return selectAsJson(db, summary, sql`${instructions} where ${isWanted}`);
}

export async function listInstructions(
  db: Db,
  ownerId: string
): Promise<InstructionSummary[]> {
  const { compare } = new Intl.Collator();
  return (await summariseInstructions(db, ownerId))
    .filter(({ deleted }) => !deleted)
    .sort((a, b) => compare(a.title, b.title));
}

export type Routine = {
  instruction: Instruction & { rev: string };
  survey: (Survey & { rev: string }) | null;
} & Pick<InstructionSummary, "pictureId">;

/** An instruction with its survey, unless it is deleted. */
export async function findRoutine(
  db: Db,
  ownerId: string,
  id: string
): Promise<Routine | null> {
  const instruction = await findRecord(db, "instruction", ownerId, id);
  if (!instruction || instruction.deleted) return null;
  const survey = await findRecord(db, "survey", ownerId, id);
  const [{ pictureId }] = await summariseInstructions(db, ownerId, [id]);
  return { instruction, pictureId, survey: survey?.deleted ? null : survey };
}

export async function countLinkedEvents(
  db: Db,
  ownerId: string,
  id: string,
  today: Day
): Promise<number> {
  return db.$count(
    events,
    and(
      isLive(events, ownerId),
      eq(events.instructionId, id),
      or(isNull(events.endDate), gte(events.endDate, today))
    )
  );
}

/** Events keep the id and read it as none, so undoing this links them again. */
export async function setDeleted(
  editor: Editor,
  type: "instruction" | "survey",
  ownerId: string,
  id: string,
  deleted: boolean
): Promise<void> {
  const record = await findRecord(editor.db, type, ownerId, id);
  if (record) await putRecord(editor, type, { ...record, deleted });
}
