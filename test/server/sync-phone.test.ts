import { afterAll, afterEach, expect, test, vi } from "vitest";
import { startServer, type TestAccount } from "./harness";
import { at, create, sync } from "./sync-support";

const server = await startServer();
const pool = server.db.$client;
afterAll(server.close);
afterEach(() => vi.restoreAllMocks());

async function zoneOf({ id }: TestAccount) {
  return (await pool.query("select tz from accounts where id = $1", [id]))
    .rows[0].tz;
}

async function phoneOf({ id }: TestAccount) {
  return (await pool.query("select * from phones where account_id = $1", [id]))
    .rows[0];
}

test("an account follows the phone that last changed zone", async () => {
  const phone = await server.addAccount();
  const tablet = await server.signIn(phone);
  const from = async (device: TestAccount, tz: string) =>
    (await sync(device, [], null, { tz })).accountUpdatedAt;

  const atHome = await from(tablet, "Europe/Oslo");
  expect(atHome).not.toBe(phone.updatedAt.toISOString());
  expect(await from(phone, "Europe/Oslo")).toBe(atHome);

  const away = await from(phone, "Asia/Tokyo");
  expect(away).not.toBe(atHome);
  expect([
    await from(tablet, "Europe/Oslo"),
    await from(phone, "Asia/Tokyo"),
  ]).toEqual([away, away]);
  expect(await zoneOf(phone)).toBe("Asia/Tokyo");
});

test("a support person's zone never becomes a client's", async () => {
  const [user, support] = [
    await server.addAccount(),
    await server.addAccount({ role: "support" }),
  ];
  await server.link(support, user);
  await sync(support, [create("event", user)], null, { tz: "Europe/London" });
  expect([await zoneOf(user), await zoneOf(support)]).toEqual([
    null,
    "Europe/London",
  ]);
});

test("a phone counts as having pulled only what its next cursor acknowledges", async () => {
  const user = await server.addAccount();
  const { cursor } = await sync(user, [
    create("mark", user),
    create("mark", user),
  ]);
  expect((await phoneOf(user)).pulled_seq).toBe("0");
  await sync(user, [], cursor);
  expect((await phoneOf(user)).pulled_seq).toBe("2");
});

test("a reminder report stands until the next one", async () => {
  const user = await server.addAccount();
  await sync(user, [], null, { reminders: { allowed: true, runOutAt: at(5) } });
  await sync(user, [], null, { tz: "Europe/Oslo" });
  expect(await phoneOf(user)).toMatchObject({
    reminders_allowed: true,
    reminders_run_out_at: new Date(at(5)),
  });
  await sync(user, [], null, { reminders: { allowed: false, runOutAt: null } });
  expect(await phoneOf(user)).toMatchObject({
    reminders_allowed: false,
    reminders_run_out_at: null,
  });
});

test("a poll notes a phone that has not been seen for a while", async () => {
  const user = await server.addAccount();
  await pool.query(
    "update phones set last_seen_at = now() - interval '1 hour' where account_id = $1",
    [user.id]
  );
  const before = await phoneOf(user);
  await sync(user);
  expect((await phoneOf(user)).last_seen_at > before.last_seen_at).toBe(true);
});

test("a poll with no news is one read", async () => {
  const user = await server.addAccount();
  const report = {
    tz: "Europe/Oslo",
    reminders: { allowed: true, runOutAt: "2030-01-01T08:00:00Z" },
  };
  const { cursor } = await sync(user, [create("event", user)]);
  await sync(user, [], cursor, report);

  const [connect, query] = [vi.spyOn(pool, "connect"), vi.spyOn(pool, "query")];
  await sync(user, [], cursor, report);
  expect(connect).toHaveBeenCalledOnce();
  expect(query.mock.calls).toMatchObject([
    [{ text: expect.stringMatching(/^\s*select/) }],
  ]);
});
