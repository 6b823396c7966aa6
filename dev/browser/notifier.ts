import { partition, sortBy } from "es-toolkit";
import type {
  Notice,
  NoticeResponse,
  Notifier,
} from "@/services/notifications";
import { isAllowed, usePhoneState } from "./phone-state";

/** iOS keeps this many and silently drops the others. */
const MOST_PENDING = 64;
const CHECK_EVERY_MS = 250;

const { getState, setState } = usePhoneState;
const listeners = new Set<(response: NoticeResponse) => void>();
/** Taps wait here until the app listens, as the tap that launches it does. */
const unheard: NoticeResponse[] = [];

function without(notices: Notice[], id: string): Notice[] {
  return notices.filter((notice) => notice.id !== id);
}

function reportTaps(): void {
  if (listeners.size === 0) return;
  for (const response of unheard.splice(0)) {
    listeners.forEach((listener) => listener(response));
  }
}

function ringWhatIsDue(): void {
  const [due, pending] = partition(
    getState().pending,
    (notice) => notice.at <= Date.now()
  );
  if (due.length === 0) return;
  setState({ pending });
  if (!isAllowed("notifications")) return;
  for (const notice of due) {
    setState(({ shown }) => ({
      shown: [notice, ...without(shown, notice.id)],
    }));
  }
}

/** Reads the clock, where a timer would be late after the computer slept or the clock was set. */
export function startRinging(): () => void {
  const timer = setInterval(ringWhatIsDue, CHECK_EVERY_MS);
  return () => clearInterval(timer);
}

export function respond(response: NoticeResponse): void {
  void notifier.dismiss(response.notice.id);
  unheard.push(response);
  reportTaps();
}

export const notifier: Notifier = {
  async prepare({ snooze }) {
    setState({ snoozeLabel: snooze });
  },
  isAllowed: async () => isAllowed("notifications"),
  ask: async () => {},
  async pending() {
    // On a phone, what fell due has rung before the app can ask.
    ringWhatIsDue();
    return new Map(getState().pending.map((notice) => [notice.id, notice]));
  },
  async schedule(notice) {
    const all = [...without(getState().pending, notice.id), notice];
    setState({ pending: sortBy(all, ["at"]).slice(0, MOST_PENDING) });
  },
  async cancel(id) {
    setState(({ pending }) => ({ pending: without(pending, id) }));
  },
  shown: async () => getState().shown,
  async dismiss(id) {
    setState(({ shown }) => ({ shown: without(shown, id) }));
  },
  async clear() {
    setState({ pending: [], shown: [] });
  },
  onResponse(listener) {
    listeners.add(listener);
    reportTaps();
    return () => listeners.delete(listener);
  },
};
