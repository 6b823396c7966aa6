import { DAY } from "@picture-steps/core/days";
import { describe, expect } from "vitest";
import { findRoutine } from "@/db/instructions";
import { copyRoutine } from "@/sync/copy-routine";
import { PictureNotHereError } from "@/sync/local-pictures";
import * as make from "../../dev/server/samples/records";
import { onServer, sync, test } from "./support/household";
import {
  failing,
  holding,
  losingReplies,
  offline,
  online,
  onPath,
} from "./support/network";

const patiently = { timeout: 20_000 };

async function addPictureEvent(phone, owner, colour) {
  const pictureId = await phone.addPhoto(owner, colour);
  await phone.addEvent(owner, { pictureId });
  return pictureId;
}

const colours = ["yellow", "red", "lime", "blue"];

/** A routine with a picture in every place that can have one. */
async function addRoutine(phone, owner) {
  const [cover, first, second, option] = await Promise.all(
    colours.map((colour) => phone.addPhoto(owner, colour))
  );
  const steps = [first, second].map((pictureId) => ({
    text: "Do this",
    pictureId,
  }));
  const { id } = await phone.put(make.instruction(owner, "Tea", steps, cover));
  const question = {
    type: "choice",
    prompt: "How?",
    options: ["Good", "Bad"],
    optionPictureIds: [option, null],
  };
  await phone.put(make.survey(owner, id, [question]));
  return id;
}

async function coloursOf(phone, owner, id) {
  const { instruction, survey } = await phone.read((db) =>
    findRoutine(db, owner.id, id)
  );
  const ids = [instruction, ...instruction.steps].map(
    ({ pictureId }) => pictureId
  );
  return Promise.all(
    [...ids, survey.questions[0].optionPictureIds[0]].map((id) =>
      phone.shows(owner, id)
    )
  );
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

describe("copying a routine", () => {
  const copy = (phone, from, id, to, withPhotos) =>
    phone.save(async (editor) =>
      copyRoutine(
        phone.planner,
        editor,
        await findRoutine(editor.db, from.id, id),
        to.id,
        withPhotos
      )
    );

  test("gives the client a survey and pictures of their own", async ({
    user,
    carer,
    phone,
    carerPhone,
  }) => {
    const id = await copy(
      carerPhone,
      carer,
      await addRoutine(carerPhone, carer),
      user,
      true
    );
    await sync(carerPhone, phone);
    expect(await coloursOf(phone, user, id)).toEqual(colours);
  });

  test("makes a copy that outlives the link to the original", async ({
    server,
    user,
    carer,
    phone,
    carerPhone,
  }) => {
    const original = await addRoutine(phone, user);
    await sync(phone, carerPhone);
    const id = await copy(carerPhone, user, original, carer, true);
    await server.unlink(carer, user);
    await carerPhone.sync();
    expect(await coloursOf(carerPhone, carer, id)).toEqual(colours);
    expect(await carerPhone.planner.folder.names()).toHaveLength(
      colours.length
    );
  });

  test("without photos passes none on", async ({
    server,
    user,
    carer,
    carerPhone,
  }) => {
    const id = await copy(
      carerPhone,
      carer,
      await addRoutine(carerPhone, carer),
      user,
      false
    );
    await carerPhone.sync();
    expect(await onServer(server, user, "instruction")).toMatchObject([
      {
        id,
        pictureId: null,
        steps: [{ pictureId: null }, { pictureId: null }],
      },
    ]);
    expect(await onServer(server, user, "picture")).toEqual([]);
  });

  test("is refused whole while a picture has not arrived", async ({
    user,
    carer,
    phone,
    carerPhone,
  }) => {
    const id = await addRoutine(phone, user);
    carerPhone.network = onPath("/media", offline);
    await sync(phone, carerPhone);
    await expect(copy(carerPhone, user, id, carer, true)).rejects.toThrow(
      PictureNotHereError
    );
    expect(await carerPhone.records("instruction")).toHaveLength(1);
  });
});
