import { cp, mkdir, mkdtemp, rm } from "node:fs/promises";
import { homedir, tmpdir } from "node:os";
import { join } from "node:path";
import { installStarterPhotos } from "@picture-steps/server/community/starter-photos";
import { openDatabase } from "@picture-steps/server/db/connection";
import { migrate } from "@picture-steps/server/migrate";
import { createTemporaryDatabase, ensureDatabase } from "./databases";

export type Storage = {
  databaseName: string;
  databaseUrl: string;
  mediaDir: string;
};

export async function ensureDevStorage(): Promise<Storage> {
  const databaseName = "picture_steps_dev";
  const databaseUrl = await ensureDatabase(databaseName);
  // The database outlives a checkout, so its pictures must too.
  const mediaDir = join(homedir(), `.${databaseName}`);
  await mkdir(mediaDir, { recursive: true });
  return { databaseName, databaseUrl, mediaDir };
}

/** An empty database and media folder, or a copy of `original`, which no server may be using. */
export async function createTemporaryStorage(
  original?: Storage
): Promise<Storage & { remove: () => Promise<void> }> {
  const database = await createTemporaryDatabase(original?.databaseName);
  const mediaDir = await mkdtemp(join(tmpdir(), "picture-steps-"));
  if (original) await cp(original.mediaDir, mediaDir, { recursive: true });
  return {
    databaseName: database.name,
    databaseUrl: database.url,
    mediaDir,
    async remove() {
      await database.drop();
      await rm(mediaDir, { recursive: true, force: true });
    },
  };
}

/** Does what the production server does as it starts. */
export async function prepareStorage(
  { databaseUrl, mediaDir }: Storage,
  { starterPhotos = true } = {}
): Promise<void> {
  const db = await openDatabase(databaseUrl);
  try {
    await migrate(db);
    if (starterPhotos) await installStarterPhotos({ db, mediaDir });
  } finally {
    await db.$client.end();
  }
}
