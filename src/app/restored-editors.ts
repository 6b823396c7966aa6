import type { InitialState } from "@react-navigation/native";
import { editorScreens } from "@/constants/editors";
import type { Draft } from "@/db/drafts";
import type { Routes } from "./routes";

/** Reopens the editors that held unsaved work when the app was ended. */
export function stateWithDrafts(drafts: Draft[]): InitialState | undefined {
  const isForEvent = drafts.some(({ kind }) => kind === "event");
  const routes = drafts.flatMap(({ kind, id, ownerId }) => {
    if (kind === "run") return [];
    const name: keyof Routes = editorScreens[kind];
    return { name, params: { id, ownerId, isForEvent } };
  });
  return routes.length > 0 ?
      { routes: [{ name: "Tabs" }, ...routes] }
    : undefined;
}
