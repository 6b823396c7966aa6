// The only place that converts between clock time and instants. dayjs's timezone
// plugin follows the device's own clock changes, so offsets come from Intl.
import { DAY, SECOND, toIso, type Day } from "./days";

/** Clock time without a zone, as `2027-01-07T08:00`. */
export type LocalTime = string;

/** The offsets within one UTC day, which holds at most one clock change. */
type DayOffsets = { before: number; after: number; changeAt: number };
type Zone = { clock: Intl.DateTimeFormat; days: Map<number, DayOffsets> };

const zones = new Map<string, Zone>();

function zoneNamed(tz: string): Zone {
  // Intl ignores case, so other spellings share one entry and cannot swell the cache.
  let zone = zones.get(tz) ?? zones.get(tz.toLowerCase());
  if (!zone) {
    const clock = new Intl.DateTimeFormat("en-US", {
      timeZone: tz,
      hour12: false,
      year: "numeric",
      month: "numeric",
      day: "numeric",
      hour: "numeric",
      minute: "numeric",
      second: "numeric",
    });
    zone = { clock, days: new Map() };
    zones.set(tz, zone).set(tz.toLowerCase(), zone);
  }
  return zone;
}

// Digits are read by position because Hermes on iOS mislabels formatToParts.
function readOffset({ clock }: Zone, instant: number): number {
  const [month, day, year, hour, minute, second] = clock
    .format(instant)
    .split(/\D+/)
    .map(Number);
  return Date.UTC(year, month - 1, day, hour % 24, minute, second) - instant;
}

function readDay(zone: Zone, index: number): DayOffsets {
  let low = index * DAY;
  let high = low + DAY;
  const before = zone.days.get(index - 1)?.after ?? readOffset(zone, low);
  const after = zone.days.get(index + 1)?.before ?? readOffset(zone, high);
  while (before !== after && high - low > SECOND) {
    const middle = low + Math.floor((high - low) / 2 / SECOND) * SECOND;
    if (readOffset(zone, middle) === before) low = middle;
    else high = middle;
  }
  const offsets = { before, after, changeAt: high };
  zone.days.set(index, offsets);
  return offsets;
}

function offsetIn(zone: Zone, instant: number): number {
  const index = Math.floor(instant / DAY);
  const day = zone.days.get(index) ?? readDay(zone, index);
  return instant < day.changeAt ? day.before : day.after;
}

export function isTimeZone(tz: string): boolean {
  try {
    zoneNamed(tz);
    return true;
  } catch {
    return false;
  }
}

/**
 * `clock` is a clock time counted as if it were UTC. A time that the zone skips
 * moves forward by the gap, and one that it repeats is the first.
 */
export function instantOfClock(clock: number, tz: string): number {
  const zone = zoneNamed(tz);
  const earlier = offsetIn(zone, clock - DAY);
  if (offsetIn(zone, clock - earlier) === earlier) return clock - earlier;
  const later = offsetIn(zone, clock + DAY);
  return clock - (offsetIn(zone, clock - later) === later ? later : earlier);
}

export function toInstant(local: LocalTime, tz: string): number {
  return instantOfClock(Date.parse(`${local}:00Z`), tz);
}

export function toLocal(instant: number, tz: string): LocalTime {
  return toIso(instant + offsetIn(zoneNamed(tz), instant)).slice(0, 16);
}

export function dayOf(local: LocalTime): Day {
  return local.slice(0, 10);
}

/** The `08:00` of a local time. */
export function timeOf(local: LocalTime): string {
  return local.slice(11);
}

export function dayIn(instant: number, tz: string): Day {
  return dayOf(toLocal(instant, tz));
}

export function startOfDay(day: Day, tz: string): number {
  return toInstant(`${day}T00:00`, tz);
}
