import { roles } from "@picture-steps/core/api/accounts";
import { limits } from "@picture-steps/core/limits";
import {
  bigint,
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  unique,
  uuid,
} from "drizzle-orm/pg-core";

const instant = { withTimezone: true, precision: 3 } as const;

export const accounts = pgTable("accounts", {
  id: uuid().primaryKey().defaultRandom(),
  role: text({ enum: roles }).notNull(),
  displayName: text().notNull(),
  /** Null for a client who has no sign-in. */
  email: text().unique(),
  passwordHash: text(),
  googleSub: text().unique("accounts_google_sub_unique"),
  futureDaysLimit: integer().notNull().default(limits.futureDays.initial),
  phoneNumber: text(),
  simpleView: boolean().notNull().default(false),
  tz: text(),
  disabled: boolean().notNull().default(false),
  /** Phones fetch the account only when this moves; see `accounts/touch.ts`. */
  updatedAt: timestamp(instant).notNull().defaultNow(),
});

export const links = pgTable(
  "links",
  {
    /** A renewed link has a new id. */
    id: uuid().primaryKey().defaultRandom(),
    supportId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: "cascade" }),
    userId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: "cascade" }),
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  (link) => [
    unique("links_pair_unique").on(link.supportId, link.userId),
    index().on(link.userId),
  ]
);

/** One row for each sign-in. */
export const phones = pgTable(
  "phones",
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Null once the phone was signed out from elsewhere or its account was deleted. */
    accountId: uuid().references(() => accounts.id, { onDelete: "set null" }),
    name: text(),
    /** The number of the newest refresh token that was used; older ones are spent. */
    generation: integer().notNull().default(0),
    lastSeenAt: timestamp(instant).notNull().defaultNow(),
    /** The zone that this phone last reported. */
    tz: text(),
    remindersAllowed: boolean(),
    remindersRunOutAt: timestamp(instant),
    /** How far the phone has pulled its own account's changes. */
    pulledSeq: bigint({ mode: "number" }).notNull().default(0),
  },
  (phone) => [index().on(phone.accountId)]
);

export const codes = pgTable(
  "codes",
  {
    purpose: text({
      enum: ["sign-up", "password-reset", "link", "sign-in"],
    }).notNull(),
    /** The e-mail address or account id that the code stands for. */
    subject: text().notNull(),
    hash: text().notNull().unique(),
    expiresAt: timestamp(instant).notNull(),
  },
  (code) => [primaryKey({ columns: [code.subject, code.purpose] })]
);

export const attempts = pgTable("attempts", {
  key: text().primaryKey(),
  count: integer().notNull(),
  expiresAt: timestamp(instant).notNull(),
});

export type AccountRow = typeof accounts.$inferSelect;
