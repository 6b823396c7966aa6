import { addDays, MINUTE, toIso, weekdayOf } from "@picture-steps/core/days";
import {
  deleteEvent,
  detailsOf,
  editEvent,
  setDayCancelled,
} from "@picture-steps/core/series";
import type { Locator } from "@playwright/test";
import { range } from "es-toolkit";
import Papa from "papaparse";
import sharp from "sharp";
import * as make from "../../../dev/server/samples/records";
import { openCalendarOf } from "../support/calendar";
import { expect, test } from "../support/fixtures";
import { daily } from "../support/plans";
import { heading, openTab, radio, row, tap, text } from "../support/screen";
import { at, instantAt, today } from "../support/time";
import { addMariaWith, sharedFile } from "./helpers";

/**
 * In days from today:
 *
 *            planned                        done
 *   Tea      -20 to 0, but -2 is cancelled  -10, -5, -4, -1, 0
 *   Walk     -22, -15, -8, then -3 to 0     -15, -2
 *   Swim     -40 to -5, then deleted        -35, -6, -5
 */
function historyOf(owner: { id: string }) {
  const steps = make.instruction(owner, "Make tea", [
    { text: "Fill the kettle" },
    { text: "Pour the water" },
    { text: "Let it cool" },
  ]);
  const instructionId = steps.record.id;
  const survey = make.survey(owner, instructionId, [
    { type: "yesno", prompt: "Was it easy?" },
    { type: "text", prompt: "Anything else?" },
  ]);

  const tea = make.event(owner, {
    title: "Tea",
    startAt: at("08:00", -20),
    repeat: daily,
    instructionId,
  });
  tea.record = setDayCancelled(tea.record, addDays(today, -2), true);
  const walk = make.event(owner, {
    title: "Walk",
    startAt: at("07:00", -22),
    repeat: { kind: "weekly", weekdays: [weekdayOf(addDays(today, -22))] },
  });
  walk.record = editEvent(
    walk.record,
    { ...detailsOf(walk.record), repeat: daily },
    instantAt("12:00", -4)
  );
  const swim = make.event(owner, {
    title: "Swim",
    startAt: at("16:00", -40),
    repeat: daily,
  });
  swim.record = deleteEvent(swim.record, instantAt("12:00", -4));

  const tick = ({ record }: typeof walk, day: number, done = true) =>
    make.mark(owner, {
      eventId: record.id,
      occurrenceDate: addDays(today, day),
      updatedAt: toIso(instantAt(done ? "17:00" : "17:05", day)),
      done,
    });
  const run = (day: number, lastStepIndex: number, minutes?: number) =>
    make.run(owner, {
      instructionId,
      eventId: tea.record.id,
      occurrenceDate: addDays(today, day),
      startedAt: toIso(instantAt("08:00", day)),
      finishedAt:
        minutes ? toIso(instantAt("08:00", day) + minutes * MINUTE) : null,
      lastStepIndex,
    });
  const finished = [
    run(0, 2, 5),
    run(-1, 2, 4),
    run(-4, 2, 6),
    run(-5, 2, 3),
    run(-10, 2, 55),
  ];

  return [
    ...[steps, survey, tea, walk, swim, ...finished],
    make.event(owner, {
      title: "Dentist",
      startAt: at("10:00", -1),
      deleted: true,
    }),
    ...[run(-3, 1), run(-6, 1), run(-8, 0)],
    ...[tick(walk, -15), tick(walk, -2), tick(walk, -1), tick(walk, -1, false)],
    ...[tick(swim, -35), tick(swim, -6), tick(swim, -5)],
    make.answer(finished[0].record, survey.record, ["yes", "=1+1"]),
    make.answer(finished[1].record, survey.record, [
      "no",
      'Too hot, "kuuma"\nお茶',
    ]),
    make.answer(finished[2].record, survey.record, ["yes", ""]),
  ];
}

