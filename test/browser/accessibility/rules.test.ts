import type { Locator, Page } from "@playwright/test";
import * as make from "../../../dev/server/samples/records";
import { expect, test } from "../support/fixtures";
import {
  answer,
  button,
  checkbox,
  dialog,
  field,
  fill,
  radio,
  row,
  tap,
  text,
} from "../support/screen";
import { at, instantAt } from "../support/time";
import { displays, emulateDisplays } from "./display";
import { addExtremes } from "./extremes";

const places = ["Step", "Question"].flatMap((kind) =>
  [1, 2, 3].map((number) => `${kind} ${number} of 3`)
);
const answers = { "Question 1 of 3": "Yes", "Question 2 of 3": "Easy" };

const onward = (page: Page) => button(page, /^(Next|Submit)$/);

const reach = (page: Page, name: string) =>
  page.getByRole("progressbar", { name }).waitFor();

test("Next and Back never move, and turning the phone loses no place or answer", async ({
  server,
  openPhone,
}) => {
  const { page } = await openPhone((await addExtremes(server)).user);
  const showOn = await emulateDisplays(page);
  await tap(page, "Start");

  const firstSeen = {};
  for (const place of places) {
    await reach(page, place);
    if (answers[place]) await radio(page, answers[place]).click();
    for (const [name, display] of Object.entries(displays)) {
      await showOn(display);
      await reach(page, place);
      const boxes = () =>
        Promise.all(
          [button(page, "Back"), onward(page)].map((b) => b.boundingBox())
        );
      firstSeen[name] ??= await boxes();
      await expect.poll(boxes, `${place}, ${name}`).toEqual(firstSeen[name]);
    }
    if (answers[place]) await expect(radio(page, answers[place])).toBeChecked();
    await onward(page).click();
  }
  await expect(button(page, "Days")).toBeVisible();
});

test("a run can be finished with Tab and Enter, and announces each change", async ({
  server,
  openPhone,
}) => {
  const { page } = await openPhone((await addExtremes(server)).user);
  async function enter(control: Locator) {
    // A trial only waits until the guard against double taps has lifted.
    await control.click({ trial: true });
    while (!(await control.evaluate((element) => element.matches(":focus"))))
      await page.keyboard.press("Tab");
    await page.keyboard.press("Enter");
  }

  await enter(button(page, "Start"));
  for (const [index, place] of places.entries()) {
    await expect(page.getByRole("status")).toHaveText(`${(index % 3) + 1} / 3`);
    if (answers[place]) await enter(radio(page, answers[place]));
    await enter(onward(page));
  }
  await expect(checkbox(page, /^Done: Laundry/)).toBeChecked();
});

test("turning the phone keeps a draft and its open sheet, and leaving asks first", async ({
  server,
  openPhone,
}) => {
  const { page, rotate } = await openPhone(await server.addAccount());
  await tap(page, "Add event");
  await fill(page, { Title: "Dentist" });
  await tap(page, "Add a picture");
  await fill(page, { "Search pictures": "tooth" });

  await rotate();
  await expect(button(page, "Close")).toBeInViewport();
  await expect(field(page, "Search pictures")).toHaveValue("tooth");
  await answer(page, "Close");
  await tap(page, "Cancel");
  await answer(page, "Keep editing");
  await expect(field(page, "Title")).toHaveValue("Dentist");
});

test("a long step can be read to its end without a swipe", async ({
  server,
  openPhone,
}) => {
  const { page } = await openPhone((await addExtremes(server)).user);
  await tap(page, "Start");
  await reach(page, "Step 1 of 3");
  const words = text(page, /^Sort and then/);
  await expect(words).not.toBeInViewport({ ratio: 1 });
  await expect(page.getByRole("timer")).toBeInViewport();
  await expect(button(page, /^Listen/)).toBeInViewport();

  await tap(page, "Show what is below");
  await expect(button(page, "Show what is below")).toBeHidden();
});

test("a refused save brings the faulty date into view", async ({
  server,
  openPhone,
}) => {
  const { page } = await openPhone(await server.addAccount(), {
    viewport: { width: 320, height: 568 },
  });
  await tap(page, "Add event");
  await fill(page, { Title: "Dentist", Date: "2020-01-01" });
  await field(page, "Description (optional)").scrollIntoViewIfNeeded();
  await expect(field(page, "Date")).not.toBeInViewport();

  await tap(page, "Save");
  await expect(text(page, "That day has passed.")).toBeInViewport();
});

test("a sheet also closes by a tap outside, Escape or a pull on its handle", async ({
  server,
  openPhone,
}) => {
  const { page } = await openPhone(await server.addAccount());
  const topOfClose = async () => (await button(page, "Close").boundingBox())!.y;
  async function pullDown() {
    await page.mouse.move(195, (await topOfClose()) - 12);
    await page.mouse.down();
    await page.mouse.move(195, 800, { steps: 5 });
    await page.mouse.up();
  }

  await tap(page, "Add event");
  for (const close of [
    () => page.mouse.click(195, 2),
    () => page.keyboard.press("Escape"),
    pullDown,
  ]) {
    await tap(page, "Add a picture");
    await expect.poll(topOfClose).toBeCloseTo(33, 0);
    await close();
    await expect(dialog(page), String(close)).toBeHidden();
  }
});

test("a lost change is still shown after its toast has gone", async ({
  server,
  openPhone,
}) => {
  const { page, jumpTo } = await openPhone((await addExtremes(server)).user);
  const notice = button(page, /^One of your changes/);
  await notice.waitFor();
  await jumpTo(instantAt("09:05"));
  await expect(page.getByText("Someone else changed")).toBeHidden();
  await expect(notice).toBeVisible();
});

for (const [reducedMotion, effect, transform, opacity] of [
  ["no-preference", "shrinks", "matrix(0.95, 0, 0, 0.95, 0, 0)", "1"],
  ["reduce", "only dims where motion is reduced", "none", "0.6"],
] as const) {
  test(`a pressed button ${effect}`, async ({ openPhone }) => {
    const { page } = await openPhone(null, { reducedMotion });
    const pressed = button(page, "Sign in");
    await pressed.hover();
    await page.mouse.down();
    await expect(pressed).toHaveCSS("opacity", opacity);
    await expect(pressed).toHaveCSS("transform", transform);
  });
}

for (const [locale, time, date, firstWeekday] of [
  ["en-US", /\b4:30\sPM/, /^\w+day, \w+ \d+$/, "Sun"],
  ["en-GB", /16:30/, /^\w+day \d+ \w+$/, "Mon"],
] as const) {
  test(`the clock, dates and first weekday follow the locale ${locale}`, async ({
    server,
    openPhone,
  }) => {
    const alex = await server.addAccount();
    await server.save(alex, [
      make.event(alex, { title: "Tea", startAt: at("16:30") }),
    ]);
    const { page } = await openPhone(alex, { locale });
    await expect(text(row(page, "Tea"), time)).toBeVisible();
    await expect(text(page, date)).toBeVisible();

    const weekdays = page.getByText(/^(Sun|Mon)$/);
    await tap(page, "Days");
    await expect(weekdays.first()).toHaveText(firstWeekday);
    const column = await weekdays.first().boundingBox();
    const cell = await button(page, new RegExp(`^${firstWeekday}`))
      .first()
      .boundingBox();
    expect(cell!.x).toBeCloseTo(column!.x, 0);

    await tap(page, "Back");
    await tap(page, "Add event");
    await radio(page, "Weekly").click();
    await expect(weekdays.first()).toHaveText(firstWeekday);
  });
}
