import { useEffect } from "react";

let openRuns = 0;

/** Whether someone is in the middle of a run, which a reminder must not take over. */
export function isRunOpen(): boolean {
  return openRuns > 0;
}

export function useRunIsOpen(isOpen: boolean): void {
  useEffect(() => {
    if (!isOpen) return;
    openRuns += 1;
    return () => {
      openRuns -= 1;
    };
  }, [isOpen]);
}
