import { Platform } from "react-native";

// expo-notifications, with the ways in which each system loses a reminder.

const android = Platform.OS === "android";
let handler;

export const phone = {};

beforeEach(() => {
  Object.assign(phone, {
    // Android says "denied" even before it has asked.
    permission: {
      status: android ? "denied" : "undetermined",
      granted: false,
      canAskAgain: true,
    },
    prompts: 0,
    channels: new Map(),
    categories: new Map(),
    waiting: new Map(),
    shown: new Map(),
    listeners: new Set(),
    lastResponse: null,
  });
});

/** Rings a waiting request while the app is open, and tells what the person notices. */
export async function ring(id) {
  const request = phone.waiting.get(id);
  phone.waiting.delete(id);
  const behaviour = await handler?.handleNotification();
  if (!behaviour?.shouldShowList) return null;
  phone.shown.set(id, {
    request,
    date: request.trigger.date / (android ? 1 : 1000),
  });

  const { content, trigger } = request;
  const buttons = phone.categories.get(content.categoryIdentifier) ?? [];
  if (!android) {
    return {
      popsUp: behaviour.shouldShowBanner,
      sounds: content.sound !== false,
      buttons,
    };
  }
  const channel = phone.channels.get(trigger.channelId);
  const alerts =
    behaviour.shouldPlaySound && Boolean(content.sound || content.vibrate);
  return {
    popsUp: alerts && channel.importance === AndroidImportance.HIGH,
    sounds: alerts && channel.sound !== null,
    buttons,
  };
}

export function respond(notification, actionIdentifier = "default") {
  const response = { notification, actionIdentifier };
  phone.lastResponse = response;
  phone.listeners.forEach((listener) => listener(response));
}

export const AndroidImportance = { NONE: 2, HIGH: 6 };
export const AndroidNotificationPriority = { HIGH: "high" };
export const SchedulableTriggerInputTypes = { DATE: "date" };

export function setNotificationHandler(next) {
  handler = next;
}

export const setNotificationChannelAsync = async (id, channel) =>
  phone.channels.set(id, phone.channels.get(id) ?? channel);
export const getNotificationChannelAsync = async (id) =>
  phone.channels.get(id) ?? null;
export const setNotificationCategoryAsync = async (id, actions) =>
  phone.categories.set(id, actions);

export const getPermissionsAsync = async () => phone.permission;

export async function requestPermissionsAsync() {
  if (android && phone.channels.size === 0) return;
  phone.prompts++;
  phone.permission = { status: "granted", granted: true, canAskAgain: true };
}

export async function scheduleNotificationAsync(request) {
  const wholeSeconds = Math.floor(request.trigger.date / 1000) * 1000;
  if (wholeSeconds > Date.now()) phone.waiting.set(request.identifier, request);
  else if (!android) throw new Error("time interval must be greater than 0");
}

// iOS turns a date into a countdown, so triggers do not read back.
export const getAllScheduledNotificationsAsync = async () =>
  [...phone.waiting.values()].map((request) => ({ ...request, trigger: null }));
export const cancelScheduledNotificationAsync = async (id) =>
  phone.waiting.delete(id);
export const cancelAllScheduledNotificationsAsync = async () =>
  phone.waiting.clear();

export const getPresentedNotificationsAsync = async () => [
  ...phone.shown.values(),
];
export const dismissNotificationAsync = async (id) => phone.shown.delete(id);
export const dismissAllNotificationsAsync = async () => phone.shown.clear();

export const getLastNotificationResponse = () => phone.lastResponse;

export function clearLastNotificationResponse() {
  phone.lastResponse = null;
}

export function addNotificationResponseReceivedListener(listener) {
  phone.listeners.add(listener);
  return { remove: () => phone.listeners.delete(listener) };
}
