import { randomUUID } from "node:crypto";
import sharp from "sharp";
import type { Gallery, PhotoSource, PictureFolder } from "@/services/pictures";

export const imageSize = { width: 40, height: 30 };

export async function drawImage(background: string) {
  const image = sharp({ create: { ...imageSize, channels: 3, background } });
  return new Uint8Array(await image.jpeg().toBuffer());
}

/** The phone's files, gallery and camera, in memory. */
export function createFakePictures() {
  const files = new Map<string, Uint8Array<ArrayBuffer>>();
  let home = `file:///${randomUUID()}/`;

  function read(uri: string) {
    const bytes = files.get(uri.replace(home, ""));
    if (!bytes) throw new Error(`No such file: ${uri}`);
    return bytes;
  }

  function folder(accountId: string): PictureFolder {
    const path = (name: string) => `${accountId}/${name}`;
    const paths = () =>
      [...files.keys()].filter((key) => key.startsWith(accountId));
    return {
      names: async () => paths().map((key) => key.replace(path(""), "")),
      async keep(name, uri) {
        files.set(path(name), read(uri));
        files.delete(uri);
      },
      write: async (name, bytes) => void files.set(path(name), bytes),
      copy: async (from, to) => void files.set(path(to), read(path(from))),
      uri: async (name) => home + path(name),
      formPart: async (name) => new Blob([read(path(name))]),
      printable: async (name) =>
        `data:image/jpeg;base64,${Buffer.from(read(path(name))).toString("base64")}`,
      remove: async (name) => void files.delete(path(name)),
      removeAll: async () => paths().forEach((key) => files.delete(key)),
    };
  }

  /** Gives the address of a new photo. */
  async function shoot(colour = "red") {
    const uri = `camera/${randomUUID()}.jpg`;
    files.set(uri, await drawImage(colour));
    return uri;
  }

  const album = { isAllowed: true, names: [] as string[] };
  const gallery: Gallery = {
    isAllowed: async () => album.isAllowed,
    ask: async () => album.isAllowed,
    fileNames: async () => [...album.names],
    // Like a real gallery, it takes the same photo twice.
    async add(name, uri) {
      if (!album.isAllowed) throw new Error("The gallery is not allowed");
      read(uri);
      album.names.push(name);
    },
  };

  const photos: PhotoSource = {
    cameraAccess: async () => "allowed",
    takePhoto: async () => [await shoot()],
    pickPhotos: async () => [await shoot()],
    interruptedPick: async () => [],
    async prepare(uri) {
      read(uri);
      return { uri, ...imageSize, extension: "jpg" };
    },
  };

  return {
    files,
    album,
    folder,
    gallery,
    photos,
    read,
    shoot,
    /** What an update does on iOS. */
    moveAppFolder: () => void (home = `file:///${randomUUID()}/`),
  };
}
