import { DAY } from "@picture-steps/core/days";
import { expect } from "vitest";
import { readClientDays } from "@/db/clients";
import { onServer, sync, test } from "./support/household";
import {
  failing,
  holding,
  losingReplies,
  offline,
  online,
  onPath,
} from "./support/network";
import { addRoutine, colours, coloursOf } from "./support/routines";

const patiently = { timeout: 20_000 };

async function addPictureEvent(phone, owner, colour) {
  const pictureId = await phone.addPhoto(owner, colour);
  await phone.addEvent(owner, { pictureId });
  return pictureId;
}

test("a routine that was never opened shows every picture offline, also after an update moves the app", async ({
  user,
  phone,
  carerPhone,
}) => {
  const id = await addRoutine(carerPhone, user);
  await sync(carerPhone, phone);
  for (const holder of [phone, carerPhone]) {
    holder.network = offline;
    holder.device.pictures.moveAppFolder();
    await holder.restart();
    await holder.sync();
    expect(await coloursOf(holder, user, id)).toEqual(colours);
  }
});

test("a slow upload holds up neither its event nor the pictures that come in", async ({
  user,
  phone,
  tablet,
}) => {
  const slow = holding("requests");
  phone.network = onPath("/pictures", slow.network);
  const outgoing = await addPictureEvent(phone, user, "red");
  await slow.reached;
  const incoming = await addPictureEvent(tablet, user, "blue");
  await tablet.sync();
  expect(await tablet.titles()).toHaveLength(2);
  await phone.planner.sync();
  await expect.poll(() => phone.shows(user, incoming), patiently).toBe("blue");

  slow.release();
  await sync(phone, tablet);
  expect(await tablet.shows(user, outgoing)).toBe("red");
});

test("a slow upload for one client puts nothing in the calendar that is worked on next", async ({
  server,
  user,
  carer,
  carerPhone,
}) => {
  const second = await server.addAccount();
  await server.link(carer, second);
  await carerPhone.sync();
  const slow = holding("requests");
  carerPhone.network = onPath("/pictures", slow.network);
  const id = await addPictureEvent(carerPhone, user, "red");
  await slow.reached;
  await carerPhone.addEvent(second);
  slow.release();
  await carerPhone.sync();

  expect(await onServer(server, user, "picture")).toMatchObject([{ id }]);
  expect(await onServer(server, second, "picture")).toEqual([]);
  expect(await carerPhone.shows(second, id)).toBeNull();
});

test.for(Object.entries({ offline, failing, "losing replies": losingReplies }))(
  "an upload that fails (%s) stays on the phone and goes with the next sync",
  async ([, trouble], { user, phone, tablet }) => {
    phone.network = onPath("/pictures", trouble);
    const id = await addPictureEvent(phone, user, "red");
    await phone.planner.idle();
    expect(await phone.picture(user, id)).toMatchObject({
      uploadState: "failed",
    });
    expect(await phone.shows(user, id)).toBe("red");

    phone.network = online;
    await sync(phone, tablet);
    expect(await phone.picture(user, id)).toMatchObject({
      uploadState: "uploaded",
    });
    expect(await tablet.shows(user, id)).toBe("red");
  }
);

test("a refused picture stays refused offline, and counts as unsent for its client until it goes", async ({
  user,
  carerPhone,
}) => {
  const view = { id: user.id, tz: "UTC", day: "2027-03-10" };
  const clientDays = () =>
    carerPhone.planner.database.read((db) => readClientDays(db, view));
  carerPhone.network = onPath("/pictures", async () =>
    Response.json({ code: "picture_quota", message: "Full" }, { status: 403 })
  );
  const id = await addPictureEvent(carerPhone, user, "red");
  await carerPhone.sync();
  carerPhone.network = offline;
  await carerPhone.sync();
  expect(await carerPhone.picture(user, id)).toMatchObject({
    uploadState: "over_quota",
  });
  expect(await clientDays()).toMatchObject({ hasUnsent: true });

  carerPhone.network = online;
  await carerPhone.sync();
  expect(await clientDays()).toMatchObject({ hasUnsent: false });
});

test("a Wi-Fi sign-in page is not kept as a picture, and a failing download stops no upload", async ({
  user,
  phone,
  tablet,
}) => {
  const incoming = await addPictureEvent(tablet, user, "blue");
  await tablet.sync();
  phone.network = onPath("/media", async () => new Response("<html></html>"));
  const outgoing = await addPictureEvent(phone, user, "red");
  await sync(phone, tablet);
  expect([
    await phone.shows(user, incoming),
    await tablet.shows(user, outgoing),
  ]).toEqual([null, "red"]);

  phone.network = online;
  await phone.sync();
  expect(await phone.shows(user, incoming)).toBe("blue");
});

test("a file that has gone missing is downloaded again", async ({
  user,
  phone,
}) => {
  const id = await addPictureEvent(phone, user, "red");
  await phone.sync();
  phone.device.pictures.files.clear();
  await phone.restart();
  await phone.sync();
  expect(await phone.shows(user, id)).toBe("red");
});

test("a photo that nothing came to use never leaves the phone, and is removed a day later", async ({
  user,
  phone,
}) => {
  const id = await phone.addPhoto(user, "red");
  await phone.restart();
  await phone.sync();
  expect(await phone.shows(user, id)).toBe("red");

  phone.setClockOff(2 * DAY);
  await phone.restart();
  await phone.sync();
  expect([
    await phone.planner.folder.names(),
    phone.tripsTo("/pictures"),
  ]).toEqual([[], []]);
});
