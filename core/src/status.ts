import { maxBy } from "es-toolkit";
import { HOUR, MINUTE } from "./days";
import {
  occurrenceKey,
  type Occurrence,
  type OccurrenceRef,
} from "./occurrences";
import { dayIn } from "./zones";

const USUAL_MINUTES = 15;
const WAITING_TIME = 2 * HOUR;
/** How long before its start an occurrence counts as soon. */
const SOON = HOUR;

export type Status =
  "coming" | "now" | "waiting" | "missed" | "done" | "cancelled";

export type TrackedOccurrence = Occurrence & { done: boolean };

/** A completed run, a tick, or the undoing of either. */
export type Outcome = OccurrenceRef & { done: boolean; at: string };

/** The keys of the occurrences that are done. The latest outcome decides, and done wins a tie. */
export function doneKeys(outcomes: Outcome[]): Set<string> {
  const undoneAt = new Map<string, number>();
  for (const outcome of outcomes.filter(({ done }) => !done)) {
    const key = occurrenceKey(outcome);
    undoneAt.set(key, Math.max(undoneAt.get(key) ?? 0, Date.parse(outcome.at)));
  }
  const keys = new Set<string>();
  for (const outcome of outcomes.filter(({ done }) => done)) {
    const key = occurrenceKey(outcome);
    const undone = undoneAt.get(key);
    if (undone === undefined || Date.parse(outcome.at) >= undone) keys.add(key);
  }
  return keys;
}

export function remindsAt({ startsAt, details }: Occurrence): number {
  return startsAt - details.reminderOffsetMin * MINUTE;
}

function endsAt({ startsAt, details }: Occurrence): number {
  return startsAt + (details.durationMin ?? USUAL_MINUTES) * MINUTE;
}

export function missedAt(occurrence: Occurrence): number {
  return endsAt(occurrence) + WAITING_TIME;
}

export function statusOf(occurrence: TrackedOccurrence, now: number): Status {
  if (occurrence.done) return "done";
  if (occurrence.cancelled) return "cancelled";
  if (now < occurrence.startsAt) return "coming";
  if (now < endsAt(occurrence)) return "now";
  return now < missedAt(occurrence) ? "waiting" : "missed";
}

/** The time until the status next changes by itself, and what part of its bar that fills. */
export function timeLeft(
  occurrence: Occurrence,
  now: number
): { left: number; share: number } {
  const { startsAt } = occurrence;
  const end = endsAt(occurrence);
  const [left, whole] =
    now < startsAt ? [startsAt - now, SOON]
    : now < end ? [end - now, end - startsAt]
    : [Math.max(0, missedAt(occurrence) - now), WAITING_TIME];
  return { left, share: Math.min(1, left / whole) };
}

/**
 * What to do now, from occurrences in time order: the open one that called last,
 * so that a long event never hides the tablets that fall within it. Else the next.
 */
export function dueOrNext<T extends TrackedOccurrence>(
  occurrences: T[],
  now: number
): T | undefined {
  const open = occurrences.filter((occurrence) =>
    ["coming", "now", "waiting"].includes(statusOf(occurrence, now))
  );
  const begun = maxBy(
    open.filter(({ startsAt }) => startsAt <= now),
    ({ startsAt }) => startsAt
  );
  const announced = open.find(
    (next) => next.startsAt > now && remindsAt(next) <= now
  );
  const isFresh = begun && now - begun.startsAt < USUAL_MINUTES * MINUTE;
  return (isFresh ? begun : announced) ?? begun ?? open.at(0);
}

/** `practice` is a later day's occurrence before its reminder is due, which cannot be done yet. */
export type Caution = "done" | "cancelled" | "missed" | "practice" | "early";

/** What a person must be told before starting the occurrence now. */
export function cautionBefore(
  occurrence: TrackedOccurrence,
  now: number,
  tz: string
): Caution | null {
  const status = statusOf(occurrence, now);
  if (status === "done" || status === "missed") return status;
  const isLaterDay = dayIn(occurrence.startsAt, tz) > dayIn(now, tz);
  if (isLaterDay && now < remindsAt(occurrence)) return "practice";
  if (status === "cancelled") return status;
  return occurrence.startsAt - now > SOON ? "early" : null;
}
