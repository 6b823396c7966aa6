// A pull from the start, which brings back the server's version of a forgotten edit.
// It has a cursor of its own, since only the kept one can tell of a restore.
import type { Db } from "./database";
import { readMeta, removeMeta, writeMeta } from "./meta";

export type SecondPull = { forgottenRev: string; since: string | null };

export async function readSecondPull(db: Db): Promise<SecondPull | null> {
  return JSON.parse((await readMeta(db, "secondPull")) ?? "null");
}

export function writeSecondPull(db: Db, pull: SecondPull): Promise<void> {
  return writeMeta(db, "secondPull", JSON.stringify(pull));
}

export async function advanceSecondPull(
  db: Db,
  { forgottenRev }: SecondPull,
  { cursor, more }: { cursor: string; more: boolean }
): Promise<void> {
  // Another edit may have been forgotten meanwhile, and its pull starts over.
  if ((await readSecondPull(db))?.forgottenRev !== forgottenRev) return;
  await (more ?
    writeSecondPull(db, { forgottenRev, since: cursor })
  : removeMeta(db, "secondPull"));
}
