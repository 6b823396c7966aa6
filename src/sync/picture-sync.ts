import { noop } from "es-toolkit";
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
  "community",
];

export type PictureSync = Lane & { notice: (subjects: Subject[]) => void };

/** A lane that rests from when its job answers that all is done until it is woken. */
function untilDone(job: () => Promise<boolean>): Lane & { wake: () => void } {
  let isDone = false;
  function wake(): void {
    isDone = false;
  }
  const lane = oneAtATime(async () => {
    if (isDone) return;
    // Set first, so that a change made meanwhile is not overlooked.
    isDone = true;
    if (!(await job().catch(() => false))) wake();
  });
  return { ...lane, wake };
}

/**
 * Moves pictures apart from the records, so that nothing waits for one. Each job has its
 * own lane: a slow upload, a large album or a full disk holds up none of the others.
 */
export function createPictureSync(workspace: Workspace): PictureSync {
  const tidying = untilDone(() =>
    tidyPictureFolder(workspace).then(() => true)
  );
  const uploads = untilDone(() => uploadPictures(workspace));
  const downloads = untilDone(async () => {
    if (await workspace.database.read(usesUnknownPicture))
      await fetchCommunityList(workspace).catch(downloads.wake);
    return downloadPictures(workspace);
  });
  const list = oneAtATime(async () => {
    if (await isCommunityListDue(workspace))
      await fetchCommunityList(workspace);
  });
  const album = oneAtATime(() => fillAlbum(workspace));

  async function receive(): Promise<void> {
    await list.run().catch(noop);
    await downloads.run();
    await album.run();
  }

  /** Whatever fails is tried again in the next run. */
  async function run(): Promise<void> {
    await tidying.run();
    await Promise.allSettled([uploads.run(), receive()]);
  }

  let latest = Promise.resolve();
  return {
    notice(subjects) {
      if (subjects.includes("links")) tidying.wake();
      if (!subjects.some((subject) => namingPictures.includes(subject))) return;
      uploads.wake();
      downloads.wake();
    },
    run: () => (latest = run()),
    idle: () => latest,
  };
}
