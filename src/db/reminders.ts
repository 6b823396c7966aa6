import { addDays, DAY, type DayRange } from "@picture-steps/core/days";
import { spanOf } from "@picture-steps/core/planning-window";
import type {
  PlanInput,
  PlannedReminder,
  Snooze,
} from "@picture-steps/core/reminder-plan";
import { gt, lt, lte, or } from "drizzle-orm";
import type { CalendarView } from "./agenda";
import { upsertRows } from "./bulk";
import type { Db } from "./database";
import { listEvents } from "./events";
import { readDoneKeys } from "./outcomes";
import { scheduledReminders, snoozes } from "./schema";

export async function readPlanInput(
  db: Db,
  owner: CalendarView,
  window: DayRange,
  now: number
): Promise<PlanInput> {
  const events = await listEvents(db, owner.id, addDays(window.from, -1));
  const rung = await db
    .select()
    .from(scheduledReminders)
    .where(lte(scheduledReminders.ringsAt, now));
  return {
    events,
    done: await readDoneKeys(db, owner.id, events, window),
    snoozes: await db.select().from(snoozes),
    rung: new Map(rung.map((row) => [row.notificationId, row.occurrenceAt])),
    now,
    windowEnd: spanOf(window, owner.tz).end,
  };
}

/** Keeps the last day's reminders too, to tell those that rang from those that came too late. */
export async function recordScheduled(
  db: Db,
  reminders: PlannedReminder[],
  now: number
): Promise<void> {
  const { ringsAt } = scheduledReminders;
  await db
    .delete(scheduledReminders)
    .where(or(gt(ringsAt, now), lt(ringsAt, now - DAY)));
  await upsertRows(
    db,
    scheduledReminders,
    reminders.map(({ id, at, occurrence }) => ({
      notificationId: id,
      eventId: occurrence.eventId,
      occurrenceAt: occurrence.startsAt,
      ringsAt: at,
    }))
  );
}

export async function storeSnooze(db: Db, snooze: Snooze): Promise<void> {
  await db.delete(snoozes).where(lt(snoozes.at, snooze.at - DAY));
  await upsertRows(db, snoozes, [snooze]);
}
