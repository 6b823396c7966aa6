import { randomUUID } from "node:crypto";
import { inTransaction } from "@picture-steps/server/db/connection";
import { lockOwners } from "@picture-steps/server/sync/store";
import { range } from "es-toolkit";
import { expect, test } from "vitest";
import { colourAt } from "../server/picture-fixtures";
import {
  at,
  create,
  edit,
  everything,
  openConflicts,
  revs,
  statuses,
  sync,
} from "../server/sync-support";
import { phoneAt, startSite } from "./site";

async function startPair() {
  const site = await startSite();
  const servers = await Promise.all([site.launch(), site.launch()]);
  return {
    ...site,
    userAt: servers.map((server) => phoneAt(server, site.user)),
    supportAt: servers.map((server) => phoneAt(server, site.support)),
  };
}

test("rival edits and their repeats, sent to both servers at once, are judged once", async () => {
  const { user, userAt, supportAt } = await startPair();
  const held = new Map();
  const winners = [];
  let cursor = null;

  for (const round of range(50)) {
    const event = create("event", user);
    await sync(userAt[round % 2], [event], cursor);
    const [earlier, later] = [1, 2].map((minute) =>
      edit(event, { updatedAt: at(minute) })
    );
    const replies = await Promise.all([
      ...userAt.map((phone) => sync(phone, [earlier], cursor)),
      ...supportAt.map((phone) => sync(phone, [later], cursor)),
    ]);
    const [first, ...others] = replies.flatMap(statuses);
    expect(others).toEqual([first, "applied", "applied"]);
    winners.push(later);

    // One phone takes its cursor from server to server.
    const reply = replies[round % 2];
    for (const change of reply.changes) held.set(change.record.id, change);
    cursor = reply.cursor;
  }
  for (const change of (await sync(userAt[0], [], cursor)).changes)
    held.set(change.record.id, change);

  const conflicts = await openConflicts(userAt[1]);
  expect(conflicts.map(({ record }) => record.lostBy)).toEqual(
    Array(50).fill(user.id)
  );
  expect(revs([...held.values()])).toEqual(revs([...winners, ...conflicts]));
});

test("a picture uploaded to both servers at once is stored once and served by both", async () => {
  const { userAt, supportAt } = await startPair();
  const id = randomUUID();
  const replies = await Promise.all([
    userAt[0].upload(id, "red"),
    userAt[1].upload(id, "blue"),
  ]);
  expect(replies).toEqual(
    Array(2).fill({ statusCode: 200, body: replies[0].body })
  );

  const { remoteKey } = JSON.parse(replies[0].body);
  const [one, other] = await Promise.all(
    supportAt.map((phone) => phone.download(remoteKey))
  );
  expect(one).toEqual(other);
  expect(await colourAt(one)).toMatch(/red|blue/);
  expect(await everything(supportAt[1])).toMatchObject([
    { type: "picture", record: { id } },
  ]);
});

test("a link or sign-in that ends is refused by both servers at once", async () => {
  const { user, support, unlink, userAt, supportAt } = await startPair();
  for (const phone of [...userAt, ...supportAt])
    expect((await sync(phone)).owners).toContain(user.id);

  await unlink(support, user);
  await user.request("POST", "/auth/logout");
  for (const phone of supportAt)
    expect((await sync(phone)).owners).toEqual([support.id]);
  for (const phone of userAt) {
    expect(
      (await phone.request("POST", "/sync", { since: null, changes: [] }))
        .statusCode
    ).toBe(401);
  }
});

test("a writer that falls silent loses its lock to the other server", async () => {
  const { db, user, launch } = await startSite();
  const phone = phoneAt(await launch(), user);
  const event = create("event", user);
  const silent = inTransaction(db, async (tx) => {
    await lockOwners(tx, [user.id]);
    await sync(phone, [event]);
  });
  await expect(silent).rejects.toThrow();
  expect(revs(await everything(phone))).toEqual([event.rev]);
});
