import { describe, expect } from "vitest";
import { findRoutine } from "@/db/instructions";
import { copyRoutine } from "@/sync/copy-routine";
import { PictureNotHereError } from "@/sync/local-pictures";
import { onServer, sync, test } from "./support/household";
import { offline, onPath } from "./support/network";
import { addRoutine, colours, coloursOf } from "./support/routines";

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
