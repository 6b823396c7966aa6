import DataLoader from "dataloader";
import { keyBy } from "es-toolkit";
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
  | "id"
  | "tz"
  | "lastSeenAt"
  | "remindersAllowed"
  | "remindersRunOutAt"
  | "pulledSeq"
>;

const standingQuery = `
  select
    phones.id,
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
  from json_array_elements_text($1) wanted,
  -- The limit keeps the prepared plan on the key while the table grows.
  lateral (select * from phones where id = wanted::uuid limit 1) phones
  left join lateral (select * from accounts where id = phones.account_id limit 1) accounts on true`;

async function selectStandings(
  db: Database | Transaction,
  phoneIds: readonly string[]
): Promise<(Standing | undefined)[]> {
  const { rows } = await db.$client.query<Standing>({
    name: "sync-standings",
    text: standingQuery,
    values: [JSON.stringify(phoneIds)],
  });
  const byPhone = keyBy(rows, ({ id }) => id);
  return phoneIds.map((id) => byPhone[id]);
}

function signedIn(standing: Standing | undefined): Standing {
  assertSignedIn(standing);
  return standing;
}

/** Checks the sign-in and reads its links and their counters, all in one snapshot. */
export async function readStanding(
  tx: Transaction,
  phoneId: string
): Promise<Standing> {
  const [standing] = await selectStandings(tx, [phoneId]);
  return signedIn(standing);
}

/** Does the same with one query for all requests that arrive together. Nothing is cached. */
export function createStandingReader(
  db: Database
): (phoneId: string) => Promise<Standing> {
  const loader = new DataLoader(
    (ids: readonly string[]) => selectStandings(db, ids),
    {
      cache: false,
      batchScheduleFn: setImmediate,
    }
  );
  return (phoneId) => loader.load(phoneId).then(signedIn);
}
