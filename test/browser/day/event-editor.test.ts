import { weekdayOf } from "@picture-steps/core/days";
import { dayIn, timeOf, toLocal } from "@picture-steps/core/zones";
import * as make from "../../../dev/server/samples/records";
import {
  expectPicture,
  expectReminders,
  nowCard,
  openCalendarOf,
  turnTo,
} from "../support/calendar";
import { expect, test } from "../support/fixtures";
import { addPlan, addSupporter, daily, day, photo } from "../support/plans";
import {
  answer,
  button,
  checkbox,
  field,
  fill,
  heading,
  pickFiles,
  radio,
  row,
  tap,
  text,
} from "../support/screen";
import { at, instantAt } from "../support/time";

const DURATION = "Minutes it takes (optional)";

const weekday = (page, daysAhead: number) =>
  checkbox(page, new Date(day(daysAhead)).toUTCString().slice(0, 3));

const hasLastDay = (page) =>
  page.getByRole("switch", { name: "Has a last day" });

test("the editor names each fault, then saves every field", async ({
  server,
  openPhone,
}) => {
  const alex = await server.addAccount();
  const bag = make.instruction(alex, "Pack the bag", [{ text: "Towel" }]);
  await server.save(alex, [bag]);
  const phone = await openPhone(alex);
  const { page } = phone;
  await tap(page, "Days");
  await (await turnTo(page, 8)).click();
  await tap(page, "Add event");
  await expect(field(page, "Date")).toHaveValue(day(8));

  await radio(page, "Weekly").click();
  await weekday(page, 8).uncheck();
  await fill(page, { Title: "  ", [DURATION]: "1.5" });
  await tap(page, "Save");
  await expect(page.getByRole("alert")).toContainText([
    "Not saved yet.",
    "Fill this in.",
    "Choose at least one day.",
    "Type a whole number from 1 to 1440.",
  ]);

  await weekday(page, 10).check();
  await hasLastDay(page).click();
  await fill(page, { Title: "x".repeat(81), [DURATION]: " 45 " });
  await expect(page.getByRole("alert")).toHaveText([
    /Not saved yet/,
    /80 characters or fewer/,
  ]);
  await fill(page, { Title: " Swimming ", "Last day": day(9) });
  await expect(text(page, "The last day is before the first.")).toBeVisible();

  await fill(page, {
    Time: "16:00",
    "Last day": day(16),
    "Description (optional)": "At the big pool",
  });
  await weekday(page, 8).check();
  await radio(page, "30 minutes before").click();
  await tap(page, "Choose an instruction");
  await answer(page, /Pack the bag/);
  await expect(page.getByRole("alert")).toHaveCount(0);
  await tap(page, "Save");

  await row(page, "Swimming").click();
  for (const fact of [
    "At the big pool",
    /, 16:00$/,
    "45 minutes",
    /^Every .+, .+ until/,
    "1 step",
  ])
    await expect(text(page, fact)).toBeVisible();
  await expectReminders(
    phone,
    [8, 10, 15].map((ahead) => instantAt("15:30", ahead))
  );
  await expect
    .poll(() => server.records(alex, "event"))
    .toMatchObject([
      {
        title: "Swimming",
        startAt: at("16:00", 8),
        durationMin: 45,
        endDate: day(16),
        instructionId: bag.record.id,
      },
    ]);
});

test("a draft for a client outlives rotation and a restart, and so does whose it is", async ({
  server,
  openPhone,
}) => {
  const alex = await server.addAccount();
  const { page, rotate } = await openPhone(await addSupporter(server, alex));
  await openCalendarOf(page, "Alex");
  await tap(page, "Add event");
  await fill(page, { Title: "Lunch", Time: "12:30" });
  await tap(page, "Add a picture");
  await pickFiles(page, "Camera", await photo("orange"));
  await expectPicture(button(page, "Change the picture"), 400);
  await rotate();
  await tap(page, "Cancel");
  await answer(page, "Keep editing");

  await page.reload();

  await expect(field(page, "Title")).toHaveValue("Lunch");
  await expectPicture(button(page, "Change the picture"), 400);
  await tap(page, "New instruction");
  await expect(heading(page, "New instruction")).toBeVisible();
  await fill(page, { Title: "Make soup", "Step 1": "Open the tin" });
  await tap(page, "Save");
  await expect(row(page, "Make soup")).toBeVisible();
  await tap(page, "Save");

  await expect.poll(() => server.records(alex, "event")).toHaveLength(1);
  const [soup] = await server.records(alex, "instruction");
  expect(await server.records(alex, "event")).toMatchObject([
    { title: "Lunch", startAt: at("12:30"), instructionId: soup.id },
  ]);

  await tap(page, "Add event");
  await fill(page, { Title: "Never mind", Time: "08:00" });
  await expect(text(page, /That time has passed/)).toBeVisible();
  await tap(page, "Cancel");
  await answer(page, "Leave");
  await expect(heading(page, "Upcoming")).toBeVisible();
  await page.reload();
  await expect(heading(page, "Upcoming")).toBeVisible();
});

test("an edit from another zone leaves the series on its own clock", async ({
  server,
  openPhone,
}) => {
  const alex = await server.addAccount();
  const startAt = at("10:00", -3);
  await addPlan(server, alex, { title: "Tablets", startAt, repeat: daily });
  const next = instantAt("10:00");
  const timezoneId = ["Pacific/Pago_Pago", "Pacific/Kiritimati"].find(
    (zone) => dayIn(next, zone) !== day(0)
  )!;
  const phone = await openPhone(alex, { timezoneId });
  const { page } = phone;

  await text(nowCard(page), "Tablets").click();
  await tap(page, "Edit");
  await expect(field(page, "Time")).toHaveValue(
    timeOf(toLocal(next, timezoneId))
  );
  await hasLastDay(page).click();
  await fill(page, {
    Title: "White tablets",
    "Last day": dayIn(instantAt("10:00", 1), timezoneId),
  });
  await tap(page, "Save");

  await expect(heading(page, "White tablets")).toBeVisible();
  await expectReminders(phone, [next, instantAt("10:00", 1)]);
  await expect
    .poll(() => server.records(alex, "event"))
    .toMatchObject([{ title: "White tablets", startAt, endDate: day(1) }]);
});

test("a new weekday and time leave the past weeks as they were", async ({
  server,
  openPhone,
}) => {
  const alex = await server.addAccount({ futureDaysLimit: 7 });
  const { event } = await addPlan(server, alex, {
    title: "Gym",
    startAt: at("09:00", -26),
    repeat: { kind: "weekly", weekdays: [weekdayOf(day(-5))] },
  });
  const { id: eventId, updatedAt } = event.record;
  await server.save(alex, [
    make.mark(alex, { eventId, occurrenceDate: day(-5), updatedAt }),
  ]);
  const phone = await openPhone(alex);
  const { page } = phone;

  await row(page, "Gym").click();
  await tap(page, "Edit");
  await weekday(page, 2).uncheck();
  await weekday(page, 3).check();
  await fill(page, { Time: "10:00" });
  await tap(page, "Save");
  await expect(row(page, "Gym")).toContainText("10:00");
  await expectReminders(phone, [instantAt("10:00", 3)]);

  await tap(page, "Days");
  await (await turnTo(page, -5)).click();
  await expect(row(page, "Gym")).toContainText("9:00");
  await expect(checkbox(page, "Done: Gym")).toBeChecked();
  await tap(page, "Back");
  await (await turnTo(page, -4, -5)).click();
  await expect(text(page, "Nothing was planned for this day.")).toBeVisible();
});
