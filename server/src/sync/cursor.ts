import { attempt } from "es-toolkit";
import { z } from "zod";
import type { Owner } from "./standing";

/** How far a phone has pulled each owner's changes, by the owner's `access`. */
export type Positions = Record<string, number | undefined>;

const cursorSchema = z.tuple([
  z.string().nullable(),
  z.record(z.string(), z.int().nonnegative()),
]);

export function writeCursor(
  restoreId: string | null,
  positions: Positions
): string {
  return Buffer.from(JSON.stringify([restoreId, positions])).toString(
    "base64url"
  );
}

/** Gives null for a cursor that this database, as it now stands, cannot have issued. */
export function readCursor(
  cursor: string,
  { restoreId, owners }: { restoreId: string | null; owners: Owner[] }
): Positions | null {
  const [, content] = attempt((): unknown =>
    JSON.parse(Buffer.from(cursor, "base64url").toString())
  );
  if (!z.validate(cursorSchema, content)) return null;
  const [issuedUnder, positions] = content;
  const ahead = owners.some(({ access, seq }) => positions[access] > seq);
  return issuedUnder === restoreId && !ahead ? positions : null;
}
