import { expectPicture, expectReminders, turnTo } from "../support/calendar";
import { expect, test } from "../support/fixtures";
import { day, photo } from "../support/plans";
import {
  button,
  checkbox,
  fill,
  heading,
  pickFiles,
  radio,
  row,
  tap,
  text,
} from "../support/screen";
import { instantAt } from "../support/time";

const EMPTY = "No events yet. Add your first one.";

/** Today, 10 minutes from now, with a photo, a description and a 5-minute reminder. */
async function createSwimming(page) {
  await expect(text(page, EMPTY)).toBeVisible();
  await tap(page, "Add event");
  await fill(page, {
    Title: "Swimming",
    Time: "09:10",
    "Description (optional)": "Bring a towel.",
  });
  await radio(page, "5 minutes before").click();
  await tap(page, "Add a picture");
  await pickFiles(page, "Gallery", await photo("teal", 2000, 1500));
  await expect(button(page, "Change the picture")).toBeVisible();
  await tap(page, "Save");
}

test("check 1: a new account sees the empty message and the add button", async ({
  server,
  openPhone,
}) => {
  const { page } = await openPhone(await server.addAccount());

  await expect(heading(page, "Upcoming")).toBeVisible();
  await expect(text(page, EMPTY)).toBeVisible();
  await expect(button(page, "Add event")).toBeVisible();
});

test("check 2: a new event appears in Upcoming with its thumbnail", async ({
  server,
  openPhone,
}) => {
  const alex = await server.addAccount();
  const { page } = await openPhone(alex);

  await createSwimming(page);

  await expect(heading(page, "Today")).toBeVisible();
  await expect(row(page, "Swimming")).toContainText("9:10");
  await expectPicture(row(page, "Swimming"), 1600);
  await expect
    .poll(() => server.records(alex, "picture"))
    .toMatchObject([{ width: 1600, height: 1200 }]);
});

test("check 3: the reminder rings on time and opens its event", async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(await server.addAccount());
  const { page } = phone;
  await createSwimming(page);
  await expectReminders(phone, [instantAt("09:05")]);

  await phone.jumpTo(instantAt("09:05"));

  await expect(text(phone.notices, /^Starts at 0?9:10$/)).toBeVisible();
  await text(phone.notices, "Swimming – time to start").click();
  await expect(heading(page, "Swimming")).toBeVisible();
  await expect(text(page, "Bring a towel.")).toBeVisible();
});

test("check 6: days beyond the planning range are greyed out and refused", async ({
  server,
  openPhone,
}) => {
  const alex = await server.addAccount();
  await server.admin(["accounts", "set-limit", alex.email!, "14"]);
  const { page } = await openPhone(alex);

  await tap(page, "Days");
  await expect(await turnTo(page, 14)).toBeEnabled();
  // Where the range ends with a month, the next one cannot be opened.
  const beyond =
    day(15).endsWith("-01") ?
      button(page, "Next month")
    : await turnTo(page, 15, 14);
  await expect(beyond).toBeDisabled();
  await expect(beyond).not.toHaveCSS("opacity", "1");

  await tap(page, "Back");
  await tap(page, "Add event");
  await fill(page, { Title: "Dentist", Date: day(20) });
  await tap(page, "Save");
  await expect(text(page, "Beyond your planning range")).toBeInViewport();
  expect(await server.records(alex, "event")).toEqual([]);
});

test("check 7: an event made offline shows at once and later reaches a second device", async ({
  server,
  openPhone,
}) => {
  const alex = await server.addAccount();
  const phone = await openPhone(alex);
  await expect(text(phone.page, EMPTY)).toBeVisible();
  await phone.goOffline();

  await tap(phone.page, "Add event");
  await fill(phone.page, { Title: "Lunch", Time: "12:30" });
  await tap(phone.page, "Save");
  await expect(row(phone.page, "Lunch")).toContainText("12:30");
  await expect(text(phone.page, /1 change will be sent later/)).toBeVisible();
  expect(await server.records(alex, "event")).toEqual([]);

  await phone.goOnline();
  await expect.poll(() => server.records(alex, "event")).toHaveLength(1);
  const tablet = await openPhone(alex);
  await expect(row(tablet.page, "Lunch")).toContainText("12:30");
});

test("check 10: a banner says that reminders are off until they are allowed", async ({
  server,
  openPhone,
}) => {
  const { page } = await openPhone(await server.addAccount(), {
    denied: ["notifications"],
  });

  await text(page, "Reminders are off").click();
  await checkbox(page, "Allow notifications").check();
  await tap(page, "Back to the app");

  await expect(text(page, "Reminders are off")).toBeHidden();
});
