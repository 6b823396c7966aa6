import type { DayRange } from "@picture-steps/core/days";
import type { OccurrenceRef } from "@picture-steps/core/occurrences";
import { planningWindow } from "@picture-steps/core/planning-window";
import { statusOf, type Status } from "@picture-steps/core/status";
import { useFormats, useTimed } from "@/context/clock";
import { useOwner, useToday } from "@/context/owner";
import { useAccount } from "@/context/planner";
import {
  findAgendaItem,
  readAgenda,
  type AgendaItem,
  type FoundItem,
} from "@/db/agenda";
import { hasEvents } from "@/db/events";
import { nearDayWord } from "@/utils/words";
import { localKey } from "./keys";
import { useLocalQuery, type Query, type QueryOptions } from "./local-query";

export function useAgenda(
  range: DayRange,
  options?: QueryOptions
): Query<AgendaItem[]> {
  const owner = useOwner();
  return useLocalQuery(
    localKey("agenda", owner.id, owner.tz, range),
    (db) => readAgenda(db, owner, range),
    options
  );
}

export function useAgendaItem({
  eventId,
  date,
}: OccurrenceRef): Query<FoundItem | null> {
  const owner = useOwner();
  return useLocalQuery(
    localKey("agendaItem", owner.id, owner.tz, eventId, date),
    (db) => findAgendaItem(db, owner, { eventId, date })
  );
}

export function useHasEvents(): boolean | undefined {
  const { id } = useOwner();
  return useLocalQuery(localKey("hasEvents", id), (db) => hasEvents(db, id))
    .data;
}

export function usePlanningWindow(): DayRange {
  return planningWindow(useToday(), useAccount().futureDaysLimit);
}

export function useStatus(item: AgendaItem): Status {
  return useTimed((now) => statusOf(item, now));
}

/** Says when an item is, as in "Today, 08:00". */
export function useWhenWords(): (item: AgendaItem) => string {
  const { tz } = useOwner();
  const today = useToday();
  const formats = useFormats();
  return ({ day, startsAt }) =>
    `${nearDayWord(day, today) ?? formats.longDay(day)}, ${formats.time(startsAt, tz)}`;
}
