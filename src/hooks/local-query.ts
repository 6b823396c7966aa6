import { useIsFocused } from "@react-navigation/native";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useId } from "react";
import { useOwner } from "@/context/owner";
import { usePlanner } from "@/context/planner";
import type { Db } from "@/db/database";
import { localKey, type LocalKey } from "./keys";

export type Query<T> = UseQueryResult<T>;
export type QueryOptions = { eager?: boolean };

/** Reads from SQLite. A screen that is out of sight waits to refresh until it is back, unless it is `eager`. */
export function useLocalQuery<T>(
  queryKey: LocalKey,
  read: (db: Db) => Promise<T>,
  { eager = false }: QueryOptions = {}
): Query<T> {
  const { database } = usePlanner();
  return useQuery({
    queryKey,
    queryFn: () => database.read(read),
    subscribed: useIsFocused() || eager,
    // Comparing a whole list costs more than redrawing the few rows in sight.
    structuralSharing: queryKey[1] !== "agenda",
    // The last result stays up while the next loads, but never across calendars.
    placeholderData: (last, lastQuery) =>
      lastQuery?.queryKey[2] === queryKey[2] ? last : undefined,
  });
}

/** Reads once for the life of a screen. */
export function useSnapshot<T>(read: (db: Db) => Promise<T>): Query<T> {
  const { database } = usePlanner();
  const queryKey = localKey("snapshot", useOwner().id, useId());
  return useQuery({ queryKey, queryFn: () => database.read(read), gcTime: 0 });
}
