import type { Database } from "../db/connection";
import type { Positions } from "./cursor";
import { fromEveryTable } from "./record-sql";
import type { Owner } from "./standing";
import type { Version } from "./store";

/** A page ends with the record that reaches either bound. */
export const pageLimits = { rows: 5000, bytes: 2 * 1024 * 1024 };

type Row = { seq: number; bytes: number; change: string };

/** `changes` are JSON already: the server passes them on without parsing them. */
type Page = { changes: string[]; positions: Positions };

// It stops at the counter that was read first ($3). A record that has been edited since has a
// greater number, and comes with a later pull.
const pageQuery = `
  with page as (
    select max(seq) as last from (
      select seq, sum(bytes) over (order by seq rows unbounded preceding) - bytes as before
      from (${fromEveryTable(
        ({ table }) =>
          `select seq, bytes from ${table}
           where owner_id = $1 and seq > $2 and seq <= $3 order by seq limit $4`
      )}) sizes
      order by seq limit $4
    ) running where before < $5
  )
  ${fromEveryTable(
    ({ table, record }, type) =>
      `select seq::float8, bytes, concat('{"type":"${type}","rev":"', rev, '","record":', ${record}, '}') as change
       from ${table} stored where owner_id = $1 and seq > $2 and seq <= (select last from page)`
  )}`;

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
      const { rows } = await db.$client.query<Row>(pageQuery, [
        id,
        position,
        end,
        room.rows,
        room.bytes,
      ]);
      for (const { seq, bytes, change } of rows) {
        if (!skipped.has(seq)) page.changes.push(change);
        position = Math.max(position, seq);
        room.rows -= 1;
        room.bytes -= bytes;
      }
      if (hasRoom()) position = end;
    }
    page.positions[access] = position;
  }
  return page;
}
