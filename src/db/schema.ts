// No foreign keys: a record may name one that has not arrived yet.
import type {
  Account,
  AccountChange,
  Client,
} from "@picture-steps/core/api/accounts";
import type {
  Answer,
  CalendarEvent,
  Conflict,
  Question,
  RecordOf,
  RecordType,
  Run,
  Step,
} from "@picture-steps/core/records";
import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
} from "drizzle-orm/sqlite-core";

const json = { mode: "json" } as const;
const boolean = { mode: "boolean" } as const;

const recordColumns = {
  id: text("id").primaryKey(),
  ownerId: text("owner_id").notNull(),
  updatedAt: text("updated_at").notNull(),
  deleted: integer("deleted", boolean).notNull(),
  rev: text("rev").notNull(),
};

export const events = sqliteTable(
  "events",
  {
    ...recordColumns,
    title: text("title").notNull(),
    description: text("description").notNull(),
    pictureId: text("picture_id"),
    startAt: text("start_at", json).$type<CalendarEvent["startAt"]>().notNull(),
    durationMin: integer("duration_min"),
    repeat: text("repeat", json).$type<CalendarEvent["repeat"]>().notNull(),
    reminderOffsetMin: integer("reminder_offset_min")
      .$type<CalendarEvent["reminderOffsetMin"]>()
      .notNull(),
    instructionId: text("instruction_id"),
    endDate: text("end_date"),
    createdBy: text("created_by"),
    earlier: text("earlier", json).$type<CalendarEvent["earlier"]>().notNull(),
    changedDays: text("changed_days", json)
      .$type<CalendarEvent["changedDays"]>()
      .notNull(),
  },
  (table) => [index("events_by_owner").on(table.ownerId)]
);

export const instructions = sqliteTable(
  "instructions",
  {
    ...recordColumns,
    title: text("title").notNull(),
    pictureId: text("picture_id"),
    steps: text("steps", json).$type<Step[]>().notNull(),
  },
  (table) => [index("instructions_by_owner").on(table.ownerId)]
);

export const surveys = sqliteTable("surveys", {
  ...recordColumns,
  instructionId: text("instruction_id").notNull(),
  createdBy: text("created_by"),
  questions: text("questions", json).$type<Question[]>().notNull(),
});

export const runs = sqliteTable(
  "runs",
  {
    ...recordColumns,
    eventId: text("event_id"),
    occurrenceDate: text("occurrence_date"),
    instructionId: text("instruction_id").notNull(),
    startedAt: text("started_at").notNull(),
    finishedAt: text("finished_at"),
    state: text("state").$type<Run["state"]>().notNull(),
    lastStepIndex: integer("last_step_index").notNull(),
    lastStepId: text("last_step_id"),
  },
  (table) => [
    index("runs_by_day").on(table.ownerId, table.state, table.occurrenceDate),
    index("runs_by_instruction").on(table.ownerId, table.instructionId),
  ]
);

export const answers = sqliteTable(
  "answers",
  {
    ...recordColumns,
    runId: text("run_id").notNull(),
    surveyId: text("survey_id").notNull(),
    answers: text("answers", json).$type<Answer["answers"]>().notNull(),
    submittedAt: text("submitted_at").notNull(),
  },
  (table) => [index("answers_by_time").on(table.ownerId, table.submittedAt)]
);

export const marks = sqliteTable(
  "marks",
  {
    ...recordColumns,
    eventId: text("event_id").notNull(),
    occurrenceDate: text("occurrence_date").notNull(),
    done: integer("done", boolean).notNull(),
  },
  (table) => [index("marks_by_day").on(table.ownerId, table.occurrenceDate)]
);

export const conflicts = sqliteTable("conflicts", {
  ...recordColumns,
  recordType: text("record_type").$type<Conflict["recordType"]>().notNull(),
  recordId: text("record_id").notNull(),
  lostBy: text("lost_by").notNull(),
  lost: text("lost", json).$type<Conflict["lost"]>().notNull(),
});

/** The record types that a phone writes. Pictures come from the server alone. */
export type EditableType = Exclude<RecordType, "picture">;

/** Edits that the server has not accepted yet, in the order they were made. */
export const outbox = sqliteTable(
  "outbox",
  {
    position: integer("position").primaryKey({ autoIncrement: true }),
    type: text("type").$type<EditableType>().notNull(),
    recordId: text("record_id").notNull(),
    ownerId: text("owner_id").notNull(),
    rev: text("rev").notNull(),
    baseRev: text("base_rev"),
    record: text("record", json).$type<RecordOf<EditableType>>().notNull(),
    /** Why the server rejected it. It waits here for a correction. */
    refusal: text("refusal"),
    /** Sent once before, to a server that has since been restored from a backup. */
    isResend: integer("is_resend", boolean).notNull().default(false),
  },
  (table) => [
    index("outbox_by_record").on(table.recordId),
    index("outbox_by_rev").on(table.rev),
  ]
);

export const pictures = sqliteTable("pictures", {
  id: text("id").primaryKey(),
  /** Null for a community photo. */
  ownerId: text("owner_id"),
  remoteKey: text("remote_key"),
  /** The file's name in the account's picture folder. */
  localPath: text("local_path"),
  width: integer("width").notNull(),
  height: integer("height").notNull(),
  uploadState: text("upload_state", {
    enum: ["pending", "uploaded", "failed", "refused", "over_quota"],
  }).notNull(),
  /** When it was picked on this phone. */
  addedAt: integer("added_at"),
});

export const communityPhotos = sqliteTable("community_photos", {
  id: text("id").primaryKey(),
  label: text("label").notNull(),
  credit: text("credit"),
  starter: text("starter"),
  withdrawn: integer("withdrawn", boolean).notNull(),
  inAlbum: integer("in_album", boolean).notNull().default(false),
});

/** The signed-in account and its clients, as the server last described them. */
export const accounts = sqliteTable("accounts", {
  id: text("id").primaryKey(),
  account: text("account", json).$type<Account | Client>().notNull(),
  unsentChange: text("unsent_change", json).$type<AccountChange>(),
});

/** Clients whose records were removed, until the support person has read that. */
export const endedLinks = sqliteTable("ended_links", {
  id: text("id").primaryKey(),
  displayName: text("display_name").notNull(),
  unsentEdits: integer("unsent_edits").notNull(),
});

export const scheduledReminders = sqliteTable("scheduled_reminders", {
  notificationId: text("notification_id").primaryKey(),
  eventId: text("event_id").notNull(),
  occurrenceAt: integer("occurrence_at").notNull(),
  ringsAt: integer("rings_at").notNull(),
});

export const snoozes = sqliteTable(
  "snoozes",
  {
    eventId: text("event_id").notNull(),
    date: text("date").notNull(),
    at: integer("at").notNull(),
  },
  (table) => [primaryKey({ columns: [table.eventId, table.date] })]
);

/** Unfinished work, kept so that it outlives the app being closed. */
export const drafts = sqliteTable(
  "drafts",
  {
    kind: text("kind", {
      enum: ["event", "instruction", "survey", "run"],
    }).notNull(),
    id: text("id").notNull(),
    ownerId: text("owner_id").notNull(),
    content: text("content", json).notNull(),
  },
  (table) => [primaryKey({ columns: [table.kind, table.id] })]
);

export const meta = sqliteTable("meta", {
  key: text("key", {
    enum: ["cursorKey", "communityCursor", "communityCheckedAt", "secondPull"],
  }).primaryKey(),
  value: text("value").notNull(),
});
