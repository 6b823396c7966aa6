import { HOUR, SECOND } from "@picture-steps/core/days";
import * as make from "../../../dev/server/samples/records";
import { expectReminders, nowCard } from "../support/calendar";
import { expect, test } from "../support/fixtures";
import { addPlan, edited } from "../support/plans";
import { button, checkbox, heading, radio, tap, text } from "../support/screen";
import { at, instantAt } from "../support/time";

const tea = { title: "Make tea", steps: ["Fill", "Boil", "Pour"] };
const questions = [{ type: "yesno" as const, prompt: "Was it easy?" }];

const resumeBar = (page) => button(page, /go on$/);

test("a run keeps its steps while open, resumes within 12 hours and is abandoned after", async ({
  server,
  openPhone,
}) => {
  const alex = await server.addAccount();
  const { instruction, event } = await addPlan(server, alex, {
    ...tea,
    startAt: at("07:00", -1),
  });
  const startedAt = instantAt("07:00", -1);
  const phone = await openPhone(alex, { now: startedAt });
  const { page } = phone;
  const runs = () => server.records(alex, "run");
  await tap(page, "Start");
  await expect(text(page, "Fill")).toBeVisible();

  const steps = [
    { id: "new", text: "Wash hands", pictureId: null },
    ...instruction.record.steps,
  ];
  await server.save(alex, [
    edited(instruction, { steps }),
    make.event(alex, { title: "Lunch", startAt: at("12:00") }),
  ]);
  await phone.reconnect();
  await expectReminders(phone, [instantAt("12:00")]);
  await tap(page, "Next");
  await expect(text(page, "Boil")).toBeVisible();
  await expect(text(page, "2 / 3")).toBeVisible();
  await tap(page, "Close");
  await expect.poll(runs).toMatchObject([{ lastStepIndex: 1 }]);

  await phone.jumpTo(startedAt + 11 * HOUR);
  await expect(resumeBar(page)).toContainText("Step 3 of 4");
  await resumeBar(page).click();
  await tap(page, "Do it now");
  await expect(text(page, "Boil")).toBeVisible();
  await expect.poll(runs).toMatchObject([{ lastStepIndex: 2 }]);

  await phone.jumpTo(startedAt + 24 * HOUR);
  await expect(heading(page, "Upcoming")).toBeVisible();
  await expect(resumeBar(page)).toBeHidden();
  await phone.reconnect();
  await expect
    .poll(runs)
    .toMatchObject([{ state: "abandoned", eventId: event.record.id }]);
});

test("practice for another day, done with Tab and Enter, marks nothing done", async ({
  server,
  openPhone,
}) => {
  const alex = await server.addAccount();
  await addPlan(server, alex, { ...tea, startAt: at("09:00", 1) });
  const phone = await openPhone(alex);
  const { page } = phone;

  for (const name of [
    "Start",
    "Practise",
    "Next",
    "Next",
    "Done",
    "Back to my day",
  ]) {
    const control = button(page, name);
    await control.click({ trial: true });
    while (!(await control.evaluate((node) => node === document.activeElement)))
      await page.keyboard.press("Tab");
    await page.keyboard.press("Enter");
  }

  await expect
    .poll(() => server.records(alex, "run"))
    .toMatchObject([{ state: "completed", eventId: null }]);
  await expect(nowCard(page)).toContainText("Make tea");
  await expectReminders(phone, [instantAt("09:00", 1)]);
});

test("a timer follows the wall clock, chimes once and never moves on by itself", async ({
  server,
  openPhone,
}) => {
  const alex = await server.addAccount();
  await addPlan(server, alex, {
    title: "Rice",
    steps: [{ text: "Simmer", durationSec: 1200 }, "Serve"],
  });
  const phone = await openPhone(alex);
  const { page } = phone;
  const timer = page.getByRole("timer");
  await button(page, "Start").waitFor();
  await page.clock.setFixedTime(instantAt("09:05"));
  await tap(page, "Start");
  await expect(timer).toHaveText("20:00 left");

  await tap(page, "Close");
  await phone.rotate();
  await page.clock.setFixedTime(instantAt("09:20"));
  await resumeBar(page).click();
  await expect(timer).toHaveText("5:00 left");
  await expect(
    page.getByRole("progressbar", { name: "Timer" })
  ).toHaveAttribute("aria-valuenow", "25");
  expect(phone.played).toEqual([]);

  await page.clock.setFixedTime(instantAt("09:26"));
  await expect(text(page, "Time is up")).toBeVisible();
  await tap(page, "Start the timer again");
  await expect(timer).toHaveText("20:00 left");
  await expect(text(page, "Simmer")).toBeVisible();
  await expect
    .poll(() => phone.played)
    .toEqual([expect.stringContaining("chime")]);
});

test("a shaky double tap moves one step and answers nothing", async ({
  server,
  openPhone,
}) => {
  const alex = await server.addAccount();
  await addPlan(server, alex, { ...tea, questions });
  const { page } = await openPhone(alex);
  await tap(page, "Start");

  async function tapTwice(name: string) {
    await button(page, name).hover();
    await page.clock.pauseAt(
      (await page.evaluate(() => Date.now())) + 60 * SECOND
    );
    for (let count = 0; count < 2; count++) {
      await page.mouse.down();
      await page.mouse.up();
      await page.clock.runFor(150);
    }
    await page.clock.resume();
  }

  for (const step of ["Boil", "Pour", "Was it easy?"]) {
    await tapTwice("Next");
    await expect(text(page, step)).toBeVisible();
  }
  await expect(page.getByRole("radio", { checked: true })).toHaveCount(0);
  await expect(text(page, "Choose an answer first.")).toBeHidden();

  await radio(page, "Yes").click();
  await tapTwice("Submit");
  await expect(heading(page, "Upcoming")).toBeVisible();
  await expect.poll(() => server.records(alex, "answer")).toHaveLength(1);
});

test("a whole run is read aloud, up to what comes next", async ({
  server,
  openPhone,
}) => {
  const alex = await server.addAccount({ simpleView: true });
  await addPlan(server, alex, { ...tea, questions });
  await addPlan(server, alex, { title: "Lunch", startAt: at("12:00") });
  const { page, spoken } = await openPhone(alex);

  for (const name of ["Start", "Next", "Next", "Next"]) await tap(page, name);
  await radio(page, "Yes").click();
  await tap(page, "Submit");

  await expect(checkbox(page, "Done: Make tea")).toBeChecked();
  await expect
    .poll(() => spoken)
    .toEqual([
      expect.stringMatching(/^Now. Make tea. Today, 0?9:00/),
      ...tea.steps,
      "Was it easy? Yes or no?",
      "Done",
      "Coming. Lunch. Today, 12:00.",
    ]);
});
