import { randomUUID } from "node:crypto";
import { gunzipSync } from "node:zlib";
import { recordSchemas } from "@picture-steps/core/records";
import { inTransaction } from "@picture-steps/server/db/connection";
import { pageLimits } from "@picture-steps/server/sync/pull";
import {
  lockOwners,
  readOwnerRecords,
  savePicture,
} from "@picture-steps/server/sync/store";
import { chunk, range } from "es-toolkit";
import { afterAll, expect, test } from "vitest";
import { startServer } from "./harness";
import {
  create,
  edit,
  everything,
  longHistory,
  pages,
  revs,
  statuses,
  sync,
} from "./sync-support";

const server = await startServer();
afterAll(server.close);

const writable = [
  "event",
  "instruction",
  "survey",
  "run",
  "answer",
  "mark",
] as const;

test.each(writable)("another phone receives the %s whole", async (type) => {
  const user = await server.addAccount();
  const change = create(type, user);
  expect(statuses(await sync(user, [change]))).toEqual(["applied"]);

  const record = recordSchemas[type].parse({
    ...change.record,
    createdBy: user.id,
  });
  expect(await sync(await server.signIn(user))).toMatchObject({
    more: false,
    restored: false,
    owners: [user.id],
  });
  expect(await everything(user)).toEqual([{ type, rev: change.rev, record }]);
  expect(await readOwnerRecords(server.db, user.id)).toEqual([
    { type, record },
  ]);
});

test("text in any script, with quotes and backslashes, comes back as it was typed", async () => {
  const user = await server.addAccount();
  const text = `'); "\\u0000" \\ $1\n\t牙を磨く مرحبا 🪥`;
  const change = create("instruction", user, {
    title: text,
    steps: [{ id: text, text, pictureId: null }],
  });
  await sync(user, [change]);
  expect((await everything(user))[0].record).toEqual(change.record);
});

test("a saved picture reaches a phone that was up to date", async () => {
  const user = await server.addAccount();
  const picture = {
    id: randomUUID(),
    ownerId: user.id,
    remoteKey: "u/a/b.jpg",
    width: 4,
    height: 3,
  };
  const { cursor } = await sync(user, [
    create("event", user, { pictureId: picture.id }),
  ]);
  await inTransaction(server.db, async (tx) =>
    savePicture(tx, await lockOwners(tx, [user.id]), picture)
  );
  expect((await sync(user, [], cursor)).changes).toMatchObject([
    { type: "picture", record: picture },
  ]);
});

test("a cursor brings only what changed after it, deletions included", async () => {
  const user = await server.addAccount();
  const event = create("event", user);
  const { cursor } = await sync(user, [event, create("mark", user)]);
  const removal = edit(event, { deleted: true });
  await sync(user, [removal]);

  const reply = await sync(user, [], cursor);
  expect(reply.changes).toMatchObject([
    { rev: removal.rev, record: { title: "Breakfast", deleted: true } },
  ]);
  expect(await sync(user, [], reply.cursor)).toMatchObject({
    changes: [],
    cursor: reply.cursor,
  });
});

test("a reply echoes only what was stored differently, unless it starts from nothing", async () => {
  const user = await server.addAccount();
  const { cursor } = await sync(user);
  const [elsewhere, asSent, completed] = [
    create("mark", user),
    create("run", user),
    create("event", user),
  ];
  await sync(await server.signIn(user), [elsewhere]);

  const reply = await sync(user, [asSent, completed], cursor);
  expect(revs(reply.changes)).toEqual(revs([elsewhere, completed]));
  expect(await sync(user, [asSent, completed], cursor)).toEqual(reply);
  expect((await sync(user, [], reply.cursor)).changes).toEqual([]);
  expect(revs((await sync(user, [asSent])).changes)).toEqual(
    revs([elsewhere, asSent, completed])
  );
});

test("pages are bounded in rows across owners, and hold each record once", async () => {
  const support = await server.addAccount({ role: "support" });
  const clients = [await server.addAccount(), await server.addAccount()];
  for (const client of clients) await server.link(support, client);
  const marks = range(pageLimits.rows + 1).map((index) =>
    create("mark", clients[index % 2])
  );
  for (const part of chunk(marks, 1000)) await sync(support, part);

  const replies = await pages(support);
  expect(replies.map(({ changes }) => changes.length)).toEqual([
    pageLimits.rows,
    1,
  ]);
  expect(revs(replies.flatMap(({ changes }) => changes))).toEqual(revs(marks));
});

test("pages are bounded in bytes, and a record edited between two is not missed", async () => {
  const user = await server.addAccount();
  const events = range(5).map(() => create("event", user, longHistory()));
  await sync(user, events);

  const first = await sync(user);
  expect(revs(first.changes)).toEqual(revs(events.slice(0, 2)));
  const edits = [events[0], events[2]].map((event) =>
    edit(event, { title: "Lunch" })
  );
  await sync(user, edits);
  const rest = await pages(user, first.cursor);
  expect(rest.map(({ changes }) => revs(changes))).toEqual([
    revs(events.slice(3)),
    revs(edits),
  ]);
});

test("a large reply is compressed for a phone that accepts it", async () => {
  const user = await server.addAccount();
  await sync(
    user,
    range(20).map(() => create("run", user))
  );
  const response = await server.app.inject({
    method: "POST",
    url: "/sync",
    headers: { ...user.headers, "accept-encoding": "br, gzip" },
    payload: { since: null, changes: [] },
  });
  expect(
    JSON.parse(gunzipSync(response.rawPayload).toString()).changes
  ).toHaveLength(20);
});

test("a phone that pulls while eight others write misses nothing", async () => {
  const support = await server.addAccount({ role: "support" });
  const clients = [await server.addAccount(), await server.addAccount()];
  for (const client of clients) await server.link(support, client);

  async function write(writer: number) {
    // Half of the writers name the owners in the opposite order.
    const [one, other] = writer % 2 ? clients : clients.toReversed();
    let event = create("event", one);
    let cursor = null;
    for (const round of range(15)) {
      ({ cursor } = await sync(
        support,
        [event, create("mark", other), create("instruction", one)],
        cursor
      ));
      event = edit(event, { title: `Round ${round}` });
    }
  }

  const held = new Map();
  let writing = true;
  async function follow() {
    let cursor = null;
    for (let last = false; !last;) {
      last = !writing;
      const reply = await sync(support, [], cursor);
      for (const change of reply.changes) held.set(change.record.id, change);
      cursor = reply.cursor;
    }
  }
  await Promise.all([
    follow(),
    Promise.all(range(8).map(write)).finally(() => (writing = false)),
  ]);

  expect(held.size).toBe(8 * (1 + 15 * 2));
  expect(revs([...held.values()])).toEqual(revs(await everything(support)));
});
