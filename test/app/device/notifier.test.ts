import { randomUUID } from "node:crypto";
import { Platform } from "react-native";
import { HOUR, MINUTE } from "@picture-steps/core/days";
import { notifier } from "@/services/device/notifier";
import { AndroidImportance, phone, respond, ring } from "./notifications-mock";

jest.mock("expo-notifications", () =>
  jest.requireActual("./notifications-mock")
);
jest.useFakeTimers({ now: Date.UTC(2027, 0, 7, 7) });

async function schedule(changes = {}) {
  const notice = {
    id: randomUUID(),
    at: Date.now() + HOUR,
    title: "Tablets – time to start",
    body: "08:00",
    sound: true,
    accountId: "anna",
    occurrence: { eventId: "tablets", date: "2027-01-07" },
    ...changes,
  };
  await notifier.schedule(notice);
  return notice;
}

async function show(changes = {}) {
  const notice = await schedule(changes);
  await ring(notice.id);
  return { notice, notification: phone.shown.get(notice.id) };
}

beforeEach(() =>
  notifier.prepare({
    snooze: "Later",
    soundChannel: "Reminders",
    silentChannel: "Silent reminders",
  })
);

describe("permission", () => {
  test("is asked for once", async () => {
    expect(await notifier.isAllowed(true)).toBe(false);
    await notifier.ask();
    await notifier.ask();
    expect(phone.prompts).toBe(1);
    expect(await notifier.isAllowed(true)).toBe(true);
  });

  test("is not asked for after a final refusal", async () => {
    phone.permission = { status: "denied", granted: false, canAskAgain: false };
    await notifier.ask();
    expect(phone.prompts).toBe(0);
  });

  test("does not count while notifications are switched off", async () => {
    phone.permission = { status: "denied", granted: true, canAskAgain: true };
    expect(await notifier.isAllowed(true)).toBe(false);
  });

  if (Platform.OS === "android") {
    test("does not count for a channel that is switched off", async () => {
      await notifier.ask();
      phone.channels.get("reminders").importance = AndroidImportance.NONE;
      expect(await notifier.isAllowed(true)).toBe(false);
      expect(await notifier.isAllowed(false)).toBe(true);
    });
  }
});

describe("a notice", () => {
  test.each([true, false])("pops up, with sound: %s", async (sound) => {
    const { id } = await schedule({ sound });
    expect(await ring(id)).toMatchObject({ popsUp: true, sounds: sound });
  });

  test("passes a Focus", async () => {
    const { id } = await schedule();
    expect(phone.waiting.get(id).content.interruptionLevel).toBe(
      "timeSensitive"
    );
  });

  test("has a snooze button that opens the app, if it is for an event", async () => {
    const reminder = await ring((await schedule()).id);
    const last = await ring((await schedule({ occurrence: null })).id);
    expect(reminder.buttons).toMatchObject([
      { buttonTitle: "Later", options: { opensAppToForeground: true } },
    ]);
    expect(last.buttons).toEqual([]);
  });

  test.each([-200, 300, HOUR])(
    "due in %d ms waits, and reads back unchanged",
    async (wait) => {
      const notice = await schedule({ at: Date.now() + wait });
      expect(await notifier.pending()).toEqual(new Map([[notice.id, notice]]));
    }
  );

  test.each([null, {}, { notice: "{" }, { notice: '{"id":1}' }])(
    "with the data %j is listed as unreadable",
    async (data) => {
      phone.waiting.set("old", { identifier: "old", content: { data } });
      expect(await notifier.pending()).toEqual(new Map([["old", null]]));
    }
  );

  test("is cancelled or dismissed alone, or cleared with all others", async () => {
    const [cancelled, waiting] = [await schedule(), await schedule()];
    const [dismissed, shown] = [await show(), await show()];
    await notifier.cancel(cancelled.id);
    await notifier.dismiss(dismissed.notice.id);
    expect([...(await notifier.pending()).values()]).toEqual([waiting]);
    expect(await notifier.shown()).toEqual([shown.notice]);

    await notifier.clear();
    expect([...phone.waiting, ...phone.shown]).toEqual([]);
  });
});

describe("a tap", () => {
  const listener = jest.fn();

  test("that launched the app is reported once", async () => {
    const { notice, notification } = await show();
    respond(notification);
    const stop = notifier.onResponse(listener);
    expect(listener.mock.calls).toEqual([[{ action: "open", notice }]]);

    respond(notification);
    stop();
    notifier.onResponse(listener);
    expect(listener).toHaveBeenCalledTimes(1);
    expect(phone.lastResponse).toBeNull();
  });

  test("on snooze dismisses the notice, each time that it rings", async () => {
    notifier.onResponse(listener);
    const first = await show();
    respond(first.notification, "snooze");
    const second = await show({
      ...first.notice,
      at: first.notice.at + 5 * MINUTE,
    });
    respond(second.notification, "snooze");

    expect(listener.mock.calls).toEqual([
      [{ action: "snooze", notice: first.notice }],
      [{ action: "snooze", notice: second.notice }],
    ]);
    expect(await notifier.shown()).toEqual([]);
  });
});
