import { isAmong } from "./bulk";
import type { Db } from "./database";
import { communityPhotos } from "./schema";

/** By picture id. Only community photos have one. */
export async function creditsOf(
  db: Db,
  ids: string[]
): Promise<Map<string, string | null>> {
  const rows = await db
    .select()
    .from(communityPhotos)
    .where(isAmong(communityPhotos.id, ids));
  return new Map(rows.map(({ id, credit }) => [id, credit]));
}
