// What a phone says about itself. Only news is written, so an idle poll writes nothing.
import type { SyncRequest } from "@picture-steps/core/api/sync";
import { MINUTE } from "@picture-steps/core/days";
import { and, eq, sql } from "drizzle-orm";
import { nextUpdatedAt } from "../accounts/touch";
import type { Caller } from "../auth/tokens";
import type { Database } from "../db/connection";
import { accounts, phones } from "../db/schema/accounts";
import type { Standing } from "./standing";

type PhoneReport = Pick<SyncRequest, "tz" | "reminders"> & {
  pulledSeq: number;
};

const LAST_SEEN_PRECISION = 5 * MINUTE;

async function moveAccount(
  db: Database,
  accountId: string,
  tz: string
): Promise<Date | undefined> {
  const changed = await db
    .update(accounts)
    .set({ tz, updatedAt: nextUpdatedAt })
    .where(
      and(
        eq(accounts.id, accountId),
        sql`${accounts.tz} is distinct from ${tz}`
      )
    )
    .returning({ updatedAt: accounts.updatedAt });
  return changed.at(0)?.updatedAt;
}

/** Answers with the account's `updatedAt`, which a new zone moves. */
export async function keepReport(
  db: Database,
  { accountId, phoneId }: Caller,
  known: Standing,
  { tz, reminders, pulledSeq }: PhoneReport
): Promise<Date> {
  // The account follows the phone that last changed zone, so two phones never take turns at it.
  const moved = tz !== undefined && tz !== known.tz;
  const movedAt = moved ? await moveAccount(db, accountId, tz) : undefined;

  const report = reminders && {
    remindersAllowed: reminders.allowed,
    remindersRunOutAt: reminders.runOutAt ? new Date(reminders.runOutAt) : null,
  };
  const reportChanged =
    report &&
    (report.remindersAllowed !== known.remindersAllowed ||
      report.remindersRunOutAt?.getTime() !==
        known.remindersRunOutAt?.getTime());
  const longUnseen =
    Date.now() - known.lastSeenAt.getTime() > LAST_SEEN_PRECISION;
  if (moved || reportChanged || longUnseen || pulledSeq !== known.pulledSeq) {
    await db
      .update(phones)
      .set({ tz, pulledSeq, lastSeenAt: new Date(), ...report })
      .where(eq(phones.id, phoneId));
  }
  return movedAt ?? known.accountUpdatedAt;
}
