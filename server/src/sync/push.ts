import type { ChangeResult } from "@picture-steps/core/api/sync";
import isEqual from "fast-deep-equal";
import type { Caller } from "../auth/tokens";
import { type Database, inTransaction } from "../db/connection";
import { type CheckedChange, checkChanges, isChange } from "./check-changes";
import { judge } from "./judge";
import { type Ledger, loadLedger, recordKey, saveLedger } from "./ledger";
import { type Owner, readStanding } from "./standing";
import { lockOwners, type Version } from "./store";
import { settleTimes } from "./times";

/** The current version of a record that the request named, and whether it is just what was sent. */
type Outcome = { version: Version; asSent: boolean };

type Pushed = {
  results: ChangeResult[];
  outcomes: Outcome[];
  /** As they stood at the commit. */
  owners: Owner[];
};

function outcomesOf({ current }: Ledger, changes: CheckedChange[]): Outcome[] {
  const lastSent = new Map(
    changes.map((change) => [recordKey(change), change])
  );
  return [...lastSent].flatMap(([key, { rev, asSent }]) => {
    const version = current.get(key);
    if (!version) return [];
    return {
      version,
      asSent: version.rev === rev && isEqual(version.record, asSent),
    };
  });
}

/** Judges the changes in order and commits them together. */
export async function push(
  db: Database,
  { accountId, phoneId }: Caller,
  reachable: Owner[],
  inputs: unknown[]
): Promise<Pushed> {
  if (inputs.length === 0)
    return { results: [], outcomes: [], owners: reachable };

  const now = new Date().toISOString();
  const entries = checkChanges(inputs);
  const changes = entries.filter(isChange);
  const records = changes.map(({ record }) => record);
  settleTimes(records, now);
  const named = new Set(records.map(({ ownerId }) => ownerId));

  return inTransaction(db, async (tx) => {
    const locks = await lockOwners(
      tx,
      reachable.map(({ id }) => id).filter((id) => named.has(id))
    );
    // A link may have ended during the wait for the locks.
    const { owners } = await readStanding(tx, phoneId);
    for (const ownerId of locks.keys()) {
      if (!owners.some(({ id }) => id === ownerId)) locks.delete(ownerId);
    }

    const ledger = await loadLedger(tx, locks, changes);
    const taken =
      ledger.firstDeferred ?
        entries.slice(0, entries.indexOf(ledger.firstDeferred))
      : entries;
    const results = taken.map((entry) =>
      isChange(entry) ? judge(ledger, entry, { accountId, now }) : entry
    );
    await saveLedger(tx, ledger);

    return {
      results,
      outcomes: outcomesOf(ledger, taken.filter(isChange)),
      owners: owners.map((owner) => ({
        ...owner,
        seq: (locks.get(owner.id) ?? owner).seq,
      })),
    };
  });
}
