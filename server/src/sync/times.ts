import { toIso } from "@picture-steps/core/days";

const timeFields = [
  "updatedAt",
  "startedAt",
  "finishedAt",
  "submittedAt",
] as const;

type TimeField = (typeof timeFields)[number];
type Timed = Partial<Record<TimeField, string | null>>;

/**
 * Writes each time as it will be read back, and cuts those from the future. They end at now, a
 * millisecond apart, because their order decides between a tick and its undoing.
 */
export function settleTimes(records: Timed[], now: string): void {
  const ahead: { record: Timed; name: TimeField; time: string }[] = [];
  for (const record of records) {
    for (const name of timeFields) {
      const sent = record[name];
      if (!sent) continue;
      const time = sent.length === now.length ? sent : toIso(Date.parse(sent));
      record[name] = time;
      if (time > now) ahead.push({ record, name, time });
    }
  }

  const latestFirst = [...new Set(ahead.map(({ time }) => time))]
    .sort()
    .reverse();
  const cut = new Map(
    latestFirst.map((time, rank) => [time, toIso(Date.parse(now) - rank)])
  );
  for (const { record, name, time } of ahead) record[name] = cut.get(time);
}
