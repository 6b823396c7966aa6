import { z } from "zod";
import * as field from "../fields";
import { limits } from "../limits";
import { recordTypes, type TypedRecord } from "../records";

/** What a phone tells support persons about its own reminders. */
const reminderReportSchema = z.object({
  allowed: z.boolean(),
  /** When the first reminder that is not yet scheduled falls; null if all are. */
  runOutAt: field.instant.nullable(),
});

export const syncRequestSchema = z.object({
  since: z.string().max(1_000_000).nullable(),
  // Checked one by one, so that a bad change blocks no other.
  changes: z.array(z.unknown()).max(limits.changesPerRequest),
  // A zone that the server does not know must not cut a phone off from its calendar.
  tz: field.timeZone.optional().catch(undefined),
  reminders: reminderReportSchema.optional(),
});

const changeResultSchema = z.object({
  rev: z.string(),
  status: z.enum(["applied", "conflict", "rejected"]),
  message: z.string().optional(),
});

export const syncReplySchema = z.object({
  cursor: z.string(),
  more: z.boolean(),
  changes: z.array(
    z.object({
      type: z.enum(recordTypes),
      rev: z.string(),
      record: z.looseObject({}),
    })
  ),
  /** In the order sent. Changes past the last result were not judged and must be sent again. */
  results: z.array(changeResultSchema),
  /** Whose records the caller may hold. */
  owners: z.array(z.string()),
  /** The `updatedAt` of `GET /account`, so that a phone fetches it only when it changed. */
  accountUpdatedAt: z.string(),
  /** The cursor predates a restore: this reply starts over, and the phone sends back what it lacks. */
  restored: z.boolean(),
});

export type ReminderReport = z.infer<typeof reminderReportSchema>;

export type ReceivedChange = TypedRecord & { rev: string };
export type SentChange = ReceivedChange & {
  baseRev: string | null;
  /**
   * The server had this version before a restore, and the phone holds no conflict for its record.
   * If it wins, the backup's version was knowingly replaced and is not kept as a conflict.
   */
  sentBack?: boolean;
};

export type SyncRequest = Omit<z.infer<typeof syncRequestSchema>, "changes"> & {
  changes: SentChange[];
};

export type ChangeResult = z.infer<typeof changeResultSchema>;

export type SyncReply = Omit<z.infer<typeof syncReplySchema>, "changes"> & {
  changes: ReceivedChange[];
};
