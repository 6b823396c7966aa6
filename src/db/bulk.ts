// Lists travel as one JSON value: that is fast, and has no limit on variables.
import { getTableColumns, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import type { SQLiteTable } from "drizzle-orm/sqlite-core";
import type { Db } from "./database";

export function isAmong(column: SQLWrapper, values: string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

/** A row of the table as a JSON object with the schema's field names. */
export function rowAsJson(table: SQLiteTable): SQL {
  const fields = Object.entries(getTableColumns(table)).map(
    ([key, { name, dataType }]) => {
      const value =
        dataType === "json" ? `json("${name}")`
        : dataType === "boolean" ? jsonBoolean(`"${name}"`)
        : `"${name}"`;
      return `'${key}', ${value}`;
    }
  );
  return sql.raw(`json_object(${fields.join()})`);
}

export function jsonBoolean(condition: string): string {
  return `json(iif(${condition}, 'true', 'false'))`;
}

/** For long lists, where fetching and converting cell by cell takes several times as long. */
export async function selectAsJson<T>(
  db: Db,
  item: SQL,
  source: SQL
): Promise<T[]> {
  const [[list]] = await db.values<[string]>(
    sql`select json_group_array(${item}) from ${source}`
  );
  return JSON.parse(list);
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
