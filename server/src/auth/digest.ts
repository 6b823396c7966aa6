import { createHmac } from "node:crypto";

/** A keyed hash, so that short or guessable values cannot be recovered from a copy of the database. */
export function digest(secret: string, parts: string[]): string {
  return createHmac("sha256", secret)
    .update(JSON.stringify(parts))
    .digest("base64url");
}
