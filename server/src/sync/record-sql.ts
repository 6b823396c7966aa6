// The SQL for each record type, derived from its table.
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
  /** The record's fields, and their columns in the same order. */
  fields: string[];
  columns: string;
  /** The record, as JSON, of the row called `stored`. */
  record: string;
};

function sqlFor(table: Table): RecordSql {
  const columns = omit(getTableColumns(table), [
    "seq",
    "rev",
    "sentBy",
    "bytes",
  ]);
  const fields = Object.keys(columns);
  const selected = fields.map((field) => {
    const value = `stored.${toSnakeCase(field)}`;
    return columns[field].getSQLType().startsWith("timestamp") ?
        `to_char(${value} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "${field}"`
      : `${value} as "${field}"`;
  });
  return {
    table: getTableName(table),
    fields,
    columns: fields.map(toSnakeCase).join(),
    record: `(select row_to_json(fields) from (select ${selected.join()}) fields)`,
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
