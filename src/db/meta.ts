import { eq } from "drizzle-orm";
import { upsertRows } from "./bulk";
import type { Db } from "./database";
import { meta } from "./schema";

type MetaKey = (typeof meta.$inferSelect)["key"];

export async function readMeta(db: Db, key: MetaKey): Promise<string | null> {
  const [row] = await db.select().from(meta).where(eq(meta.key, key));
  return row?.value ?? null;
}

export async function writeMeta(
  db: Db,
  key: MetaKey,
  value: string
): Promise<void> {
  await upsertRows(db, meta, [{ key, value }]);
}

export async function removeMeta(db: Db, key: MetaKey): Promise<void> {
  await db.delete(meta).where(eq(meta.key, key));
}
