import { addDays } from "@picture-steps/core/days";
import { dayIn, toInstant } from "@picture-steps/core/zones";
import { openCalendarOf } from "../support/calendar";
import { expect, test } from "../support/fixtures";
import { addPlan, photo } from "../support/plans";
import {
  answer,
  button,
  dialog,
  fill,
  heading,
  openTab,
  pickFiles,
  row,
  tap,
  text,
} from "../support/screen";
import { at, testStart } from "../support/time";
import { addMariaWith } from "./helpers";

// Two phones take turns.
test.slow();

test("an event planned offline in London reaches Helsinki with its photo, at 08:00", async ({
  server,
  openPhone,
}) => {
  const helsinki = "Europe/Helsinki";
  const day = addDays(dayIn(testStart, helsinki), 2);
  const [maria, alex] = await addMariaWith(server, { futureDaysLimit: 7 });
  await (await server.signIn(alex)).sync([], { tz: helsinki });
  const hers = await openPhone(maria, { timezoneId: "Europe/London" });
  const { page } = hers;
  await openCalendarOf(page, "Alex");
  await hers.goOffline();
  await page.reload();

  await openCalendarOf(page, "Alex");
  await tap(page, "Add event");
  await expect(
    text(page, "Times are on Alex’s clock (Helsinki).")
  ).toBeVisible();
  await fill(page, {
    Title: "Breakfast",
    Date: addDays(day, 10),
    Time: "08:00",
  });
  const firstSeen = new Date(addDays(day, 3)).toLocaleDateString("en-GB", {
    day: "numeric",
    month: "long",
    timeZone: "UTC",
  });
  const rangeNote = text(page, /^Alex will see this from/);
  await expect(rangeNote).toContainText(` ${firstSeen}.`);
  await fill(page, { Date: day });
  await expect(rangeNote).toBeHidden();
  await tap(page, "Add a picture");
  await pickFiles(page, "Gallery", await photo("red"));
  await expect(button(page, "Change the picture")).toBeVisible();
  await tap(page, "Save");
  await expect(row(page, "Breakfast").last()).toHaveText(/Breakfast0?8:00/);
  await openTab(page, "Clients");
  await expect(row(page, "Alex")).toContainText("Changes not on the phone yet");

  await hers.goOnline();
  await expect.poll(() => server.records(alex, "picture")).toHaveLength(1);
  const his = await openPhone(alex, { timezoneId: helsinki });
  await expect.poll(his.pendingNotices).toMatchObject([
    {
      title: "Breakfast – time to start",
      at: toInstant(`${day}T08:00`, helsinki),
    },
  ]);
  await row(his.page, "Breakfast").last().click();
  await expect(text(his.page, "Added by Maria")).toBeVisible();
  await expect(his.page.getByAltText("Breakfast")).toHaveJSProperty(
    "naturalWidth",
    400
  );
  expect(await hers.pendingNotices()).toEqual([]);
});

test("every screen says whose calendar is open, and a preview records nothing", async ({
  server,
  openPhone,
}) => {
  const [maria, alex] = await addMariaWith(server, {});
  await addPlan(server, alex, { title: "Make tea", steps: ["Boil water"] });
  await addPlan(server, alex, { title: "Lunch", startAt: at("12:00") });
  await addPlan(server, maria, { title: "Team meeting", startAt: at("14:00") });
  const phone = await openPhone(maria);
  const { page } = phone;
  const banner = text(page, "Alex’s calendar");
  async function expectBannerOn(title: string | RegExp) {
    await expect(heading(page, title).first()).toBeVisible();
    await expect(banner).toBeVisible();
  }

  await openCalendarOf(page, "Alex");
  await expectBannerOn("Upcoming");
  await expect(row(page, "Team meeting")).toHaveCount(0);
  // Offline, anything that the preview wrote would be counted as unsent.
  await phone.goOffline();
  await row(page, "Make tea").last().click();
  await expectBannerOn("Event");
  await tap(page, "Start");
  await expectBannerOn("Make tea");
  await tap(page, "Done");
  await expect(
    text(page, "That was a preview. Nothing was recorded.")
  ).toBeVisible();
  await tap(page, /^Back to/);
  await openTab(page, "Settings");
  await tap(page, "Sign out");
  await expect(dialog(page)).toContainText("Sign out?");
  await expect(dialog(page)).not.toContainText("not been sent");
  await answer(page, "Cancel");

  await openTab(page, "Progress");
  await expectBannerOn("0 of 2 done");
  await row(page, "Make tea").click();
  await expectBannerOn("Make tea");
  await tap(page, "Back");
  await tap(page, "Survey results");
  await expectBannerOn("Survey results");
  await tap(page, "Back");
  await tap(page, "Past days");
  await expectBannerOn("Days");
  await tap(page, "Back");

  await openTab(page, "Instructions");
  await expectBannerOn("Instructions");
  await row(page, "Make tea").click();
  await expectBannerOn("Instruction");
  await tap(page, "Edit");
  await expectBannerOn("Edit instruction");
  await tap(page, "Add survey");
  await expectBannerOn(/survey/i);

  await banner.click();
  await tap(page, "My own calendar");
  await expect(row(page, "Team meeting").last()).toBeVisible();
  await expect(banner).toBeHidden();
  await expect
    .poll(phone.pendingNotices)
    .toMatchObject([{ title: "Team meeting – time to start" }]);
});
