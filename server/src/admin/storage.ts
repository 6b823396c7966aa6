import { readSettings, storageSettings } from "../config";
import type { Context } from "../context";
import { openDatabase } from "../db/connection";
import { migrate } from "../migrate";

/** Runs one command on the migrated database and the media folder. */
export async function withStorage(
  work: (storage: Pick<Context, "db" | "mediaDir">) => Promise<void>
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
