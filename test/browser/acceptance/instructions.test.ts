import * as make from "../../../dev/server/samples/records";
import { openCalendarOf } from "../support/calendar";
import { expect, test } from "../support/fixtures";
import { addPlan, addSupporter, photo } from "../support/plans";
import {
  answer,
  button,
  checkbox,
  dialog,
  fill,
  heading,
  openTab,
  radio,
  row,
  tap,
  text,
} from "../support/screen";
import { at, today } from "../support/time";

/** Three steps, of which the second has no picture. */
async function addTea(server, owner) {
  const pictureId = await server.addPicture(owner, (await photo("tan")).buffer);
  return addPlan(server, owner, {
    title: "Make tea",
    steps: [
      { text: "Fill the kettle", pictureId },
      "Switch it on",
      { text: "Pour the water", pictureId },
    ],
  });
}

test("check 4: going through an instruction records a completed run", async ({
  server,
  openPhone,
}) => {
  const alex = await server.addAccount();
  const { event } = await addTea(server, alex);
  const { page } = await openPhone(alex);
  const runs = () => server.records(alex, "run");

  await row(page, "Make tea").click();
  await expect(text(page, "3 steps")).toBeVisible();
  await tap(page, "Start");
  await expect(
    page.getByRole("img", { name: "Fill the kettle" })
  ).toBeVisible();
  await expect.poll(runs).toMatchObject([{ state: "in_progress" }]);

  await tap(page, "Next");
  await expect(text(page, "Switch it on")).toBeVisible();
  await expect(page.getByRole("img")).toHaveCount(0);

  await tap(page, "Next");
  await expect(text(page, "3 / 3")).toBeVisible();
  await tap(page, "Done");
  await expect(heading(page, "Done")).toBeVisible();
  await expect
    .poll(runs)
    .toMatchObject([
      { state: "completed", eventId: event.record.id, occurrenceDate: today },
    ]);
});

test("check 5: a support person's survey follows the run, and they see its answer", async ({
  server,
  openPhone,
}) => {
  const alex = await server.addAccount();
  await addPlan(server, alex, { title: "Walk", steps: ["Go to the pond"] });
  const support = await openPhone(await addSupporter(server, alex));

  await openCalendarOf(support.page, "Alex");
  await openTab(support.page, "Instructions");
  await row(support.page, "Walk").click();
  await tap(support.page, "Edit");
  await tap(support.page, "Add survey");
  await fill(support.page, { "Question 1": "Was it easy?" });
  await tap(support.page, "Save");
  await expect(button(support.page, "Edit survey")).toBeVisible();
  await tap(support.page, "Save");
  await expect.poll(() => server.records(alex, "survey")).toHaveLength(1);

  const { page } = await openPhone(alex);
  await tap(page, "Start");
  await tap(page, "Next");
  await expect(text(page, "Was it easy?")).toBeVisible();
  await radio(page, "Yes").click();
  await tap(page, "Submit");
  await expect(heading(page, "Upcoming")).toBeVisible();
  await expect(checkbox(page, "Done: Walk")).toBeChecked();
  await expect.poll(() => server.records(alex, "answer")).toHaveLength(1);

  await support.reconnect();
  await tap(support.page, "Survey results");
  await expect(text(support.page, "Was it easy?")).toBeVisible();
  await expect(text(support.page, "Yes")).toBeVisible();
});

test("check 9: rotating the Runner puts picture and text side by side on the same step", async ({
  server,
  openPhone,
}) => {
  const alex = await server.addAccount();
  await addTea(server, alex);
  const { page, rotate } = await openPhone(alex);
  await tap(page, "Start");
  await tap(page, "Next");
  await tap(page, "Next");

  async function placeOfText() {
    const picture = await page
      .getByRole("img", { name: "Pour the water" })
      .boundingBox();
    const words = await text(page, "Pour the water").boundingBox();
    if (!picture || !words) return null;
    return {
      below: words.y >= picture.y + picture.height,
      beside: words.x >= picture.x + picture.width,
    };
  }
  await expect.poll(placeOfText).toEqual({ below: true, beside: false });
  await rotate();
  await expect.poll(placeOfText).toEqual({ below: false, beside: true });
  await expect(text(page, "3 / 3")).toBeVisible();
});

test("check 11: deleting a linked instruction leaves both events, without Start", async ({
  server,
  openPhone,
}) => {
  const alex = await server.addAccount();
  const teeth = make.instruction(alex, "Brush teeth", [{ text: "Brush" }]);
  const instructionId = teeth.record.id;
  await server.save(alex, [
    teeth,
    make.event(alex, { title: "Morning", startAt: at("09:00"), instructionId }),
    make.event(alex, { title: "Evening", startAt: at("21:00"), instructionId }),
  ]);
  const { page } = await openPhone(alex);
  await expect(button(page, "Start")).toBeVisible();

  await openTab(page, "Instructions");
  await row(page, "Brush teeth").click();
  await tap(page, "Delete");
  await expect(dialog(page)).toContainText("2 events use it.");
  await answer(page, "Delete");

  await openTab(page, "Upcoming");
  for (const title of ["Morning", "Evening"]) {
    await row(page, title).click();
    await expect(heading(page, title)).toBeVisible();
    await expect(button(page, "Start")).toBeHidden();
    await tap(page, "Back");
  }
});
