import type { Page } from "@playwright/test";
import { expect, test } from "../support/fixtures";
import { addPlan, daily } from "../support/plans";
import {
  answer,
  button,
  fill,
  heading,
  openTab,
  row,
  tap,
  text,
} from "../support/screen";
import { addMariaWith, openPageOf } from "./helpers";

const simpleViewSwitch = (page: Page) =>
  page.getByRole("switch", { name: "Simple view" });

// Two phones take turns.
test.slow();

test("simple view, set from afar, allows no changes and keeps Call in one place", async ({
  server,
  openPhone,
}) => {
  const [maria, alex] = await addMariaWith(server, {});
  await addPlan(server, alex, {
    title: "Make tea",
    repeat: daily,
    steps: ["Boil water"],
    questions: [{ type: "yesno", prompt: "Was it easy?" }],
  });
  const [hers, his] = await Promise.all([openPhone(maria), openPhone(alex)]);
  const { page } = his;
  await tap(page, "Add event");

  await openPageOf(hers.page, "Alex");
  await simpleViewSwitch(hers.page).click();
  await tap(hers.page, /Add your phone number/);
  await fill(hers.page, { "Phone number (optional)": "+44 7700 900123" });
  await tap(hers.page, "Save");
  const tablet = await server.signIn(alex);
  await expect
    .poll(() => tablet.request("GET", "/account"))
    .toMatchObject({
      simpleView: true,
      supporters: [{ phoneNumber: "+44 7700 900123" }],
    });
  await his.reconnect();

  const place = await button(page, "Call").boundingBox();
  async function expectLockedAt(words: string) {
    await expect(text(page, words).first()).toBeVisible();
    await expect.poll(() => button(page, "Call").boundingBox()).toEqual(place);
    await expect(
      button(page, /Add|Edit|Delete|Cancel|Move|Save|Days|Print|Sign/)
    ).toHaveCount(0);
    await expect(page.getByRole("tab")).toHaveCount(0);
  }
  await expectLockedAt("Today");
  await expect(heading(page, "Tomorrow")).toBeHidden();
  await tap(page, "Unlock");
  await expectLockedAt("Number");
  await tap(page, "Go back");
  await row(page, "Make tea").last().click();
  await expectLockedAt("Every day");
  await tap(page, "Start");
  await expectLockedAt("Boil water");
  await expect.poll(() => his.spoken).toContain("Boil water");
  await tap(page, "Next");
  await expectLockedAt("Was it easy?");
  await page.getByRole("radio", { name: "Yes" }).click();
  await tap(page, "Submit");
  await expectLockedAt("Unlock");
});

test("a user enters simple view and leaves it on purpose, offline too", async ({
  server,
  openPhone,
}) => {
  const alex = await server.addAccount();
  const tablet = await server.signIn(alex);
  const account = () => tablet.request("GET", "/account");
  const phone = await openPhone(alex);
  const { page } = phone;
  await openTab(page, "Settings");
  await simpleViewSwitch(page).click();
  await answer(page, "Turn on");
  await expect.poll(account).toMatchObject({ simpleView: true });

  await phone.goOffline();
  await page.reload();
  await expect(text(page, "Nothing is planned for today.")).toBeVisible();
  await expect(button(page, "Call")).toBeHidden();
  await tap(page, "Unlock");
  await tap(page, "Leave simple view");
  await expect(text(page, "That is not the same number.")).toBeVisible();
  await fill(page, { Number: await text(page, /^\d{4}$/).innerText() });
  await tap(page, "Leave simple view");
  await expect(button(page, "Add event")).toBeVisible();

  await phone.goOnline();
  await expect.poll(account).toMatchObject({ simpleView: false });
});
