import { randomUUID } from "node:crypto";
import { mkdir, readdir, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { limits } from "@picture-steps/core/limits";
import { buildServer } from "@picture-steps/server/app";
import { removeOwnerFiles } from "@picture-steps/server/pictures/media-files";
import { readOwnerRecords } from "@picture-steps/server/sync/store";
import sharp from "sharp";
import { afterAll, beforeAll, beforeEach, expect, test } from "vitest";
import { startServer, type TestAccount, type TestServer } from "./harness";
import {
  colourAt,
  drawing,
  heic,
  jpegOf,
  plain,
  upload,
} from "./picture-fixtures";

const red = await jpegOf("red");
const blue = await jpegOf("blue");
let server: TestServer;
let user: TestAccount;

beforeAll(async () => {
  server = await startServer();
});
beforeEach(async () => {
  user = await server.addAccount();
});
afterAll(() => server.close());

const download = (key: string, caller = user) =>
  caller.request("GET", `/media/${key}`);
const colourOf = async (key: string) =>
  colourAt((await download(key)).rawPayload);
const records = () => readOwnerRecords(server.db, user.id);

test("an upload becomes a record and a JPEG that no cache may keep", async () => {
  const id = randomUUID();
  const remoteKey = `u/${user.id}/${id}.jpg`;

  const reply = await upload(server, user, red, { id: id.toUpperCase() });

  expect(reply.json()).toEqual({ id, remoteKey });
  expect(await records()).toMatchObject([
    { type: "picture", record: { id, remoteKey, width: 40, height: 30 } },
  ]);
  expect((await download(remoteKey)).headers).toMatchObject({
    "content-type": "image/jpeg",
    "cache-control": "private, no-store",
  });
});

test("a support person has access only while linked", async () => {
  const support = await server.addAccount({ role: "support" });
  const { remoteKey } = (await upload(server, user, red)).json();
  const attempt = async () => [
    (await upload(server, support, red, { ownerId: user.id })).statusCode,
    (await download(remoteKey, support)).statusCode,
  ];

  expect(await attempt()).toEqual([403, 403]);
  await server.link(support, user);
  expect(await attempt()).toEqual([200, 200]);
  await server.unlink(support, user);
  expect(await attempt()).toEqual([403, 403]);
  expect(
    (await download(`c/..%2F${encodeURIComponent(remoteKey)}`, support))
      .statusCode
  ).toBe(400);
});

test("a repeat keeps the first bytes, and brings back a lost file", async () => {
  const first = (await upload(server, user, red)).json();
  const { id, remoteKey } = first;

  expect((await upload(server, user, blue, { id })).json()).toEqual(first);
  expect(await colourOf(remoteKey)).toBe("red");

  await rm(join(server.mediaDir, remoteKey));
  expect((await download(remoteKey)).statusCode).toBe(404);
  expect((await upload(server, user, red, { id })).json()).toEqual(first);
  expect(await colourOf(remoteKey)).toBe("red");
  expect(await records()).toHaveLength(1);
});

test("uploads that race through two servers leave one picture, which never changes", async () => {
  const second = { app: await buildServer(server.options) };
  const id = randomUUID();

  const widths = await Promise.all(
    [10, 11, 12, 13, 14, 15].map(async (width) => {
      const file = await plain("red", width).png().toBuffer();
      const reply = await upload(width % 2 ? server : second, user, file, {
        id,
      });
      const { rawPayload } = await download(reply.json().remoteKey);
      return (await sharp(rawPayload).metadata()).width;
    })
  );
  await second.app.close();

  expect(new Set(widths).size).toBe(1);
  expect(await records()).toMatchObject([{ record: { width: widths[0] } }]);
  expect(await readdir(join(server.mediaDir, "u", user.id))).toEqual([
    `${id}.jpg`,
  ]);
});

test("the id of another owner's picture or of a community photo is refused", async () => {
  const taken = (await upload(server, await server.addAccount(), red)).json();
  const shared = randomUUID();
  await server.db.$client.query(
    "insert into community_photos (id, width, height, label) values ($1, 1, 1, 'Bus')",
    [shared]
  );

  for (const id of [taken.id, shared])
    expect((await upload(server, user, blue, { id })).statusCode).toBe(403);
  expect(await records()).toEqual([]);
});

test("a full quota refuses new pictures but not repeats", async () => {
  await server.db.$client.query(
    `insert into pictures (id, owner_id, updated_at, seq, rev, bytes, deleted, remote_key, width, height)
     select gen_random_uuid(), $1, now(), 0, gen_random_uuid(), 0, false, '', 1, 1 from generate_series(2, $2)`,
    [user.id, limits.picturesPerAccount]
  );

  const replies = await Promise.all([
    upload(server, user, red),
    upload(server, user, red),
  ]);

  const [last, refused] = replies.sort((a, b) => a.statusCode - b.statusCode);
  expect(refused.json()).toEqual({
    code: "picture_quota",
    message: expect.stringContaining("20,000"),
  });
  const { id } = last.json();
  expect((await upload(server, user, red, { id })).statusCode).toBe(200);
});

test("a picture that cannot be written is not acknowledged or recorded", async () => {
  await mkdir(join(server.mediaDir, "u"), { recursive: true });
  await writeFile(join(server.mediaDir, "u", user.id), "in the folder's way");

  expect((await upload(server, user, red)).statusCode).toBe(500);
  expect(await records()).toEqual([]);
});

test("a file of exactly 20 MB is taken, and one byte more is not", async () => {
  const ofSize = (bytes: number) =>
    upload(server, user, Buffer.concat([red], bytes));

  expect((await ofSize(limits.uploadBytes)).statusCode).toBe(200);
  expect((await ofSize(limits.uploadBytes + 1)).json()).toEqual({
    code: "too_large",
    message: "A picture may be at most 20 MB",
  });
});

test.each([
  ["HEIC", heic, {}, "HEIC"],
  ["an SVG", drawing, {}, "JPEG, PNG or WebP"],
  ["a form without a file", null, {}, "one file"],
  ["an id that is no UUID", red, { id: "../photo" }, "id:"],
  ["a blank owner", red, { ownerId: "" }, "ownerId:"],
])("%s is refused with its cause", async (_, file, fields, cause) => {
  const reply = await upload(server, user, file, fields);

  expect(reply.statusCode).toBe(400);
  expect(reply.json().message).toContain(cause);
});

const form = { "content-type": "multipart/form-data; boundary=b" };
const cutOff =
  '--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nhalf';

test.each([
  ["JSON", { "content-type": "application/json" }, "{}", 400],
  [
    "a form without a boundary",
    { "content-type": "multipart/form-data" },
    "a",
    400,
  ],
  ["a form that is cut off", form, cutOff, 400],
  [
    "a form that announces a gigabyte",
    { ...form, "content-length": 2 ** 30 },
    cutOff,
    413,
  ],
])("%s is refused", async (_, headers, payload, status) => {
  const reply = await server.app.inject({
    method: "POST",
    url: "/pictures",
    headers: { ...user.headers, ...headers },
    payload,
  });

  expect(reply.statusCode).toBe(status);
});

test("removing an owner's files leaves everyone else's", async () => {
  const other = await server.addAccount();
  const mine = (await upload(server, user, red)).json();
  const theirs = (await upload(server, other, red)).json();

  await removeOwnerFiles(server.mediaDir, user.id);

  expect((await download(mine.remoteKey)).statusCode).toBe(404);
  expect((await download(theirs.remoteKey, other)).statusCode).toBe(200);
});
