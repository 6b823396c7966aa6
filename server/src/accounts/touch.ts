import { inArray, sql } from "drizzle-orm";
import type { Queries } from "../db/connection";
import { accounts } from "../db/schema/accounts";

/** A new `updatedAt`, which differs from the last even within one millisecond. */
export const nextUpdatedAt = sql<Date>`greatest(now(), ${accounts.updatedAt} + interval '1 millisecond')`;

/** Makes these accounts' phones fetch `GET /account` again. */
export async function touchAccounts(db: Queries, ids: string[]): Promise<void> {
  await db
    .update(accounts)
    .set({ updatedAt: nextUpdatedAt })
    .where(inArray(accounts.id, ids));
}
