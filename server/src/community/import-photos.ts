import { readFile, stat } from "node:fs/promises";
import { parse } from "node:path";
import { inMegabytes } from "@picture-steps/core/limits";
import { convertDrawing, convertPhoto } from "../pictures/convert";
import { communityKey, hasFile, type Storage } from "../pictures/media-files";
import { labelOf } from "./labels";
import { addPhoto, listPhotos, photoIdOf, setCredit } from "./photos";

/** Above an upload's limit, since these come straight from a camera. */
const MOST_BYTES = 100 * 1024 * 1024;

async function readOriginal(path: string): Promise<Buffer> {
  if ((await stat(path)).size > MOST_BYTES)
    throw new Error(`A file may be at most ${inMegabytes(MOST_BYTES)} MB`);
  return readFile(path);
}

/** Gives a function that adds one file as a community photo. Several may run at once. */
export async function createImporter(
  storage: Storage,
  credit: string | null
): Promise<(path: string) => Promise<"added" | "known">> {
  const listed = new Map(
    (await listPhotos(storage.db)).map((photo) => [photo.id, photo])
  );
  const adding = new Map<string, Promise<void>>();

  async function add(id: string, path: string, file: Buffer): Promise<void> {
    const { name, ext } = parse(path);
    const convert =
      ext.toLowerCase() === ".svg" ? convertDrawing : convertPhoto;
    await addPhoto(
      storage,
      { id, label: labelOf(name), credit, starter: null },
      await convert(file)
    );
  }

  return async (path) => {
    const file = await readOriginal(path);
    const id = photoIdOf(file);
    const photo = listed.get(id);
    if (photo && credit && credit !== photo.credit)
      await setCredit(storage.db, id, credit);
    if (photo && hasFile(storage.mediaDir, communityKey(id))) return "known";

    const isCopy = adding.has(id);
    if (!isCopy) adding.set(id, add(id, path, file));
    await adding.get(id);
    return isCopy ? "known" : "added";
  };
}
