import { randomUUID } from "node:crypto";
import { DAY } from "@picture-steps/core/days";
import { addPhoto, setWithdrawn } from "@picture-steps/server/community/photos";
import { communityPhotos } from "@picture-steps/server/db/schema/community";
import { range, uniq } from "es-toolkit";
import { expect } from "vitest";
import { listAlbumPhotos } from "@/db/community-photos";
import { drawImage, imageSize } from "../fakes/pictures";
import { sync, test as base } from "./support/household";
import { failing, offline, online, onPath } from "./support/network";

const test = base.extend({
  async publish({ server }, provide) {
    await provide(async (colour) => {
      const photo = {
        id: randomUUID(),
        label: colour,
        credit: null,
        starter: null,
      };
      await addPhoto(server, photo, {
        ...imageSize,
        bytes: await drawImage(colour),
      });
      return photo.id;
    });
    await server.db.delete(communityPhotos);
  },
});

const albumOf = ({ device }) => device.pictures.album.names;

const pickerOf = async (phone) =>
  (await phone.read(listAlbumPhotos)).map(({ label }) => label);

test("photos come at sign-in and daily, and never twice, not even after signing in again", async ({
  user,
  publish,
  openPhone,
}) => {
  await publish("red");
  const phone = await openPhone(user);
  await publish("blue");
  await phone.sync();
  expect(await pickerOf(phone)).toEqual(["red"]);

  phone.setClockOff(DAY);
  await sync(phone, phone);
  expect(phone.tripsTo("/media")).toHaveLength(2);
  await phone.session.actions.signOut();
  await phone.signIn(user);
  await phone.sync();
  expect(await pickerOf(phone)).toEqual(["blue", "red"]);
  expect(albumOf(phone)).toHaveLength(2);
});

test("a download that was cut off resumes where it stopped", async ({
  phone,
  publish,
}) => {
  await Promise.all(range(10).map(() => publish("red")));
  phone.setClockOff(DAY);
  phone.network = onPath("/media", (trip) =>
    phone.tripsTo("/media").length > 8 ? offline(trip) : trip.send()
  );
  await phone.sync();

  phone.network = online;
  phone.trips = [];
  await phone.sync();
  expect(phone.tripsTo("/media")).toHaveLength(2);
  expect(uniq(albumOf(phone))).toHaveLength(10);
});

test("being killed again and again while filling the album makes no duplicates", async ({
  phone,
  publish,
}) => {
  await Promise.all(range(8).map(() => publish("red")));
  phone.setClockOff(DAY);
  for (const writes of range(8, 16)) {
    phone.device.writesLeft = writes;
    await phone.sync();
    await phone.restart();
  }
  await phone.sync();
  expect(await pickerOf(phone)).toHaveLength(8);
  expect(albumOf(phone)).toHaveLength(8);
});

test.for(
  Object.entries({
    "the setting": (phone, on) =>
      phone.planner.changeSettings({ communityPhotos: on }),
    "a denied gallery": (phone, on) =>
      (phone.device.pictures.album.isAllowed = on),
  })
)(
  "while paused by %s, only a photo that is in use comes",
  async ([, turn], { user, phone, tablet, publish }) => {
    await turn(phone, false);
    await phone.sync();
    const unused = await publish("red");
    const used = await publish("blue");
    await tablet.addEvent(user, { pictureId: used });
    await sync(tablet, phone);
    expect([albumOf(phone), await pickerOf(phone)]).toEqual([[], []]);
    expect([
      await phone.shows(user, used),
      await phone.shows(user, unused),
    ]).toEqual(["blue", null]);

    await turn(phone, true);
    await phone.sync();
    expect(await pickerOf(phone)).toEqual(["blue", "red"]);
    expect(albumOf(phone)).toHaveLength(2);
  }
);

test("a withdrawn photo leaves the picker and stays on its event, on a new phone too", async ({
  server,
  user,
  publish,
  openPhone,
}) => {
  const pictureId = await publish("red");
  const phone = await openPhone(user);
  await phone.addEvent(user, { pictureId });
  await setWithdrawn(server.db, [pictureId], true);
  phone.setClockOff(DAY);
  await phone.sync();
  for (const device of [phone, await openPhone(user)]) {
    expect(await pickerOf(device)).toEqual([]);
    expect(await device.shows(user, pictureId)).toBe("red");
  }
});

test("a list that cannot be fetched holds up nobody's own pictures", async ({
  user,
  phone,
  tablet,
}) => {
  for (const device of [phone, tablet]) {
    device.network = onPath("/community-photos", failing);
    device.setClockOff(DAY);
  }
  const pictureId = await phone.addPhoto(user, "red");
  await phone.addEvent(user, { pictureId });
  await sync(phone, tablet);
  expect(await tablet.shows(user, pictureId)).toBe("red");
});
