import { expectReminders, nowCard } from "../support/calendar";
import { expect, test } from "../support/fixtures";
import { addPlan, addSupporter, daily, day, edited } from "../support/plans";
import {
  answer,
  button,
  checkbox,
  fill,
  heading,
  openTab,
  row,
  tap,
  text,
} from "../support/screen";
import { at, instantAt } from "../support/time";

async function swipe(
  page,
  item,
  [from, ...path] = [280, 240, 200, 160, 120, 80]
) {
  await item.scrollIntoViewIfNeeded();
  const { y, height } = await item.boundingBox();
  const screen = await page.context().newCDPSession(page);
  const touch = (type: string, ...xs: number[]) =>
    screen.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: xs.map((x) => ({ x, y: y + height / 2 })),
    });
  await touch("touchStart", from);
  for (const x of path) await touch("touchMove", x);
  await touch("touchEnd");
}

async function swipeAway(page, item) {
  await item.tap({ trial: true });
  await swipe(page, item);
  await tap(page, "Delete");
}

test("the Now card follows the day, and ticks can be undone", async ({
  server,
  openPhone,
}) => {
  const alex = await server.addAccount();
  await addPlan(server, alex, { title: "Breakfast", startAt: at("08:00") });
  await addPlan(server, alex, {
    title: "Lunch",
    startAt: at("12:00"),
    durationMin: 40,
  });
  const phone = await openPhone(alex, { now: instantAt("08:20") });
  const { page } = phone;
  const card = nowCard(page);
  const lunchBox = checkbox(page, "Done: Lunch");
  await expect(card).toContainText(/Waiting.*Breakfast/);

  await lunchBox.click();
  await expect(heading(page, "It is not time yet")).toBeVisible();
  await answer(page, "Mark as done");
  await expect(lunchBox).toBeChecked();
  await expectReminders(phone, []);
  await lunchBox.click();
  await expectReminders(phone, [instantAt("12:00")]);

  await page.clock.setFixedTime(instantAt("11:30"));
  await expect(card).toContainText(/Coming.*Lunch.*In 30 minutes/);
  await expect(row(page, "Breakfast")).toContainText("Missed");

  await page.clock.setFixedTime(instantAt("12:10"));
  await expect(card).toContainText(/Now.*Lunch.*30 minutes left/);
  await expect(card.getByRole("progressbar")).toHaveAttribute(
    "aria-valuenow",
    "75"
  );
  await expect(phone.notices).toHaveCount(1);
  await tap(card, "Done");
  await expect(lunchBox).toBeChecked();
  await expect(phone.notices).toHaveCount(0);
  await expect(card).toBeHidden();
});

test("tablets that were taken are ticked, and Start says so first", async ({
  server,
  openPhone,
}) => {
  const alex = await server.addAccount();
  await addPlan(server, alex, { title: "Tablets", steps: ["Swallow"] });
  await addPlan(server, alex, {
    title: "Walk",
    steps: ["Go out"],
    startAt: at("09:30"),
  });
  const phone = await openPhone(alex);
  const { page } = phone;
  await tap(page, "Start");
  await tap(page, "Done");
  await expect(text(page, "Walk")).toBeVisible();
  await expectReminders(phone, [instantAt("09:30")]);

  // The Done screen does not outstay the morning.
  await page.clock.setFixedTime(instantAt("12:00"));
  await tap(page, "Dismiss");

  await expect(checkbox(page, "Done: Tablets")).toBeChecked();
  for (const [title, caution] of [
    ["Tablets", "Already done"],
    ["Walk", "This was missed"],
  ]) {
    await row(page, title).click();
    await tap(page, "Start");
    await expect(heading(page, caution)).toBeVisible();
    await tap(page, "Go back");
    await tap(page, "Back");
  }
  await expect
    .poll(() => server.records(alex, "run"))
    .toMatchObject([{ state: "completed" }]);
});

test("one day is cancelled, restored and moved while the others stand", async ({
  server,
  openPhone,
}) => {
  const alex = await server.addAccount();
  await addPlan(server, alex, {
    title: "Swimming",
    startAt: at("16:00"),
    repeat: daily,
    endDate: day(1),
  });
  const phone = await openPhone(alex);
  const { page } = phone;
  const rows = row(page, "Swimming");
  const nextTime = instantAt("16:00", 1);

  await rows.first().click();
  await tap(page, "Cancel this day");
  await expectReminders(phone, [nextTime]);
  await tap(page, "Back");
  await expect(rows.first()).toContainText("Cancelled");
  await expect(text(rows.first(), "Swimming")).toHaveCSS(
    "text-decoration-line",
    "line-through"
  );
  await expect(nowCard(page)).toContainText("Tomorrow");

  await rows.first().click();
  await tap(page, "Restore this day");
  await expectReminders(phone, [instantAt("16:00"), nextTime]);

  await tap(page, "Move this day");
  await fill(page, { Date: day(31) });
  await tap(page, "Move");
  await expect(text(page, "Beyond your planning range")).toBeVisible();
  await fill(page, { Date: day(0), Time: "17:50" });
  await answer(page, "Move");
  await expect(text(page, "Moved to Today, 17:50")).toBeVisible();
  await expectReminders(phone, [instantAt("17:50"), nextTime]);
});

