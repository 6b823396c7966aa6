import { once } from "node:events";
import { type AddressInfo, connect, createServer, type Socket } from "node:net";
import { buildServer } from "@picture-steps/server/app";
import {
  inTransaction,
  openDatabase,
} from "@picture-steps/server/db/connection";
import { accounts } from "@picture-steps/server/db/schema/accounts";
import { migrate } from "@picture-steps/server/migrate";
import { range } from "es-toolkit";
import { afterAll, expect, onTestFinished, test } from "vitest";
import { createTemporaryStorage } from "../../dev/server/storage";
import { startServer } from "./harness";

const server = await startServer();
afterAll(server.close);

/** A line to the test's database that can be cut and mended. */
async function openLine() {
  const url = new URL(server.databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets: Socket[] = [];
  let isCut = false;
  const relay = createServer((near) => {
    if (isCut) return near.destroy();
    const far = connect(target);
    near.pipe(far).pipe(near);
    for (const socket of [near, far])
      sockets.push(socket.on("error", () => {}));
  }).listen(0, "127.0.0.1");
  await once(relay, "listening");
  onTestFinished(() => void relay.close());
  url.host = `127.0.0.1:${(relay.address() as AddressInfo).port}`;
  return {
    url,
    cut() {
      isCut = true;
      for (const socket of sockets) socket.destroy();
    },
    mend: () => (isCut = false),
  };
}

test("the server answers 503 while its database is away, and recovers unaided", async () => {
  const line = await openLine();
  const db = await openDatabase(line.url.href, 1);
  const app = await buildServer({ ...server.options, db });
  const { headers } = await server.addAccount();
  const statuses = async () => [
    (await app.inject("/health")).statusCode,
    (await app.inject({ url: "/account", headers })).statusCode,
  ];

  expect(await statuses()).toEqual([200, 200]);
  line.cut();
  await expect(inTransaction(db, async () => {})).rejects.toThrow();
  expect(await statuses()).toEqual([503, 503]);
  line.mend();
  expect(await statuses()).toEqual([200, 200]);
  await app.close();
  await db.$client.end();
});

test("a database that does not answer is named without its password", async () => {
  const { url, cut } = await openLine();
  cut();
  url.password = "hunter2";
  const message = await openDatabase(url.href).catch(String);
  expect(message).toContain(`${url.host}/${server.databaseName}`);
  expect(message).toContain("DATABASE_URL");
  expect(message).not.toContain("hunter2");
});

test("servers that start together migrate an empty database safely", async () => {
  const storage = await createTemporaryStorage();
  onTestFinished(storage.remove);
  const pools = await Promise.all(
    range(3).map(() => openDatabase(storage.databaseUrl, 1))
  );
  await Promise.all(pools.map(migrate));
  expect(await pools[0].$count(accounts)).toBe(0);
  await Promise.all(pools.map((db) => db.$client.end()));
});
