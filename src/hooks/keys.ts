import type { QueryClient } from "@tanstack/react-query";
import type { Subject } from "@/sync/workspace";

const calendar: Subject[] = ["event", "instruction", "survey", "run", "mark"];

/** Each local query, and the kinds of data whose change makes it stale. */
const sources = {
  agenda: calendar,
  agendaItem: calendar,
  hasEvents: ["event"],
  instructions: ["instruction", "survey"],
  routine: ["instruction", "survey"],
  runInProgress: [...calendar, "step"],
  progress: [...calendar, "step"],
  history: [...calendar, "step", "answer"],
  surveyResults: ["answer", "instruction"],
  clientDay: [...calendar, "outbox"],
  picture: ["picture"],
  community: ["community"],
  problems: ["conflict", "outbox", "event", "instruction", "survey"],
  unsent: ["outbox"],
  unsentPictures: ["conflict", "outbox", "event", "instruction", "survey"],
  endedLinks: ["links"],
  /** What an open editor or Runner works from. Nothing changes it under their hands. */
  snapshot: [],
} satisfies Record<string, Subject[]>;

export type QueryName = keyof typeof sources;
export type LocalKey = [
  scope: "local",
  name: QueryName,
  ownerId: string,
  ...detail: unknown[],
];

export function localKey(
  name: QueryName,
  ownerId: string,
  ...detail: unknown[]
): LocalKey {
  return ["local", name, ownerId, ...detail];
}

export function serverKey(path: string): string[] {
  return ["server", path];
}

export function refreshQueries(client: QueryClient, changed: Subject[]): void {
  void client.invalidateQueries({
    queryKey: ["local"],
    predicate({ queryKey, state }) {
      const [, name] = queryKey as LocalKey;
      if (name === "snapshot") return false;
      // An ended link removes records of every kind.
      if (changed.includes("links")) return true;
      // A picture's bytes never change once they are here.
      if (name === "picture" && state.data) return false;
      return sources[name].some((subject) => changed.includes(subject));
    },
  });
}

export const cameraKey = ["phone", "camera"];
