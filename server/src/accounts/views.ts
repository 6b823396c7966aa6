import type {
  Account,
  Client,
  SignedInPhone,
} from "@picture-steps/core/api/accounts";
import { desc, eq, inArray, or, type SQL, sql } from "drizzle-orm";
import { groupBy, pick } from "es-toolkit";
import type { Queries } from "../db/connection";
import { accounts, links, phones } from "../db/schema/accounts";
import { counters } from "../db/schema/sync";
import { noSuchAccount } from "./accounts";

async function accountsWhere(db: Queries, which: SQL): Promise<Account[]> {
  // Read before the links, so that `updatedAt` is never newer than what it stands for.
  const rows = await db
    .select()
    .from(accounts)
    .where(which)
    .orderBy(accounts.displayName, accounts.id);
  const ids = rows.map((row) => row.id);
  const theirLinks = await db
    .select({
      userId: links.userId,
      supporter: pick(accounts, ["id", "displayName", "phoneNumber"]),
    })
    .from(links)
    .innerJoin(accounts, eq(accounts.id, links.supportId))
    .where(or(inArray(links.userId, ids), inArray(links.supportId, ids)))
    .orderBy(links.createdAt);
  const bySupporter = groupBy(theirLinks, (link) => link.supporter.id);
  const byUser = groupBy(theirLinks, (link) => link.userId);

  return rows.map((row) => ({
    ...pick(row, [
      "id",
      "role",
      "displayName",
      "email",
      "futureDaysLimit",
      "phoneNumber",
      "simpleView",
      "tz",
    ]),
    hasPassword: row.passwordHash !== null,
    linkedUserIds: bySupporter[row.id]?.map((link) => link.userId) ?? [],
    supporters: byUser[row.id]?.map((link) => link.supporter) ?? [],
    updatedAt: row.updatedAt.toISOString(),
  }));
}

async function clientsWhere(db: Queries, which: SQL): Promise<Client[]> {
  const clients = await accountsWhere(db, which);
  const latest = await db
    .selectDistinctOn([phones.accountId], {
      accountId: phones.accountId,
      lastSeenAt: phones.lastSeenAt,
      remindersAllowed: phones.remindersAllowed,
      remindersRunOutAt: phones.remindersRunOutAt,
      upToDate: sql<boolean>`${phones.pulledSeq} >= coalesce(${counters.seq}, 0)`,
    })
    .from(phones)
    .leftJoin(counters, eq(counters.ownerId, phones.accountId))
    .where(
      inArray(
        phones.accountId,
        clients.map((client) => client.id)
      )
    )
    .orderBy(phones.accountId, desc(phones.lastSeenAt));

  const phoneOf = new Map(
    latest.map(({ accountId, ...phone }) => [
      accountId,
      {
        ...phone,
        lastSeenAt: phone.lastSeenAt.toISOString(),
        remindersRunOutAt: phone.remindersRunOutAt?.toISOString() ?? null,
      },
    ])
  );
  return clients.map((client) => ({
    ...client,
    phone: phoneOf.get(client.id) ?? null,
  }));
}

export async function viewAccount(db: Queries, id: string): Promise<Account> {
  const [account] = await accountsWhere(db, eq(accounts.id, id));
  if (!account) throw noSuchAccount();
  return account;
}

export async function viewClient(db: Queries, id: string): Promise<Client> {
  const [client] = await clientsWhere(db, eq(accounts.id, id));
  return client;
}

export function viewClients(db: Queries, supportId: string): Promise<Client[]> {
  const clientIds = db
    .select({ id: links.userId })
    .from(links)
    .where(eq(links.supportId, supportId));
  return clientsWhere(db, inArray(accounts.id, clientIds));
}

export async function viewPhones(
  db: Queries,
  accountId: string,
  currentId: string
): Promise<SignedInPhone[]> {
  const rows = await db
    .select()
    .from(phones)
    .where(eq(phones.accountId, accountId))
    .orderBy(desc(phones.lastSeenAt));
  return rows.map(({ id, name, lastSeenAt }) => ({
    id,
    name,
    lastSeenAt: lastSeenAt.toISOString(),
    current: id === currentId,
  }));
}
