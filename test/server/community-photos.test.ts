import { randomUUID } from "node:crypto";
import { rm } from "node:fs/promises";
import { join } from "node:path";
import type { CommunityPhoto } from "@picture-steps/core/api/pictures";
import { starterPictures } from "@picture-steps/core/starter-pictures";
import { addPhoto, setWithdrawn } from "@picture-steps/server/community/photos";
import {
  installStarterPhotos,
  starterPhotoId,
} from "@picture-steps/server/community/starter-photos";
import { inTransaction } from "@picture-steps/server/db/connection";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { startServer, type TestAccount, type TestServer } from "./harness";
import { colourAt, jpegOf } from "./picture-fixtures";

let server: TestServer;
let user: TestAccount;

beforeEach(async () => {
  server = await startServer();
  user = await server.addAccount();
});
afterEach(() => server.close());

async function add(label: string) {
  const photo = { id: randomUUID(), label, credit: null, starter: null };
  await addPhoto(server, photo, {
    bytes: await jpegOf("red"),
    width: 40,
    height: 30,
  });
  return photo.id;
}

async function list(since = "") {
  const reply = await user.request("GET", `/community-photos?since=${since}`);
  return reply.json<CommunityPhoto[]>();
}

const labelsSince = async (since: string) =>
  (await list(since)).map(({ label }) => label);

test("photos are listed and served to anyone signed in, and to nobody else", async () => {
  const id = await add("Kettle");
  const [photo] = await list();

  expect(photo).toEqual({
    id,
    remoteKey: `c/${id}.jpg`,
    url: `/media/c/${id}.jpg`,
    width: 40,
    height: 30,
    label: "Kettle",
    credit: null,
    starter: null,
    withdrawn: false,
    cursor: expect.any(String),
  });
  const { rawPayload } = await user.request("GET", photo.url);
  expect(await colourAt(rawPayload)).toBe("red");
  for (const url of [photo.url, "/community-photos"])
    expect((await server.request("GET", url)).statusCode).toBe(401);
});

test("a withdrawal is one change, and leaves the file", async () => {
  const id = await add("Kettle");
  await add("Bus");
  const [, bus] = await list();

  await setWithdrawn(server.db, [id], true);
  const changes = await list(bus.cursor);
  await setWithdrawn(server.db, [id], true);

  expect(changes).toMatchObject([{ id, withdrawn: true }]);
  expect(await list(changes[0].cursor)).toEqual([]);
  expect((await user.request("GET", changes[0].url)).statusCode).toBe(200);
});

test.each(["null", "7", "%00", randomUUID()])(
  "an unknown cursor gives the whole list (%#)",
  async (since) => {
    await add("Kettle");

    expect(await labelsSince(since)).toEqual(["Kettle"]);
  }
);

test("a cursor from before a restore skips no photo added after it", async () => {
  await add("In the backup");
  await add("Lost");
  const [, lost] = await list();
  await server.db.execute(
    "delete from community_photos where seq > 1; select setval('community_photos_seq_seq', 1)"
  );

  await add("New");

  expect(await labelsSince(lost.cursor)).toContain("New");
});

test("a photo is not listed ahead of an earlier one that has yet to commit", async () => {
  const { second } = await inTransaction(server.db, async (tx) => {
    await tx.execute(
      "insert into community_photos (id, width, height, label) values (gen_random_uuid(), 1, 1, 'First')"
    );
    const adding = add("Second");
    await vi.waitUntil(async () => {
      const blocked = await tx.execute(
        "select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))"
      );
      return blocked.rowCount || (await list()).length;
    }, 30_000);

    expect(await list()).toEqual([]);
    return { second: adding };
  });
  await second;

  expect(await labelsSince("")).toEqual(["First", "Second"]);
});

test("the starter set is installed once, mends itself and keeps withdrawals", async () => {
  await Promise.all([
    installStarterPhotos(server),
    installStarterPhotos(server),
  ]);
  const id = starterPhotoId("bus-stop");
  expect((await list()).map(({ starter }) => starter)).toEqual(
    Object.keys(starterPictures)
  );

  await setWithdrawn(server.db, [id], true);
  await rm(join(server.mediaDir, `c/${id}.jpg`));
  await server.db.execute(
    "delete from community_photos where starter = 'soap'"
  );
  await installStarterPhotos(server);

  expect((await list()).slice(-2)).toMatchObject([
    { id, label: "Bus stop", withdrawn: true },
    { label: "Soap", credit: expect.stringMatching(/OpenMoji.*CC BY-SA 4.0/) },
  ]);
  expect((await user.request("GET", `/media/c/${id}.jpg`)).statusCode).toBe(
    200
  );
});
