import { cp, rm } from "node:fs/promises";
import { MINUTE } from "@picture-steps/core/days";
import { markRestored } from "@picture-steps/server/sync/restore";
import { recordSql } from "@picture-steps/server/sync/record-sql";
import { expect, onTestFinished } from "vitest";
import { settleLostEdit, settleRefusedEdit } from "@/db/problems";
import { onServer, sync, test } from "./support/household";
import { losingReplies, offline, online, strict } from "./support/network";

const tables = [
  "counters",
  "past_revs",
  ...Object.values(recordSql).map(({ table }) => table),
];

/** Copies the records and media, and gives the function that goes back to that copy. */
async function backUp({ db, mediaDir }) {
  const forEachTable = (sql) => db.$client.query(tables.map(sql).join(";"));
  await forEachTable(
    (table) =>
      `drop table if exists old_${table}; create table old_${table} as table ${table}`
  );
  await cp(mediaDir, `${mediaDir}.old`, { recursive: true });
  onTestFinished(() => rm(`${mediaDir}.old`, { recursive: true }));
  return async () => {
    await forEachTable(
      (table) => `delete from ${table}; insert into ${table} table old_${table}`
    );
    await rm(mediaDir, { recursive: true });
    await cp(`${mediaDir}.old`, mediaDir, { recursive: true });
    await markRestored(db);
  };
}

test("after a restore, phones bring back the edits, deletions and pictures that the backup lacks", async ({
  server,
  user,
  phone,
  carerPhone,
  openPhone,
}) => {
  const kept = await phone.addPhoto(user, "blue");
  const edited = await phone.addEvent(user, { pictureId: kept });
  const deleted = await phone.addEvent(user, { title: "Dentist" });
  await sync(phone, carerPhone);
  const restore = await backUp(server);

  await carerPhone.change(edited, { title: "Edited" });
  await phone.change(deleted, { deleted: true });
  const added = await phone.addPhoto(user, "red");
  await phone.addEvent(user, { title: "Added", pictureId: added });
  await sync(carerPhone, phone, carerPhone);
  phone.network = offline;
  await phone.addEvent(user, { title: "Unsent" });
  await phone.sync();

  await restore();
  phone.network = online;
  phone.trips = [];
  await sync(phone, carerPhone);
  for (const device of [phone, carerPhone, await openPhone(user)]) {
    expect(await device.titles()).toEqual(["Added", "Edited", "Unsent"]);
    expect([
      await device.shows(user, kept),
      await device.shows(user, added),
    ]).toEqual(["blue", "red"]);
    expect(await device.unsent()).toBe(0);
  }
  expect(await onServer(server, user, "conflict")).toEqual([]);
  expect(phone.tripsTo("/pictures")).toHaveLength(1);
});

test("a support person's copy is enough, through lost replies and restarts", async ({
  server,
  user,
  phone,
  carerPhone,
  openPhone,
}) => {
  const restore = await backUp(server);
  const pictureId = await phone.addPhoto(user, "red");
  await phone.addEvent(user, { pictureId });
  await sync(phone, carerPhone);
  await restore();

  for (let writes = 0; writes < 12; writes++) {
    carerPhone.network = (trip) =>
      trip.json.changes?.length ? losingReplies(trip) : trip.send();
    carerPhone.device.writesLeft = writes;
    await carerPhone.sync();
    await carerPhone.restart();
  }
  carerPhone.network = online;
  await carerPhone.sync();
  const newPhone = await openPhone(user);
  expect(await newPhone.titles()).toEqual(["Swim"]);
  expect(await newPhone.shows(user, pictureId)).toBe("red");
});

test("forgetting a refused edit does not hide a restore", async ({
  server,
  user,
  phone,
  openPhone,
}) => {
  const event = await phone.addEvent(user);
  await phone.sync();
  const restore = await backUp(server);
  phone.network = strict;
  await phone.change(event, { title: "refused" });
  await phone.addEvent(user, { title: "Lunch" });
  await phone.sync();
  phone.network = offline;
  const [edit] = (await phone.problems()).refused;
  await phone.save((editor) => settleRefusedEdit(editor, edit, "forget"));
  await phone.sync();

  await restore();
  phone.network = online;
  await phone.sync();
  for (const device of [phone, await openPhone(user)]) {
    expect(await device.titles()).toEqual(["Lunch", "Swim"]);
  }
});

test("a question that was settled after the backup is not asked again", async ({
  server,
  user,
  phone,
  carerPhone,
}) => {
  const event = await phone.addEvent(user);
  await sync(phone, carerPhone);
  await carerPhone.change(event, { title: "Theirs" });
  await carerPhone.sync();
  phone.setClockOff(-MINUTE);
  await phone.change(event, { title: "Mine" });
  await phone.sync();
  const restore = await backUp(server);
  const [conflict] = (await phone.problems()).lost;
  await phone.save((editor) => settleLostEdit(editor, conflict, "current"));
  await phone.sync();

  await restore();
  await sync(phone, carerPhone);
  expect(await phone.problems()).toEqual({ lost: [], refused: [] });
  expect(await carerPhone.problems()).toEqual({ lost: [], refused: [] });
});
