// Lists travel as one JSON parameter: that is fast, and has no limit on variables.
import { getTableColumns, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import type { SQLiteTable } from "drizzle-orm/sqlite-core";
import type { Db } from "./database";

export function isAmong(column: SQLWrapper, values: string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

/** Inserts or updates rows, writing only the columns that the first row has. A row never changes owner. */
export async function upsertRows<T extends SQLiteTable>(
  db: Db,
  table: T,
  rows: T["$inferInsert"][]
): Promise<void> {
  if (rows.length === 0) return;
  const columns = Object.entries(getTableColumns(table)).filter(
    ([key]) => key in rows[0]
  );
  const list = (part: (key: string, name: string) => string): SQL =>
    sql.raw(columns.map(([key, { name }]) => part(key, `"${name}"`)).join());
  await db.run(sql`
    insert into ${table} (${list((_, name) => name)})
    select ${list((key) => `value ->> '${key}'`)}
    from json_each(${JSON.stringify(rows)}) where true
    on conflict do update set ${list((_, name) => `${name} = excluded.${name}`)}
    ${sql`where owner_id is excluded.owner_id`.if("ownerId" in rows[0])}`);
}
