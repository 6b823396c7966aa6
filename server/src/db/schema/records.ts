// Each table has its record's fields under the same names, which `sync/record-sql.ts` relies on.
// Only the owner is a foreign key: a record may name ids that have not arrived or are gone.
import {
  type Answer,
  type CalendarEvent,
  type Conflict,
  plannedTypes,
  type Question,
  runStates,
  type Step,
} from "@picture-steps/core/records";
import {
  bigint,
  boolean,
  date,
  type ExtraConfigColumn,
  index,
  integer,
  json,
  pgTable,
  type PgTableExtraConfigValue,
  primaryKey,
  text,
  timestamp,
  uuid,
} from "drizzle-orm/pg-core";
import { accounts } from "./accounts";

const instant = { withTimezone: true, precision: 3 } as const;

const common = {
  id: uuid().notNull(),
  ownerId: uuid()
    .notNull()
    .references(() => accounts.id, { onDelete: "cascade" }),
  updatedAt: timestamp(instant).notNull(),
  /** The owner's counter when this version was written. */
  seq: bigint({ mode: "number" }).notNull(),
  rev: uuid().notNull(),
  /** The account that sent this version; null if the server made it. */
  sentBy: uuid(),
  /** The size of the record's values, so that a read is bounded before it starts. */
  bytes: integer().notNull(),
  deleted: boolean().notNull(),
};

function keys({
  ownerId,
  id,
  seq,
}: Record<
  "ownerId" | "id" | "seq",
  ExtraConfigColumn
>): PgTableExtraConfigValue[] {
  return [primaryKey({ columns: [id, ownerId] }), index().on(ownerId, seq)];
}

export const events = pgTable(
  "events",
  {
    ...common,
    title: text().notNull(),
    description: text().notNull(),
    pictureId: uuid(),
    startAt: json().$type<CalendarEvent["startAt"]>().notNull(),
    durationMin: integer(),
    repeat: json().$type<CalendarEvent["repeat"]>().notNull(),
    reminderOffsetMin: integer().notNull(),
    instructionId: uuid(),
    endDate: date(),
    createdBy: uuid().notNull(),
    earlier: json().$type<CalendarEvent["earlier"]>().notNull(),
    changedDays: json().$type<CalendarEvent["changedDays"]>().notNull(),
  },
  keys
);

export const instructions = pgTable(
  "instructions",
  {
    ...common,
    title: text().notNull(),
    pictureId: uuid(),
    steps: json().$type<Step[]>().notNull(),
  },
  keys
);

export const surveys = pgTable(
  "surveys",
  {
    ...common,
    instructionId: uuid().notNull(),
    createdBy: uuid().notNull(),
    questions: json().$type<Question[]>().notNull(),
  },
  keys
);

export const runs = pgTable(
  "runs",
  {
    ...common,
    eventId: uuid(),
    occurrenceDate: date(),
    instructionId: uuid().notNull(),
    startedAt: timestamp(instant).notNull(),
    finishedAt: timestamp(instant),
    state: text({ enum: runStates }).notNull(),
    lastStepIndex: integer().notNull(),
    lastStepId: text(),
  },
  keys
);

export const answers = pgTable(
  "answers",
  {
    ...common,
    runId: uuid().notNull(),
    surveyId: uuid().notNull(),
    answers: json().$type<Answer["answers"]>().notNull(),
    submittedAt: timestamp(instant).notNull(),
  },
  keys
);

export const marks = pgTable(
  "marks",
  {
    ...common,
    eventId: uuid().notNull(),
    occurrenceDate: date().notNull(),
    done: boolean().notNull(),
  },
  keys
);

export const pictures = pgTable(
  "pictures",
  {
    ...common,
    remoteKey: text().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
  },
  keys
);

export const conflicts = pgTable(
  "conflicts",
  {
    ...common,
    recordType: text({ enum: plannedTypes }).notNull(),
    recordId: uuid().notNull(),
    lostBy: uuid().notNull(),
    lost: json().$type<Conflict["lost"]>().notNull(),
  },
  keys
);
