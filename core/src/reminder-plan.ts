import { difference, minBy } from "es-toolkit";
import { DAY, MINUTE } from "./days";
import { limits } from "./limits";
import {
  occurrenceKey,
  occurrenceOn,
  occurrencesIn,
  type Occurrence,
  type OccurrenceRef,
} from "./occurrences";
import { reminderOffsets, type CalendarEvent } from "./records";
import { remindsAt } from "./status";

export const SNOOZE_TIME = 5 * MINUTE;

const MOST_OCCURRENCES = 60;
/** iOS drops pending notifications beyond this many. */
const MOST_PENDING = 64;
const LONGEST_OFFSET = Math.max(...reminderOffsets) * MINUTE;
const FURTHEST = (limits.futureDays.max + 8) * DAY;

export type Snooze = OccurrenceRef & { at: number };

export type PlannedReminder = {
  id: string;
  at: number;
  occurrence: Occurrence;
};

export type PlanInput = {
  events: CalendarEvent[];
  done: Set<string>;
  snoozes: Snooze[];
  /** For each reminder that has rung, the start that it announced. */
  rung: Map<string, number>;
  now: number;
  windowEnd: number;
};

export type ReminderPlan = {
  reminders: PlannedReminder[];
  /** When the first reminder outside the plan is due. A notice to open the app stands in for it. */
  runsOutAt: number | null;
};

function snoozeId(occurrence: OccurrenceRef): string {
  return `${occurrenceKey(occurrence)}/snooze`;
}

/** The occurrence, unless it is gone, cancelled or done. */
export function openOccurrence(
  { events, done }: Pick<PlanInput, "events" | "done">,
  ref: OccurrenceRef
): Occurrence | null {
  const event = events.find(({ id }) => id === ref.eventId);
  const occurrence = event && occurrenceOn(event, ref.date);
  return occurrence && isOpen(occurrence, done) ? occurrence : null;
}

function isOpen(occurrence: Occurrence, done: Set<string>): boolean {
  return !occurrence.cancelled && !done.has(occurrenceKey(occurrence));
}

function byTime(a: PlannedReminder, b: PlannedReminder): number {
  return a.at - b.at || (a.id < b.id ? -1 : 1);
}

function remindersBefore(
  { events, done, rung, now }: PlanInput,
  end: number
): PlannedReminder[] {
  return occurrencesIn(events, { start: now, end: end + LONGEST_OFFSET })
    .filter((occurrence) => isOpen(occurrence, done))
    .map((occurrence) => {
      const id = occurrenceKey(occurrence);
      const at = remindsAt(occurrence);
      // An event that arrives after its reminder time still rings at its start.
      const cameLate = at <= now && rung.get(id) !== occurrence.startsAt;
      return { id, at: cameLate ? occurrence.startsAt : at, occurrence };
    })
    .filter(({ at }) => at > now && at < end)
    .sort(byTime);
}

/** Looks only as far ahead as it takes to fill the plan. */
function comingReminders(input: PlanInput, reach = DAY): PlannedReminder[] {
  const found = remindersBefore(input, input.now + reach);
  return found.length > MOST_OCCURRENCES || reach >= FURTHEST ?
      found
    : comingReminders(input, Math.min(reach * 8, FURTHEST));
}

/** A snooze lapses when its occurrence is moved beyond it, since that rings by itself. */
function snoozedReminders(input: PlanInput): PlannedReminder[] {
  return input.snoozes.flatMap((snooze) => {
    const occurrence = snooze.at > input.now && openOccurrence(input, snooze);
    return occurrence && remindsAt(occurrence) < snooze.at ?
        { id: snoozeId(snooze), at: snooze.at, occurrence }
      : [];
  });
}

export function planReminders(input: PlanInput): ReminderPlan {
  const snoozed = snoozedReminders(input);
  const coming = comingReminders(input);
  const inWindow = coming
    .filter(({ occurrence }) => occurrence.startsAt < input.windowEnd)
    .slice(0, MOST_OCCURRENCES);
  // One place is kept for the notice to open the app.
  const reminders = [...snoozed, ...inWindow]
    .sort(byTime)
    .slice(0, MOST_PENDING - 1);
  const leftOut = difference([...snoozed, ...coming], reminders);
  return { reminders, runsOutAt: minBy(leftOut, ({ at }) => at)?.at ?? null };
}
