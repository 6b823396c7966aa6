import { addDays, type Day } from "@picture-steps/core/days";
import type { CalendarEvent, EventDetails } from "@picture-steps/core/records";
import { editEvent } from "@picture-steps/core/series";
import { and, sql } from "drizzle-orm";
import { rowAsJson, selectAsJson } from "./bulk";
import type { Db } from "./database";
import { findRecord, isLive, putRecord, type Editor } from "./records";
import { events } from "./schema";

/** The events that may occur between the days. Leaving out the rest keeps a long history cheap. */
export function listEvents(
  db: Db,
  ownerId: string,
  from: Day,
  to?: Day
): Promise<CalendarEvent[]> {
  // Two zones can be two dates apart.
  const first = addDays(from, -2);
  const startDay = sql`substr(${events.startAt} ->> 'local', 1, 10)`;
  const lastDay = sql`iif(${events.repeat} ->> 'kind' = 'none', ${startDay}, ${events.endDate})`;
  const isCurrent = and(
    sql`coalesce(${lastDay} >= ${first}, true)`,
    to ? sql`${startDay} <= ${addDays(to, 2)}` : undefined
  );
  const isWanted = and(
    isLive(events, ownerId),
    sql`(${isCurrent} or ${events.earlier} ->> '$[#-1].until' >= ${first} or ${events.changedDays} != '[]')`
  );
  return selectAsJson(
    db,
    sql`${rowAsJson(events)} order by title, id`,
    sql`${events} where ${isWanted}`
  );
}

export type EventEdit = {
  id: string;
  ownerId: string;
  details: EventDetails;
  /** The zone that the calendar is seen in, which decides what is past. */
  tz?: string;
  openedRev?: string;
};

export async function saveEvent(
  editor: Editor,
  { id, ownerId, details, tz, openedRev }: EventEdit
): Promise<void> {
  const current = await findRecord(editor.db, "event", ownerId, id);
  const event =
    current ?
      editEvent({ ...current, deleted: false }, details, editor.now, tz)
    : {
        id,
        ownerId,
        deleted: false,
        createdBy: editor.accountId,
        earlier: [],
        changedDays: [],
        ...details,
      };
  await putRecord(editor, "event", event, openedRev);
}

/** Answers with the event as it was, for undoing. */
export async function changeEvent(
  editor: Editor,
  ownerId: string,
  id: string,
  change: (event: CalendarEvent) => CalendarEvent
): Promise<CalendarEvent> {
  const current = await findRecord(editor.db, "event", ownerId, id);
  if (!current) throw new Error("The event is gone");
  await putRecord(editor, "event", change(current));
  return current;
}

export async function hasEvents(db: Db, ownerId: string): Promise<boolean> {
  const rows = await db
    .select({ id: events.id })
    .from(events)
    .where(isLive(events, ownerId))
    .limit(1);
  return rows.length > 0;
}
