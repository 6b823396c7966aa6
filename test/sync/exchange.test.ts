import { range } from "es-toolkit";
import { describe, expect } from "vitest";
import { settleRefusedEdit } from "@/db/problems";
import { putRecord } from "@/db/records";
import * as make from "../../dev/server/samples/records";
import { onServer, sync, test } from "./support/household";
import {
  holding,
  losingReplies,
  offline,
  online,
  strict,
} from "./support/network";
import { at } from "./support/phone";

function addEvents(phone, owner, count, description = "") {
  return phone.save(async (editor) => {
    for (const number of range(count)) {
      const fields = {
        title: `Event ${number}`,
        startAt: at("08:00", -9),
        description,
      };
      await putRecord(editor, "event", make.event(owner, fields).record);
    }
  });
}

test("an offline edit shows at once, outlives a restart and reaches the other device", async ({
  user,
  phone,
  tablet,
}) => {
  phone.network = offline;
  await phone.addEvent(user, { title: "Bad 🛁 «ванна» 'x\"" });
  await phone.restart();
  await phone.sync();
  expect(await phone.titles()).toHaveLength(1);
  expect(phone.state.connection).toBe("offline");

  phone.network = online;
  await sync(phone, tablet);
  expect(await tablet.titles()).toEqual(["Bad 🛁 «ванна» 'x\""]);
  expect(await phone.unsent()).toBe(0);
});

test("phones that write and pull at the same time skip nothing", async ({
  user,
  phone,
  tablet,
  carerPhone,
}) => {
  const phones = [phone, tablet, carerPhone];
  await Promise.all(
    phones.map(async (writer) => {
      for (const number of range(8)) {
        await writer.addEvent(user, { title: `Event ${number}` });
        await writer.sync();
      }
    })
  );
  await sync(...phones);
  for (const reader of phones) expect(await reader.titles()).toHaveLength(24);
});

test("more edits than one request may hold are split", async ({
  user,
  phone,
  tablet,
}) => {
  await addEvents(phone, user, 1100);
  await sync(phone, tablet);
  expect(await tablet.titles()).toHaveLength(1100);
});

test("a long queue gets through a network on which large requests time out", async ({
  user,
  phone,
}) => {
  phone.network = (trip) =>
    JSON.stringify(trip.json).length > 50_000 ? offline(trip) : trip.send();
  await addEvents(phone, user, 80, "x".repeat(1000));
  await sync(phone, phone, phone, phone);
  expect(await phone.unsent()).toBe(0);
});

test("edits whose replies are lost go again unaltered, and never conflict with each other", async ({
  server,
  user,
  phone,
}) => {
  phone.network = losingReplies;
  const event = await phone.addEvent(user);
  await phone.sync();
  const [first] = phone.trips.at(-1).json.changes;
  await phone.change(event, { title: "Dive" });
  await phone.restart();
  await phone.sync();
  expect(phone.trips.at(-1).json.changes).toEqual([
    first,
    expect.objectContaining({ baseRev: first.rev }),
  ]);

  phone.network = online;
  await phone.sync();
  expect(await onServer(server, user, "event")).toMatchObject([
    { title: "Dive" },
  ]);
  expect(await onServer(server, user, "conflict")).toEqual([]);
});

test("a reply that was on its way never overwrites an unsent edit", async ({
  user,
  phone,
  tablet,
}) => {
  const event = await tablet.addEvent(user);
  await sync(tablet, phone);
  await tablet.change(event, { title: "Theirs" });
  await tablet.sync();

  const slow = holding("replies");
  phone.network = slow.network;
  const syncing = phone.sync();
  await slow.reached;
  phone.network = offline;
  await phone.change(event, { title: "Mine" });
  slow.release();
  await syncing;
  expect(await phone.titles()).toEqual(["Mine"]);
});

test("being killed before any write of a pull loses nothing", async ({
  user,
  phone,
  tablet,
}) => {
  let writes = 0;
  for (let wasKilled = true; wasKilled; writes++) {
    await tablet.addEvent(user, { startAt: at("08:00", -9) });
    await tablet.sync();
    phone.device.writesLeft = writes;
    await phone.sync();
    wasKilled = !phone.device.isRunning();
    await phone.restart();
    await phone.sync();
    expect(await phone.titles()).toHaveLength(writes + 1);
  }
  expect(writes).toBeGreaterThan(3);
});

test("a fresh database starts from nothing, whatever cursor is left over", async ({
  user,
  phone,
}) => {
  await phone.addEvent(user);
  await phone.sync();
  const { databases } = phone.device;
  await databases.remove(databases.names()[0]);
  await phone.restart();
  expect(phone.session.phase).toBe("signedOut");

  await phone.signIn(user);
  expect(phone.state.firstPull).toBe(0);
  await phone.sync();
  expect(await phone.titles()).toEqual(["Swim"]);
  expect(phone.state.firstPull).toBeNull();
});

test("a Wi-Fi sign-in page counts as being offline", async ({
  user,
  phone,
}) => {
  phone.network = async () => new Response("<html>Welcome to the café</html>");
  await phone.addEvent(user);
  await phone.sync();
  expect(phone.state.connection).toBe("offline");
  expect(await phone.unsent()).toBe(1);
});

test("a profile change that the server refuses holds up no record", async ({
  user,
  phone,
}) => {
  await phone.planner.changeAccount(user.id, { displayName: " " });
  await phone.addEvent(user);
  await phone.sync();
  expect(await phone.unsent()).toBe(0);
  expect(phone.state.account.displayName).toBe(user.displayName);
});

describe("a refused edit", () => {
  async function refuse(phone, user) {
    const event = await phone.addEvent(user);
    phone.network = strict;
    await phone.change(event, { title: "refused" });
    await phone.addEvent(user, { title: "Lunch" });
    await phone.sync();
    return event;
  }

  test("stays with its reason, and holds up no other", async ({
    user,
    phone,
    tablet,
  }) => {
    await refuse(phone, user);
    await tablet.sync();
    expect(await tablet.titles()).toEqual(["Lunch", "Swim"]);
    expect(await phone.titles()).toEqual(["Lunch", "refused"]);
    expect((await phone.problems()).refused).toMatchObject([
      { refusal: expect.stringContaining("title") },
    ]);
  });

  test("is replaced by its correction without a conflict", async ({
    user,
    phone,
    tablet,
  }) => {
    await phone.change(await refuse(phone, user), { title: "Dive" });
    await sync(phone, tablet);
    expect(await tablet.titles()).toEqual(["Dive", "Lunch"]);
    expect(await phone.problems()).toEqual({ lost: [], refused: [] });
  });

  test("still rings when forgotten offline, until the server's version is back", async ({
    user,
    phone,
  }) => {
    await refuse(phone, user);
    phone.network = offline;
    const [edit] = (await phone.problems()).refused;
    await phone.save((editor) => settleRefusedEdit(editor, edit, "forget"));
    await phone.sync();
    expect(phone.pending()).toHaveLength(2);

    phone.network = online;
    await phone.sync();
    expect(await phone.titles()).toEqual(["Lunch", "Swim"]);
  });
});
