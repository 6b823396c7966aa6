import { Mutex } from "async-mutex";

export type Lane = {
  /** Settles with a run that began after this call. Calls that wait together share one. */
  run: () => Promise<void>;
  idle: () => Promise<void>;
};

export function oneAtATime(job: () => Promise<void>): Lane {
  const lane = new Mutex();
  let waiting: Promise<void> | null = null;
  return {
    run: () =>
      (waiting ??= lane.runExclusive(() => {
        waiting = null;
        return job();
      })),
    idle: () => lane.waitForUnlock(),
  };
}
