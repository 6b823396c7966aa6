import type { ReceivedChange, SentChange } from "./api/sync";

function isCompletedRun(version: ReceivedChange): boolean {
  return version.type === "run" && version.record.state === "completed";
}

/** Whether a change replaces its record's current version. */
export function wins(change: SentChange, current: ReceivedChange): boolean {
  if (change.type === "answer") return false;
  if (isCompletedRun(change) !== isCompletedRun(current)) {
    return isCompletedRun(change);
  }
  if (change.baseRev === current.rev) return true;
  const lead =
    Date.parse(change.record.updatedAt) - Date.parse(current.record.updatedAt);
  return lead === 0 ? change.rev > current.rev : lead > 0;
}
