import { readSettings, storageSettings } from "../config";
import { openDatabase } from "../db/connection";
import { migrate } from "../migrate";
import type { Storage } from "../pictures/media-files";

/** Runs one command on the migrated database and the media folder. */
export async function withStorage(
  work: (storage: Storage) => Promise<void>
): Promise<void> {
  const settings = readSettings(storageSettings);
  const db = await openDatabase(settings.DATABASE_URL);
  try {
    await migrate(db);
    await work({ db, mediaDir: settings.MEDIA_DIR });
  } finally {
    await db.$client.end();
  }
}
