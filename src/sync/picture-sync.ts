import { usesUnknownPicture } from "@/db/pictures";
import { oneAtATime, type Lane } from "@/utils/one-at-a-time";
import {
  fetchCommunityList,
  fillAlbum,
  isCommunityListDue,
} from "./community-photos";
import {
  downloadPictures,
  tidyPictureFolder,
  uploadPictures,
} from "./picture-transfer";
import type { Subject, Workspace } from "./workspace";

const namingPictures: Subject[] = [
  "event",
  "instruction",
  "survey",
  "conflict",
  "picture",
];

export type PictureSync = Lane & { notice: (subjects: Subject[]) => void };

/**
 * Moves pictures apart from the records, so that nothing waits for one. The album
 * has a lane of its own, so that a large one never delays a routine's pictures.
 */
export function createPictureSync(workspace: Workspace): PictureSync {
  let isTidy = false;
  let isLevel = false;
  const album = oneAtATime(() => fillAlbum(workspace));

  async function transfer(): Promise<boolean> {
    if (await workspace.database.read(usesUnknownPicture))
      await fetchCommunityList(workspace);
    const hasAll = await downloadPictures(workspace);
    return (await uploadPictures(workspace)) && hasAll;
  }

  const routines = oneAtATime(async () => {
    if (!isTidy) {
      await album.idle();
      await tidyPictureFolder(workspace);
      isTidy = true;
    }
    if (await isCommunityListDue(workspace))
      await fetchCommunityList(workspace);
    if (isLevel) return;
    // Set first, so that a change made meanwhile is not overlooked.
    isLevel = true;
    if (!(await transfer().catch(() => false))) isLevel = false;
  });

  return {
    notice(subjects) {
      if (subjects.includes("links")) isTidy = false;
      if (subjects.some((subject) => namingPictures.includes(subject)))
        isLevel = false;
    },
    run: () => routines.run().finally(album.run),
    idle: () => routines.idle().then(album.idle),
  };
}
