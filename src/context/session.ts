import { useStore } from "zustand";
import type { Planner } from "@/sync/planner";
import { sessionOf, type SessionState } from "@/sync/session";
import { useServices } from "./services";

function useSessionState<T>(select: (state: SessionState) => T): T {
  return useStore(sessionOf(useServices()), select);
}

export function useSessionPhase(): SessionState["phase"] {
  return useSessionState(({ phase }) => phase);
}

export function useSessionPlanner(): Planner | null {
  return useSessionState(({ planner }) => planner);
}

export function useSessionActions(): SessionState["actions"] {
  return useSessionState(({ actions }) => actions);
}
