import type { OccurrenceRef } from "@picture-steps/core/occurrences";

/** One local notification. */
export type Notice = {
  /** Scheduling an id again replaces the notice. */
  id: string;
  at: number;
  title: string;
  body: string;
  sound: boolean;
  accountId: string;
  /** Null for the notice that asks to open the app, which has no snooze button. */
  occurrence: OccurrenceRef | null;
};

export type NoticeResponse = { action: "open" | "snooze"; notice: Notice };

type NotifierLabels = {
  snooze: string;
  soundChannel: string;
  silentChannel: string;
};

/** The system's local notifications. */
export type Notifier = {
  /** Sets up channels and the snooze button. Comes before any other call. */
  prepare: (labels: NotifierLabels) => Promise<void>;
  /** Whether a notice with this sound setting would be shown. */
  isAllowed: (sound: boolean) => Promise<boolean>;
  /** Prompts only while the system still lets the app ask. */
  ask: () => Promise<void>;
  /** Each waiting id, with its notice as it was scheduled, or null if that cannot be read. */
  pending: () => Promise<Map<string, Notice | null>>;
  /** A time that is seconds away rings as soon as the system allows. */
  schedule: (notice: Notice) => Promise<void>;
  cancel: (id: string) => Promise<void>;
  /** The notices that have rung and are still on show. */
  shown: () => Promise<Notice[]>;
  dismiss: (id: string) => Promise<void>;
  /** Cancels and dismisses everything. */
  clear: () => Promise<void>;
  /** Reports each tap once, the one that launched the app included. */
  onResponse: (listener: (response: NoticeResponse) => void) => () => void;
};

/** An account's reminders, kept on a Notifier. */
export type Reminders = {
  /** Adds a reminder for the event's occurrence on `date`, and keeps it through rescheduling. */
  schedule: (eventId: string, at: number, date: string) => Promise<void>;
  /** Takes a notice away, whether it is waiting or on show. */
  cancel: (id: string) => Promise<void>;
  /** Makes the waiting notices equal to the plan. */
  rescheduleWindow: () => Promise<void>;
};