/** How high the green stands in each of the seven bars, as a share of the highest. */
async function drawnShares(chart: Locator) {
  const { data, info } = await sharp(await chart.screenshot())
    .raw()
    .toBuffer({ resolveWithObject: true });
  const heights = range(7).map((bar) => {
    const x = Math.floor(((bar + 0.5) * info.width) / 7);
    return range(info.height).filter((y) => {
      const [red, green] = data.subarray((y * info.width + x) * info.channels);
      return green > red + 20;
    }).length;
  });
  return heights.map((height) =>
    Number((height / Math.max(...heights)).toFixed(1))
  );
}

test("Progress and its spreadsheet agree with a history whose totals are known", async ({
  server,
  openPhone,
}) => {
  const [maria, alex] = await addMariaWith(server, {});
  await server.save(alex, historyOf(alex));
  const { page } = await openPhone(maria);
  await openTab(page, "Progress");
  await expect(heading(page, "Nothing planned")).toBeVisible();
  await openCalendarOf(page, "Alex");
  await openTab(page, "Progress");

  async function expectTotals(all: string, routines: Record<string, string>) {
    await expect(heading(page, `${all} done`)).toBeVisible();
    for (const [title, tally] of Object.entries(routines))
      await expect(text(row(page, title), `${tally} done`)).toBeVisible();
  }

  await expectTotals("7 of 12", {
    "Make tea": "4 of 6",
    Walk: "1 of 4",
    Swim: "2 of 2",
  });
  const chart = page.getByRole("img", { name: /done/ });
  const bars = await chart.getAttribute("aria-label");
  expect(bars?.match(/\d+ of \d+/g)).toEqual([
    "1 of 2",
    "2 of 2",
    "1 of 1",
    "0 of 2",
    "1 of 1",
    "1 of 2",
    "1 of 2",
  ]);
  await expect
    .poll(() => drawnShares(chart))
    .toEqual([0.5, 1, 0.5, 0, 0.5, 0.5, 0.5]);
  await tap(page, "Earlier");
  await expectTotals("1 of 15", {
    "Make tea": "1 of 7",
    Walk: "0 of 1",
    Swim: "0 of 7",
  });
  await radio(page, "Year").click();
  await expectTotals("10 of 63", {
    "Make tea": "5 of 20",
    Walk: "2 of 7",
    Swim: "3 of 36",
  });
  await radio(page, "Month").click();
  await expectTotals("9 of 50", {
    "Make tea": "5 of 20",
    Walk: "2 of 7",
    Swim: "2 of 23",
  });

  await test.step("one routine", async () => {
    await row(page, "Make tea").click();
    await expect(heading(page, "5 of 20 done")).toBeVisible();
    for (const fact of [
      "Finished 5 times",
      "Started 8 times",
      "Usually takes 5 minutes",
      "Step 2 may need help",
      "Stopped here 2 times: Pour the water",
      "Yes 2 of 3 times",
    ])
      await expect(text(page, fact)).toBeVisible();
    await tap(page, "Survey results");
    await expect(text(page, /^(Yes|No)$/)).toHaveText(["Yes", "No", "Yes"]);
    await tap(page, "Back");
    await tap(page, "Back");
  });

  await test.step("the spreadsheet", async () => {
    const { name, bytes } = await sharedFile(page, /^Share as a spreadsheet/);
    const { data } = Papa.parse<Record<string, string>>(bytes.toString(), {
      header: true,
    });
    expect(name).toBe("Runs and answers of Alex.csv");
    expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
    expect(data).toHaveLength(11);
    expect(data[1]).toEqual({
      Instruction: "Make tea",
      "Planned day": today,
      Started: `${today} 08:00`,
      Finished: `${today} 08:05`,
      Result: "Finished",
      "Last step": "3",
      Question: "Anything else?",
      Answer: "'=1+1",
    });
    expect(data[3].Answer).toBe('Too hot, "kuuma"\nお茶');
    expect(data[4]).toMatchObject({ Result: "Stopped", "Last step": "2" });
  });
});
