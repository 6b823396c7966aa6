import { DAY, HOUR, toIso } from "@picture-steps/core/days";
import { expect } from "vitest";
import { setDeleted } from "@/db/instructions";
import { markDone } from "@/db/outcomes";
import { completeRun, listRuns, saveRunPosition } from "@/db/runs";
import * as make from "../../dev/server/samples/records";
import { sync, test as base } from "./support/household";
import { offline, online } from "./support/network";
import { inDays } from "./support/phone";

const test = base.extend({
  async run({ user, phone, tablet }, provide) {
    phone.setClockOff(-10 * HOUR);
    const { id } = await phone.put(
      make.instruction(user, "Tea", [{ text: "Boil" }, { text: "Pour" }])
    );
    const run = await phone.put(
      make.run(user, {
        instructionId: id,
        startedAt: toIso(phone.device.clock()),
      })
    );
    phone.setClockOff(0);
    await sync(phone, tablet);
    await provide(run);
  },
});

const answers = [{ questionId: "q", prompt: "Was it easy?", value: "yes" }];

test("a completed run stays completed, whatever another device saves later", async ({
  run,
  phone,
  tablet,
}) => {
  await phone.save((editor) => completeRun(editor, run, []));
  await phone.sync();
  await tablet.save((editor) =>
    saveRunPosition(editor, { ...run, lastStepIndex: 1 })
  );
  await sync(tablet, phone);
  for (const device of [phone, tablet]) {
    expect(await device.records("run")).toMatchObject([{ state: "completed" }]);
    expect(await device.problems()).toEqual({ lost: [], refused: [] });
  }
});

test("runs and answers stay readable after their instruction is deleted", async ({
  user,
  run,
  phone,
  carerPhone,
}) => {
  await phone.save((editor) => completeRun(editor, run, answers));
  await phone.save((editor) =>
    setDeleted(editor, "instruction", user.id, run.instructionId, true)
  );
  await sync(phone, carerPhone);
  expect(await carerPhone.read((db) => listRuns(db, user.id))).toMatchObject([
    { id: run.id },
  ]);
  expect(await carerPhone.records("answer")).toMatchObject([
    { runId: run.id, answers },
  ]);
});

test("a run that was left for 12 hours is abandoned everywhere", async ({
  run,
  phone,
  tablet,
}) => {
  phone.setClockOff(3 * HOUR);
  await sync(phone, tablet);
  expect(await tablet.records("run")).toMatchObject([
    { id: run.id, state: "abandoned" },
  ]);
});

test("a device that has been away does not abandon a run that went on elsewhere", async ({
  run,
  phone,
  tablet,
}) => {
  await phone.save((editor) =>
    saveRunPosition(editor, { ...run, lastStepIndex: 1 })
  );
  tablet.setClockOff(3 * HOUR);
  await sync(phone, tablet, phone);
  expect(await phone.records("run")).toMatchObject([
    { state: "in_progress", lastStepIndex: 1 },
  ]);
});

test("a tick that is undone offline, on a clock that is ahead, stays undone", async ({
  user,
  phone,
  tablet,
}) => {
  const { id } = await tablet.addEvent(user);
  await tablet.sync();
  tablet.network = offline;
  tablet.setClockOff(DAY);
  for (const done of [true, false])
    await tablet.save((editor) =>
      markDone(editor, user.id, { eventId: id, date: inDays(2) }, done)
    );
  await tablet.sync();

  tablet.network = online;
  await sync(tablet, phone);
  expect(phone.pending()).toHaveLength(1);
});
