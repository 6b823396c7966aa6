import { randomUUID } from "node:crypto";
import { DAY, HOUR, MINUTE, toIso } from "@picture-steps/core/days";
import { moveDay, setDayCancelled } from "@picture-steps/core/series";
import { keyBy, pickBy, range, sortBy } from "es-toolkit";
import * as fc from "fast-check";
import { expect } from "vitest";
import { changeEvent } from "@/db/events";
import { markDone } from "@/db/outcomes";
import { test } from "./support/household";
import { offline } from "./support/network";

// The expected reminders come from plain arithmetic on numbered days, with none of the app's rules.
// Day 0 is a Sunday, and the zone is UTC.
const DAY_ZERO = Date.UTC(2030, 0, 6);
const LIMIT = 14;
const dateOf = (day: number) => toIso(DAY_ZERO + day * DAY).slice(0, 10);
const dayAt = (instant: number) => Math.floor((instant - DAY_ZERO) / DAY);

function fallsOn({ kind, firstDay, weekdays }, day: number) {
  if (kind === "none") return day === firstDay;
  return day >= firstDay && (kind === "daily" || weekdays.includes(day % 7));
}

function openOccurrences({ events, done, now }) {
  return events.flatMap((event) =>
    range(dayAt(now) - 60, dayAt(now) + 60)
      .filter((day) => fallsOn(event, day) && !event.cancelled[day])
      .map((day) => {
        const startsAt =
          event.moved[day] ?? DAY_ZERO + day * DAY + event.minute * MINUTE;
        const { id, title, offset } = event;
        return {
          key: `${id} ${day}`,
          title,
          startsAt,
          at: startsAt - offset * MINUTE,
        };
      })
      .filter(({ key }) => !done[key])
  );
}

function expectedNotices(model) {
  const { now, snoozes, announced } = model;
  const open = openOccurrences(model);
  const snoozed = open
    .filter(({ key, at }) => snoozes[key] > Math.max(now, at))
    .map((item) => ({ ...item, at: snoozes[item.key] }));
  const coming = sortBy(
    open
      .map((item) =>
        item.at <= now && announced[item.key]?.startsAt !== item.startsAt ?
          { ...item, at: item.startsAt }
        : item
      )
      .filter(({ at }) => at > now),
    ["at", "key"]
  );
  const next60 = coming
    .filter(({ startsAt }) => dayAt(startsAt) <= dayAt(now) + LIMIT)
    .slice(0, 60);
  const fitting = sortBy([...next60, ...snoozed], ["at", "key"]).slice(0, 63);
  const firstLeftOut = coming.find((item) => !fitting.includes(item));
  const lines = fitting.map(
    ({ key, title, at }) => `${toIso(at)} ${key} ${title} – time to start`
  );
  if (firstLeftOut) lines.push(`${toIso(firstLeftOut.at)} open the app`);
  return { planned: next60.filter((item) => fitting.includes(item)), lines };
}

const lineOf = ({ at, occurrence, title }) =>
  occurrence ?
    `${toIso(at)} ${occurrence.eventId} ${dayAt(Date.parse(occurrence.date))} ${title}`
  : `${toIso(at)} open the app`;

function moveClock(model, phone, to: number) {
  const planned = keyBy(expectedNotices(model).planned, ({ key }) => key);
  model.announced = pickBy(
    { ...model.announced, ...planned },
    ({ at }) => at <= to
  );
  model.now = to;
  phone.jumpTo(to);
}

/** Runs `change` on one of the next few days of an event, if it has any. */
const onSomeDay = (change) => async (model, phone, step) => {
  const event = model.events[step.pick % model.events.length];
  const days = range(dayAt(model.now), dayAt(model.now) + 3).filter(
    (day) => event && fallsOn(event, day)
  );
  if (days.length > 0)
    await phone.save((editor) =>
      change(editor, event, days[step.day % days.length], step, model)
    );
};

