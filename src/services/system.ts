import type { ComponentType } from "react";

export type Region = {
  locale: string;
  tz: string;
  /** Null where the locale decides. */
  uses24HourClock: boolean | null;
  /** 0 is Sunday. */
  firstWeekday: number;
};

export type System = {
  now: () => number;
  newId: () => string;
  /** Read anew on every call, because people travel. */
  region: () => Region;
  phoneName: string | null;
  onReconnect: (listener: () => void) => () => void;
  /** Hides the splash screen and lets the screen rotate. */
  reveal: () => Promise<void>;
  openSettings: () => Promise<void>;
  call: (phoneNumber: string) => Promise<void>;
  /** Keeps the screen on until the returned function is called. */
  keepAwake: () => () => void;
};

export type Sound = {
  /** Interrupts whatever is being said. Heard even with an iPhone's silent switch on. */
  speak: (text: string) => Promise<void>;
  stopSpeaking: () => Promise<void>;
  /** The gentle signal at the end of a step's timer. */
  chime: () => Promise<void>;
};

/** Asks the system to run the entry point's background job now and then. */
export type BackgroundWork = {
  start: () => Promise<void>;
  stop: () => Promise<void>;
};

export type SharedFile = {
  name: string;
  mimeType: string;
  /** Text is written as UTF-8. */
  content: string | ReadableStream<Uint8Array>;
};

/** Backing out of the system's dialog is not an error. */
export type Documents = {
  print: (html: string) => Promise<void>;
  /** `name` has no extension. */
  sharePage: (name: string, html: string) => Promise<void>;
  shareFile: (file: SharedFile) => Promise<void>;
};

/** Answers with an ID token, or null when the person backs out. */
export type GoogleSignIn = () => Promise<string | null>;

export type DateTimeInputProps = {
  mode: "date" | "time";
  /** The control's accessible name. The caller draws the visible label. */
  label: string;
  /** `2027-01-07` or `08:00`, in no zone. */
  value: string;
  /** The value in the person's own format. */
  display: string;
  onChange: (value: string) => void;
};

export type DateTimeInput = ComponentType<DateTimeInputProps>;
