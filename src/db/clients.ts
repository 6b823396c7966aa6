import type { ClientFacts } from "@picture-steps/core/attention";
import { addDays, type Day } from "@picture-steps/core/days";
import { occurrenceKey, occurrencesIn } from "@picture-steps/core/occurrences";
import { spanOf } from "@picture-steps/core/planning-window";
import { hasEnded, repeats } from "@picture-steps/core/series";
import { and, eq } from "drizzle-orm";
import { partition, uniq } from "es-toolkit";
import type { CalendarView } from "./agenda";
import type { Db } from "./database";
import { listEvents } from "./events";
import { countUnsent } from "./outbox";
import { readDoneKeys } from "./outcomes";
import { picturesToUpload } from "./pictures";
import { instructions } from "./schema";

type ClientView = CalendarView & { day: Day };

export type ClientDays = ClientView & Omit<ClientFacts, "client">;

export async function readClientDays(
  db: Db,
  view: ClientView
): Promise<ClientDays> {
  const { id, tz, day } = view;
  const range = { from: addDays(day, -1), to: day };
  const events = await listEvents(db, id, range.from, range.to);
  const done = await readDoneKeys(db, id, events, range);
  const { start } = spanOf({ from: day, to: day }, tz);
  const coming = events.filter((event) =>
    repeats(event) ? !hasEnded(event, start, tz) : event.startAt.local >= day
  );
  const [today, yesterday] = partition(
    occurrencesIn(events, spanOf(range, tz)).map((occurrence) => ({
      ...occurrence,
      done: done.has(occurrenceKey(occurrence)),
    })),
    ({ startsAt }) => startsAt >= start
  );
  return {
    ...view,
    today,
    yesterday,
    eventZones: uniq(coming.map(({ startAt }) => startAt.tz)),
    hasUnsent:
      (await countUnsent(db, id)) > 0 ||
      (await picturesToUpload(db, id)).length > 0,
  };
}

/** Who already has an instruction with this title. */
export async function ownersOfTitle(db: Db, title: string): Promise<string[]> {
  const rows = await db
    .selectDistinct({ ownerId: instructions.ownerId })
    .from(instructions)
    .where(and(eq(instructions.title, title), eq(instructions.deleted, false)));
  return rows.map(({ ownerId }) => ownerId);
}