const actions = {
  async save(model, phone, { pick, daysAhead, ...schedule }) {
    const slot = Math.min(pick, model.events.length);
    const id = model.events[slot]?.id ?? randomUUID();
    const firstDay = dayAt(model.now) + daysAhead;
    const { title, kind, weekdays, minute, offset } = schedule;
    model.events[slot] = {
      ...schedule,
      id,
      firstDay,
      cancelled: {},
      moved: {},
    };
    const local = toIso(DAY_ZERO + firstDay * DAY + minute * MINUTE).slice(
      0,
      16
    );
    await phone.addEvent(phone.state.account, {
      id,
      title,
      startAt: { local, tz: "UTC" },
      repeat: { kind, weekdays },
      reminderOffsetMin: offset,
    });
  },
  async remove({ events }, phone, { pick }) {
    for (const { id } of events.splice(pick, 1))
      await phone.change(
        { id, ownerId: phone.planner.accountId },
        { deleted: true }
      );
  },
  tick: onSomeDay((editor, { id }, day, { on }, model) => {
    model.done[`${id} ${day}`] = on;
    return markDone(
      editor,
      editor.accountId,
      { eventId: id, date: dateOf(day) },
      on
    );
  }),
  cancel: onSomeDay((editor, { id, cancelled }, day, { on }) => {
    cancelled[day] = on;
    return changeEvent(editor, editor.accountId, id, (event) =>
      setDayCancelled(event, dateOf(day), on)
    );
  }),
  move: onSomeDay((editor, { id, moved }, day, { minute }) => {
    moved[day] = DAY_ZERO + day * DAY + minute * MINUTE;
    return changeEvent(editor, editor.accountId, id, (event) =>
      moveDay(event, dateOf(day), moved[day])
    );
  }),
  async snooze({ now, snoozes }, { device, planner }, { pick }) {
    for (const { id, occurrence } of device.notifications
      .shown()
      .slice(-1 - pick)) {
      if (!occurrence) continue;
      const { eventId, date } = occurrence;
      snoozes[`${eventId} ${dayAt(Date.parse(date))}`] = now + 5 * MINUTE;
      await planner.reminders.cancel(id);
      await planner.reminders.schedule(eventId, now + 5 * MINUTE, date);
    }
  },
  async wait(model, phone, { time, restarts }) {
    moveClock(
      model,
      phone,
      time === "until it rings" ?
        (phone.pending()[0]?.at ?? model.now)
      : model.now + time
    );
    if (restarts) await phone.restart();
    await phone.planner.reminders.rescheduleWindow();
  },
};

const step = (action: string, fields) =>
  fc.record(
    { action: fc.constant(action), pick: fc.nat(7), ...fields },
    { noNullPrototype: true }
  );
// Close to the starting time and to midnight, where the edges are.
const minute = fc.constantFrom(0, 10, 480, 485, 490, 500, 1430);
const save = step("save", {
  title: fc.constantFrom("Swim", "Lunch"),
  kind: fc.constantFrom("none", "daily", "daily", "daily", "weekly"),
  weekdays: fc.subarray(range(7), { minLength: 1 }),
  daysAhead: fc.constantFrom(-2, 0, 0, 1, LIMIT, LIMIT + 1),
  offset: fc.constantFrom(0, 5, 15, 30),
  minute,
});
const wait = step("wait", {
  time: fc.constantFrom(
    "until it rings",
    "until it rings",
    MINUTE,
    7 * MINUTE,
    16 * HOUR,
    DAY,
    20 * DAY,
    -10 * MINUTE,
    -HOUR
  ),
  restarts: fc.boolean(),
});
const onDay = { day: fc.nat(2), on: fc.boolean(), minute };
const others = ["remove", "tick", "cancel", "move", "snooze", "snooze"].map(
  (action) => step(action, onDay)
);
const sequences = fc.array(
  fc.oneof(save, save, save, save, wait, wait, wait, ...others),
  { maxLength: 50, size: "max" }
);

test("after any edits, snoozes and moves of the clock, just the right reminders are pending", async ({
  server,
  openPhone,
}) => {
  const user = await server.addAccount({ futureDaysLimit: LIMIT });
  const property = fc.asyncProperty(fc.noBias(sequences), async (steps) => {
    const phone = await openPhone(user);
    const { notifications } = phone.device;
    phone.network = offline;
    const model = {
      events: [],
      done: {},
      snoozes: {},
      announced: {},
      now: DAY_ZERO,
    };
    moveClock(model, phone, DAY_ZERO + 60 * DAY + 475 * MINUTE);

    for (const { action, ...details } of steps) {
      await actions[action](model, phone, details);
      await phone.planner.idle();
      expect(phone.pending().map(lineOf).sort()).toEqual(
        expectedNotices(model).lines.sort()
      );
      expect(notifications.dropped, "past the limit of 64").toEqual([]);

      notifications.calls = [];
      await phone.planner.reminders.rescheduleWindow();
      expect(notifications.calls, "calls when nothing changed").toEqual([]);
    }
  });
  await fc.assert(property, { numRuns: 20, seed: 1 });
});
