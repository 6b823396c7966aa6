// Decides one change against the ledger, without touching the database.
import { randomUUID } from "node:crypto";
import type { ChangeResult } from "@picture-steps/core/api/sync";
import { wins } from "@picture-steps/core/winner";
import { type CheckedChange, rejected } from "./check-changes";
import { conflictFor, conflictRef, isPlanned } from "./conflicts";
import { type Ledger, recordKey, revKey, type Verdict } from "./ledger";
import type { Version } from "./store";

/** Who is writing, and when. */
type Sender = { accountId: string; now: string };

export function judge(
  ledger: Ledger,
  change: CheckedChange,
  sender: Sender
): ChangeResult {
  const { rev } = change;
  const key = revKey(change);
  const hasAccess = ledger.locks.has(change.record.ownerId);
  const earlier = ledger.verdicts.get(key);
  // Senders learn what became of their own change even after their link has ended.
  if (earlier && (hasAccess || earlier.sentBy === sender.accountId)) {
    return { rev, status: earlier.status };
  }
  if (!hasAccess)
    return rejected(rev, "ownerId: You have no access to this calendar");

  const current = ledger.current.get(recordKey(change));
  const refusal = refusalOf(change, current, sender);
  if (refusal) return rejected(rev, refusal);
  if (change.type === "conflict") {
    closeConflict(ledger, current, rev, sender);
    return { rev, status: "applied" };
  }
  const status = settle(ledger, change, current, sender);
  ledger.verdicts.set(key, { status, sentBy: sender.accountId });
  return { rev, status };
}

function refusalOf(
  { type, record, baseRev }: CheckedChange,
  current: Version | undefined,
  { accountId }: Sender
): string | undefined {
  if (type === "picture") return "A picture is added by uploading it";
  if ((type === "run" || type === "answer") && record.ownerId !== accountId) {
    return "Only the calendar's owner records runs and answers";
  }
  if (type === "answer" && current && baseRev)
    return "An answer cannot be changed";
  if (type === "conflict" && !record.deleted)
    return "A conflict can only be deleted";
  if (
    current?.type === "conflict" &&
    !current.record.deleted &&
    current.record.lostBy !== accountId
  ) {
    return "Only the account whose edit lost can delete its conflict";
  }
}

function settle(
  ledger: Ledger,
  change: CheckedChange,
  current: Version | undefined,
  sender: Sender
): Verdict["status"] {
  const version = versionOf(change, current, sender);
  if (!current) {
    put(ledger, version);
    return "applied";
  }

  const won = wins(change, current);
  const status = won ? "applied" : "conflict";
  const loser = won ? current : version;
  if (won) put(ledger, version);
  ledger.past.push({ version: loser, status });

  if (
    isPlanned(loser) &&
    !(won && knowinglyReplaces(ledger, change, current))
  ) {
    if (change.baseRev) {
      // This edit carries on from its base, so a conflict that keeps the base has nothing to add.
      const ofBase = ledger.current.get(
        recordKey(conflictRef(loser, change.baseRev))
      );
      closeConflict(ledger, ofBase, randomUUID(), sender);
    }
    put(ledger, conflictFor(loser, sender.now));
  }
  return status;
}

function knowinglyReplaces(
  { locks }: Ledger,
  { baseRev, sentBack = false, record }: CheckedChange,
  { rev, seq = Infinity }: Version
): boolean {
  return (
    baseRev === rev ||
    (sentBack && seq <= locks.get(record.ownerId)!.restoredSeq)
  );
}

function versionOf(
  { type, rev, record }: CheckedChange,
  current: Version | undefined,
  { accountId }: Sender
): Version {
  const createdBy =
    current && "createdBy" in current.record ?
      current.record.createdBy
    : accountId;
  return {
    type,
    rev,
    sentBy: accountId,
    record: "createdBy" in record ? { ...record, createdBy } : record,
  } as Version;
}

/** Deletes the sender's own conflict, if it is there. */
function closeConflict(
  ledger: Ledger,
  conflict: Version | undefined,
  rev: string,
  { accountId, now }: Sender
): void {
  if (conflict?.type !== "conflict") return;
  const { type, record, seq } = conflict;
  if (record.deleted || record.lostBy !== accountId) return;
  if (seq === undefined) {
    // No phone has seen it, so it needs no trace.
    ledger.current.delete(recordKey(conflict));
  } else {
    put(ledger, {
      type,
      rev,
      sentBy: accountId,
      record: { ...record, updatedAt: now, deleted: true },
    });
  }
}

function put(ledger: Ledger, version: Version): void {
  ledger.current.set(recordKey(version), version);
}
