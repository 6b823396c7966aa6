import { strFromU8, unzipSync } from "fflate";
import sharp from "sharp";
import { password } from "../../../dev/server/samples/accounts";
import * as make from "../../../dev/server/samples/records";
import { expect, test } from "../support/fixtures";
import {
  answer,
  dialog,
  fill,
  openTab,
  row,
  tap,
  text,
} from "../support/screen";
import { at } from "../support/time";
import {
  addMariaWith,
  addPhoto,
  openPageOf,
  sharedFile,
  withoutSignIn,
} from "./helpers";

test("a user exports his data, and is warned before signing out loses an edit", async ({
  server,
  openPhone,
}) => {
  const alex = await server.addAccount();
  const pictureId = await addPhoto(server, alex);
  await server.save(alex, [
    make.event(alex, { title: "Lunch", startAt: at("12:00"), pictureId }),
  ]);
  const phone = await openPhone(alex);
  const { page } = phone;

  await openTab(page, "Settings");
  const { name, bytes } = await sharedFile(page, /^Export my data/);
  const files = unzipSync(bytes);
  expect(name).toBe("Picture Steps data of Alex.zip");
  expect(JSON.parse(strFromU8(files["events.json"]))).toMatchObject([
    { title: "Lunch", pictureId },
  ]);
  expect(
    await sharp(files[`pictures/${pictureId}.jpg`]).metadata()
  ).toMatchObject({ width: 400, height: 300 });

  await phone.goOffline();
  await tap(page, /^Export my data/);
  await expect(dialog(page)).toContainText("No connection");
  await answer(page, "OK");
  await openTab(page, "Upcoming");
  await tap(page, "Add event");
  await fill(page, { Title: "Cinema", Time: "19:00" });
  await tap(page, "Save");
  await expect.poll(phone.pendingNotices).toHaveLength(2);

  await openTab(page, "Settings");
  await tap(page, "Sign out");
  await expect(dialog(page)).toContainText(
    "1 change has not been sent and will be lost."
  );
  await answer(page, "Sign out");
  await expect.poll(phone.pendingNotices).toEqual([]);

  await phone.goOnline();
  await phone.signIn(alex);
  await expect(row(page, "Lunch").last()).toBeVisible();
  await expect(row(page, "Cinema")).toBeHidden();
});

test("deleting a support person leaves calendars whole, and no client alone", async ({
  server,
  openPhone,
}) => {
  const [maria, alex] = await addMariaWith(
    server,
    {},
    { displayName: "Tom", ...withoutSignIn }
  );
  await server.save(maria, [
    make.event(alex, { title: "Lunch", startAt: at("12:00") }),
  ]);
  const phone = await openPhone(maria);
  const { page } = phone;

  async function confirm(label: string, proof = password) {
    await fill(page, { "Your password": proof });
    await tap(page, label);
    await answer(page, "Delete");
  }

  await openTab(page, "Settings");
  await tap(page, "Delete my account");
  await confirm("Delete my account");
  await expect(text(page, /^A client without e-mail must keep/)).toBeVisible();
  await tap(page, "Back");

  await openPageOf(page, "Tom");
  await tap(page, "Delete this client");
  await confirm("Delete this client", "a wrong guess");
  await expect(text(page, "That password is wrong.")).toBeVisible();
  await confirm("Delete this client");
  await expect(row(page, "Alex")).toBeVisible();
  await expect(row(page, "Tom")).toBeHidden();

  await openTab(page, "Settings");
  await tap(page, "Delete my account");
  await confirm("Delete my account");
  await expect(text(page, "The account is deleted.")).toBeVisible();
  await fill(page, { "E-mail": maria.email!, Password: password });
  await tap(page, "Sign in");
  await expect(
    text(page, "The e-mail or the password is wrong.")
  ).toBeVisible();

  await phone.signIn(alex);
  await row(page, "Lunch").last().click();
  await expect(text(page, "Added by a support person")).toBeVisible();
});
