import { z } from "zod";
import * as field from "./fields";
import { limits } from "./limits";

export const reminderOffsets = [0, 5, 10, 15, 30] as const;
export const repeatKinds = ["none", "daily", "weekly"] as const;
export const questionTypes = ["yesno", "choice", "text"] as const;
export const runStates = ["in_progress", "completed", "abandoned"] as const;

const optionalId = field.id.nullable().default(null);

/** Set by the server, whatever was sent. */
const createdBy = optionalId.catch(null);

const base = z.object({
  id: field.id,
  ownerId: field.id,
  updatedAt: field.instant,
  deleted: z.boolean(),
});

const repeatSchema = z
  .object({
    kind: z.enum(repeatKinds),
    /** 0 is Sunday. */
    weekdays: z.array(z.int().min(0).max(6)).max(7).default([]),
  })
  .refine(({ kind, weekdays }) => kind !== "weekly" || weekdays.length > 0, {
    path: ["weekdays"],
    error: "A weekly repeat needs a weekday",
  });

/** What the Event Editor sets. */
export const eventDetailsSchema = z.object({
  title: field.requiredText(limits.title),
  description: field.text(limits.description),
  pictureId: field.id.nullable(),
  startAt: z.object({ local: field.localTime, tz: field.timeZone }),
  durationMin: z.int().min(1).max(limits.durationMinutes).nullable(),
  repeat: repeatSchema,
  reminderOffsetMin: z.literal(reminderOffsets),
  instructionId: field.id.nullable(),
  /** The last day of a series. */
  endDate: field.day.nullable().default(null),
});

const changedDaySchema = z.object({
  date: field.day,
  movedTo: field.localTime.nullable(),
  /** `removed` is a day that was moved ahead before its series was deleted. */
  status: z.enum(["planned", "cancelled", "removed"]),
});

export const eventSchema = base.extend({
  ...eventDetailsSchema.shape,
  createdBy,
  /** What the series was on past days, oldest first; each holds through `until`. */
  earlier: z
    .array(eventDetailsSchema.extend({ until: field.day }))
    .max(limits.earlierVersions)
    .default([]),
  changedDays: z.array(changedDaySchema).max(limits.changedDays).default([]),
});

export const stepSchema = z.object({
  id: field.partId,
  text: field.requiredText(limits.stepText),
  pictureId: field.id.nullable(),
  durationSec: z.int().min(1).max(limits.stepSeconds).optional(),
});

export const instructionSchema = base.extend({
  title: field.requiredText(limits.title),
  /** Stands for the whole routine. Without one, the first picture among the steps does. */
  pictureId: optionalId,
  steps: z.array(stepSchema).max(limits.steps),
});

export const questionSchema = z.object({
  id: field.partId,
  type: z.enum(questionTypes),
  prompt: field.requiredText(limits.prompt),
  options: z.array(field.requiredText(limits.option)).max(limits.options),
  /** In the order of `options`. */
  optionPictureIds: z.array(field.id.nullable()).max(limits.options).optional(),
});

/** Only a choice needs options. */
const surveyQuestionSchema = questionSchema
  .extend({ options: questionSchema.shape.options.default([]) })
  .refine(({ type, options }) => type !== "choice" || options.length >= 2, {
    path: ["options"],
    error: "A choice needs at least 2 options",
  });

const surveySchema = base
  .extend({
    instructionId: field.id,
    createdBy,
    questions: z.array(surveyQuestionSchema).max(limits.questions),
  })
  .refine((survey) => survey.id === survey.instructionId, {
    path: ["id"],
    error: "A survey's id is its instruction's",
  });

export const runSchema = base.extend({
  eventId: field.id.nullable(),
  occurrenceDate: field.day.nullable(),
  instructionId: field.id,
  startedAt: field.instant,
  finishedAt: field.instant.nullable(),
  state: z.enum(runStates),
  lastStepIndex: z.int().min(0).max(limits.steps),
  /** Still names the step after the instruction is reordered. */
  lastStepId: field.partId.nullable().default(null),
});

const answerSchema = base.extend({
  runId: field.id,
  surveyId: field.id,
  answers: z
    .array(
      z.object({
        questionId: field.partId,
        prompt: field.requiredText(limits.prompt),
        value: field.text(limits.textAnswer),
      })
    )
    .max(limits.questions),
  submittedAt: field.instant,
});

const markSchema = base.extend({
  eventId: field.id,
  occurrenceDate: field.day,
  done: z.boolean(),
});

const pictureSchema = base.extend({
  remoteKey: z.string(),
  width: z.int(),
  height: z.int(),
});

/** The types whose losing edits are kept as conflicts. */
export const plannedTypes = ["event", "instruction", "survey"] as const;

const conflictSchema = base.extend({
  recordType: z.enum(plannedTypes),
  recordId: field.id,
  lostBy: field.id,
  lost: z.union([eventSchema, instructionSchema, surveySchema]),
});

export const recordSchemas = {
  event: eventSchema,
  instruction: instructionSchema,
  survey: surveySchema,
  run: runSchema,
  answer: answerSchema,
  mark: markSchema,
  picture: pictureSchema,
  conflict: conflictSchema,
};

export type RecordType = keyof typeof recordSchemas;
export type RecordOf<T extends RecordType> = z.infer<(typeof recordSchemas)[T]>;

export const recordTypes = Object.keys(recordSchemas) as RecordType[];

/** A record with its type; narrowing `type` narrows `record`. */
export type TypedRecord<T extends RecordType = RecordType> = {
  [K in T]: { type: K; record: RecordOf<K> };
}[T];

export type CalendarEvent = RecordOf<"event">;
export type EventDetails = z.infer<typeof eventDetailsSchema>;
export type ChangedDay = z.infer<typeof changedDaySchema>;
export type Instruction = RecordOf<"instruction">;
export type Step = z.infer<typeof stepSchema>;
export type Survey = RecordOf<"survey">;
export type Question = z.infer<typeof questionSchema>;
export type Run = RecordOf<"run">;
export type Answer = RecordOf<"answer">;
export type Conflict = RecordOf<"conflict">;
