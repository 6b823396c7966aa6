// The part of the database that one request's changes touch, held in memory while they are judged.
import { limits } from "@picture-steps/core/limits";
import type { RecordType } from "@picture-steps/core/records";
import type { Transaction } from "../db/connection";
import { copyInto, copyLine } from "../db/copy";
import type { CheckedChange } from "./check-changes";
import { conflictRef, isPlanned } from "./conflicts";
import { recordSql } from "./record-sql";
import {
  byType,
  insertVersions,
  type Locks,
  removeVersions,
  type Version,
} from "./store";

type RecordRef = {
  type: RecordType;
  record: { id: string; ownerId: string };
  rev?: string;
};

export type Verdict = { status: "applied" | "conflict"; sentBy: string | null };

export type Ledger = {
  locks: Locks;
  /** The versions that were current when the request began. */
  loaded: Version[];
  /** By `recordKey`. */
  current: Map<string, Version>;
  /** The request's revs that have been judged, now or earlier, by `revKey`. */
  verdicts: Map<string, Verdict>;
  /** The versions that lost or were replaced during this request. */
  past: { version: Version; status: Verdict["status"] }[];
  /** The first change whose record did not fit in memory. It and the rest wait for the next request. */
  firstDeferred?: CheckedChange;
};

const MAX_LOADED_BYTES = 2 * limits.requestBytes;

export function recordKey({ type, record }: RecordRef): string {
  return type + record.id + record.ownerId;
}

export function revKey(ref: RecordRef): string {
  return ref.rev + recordKey(ref);
}

/** Pairs each ref whose record exists with the columns selected from it, as `stored`. */
async function lookUp<Row>(
  tx: Transaction,
  refs: RecordRef[],
  columns: (type: RecordType) => string
): Promise<[RecordRef, Row][]> {
  const found: [RecordRef, Row][] = [];
  for (const [type, group] of byType(refs)) {
    const { rows } = await tx.$client.query<Row & { index: number }>(
      `select sent.place::integer - 1 as index, ${columns(type)}
       from unnest(string_to_array($1, ','), string_to_array($2, ',')) with ordinality as sent(id, owner, place),
       -- The limit keeps this a probe of the key, whatever the planner believes of the table's size.
       lateral (select * from ${recordSql[type].table}
                where id = sent.id::uuid and owner_id = sent.owner::uuid limit 1) stored`,
      [
        group.map(({ record }) => record.id).join(),
        group.map(({ record }) => record.ownerId).join(),
      ]
    );
    for (const row of rows) found.push([group[row.index], row]);
  }
  return found;
}

/** How the revs that are no longer, or never were, current have been answered, by `revKey`. */
async function pastVerdicts(
  tx: Transaction,
  refs: RecordRef[]
): Promise<Map<string, Verdict>> {
  if (refs.length === 0) return new Map();
  const { rows } = await tx.$client.query<Verdict & { index: number }>(
    `select sent.place::integer - 1 as index, status, sent_by as "sentBy"
     from unnest($1::uuid[], $2::uuid[], $3::uuid[], $4::text[]) with ordinality as sent(owner, rev, id, type, place),
     lateral (select * from past_revs
              where (owner_id, rev, record_id, type) = (sent.owner, sent.rev, sent.id, sent.type) limit 1) past`,
    [
      refs.map(({ record }) => record.ownerId),
      refs.map(({ rev }) => rev),
      refs.map(({ record }) => record.id),
      refs.map(({ type }) => type),
    ]
  );
  return new Map(rows.map((row) => [revKey(refs[row.index]), row]));
}

function wholeVersion(type: RecordType): string {
  return `'${type}' as type, stored.rev, stored.seq::float8, stored.sent_by as "sentBy",
    ${recordSql[type].record} as record`;
}

/** A change's own record, and the conflict that its base may have left. */
function touchedBy(change: CheckedChange): RecordRef[] {
  return isPlanned(change) && change.baseRev ?
      [change, conflictRef(change, change.baseRev)]
    : [change];
}

/** Of an owner who is not among the `locks`, it reads verdicts and no records. */
export async function loadLedger(
  tx: Transaction,
  locks: Locks,
  changes: CheckedChange[]
): Promise<Ledger> {
  const sizes = new Map<string, number>();
  const existing = await lookUp<
    Pick<Version, "rev" | "sentBy"> & { bytes: number }
  >(tx, changes.flatMap(touchedBy), () => `bytes, rev, sent_by as "sentBy"`);
  const verdicts = await pastVerdicts(
    tx,
    existing.map(([ref]) => ref)
  );
  for (const [ref, { bytes, rev, sentBy }] of existing) {
    if (locks.has(ref.record.ownerId)) sizes.set(recordKey(ref), bytes);
    if (ref.rev === rev)
      verdicts.set(revKey(ref), { status: "applied", sentBy });
  }

  const { refs, firstDeferred } = whatFits(changes, sizes);
  const found = await lookUp<Version>(tx, refs, wholeVersion);
  const loaded = found.map(([, version]) => version);
  const current = new Map(
    loaded.map((version) => [recordKey(version), version])
  );
  return { locks, loaded, current, verdicts, past: [], firstDeferred };
}

/** Small changes can name large records, so the size of a request does not bound its memory. */
function whatFits(
  changes: CheckedChange[],
  sizes: Map<string, number>
): { refs: RecordRef[]; firstDeferred?: CheckedChange } {
  const refs = new Map<string, RecordRef>();
  let total = 0;
  for (const change of changes) {
    if (total > MAX_LOADED_BYTES)
      return { refs: [...refs.values()], firstDeferred: change };
    for (const ref of touchedBy(change)) {
      const key = recordKey(ref);
      const bytes = sizes.get(key);
      if (bytes === undefined || refs.has(key)) continue;
      refs.set(key, ref);
      total += bytes;
    }
  }
  return { refs: [...refs.values()] };
}

export async function saveLedger(
  tx: Transaction,
  { locks, loaded, current, past }: Ledger
): Promise<void> {
  // COPY takes half the time of an upsert, but only adds rows.
  await removeVersions(
    tx,
    loaded.filter((version) => current.get(recordKey(version)) !== version)
  );
  await insertVersions(
    tx,
    locks,
    [...current.values()].filter(({ seq }) => seq === undefined)
  );
  if (past.length === 0) return;
  await copyInto(
    tx,
    "past_revs (owner_id, rev, record_id, type, status, sent_by)",
    past,
    ({ version: { type, rev, sentBy, record }, status }) =>
      copyLine([record.ownerId, rev, record.id, type, status, sentBy])
  );
}
