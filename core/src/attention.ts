// There is no push service, so this is how a support person learns that a client needs them.
import type { Client } from "./api/accounts";
import { DAY } from "./days";
import { missedAt, statusOf, type TrackedOccurrence } from "./status";
import { toLocal } from "./zones";

const RUNNING_OUT = 2 * DAY;

/** Gravest first. */
export const concerns = [
  "signedOut",
  "remindersOff",
  "remindersRanOut",
  "remindersRunningOut",
  "missed",
  "otherZone",
  "notOnPhone",
] as const;

export type Concern = (typeof concerns)[number];

export type ClientFacts = {
  client: Client;
  today: TrackedOccurrence[];
  yesterday: TrackedOccurrence[];
  /** The zones that the client's coming events keep their times in. */
  eventZones: string[];
  /** Whether the support person's own phone still holds edits for this client. */
  hasUnsent: boolean;
};

/** What became missed in the last 24 hours, so that the morning shows last night's tablets. */
export function missedLately(
  { today, yesterday }: ClientFacts,
  now: number
): TrackedOccurrence[] {
  return [...yesterday, ...today].filter(
    (occurrence) =>
      statusOf(occurrence, now) === "missed" && now - missedAt(occurrence) < DAY
  );
}

/** What needs attention, gravest first. */
export function concernsOf(facts: ClientFacts, now: number): Concern[] {
  const { client, eventZones, hasUnsent } = facts;
  const { phone, tz } = client;
  const runsOutAt =
    phone?.remindersRunOutAt ? Date.parse(phone.remindersRunOutAt) : Infinity;
  // A full calendar never has more than a few days scheduled, so half of them must be used up too.
  const isHalfUsed =
    phone !== null && now - Date.parse(phone.lastSeenAt) > runsOutAt - now;
  const found: Record<Concern, boolean> = {
    signedOut: !phone,
    remindersOff: phone?.remindersAllowed === false,
    remindersRanOut: runsOutAt <= now,
    remindersRunningOut:
      runsOutAt > now && runsOutAt - now < RUNNING_OUT && isHalfUsed,
    missed: missedLately(facts, now).length > 0,
    otherZone:
      tz !== null &&
      eventZones.some((zone) => toLocal(now, zone) !== toLocal(now, tz)),
    notOnPhone: phone !== null && (hasUnsent || !phone.upToDate),
  };
  return concerns.filter((concern) => found[concern]);
}
