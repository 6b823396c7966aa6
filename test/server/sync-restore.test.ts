import { writeCursor } from "@picture-steps/server/sync/cursor";
import { markRestored } from "@picture-steps/server/sync/restore";
import { afterAll, beforeEach, expect, test } from "vitest";
import { startServer, type TestAccount } from "./harness";
import {
  at,
  type Change,
  create,
  edit,
  everything,
  openConflicts,
  revs,
  statuses,
  sync,
} from "./sync-support";

const server = await startServer();
afterAll(server.close);

let user: TestAccount;
let event: Change;
let cursor: string;
beforeEach(async () => {
  await server.db.$client.query("delete from last_restore");
  user = await server.addAccount();
  event = create("event", user);
  ({ cursor } = await sync(user, [event]));
});

const sentBack = (change: Change) => ({
  ...change,
  baseRev: null,
  sentBack: true,
});

test("each restore makes cursors stale: the reply starts over and judges nothing", async () => {
  await markRestored(server.db);
  const reply = await sync(user, [create("mark", user)], cursor);
  expect(reply).toMatchObject({
    restored: true,
    results: [],
    changes: [{ rev: event.rev }],
  });
  expect(await sync(user, [], reply.cursor)).toMatchObject({
    restored: false,
    changes: [],
  });
  expect((await sync(user)).restored).toBe(false);

  await markRestored(server.db);
  expect((await sync(user, [], reply.cursor)).restored).toBe(true);
});

test.each(["7", "not a cursor", "\0", "bnVsbA", "W10"])(
  "the malformed cursor %j starts over",
  async (since) => {
    expect(await sync(user, [], since)).toMatchObject({
      restored: true,
      changes: [{ rev: event.rev }],
    });
  }
);

test.each([2, -1, 0.5, 1e300])(
  "a cursor at %d, which the counter never reached, starts over",
  async (seq) => {
    const since = writeCursor(null, { [user.id]: seq });
    expect(await sync(user, [], since)).toMatchObject({
      restored: true,
      changes: [{ rev: event.rev }],
    });
  }
);

test("sending back a version that the backup had already replaced does nothing", async () => {
  const next = edit(event, { updatedAt: at(-5) });
  await sync(user, [next]);
  await markRestored(server.db);
  expect(statuses(await sync(user, [sentBack(event)]))).toEqual(["applied"]);
  expect(revs(await everything(user))).toEqual([next.rev]);
});

test("a version sent back replaces the backup's without a conflict", async () => {
  await markRestored(server.db);
  const newer = sentBack(edit(event, { updatedAt: at(5) }));
  expect(statuses(await sync(user, [newer]))).toEqual(["applied"]);
  expect(revs(await everything(user))).toEqual([newer.rev]);
});

test("the backup's version is kept when the phone does not vouch for replacing it", async () => {
  await markRestored(server.db);
  await sync(user, [{ ...edit(event, { updatedAt: at(5) }), baseRev: null }]);
  expect(await openConflicts(user)).toMatchObject([
    { record: { lost: event.record } },
  ]);
});

test("an edit made since the restore is kept when a version sent back beats it", async () => {
  await markRestored(server.db);
  const since = edit(event, { updatedAt: at(1) });
  await sync(user, [since]);
  await sync(user, [sentBack(edit(event, { updatedAt: at(5) }))]);
  expect(await openConflicts(user)).toMatchObject([
    { record: { lost: since.record } },
  ]);
});

test("a version sent back is kept when it loses", async () => {
  await markRestored(server.db);
  const slowClock = sentBack(edit(event, { updatedAt: at(-5) }));
  expect(statuses(await sync(user, [slowClock]))).toEqual(["conflict"]);
  expect(await openConflicts(user)).toMatchObject([
    { record: { lost: slowClock.record } },
  ]);
});
