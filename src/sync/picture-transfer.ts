import { DAY } from "@picture-steps/core/days";
import { chunk, difference } from "es-toolkit";
import {
  forgetLocalPaths,
  forgetUnusedPicks,
  listLocalPaths,
  picturesToDownload,
  picturesToUpload,
  updatePicture,
  type Picture,
} from "@/db/pictures";
import { calls } from "@/services/api/calls";
import { ApiError, hasCode } from "@/services/api/http";
import type { Workspace } from "./workspace";

export const DOWNLOADS_AT_ONCE = 6;

/** Removes files that no row names, and has missing files downloaded again. */
export function tidyPictureFolder({
  database,
  folder,
  services,
}: Workspace): Promise<void> {
  return database.write(async (db) => {
    await forgetUnusedPicks(db, services.system.now() - DAY);
    const named = await listLocalPaths(db);
    const present = await folder.names();
    await forgetLocalPaths(db, difference(named, present));
    for (const name of difference(present, named)) await folder.remove(name);
  });
}

/** Answers whether all went through. One that fails holds up no other. */
export async function uploadPictures({
  database,
  folder,
  call,
  closing,
}: Workspace): Promise<boolean> {
  let isComplete = true;
  for (const { id, ownerId, localPath } of await database.read(
    picturesToUpload
  )) {
    if (!ownerId || !localPath || closing.aborted) continue;
    let change: Partial<Picture>;
    try {
      const { remoteKey } = await call(
        calls.upload(id, ownerId, await folder.formPart(localPath))
      );
      change = { remoteKey, uploadState: "uploaded" };
    } catch {
      change = { uploadState: "failed" };
      isComplete = false;
    }
    await database.write((db) => updatePicture(db, id, change));
  }
  return isComplete;
}

/** Answers with the file's name, or null where the server cannot give this one picture. */
export async function downloadPicture(
  { database, folder, call }: Workspace,
  { id, remoteKey, localPath }: Picture
): Promise<string | null> {
  if (localPath || !remoteKey) return localPath;
  const name = remoteKey.replaceAll("/", "-");
  try {
    await folder.write(name, await call(calls.download(remoteKey)));
  } catch (error) {
    if (error instanceof ApiError && !hasCode(error, "unreachable"))
      return null;
    throw error;
  }
  await database.write((db) => updatePicture(db, id, { localPath: name }));
  return name;
}

/** Waits for the whole group even when one fails, so that none writes after the job has ended. */
export async function downloadGroup(
  workspace: Workspace,
  group: Picture[]
): Promise<(string | null)[]> {
  const downloads = group.map((picture) => downloadPicture(workspace, picture));
  await Promise.allSettled(downloads);
  workspace.changed(["picture"]);
  return Promise.all(downloads);
}

/** Fetches every picture in use ahead of need, and answers whether all came. */
export async function downloadPictures(workspace: Workspace): Promise<boolean> {
  let isComplete = true;
  const wanted = await workspace.database.read(picturesToDownload);
  for (const group of chunk(wanted, DOWNLOADS_AT_ONCE)) {
    if ((await downloadGroup(workspace, group)).includes(null))
      isComplete = false;
  }
  return isComplete;
}
