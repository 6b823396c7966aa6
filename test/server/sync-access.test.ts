import { inTransaction } from "@picture-steps/server/db/connection";
import { lockOwners, readOwnerRecords } from "@picture-steps/server/sync/store";
import { afterAll, beforeEach, expect, test, vi } from "vitest";
import { startServer, type TestAccount } from "./harness";
import {
  at,
  create,
  edit,
  everything,
  openConflicts,
  revs,
  statuses,
  stored,
  sync,
} from "./sync-support";

const server = await startServer();
afterAll(server.close);

let user: TestAccount;
let support: TestAccount;
beforeEach(async () => {
  user = await server.addAccount();
  support = await server.addAccount({ role: "support" });
  await server.link(support, user);
});

function removeAccount({ id }: TestAccount) {
  return server.db.$client.query("delete from accounts where id = $1", [id]);
}

test.each([
  ["event", "applied", "applied"],
  ["instruction", "applied", "applied"],
  ["survey", "applied", "applied"],
  ["mark", "applied", "applied"],
  ["run", "applied", "rejected"],
  ["answer", "applied", "rejected"],
  ["picture", "rejected", "rejected"],
] as const)(
  "%s: %s from the owner, %s from a support person, rejected from others",
  async (type, byOwner, bySupport) => {
    const send = async (sender: TestAccount) =>
      statuses(await sync(sender, [create(type, user)]))[0];
    expect(await send(user)).toBe(byOwner);
    expect(await send(support)).toBe(bySupport);

    await server.unlink(support, user);
    const before = await everything(user);
    for (const other of [support, await server.addAccount()]) {
      expect(await send(other)).toBe("rejected");
      expect(await everything(other)).toEqual([]);
    }
    expect(await everything(user)).toEqual(before);
  }
);

test("a link gives a client nothing of the support person's", async () => {
  const { cursor } = await sync(support, [create("event", support)]);
  expect(await sync(user, [create("event", support)], cursor)).toMatchObject({
    results: [{ status: "rejected" }],
    changes: [],
    owners: [user.id],
  });
});

test("an ended link stops access at once, and a renewed one brings the whole history", async () => {
  const event = create("event", user);
  const linked = await sync(support, [event]);
  expect(linked.owners).toEqual([support.id, user.id]);

  await server.unlink(support, user);
  const run = create("run", user);
  await sync(user, [run]);
  const ended = await sync(
    support,
    [edit(event, { title: "Lunch" })],
    linked.cursor
  );
  expect(ended).toMatchObject({
    owners: [support.id],
    changes: [],
    results: [{ status: "rejected" }],
  });

  await server.link(support, user);
  for (const { cursor } of [linked, ended]) {
    expect(revs((await sync(support, [], cursor)).changes)).toEqual(
      revs([event, run])
    );
  }
});

test("a link that ends while a request waits its turn gives that request nothing", async () => {
  await sync(user, [create("event", user)]);
  const { waiting } = await inTransaction(server.db, async (tx) => {
    await lockOwners(tx, [user.id]);
    const waiting = sync(support, [create("event", user)]);
    await vi.waitUntil(
      async () =>
        (
          await server.db.$client.query(
            "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'"
          )
        ).rowCount,
      30_000
    );
    await tx.$client.query("delete from links where user_id = $1", [user.id]);
    return { waiting };
  });
  expect(await waiting).toMatchObject({
    owners: [support.id],
    changes: [],
    results: [{ status: "rejected" }],
  });
});

test("without access, only its sender learns what became of a change, and no record", async () => {
  const event = create("event", user);
  await sync(support, [event]);
  await server.unlink(support, user);
  await sync(user, [edit(event, { title: "Private" })]);

  expect(await sync(support, [event])).toMatchObject({
    changes: [],
    results: [{ status: "applied" }],
  });
  const { changes, results } = await sync(await server.addAccount(), [
    event,
    create("event", { id: event.rev }),
  ]);
  expect(changes).toEqual([]);
  expect(results[0]).toEqual({
    ...results[1],
    rev: event.rev,
    status: "rejected",
  });
});

test("the same id and rev under another owner or type is another record", async () => {
  const event = create("event", user);
  await sync(user, [event]);
  const before = await stored(user, event);

  const stranger = await server.addAccount();
  const copy = {
    ...event,
    record: { ...event.record, ownerId: stranger.id, title: "Mine" },
  };
  expect((await sync(stranger, [copy])).changes).toMatchObject([
    { record: copy.record },
  ]);
  const mark = {
    ...create("mark", user, { id: event.record.id }),
    rev: event.rev,
  };
  await sync(support, [
    mark,
    edit(event, { ownerId: support.id, title: "Moved" }),
  ]);

  expect(await stored(user, event)).toEqual(before);
  expect((await stored(user, mark)).record).toEqual(mark.record);
});

test("the server sets who created a record, and that outlives their account", async () => {
  const event = create("event", user, { createdBy: user.id });
  await sync(support, [event]);
  await sync(user, [edit(event, { updatedAt: at(9) })]);
  await sync(support, [edit(event, { updatedAt: at(1) })]);
  await removeAccount(support);

  expect((await stored(user, event)).record).toMatchObject({
    createdBy: support.id,
  });
  expect(await openConflicts(user)).toMatchObject([
    { record: { lostBy: support.id } },
  ]);
});

test("records go with their owner's account", async () => {
  const event = create("event", user);
  const { cursor } = await sync(support, [
    event,
    edit(event, {}),
    edit(event, {}),
  ]);
  await removeAccount(user);

  expect(await readOwnerRecords(server.db, user.id)).toEqual([]);
  expect(await sync(support, [event], cursor)).toMatchObject({
    owners: [support.id],
    results: [{ status: "rejected" }],
  });
});

test.each([
  ["delete from phones where account_id = $1", "not_signed_in"],
  [
    "update phones set account_id = null where account_id = $1",
    "phone_signed_out",
  ],
  ["update accounts set disabled = true where id = $1", "account_disabled"],
])("after %s, a valid token gets %s", async (statement, code) => {
  await server.db.$client.query(statement, [user.id]);
  const response = await user.request("POST", "/sync", {
    since: null,
    changes: [create("event", user)],
  });
  expect(response.json().code).toBe(code);
  expect(await everything(support)).toEqual([]);
});
