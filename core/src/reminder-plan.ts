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

export function snoozeId(occurrence: OccurrenceRef): string {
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
    .sort((a, b) => a.at - b.at || (a.id < b.id ? -1 : 1));
}

/** Looks only as far ahead as it takes to fill the plan. */
function comingReminders(input: PlanInput, reach = DAY): PlannedReminder[] {
  const found = remindersBefore(input, input.now + reach);
  return found.length > MOST_OCCURRENCES || reach >= FURTHEST ?
      found
    : comingReminders(input, Math.min(reach * 8, FURTHEST));
}

export function planReminders(input: PlanInput): ReminderPlan {
  const snoozed = input.snoozes
    .flatMap((snooze) => {
      const occurrence = snooze.at > input.now && openOccurrence(input, snooze);
      return occurrence ?
          { id: snoozeId(snooze), at: snooze.at, occurrence }
        : [];
    })
    .slice(0, MOST_PENDING - 1);
  const room = Math.min(MOST_OCCURRENCES, MOST_PENDING - 1 - snoozed.length);
  const coming = comingReminders(input);
  const planned = coming
    .filter(({ occurrence }) => occurrence.startsAt < input.windowEnd)
    .slice(0, room);
  return {
    reminders: [...snoozed, ...planned],
    runsOutAt:
      coming.find((reminder) => !planned.includes(reminder))?.at ?? null,
  };
}
