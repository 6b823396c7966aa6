import { useCallback, useRef } from "react";
import { usePlanner } from "@/context/planner";
import type { Db } from "@/db/database";

type Write = (db: Db) => Promise<void>;

/**
 * Stores a draft in the background. A write that still waits gives way to the next, so
 * fast typing builds no queue. A failure interrupts no one; saving for good reports it.
 */
export function useDraftWriter(): (write: Write) => void {
  const { database } = usePlanner();
  const waiting = useRef<{ write: Write } | null>(null);
  return useCallback(
    (write) => {
      if (waiting.current) {
        waiting.current.write = write;
        return;
      }
      const turn = { write };
      waiting.current = turn;
      function close(): void {
        if (waiting.current === turn) waiting.current = null;
      }
      database
        .write((db) => {
          close();
          return turn.write(db);
        })
        .catch(close);
    },
    [database]
  );
}
