import { randomUUID } from "node:crypto";
import { delay, range } from "es-toolkit";
import { expect, test, vi } from "vitest";
import { colourAt } from "../server/picture-fixtures";
import { create, edit, everything, revs } from "../server/sync-support";
import { phoneAt, startSite } from "./site";

type Site = Awaited<ReturnType<typeof startSite>>;
type Response = { statusCode: number; body: string };

const NO_ANSWER = 0;

/**
 * Eight phones write and upload, each repeating a request until it is answered, while `fault`
 * strikes again and again. Checks that all that was answered is stored, and gives the statuses
 * of the requests that failed.
 */
async function writeThrough(
  { user }: Site,
  server: () => { url: string },
  strikes: number,
  fault: () => Promise<unknown>
) {
  const phone = () => phoneAt(server(), user);
  const failures = new Set<number>();
  const verdicts = new Set<string>();
  const saved = new Map<string, { rev: string }>();
  const uploaded: string[] = [];
  let answers = 0;
  let running = true;

  async function untilAnswered(send: () => Promise<Response>) {
    for (;;) {
      const { statusCode, body } = await send().catch(() => ({
        statusCode: NO_ANSWER,
        body: "",
      }));
      if (statusCode === 200) {
        answers++;
        return JSON.parse(body);
      }
      failures.add(statusCode);
      await delay(20);
    }
  }

  async function write() {
    let event = create("event", user);
    let since = null;
    while (running) {
      const request = {
        since,
        changes: [event, ...range(10).map(() => create("run", user))],
      };
      const reply = await untilAnswered(() =>
        phone().request("POST", "/sync", request)
      );
      for (const { status } of reply.results) verdicts.add(status);
      for (const change of request.changes) saved.set(change.record.id, change);
      since = reply.cursor;
      event = edit(event, {});
    }
  }

  async function upload() {
    while (running) {
      const id = randomUUID();
      uploaded.push(
        (await untilAnswered(() => phone().upload(id, "red"))).remoteKey
      );
    }
  }

  const phones = Promise.all([...range(6).map(write), upload(), upload()]);
  const progress = async () => {
    const target = answers + 20;
    await vi.waitUntil(() => answers >= target, 60_000);
  };
  for (let left = strikes; left > 0; left--) await progress().then(fault);
  await progress();
  running = false;
  await phones;

  const stored = await everything(phone());
  const pictures = stored.filter((change) => change.type === "picture");
  expect([...verdicts]).toEqual(["applied"]);
  expect(revs(stored)).toEqual(revs([...saved.values(), ...pictures]));
  expect(pictures.map(({ record }) => record.remoteKey).sort()).toEqual(
    uploaded.sort()
  );
  for (const key of uploaded)
    expect(await colourAt(await phone().download(key))).toBe("red");
  return [...failures];
}

test("a server that is killed during writes loses nothing that it answered", async () => {
  const site = await startSite();
  let server = await site.launch();
  const failures = await writeThrough(
    site,
    () => server,
    8,
    async () => {
      await server.kill();
      server = await site.launch();
    }
  );
  expect(failures).toEqual([NO_ANSWER]);
});

test("a server whose database connections are cut answers 503 and recovers unaided", async () => {
  const site = await startSite();
  const server = await site.launch();
  const failures = await writeThrough(
    site,
    () => server,
    40,
    () =>
      site.db.$client.query(
        `select pg_terminate_backend(pid) from pg_stat_activity
       where datname = current_database() and backend_type = 'client backend' and pid <> pg_backend_pid()`
      )
  );
  expect(failures).toEqual([503]);
});
