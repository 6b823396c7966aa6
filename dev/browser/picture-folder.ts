import { memoize } from "es-toolkit";
import { shrinkImage } from "@/services/device/shrink-image";
import type { PictureFolder } from "@/services/pictures";

const PRINTED_SIDE = 400;

/** Cache Storage lasts, needs no network, and stores a file whole or not at all. */
function openFolder(accountId: string): PictureFolder {
  const cacheName = `pictures-${accountId}`;
  const cache = (): Promise<Cache> => caches.open(cacheName);
  const keyOf = (name: string): string => `/${encodeURIComponent(name)}`;
  const addresses = new Map<string, string>();

  async function read(name: string): Promise<File> {
    const stored = await (await cache()).match(keyOf(name));
    if (!stored) throw new Error(`There is no picture named ${name}`);
    const blob = await stored.blob();
    return new File([blob], name, { type: blob.type });
  }

  async function write(name: string, content: BodyInit): Promise<void> {
    await (await cache()).put(keyOf(name), new Response(content));
    forgetAddress(name);
  }

  async function uri(name: string): Promise<string> {
    const known = addresses.get(name);
    if (known) return known;
    const file = await read(name);
    // Another image may have asked in the meantime.
    const address = addresses.get(name) ?? URL.createObjectURL(file);
    addresses.set(name, address);
    return address;
  }

  function forgetAddress(name: string): void {
    const address = addresses.get(name);
    if (address) URL.revokeObjectURL(address);
    addresses.delete(name);
  }

  return {
    uri,
    write,
    formPart: read,
    keep: async (name, from) => write(name, await (await fetch(from)).blob()),
    copy: async (from, to) => write(to, await read(from)),
    async names() {
      const keys = await (await cache()).keys();
      return keys.map(({ url }) =>
        decodeURIComponent(new URL(url).pathname.slice(1))
      );
    },
    async printable(name) {
      const { base64 } = await shrinkImage(await uri(name), {
        side: PRINTED_SIDE,
        extension: "png",
        base64: true,
      });
      return `data:image/png;base64,${base64}`;
    },
    async remove(name) {
      await (await cache()).delete(keyOf(name));
      forgetAddress(name);
    },
    async removeAll() {
      await caches.delete(cacheName);
      for (const name of addresses.keys()) forgetAddress(name);
    },
  };
}

export const pictureFolder = memoize(openFolder);
