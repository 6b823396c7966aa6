// Whole records from the few fields that matter, for the samples and the browser tests.
import { randomUUID } from "node:crypto";
import { toIso } from "@picture-steps/core/days";
import type {
  Question,
  RecordOf,
  RecordType,
  Step,
  TypedRecord,
} from "@picture-steps/core/records";

type Owner = { id: string };

type Needing<T, Key extends keyof T> = Partial<T> & Pick<T, Key>;

type Fields<T extends RecordType, Key extends keyof RecordOf<T>> = Needing<
  RecordOf<T>,
  Key
>;

function base(
  owner: Owner
): Pick<RecordOf<RecordType>, "id" | "ownerId" | "updatedAt" | "deleted"> {
  return {
    id: randomUUID(),
    ownerId: owner.id,
    updatedAt: toIso(Date.now()),
    deleted: false,
  };
}

export function event(
  owner: Owner,
  fields: Fields<"event", "title" | "startAt">
): TypedRecord<"event"> {
  return {
    type: "event",
    record: {
      ...base(owner),
      description: "",
      pictureId: null,
      durationMin: null,
      repeat: { kind: "none", weekdays: [] },
      reminderOffsetMin: 0,
      instructionId: null,
      endDate: null,
      createdBy: null,
      earlier: [],
      changedDays: [],
      ...fields,
    },
  };
}

export function instruction(
  owner: Owner,
  title: string,
  steps: Needing<Step, "text">[],
  pictureId: string | null = null
): TypedRecord<"instruction"> {
  return {
    type: "instruction",
    record: {
      ...base(owner),
      title,
      pictureId,
      steps: steps.map((step) => ({
        id: randomUUID(),
        pictureId: null,
        ...step,
      })),
    },
  };
}

export function survey(
  owner: Owner,
  instructionId: string,
  questions: Needing<Question, "type" | "prompt">[]
): TypedRecord<"survey"> {
  return {
    type: "survey",
    record: {
      ...base(owner),
      id: instructionId,
      instructionId,
      createdBy: null,
      questions: questions.map((question) => ({
        id: randomUUID(),
        options: [],
        ...question,
      })),
    },
  };
}

/** Completed if it has a `finishedAt`. */
export function run(
  owner: Owner,
  fields: Fields<"run", "instructionId" | "startedAt">
): TypedRecord<"run"> {
  return {
    type: "run",
    record: {
      ...base(owner),
      updatedAt: fields.finishedAt ?? fields.startedAt,
      eventId: null,
      occurrenceDate: null,
      finishedAt: null,
      state: fields.finishedAt ? "completed" : "in_progress",
      lastStepIndex: 0,
      lastStepId: null,
      ...fields,
    },
  };
}

/** `values` are in the order of the survey's questions. */
export function answer(
  { id, ownerId, updatedAt }: RecordOf<"run">,
  asked: RecordOf<"survey">,
  values: string[]
): TypedRecord<"answer"> {
  return {
    type: "answer",
    record: {
      ...base({ id: ownerId }),
      updatedAt,
      submittedAt: updatedAt,
      runId: id,
      surveyId: asked.id,
      answers: asked.questions.map((question, index) => ({
        questionId: question.id,
        prompt: question.prompt,
        value: values[index],
      })),
    },
  };
}

export function mark(
  owner: Owner,
  fields: Fields<"mark", "eventId" | "occurrenceDate" | "updatedAt">
): TypedRecord<"mark"> {
  return { type: "mark", record: { ...base(owner), done: true, ...fields } };
}
