import type { CommunityPhoto } from "@picture-steps/core/api/pictures";
import { and, eq, getTableColumns, isNotNull, sql } from "drizzle-orm";
import { isAmong, selectAsJson, upsertRows } from "./bulk";
import type { Db } from "./database";
import { writeMeta } from "./meta";
import type { Picture } from "./pictures";
import { communityPhotos, pictures } from "./schema";

const isOffered = eq(communityPhotos.withdrawn, false);

export async function storeCommunityPhotos(
  db: Db,
  photos: CommunityPhoto[]
): Promise<void> {
  await upsertRows(db, communityPhotos, photos);
  await upsertRows(
    db,
    pictures,
    photos.map((photo) => ({ ...photo, uploadState: "uploaded" as const }))
  );
  const last = photos.at(-1);
  if (last) await writeMeta(db, "communityCursor", last.cursor);
}

export function photosForAlbum(db: Db): Promise<Picture[]> {
  return db
    .select(getTableColumns(pictures))
    .from(communityPhotos)
    .innerJoin(pictures, eq(pictures.id, communityPhotos.id))
    .where(and(isOffered, eq(communityPhotos.inAlbum, false)));
}

export async function markInAlbum(db: Db, ids: string[]): Promise<void> {
  await db
    .update(communityPhotos)
    .set({ inAlbum: true })
    .where(isAmong(communityPhotos.id, ids));
}

export type LabelledPhoto = { id: string; label: string };

export async function listAlbumPhotos(db: Db): Promise<LabelledPhoto[]> {
  const { compare } = new Intl.Collator();
  const photos = await selectAsJson<LabelledPhoto>(
    db,
    sql`json_object('id', id, 'label', label)`,
    sql`${communityPhotos} where ${isOffered} and in_album`
  );
  return photos.sort((a, b) => compare(a.label, b.label));
}

/** The id of each starter picture that this server still offers, by its name. */
export async function starterPictureIds(
  db: Db
): Promise<Partial<Record<string, string>>> {
  const rows = await db
    .select({ id: communityPhotos.id, starter: communityPhotos.starter })
    .from(communityPhotos)
    .where(and(isOffered, isNotNull(communityPhotos.starter)));
  return Object.fromEntries(rows.map(({ starter, id }) => [starter, id]));
}

export async function listCredits(db: Db): Promise<string[]> {
  const rows = await db
    .selectDistinct({ credit: communityPhotos.credit })
    .from(communityPhotos);
  return rows.flatMap(({ credit }) => credit ?? []);
}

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
