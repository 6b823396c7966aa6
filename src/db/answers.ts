import type { Answer } from "@picture-steps/core/records";
import { and, desc, eq } from "drizzle-orm";
import type { Db } from "./database";
import { isLive } from "./records";
import { answers, instructions } from "./schema";

export type SurveyResult = Pick<
  Answer,
  "id" | "runId" | "answers" | "submittedAt"
> & {
  /** The instruction's, also after it was deleted. */
  title: string | null;
};

/** Newest first. */
export function listSurveyResults(
  db: Db,
  ownerId: string,
  instructionId?: string
): Promise<SurveyResult[]> {
  return db
    .select({
      id: answers.id,
      runId: answers.runId,
      answers: answers.answers,
      submittedAt: answers.submittedAt,
      title: instructions.title,
    })
    .from(answers)
    .leftJoin(
      instructions,
      and(
        eq(instructions.id, answers.surveyId),
        eq(instructions.ownerId, ownerId)
      )
    )
    .where(
      and(
        isLive(answers, ownerId),
        instructionId ? eq(answers.surveyId, instructionId) : undefined
      )
    )
    .orderBy(desc(answers.submittedAt));
}
