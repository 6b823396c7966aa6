import { finished } from "node:stream/promises";
import { from as copyFrom } from "pg-copy-streams";
import type { Transaction } from "./connection";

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

/** Inserts rows in bulk. `target` is a table with its list of columns. */
export function copyInto(
  tx: Transaction,
  target: string,
  lines: string[]
): Promise<void> {
  const stream = tx.$client.query(copyFrom(`copy ${target} from stdin`));
  return finished(stream.end(lines.join("\n")));
}
