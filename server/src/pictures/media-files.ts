import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, open, readFile, rename, rm, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import type { Context } from "../context";

export type Storage = Pick<Context, "db" | "mediaDir">;

export function ownedKey(ownerId: string, id: string): string {
  return `u/${ownerId}/${id}.jpg`;
}

export function communityKey(id: string): string {
  return `c/${id}.jpg`;
}

export function hasFile(mediaDir: string, key: string): boolean {
  return existsSync(join(mediaDir, key));
}

export function loadFile(mediaDir: string, key: string): Promise<Buffer> {
  return readFile(join(mediaDir, key));
}

async function flushFolder(path: string): Promise<void> {
  const folder = await open(path, "r");
  await folder.sync().finally(() => folder.close());
}

/** Readers see the whole file or none, and once this returns it outlasts a power cut. */
export async function saveFile(
  mediaDir: string,
  key: string,
  bytes: Buffer
): Promise<void> {
  const path = join(mediaDir, key);
  const draft = `${path}.${randomUUID()}.part`;
  await mkdir(dirname(path), { recursive: true });
  try {
    await writeFile(draft, bytes, { flush: true });
    await rename(draft, path);
  } catch (error) {
    await rm(draft, { force: true });
    throw error;
  }
  // Windows cannot flush a folder.
  if (process.platform === "win32") return;
  // A name lasts only once its folder is flushed, and every folder on the way may be new.
  for (let name = key; name !== "."; name = dirname(name))
    await flushFolder(join(mediaDir, dirname(name)));
}

/** Call it after the account's deletion has committed, when no upload can follow. */
export async function removeOwnerFiles(
  mediaDir: string,
  ownerId: string
): Promise<void> {
  await rm(join(mediaDir, "u", ownerId), { recursive: true, force: true });
}
