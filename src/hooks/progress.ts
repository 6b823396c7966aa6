import type { DayRange } from "@picture-steps/core/days";
import { barsOf, type Period } from "@picture-steps/core/progress";
import { useState } from "react";
import { useOwner, useToday } from "@/context/owner";
import { listSurveyResults, type SurveyResult } from "@/db/answers";
import { readHistory, type History } from "@/db/history";
import { readProgress, type ProgressReport } from "@/db/progress";
import { localKey } from "./keys";
import { useLocalQuery, type Query } from "./local-query";

export type ChosenPeriod = {
  period: Period;
  /** How many periods ago. */
  back: number;
  bars: DayRange[];
  choose: (period: Period, back: number) => void;
};

export function useChosenPeriod(initial: {
  period: Period;
  back: number;
}): ChosenPeriod {
  const [{ period, back }, set] = useState(initial);
  return {
    period,
    back,
    bars: barsOf(period, useToday(), back),
    choose: (period, back) => set({ period, back }),
  };
}

export function useProgress(bars: DayRange[]): Query<ProgressReport> {
  const owner = useOwner();
  return useLocalQuery(localKey("progress", owner.id, owner.tz, bars), (db) =>
    readProgress(db, owner, bars)
  );
}

export function useHistory(
  routineId: string,
  bars: DayRange[]
): Query<History> {
  const owner = useOwner();
  return useLocalQuery(
    localKey("history", owner.id, owner.tz, routineId, bars),
    (db) => readHistory(db, owner, routineId, bars)
  );
}

export function useSurveyResults(
  instructionId?: string
): Query<SurveyResult[]> {
  const { id } = useOwner();
  return useLocalQuery(localKey("surveyResults", id, instructionId), (db) =>
    listSurveyResults(db, id, instructionId)
  );
}
