import { DAY } from "@picture-steps/core/days";
import { chunk, difference } from "es-toolkit";
import {
  forgetLocalPaths,
  forgetUnusedPicks,
  listLocalPaths,
  picturesToDownload,
  picturesToUpload,
  setLocalPaths,
  updatePicture,
  type Picture,
} from "@/db/pictures";
import { calls } from "@/services/api/calls";
import { hasCode } from "@/services/api/http";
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

/** A refusal stands until the server answers otherwise. */
function stateAfter(
  error: unknown,
  before: Picture["uploadState"]
): Picture["uploadState"] {
  if (hasCode(error, "picture_quota")) return "over_quota";
  if (
    hasCode(
      error,
      "unreadable_picture",
      "too_large",
      "forbidden",
      "bad_request"
    )
  )
    return "refused";
  return before === "pending" ? "failed" : before;
}

/** Answers whether all went through. One that fails holds up no other. */
export async function uploadPictures({
  database,
  folder,
  call,
  closing,
  changed,
}: Workspace): Promise<boolean> {
  let isComplete = true;
  for (const { id, ownerId, localPath, uploadState } of await database.read(
    picturesToUpload
  )) {
    if (!ownerId || !localPath || closing.aborted) continue;
    let change: Partial<Picture>;
    try {
      const { remoteKey } = await call(
        calls.upload(id, ownerId, await folder.formPart(localPath))
      );
      change = { remoteKey, uploadState: "uploaded" };
    } catch (error) {
      change = { uploadState: stateAfter(error, uploadState) };
      isComplete = false;
    }
    await database.write((db) => updatePicture(db, id, change));
    if (change.uploadState !== uploadState) changed(["outbox"]);
  }
  return isComplete;
}

/** Answers with file names by picture id, leaving out any that the server cannot give. */
export async function downloadGroup(
  { database, folder, call, changed }: Workspace,
  group: Picture[]
): Promise<Record<string, string>> {
  const names: Record<string, string> = {};
  const files = new Map<string, Uint8Array<ArrayBuffer>>();
  const downloads = group.map(async ({ id, remoteKey, localPath }) => {
    if (!remoteKey) return;
    const name = localPath ?? remoteKey.replaceAll("/", "-");
    try {
      if (!localPath) files.set(name, await call(calls.download(remoteKey)));
      names[id] = name;
    } catch (error) {
      if (!hasCode(error, "not_found", "forbidden", "server_fault"))
        throw error;
    }
  });
  // What did arrive is kept even when the connection broke.
  await Promise.allSettled(downloads);
  if (files.size > 0) {
    // Inside the write, tidying cannot take a new file for a stray.
    await database.write(async (db) => {
      for (const [name, bytes] of files) await folder.write(name, bytes);
      await setLocalPaths(db, names);
    });
    changed(["picture"]);
  }
  await Promise.all(downloads);
  return names;
}

/** Fetches every picture in use ahead of need, and answers whether all came. */
export async function downloadPictures(workspace: Workspace): Promise<boolean> {
  let isComplete = true;
  const wanted = await workspace.database.read(picturesToDownload);
  for (const group of chunk(wanted, DOWNLOADS_AT_ONCE)) {
    const names = await downloadGroup(workspace, group);
    if (Object.keys(names).length < group.length) isComplete = false;
  }
  return isComplete;
}
