import { createHash } from "node:crypto";
import { and, eq, gt, inArray, ne, type SQL, sql } from "drizzle-orm";
import { type Database, inTransaction, type Queries } from "../db/connection";
import {
  type CommunityPhotoRow,
  communityPhotos as photos,
} from "../db/schema/community";
import type { Jpeg } from "../pictures/convert";
import { communityKey, saveFile, type Storage } from "../pictures/media-files";

type NewPhoto = Pick<CommunityPhotoRow, "id" | "label" | "credit" | "starter">;

/** A version 8 UUID that the same content always gets. */
export function photoIdOf(content: Buffer | string): string {
  return createHash("sha256")
    .update(content)
    .digest("hex")
    .replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, "$1-$2-8$3-8$4-$5");
}

/** Writers take turns, so changes commit in the order of `seq` and no reader skips one. */
async function inTurn(
  db: Database,
  write: (tx: Queries) => Promise<unknown>
): Promise<void> {
  await inTransaction(db, async (tx) => {
    await tx.execute(sql`lock table ${photos} in share row exclusive mode`);
    await write(tx);
  });
}

function changePhotos(
  db: Database,
  which: SQL | undefined,
  change: Partial<CommunityPhotoRow>
): Promise<void> {
  return inTurn(db, (tx) =>
    tx
      .update(photos)
      .set({ ...change, seq: sql`default`, cursor: sql`default` })
      .where(which)
  );
}

/** In order of change. A cursor that is no longer known starts from the beginning. */
export function listPhotos(
  db: Queries,
  since?: string
): Promise<CommunityPhotoRow[]> {
  const seen =
    since ?
      db
        .select({ seq: photos.seq })
        .from(photos)
        .where(eq(photos.cursor, since))
    : null;
  return db
    .select()
    .from(photos)
    .where(gt(photos.seq, sql`coalesce(${seen}, 0)`))
    .orderBy(photos.seq);
}

/** A photo that is already listed only gets its file back. */
export async function addPhoto(
  { db, mediaDir }: Storage,
  photo: NewPhoto,
  { bytes, width, height }: Jpeg
): Promise<void> {
  await saveFile(mediaDir, communityKey(photo.id), bytes);
  await inTurn(db, (tx) =>
    tx
      .insert(photos)
      .values({ ...photo, width, height })
      .onConflictDoNothing({ target: photos.id })
  );
}

export function setCredit(
  db: Database,
  id: string,
  credit: string
): Promise<void> {
  return changePhotos(db, eq(photos.id, id), { credit });
}

/** The files stay, for the events and steps that use them. */
export function setWithdrawn(
  db: Database,
  ids: string[],
  withdrawn: boolean
): Promise<void> {
  return changePhotos(
    db,
    and(inArray(photos.id, ids), ne(photos.withdrawn, withdrawn)),
    { withdrawn }
  );
}
