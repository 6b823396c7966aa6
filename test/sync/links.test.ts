import { expect } from "vitest";
import { heldOwners, listEndedLinks } from "@/db/accounts";
import { onServer, sync, test } from "./support/household";
import { holding, offline, online, onPath } from "./support/network";

test("an ended link removes the client's records, pictures and unsent edits, and says so", async ({
  server,
  user,
  carer,
  carerPhone,
}) => {
  await carerPhone.addEvent(carer, { title: "My own" });
  await carerPhone.addEvent(user, {
    pictureId: await carerPhone.addPhoto(user, "red"),
  });
  await carerPhone.sync();
  carerPhone.network = offline;
  await carerPhone.addEvent(user, { title: "Too late" });
  await carerPhone.sync();

  await server.unlink(carer, user);
  carerPhone.network = online;
  await carerPhone.sync();
  expect(await carerPhone.titles()).toEqual(["My own"]);
  expect(await carerPhone.read(heldOwners)).toEqual([carer.id]);
  expect(await carerPhone.planner.folder.names()).toEqual([]);
  expect(await carerPhone.read(listEndedLinks)).toEqual([
    { id: user.id, displayName: "Alex", unsentEdits: 1 },
  ]);
  expect(await onServer(server, user, "event")).toHaveLength(1);
  await expect(carerPhone.addEvent(user)).rejects.toThrow();
});

test("a renewed link brings the whole history back, and ends the notice on both sides", async ({
  server,
  user,
  carer,
  phone,
  carerPhone,
}) => {
  await phone.addEvent(user, { title: "Before" });
  await sync(phone, carerPhone);
  await server.unlink(carer, user);
  await phone.addEvent(user, { title: "Between" });
  await sync(phone, carerPhone);
  expect(await phone.read(listEndedLinks)).toMatchObject([
    { displayName: "Maria" },
  ]);

  await server.link(carer, user);
  await sync(phone, carerPhone);
  expect(await carerPhone.titles()).toEqual(["Before", "Between"]);
  for (const side of [phone, carerPhone])
    expect(await side.read(listEndedLinks)).toEqual([]);
});

test("a link that begins and ends between two syncs leaves no client behind", async ({
  server,
  user,
  carer,
  carerPhone,
}) => {
  const passerBy = await server.addAccount();
  const slow = holding("replies");
  carerPhone.network = onPath("/sync", slow.network);
  const syncing = carerPhone.sync();
  await slow.reached;
  await server.link(carer, passerBy);
  slow.release();
  await syncing;

  await server.unlink(carer, passerBy);
  await carerPhone.sync();
  expect(carerPhone.state.clients).toMatchObject([{ id: user.id }]);
});

test("one client's record never replaces another's that has the same id", async ({
  server,
  user,
  carer,
  phone,
  carerPhone,
  openPhone,
}) => {
  const { id } = await phone.addEvent(user);
  await sync(phone, carerPhone);
  const other = await server.addAccount();
  await server.link(carer, other);
  const otherPhone = await openPhone(other);
  await otherPhone.addEvent(other, { id, title: "Same id" });
  await sync(otherPhone, carerPhone);
  expect(await carerPhone.records("event")).toMatchObject([
    { ownerId: user.id, title: "Swim" },
  ]);
});

test("a support person sees whether the client's phone has the latest changes", async ({
  user,
  phone,
  carerPhone,
}) => {
  const clientPhone = () => carerPhone.state.clients[0].phone;
  await carerPhone.addEvent(user);
  await carerPhone.sync();
  expect(clientPhone().upToDate).toBe(false);

  await phone.sync();
  await phone.addEvent(user);
  await phone.planner.idle();
  await carerPhone.sync();
  expect(clientPhone()).toMatchObject({
    upToDate: true,
    remindersAllowed: true,
  });
});
