import { HOUR } from "@picture-steps/core/days";
import { lt, sql } from "drizzle-orm";
import type { App } from "../context";
import type { Database } from "../db/connection";
import { attempts, codes, phones } from "../db/schema/accounts";

/** Frees the space of rows that no longer have any effect. */
export async function sweep(db: Database): Promise<void> {
  await db.delete(attempts).where(lt(attempts.expiresAt, sql`now()`));
  await db.delete(codes).where(lt(codes.expiresAt, sql`now()`));
  await db
    .delete(phones)
    .where(lt(phones.lastSeenAt, sql`now() - interval '366 days'`));
}

export function sweepHourly(app: App, db: Database): void {
  const timer = setInterval(() => {
    sweep(db).catch((err: Error) => app.log.error({ err }, "sweep failed"));
  }, HOUR).unref();
  app.addHook("onClose", async () => clearInterval(timer));
}
