import { and, eq, type SQL } from "drizzle-orm";
import { type Database, inTransaction, type Queries } from "../db/connection";
import { links } from "../db/schema/accounts";
import { touchAccounts } from "./touch";

function between(supportId: string, userId: string): SQL | undefined {
  return and(eq(links.supportId, supportId), eq(links.userId, userId));
}

/** Whether the caller is this owner, or a support person linked to them. */
export async function mayAccess(
  db: Queries,
  callerId: string,
  ownerId: string
): Promise<boolean> {
  return (
    callerId === ownerId ||
    (await db.$count(links, between(callerId, ownerId))) > 0
  );
}

export async function addLink(
  db: Database,
  supportId: string,
  userId: string
): Promise<void> {
  await inTransaction(db, async (tx) => {
    await tx.insert(links).values({ supportId, userId }).onConflictDoNothing();
    await touchAccounts(tx, [supportId, userId]);
  });
}

export async function removeLink(
  db: Database,
  supportId: string,
  userId: string
): Promise<void> {
  await inTransaction(db, async (tx) => {
    await tx.delete(links).where(between(supportId, userId));
    await touchAccounts(tx, [supportId, userId]);
  });
}
