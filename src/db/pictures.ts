import { and, eq, isNotNull, isNull, lt, ne, not, or, sql } from "drizzle-orm";
import { isAmong } from "./bulk";
import type { Db } from "./database";
import { pictures } from "./schema";

export type Picture = typeof pictures.$inferSelect;

/** Every picture id that a record names, past versions and lost edits included. */
const usedIds = sql`select id from (
  select picture_id as id from events where not deleted
  union select value ->> 'pictureId' from events, json_each(earlier) where not deleted
  union select picture_id from instructions
  union select value ->> 'pictureId' from instructions, json_each(steps)
  union select option.value from surveys, json_each(questions) as question,
    json_each(question.value, '$.optionPictureIds') as option where not deleted
  union select atom from conflicts, json_tree(lost)
    where not deleted and (key = 'pictureId' or path like '%optionPictureIds')
) where id is not null`;

const isUsed = sql`${pictures.id} in (${usedIds})`;

/** An id resolves only among its owner's pictures and the community's. */
export function findPictures(
  db: Db,
  ownerId: string,
  ids: string[]
): Promise<Picture[]> {
  return db
    .select()
    .from(pictures)
    .where(
      and(
        isAmong(pictures.id, ids),
        or(eq(pictures.ownerId, ownerId), isNull(pictures.ownerId))
      )
    );
}

export async function updatePicture(
  db: Db,
  id: string,
  change: Partial<Picture>
): Promise<void> {
  await db.update(pictures).set(change).where(eq(pictures.id, id));
}

/** A picture that no record uses, such as one from a discarded draft, never leaves the phone. */
export function picturesToUpload(db: Db, ownerId?: string): Promise<Picture[]> {
  return db
    .select()
    .from(pictures)
    .where(
      and(
        ownerId ? eq(pictures.ownerId, ownerId) : undefined,
        ne(pictures.uploadState, "uploaded"),
        isNotNull(pictures.localPath),
        isUsed
      )
    )
    .orderBy(ne(pictures.uploadState, "pending"));
}

/** The calendar's own pictures come first, since they are seen first. */
export function picturesToDownload(db: Db): Promise<Picture[]> {
  return db
    .select()
    .from(pictures)
    .where(
      and(
        isNull(pictures.localPath),
        eq(pictures.uploadState, "uploaded"),
        isUsed
      )
    )
    .orderBy(
      sql`${pictures.id} not in (select picture_id from events where picture_id is not null)`
    );
}

export async function usesUnknownPicture(db: Db): Promise<boolean> {
  const rows = await db.values(
    sql`${usedIds} and id not in (select id from pictures) limit 1`
  );
  return rows.length > 0;
}

/** Takes file names by picture id. */
export async function setLocalPaths(
  db: Db,
  paths: Record<string, string>
): Promise<void> {
  await db.run(sql`
    update ${pictures} set local_path = paths.value
    from json_each(${JSON.stringify(paths)}) as paths where ${pictures.id} = paths.key`);
}

export async function listLocalPaths(db: Db): Promise<string[]> {
  const rows = await db
    .select({ localPath: pictures.localPath })
    .from(pictures);
  return rows.flatMap(({ localPath }) => localPath ?? []);
}

export async function forgetLocalPaths(db: Db, paths: string[]): Promise<void> {
  await db
    .update(pictures)
    .set({ localPath: null })
    .where(isAmong(pictures.localPath, paths));
}

/** Forgets pictures that were picked before `before` and that nothing came to use. */
export async function forgetUnusedPicks(db: Db, before: number): Promise<void> {
  const isInDraft = sql`exists (select 1 from drafts where instr(content, ${pictures.id}))`;
  await db
    .delete(pictures)
    .where(
      and(
        isNull(pictures.remoteKey),
        lt(pictures.addedAt, before),
        not(isUsed),
        not(isInDraft)
      )
    );
}
