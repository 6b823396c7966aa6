import type { Page } from "@playwright/test";
import { countBy, range } from "es-toolkit";
import * as make from "../../../dev/server/samples/records";
import { expect, test } from "../support/fixtures";
import { photo } from "../support/plans";
import {
  answer,
  button,
  checkbox,
  field,
  fill,
  heading,
  openTab,
  pickFiles,
  radio,
  row,
  tap,
  text,
} from "../support/screen";
import { instantAt } from "../support/time";
import { addMariaWith, addPhoto, withoutSignIn } from "./helpers";

/** Counts what reaches the page from now on. */
async function countInput(page: Page) {
  const counts = await page.evaluateHandle(() => {
    const seen = { taps: 0, typed: 0 };
    addEventListener("pointerdown", () => seen.taps++, true);
    addEventListener("input", () => seen.typed++, true);
    return seen;
  });
  return () => counts.jsonValue();
}

test.describe(() => {
  test.use({ starterPhotos: true });

  test("a ready-made routine is on a client's calendar, daily, in 8 taps", async ({
    server,
    openPhone,
  }) => {
    const [maria, alex] = await addMariaWith(server, {});
    const { page, album, printed } = await openPhone(maria);
    await expect.poll(album).not.toEqual([]);
    await openTab(page, "Clients");
    const input = await countInput(page);

    await row(page, "Alex").click();
    await tap(page, "Add event");
    await tap(page, "New instruction");
    await tap(page, "Use a ready-made routine");
    await answer(page, /^Brush teeth/);
    await tap(page, "Save");
    await radio(page, "Daily").click();
    await expect(field(page, "Title")).toHaveValue("Brush teeth");
    await tap(page, "Save");

    await expect(heading(page, "Tomorrow")).toBeVisible();
    expect(await input()).toEqual({ taps: 8, typed: 0 });
    await expect
      .poll(() => server.records(alex, "event"))
      .toMatchObject([{ title: "Brush teeth", repeat: { kind: "daily" } }]);
    const [{ instructionId }] = await server.records(alex, "event");
    const [{ id, steps }] = await server.records(alex, "instruction");
    expect(instructionId).toBe(id);
    expect(steps.map(({ pictureId }) => pictureId)).not.toContain(null);
    expect(steps.some(({ durationSec }) => durationSec)).toBe(true);

    await test.step("its pictures are credited on paper", async () => {
      await expect(
        row(page, "Brush teeth").last().locator("img")
      ).toBeAttached();
      await tap(page, "Print");
      await expect.poll(() => printed.join()).toContain("OpenMoji");
    });
  });
});

test("an instruction reaches all of 15 clients in 6 taps, and its photos only when asked", async ({
  server,
  openPhone,
}) => {
  const [maria, alex, ...others] = await addMariaWith(
    server,
    withoutSignIn,
    ...range(10, 24).map((number) => ({
      displayName: `Client ${number}`,
      ...withoutSignIn,
    }))
  );
  const pictureId = await addPhoto(server, alex);
  const tea = make.instruction(alex, "Make tea", [
    { text: "Boil water", pictureId },
  ]);
  const survey = make.survey(alex, tea.record.id, [
    { type: "yesno", prompt: "Was it easy?" },
  ]);
  const when = new Date(instantAt("08:00")).toISOString();
  const run = make.run(alex, {
    instructionId: tea.record.id,
    startedAt: when,
    finishedAt: when,
  });
  await server.save(alex, [
    tea,
    survey,
    run,
    make.answer(run.record, survey.record, ["yes"]),
  ]);
  const tablet = await server.signIn(maria);
  const copies = async () =>
    (await tablet.sync()).filter(({ record }) => record.ownerId !== alex.id);
  const copyCounts = async () => countBy(await copies(), ({ type }) => type);
  const { page } = await openPhone(maria);
  await openTab(page, "Clients");
  const input = await countInput(page);

  await row(page, "Alex").click();
  await openTab(page, "Instructions");
  await row(page, "Make tea").click();
  await tap(page, "Copy to clients");
  await tap(page, "Copy to all clients");
  await expect(heading(page, "Share Alex’s photos?")).toBeVisible();
  await answer(page, "Copy without them");

  await expect(text(page, "Copied to 14 clients.")).toBeVisible();
  expect(await input()).toEqual({ taps: 6, typed: 0 });
  await expect.poll(copyCounts).toEqual({ instruction: 14, survey: 14 });
  expect(new Set((await copies()).map(({ record }) => record.ownerId))).toEqual(
    new Set(others.map(({ id }) => id))
  );
  expect(JSON.stringify(await copies())).not.toMatch(
    new RegExp(`${pictureId}|${tea.record.id}`)
  );

  await test.step("one chosen client gets a copy of the photo too", async () => {
    await expect(page.locator("img").last()).toBeAttached();
    await tap(page, "Copy to clients");
    await checkbox(page, "Client 10 Already has one with this name").click();
    await expect(button(page, "Copy to 1 client")).toBeInViewport();
    await tap(page, "Copy to 1 client");
    await answer(page, "Copy with the photos");

    await expect
      .poll(copyCounts)
      .toEqual({ instruction: 15, survey: 15, picture: 1 });
    const [copy] = await server.records(others[0], "picture");
    const instructions = await server.records(others[0], "instruction");
    expect(instructions.map(({ steps }) => steps[0].pictureId)).toEqual([
      null,
      copy.id,
    ]);
  });
});

test("photos become steps, and a duplicate is changed and started by itself", async ({
  server,
  openPhone,
}) => {
  const alex = await server.addAccount();
  const { page } = await openPhone(alex);
  await openTab(page, "Instructions");
  await tap(page, "Add instruction");
  await pickFiles(
    page,
    "Steps from photos",
    await Promise.all([photo("red"), photo("blue")])
  );
  await expect(button(page, "Change the picture: Step 2")).toBeVisible();
  await fill(page, {
    Title: "Feed the cat",
    "Step 1": "Open the tin",
    "Step 2": "Fill the bowl",
  });
  await tap(page, "Save");

  await row(page, "Feed the cat").click();
  await tap(page, "Duplicate");
  await expect(heading(page, "Copy of Feed the cat")).toBeVisible();
  await tap(page, "Edit");
  await fill(page, { Title: "Feed the dog", "Step 1": "Open the bag" });
  await tap(page, "Save");
  await tap(page, "Start now");
  await expect(page.getByAltText("Open the bag")).toBeVisible();
  await tap(page, "Next");
  await tap(page, "Done");

  await expect
    .poll(() => server.records(alex, "run"))
    .toMatchObject([{ state: "completed", eventId: null }]);
  const [{ instructionId }] = await server.records(alex, "run");
  expect(await server.records(alex, "instruction")).toMatchObject([
    { title: "Feed the cat", steps: [{ text: "Open the tin" }, {}] },
    {
      title: "Feed the dog",
      steps: [{ text: "Open the bag" }, {}],
      id: instructionId,
    },
  ]);
});
