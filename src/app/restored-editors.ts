import type { InitialState } from "@react-navigation/native";
import type { Draft } from "@/db/drafts";
import type { Routes } from "./routes";

const editors: Partial<Record<Draft["kind"], keyof Routes>> = {
  event: "EventEditor",
  instruction: "InstructionEditor",
  survey: "SurveyBuilder",
};

/** Reopens the editors that held unsaved work when the app was ended. */
export function stateWithDrafts(drafts: Draft[]): InitialState | undefined {
  const isForEvent = drafts.some(({ kind }) => kind === "event");
  const routes = drafts.flatMap(({ kind, id, ownerId }) => {
    const name = editors[kind];
    return name ? { name, params: { id, ownerId, isForEvent } } : [];
  });
  return routes.length > 0 ?
      { routes: [{ name: "Tabs" }, ...routes] }
    : undefined;
}