test("deleting asks first, by button or swipe, and can be undone", async ({
  server,
  openPhone,
}) => {
  const alex = await server.addAccount();
  await addPlan(server, alex, {
    title: "Walk",
    steps: ["Go out"],
    startAt: at("16:00", -3),
    repeat: daily,
    endDate: day(0),
  });
  const phone = await openPhone(alex, { hasTouch: true });
  const { page } = phone;
  const walk = row(page, "Walk");

  await swipeAway(page, walk);
  await answer(page, "Cancel");
  await walk.click();
  await tap(page, "Delete");
  await answer(page, "Delete");
  await expect(
    text(page, /Nothing is planned for the next 7 days/)
  ).toBeVisible();
  await expectReminders(phone, []);
  await tap(page, "Undo");
  await expectReminders(phone, [instantAt("16:00")]);

  await openTab(page, "Instructions");
  await swipeAway(page, walk);
  await answer(page, "Delete");
  await openTab(page, "Upcoming");
  await expect(button(page, "Done")).toBeVisible();
  await tap(page, "Undo");
  await expect(walk).toContainText("1 step");
});

test("a swiped row closes by a tap or a swipe back, and opens nothing", async ({
  server,
  openPhone,
}) => {
  const alex = await server.addAccount();
  await addPlan(server, alex, { title: "Lunch", startAt: at("12:00") });
  const { page } = await openPhone(alex, { hasTouch: true });
  const lunch = row(page, "Lunch");
  const panel = button(page, "Delete");
  await lunch.tap({ trial: true });
  const resting = (await lunch.boundingBox())!;

  for (const close of [
    () => page.mouse.click(120, resting.y + 40),
    () => swipe(page, lunch, [100, 140, 180, 220, 260]),
  ]) {
    await swipe(page, lunch);
    await panel.tap({ trial: true });
    await close();
    await expect(panel).toBeHidden();
    await expect.poll(() => lunch.boundingBox()).toEqual(resting);
    await expect(heading(page, "Upcoming")).toBeVisible();
  }

  await page.mouse.move(280, resting.y + 40);
  await page.mouse.down();
  await page.mouse.move(80, resting.y + 40, { steps: 5 });
  await page.mouse.up();
  await tap(page, "Delete");
  await answer(page, "Cancel");
  await expect(heading(page, "Upcoming")).toBeVisible();
});

test("whoever loses an edit is told, and keeps either version", async ({
  server,
  openPhone,
}) => {
  const alex = await server.addAccount();
  const maria = await addSupporter(server, alex);
  const lunch = await addPlan(server, alex, {
    title: "Lunch",
    startAt: at("12:00"),
  });
  const walk = await addPlan(server, alex, {
    title: "Walk",
    startAt: at("15:00"),
  });
  const phone = await openPhone(alex);
  const { page } = phone;
  await expect(row(page, "Walk")).toBeVisible();

  await phone.goOffline();
  for (const [title, Time] of [
    ["Lunch", "12:15"],
    ["Walk", "15:15"],
  ]) {
    await row(page, title).click();
    await tap(page, "Edit");
    await fill(page, { Time });
    await tap(page, "Save");
    await tap(page, "Back");
  }
  await server.save(maria, [
    edited(lunch.event, { startAt: at("12:45") }),
    edited(walk.event, { startAt: at("15:45") }),
  ]);
  await phone.goOnline();

  await expect(text(page, /Someone else changed the same thing/)).toBeVisible();
  await tap(page, /2 of your changes were not used/);
  const version = (time: string) =>
    page.getByRole("group").filter({ hasText: time });
  const lineOf = (words) => text(version("12:45"), words).locator("..");
  await expect(lineOf(/12:45/)).toHaveCSS("border-left-width", "4px");
  await expect(lineOf("Lunch")).toHaveCSS("border-left-width", "0px");
  await tap(version("12:45"), "Keep this one");
  await expect(version("12:45")).toBeHidden();
  await tap(version("15:15"), "Use mine");

  await expect(text(page, "All your changes are settled.")).toBeVisible();
  await expectReminders(phone, [instantAt("12:45"), instantAt("15:15")]);
  await expect
    .poll(() => server.records(alex, "event"))
    .toContainEqual(
      expect.objectContaining({ title: "Walk", startAt: at("15:15") })
    );
});
