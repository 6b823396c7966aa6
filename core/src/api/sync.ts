import { z } from "zod";
import * as field from "../fields";
import { limits } from "../limits";
import type { TypedRecord } from "../records";

/** What a phone tells support persons about its own reminders. */
const reminderReportSchema = z.object({
  allowed: z.boolean(),
  /** When the first reminder that is not yet scheduled falls; null if all are. */
  runOutAt: field.instant.nullable(),
});

export const syncRequestSchema = z.object({
  since: z.string().nullable(),
  // Checked one by one, so that a bad change blocks no other.
  changes: z.array(z.unknown()).max(limits.changesPerRequest),
  tz: field.timeZone.optional(),
  reminders: reminderReportSchema.optional(),
});

export type ReminderReport = z.infer<typeof reminderReportSchema>;

export type ReceivedChange = TypedRecord & { rev: string };
export type SentChange = ReceivedChange & { baseRev: string | null };

export type SyncRequest = Omit<z.infer<typeof syncRequestSchema>, "changes"> & {
  changes: SentChange[];
};

export type ChangeResult = {
  rev: string;
  status: "applied" | "conflict" | "rejected";
  message?: string;
};

export type SyncReply = {
  cursor: string;
  more: boolean;
  changes: ReceivedChange[];
  results: ChangeResult[];
  /** Whose records the caller may hold. */
  owners: string[];
  /** The `updatedAt` of `GET /account`, so that a phone fetches it only when it changed. */
  accountUpdatedAt: string;
  /** The cursor predates a restore: this reply starts over, and the phone sends back what it lacks. */
  restored: boolean;
};
