import { attempt } from "es-toolkit";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { z } from "zod";
import { SECOND } from "@picture-steps/core/days";
import type { Notice, Notifier } from "../notifications";

const SNOOZE_ACTION = "snooze";
const REMINDER_CATEGORY = "reminder";
const VIBRATION = [0, 400, 200, 400];

/** A time that has passed when the system sees it is refused by iOS and dropped by Android. */
const SHORTEST_WAIT = 5 * SECOND;

const noticeSchema: z.ZodType<Notice> = z.object({
  id: z.string(),
  at: z.number(),
  title: z.string(),
  body: z.string(),
  sound: z.boolean(),
  accountId: z.string(),
  occurrence: z.object({ eventId: z.string(), date: z.string() }).nullable(),
});

/** Neither system returns a request as it was made, so each carries its notice as text. */
function noticeOf({
  content,
}: Notifications.NotificationRequest): Notice | null {
  const [, notice] = attempt(() =>
    noticeSchema.parse(JSON.parse(String(content.data?.notice)))
  );
  return notice;
}

/** An Android channel's sound is fixed once it exists, so each setting has its own. */
function channelOf(sound: boolean): string {
  return sound ? "reminders" : "silent-reminders";
}

async function createChannel(name: string, sound: boolean): Promise<void> {
  await Notifications.setNotificationChannelAsync(channelOf(sound), {
    name,
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
    vibrationPattern: VIBRATION,
    ...(!sound && { sound: null }),
  });
}

// Without a handler, a reminder that is due while the app is open is never shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // False would also hide Android's pop-up. A silent notice stays silent.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

const reportedTaps = new Set<string>();

export const notifier: Notifier = {
  async prepare(labels) {
    if (Platform.OS === "android") {
      await createChannel(labels.soundChannel, true);
      await createChannel(labels.silentChannel, false);
    }
    await Notifications.setNotificationCategoryAsync(REMINDER_CATEGORY, [
      {
        identifier: SNOOZE_ACTION,
        buttonTitle: labels.snooze,
        // A closed app never hears of an action that does not open it.
        options: { opensAppToForeground: true },
      },
    ]);
  },

  async isAllowed(sound) {
    // Android can report `granted: true` while notifications are switched off.
    const { status } = await Notifications.getPermissionsAsync();
    if (status !== "granted") return false;
    if (Platform.OS !== "android") return true;
    const channel = await Notifications.getNotificationChannelAsync(
      channelOf(sound)
    );
    return channel?.importance !== Notifications.AndroidImportance.NONE;
  },

  async ask() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (!granted && canAskAgain) await Notifications.requestPermissionsAsync();
  },

  async pending() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return new Map(
      requests.map((request) => [request.identifier, noticeOf(request)])
    );
  },

  async schedule(notice) {
    await Notifications.scheduleNotificationAsync({
      identifier: notice.id,
      content: {
        title: notice.title,
        body: notice.body,
        sound: notice.sound,
        vibrate: VIBRATION,
        priority: Notifications.AndroidNotificationPriority.HIGH,
        interruptionLevel: "timeSensitive",
        data: { notice: JSON.stringify(notice) },
        ...(notice.occurrence && { categoryIdentifier: REMINDER_CATEGORY }),
      },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: Math.max(notice.at, Date.now() + SHORTEST_WAIT),
        channelId: channelOf(notice.sound),
      },
    });
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  async shown() {
    const shown = await Notifications.getPresentedNotificationsAsync();
    return shown.flatMap(({ request }) => noticeOf(request) ?? []);
  },

  dismiss: (id) => Notifications.dismissNotificationAsync(id),

  async clear() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  onResponse(listener) {
    function report({
      actionIdentifier,
      notification,
    }: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      const notice = noticeOf(notification.request);
      if (!notice) return;
      // The tap that launched the app can arrive both as the last response and as an event.
      const tap = `${notice.id} ${notification.date} ${actionIdentifier}`;
      if (reportedTaps.has(tap)) return;
      reportedTaps.add(tap);

      const action = actionIdentifier === SNOOZE_ACTION ? "snooze" : "open";
      // Android leaves a notice on show after one of its buttons is pressed.
      if (action === "snooze") notifier.dismiss(notice.id).catch(console.warn);
      listener({ action, notice });
    }

    const subscription =
      Notifications.addNotificationResponseReceivedListener(report);
    const launch = Notifications.getLastNotificationResponse();
    if (launch) report(launch);
    return () => subscription.remove();
  },
};
