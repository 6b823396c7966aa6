import { assertSignedIn } from "../auth/authenticate";
import type { Database, Transaction } from "../db/connection";
import type { phones } from "../db/schema/accounts";

/** An account whose records the caller may hold. */
export type Owner = {
  id: string;
  /** What gives access: the link's id, which is new when a link is renewed, or the caller's own id. */
  access: string;
  /** The owner's counter. Every change up to it is committed. */
  seq: number;
};

/** All that a poll without changes needs to know. */
export type Standing = {
  accountId: string | null;
  disabled: boolean | null;
  accountUpdatedAt: Date;
  restoreId: string | null;
  owners: Owner[];
} & Pick<
  typeof phones.$inferSelect,
  "tz" | "lastSeenAt" | "remindersAllowed" | "remindersRunOutAt" | "pulledSeq"
>;

const standingQuery = `
  select
    phones.account_id as "accountId",
    accounts.disabled,
    accounts.updated_at as "accountUpdatedAt",
    (select id from last_restore) as "restoreId",
    (select json_agg(owners) from (
      select *, coalesce((select seq from counters where owner_id = reachable.id), 0) as seq
      from (
        select accounts.id, accounts.id as access
        union all
        select user_id, id from links where support_id = accounts.id
      ) reachable
    ) owners) as owners,
    phones.tz,
    phones.last_seen_at as "lastSeenAt",
    phones.reminders_allowed as "remindersAllowed",
    phones.reminders_run_out_at as "remindersRunOutAt",
    phones.pulled_seq::float8 as "pulledSeq"
  from phones left join accounts on accounts.id = phones.account_id
  where phones.id = $1`;

/** Checks the sign-in and reads its links and their counters, all in one snapshot. */
export async function readStanding(
  db: Database | Transaction,
  phoneId: string
): Promise<Standing> {
  const { rows } = await db.$client.query<Standing>({
    name: "sync-standing",
    text: standingQuery,
    values: [phoneId],
  });
  const standing = rows.at(0);
  assertSignedIn(standing);
  return standing;
}
