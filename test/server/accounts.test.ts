import { readdir } from "node:fs/promises";
import { changeAccount } from "@picture-steps/server/accounts/changes";
import { omit } from "es-toolkit";
import { afterAll, expect, test } from "vitest";
import { accountHelpers, outcome, password } from "./account-helpers";
import { startServer, type TestAccount } from "./harness";
import { jpegOf, upload } from "./picture-fixtures";
import { create, everything, sync } from "./sync-support";

const server = await startServer();
const { addManagedClient, issueCode, standing } = accountHelpers(server);
afterAll(server.close);

const change = (by: TestAccount, { id }: { id: string }, body: object) =>
  outcome(by.request("PATCH", `/accounts/${id}`, body));
const remove = (by: TestAccount, typed = password) =>
  outcome(
    by.request("POST", `/accounts/${by.id}/deletion`, { password: typed })
  );

async function addLinkedPair() {
  const user = await server.addAccount({ password });
  const support = await server.addAccount({ role: "support", password });
  await server.link(support, user);
  return { user, support };
}

test("a support person sets the simple view, and the name only of a client who has no sign-in", async () => {
  const { support, client } = await addManagedClient();
  const user = await server.addAccount();
  await server.link(support, user);
  expect(await change(support, user, { simpleView: true })).toBe("ok");
  expect(await change(support, user, { displayName: "Lee" })).toBe("forbidden");
  expect(await change(support, client, { displayName: " Lee " })).toBe("ok");
  expect(await change(support, client, { phoneNumber: "112" })).toBe(
    "forbidden"
  );
  expect(await change(user, support, { simpleView: true })).toBe("forbidden");
  await change(user, user, { futureDaysLimit: 365, role: "support" });
  expect(
    (await support.request("GET", "/account/clients")).json()
  ).toMatchObject([
    {
      displayName: "Alex",
      simpleView: true,
      futureDaysLimit: 30,
      role: "user",
    },
    { displayName: "Lee", simpleView: false },
  ]);
});

test("whatever changes an account's reply also changes its time", async () => {
  const { user, support } = await addLinkedPair();
  const read = async () => (await user.request("GET", "/account")).json();
  for (const act of [
    () => changeAccount(server.db, user.id, { futureDaysLimit: 14 }),
    () => change(support, user, { simpleView: true }),
    () => change(support, support, { displayName: "Lee" }),
    () => change(support, support, { phoneNumber: "+47 555 01 234" }),
    () => sync(user, [], null, { tz: "Europe/Oslo" }),
    () => server.unlink(support, user),
    () => server.link(support, user),
    () => remove(support),
  ]) {
    const before = await read();
    await act();
    const after = await read();
    expect(omit(after, ["updatedAt"]), String(act)).not.toEqual(
      omit(before, ["updatedAt"])
    );
    expect(after.updatedAt, String(act)).not.toBe(before.updatedAt);
  }
});

test("a support person sees whether a change has reached the client's phone", async () => {
  const { user, support } = await addLinkedPair();
  const phone = async () =>
    (await support.request("GET", "/account/clients")).json()[0].phone;
  expect(await phone()).toMatchObject({
    upToDate: true,
    remindersAllowed: null,
  });
  await sync(support, [create("event", user)]);
  expect(await phone()).toMatchObject({ upToDate: false });

  const runOutAt = "2030-01-01T08:00:00.000Z";
  await sync(user, [], (await sync(user)).cursor, {
    reminders: { allowed: false, runOutAt },
  });
  expect(await phone()).toMatchObject({
    upToDate: true,
    remindersAllowed: false,
    remindersRunOutAt: runOutAt,
  });
});

test("deleting an account needs its password, and leaves no row or file of it", async () => {
  const { user } = await addLinkedPair();
  await server.signIn(user, "Alex's tablet");
  await sync(user, [create("event", user), create("run", user)]);
  await upload(server, user, await jpegOf("red"));
  await issueCode(user, user.id, "link");
  const traces = new RegExp(`${user.id}|${user.email}|Alex's tablet`);
  const tables = async () =>
    JSON.stringify(
      (
        await server.db.execute(
          "select schema_to_xml('public', false, false, '')"
        )
      ).rows
    );
  const files = async () =>
    (await readdir(server.mediaDir, { recursive: true })).join();

  expect(await remove(user, "wrong")).toBe("wrong_password");
  expect(await tables()).toMatch(traces);
  expect(await files()).toMatch(traces);
  expect(await remove(user)).toBe("ok");
  expect(await tables()).not.toMatch(traces);
  expect(await files()).not.toMatch(traces);
  expect(await standing(user)).toBe("phone_signed_out");
});

test("deleting a support person leaves what they made for a client", async () => {
  const { user, support } = await addLinkedPair();
  const picture = (
    await upload(server, support, await jpegOf("red"), { ownerId: user.id })
  ).json();
  await sync(support, [
    create("event", user, { pictureId: picture.id }),
    create("survey", user),
  ]);
  const before = await everything(user);

  expect(await remove(support)).toBe("ok");
  expect(before).toHaveLength(3);
  expect(await everything(user)).toEqual(before);
  expect(
    await outcome(user.request("GET", `/media/${picture.remoteKey}`))
  ).toBe("ok");
});
