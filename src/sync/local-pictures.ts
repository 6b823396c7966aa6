import type { Db } from "@/db/database";
import type { Picture } from "@/db/pictures";
import { pictures } from "@/db/schema";
import type { Workspace } from "./workspace";

export class UnreadablePhotoError extends Error {}
export class PictureNotHereError extends Error {}

/** Turns a picked photo into a picture of the owner's, and answers with its id. */
export async function addPhoto(
  { services, folder, database }: Workspace,
  ownerId: string,
  original: string
): Promise<string> {
  const { uri, width, height, extension } = await services.photos
    .prepare(original)
    .catch((cause: unknown) => {
      throw new UnreadablePhotoError("The photo could not be read", { cause });
    });
  const id = services.system.newId();
  const localPath = `${id}.${extension}`;
  // The file moves in inside the write, where tidying cannot take it for a stray.
  await database.write(async (db) => {
    await folder.keep(localPath, uri);
    await db.insert(pictures).values({
      id,
      ownerId,
      localPath,
      width,
      height,
      uploadState: "pending",
      addedAt: services.system.now(),
    });
  });
  return id;
}

/** Gives another owner a copy that is independent of the original. */
export async function copyPicture(
  { services, folder }: Workspace,
  db: Db,
  picture: Picture,
  ownerId: string
): Promise<string> {
  if (!picture.localPath) throw new PictureNotHereError();
  const id = services.system.newId();
  const localPath = picture.localPath.replace(/^.*\./, `${id}.`);
  await folder.copy(picture.localPath, localPath);
  await db.insert(pictures).values({
    ...picture,
    id,
    ownerId,
    localPath,
    remoteKey: null,
    uploadState: "pending",
  });
  return id;
}
