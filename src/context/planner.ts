import type { Account, Client } from "@picture-steps/core/api/accounts";
import { createContext, use } from "react";
import { useStore } from "zustand";
import type { Planner } from "@/sync/planner";
import type { WorkspaceState } from "@/sync/workspace";

export const PlannerContext = createContext<Planner | null>(null);

export function usePlanner(): Planner {
  const planner = use(PlannerContext);
  if (!planner) throw new Error("No account is open");
  return planner;
}

export function usePlannerState<T>(select: (state: WorkspaceState) => T): T {
  return useStore(usePlanner().state, select);
}

export function useAccount(): Account {
  return usePlannerState(({ account }) => account);
}

export function useClients(): Client[] {
  return usePlannerState(({ clients }) => clients);
}

export function useSimpleView(): boolean {
  return usePlannerState(({ account }) => account.simpleView);
}

export function useReadsAloud(): boolean {
  return usePlannerState(
    ({ account, settings }) => account.simpleView || settings.readAloud
  );
}

/** How many records a new phone has received so far; null unless more are on their way. */
export function useFirstPull(): number | null {
  return usePlannerState(({ connection, firstPull, account, clients }) => {
    if (connection !== "ok") return null;
    const awaitsClients =
      account.linkedUserIds.length > 0 && clients.length === 0;
    return firstPull ?? (awaitsClients ? 0 : null);
  });
}
