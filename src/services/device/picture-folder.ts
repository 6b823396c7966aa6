import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import type { PictureFolder } from "../pictures";
import { shrinkImage } from "./shrink-image";

const PRINTED_SIDE = 480;

function discard(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export function pictureFolder(accountId: string): PictureFolder {
  const folder = new Directory(Paths.document, "pictures", accountId);
  const fileOf = (name: string): File => new File(folder, name);

  async function keep(name: string, uri: string): Promise<void> {
    folder.create({ intermediates: true, idempotent: true });
    await new File(uri).move(fileOf(name), { overwrite: true });
  }

  /** Fills a file in the cache and then moves it in, which cannot stop halfway. */
  async function create(
    name: string,
    fill: (draft: File) => void | Promise<void>
  ): Promise<void> {
    const draft = new File(Paths.cache, randomUUID());
    try {
      await fill(draft);
      await keep(name, draft.uri);
    } finally {
      discard(draft);
    }
  }

  return {
    names: async () =>
      folder.exists ? folder.list().map(({ name }) => name) : [],
    keep,
    write: (name, bytes) =>
      create(name, (draft) => {
        draft.write(bytes);
        // Android does not check that every byte went in.
        if (draft.size !== bytes.length) {
          throw new Error("No space left on device");
        }
      }),
    copy: (from, to) => create(to, (draft) => fileOf(from).copy(draft)),
    uri: async (name) => fileOf(name).uri,
    formPart: async (name) => fileOf(name),
    async printable(name) {
      const isJpeg = name.endsWith(".jpg");
      const { uri, base64 } = await shrinkImage(fileOf(name).uri, {
        side: PRINTED_SIDE,
        extension: isJpeg ? "jpg" : "png",
        base64: true,
      });
      discard(new File(uri));
      return `data:image/${isJpeg ? "jpeg" : "png"};base64,${base64}`;
    },
    remove: async (name) => discard(fileOf(name)),
    removeAll: async () => discard(folder),
  };
}
