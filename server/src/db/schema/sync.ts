import type { RecordType } from "@picture-steps/core/records";
import { bigint, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { accounts } from "./accounts";

/** Numbers an owner's changes in the order of their commits. No row counts as 0. */
export const counters = pgTable("counters", {
  ownerId: uuid()
    .primaryKey()
    .references(() => accounts.id, { onDelete: "cascade" }),
  seq: bigint({ mode: "number" }).notNull().default(0),
  /** Versions up to this number came from the backup that was last restored. */
  restoredSeq: bigint({ mode: "number" }).notNull().default(0),
});

/** How each rev that is not a record's current one was answered. */
export const pastRevs = pgTable(
  "past_revs",
  {
    ownerId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: "cascade" }),
    rev: uuid().notNull(),
    recordId: uuid().notNull(),
    type: text().$type<RecordType>().notNull(),
    status: text({ enum: ["applied", "conflict"] }).notNull(),
    sentBy: uuid(),
  },
  ({ ownerId, rev, recordId, type }) => [
    primaryKey({ columns: [ownerId, rev, recordId, type] }),
  ]
);

/** At most one row. Cursors carry its id, so a new id makes them all stale. */
export const lastRestore = pgTable("last_restore", {
  id: uuid().primaryKey().defaultRandom(),
});
