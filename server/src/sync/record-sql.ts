// Set-based SQL for every record type, derived from its table. Rows cross as JSON, which is
// several times as fast in bulk as a query builder.
import {
  type RecordOf,
  type RecordType,
  recordTypes,
} from "@picture-steps/core/records";
import {
  type Column,
  getTableColumns,
  getTableName,
  type Table,
} from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import { mapValues, omit } from "es-toolkit";
import * as schema from "../db/schema/records";

const tables: { [T in RecordType]: Table & Record<keyof RecordOf<T>, Column> } =
  {
    event: schema.events,
    instruction: schema.instructions,
    survey: schema.surveys,
    run: schema.runs,
    answer: schema.answers,
    mark: schema.marks,
    picture: schema.pictures,
    conflict: schema.conflicts,
  };

type RecordSql = {
  table: string;
  /** The record, as JSON, of the row called `stored`. */
  record: string;
  /** Inserts or replaces the rows in the JSON array `$1`. */
  upsert: string;
};

function list(
  columns: Record<string, Column>,
  write: (column: { key: string; name: string; type: string }) => string
): string {
  return Object.entries(columns)
    .map(([key, column]) =>
      write({ key, name: toSnakeCase(key), type: column.getSQLType() })
    )
    .join(", ");
}

function sqlFor(source: Table): RecordSql {
  const table = getTableName(source);
  const columns = getTableColumns(source);
  const fields = list(
    omit(columns, ["seq", "rev", "sentBy", "bytes"]),
    ({ key, name, type }) =>
      type.startsWith("timestamp") ?
        `to_char(stored.${name} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "${key}"`
      : `stored.${name} as "${key}"`
  );
  return {
    table,
    record: `(select row_to_json(fields) from (select ${fields}) fields)`,
    upsert: `
      insert into ${table} (${list(columns, ({ name }) => name)})
      select * from json_to_recordset($1) as (${list(columns, ({ key, type }) => `"${key}" ${type}`)})
      on conflict (id, owner_id)
      do update set ${list(columns, ({ name }) => `${name} = excluded.${name}`)}`,
  };
}

export const recordSql = mapValues(tables, sqlFor);

export function fromEveryTable(
  select: (sql: RecordSql, type: RecordType) => string
): string {
  return recordTypes
    .map((type) => `(${select(recordSql[type], type)})`)
    .join(" union all ");
}
