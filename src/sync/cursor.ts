import { readMeta, writeMeta } from "@/db/meta";
import type { Workspace } from "./workspace";

/** A cursor counts only while the database holds its key, so a fresh file starts from nothing. */
export type Cursor = { key: string; since: string | null };

type CursorHome = Pick<Workspace, "accountId" | "services" | "database">;

export function cursorKey(accountId: string): string {
  return `cursor/${accountId}`;
}

export async function readCursor({
  accountId,
  services,
  database,
}: CursorHome): Promise<Cursor> {
  const key = await database.read((db) => readMeta(db, "cursorKey"));
  if (!key) {
    const fresh = services.system.newId();
    await database.write((db) => writeMeta(db, "cursorKey", fresh));
    return { key: fresh, since: null };
  }
  const stored: Cursor | null = JSON.parse(
    (await services.keyValues.getItem(cursorKey(accountId))) ?? "null"
  );
  return stored?.key === key ? stored : { key, since: null };
}

export function writeCursor(
  { accountId, services }: CursorHome,
  cursor: Cursor
): Promise<void> {
  return services.keyValues.setItem(
    cursorKey(accountId),
    JSON.stringify(cursor)
  );
}
