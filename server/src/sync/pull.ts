import type { RecordType } from "@picture-steps/core/records";
import type { Database } from "../db/connection";
import type { Positions } from "./cursor";
import { fromEveryTable, recordSql } from "./record-sql";
import type { Owner } from "./standing";
import type { Version } from "./store";

/** A page ends with the record that reaches either bound. */
export const pageLimits = { rows: 5000, bytes: 2 * 1024 * 1024 };

/** Writing JSON is the slow part of a pull, so a page is read in parts of this many rows, side by side. */
const PART_ROWS = 1200;

type Extent = {
  type: RecordType;
  first: number;
  last: number;
  rows: number;
  bytes: number;
};

/** Each of `changes` is a run of JSON values: the server passes them on without parsing them. */
type Page = { changes: string[]; positions: Positions };

// It stops at the counter that was read first ($3). A record that has been edited since has a
// greater number, and comes with a later pull.
const extentsQuery = `
  select type, min(seq)::float8 as first, max(seq)::float8 as last,
    count(*)::float8 as rows, sum(bytes)::float8 as bytes
  from (
    select type, seq, bytes, sum(bytes) over so_far - bytes as before, row_number() over so_far / ${PART_ROWS} as part
    from (${fromEveryTable(
      ({ table }, type) =>
        `select '${type}' as type, seq, bytes from ${table}
         where owner_id = $1 and seq > $2 and seq <= $3 order by seq limit $4`
    )}) sizes
    window so_far as (order by seq rows unbounded preceding)
    order by seq limit $4
  ) running where before < $5 group by type, part`;

/** One string for all rows, which the driver reads several times faster than the rows. */
function changesQuery(type: RecordType): string {
  const { table, record } = recordSql[type];
  return `
    select string_agg(concat('{"type":"${type}","rev":"', rev, '","record":', ${record}, '}'), ',') as changes
    from ${table} stored
    where owner_id = $1 and seq between $2 and $3 and seq <> all($4::bigint[])
    having count(*) > 0`;
}

/** Reads the next page of changes, leaving out the versions that the phone gets another way. */
export async function pull(
  db: Database,
  owners: Owner[],
  from: Positions,
  except: Version[]
): Promise<Page> {
  const page: Page = { changes: [], positions: {} };
  const room = { ...pageLimits };
  const hasRoom = (): boolean => room.rows > 0 && room.bytes > 0;

  for (const { id, access, seq: end } of owners) {
    const skipped = new Set(
      except.filter(({ record }) => record.ownerId === id).map(({ seq }) => seq)
    );
    let position = from[access] ?? 0;
    while (skipped.has(position + 1)) position++;

    if (position < end && hasRoom()) {
      const { rows: extents } = await db.$client.query<Extent>(extentsQuery, [
        id,
        position,
        end,
        room.rows,
        room.bytes,
      ]);
      const reads = await Promise.all(
        extents.map(({ type, first, last }) =>
          db.$client.query<{ changes: string }>(changesQuery(type), [
            id,
            first,
            last,
            [...skipped],
          ])
        )
      );
      page.changes.push(
        ...reads.flatMap(({ rows }) => rows.map(({ changes }) => changes))
      );
      for (const { last, rows, bytes } of extents) {
        position = Math.max(position, last);
        room.rows -= rows;
        room.bytes -= bytes;
      }
      if (hasRoom()) position = end;
    }
    page.positions[access] = position;
  }
  return page;
}
