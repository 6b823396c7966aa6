import { pipeline } from "node:stream/promises";
import { chunk } from "es-toolkit";
import { from as copyFrom } from "pg-copy-streams";
import type { Transaction } from "./connection";

/** PostgreSQL stores one batch while the next is written. */
const BATCH_ROWS = 100;

const special = /[\\\t\n\r]/g;
const escapes: Record<string, string> = {
  "\\": "\\\\",
  "\t": "\\t",
  "\n": "\\n",
  "\r": "\\r",
};

function copyValue(value: unknown): string {
  if (value === null) return "\\N";
  const text = typeof value === "string" ? value : JSON.stringify(value);
  // Searching is much quicker than replacing, and few values need it.
  return text.search(special) < 0 ?
      text
    : text.replace(special, (found) => escapes[found]);
}

/** Values in COPY's text format. Objects become JSON. */
export function copyLine(values: unknown[]): string {
  return values.map(copyValue).join("\t");
}

/** Inserts a row for each item. `target` is a table with its list of columns. */
export function copyInto<T>(
  tx: Transaction,
  target: string,
  items: T[],
  lineOf: (item: T) => string
): Promise<void> {
  function* batches(): Generator<string> {
    for (const batch of chunk(items, BATCH_ROWS))
      yield `${batch.map(lineOf).join("\n")}\n`;
  }
  return pipeline(
    batches(),
    tx.$client.query(copyFrom(`copy ${target} from stdin`))
  );
}
