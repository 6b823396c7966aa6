import { sortBy } from "es-toolkit";
import type {
  Notice,
  NoticeResponse,
  Notifier,
} from "@/services/notifications";

/** iOS silently drops what passes this. */
const MOST_PENDING = 64;

/** The system's notifications, with the worst habits of both platforms. It records its calls. */
export function createFakeNotifications(now: () => number) {
  const waiting = new Map<string, { notice: Notice; isArmed: boolean }>();
  const shown = new Map<string, Notice>();
  const listeners = new Set<(response: NoticeResponse) => void>();
  let launchTap: NoticeResponse | null = null;
  let hasChannels = false;

  const notifier: Notifier = {
    prepare: async () => void (hasChannels = true),
    isAllowed: async () => system.permission === "granted",
    async ask() {
      // Android shows its prompt only once a channel exists.
      if (hasChannels && system.permission === "unasked")
        system.permission = "granted";
    },
    pending: async () =>
      new Map([...waiting].map(([id, { notice }]) => [id, notice])),
    async schedule(notice) {
      system.calls.push(`schedule ${notice.id}`);
      if (waiting.size >= MOST_PENDING && !waiting.has(notice.id))
        system.dropped.push(notice);
      else waiting.set(notice.id, { notice, isArmed: true });
    },
    async cancel(id) {
      system.calls.push(`cancel ${id}`);
      waiting.delete(id);
    },
    shown: async () => [...shown.values()],
    dismiss: async (id) => void shown.delete(id),
    async clear() {
      waiting.clear();
      shown.clear();
    },
    onResponse(listener) {
      listeners.add(listener);
      const tap = launchTap;
      launchTap = null;
      if (tap) listener(tap);
      return () => listeners.delete(listener);
    },
  };

  const system = {
    notifier,
    permission: "unasked" as "unasked" | "granted" | "denied",
    calls: [] as string[],
    dropped: [] as Notice[],
    rung: [] as Notice[],
    shown: () => [...shown.values()],
    /** The notices that will ring, earliest first. */
    pending: () =>
      sortBy(
        [...waiting.values()]
          .filter(({ isArmed }) => isArmed)
          .map(({ notice }) => notice),
        ["at", "id"]
      ),
    ringDue() {
      for (const notice of system.pending().filter(({ at }) => at <= now())) {
        waiting.delete(notice.id);
        shown.set(notice.id, notice);
        system.rung.push(notice);
      }
    },
    /** Android erases the alarms, and goes on listing them. */
    forceStop: () => waiting.forEach((entry) => (entry.isArmed = false)),
    tap(notice: Notice, action: NoticeResponse["action"] = "open") {
      shown.delete(notice.id);
      if (listeners.size === 0) launchTap = { action, notice };
      listeners.forEach((listener) => listener({ action, notice }));
    },
  };
  return system;
}
