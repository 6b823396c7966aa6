import { randomUUID } from "node:crypto";
import { mkdir, rm } from "node:fs/promises";
import { join } from "node:path";
import { addPhoto } from "@picture-steps/server/community/photos";
import { unzipSync } from "fflate";
import { afterAll, beforeAll, expect, test } from "vitest";
import { startServer, type TestAccount, type TestServer } from "./harness";
import { colourAt, jpegOf, upload } from "./picture-fixtures";
import { create, sync } from "./sync-support";

const red = await jpegOf("red");
let server: TestServer;

beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.close());

const requestExport = (caller: TestAccount, { id } = caller) =>
  caller.request("GET", `/accounts/${id}/export`);

async function openExport(account: TestAccount) {
  const files = unzipSync((await requestExport(account)).rawPayload);
  const read = (name: string) => Buffer.from(files[name]);
  return {
    names: Object.keys(files),
    read,
    json: (name: string) => JSON.parse(read(name).toString()),
  };
}

test("an export holds the account's records and the pictures they use, and no secrets", async () => {
  const user = await server.addAccount({
    password: "long enough",
    googleSub: "google-subject",
  });
  const other = await server.addAccount();
  const [used, unused] = [randomUUID(), randomUUID()];
  for (const id of [used, unused]) {
    await addPhoto(
      server,
      { id, label: "Bus", credit: "Kim", starter: null },
      { bytes: await jpegOf("blue"), width: 40, height: 30 }
    );
  }
  const own = (await upload(server, user, red)).json().id;
  await upload(server, other, red);
  await sync(other, [create("event", other)]);
  const steps = [{ id: "1", text: "Get on", pictureId: used }];
  await sync(user, [
    create("event", user, { title: "Frokost på 駅" }),
    create("instruction", user, { steps }),
  ]);

  const { names, read, json } = await openExport(user);

  expect(json("account.json")).toMatchObject({
    id: user.id,
    email: user.email,
  });
  expect(json("events.json")).toMatchObject([{ title: "Frokost på 駅" }]);
  expect(json("instructions.json")).toMatchObject([{ steps }]);
  expect(json("community-photos.json")).toEqual([
    { id: used, label: "Bus", credit: "Kim" },
  ]);
  expect(names.filter((name) => name.endsWith(".jpg"))).toHaveLength(2);
  expect(await colourAt(read(`pictures/${own}.jpg`))).toBe("red");
  expect(await colourAt(read(`pictures/${used}.jpg`))).toBe("blue");
  for (const secret of [user.passwordHash, user.googleSub, other.id])
    expect(names.map(read).join()).not.toContain(secret);
});

test("a support person exports only a linked client who has no sign-in", async () => {
  const support = await server.addAccount({ role: "support" });
  const independent = await server.addAccount();
  const managed = await server.addAccount({ email: undefined });
  const unlinked = await server.addAccount({ email: undefined });
  await server.link(support, independent);
  await server.link(support, managed);

  expect((await requestExport(support, managed)).statusCode).toBe(200);
  expect((await requestExport(support, independent)).statusCode).toBe(403);
  expect((await requestExport(support, unlinked)).statusCode).toBe(403);
  expect((await requestExport(managed, support)).statusCode).toBe(403);
});

test("a lost picture is named, and an unreadable one breaks the download off", async () => {
  const user = await server.addAccount();
  const { id, remoteKey } = (await upload(server, user, red)).json();

  await rm(join(server.mediaDir, remoteKey));
  expect((await openExport(user)).json("missing-pictures.json")).toEqual([id]);

  await mkdir(join(server.mediaDir, remoteKey));
  await expect(requestExport(user)).rejects.toThrow("destroyed");
});
