import { hash, randomUUID } from "node:crypto";
import { plannedTypes, type TypedRecord } from "@picture-steps/core/records";
import type { Version } from "./store";

type Planned = TypedRecord<(typeof plannedTypes)[number]>;

export function isPlanned<T extends TypedRecord>(item: T): item is T & Planned {
  return plannedTypes.some((type) => type === item.type);
}

/**
 * Names the conflict that keeps this rev of a record, should it lose. The id follows from the rev,
 * so the next edit of a chain finds it, and a loss that recurs after a restore is not kept twice.
 */
export function conflictRef(
  { type, record: { id, ownerId } }: Planned,
  rev: string
): { type: "conflict"; record: { id: string; ownerId: string } } {
  const uuid = hash("sha256", `${type}/${id}/${rev}`).replace(
    /^(.{8})(.{4})(.{3})(.{3})(.{12}).*/,
    "$1-$2-8$3-8$4-$5"
  );
  return { type: "conflict", record: { id: uuid, ownerId } };
}

export function conflictFor(loser: Version & Planned, now: string): Version {
  return {
    type: "conflict",
    rev: randomUUID(),
    sentBy: null,
    record: {
      ...conflictRef(loser, loser.rev).record,
      updatedAt: now,
      deleted: false,
      recordType: loser.type,
      recordId: loser.record.id,
      lostBy: loser.sentBy!,
      lost: loser.record,
    },
  };
}
