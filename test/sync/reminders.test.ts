import { randomUUID } from "node:crypto";
import { MINUTE, toIso } from "@picture-steps/core/days";
import { deleteEvent } from "@picture-steps/core/series";
import { range } from "es-toolkit";
import { expect, vi } from "vitest";
import { findAgendaItem } from "@/db/agenda";
import { completeRun } from "@/db/runs";
import { runBackgroundJob } from "@/sync/background-job";
import * as make from "../../dev/server/samples/records";
import { sync, test } from "./support/household";
import { offline } from "./support/network";
import { at, daily, inDays, instantAt } from "./support/phone";

const find = (phone, user, occurrence) =>
  phone.read((db) =>
    findAgendaItem(db, { id: user.id, tz: "UTC" }, occurrence)
  );

test("when the app stays shut, a notice takes the place of the first reminder that did not fit", async ({
  user,
  phone,
}) => {
  phone.network = offline;
  for (const minute of range(10, 30))
    await phone.addEvent(user, { startAt: at(`08:${minute}`), repeat: daily });
  await phone.sync();
  phone.device.kill();

  phone.jumpTo(instantAt("12:00", 12));
  const { rung } = phone.device.notifications;
  expect(rung).toHaveLength(61);
  expect(rung.at(-1)).toMatchObject({
    occurrence: null,
    at: instantAt("08:10", 5),
  });

  await runBackgroundJob(phone.device.launch());
  expect(phone.pending()).toHaveLength(61);
  expect(phone.pending()[0].at).toBe(instantAt("08:10", 13));
});

test("the background job fetches a support person's event and schedules it", async ({
  user,
  phone,
  carerPhone,
}) => {
  await carerPhone.addEvent(user, { reminderOffsetMin: 10 });
  await carerPhone.sync();
  await runBackgroundJob(phone.device.launch());
  expect(phone.pending()).toMatchObject([
    { title: "Swim – time to start", at: instantAt("15:50") },
  ]);
});

test("an event that is moved while a sync schedules it rings once, at the new time", async ({
  user,
  phone,
  tablet,
}) => {
  const event = await tablet.addEvent(user);
  await tablet.sync();
  const { notifier } = phone.device.notifications;
  const { schedule } = notifier;
  vi.spyOn(notifier, "schedule").mockImplementationOnce(async (stale) => {
    await phone.change(event, { startAt: at("17:50") });
    await tablet.sync();
    await schedule(stale);
  });
  await phone.sync();
  expect(phone.pending()).toMatchObject([{ at: instantAt("17:50") }]);
});

test("a reminder that rings while the plan is being read is not set again", async ({
  user,
  phone,
}) => {
  await phone.addEvent(user);
  await phone.sync();
  const { notifier } = phone.device.notifications;
  const { pending } = notifier;
  vi.spyOn(notifier, "pending").mockImplementationOnce(() => {
    phone.jumpTo(instantAt("16:00"));
    return pending();
  });
  await phone.sync();
  expect(phone.device.notifications.rung).toHaveLength(1);
  expect(phone.pending()).toEqual([]);
});

test("a series that a support person deletes leaves nothing pending or on show", async ({
  user,
  phone,
  carerPhone,
}) => {
  const event = await carerPhone.addEvent(user, { repeat: daily });
  await sync(carerPhone, phone);
  phone.jumpTo(instantAt("16:00"));
  const [old] = phone.device.notifications.shown();

  await carerPhone.change(event, deleteEvent(event, Date.now()));
  await sync(carerPhone, phone);
  expect([phone.pending(), phone.device.notifications.shown()]).toEqual([
    [],
    [],
  ]);
  expect(await find(phone, user, old.occurrence)).toBeNull();
});

test("what is finished early on the tablet shows as done on the phone, which stays silent", async ({
  user,
  phone,
  tablet,
}) => {
  const { id: eventId } = await phone.addEvent(user);
  await sync(phone, tablet);
  expect(phone.pending()).toHaveLength(1);

  const date = inDays(2);
  const { record } = make.run(user, {
    eventId,
    occurrenceDate: date,
    instructionId: randomUUID(),
    startedAt: toIso(Date.now()),
  });
  await tablet.save((editor) => completeRun(editor, record, []));
  await sync(tablet, phone);
  expect(phone.pending()).toEqual([]);
  expect(await find(phone, user, { eventId, date })).toMatchObject({
    item: { done: true },
  });
});

test("a support person with 15 clients is reminded only of their own events", async ({
  server,
  carer,
  carerPhone,
}) => {
  await Promise.all(
    range(14).map(async () => server.link(carer, await server.addAccount()))
  );
  await carerPhone.sync();
  for (const client of carerPhone.state.clients)
    await carerPhone.addEvent(client, { repeat: daily });
  await carerPhone.addEvent(carer, { title: "Meeting" });
  await carerPhone.sync();
  expect(await carerPhone.titles()).toHaveLength(16);
  expect(carerPhone.pending()).toMatchObject([
    { title: "Meeting – time to start" },
  ]);
});

test("alarms that a force-stop erased are set again at the next start", async ({
  user,
  phone,
}) => {
  await phone.addEvent(user);
  await phone.sync();
  phone.device.notifications.forceStop();
  await phone.restart();
  await phone.planner.reminders.rescheduleWindow();
  expect(phone.pending()).toHaveLength(1);
});

test("a reminder that the system is late with is left to ring", async ({
  user,
  phone,
}) => {
  await phone.addEvent(user);
  await phone.sync();
  phone.device.clock = () => instantAt("16:00") + 9 * MINUTE;
  await phone.sync();
  expect(phone.pending()).toMatchObject([{ at: instantAt("16:00") }]);
});

test("one reminder that the system refuses costs no other, is reported and is tried again", async ({
  user,
  phone,
}) => {
  const { notifier } = phone.device.notifications;
  const { schedule } = notifier;
  const refusing = vi
    .spyOn(notifier, "schedule")
    .mockImplementation((notice) =>
      notice.title.startsWith("Swim") ?
        Promise.reject(new Error())
      : schedule(notice)
    );
  await phone.addEvent(user);
  await phone.addEvent(user, { title: "Supper", startAt: at("18:00") });
  await phone.sync();
  expect([phone.pending().length, phone.state.reminders.allowed]).toEqual([
    1,
    false,
  ]);

  refusing.mockRestore();
  await phone.sync();
  expect([phone.pending().length, phone.state.reminders.allowed]).toEqual([
    2,
    true,
  ]);
});

test("on a full disk reminders are topped up, and not reported as off", async ({
  user,
  phone,
}) => {
  await phone.addEvent(user, { repeat: daily });
  await phone.sync();
  phone.device.isDiskFull = true;
  phone.jumpTo(instantAt("12:00", 40));
  await phone.restart();
  await phone.sync();
  expect(phone.pending()[0].at).toBe(instantAt("16:00", 40));
  expect(phone.state.reminders.allowed).toBe(true);
});
