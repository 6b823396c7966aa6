import { readFile } from "node:fs/promises";
import type { UploadedPicture } from "@picture-steps/core/api/pictures";
import { limits } from "@picture-steps/core/limits";
import { eq, sql } from "drizzle-orm";
import { limitAsync } from "es-toolkit";
import { mayAccess } from "../accounts/links";
import { forbidden } from "../accounts/relation";
import { inTransaction, type Queries } from "../db/connection";
import { communityPhotos } from "../db/schema/community";
import { pictures } from "../db/schema/records";
import { ApiError } from "../errors";
import { lockOwners, savePicture } from "../sync/store";
import { convertPhoto } from "./convert";
import { hasFile, ownedKey, saveFile, type Storage } from "./media-files";
import type { Upload } from "./upload-form";

// Two at a time bounds memory, and leaves worker threads for files and passwords.
const convertFile = limitAsync(
  async (path: string) => convertPhoto(await readFile(path)),
  2
);

/** Refuses the upload, or tells whether it repeats one that was stored. */
async function admit(
  db: Queries,
  callerId: string,
  { id, ownerId }: Upload
): Promise<"new" | "repeat"> {
  if (!(await mayAccess(db, callerId, ownerId))) throw forbidden();

  const [holder] = await db
    .select({ id: pictures.ownerId })
    .from(pictures)
    .where(eq(pictures.id, id));
  if (holder?.id === ownerId) return "repeat";
  if (holder || (await db.$count(communityPhotos, eq(communityPhotos.id, id))))
    throw new ApiError("forbidden", "This id belongs to another picture");

  const count = await db.$count(pictures, eq(pictures.ownerId, ownerId));
  if (count >= limits.picturesPerAccount) {
    throw new ApiError(
      "picture_quota",
      `An account may hold at most ${limits.picturesPerAccount.toLocaleString("en")} pictures`
    );
  }
  return "new";
}

/** A repeat keeps the first bytes, unless the file was lost: then it brings the file back. */
export async function storeUpload(
  { db, mediaDir }: Storage,
  callerId: string,
  upload: Upload
): Promise<UploadedPicture> {
  const { id, ownerId } = upload;
  const remoteKey = ownedKey(ownerId, id);
  const isRepeat = (await admit(db, callerId, upload)) === "repeat";
  if (isRepeat && hasFile(mediaDir, remoteKey)) return { id, remoteKey };

  // Converting is too slow to hold the owner's lock for, so the checks run again under it.
  const { bytes, ...size } = await convertFile(upload.path);
  await inTransaction(db, async (tx) => {
    const locks = await lockOwners(tx, [ownerId]);
    if (!locks.has(ownerId)) throw forbidden();
    await tx.execute(
      sql`select pg_advisory_xact_lock(hashtextextended(${id}, 0))`
    );
    const isNew = (await admit(tx, callerId, upload)) === "new";
    if (isNew || !hasFile(mediaDir, remoteKey))
      await saveFile(mediaDir, remoteKey, bytes);
    if (isNew)
      await savePicture(tx, locks, { id, ownerId, remoteKey, ...size });
  });
  return { id, remoteKey };
}
