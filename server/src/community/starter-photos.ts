import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import {
  type StarterName,
  starterPictures,
} from "@picture-steps/core/starter-pictures";
import { convertDrawing, type Jpeg } from "../pictures/convert";
import { communityKey, hasFile, type Storage } from "../pictures/media-files";
import { labelOf } from "./labels";
import { addPhoto, listPhotos, photoIdOf } from "./photos";

const credit = "OpenMoji (openmoji.org), CC BY-SA 4.0";

export function starterPhotoId(name: StarterName): string {
  return photoIdOf(`starter:${name}`);
}

async function draw(name: StarterName): Promise<Jpeg> {
  const path = createRequire(import.meta.url).resolve(
    `openmoji/color/svg/${starterPictures[name]}.svg`
  );
  return convertDrawing(await readFile(path));
}

/** Adds what is missing of the starter set, so it is safe at every start. Withdrawn ones stay so. */
export async function installStarterPhotos(storage: Storage): Promise<void> {
  const installed = new Set(
    (await listPhotos(storage.db))
      .filter(
        ({ id, starter }) =>
          starter && hasFile(storage.mediaDir, communityKey(id))
      )
      .map(({ starter }) => starter)
  );
  const missing = (Object.keys(starterPictures) as StarterName[]).filter(
    (name) => !installed.has(name)
  );
  // One by one: it keeps the set's order by subject, and the server's memory low.
  for (const name of missing) {
    await addPhoto(
      storage,
      { id: starterPhotoId(name), label: labelOf(name), credit, starter: name },
      await draw(name)
    );
  }
}
