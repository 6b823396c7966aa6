import { randomUUID } from "node:crypto";
import type { SyncReply } from "@picture-steps/core/api/sync";
import { createAccount } from "@picture-steps/server/accounts/accounts";
import { conflictRef } from "@picture-steps/server/sync/conflicts";
import { recordSql } from "@picture-steps/server/sync/record-sql";
import { ne } from "drizzle-orm";
import { expect } from "vitest";
import * as schema from "@/db/schema";
import type { TestServer } from "../../server/harness";
import { strict, type Trip } from "../support/network";
import { createPhone } from "../support/phone";
import { createWire } from "./wire";

/** A saved edit as its author knows it, kept apart from the app's own books. */
export type Edit = {
  author: Member;
  type: string;
  rev: string;
  record: { id: string; ownerId: string };
  /** The version that the author had before their eyes. */
  seenRev?: string;
  /** The author was shown that it lost or was refused, and gave an answer. */
  isSettled?: boolean;
  /** The phone heard that it had no access to this calendar any more. */
  outlivedLink?: boolean;
};

export const conflictIdOf = (edit: Edit) =>
  conflictRef(edit, edit.rev).record.id;

export type Member = Awaited<ReturnType<typeof join>>;
export type World = Awaited<ReturnType<typeof createWorld>>;

async function join(world: World, account: { id: string }) {
  const phone = createPhone(world.server);
  await phone.restart();
  await phone.signIn(account);

  async function toServer(trip: Trip) {
    const response = await strict(trip);
    const body = await response.json();
    if (trip.path === "/sync") {
      expect(response.status).toBe(200);
      const { changes, results }: SyncReply = body;
      const allowed = world.ownersFor(account);
      expect(
        changes.filter(({ record }) => !allowed.includes(record.ownerId)),
        "leaked"
      ).toEqual([]);
      for (const { rev, status } of results)
        if (status !== "rejected") world.accepted.add(rev);
    }
    // A real body takes an unknown number of turns to read.
    return { ok: response.ok, status: response.status, json: async () => body };
  }

  const wire = createWire(toServer);
  const member = { account, phone, wire, toServer, editor: null };
  phone.network = async (trip) => {
    const reply = await wire.network(trip);
    const { owners } = await reply.json();
    for (const edit of world.edits)
      if (
        owners &&
        edit.author === member &&
        !owners.includes(edit.record.ownerId)
      )
        edit.outlivedLink = true;
    return reply;
  };
  return member;
}

/** A user with two phones, and two support persons with one each. */
export async function createWorld(server: TestServer) {
  const [user, ...carers] = await Promise.all(
    ["user", "support", "support"].map((role) =>
      createAccount(server.db, {
        role,
        displayName: role,
        email: `${randomUUID()}@example.org`,
      })
    )
  );
  const world = {
    server,
    user,
    carers,
    linked: new Set(),
    members: [] as Member[],
    edits: [] as Edit[],
    /** The revs that the server has taken, as winner or loser. */
    accepted: new Set<string>(),
    ownersFor: (account) =>
      world.linked.has(account) ? [account.id, user.id] : [account.id],
  };
  for (const account of [user, user, ...carers])
    world.members.push(await join(world, account));
  return world;
}

async function wipe({ account, phone, wire }: Member) {
  phone.device.kill();
  wire.loseAll();
  await phone.restart();
  phone.setClockOff(0);
  phone.trips = [];
  await phone.planner.database.write(async (db) => {
    const { accounts, ...others } = schema;
    await db.delete(accounts).where(ne(accounts.id, account.id));
    for (const table of Object.values(others)) await db.delete(table);
  });
  await phone.restart();
}

/** Makes everyone newly signed in and linked, at a fraction of the cost of doing that. */
export async function startOver(world: World) {
  const { server, user, carers, linked } = world;
  for (const member of world.members) {
    member.editor = null;
    await wipe(member);
  }
  const tables = [
    "past_revs",
    ...Object.values(recordSql).map(({ table }) => table),
  ];
  await server.db.$client.query(
    tables.map((table) => `delete from ${table}`).join(";")
  );
  for (const carer of carers)
    if (!linked.has(carer)) await server.link(carer, user);
  Object.assign(world, {
    linked: new Set(carers),
    edits: [],
    accepted: new Set(),
  });
}
