import { randomUUID } from "node:crypto";
import type { Tokens } from "@picture-steps/core/api/auth";
import { asyncNoop, mapValues, noop } from "es-toolkit";
import type { Services } from "@/services/services";
import { createFakeDatabases } from "./databases";
import { createFakeNotifications } from "./notifier";
import { createFakePictures } from "./pictures";

// A call goes by its method's name, and a statement by its SQL.
const needsSpace =
  /^\s*(setItem|write|keep|copy|add|insert|update|delete|create)\b/i;
const changesOtherwise = /^(commit|remove|clear|schedule|cancel|dismiss)/i;

/** A phone for Node. What it stores outlives the app, which `launch` starts and `kill` ends. */
export function createFakeDevice(fetch: Services["fetch"]) {
  const now = () => device.clock();
  const databases = createFakeDatabases();
  const notifications = createFakeNotifications(now);
  const pictures = createFakePictures();
  const keyValues = new Map<string, string>();
  const reconnectListeners = new Set<() => void>();
  let running: Services | null = null;

  function kill() {
    running = null;
    device.writesLeft = Infinity;
    databases.rollBack();
    reconnectListeners.clear();
  }

  function admit(caller: Services, action: string) {
    const isWrite = needsSpace.test(action) || changesOtherwise.test(action);
    if (caller === running && isWrite && device.writesLeft-- === 0) kill();
    if (caller !== running) throw new Error("The app was killed");
    if (device.isDiskFull && needsSpace.test(action))
      throw new Error("database or disk is full");
  }

  function launch(): Services {
    if (running) kill();
    const guarded = <T extends object>(service: T) =>
      mapValues(service, (_, name) => async (...args: unknown[]) => {
        admit(
          services,
          String(name === "query" || name === "execute" ? args[0] : name)
        );
        return service[name](...args);
      }) as T;

    const services: Services = {
      apiUrl: "https://steps.test",
      ...guarded({ fetch }),
      databases: guarded({
        open: async (name) => guarded(await databases.open(name)),
        remove: databases.remove,
      }),
      keyValues: guarded({
        getItem: async (key) => keyValues.get(key) ?? null,
        setItem: async (key, value) => void keyValues.set(key, value),
        removeItem: async (key) => void keyValues.delete(key),
      }),
      tokens: guarded({
        read: async () => device.tokens,
        write: async (tokens) => void (device.tokens = tokens),
        clear: async () => void (device.tokens = null),
      }),
      pictureFolder: (accountId) => guarded(pictures.folder(accountId)),
      photos: guarded(pictures.photos),
      gallery: guarded(pictures.gallery),
      notifier: {
        ...guarded(notifications.notifier),
        onResponse: notifications.notifier.onResponse,
      },
      system: {
        now,
        newId: () => randomUUID(),
        region: () => ({
          locale: "en-GB",
          tz: device.tz,
          uses24HourClock: true,
          firstWeekday: 1,
        }),
        phoneName: "Test phone",
        onReconnect(listener) {
          reconnectListeners.add(listener);
          return () => reconnectListeners.delete(listener);
        },
        reveal: async () => void (device.showsSplash = false),
        openSettings: asyncNoop,
        call: asyncNoop,
        keepAwake: () => noop,
      },
      sound: {
        speak: async (text) => void device.heard.push(text),
        stopSpeaking: asyncNoop,
        chime: async () => void device.heard.push("(chime)"),
      },
      background: { start: asyncNoop, stop: asyncNoop },
      documents: {
        print: asyncNoop,
        sharePage: asyncNoop,
        shareFile: asyncNoop,
      },
      google: null,
      DateTimeInput: () => null,
    };
    device.showsSplash = true;
    return (running = services);
  }

  const device = {
    clock: () => Date.now(),
    tz: "UTC",
    tokens: null as Tokens | null,
    isDiskFull: false,
    /** The app is killed just before the write that follows this many. */
    writesLeft: Infinity,
    showsSplash: false,
    heard: [] as string[],
    databases,
    keyValues,
    notifications,
    pictures,
    launch,
    kill,
    isRunning: () => running !== null,
    reconnect: () => reconnectListeners.forEach((listener) => listener()),
  };
  return device;
}
