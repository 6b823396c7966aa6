import { randomUUID } from "node:crypto";
import type { ReceivedChange } from "@picture-steps/core/api/sync";
import {
  type RecordOf,
  type RecordType,
  recordTypes,
  type TypedRecord,
} from "@picture-steps/core/records";
import type { Database, Transaction } from "../db/connection";
import { copyInto, copyLine } from "../db/copy";
import { fromEveryTable, recordSql } from "./record-sql";

/** One version of a record. It has a `seq` once it is saved. */
export type Version = ReceivedChange & { sentBy: string | null; seq?: number };

type Counter = { ownerId: string; seq: number; restoredSeq: number };

/** The counters, by owner, that a transaction has locked. */
export type Locks = Map<string, Counter>;

export function byType<T extends { type: RecordType }>(
  items: T[]
): [RecordType, T[]][] {
  return recordTypes
    .map((type): [RecordType, T[]] => [
      type,
      items.filter((item) => item.type === type),
    ])
    .filter(([, group]) => group.length > 0);
}

/**
 * Makes other writers to these owners wait, so that their changes are numbered in the order of
 * their commits. A deleted account is left out, and deleting one waits too.
 */
export async function lockOwners(
  tx: Transaction,
  ownerIds: string[]
): Promise<Locks> {
  // A server that vanishes without closing its connection must not keep the locks.
  await tx.$client.query(
    "set local idle_in_transaction_session_timeout = '20s'"
  );
  // One order for everyone rules out deadlocks. As float8, the driver gives numbers, not strings.
  const { rows } = await tx.$client.query<Counter>(
    `insert into counters (owner_id)
     select id from accounts where id = any($1) order by id for key share
     on conflict (owner_id) do update set seq = counters.seq
     returning owner_id as "ownerId", seq::float8, restored_seq::float8 as "restoredSeq"`,
    [ownerIds]
  );
  return new Map(rows.map((counter) => [counter.ownerId, counter]));
}

/** Gives each version its owner's next number. Its record must be new, or removed first. */
export async function insertVersions(
  tx: Transaction,
  locks: Locks,
  versions: Version[]
): Promise<void> {
  for (const [type, group] of byType(versions)) {
    const { table, fields, columns } = recordSql[type];
    const target = `${table} (seq, rev, sent_by, bytes, ${columns})`;
    await copyInto(tx, target, group, (version) => {
      version.seq = ++locks.get(version.record.ownerId)!.seq;
      const record: Record<string, unknown> = version.record;
      const content = copyLine(fields.map((field) => record[field]));
      return `${copyLine([version.seq, version.rev, version.sentBy, Buffer.byteLength(content)])}\t${content}`;
    });
  }
  for (const { ownerId, seq } of locks.values()) {
    await tx.$client.query("update counters set seq = $2 where owner_id = $1", [
      ownerId,
      seq,
    ]);
  }
}

export async function removeVersions(
  tx: Transaction,
  versions: Version[]
): Promise<void> {
  for (const [type, group] of byType(versions)) {
    await tx.$client.query(
      `delete from ${recordSql[type].table}
       where (id, owner_id) in (select * from unnest($1::uuid[], $2::uuid[]))`,
      [
        group.map(({ record }) => record.id),
        group.map(({ record }) => record.ownerId),
      ]
    );
  }
}

/** The picture must be new, and its owner among the `locks`. */
export function savePicture(
  tx: Transaction,
  locks: Locks,
  picture: Omit<RecordOf<"picture">, "updatedAt" | "deleted">
): Promise<void> {
  const record = {
    ...picture,
    updatedAt: new Date().toISOString(),
    deleted: false,
  };
  return insertVersions(tx, locks, [
    { type: "picture", rev: randomUUID(), sentBy: null, record },
  ]);
}

/** All of an owner's records, deleted ones included, from one snapshot and oldest change first. */
export async function readOwnerRecords(
  db: Database,
  ownerId: string
): Promise<TypedRecord[]> {
  const everything = fromEveryTable(
    ({ table, record }, type) =>
      `select '${type}' as type, ${record} as record, seq from ${table} stored where owner_id = $1`
  );
  const { rows } = await db.$client.query<TypedRecord>(
    `select type, record from (${everything}) everything order by seq`,
    [ownerId]
  );
  return rows;
}
