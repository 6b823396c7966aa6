import * as make from "../../../dev/server/samples/records";
import { expectReminders } from "../support/calendar";
import { expect, test } from "../support/fixtures";
import { addPlan, addSupporter, daily, day, edited } from "../support/plans";
import {
  answer,
  checkbox,
  field,
  fill,
  heading,
  row,
  tap,
  text,
} from "../support/screen";
import { at, instantAt, today } from "../support/time";

const tablets = { title: "Tablets", steps: ["Swallow with water"] };

const openReminder = ({ notices }) => text(notices, /time to start$/).click();

test("a late reminder, snoozed and tapped after midnight, runs the day it was for", async ({
  server,
  openPhone,
}) => {
  const alex = await server.addAccount();
  await addPlan(server, alex, {
    ...tablets,
    startAt: at("23:50", -1),
    repeat: daily,
    endDate: today,
  });
  const phone = await openPhone(alex, { now: instantAt("23:40", -1) });
  const { page } = phone;
  await expectReminders(phone, [instantAt("23:50", -1), instantAt("23:50")]);

  await page.clock.setFixedTime(instantAt("23:51", -1));
  await tap(page, "Remind me in 5 minutes");
  await expectReminders(phone, [instantAt("23:56", -1), instantAt("23:50")]);
  await expect(phone.notices).toBeHidden();

  await page.clock.setFixedTime(instantAt("00:10"));
  await openReminder(phone);
  await tap(page, "Done");

  await expect
    .poll(() => server.records(alex, "run"))
    .toMatchObject([{ state: "completed", occurrenceDate: day(-1) }]);
  await expectReminders(phone, [instantAt("23:50")]);
});

test("a reminder never takes over a run, and comes back if it is put off", async ({
  server,
  openPhone,
}) => {
  const alex = await server.addAccount();
  await addPlan(server, alex, { title: "Make tea", steps: ["Fill", "Boil"] });
  await addPlan(server, alex, { ...tablets, startAt: at("09:10") });
  const phone = await openPhone(alex);
  const { page } = phone;
  await tap(page, "Start");
  await tap(page, "Next");
  await expectReminders(phone, [instantAt("09:10")]);

  await page.clock.setFixedTime(instantAt("09:10"));
  await openReminder(phone);
  await answer(page, "Remind me later");
  await expect(text(page, "Boil")).toBeVisible();
  await expectReminders(phone, [instantAt("09:15")]);

  await page.clock.setFixedTime(instantAt("09:15"));
  await openReminder(phone);
  await answer(page, "Open it now");
  await expect(text(page, "Swallow with water")).toBeVisible();
  await tap(page, "Done");
  await tap(page, "Back to my day");
  await tap(page, /go on$/);
  await expect(text(page, "Boil")).toBeVisible();
});

test("what was finished on another device is silent, and is never done twice unawares", async ({
  server,
  openPhone,
}) => {
  const alex = await server.addAccount();
  const walk = await addPlan(server, alex, {
    title: "Walk",
    steps: ["Go out"],
    startAt: at("09:20"),
  });
  const dose = await addPlan(server, alex, {
    ...tablets,
    startAt: at("09:30"),
  });
  const finishElsewhere = ({ event: { record } }: typeof walk) =>
    server.save(alex, [
      make.run(alex, {
        instructionId: record.instructionId!,
        eventId: record.id,
        occurrenceDate: today,
        startedAt: record.updatedAt,
        finishedAt: record.updatedAt,
      }),
    ]);
  const phone = await openPhone(alex);
  const { page } = phone;
  await expectReminders(phone, [instantAt("09:20"), instantAt("09:30")]);

  await finishElsewhere(walk);
  await phone.reconnect();
  await expect(checkbox(page, "Done: Walk")).toBeChecked();
  await expectReminders(phone, [instantAt("09:30")]);

  // This time the news comes only after the reminder has been tapped.
  await phone.goOffline();
  await finishElsewhere(dose);
  await phone.jumpTo(instantAt("09:30"));
  await openReminder(phone);
  await expect(text(page, "Swallow with water")).toBeVisible();
  await phone.goOnline();
  await expect(heading(page, "Already done")).toBeVisible();
});

test("a series that a support person deletes falls silent, and its old reminder explains", async ({
  server,
  openPhone,
}) => {
  const alex = await server.addAccount();
  const maria = await addSupporter(server, alex);
  const { event } = await addPlan(server, alex, {
    ...tablets,
    startAt: at("09:10"),
    repeat: daily,
    endDate: day(1),
  });
  const phone = await openPhone(alex);
  const { page } = phone;
  await expectReminders(phone, [instantAt("09:10"), instantAt("09:10", 1)]);
  await phone.goOffline();
  await server.save(maria, [edited(event, { deleted: true })]);

  await phone.jumpTo(instantAt("09:10"));
  await openReminder(phone);
  await phone.goOnline();

  await expect(text(page, /This is not planned any more/)).toBeVisible();
  await expectReminders(phone, []);
  await tap(page, "Go back");
  await expect(heading(page, "Upcoming")).toBeVisible();
  await expect(row(page, "Tablets")).toHaveCount(0);
});

test("a reminder opens over an editor, which is still there afterwards", async ({
  server,
  openPhone,
}) => {
  const alex = await server.addAccount();
  await addPlan(server, alex, { ...tablets, startAt: at("09:10") });
  const phone = await openPhone(alex);
  const { page } = phone;
  await expectReminders(phone, [instantAt("09:10")]);
  await tap(page, "Add event");
  await fill(page, { Title: "Dentist", Date: day(20) });

  await page.clock.setFixedTime(instantAt("09:10"));
  await openReminder(phone);
  await tap(page, "Done");
  await tap(page, "Back to my day");

  await expect(field(page, "Title")).toHaveValue("Dentist");
  await tap(page, "Save");
  await expect(text(page, /^Saved for /)).toBeVisible();
});
