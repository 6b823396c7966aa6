import {
  and,
  eq,
  inArray,
  isNull,
  notExists,
  or,
  type SQL,
  sql,
} from "drizzle-orm";
import { voidCodes } from "../auth/codes";
import {
  type Database,
  inTransaction,
  type Queries,
  type Transaction,
} from "../db/connection";
import { accounts, links } from "../db/schema/accounts";
import { ApiError } from "../errors";
import { getAccount } from "./accounts";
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

/** A transaction in which nobody else changes a link. Such work is rare and short, so one lock serves. */
export function withLinksLocked<T>(
  db: Database,
  work: (tx: Transaction) => Promise<T>
): Promise<T> {
  return inTransaction(db, async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('links'))`);
    return work(tx);
  });
}

export async function insertLink(
  tx: Transaction,
  supportId: string,
  userId: string
): Promise<void> {
  const support = await getAccount(tx, supportId);
  const user = await getAccount(tx, userId);
  if (support.role !== "support" || user.role !== "user") {
    throw new ApiError(
      "forbidden",
      "A link goes from a support person to a user"
    );
  }
  await tx.insert(links).values({ supportId, userId }).onConflictDoNothing();
  await touchAccounts(tx, [supportId, userId]);
}

export function addLink(
  db: Database,
  supportId: string,
  userId: string
): Promise<void> {
  return withLinksLocked(db, (tx) => insertLink(tx, supportId, userId));
}

/** Follows the loss of a link for these accounts. Refuses it if a client would be out of anyone's reach. */
export async function afterLinksEnded(
  tx: Transaction,
  accountIds: string[]
): Promise<void> {
  const orphans = await tx.$count(
    accounts,
    and(
      inArray(accounts.id, accountIds),
      isNull(accounts.email),
      notExists(tx.select().from(links).where(eq(links.userId, accounts.id)))
    )
  );
  if (orphans > 0) {
    throw new ApiError(
      "last_link",
      "A client without a sign-in needs a support person. Link another one, or delete the client, first"
    );
  }
  // A code made while linked must not be a way back in.
  await voidCodes(tx, accountIds);
  await touchAccounts(tx, accountIds);
}

/** Ends the link between two accounts, named in either order. Answers whether there was one. */
export function removeLink(
  db: Database,
  oneId: string,
  otherId: string
): Promise<boolean> {
  return withLinksLocked(db, async (tx) => {
    const { rowCount } = await tx
      .delete(links)
      .where(or(between(oneId, otherId), between(otherId, oneId)));
    if (rowCount) await afterLinksEnded(tx, [oneId, otherId]);
    return Boolean(rowCount);
  });
}

/** A support person's clients, or a user's support persons. */
export async function linkedIds(db: Queries, id: string): Promise<string[]> {
  const rows = await db
    .select()
    .from(links)
    .where(or(eq(links.supportId, id), eq(links.userId, id)));
  return rows.map((link) =>
    link.userId === id ? link.supportId : link.userId
  );
}
