import { finished } from "node:stream/promises";
import { from as copyFrom } from "pg-copy-streams";
import type { Transaction } from "./connection";

const escapes: Record<string, string> = {
  "\\": "\\\\",
  "\t": "\\t",
  "\n": "\\n",
  "\r": "\\r",
};

function copyValue(value: unknown): string {
  if (value === null) return "\\N";
  const text = typeof value === "string" ? value : JSON.stringify(value);
  return text.replace(/[\\\t\n\r]/g, (special) => escapes[special]);
}

/** Values in COPY's text format. Objects become JSON. */
export function copyLine(values: unknown[]): string {
  return values.map(copyValue).join("\t");
}

/** Inserts rows in bulk. `target` is a table with its list of columns. */
export function copyInto(
  tx: Transaction,
  target: string,
  lines: string[]
): Promise<void> {
  const stream = tx.$client.query(copyFrom(`copy ${target} from stdin`));
  return finished(stream.end(lines.join("\n")));
}
