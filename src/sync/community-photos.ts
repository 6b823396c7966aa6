import { DAY } from "@picture-steps/core/days";
import { chunk, throttle } from "es-toolkit";
import {
  markInAlbum,
  photosForAlbum,
  storeCommunityPhotos,
} from "@/db/community-photos";
import { readMeta, writeMeta } from "@/db/meta";
import { calls } from "@/services/api/calls";
import { downloadGroup, DOWNLOADS_AT_ONCE } from "./picture-transfer";
import type { Workspace } from "./workspace";

export async function isCommunityListDue({
  database,
  services,
}: Workspace): Promise<boolean> {
  const checkedAt = await database.read((db) =>
    readMeta(db, "communityCheckedAt")
  );
  return Math.abs(services.system.now() - Number(checkedAt)) >= DAY;
}

/** The list is fetched even while paused, because a routine may use any photo on it. */
export async function fetchCommunityList({
  database,
  services,
  call,
  changed,
}: Workspace): Promise<void> {
  const since = await database.read((db) => readMeta(db, "communityCursor"));
  const photos = await call(calls.communityPhotos(since));
  await database.write(async (db) => {
    await storeCommunityPhotos(db, photos);
    await writeMeta(db, "communityCheckedAt", String(services.system.now()));
  });
  if (photos.length > 0) changed(["community"]);
}

/** Saves the photos that the gallery album lacks, a few at a time so that it can resume. */
export async function fillAlbum(workspace: Workspace): Promise<void> {
  const { database, folder, services, state, closing } = workspace;
  const isWanted = (): boolean =>
    state.getState().settings.communityPhotos && !closing.aborted;
  const galleryAllowed = await services.gallery.isAllowed();
  state.setState({ galleryAllowed });
  const missing =
    galleryAllowed && isWanted() ? await database.read(photosForAlbum) : [];
  if (missing.length === 0) return;
  // The album outlives a sign-out, a reinstall or an interruption.
  const present = new Set(await services.gallery.fileNames());
  const show = throttle(() => workspace.changed(["community"]), 1000);
  try {
    for (const group of chunk(missing, DOWNLOADS_AT_ONCE)) {
      if (!isWanted()) return;
      const names = await downloadGroup(workspace, group);
      for (const name of Object.values(names)) {
        if (!present.has(name))
          await services.gallery.add(name, await folder.uri(name));
      }
      await database.write((db) => markInAlbum(db, Object.keys(names)));
      show();
    }
  } finally {
    show.flush();
  }
}
