import type {
  Account,
  AccountChange,
  Client,
} from "@picture-steps/core/api/accounts";
import { and, eq, isNotNull, sql } from "drizzle-orm";
import { isAmong, upsertRows } from "./bulk";
import type { Db } from "./database";
import { countUnsent } from "./outbox";
import { picturesToUpload } from "./pictures";
import { recordTables } from "./records";
import { accounts, drafts, endedLinks, outbox, pictures } from "./schema";

export type EndedLink = typeof endedLinks.$inferSelect;

export type People = { account: Account; clients: Client[] };

const ownedTables = [...Object.values(recordTables), outbox, pictures, drafts];

/** Null until the account has been fetched once. */
export async function readPeople(
  db: Db,
  accountId: string
): Promise<People | null> {
  const rows = await db.select().from(accounts);
  const all = rows.map((row) => ({ ...row.account, ...row.unsentChange }));
  const account = all.find(({ id }) => id === accountId);
  const clients = all
    .filter((other): other is Client => other !== account)
    .sort((a, b) => a.displayName.localeCompare(b.displayName));
  return account ? { account, clients } : null;
}

export async function storeAccounts(
  db: Db,
  fetched: (Account | Client)[]
): Promise<void> {
  await upsertRows(
    db,
    accounts,
    fetched.map((account) => ({ id: account.id, account }))
  );
  await db
    .delete(endedLinks)
    .where(sql`${endedLinks.id} in (select id from accounts)`);
}

/** Also notes the support persons whose link has ended. */
export async function storeOwnAccount(db: Db, account: Account): Promise<void> {
  const before = (await readPeople(db, account.id))?.account.supporters ?? [];
  await storeAccounts(db, [account]);
  const ids = account.supporters.map(({ id }) => id);
  await db.delete(endedLinks).where(isAmong(endedLinks.id, ids));
  await upsertRows(
    db,
    endedLinks,
    before
      .filter(({ id }) => !ids.includes(id))
      .map((supporter) => ({ ...supporter, unsentEdits: 0 }))
  );
}

export async function queueAccountChange(
  db: Db,
  id: string,
  change: AccountChange
): Promise<void> {
  const [row] = await db.select().from(accounts).where(eq(accounts.id, id));
  await db
    .update(accounts)
    .set({ unsentChange: { ...row.unsentChange, ...change } })
    .where(eq(accounts.id, id));
}

export async function unsentAccountChanges(
  db: Db
): Promise<{ id: string; change: AccountChange }[]> {
  const rows = await db
    .select()
    .from(accounts)
    .where(isNotNull(accounts.unsentChange));
  return rows.map(({ id, unsentChange }) => ({
    id,
    change: unsentChange ?? {},
  }));
}

/** The edits, pictures and account changes that the server has yet to get. */
export async function countAllUnsent(db: Db): Promise<number> {
  return (
    (await countUnsent(db)) +
    (await picturesToUpload(db)).length +
    (await unsentAccountChanges(db)).length
  );
}

/** Leaves alone a change that was made while this one was on its way. */
export async function settleAccountChange(
  db: Db,
  id: string,
  change: AccountChange
): Promise<void> {
  await db
    .update(accounts)
    .set({ unsentChange: null })
    .where(and(eq(accounts.id, id), eq(accounts.unsentChange, change)));
}

/** Everyone of whom the phone holds anything. */
export async function heldOwners(db: Db): Promise<string[]> {
  const owners = ownedTables.map(
    (table) =>
      sql`select distinct owner_id from ${table} where owner_id is not null`
  );
  const rows = await db.values<[string]>(
    sql.join([sql`select id from ${accounts}`, ...owners], sql` union `)
  );
  return rows.map(([id]) => id);
}

/** Removes all that the phone holds of a former client, and notes that it did. */
export async function removeOwner(db: Db, id: string): Promise<void> {
  const unsentEdits = await countUnsent(db, id);
  for (const table of ownedTables) {
    await db.delete(table).where(eq(table.ownerId, id));
  }
  const removed = await db
    .delete(accounts)
    .where(eq(accounts.id, id))
    .returning();
  await upsertRows(
    db,
    endedLinks,
    removed.map(({ account }) => ({
      id,
      displayName: account.displayName,
      unsentEdits,
    }))
  );
}

export function listEndedLinks(db: Db): Promise<EndedLink[]> {
  return db.select().from(endedLinks);
}

export async function forgetEndedLink(db: Db, id: string): Promise<void> {
  await db.delete(endedLinks).where(eq(endedLinks.id, id));
}
