import { randomUUID } from "node:crypto";
import type { SyncReply } from "@picture-steps/core/api/sync";
import { createAccount } from "@picture-steps/server/accounts/accounts";
import { conflictRef } from "@picture-steps/server/sync/conflicts";
import { expect } from "vitest";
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

/** A user with two phones, and two linked support persons with one each. */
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
  for (const carer of carers) await server.link(carer, user);
  const world = {
    server,
    user,
    carers,
    linked: new Set(carers),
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
