import type {
  SyncReply,
  syncRequestSchema,
} from "@picture-steps/core/api/sync";
import type { z } from "zod";
import type { Caller } from "../auth/tokens";
import type { Database } from "../db/connection";
import { readCursor, writeCursor } from "./cursor";
import { keepReport } from "./phone-report";
import { pull } from "./pull";
import { push } from "./push";
import type { Standing } from "./standing";

/** Takes a phone's changes and answers with the ones that it lacks, as a `SyncReply` in JSON. */
export async function exchange(
  db: Database,
  caller: Caller,
  standing: Standing,
  { since, changes, tz, reminders }: z.infer<typeof syncRequestSchema>
): Promise<string> {
  const acknowledged = since ? readCursor(since, standing) : {};
  const restored = acknowledged === null;
  const from = acknowledged ?? {};
  const pulledSeq = from[caller.accountId] ?? 0;

  // After a restore, changes may rest on revs that are gone. They wait until those are sent back.
  const taken = restored ? [] : changes;
  const [accountUpdatedAt, { results, outcomes, owners }] = await Promise.all([
    keepReport(db, caller, standing, { tz, reminders, pulledSeq }),
    push(db, caller, standing.owners, taken),
  ]);

  const page = await pull(
    db,
    owners,
    from,
    outcomes.map(({ version }) => version)
  );
  const corrections = outcomes
    .filter(({ asSent }) => !asSent || !since)
    .map(({ version: { type, rev, record } }) =>
      JSON.stringify({ type, rev, record })
    );

  const rest: Omit<SyncReply, "changes"> = {
    cursor: writeCursor(standing.restoreId, page.positions),
    more:
      results.length < changes.length ||
      owners.some(({ access, seq }) => page.positions[access] !== seq),
    results,
    owners: owners.map(({ id }) => id),
    accountUpdatedAt: accountUpdatedAt.toISOString(),
    restored,
  };
  return `{"changes":[${page.changes.concat(corrections).join()}],${JSON.stringify(rest).slice(1)}`;
}
