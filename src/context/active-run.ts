import type { Run } from "@picture-steps/core/records";
import { useEffect } from "react";

const openRuns = new Set<Run>();

/** The run that someone is in the middle of, which a reminder must not take over. */
export function activeRun(): Run | undefined {
  return [...openRuns].at(-1);
}

export function useActiveRun(run: Run | null): void {
  useEffect(() => {
    if (!run) return;
    openRuns.add(run);
    return () => void openRuns.delete(run);
  }, [run]);
}
