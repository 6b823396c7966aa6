import { DAY, MINUTE } from "@picture-steps/core/days";
import { detailsOf } from "@picture-steps/core/series";
import { expect } from "vitest";
import { readAgenda } from "@/db/agenda";
import { saveEvent } from "@/db/events";
import { settleLostEdit } from "@/db/problems";
import { sync, test as base } from "./support/household";
import { offline, online } from "./support/network";
import { at, daily, inDays, instantAt } from "./support/phone";

const test = base.extend({
  async event({ user, phone, carerPhone }, provide) {
    const event = await phone.addEvent(user);
    await sync(phone, carerPhone);
    await provide(event);
  },
});

async function renameOffline(phone, event, title, minutesAgo) {
  phone.network = offline;
  phone.setClockOff(-minutesAgo * MINUTE);
  await phone.change(event, { title });
  await phone.sync();
  phone.setClockOff(0);
  phone.network = online;
}

test.for(["first", "last"])(
  "the later of two offline edits wins when it arrives %s, and only the loser is told",
  async (order, { event, phone, carerPhone }) => {
    await renameOffline(phone, event, "Earlier", 9);
    await renameOffline(carerPhone, event, "Later", 5);
    await sync(
      order === "first" ? carerPhone : phone,
      carerPhone,
      phone,
      carerPhone
    );

    expect([await phone.titles(), await carerPhone.titles()]).toEqual([
      ["Later"],
      ["Later"],
    ]);
    expect((await phone.problems()).lost).toMatchObject([
      { lost: { title: "Earlier" }, current: { title: "Later" } },
    ]);
    expect((await carerPhone.problems()).lost).toEqual([]);
  }
);

test.for([
  ["mine", "Second try"],
  ["current", "Later"],
])(
  "a chain of losing edits leaves one question, and choosing %s settles it everywhere",
  async ([choice, title], { event, phone, tablet, carerPhone }) => {
    await renameOffline(carerPhone, event, "Later", 5);
    await renameOffline(phone, event, "First try", 9);
    await renameOffline(phone, event, "Second try", 8);
    await sync(carerPhone, phone, tablet);
    const { lost } = await tablet.problems();
    expect(lost).toHaveLength(1);

    await phone.save((editor) => settleLostEdit(editor, lost[0], choice));
    await sync(phone, tablet, carerPhone);
    for (const device of [phone, tablet, carerPhone]) {
      expect(await device.titles()).toEqual([title]);
      expect((await device.problems()).lost).toEqual([]);
    }
  }
);

test("taking back a lost version days later leaves the past as it was shown", async ({
  user,
  phone,
  carerPhone,
}) => {
  const series = await phone.addEvent(user, { repeat: daily });
  await sync(phone, carerPhone);
  const moved = (from, time, to) => ({
    date: inDays(from),
    movedTo: at(time, to).local,
    status: "planned",
  });
  await carerPhone.change(series, {
    changedDays: [moved(5, "09:00", 3), moved(6, "10:00", 6)],
  });
  await carerPhone.sync();
  phone.setClockOff(-MINUTE);
  await phone.change(series, {
    title: "Dive",
    changedDays: [moved(2, "11:00", 2), moved(7, "12:00", 7)],
  });
  await phone.sync();

  phone.jumpTo(instantAt("06:00", 4));
  const [conflict] = (await phone.problems()).lost;
  await phone.save((editor) => settleLostEdit(editor, conflict, "mine"));
  const agenda = await phone.read((db) =>
    readAgenda(
      db,
      { id: user.id, tz: "UTC" },
      { from: inDays(2), to: inDays(7) }
    )
  );
  expect(
    agenda.map(({ startsAt, details }) => [startsAt, details.title])
  ).toEqual([
    [instantAt("16:00", 2), "Swim"],
    [instantAt("09:00", 3), "Swim"],
    [instantAt("16:00", 3), "Swim"],
    [instantAt("16:00", 4), "Dive"],
    [instantAt("16:00", 6), "Dive"],
    [instantAt("12:00", 7), "Dive"],
  ]);
});

test("an edit that arrives behind an open editor is kept when that editor saves", async ({
  event,
  phone,
  carerPhone,
}) => {
  const [opened] = await phone.records("event");
  await renameOffline(carerPhone, event, "Unseen", 1);
  await sync(carerPhone, phone);

  const details = { ...detailsOf(opened), title: "Typed" };
  await phone.save((editor) =>
    saveEvent(editor, { ...opened, details, openedRev: opened.rev })
  );
  await sync(phone, carerPhone);
  expect((await carerPhone.problems()).lost).toMatchObject([
    { lost: { title: "Unseen" }, current: { title: "Typed" } },
  ]);
});

test("a clock a year ahead cannot hold a record", async ({
  event,
  phone,
  carerPhone,
}) => {
  phone.setClockOff(365 * DAY);
  await phone.change(event, { title: "From next year" });
  await phone.sync();
  await carerPhone.change(event, { title: "Made afterwards" });
  await sync(carerPhone, phone);
  expect(await phone.titles()).toEqual(["Made afterwards"]);
});

test("a clock a year behind can still edit what it has seen", async ({
  event,
  phone,
  carerPhone,
}) => {
  carerPhone.setClockOff(-365 * DAY);
  await carerPhone.change(event, { title: "From last year" });
  await sync(carerPhone, phone);
  expect(await phone.titles()).toEqual(["From last year"]);
  expect(await phone.records("conflict")).toEqual([]);
});
